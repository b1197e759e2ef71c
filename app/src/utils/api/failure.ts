import { ErrorBody } from '@tenant-resident/contract';

/** Why a call failed, in the terms that the app acts on. */
export type Failure =
  | { kind: 'offline' }
  /** The line broke, though the server can be reached. The call may have gone through. */
  | { kind: 'dropped' }
  | { kind: 'server' }
  | { kind: 'busy'; waitMs: number }
  | { kind: 'signed_out' }
  | { kind: 'no_access' }
  | { kind: 'not_found'; message: string }
  | { kind: 'unit_occupied'; message: string }
  | { kind: 'invalid'; message: string; fields: Record<string, string> }
  | { kind: 'refused'; message: string };

export class ApiFailure extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

export const SOMETHING_WENT_WRONG = 'Something went wrong. Try again.';

export function failureOf(error: unknown): Failure {
  return error instanceof ApiFailure ? error.failure : { kind: 'server' };
}

export function explain(failure: Failure): string {
  if (failure.kind === 'offline') return 'This needs a connection. Try again when you are online.';
  if (failure.kind === 'busy') return 'That was a lot at once. Try again in a minute.';
  if (failure.kind === 'invalid') return Object.values(failure.fields).join(' ');
  return 'message' in failure ? failure.message : SOMETHING_WENT_WRONG;
}

export interface Answer {
  status: number;
  body: unknown;
  retryAfter: string | null;
}

export function failureFrom({ status, body, retryAfter }: Answer): Failure {
  if (status === 429) return { kind: 'busy', waitMs: (Number(retryAfter) || 60) * 1000 };
  const { data } = ErrorBody.safeParse(body);
  // A proxy's page, unlike our own refusal, says nothing about the account or the record.
  if (!data || status >= 500 || status === 401) {
    return status === 413 ? { kind: 'refused', message: 'This is too large to send.' } : { kind: 'server' };
  }
  const { error, message, fields } = data;
  if (error === 'no_access') return { kind: error };
  if (error === 'not_found' || error === 'unit_occupied') return { kind: error, message };
  return fields ? { kind: 'invalid', message, fields } : { kind: 'refused', message };
}
