import type { Identity, IdentityProvider } from '../../adapters/identity';
import type { Db } from '../../db/schema';
import { removeCommentsOf } from '../board/comments';
import { touchBoardsOf } from '../board/store';
import { deleteInvitationsTo } from '../households/invitations';
import { endTenancy } from '../households/lifecycle';
import { dequeue, enqueue, type JobHandlers } from '../jobs/queue';
import { callerByUid } from './callers';
import { findUserByUid } from './store';

export const deletionJobId = (uid: string): string => `identity:${uid}`;

export function identityJobs({ deleteUser }: IdentityProvider): JobHandlers {
  return deleteUser ? { delete_identity: ({ uid }) => deleteUser(uid) } : {};
}

export async function deleteAccount(db: Db, { uid, verifiedEmail }: Identity, now: Date): Promise<void> {
  const user = await findUserByUid(db, uid);
  if (user) {
    const home = (await callerByUid(db, uid))?.places[0]?.home;
    if (home) await endTenancy(db, { id: home.tenancyId, unit_id: home.unit.id }, now);
    await touchBoardsOf(db, user.id);
    await removeCommentsOf(db, user.id);
    // The foreign keys take devices, rights and reports along, and leave posts and requests without an author.
    await db.deleteFrom('users').where('id', '=', user.id).execute();
  }

  const email = verifiedEmail ?? user?.email;
  if (email) {
    await deleteInvitationsTo(db, email, now);
    await db.deleteFrom('staff_assignments').where('email', '=', email).where('user_id', 'is', null).execute();
  }

  const id = deletionJobId(uid);
  await dequeue(db, id);
  await enqueue(db, [{ id, kind: 'delete_identity', payload: { uid } }], now);
}
