// Each folder in fixtures was written by the release that it is named after. Never change one.
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { of, openEverything, startWorld, titles } from './support/fixtures';
import { POST } from './support/samples';
import { createStorage } from './support/storage';

test('a data folder of 0.1.0 opens whole', async () => {
  const storage = await createStorage(null);
  await cp(join(import.meta.dirname, 'fixtures/data-0.1.0'), storage.environment.DATA_DIR, { recursive: true });
  const world = await startWorld({ storage, emulator: undefined });
  world.setTime('2027-01-06T00:00:00Z');
  const [staff, resident] = [await world.signIn('staff@example.org'), await world.signIn('resident@example.org')];

  const { documents, requests, posts, files } = await openEverything(staff);
  expect([titles(documents), titles(requests), titles(posts), files]).toEqual([
    ['Lease of 3B', 'Earlier lease', 'House rules'],
    ['Kitchen tap drips', 'Earlier request'],
    ['Water off', 'Ladder to borrow', 'Earlier post'],
    7,
  ]);
  expect(posts[2].author_name).toBe('Former resident');
  expect(await staff.all('listPosts', { query: { review: true } })).toMatchObject([{ report_count: 1 }]);

  expect(await resident.ok('createSession')).toMatchObject({
    unit: { label: '3B' },
    user: { phone: '+16045550142', notify_board: false },
  });
  expect(titles(await resident.all('listDocuments'))).toEqual(['Lease of 3B', 'House rules']);
  expect((await resident.ok('getRequest', of(requests[0]))).events).toMatchObject([{ to_status: 'in_progress' }]);
  expect((await (await world.signIn('invitee@example.org')).ok('createSession')).unit.label).toBe('4A');

  // An Outbox may still repeat a write, and the queue still holds a push.
  const comment = await resident.ok('createComment', of(posts[1], { body: { text: 'Größe: 3 m 🪜' }, key: 'first' }));
  expect(await resident.all('listComments', of(posts[1]))).toEqual([comment]);
  await world.settle();
  expect(world.google.pushes).toMatchObject([{ token: 'phone', data: { id: requests[0].id } }]);
  expect((await resident.try('createPost', { body: POST })).status).toBe(201);
});
