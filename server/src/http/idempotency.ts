import { hash } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@tenant-resident/contract';
import type { FastifyRequest } from 'fastify';
import type { View } from './call';
import { ApiError } from './errors';

export interface Idempotency {
  key: string;
  /** Tells a repeat from another write under the same key, whose text must not be dropped in silence. */
  fingerprint: string;
}

export function readIdempotency(request: FastifyRequest, content: unknown): Idempotency | undefined {
  const key = request.headers[IDEMPOTENCY_HEADER.toLowerCase()];
  if (key === undefined) return undefined;
  if (typeof key !== 'string' || !/^[\x20-\x7e]{1,200}$/.test(key)) {
    throw ApiError.invalid({ [IDEMPOTENCY_HEADER]: 'Use 1 to 200 ASCII characters, such as a UUID.' });
  }
  return { key, fingerprint: hash('sha256', JSON.stringify([request.routeOptions.url, content]), 'base64url') };
}

/** The id of the record that `create` makes, or that it made when the key was first used. */
export async function createOnce(
  { db, caller }: View,
  idempotency: Idempotency | undefined,
  create: () => Promise<string>,
): Promise<string> {
  if (!idempotency) return create();

  const first = await db
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'record_id'])
    .where('user_id', '=', caller.userId)
    .where('key', '=', idempotency.key)
    .executeTakeFirst();
  if (first?.fingerprint === idempotency.fingerprint) return first.record_id;
  if (first) throw new ApiError('conflict', `This ${IDEMPOTENCY_HEADER} was used for different content.`);

  const id = await create();
  await db
    .insertInto('idempotency_keys')
    .values({ ...idempotency, user_id: caller.userId, record_id: id })
    .execute();
  return id;
}
