import { LIMITS } from '@tenant-resident/contract';
import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors';

export type CountCall = (account: string, reply: FastifyReply) => Promise<void>;

export function createRateLimit(): CountCall {
  const reads = new RateLimiterMemory({ points: LIMITS.readsPerMinute, duration: 60 });
  const writes = new RateLimiterMemory({ points: LIMITS.writesPerMinute, duration: 60 });

  return async (account, reply) => {
    const { method } = reply.request;
    try {
      await (method === 'GET' || method === 'HEAD' ? reads : writes).consume(account);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const seconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      reply.header('retry-after', seconds);
      throw new ApiError('rate_limited', `Too many calls. Try again in ${seconds} s.`);
    }
  };
}
