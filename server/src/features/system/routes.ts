import type { ClientConfig } from '@tenant-resident/contract';
import { sql } from 'kysely';
import { compiled } from '../../db/compiled';
import type { Handlers } from '../../http/call';
import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import type { Settings } from '../../settings';

const ping = compiled((db) => db.selectFrom('secrets').select('name').limit(sql.lit(1)));

export function clientConfig(settings: Settings): ClientConfig {
  const { FIREBASE_PROJECT_ID: projectId, FIREBASE_AUTH_EMULATOR_HOST: emulator, BUGSNAG_API_KEY: api_key } = settings;
  return {
    firebase: {
      projectId,
      // The emulator takes any key, but the SDK wants one.
      apiKey: settings.FIREBASE_WEB_API_KEY ?? 'emulator',
      authDomain: settings.FIREBASE_AUTH_DOMAIN ?? `${projectId}.firebaseapp.com`,
    },
    sign_in_provider: settings.SIGN_IN_PROVIDER,
    auth_emulator_url: emulator && `http://${emulator}`,
    bugsnag: api_key ? { api_key, notify_url: settings.BUGSNAG_NOTIFY_URL } : undefined,
  };
}

export function systemRoutes({ settings, database }: Services): Handlers<'health' | 'config'> {
  const config = clientConfig(settings);
  return {
    async health() {
      await ping(database.read, {}).catch(() => {
        throw new ApiError('unavailable', 'The database does not answer.');
      });
      return { status: 'ok' };
    },
    config: () => Promise.resolve(config),
  };
}
