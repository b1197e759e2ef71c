import type { Comment, NewPost, NewRequest, PostDetail, RequestDetail, RequestEvent } from '@tenant-resident/contract';
import type { Api, CallInput } from '../api/client';

export const MAX_ATTEMPTS = 5;

export interface CommentPayload {
  on: 'post' | 'request';
  id: string;
  text: string;
}

export type Draft =
  | { kind: 'request'; payload: NewRequest }
  | { kind: 'post'; payload: NewPost }
  | { kind: 'comment'; payload: CommentPayload };

/** Stored on the device as it stands here, so a later release must be able to read it. */
export type OutboxItem = Draft & {
  format: 1;
  /** Also the Idempotency-Key. */
  id: string;
  position: number;
  tenancy_id: string | null;
  /** Names in `KeptPhotos`. */
  photos: string[];
  attempts: number;
  last_error: string | null;
};

export const hasFailed = (item: OutboxItem): boolean => item.attempts >= MAX_ATTEMPTS;

export type Sent =
  | { kind: 'request'; record: RequestDetail }
  | { kind: 'post'; record: PostDetail }
  | { kind: 'post_comment'; record: Comment }
  | { kind: 'request_comment'; record: RequestEvent };

export type Attachments = Pick<CallInput<'createPost'>, 'files' | 'onProgress'>;

export async function deliver(api: Api, item: OutboxItem, attachments: Attachments): Promise<Sent> {
  const input = { ...attachments, idempotencyKey: item.id };
  if (item.kind === 'request')
    return { kind: item.kind, record: await api('createRequest', { ...input, body: item.payload }) };
  if (item.kind === 'post')
    return { kind: item.kind, record: await api('createPost', { ...input, body: item.payload }) };

  const { on, id, text } = item.payload;
  const comment = { ...input, params: { id }, body: { text } };
  return on === 'post'
    ? { kind: 'post_comment', record: await api('createComment', comment) }
    : { kind: 'request_comment', record: await api('createRequestEvent', comment) };
}
