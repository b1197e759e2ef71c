import { superviseProcess } from '../server/src/commands/supervise';
import { UsageError } from '../server/src/settings';
import { buildAll } from './lib/build';
import { startLocalMode, whomToSignInAs } from './lib/localMode';

try {
  await buildAll();
  const server = await startLocalMode(process.env);
  superviseProcess(server);
  console.log(`
Tenant Resident is running in local mode: ${server.url}

  ${await whomToSignInAs(server.services.database)}
  The data is in ${server.services.settings.DATA_DIR}. Ctrl-C stops it.
`);
} catch (error) {
  console.error(error instanceof UsageError ? error.message : error);
  process.exit(1);
}
