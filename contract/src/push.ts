import { z } from 'zod';

/** Each type is also the id of an Android notification channel. */
export const PUSH_TYPES = ['notice', 'request', 'board'] as const;
export type PushType = (typeof PUSH_TYPES)[number];

/** `id` is a request's for `request`, and a post's otherwise. */
export const PushData = z.object({ type: z.enum(PUSH_TYPES), id: z.uuid() });
export type PushData = z.infer<typeof PushData>;
