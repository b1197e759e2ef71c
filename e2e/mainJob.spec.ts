import { createStorage } from '../server/test/support/storage';
import { startProcess } from '../server/test/support/processes';
import { expect, test } from './support/fixtures';
import { doMainJob, NEWCOMER, readsAllPages } from './support/mainJob';

test('`npm start` alone runs the main job, and all of it is there after a restart', async ({ browse }) => {
  test.setTimeout(240_000);
  const storage = await createStorage(null);
  const start = (PORT: string) =>
    startProcess({ ...storage.environment, HOME: process.env.HOME, PORT }, ['npm', 'start']);
  let server = await start('0');
  try {
    expect(server.output()).toMatch(/staff@example\.test.*resident@example\.test/s);
    const [staff, resident] = [await browse(server.url), await browse(server.url)];
    await staff.signIn('staff@example.test', 'Caretaker');
    await doMainJob(staff, resident);

    const { auth_emulator_url } = await (await fetch(`${server.url}/api/config`)).json();
    expect((await server.stop()).exitCode).toBe(0);
    for (const url of [server.url, auth_emulator_url]) await expect(fetch(url)).rejects.toThrow();
    server = await start(new URL(server.url).port);

    const again = await browse(server.url);
    await again.signIn(NEWCOMER);
    await again.sees('Ladder to borrow');
    await again.open('Tap drips');
    await again.sees('The plumber comes on Friday.');
    await again.seesPictures(/^Photo \d/, 2);
    await again.tap('Back');
    await again.open('Lease of 4A');
    await readsAllPages(again, 3);

    await resident.page.reload();
    await resident.writePost('Still signed in');
    await resident.tap('Publish');
    await resident.sees('Published.');

    const invited = await browse(server.url);
    await invited.signIn('resident@example.test', 'First resident');
    await invited.sees('Unit 3B');
  } finally {
    await server.stop();
    await storage.remove();
  }
});
