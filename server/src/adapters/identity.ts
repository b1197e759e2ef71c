import { errorCode, normalizeEmail } from '@tenant-resident/contract';
import { type DecodedIdToken, getAuth } from 'firebase-admin/auth';
import { LRUCache } from 'lru-cache';
import type { Firebase } from './firebase';

export interface Identity {
  uid: string;
  /** Null unless the provider has verified it. */
  verifiedEmail: string | null;
  name: string | null;
}

export interface IdentityProvider {
  /** Null for a token that is not valid. Throws when Firebase cannot be asked. */
  verify(token: string): Promise<Identity | null>;
  /** Also asks Firebase whether the user has been deleted, disabled or signed out everywhere. */
  verifyCurrent(token: string): Promise<Identity | null>;
  /** Absent without credentials. */
  deleteUser?: (uid: string) => Promise<void>;
}

const REFUSALS = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-uid',
  'auth/user-disabled',
  'auth/user-not-found',
]);
// The SDK gives a failed download of Google's keys the code of a bad token. Only its message differs.
const KEY_DOWNLOAD_FAILURE = /^Error (fetching public keys|while making request)/;
const SIGNATURE_TAIL = 48;

function isRefusal(error: unknown): boolean {
  return REFUSALS.has(errorCode(error) ?? '') && !KEY_DOWNLOAD_FAILURE.test((error as Error).message);
}

function identityOf({ uid, email, email_verified, name }: DecodedIdToken): Identity {
  return {
    uid,
    verifiedEmail: email && email_verified === true ? normalizeEmail(email) : null,
    name: typeof name === 'string' ? name : null,
  };
}

export function createIdentityProvider({ app, canManageUsers }: Firebase): IdentityProvider {
  const auth = getAuth(app);
  // Keyed by a token's end, since hashing all of its kilobyte on each call costs more than comparing it.
  const verified = new LRUCache<string, { token: string; identity: Identity; expiresAt: number }>({ max: 20_000 });

  async function ask(token: string, checkRevoked: boolean): Promise<Identity | null> {
    const key = token.slice(-SIGNATURE_TAIL);
    try {
      const claims = await auth.verifyIdToken(token, checkRevoked);
      const identity = identityOf(claims);
      verified.set(key, { token, identity, expiresAt: claims.exp * 1000 });
      return identity;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (verified.peek(key)?.token === token) verified.delete(key);
      return null;
    }
  }

  async function deleteUser(uid: string): Promise<void> {
    await auth.deleteUser(uid).catch((error: unknown) => {
      if (errorCode(error) !== 'auth/user-not-found') throw error;
    });
  }

  return {
    async verify(token) {
      const known = verified.get(token.slice(-SIGNATURE_TAIL));
      return known?.token === token && known.expiresAt > Date.now() ? known.identity : ask(token, false);
    },
    verifyCurrent: (token) => ask(token, canManageUsers),
    deleteUser: canManageUsers ? deleteUser : undefined,
  };
}
