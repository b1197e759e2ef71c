import { runCommand } from '../server/src/commands/program';
import { DIST, LOCAL_DATA } from './lib/paths';

process.env.DATA_DIR ||= LOCAL_DATA;
// npm starts scripts in the checkout, but a relative path means one from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await runCommand(DIST);
