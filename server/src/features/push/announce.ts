import type { PushData } from '@tenant-resident/contract';
import type { Caller } from '../../access';
import type { Db } from '../../db/schema';
import type { View } from '../../http/call';
import { callerById } from '../account/callers';
import { enqueue } from '../jobs/queue';

/** A lock screen shows these to anyone, so they name no person, unit or title. */
export const HEADLINES = {
  notice: { title: 'New notice', body: 'Your property office has posted a notice.' },
  new_request: { title: 'New request', body: 'A resident has filed a request.' },
  request_status: { title: 'Request updated', body: 'The status of a request has changed.' },
  request_comment: { title: 'New comment', body: 'There is a new comment on a request.' },
  post_comment: { title: 'New reply', body: 'Someone has replied to your post.' },
} as const;
export type Headline = keyof typeof HEADLINES;

export interface Audience {
  residents_of?: string;
  staff_of?: string;
  user_id?: string;
}

export type Announce = (view: View, data: PushData, headline: Headline, audience: Audience) => Promise<void>;

/** Writes one row in the change's transaction, however large the audience. Devices are looked up after the reply. */
export const announce: Announce = async ({ db, caller, now }, data, headline, audience) => {
  const { user_id, ...groups } = audience;
  if (!groups.residents_of && !groups.staff_of && (!user_id || user_id === caller.userId)) return;
  await enqueue(db, [{ kind: 'announce', payload: { data, headline, actor_id: caller.userId, audience } }], now);
};

/** An author who has moved out hears no more of what they wrote. */
export async function authorIfEntitled(
  db: Db,
  authorId: string | null,
  maySee: (author: Caller) => boolean,
): Promise<string | undefined> {
  const author = authorId ? await callerById(db, authorId) : null;
  return author && maySee(author) ? author.userId : undefined;
}
