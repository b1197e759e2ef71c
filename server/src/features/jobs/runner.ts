import { setTimeout as sleep } from 'node:timers/promises';
import { errorCode } from '@tenant-resident/contract';
import { sql } from 'kysely';
import { after, type Clock, HOUR, MINUTE, SECOND } from '../../adapters/clock';
import type { ReportFault } from '../../adapters/crashReports';
import { compiled, type Query } from '../../db/compiled';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/schema';
import { dequeue, enqueue, type Job, type JobHandlers, type JobKind } from './queue';

type JobRow = Tables['jobs'];

const BATCH = 16;
const MAX_RUNNING = 2 * BATCH;
// Longer than firebase-admin can take with all of its own retries, so no job runs twice at once.
const LEASE = 10 * MINUTE;
// About a day of attempts, after which a push is no longer news. Other jobs never give up.
const MAX_PUSH_ATTEMPTS = 32;

/** FCM asks for at least 10 s before a retry, a minute after a 429, and some jitter. */
function retryDelay(attempts: number, error: unknown): number {
  const first = errorCode(error) === 'messaging/message-rate-exceeded' ? MINUTE : 10 * SECOND;
  return Math.min(HOUR, first * 2 ** (attempts - 1)) * (1 + Math.random() / 4);
}

export class JobRunner {
  private readonly running = new Set<Promise<void>>();
  private readonly findDue: Query<{ now: string }, JobRow>;
  private claiming: Promise<void> | undefined;
  private wokenWhileClaiming = false;
  private outageReported = false;
  private poller: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reportFault: ReportFault,
    private readonly handlers: JobHandlers,
  ) {
    this.findDue = compiled((db, { now }: { now: string }) =>
      db
        .selectFrom('jobs')
        .selectAll()
        .where('due_at', '<=', now)
        .where('kind', 'in', Object.keys(handlers))
        .orderBy('due_at')
        .limit(sql.lit(BATCH)),
    );
  }

  start(): void {
    this.poller = setInterval(() => this.wake(), SECOND);
    this.wake();
  }

  wake(): void {
    if (!this.poller || this.running.size > MAX_RUNNING - BATCH) return;
    this.wokenWhileClaiming = this.claiming !== undefined;
    this.claiming ??= this.claim().finally(() => {
      this.claiming = undefined;
      if (this.wokenWhileClaiming) this.wake();
    });
  }

  /** Resolves when nothing is due or running, or after `patience` milliseconds. */
  async settle(patience: number): Promise<void> {
    this.wake();
    const idle = async (): Promise<void> => {
      while (this.claiming || this.running.size > 0) await Promise.all([this.claiming, ...this.running]);
    };
    await Promise.race([idle(), sleep(patience, undefined, { ref: false })]);
  }

  async stop(patience: number): Promise<void> {
    clearInterval(this.poller);
    this.poller = undefined;
    await this.settle(patience);
  }

  private async claim(): Promise<void> {
    try {
      for (const job of await this.lease()) {
        const run: Promise<void> = this.run(job)
          .catch((error: unknown) => void this.reportFault(error, 'job queue'))
          .finally(() => {
            this.running.delete(run);
            this.wake();
          });
        this.running.add(run);
      }
      this.outageReported = false;
    } catch (error) {
      if (!this.outageReported) void this.reportFault(error, 'job queue');
      this.outageReported = true;
    }
  }

  private async lease(): Promise<JobRow[]> {
    const now = this.clock();
    const params = { now: now.toISOString() };
    if ((await this.findDue(this.database.read, params)).length === 0) return [];

    return this.database.write(async (db) => {
      const due = await this.findDue(db, params);
      if (due.length > 0) {
        const ids = due.map((job) => job.id);
        await db
          .updateTable('jobs')
          .set({ due_at: after(now, LEASE).toISOString() })
          .where('id', 'in', ids)
          .execute();
      }
      return due;
    });
  }

  private async run(job: JobRow): Promise<void> {
    const handle = this.handlers[job.kind as JobKind] as (payload: unknown) => Promise<Job[] | void>;
    let followers: Job[] | void = undefined;
    try {
      followers = await handle(JSON.parse(job.payload));
    } catch (error) {
      const attempts = job.attempts + 1;
      if (attempts === 1) void this.reportFault(error, `job ${job.kind}`);
      if (job.kind !== 'push' || attempts < MAX_PUSH_ATTEMPTS) {
        const due_at = after(this.clock(), retryDelay(attempts, error)).toISOString();
        await this.database.write((db) =>
          db.updateTable('jobs').set({ attempts, due_at }).where('id', '=', job.id).execute(),
        );
        return;
      }
    }
    await this.database.write(async (db) => {
      if ((await dequeue(db, job.id)) && followers) await enqueue(db, followers, this.clock());
    });
  }
}
