import type { Api } from '../api/client';
import { ApiFailure, explain, type Failure, failureOf } from '../api/failure';
import type { LocalFile } from '../device/types';
import { Signal } from '../signal';
import { ignore } from '../storage';
import { type Attachments, deliver, type Draft, hasFailed, MAX_ATTEMPTS, type OutboxItem, type Sent } from './item';
import type { OutboxStore } from './store';

const FIRST_RETRY_MS = 2000;
const OTHER_HOME = 'You wrote this while you had another home.';

/** Neither the item's fault nor the server's, so they use up no attempt. */
const PAUSES: Failure['kind'][] = ['offline', 'busy', 'signed_out', 'no_access'];
const WORTH_RETRYING: Failure['kind'][] = ['server', 'dropped'];
/** After any other failure of a first attempt, the form still has the content and shows the cause. */
const QUEUED_AT_FIRST: Failure['kind'][] = ['offline', 'dropped', 'signed_out', 'no_access'];

export interface Submission {
  id: string;
  draft: Draft;
  files: LocalFile[];
  /** The failed item that this is an edit of. */
  replaces?: OutboxItem;
  onProgress?: Attachments['onProgress'];
}

/** Sends new requests, posts and comments one at a time, in order, under a key that makes a repeat harmless. */
export class Outbox {
  readonly lastSent = new Signal<Sent | undefined>(undefined);
  /** The item whose form is still waiting for its first attempt. */
  readonly inForm = new Signal<string | undefined>(undefined);
  private home: { tenancyId: string | null } | undefined;
  private turn: Promise<unknown> = Promise.resolve();
  private attempt: { id: string; ended: Promise<unknown> } | undefined;
  private readonly discarding = new Set<string>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly store: OutboxStore,
    private readonly api: Api,
    private readonly online: Signal<boolean>,
  ) {}

  /** Sends while the account has this tenancy, until the returned function is called. */
  start(tenancyId: string | null): () => void {
    this.home = { tenancyId };
    const unsubscribe = this.online.subscribe(() => this.drain());
    this.drain();
    return () => {
      this.home = undefined;
      this.cancelWait();
      unsubscribe();
    };
  }

  /** Stores the item before its first attempt, so that closing the app in mid-upload loses nothing. */
  async submit({ id, draft, files, replaces, onProgress }: Submission): Promise<Sent | 'queued'> {
    const earlier = await this.store.load();
    if (earlier.some((item) => item.id === id)) return this.retry(id).then(() => 'queued');

    const sendNow = this.online.get() && earlier.every(hasFailed);
    if (sendNow) this.inForm.set(id);
    try {
      const item = await this.store.add(id, draft, files, this.home?.tenancyId ?? null);
      const outcome = sendNow ? await this.inTurn(() => this.attemptFirst(item, onProgress)) : 'queued';
      if (replaces) await this.store.remove(replaces);
      return outcome;
    } finally {
      if (sendNow) this.inForm.set(undefined);
      this.drain();
    }
  }

  async retry(id: string): Promise<void> {
    await this.store.update(id, { attempts: 0, last_error: null, tenancy_id: this.home?.tenancyId ?? null });
    this.cancelWait();
    this.drain();
  }

  /** False if it was too late: an attempt that is under way cannot be called back, and is waited for. */
  async discard(item: OutboxItem): Promise<boolean> {
    this.discarding.add(item.id);
    try {
      if (this.attempt?.id === item.id) await this.attempt.ended;
      const isUnsent = (await this.store.load()).some(({ id }) => id === item.id);
      await this.store.remove(item);
      return isUnsent;
    } finally {
      this.discarding.delete(item.id);
    }
  }

  private inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(step);
    this.turn = result.catch(ignore);
    return result;
  }

  private drain(): void {
    // Only the device's storage can throw here. The items stay as they are, for the next try.
    this.inTurn(() => this.sendWaiting()).catch(() => this.waitFor(FIRST_RETRY_MS * 2 ** MAX_ATTEMPTS));
  }

  private async sendWaiting(): Promise<void> {
    for (;;) {
      const item = (await this.store.load()).find((next) => !hasFailed(next) && !this.discarding.has(next.id));
      if (!item || !this.home || !this.online.get() || this.retryTimer || item.id === this.inForm.get()) return;

      if (item.tenancy_id === this.home.tenancyId) {
        const ended = this.send(item).catch((error: unknown) => this.recordFailure(item, failureOf(error)));
        this.attempt = { id: item.id, ended };
        await ended.finally(() => (this.attempt = undefined));
      } else {
        await this.store.update(item.id, { attempts: MAX_ATTEMPTS, last_error: OTHER_HOME });
      }
    }
  }

  private async attemptFirst(item: OutboxItem, onProgress: Submission['onProgress']): Promise<Sent | 'queued'> {
    try {
      return await this.send(item, onProgress);
    } catch (error) {
      const failure = failureOf(error);
      if (QUEUED_AT_FIRST.includes(failure.kind)) return this.recordFailure(item, failure).then(() => 'queued');
      await this.store.remove(item);
      throw error;
    }
  }

  private async send(item: OutboxItem, onProgress?: Submission['onProgress']): Promise<Sent> {
    const files = await this.store.photosOf(item);
    if (files.length < item.photos.length) {
      throw new ApiFailure({
        kind: 'refused',
        message: 'A photo is no longer on this device. Edit this to add it again.',
      });
    }
    const sent = await deliver(this.api, item, { files, onProgress });
    this.lastSent.set(sent);
    await this.store.remove(item);
    return sent;
  }

  private async recordFailure(item: OutboxItem, failure: Failure): Promise<void> {
    if (PAUSES.includes(failure.kind)) return this.waitFor(failure.kind === 'busy' ? failure.waitMs : FIRST_RETRY_MS);

    const attempts = WORTH_RETRYING.includes(failure.kind) ? item.attempts + 1 : MAX_ATTEMPTS;
    await this.store.update(item.id, { attempts, last_error: explain(failure) });
    if (attempts < MAX_ATTEMPTS) this.waitFor(FIRST_RETRY_MS * 2 ** item.attempts);
  }

  private waitFor(milliseconds: number): void {
    this.cancelWait();
    if (!this.home) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      this.drain();
    }, milliseconds);
  }

  private cancelWait(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
