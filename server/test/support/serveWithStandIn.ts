import { DIST } from '../../../scripts/lib/paths';
import { superviseProcess } from '../../src/commands/supervise';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { routeTo } from './google';

const google = routeTo(Number(process.env.GOOGLE_PORT));
const server = await startServer(readSettings(process.env), { assetsDir: DIST, google });
superviseProcess(server);
console.log(server.url);
