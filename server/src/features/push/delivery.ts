import type { PushType } from '@tenant-resident/contract';
import type { PushSender } from '../../adapters/push';
import type { Database } from '../../db/database';
import type { JobHandlers } from '../jobs/queue';
import { HEADLINES } from './announce';
import { devicesOf, dropDevice, stillWants } from './store';

const TOGGLES = {
  notice: 'notify_notices',
  request: 'notify_requests',
  board: 'notify_board',
} as const satisfies Record<PushType, string>;

export function pushJobs(database: Database, send: PushSender): JobHandlers {
  return {
    async announce({ data, headline, actor_id, audience }) {
      const devices = await devicesOf(database.read, audience, TOGGLES[data.type]);
      return devices
        .filter((device) => device.user_id !== actor_id)
        .map((device) => ({ kind: 'push', payload: { data, headline, ...device } }));
    },

    async push({ data, headline, user_id, token }) {
      // A retry can come hours later, when another account has the device.
      if (!(await stillWants(database.read, { user_id, token }, TOGGLES[data.type]))) return;
      const outcome = await send({ token, data, ...HEADLINES[headline] });
      if (outcome === 'dead_token') await database.write((db) => dropDevice(db, user_id, token));
    },
  };
}
