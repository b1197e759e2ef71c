import type { PushData } from '@tenant-resident/contract';
import { newId } from '../../db/ids';
import type { Db } from '../../db/schema';
import type { Audience, Headline } from '../push/announce';

/** Work that must outlive a crash. Payloads are stored, so a later release has to read today's. */
export interface Payloads {
  announce: { data: PushData; headline: Headline; actor_id: string; audience: Audience };
  push: { data: PushData; headline: Headline; user_id: string; token: string };
  remove_files: { keys: string[] };
  delete_identity: { uid: string };
}
export type JobKind = keyof Payloads;
export type Job = { [Kind in JobKind]: { kind: Kind; payload: Payloads[Kind]; id?: string } }[JobKind];

/** A handler throws to be tried again. Jobs that it returns are queued as its own ends. */
export type JobHandlers = { [Kind in JobKind]?: (payload: Payloads[Kind]) => Promise<Job[] | void> };

const ROWS_PER_INSERT = 500;

export async function enqueue(db: Db, jobs: Job[], dueAt: Date): Promise<void> {
  const rows = jobs.map(({ id = newId(), kind, payload }) => ({
    id,
    kind,
    payload: JSON.stringify(payload),
    attempts: 0,
    due_at: dueAt.toISOString(),
  }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('jobs')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
}

/** Whether the job was still there. */
export async function dequeue(db: Db, id: string): Promise<boolean> {
  const { numDeletedRows } = await db.deleteFrom('jobs').where('id', '=', id).executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
