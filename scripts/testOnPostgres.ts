import { execa } from 'execa';
import { withPostgres } from './lib/postgres';

const { exitCode } = await withPostgres(
  (TEST_DATABASE_URL) => execa({ stdio: 'inherit', reject: false, env: { TEST_DATABASE_URL } })`npm run test:server`,
);
process.exit(exitCode ?? 1);
