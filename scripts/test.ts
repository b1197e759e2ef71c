import { execa } from 'execa';
import { installBrowser } from './lib/browser';
import { buildAll } from './lib/build';

const SUITES = ['test:server', 'test:app', 'test:builds', 'test:e2e'];

await Promise.all([installBrowser(), buildAll()]);

const failed: string[] = [];
for (const suite of SUITES) {
  const { exitCode } = await execa('npm', ['run', suite], { stdio: 'inherit', reject: false });
  if (exitCode !== 0) failed.push(suite);
}
if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exit(1);
}
