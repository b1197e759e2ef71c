import { createHmac, timingSafeEqual } from 'node:crypto';
import { API_PREFIX, type DocumentLink, LIMITS, type Photo } from '@tenant-resident/contract';
import { HOUR, MINUTE } from '../../adapters/clock';
import type { Db } from '../../db/schema';

export const FILES_PREFIX = `${API_PREFIX}/files`;

export type PhotoKind = 'post-photos' | 'request-photos';
export type LinkKind = PhotoKind | 'documents';

export class LinkSigner {
  private constructor(private readonly secret: string) {}

  /** The secret is in the database, so that links hold across processes and restarts. */
  static async load(db: Db): Promise<LinkSigner> {
    const { value } = await db
      .selectFrom('secrets')
      .select('value')
      .where('name', '=', 'links')
      .executeTakeFirstOrThrow();
    return new LinkSigner(value);
  }

  sign(kind: LinkKind, id: string, userId: string, expiresAt: number): string {
    const claim = `${userId}.${expiresAt}`;
    return `${claim}.${createHmac('sha256', this.secret).update(`${kind}/${id}/${claim}`).digest('base64url')}`;
  }

  /** The user for whom the token was signed, if it is whole and has not expired. */
  userOf(kind: LinkKind, id: string, token: string, now: Date): string | undefined {
    const [userId = '', expiresAt] = token.split('.');
    const given = Buffer.from(token);
    const expected = Buffer.from(this.sign(kind, id, userId, Number(expiresAt)));
    const genuine = given.length === expected.length && timingSafeEqual(given, expected);
    return genuine && Number(expiresAt) > now.getTime() ? userId : undefined;
  }
}

/** Makes file links for one user. */
export class Links {
  constructor(
    private readonly signer: LinkSigner,
    private readonly origin: string,
    private readonly userId: string,
    private readonly now: Date,
  ) {}

  document(id: string): DocumentLink {
    const expiresAt = this.now.getTime() + LIMITS.documentLinkMinutes * MINUTE;
    const link = this.linksTo('documents', id, expiresAt);
    return {
      url: link(''),
      download_url: link('/download'),
      viewer_url: link('/viewer'),
      expires_at: new Date(expiresAt).toISOString(),
    };
  }

  /** The same throughout a clock hour, so that image caches work, and valid for the next hour too. */
  photo(kind: PhotoKind, key: string): Photo {
    const link = this.linksTo(kind, key, (Math.floor(this.now.getTime() / HOUR) + 2) * HOUR);
    return { url: link(''), thumbnail_url: link('/thumbnail') };
  }

  private linksTo(kind: LinkKind, id: string, expiresAt: number): (suffix: string) => string {
    const token = this.signer.sign(kind, id, this.userId, expiresAt);
    return (suffix) => `${this.origin}${FILES_PREFIX}/${kind}/${id}${suffix}?token=${token}`;
  }
}
