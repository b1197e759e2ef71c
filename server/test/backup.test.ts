import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { of, openEverything, startBuilding, startStorage, startWorld, titles } from './support/fixtures';
import { runCommand } from './support/processes';
import { DOCUMENT, pdfOfSize, REQUEST, samplePhoto } from './support/samples';
import { createStorage } from './support/storage';

const [pdf, photo] = [await pdfOfSize(512 * 1024), await samplePhoto()];
const startOnSqlite = async () => startBuilding({ storage: await createStorage(null) });

test('a backup taken while the server writes and deletes opens whole as a data folder', async () => {
  const { world, building, staff } = await startOnSqlite();
  const doomed = [];
  for (let index = 0; index < 50; index += 1)
    doomed.push(await staff.ok('createDocument', { body: DOCUMENT, files: [pdf] }));
  const residents = [await building.moveIn('1A'), await building.moveIn('2A')];
  await residents[0].ok('createRequest', { body: { ...REQUEST, title: 'From before' }, files: [photo] });

  const storage = await createStorage(null);
  let finished = false;
  const backup = runCommand(world.storage.environment, 'backup', storage.environment.DATA_DIR).finally(
    () => (finished = true),
  );
  for (let step = 0; !finished && step < 200; step += 1) {
    await residents[step % 2].ok('createRequest', { body: REQUEST, files: [photo] });
    if (doomed.length > 5) await staff.ok('deleteDocument', of(doomed.pop()));
  }
  expect(await backup).toMatchObject({ exitCode: 0, stderr: '' });

  const restored = await startWorld({ storage });
  const { documents, requests, files } = await openEverything(staff.on(restored));
  expect(titles(requests)).toContain('From before');
  expect(requests.length).toBeGreaterThan(1);
  expect(documents).toEqual(expect.arrayContaining(doomed));
  expect(await storage.files()).toHaveLength(files);
});

test('backup says when it cannot give a whole copy', async () => {
  const { world, staff } = await startOnSqlite();
  const [target, empty] = [(await startStorage(null)).environment.DATA_DIR, (await startStorage(null)).environment];
  const failure = async (environment) => {
    const { exitCode, stderr } = await runCommand(environment, 'backup', target);
    return exitCode === 1 && stderr;
  };
  await staff.ok('createDocument', { body: DOCUMENT, files: [pdf] });
  await rm((await world.storage.files())[0]);

  expect(await failure(empty)).toMatch(/DATA_DIR has no database/);
  expect(await failure({ ...empty, DATABASE_URL: 'postgres:///homes' })).toMatch(/pg_dump/);
  expect(await failure(world.storage.environment)).toMatch(/lacks these files/);
  expect(await failure(world.storage.environment)).toMatch(/not empty/);
});
