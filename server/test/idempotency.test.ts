import { expect, test } from 'vitest';
import { of, startBuilding } from './support/fixtures';
import { POST, REQUEST, samplePhoto } from './support/samples';

test('a repeated key gets the first result, also after a restart, and stores nothing more', async () => {
  const { world, resident } = await startBuilding();
  const files = [await samplePhoto()];
  const [post, request] = [
    await resident.ok('createPost', { body: POST }),
    await resident.ok('createRequest', { body: REQUEST }),
  ];
  const writes = Object.entries({
    createRequest: { body: REQUEST, files },
    createPost: { body: POST, files },
    createComment: of(post, { body: { text: 'Once' } }),
    createRequestEvent: of(request, { body: { text: 'Once' } }),
  });
  const sendAll = () => Promise.all(writes.map(([name, input]) => resident.ok(name, { ...input, key: name })));

  world.setTime('2027-03-01T10:01:00Z');
  const [first, racing] = await Promise.all([sendAll(), sendAll()]);
  expect(racing).toEqual(first);
  await world.settle();
  const stored = await world.contents();
  expect(stored.files).toHaveLength(4);

  await world.restart();
  expect(await sendAll()).toEqual(first);
  expect(await world.contents()).toEqual(stored);
});

test('a comment that was stored is acknowledged also once its request has closed', async () => {
  const { staff, resident } = await startBuilding();
  const request = await resident.ok('createRequest', { body: REQUEST });
  const input = of(request, { body: { text: 'Once' }, key: 'key' });
  const first = await resident.ok('createRequestEvent', input);
  await staff.ok('createRequestEvent', of(request, { body: { to_status: 'resolved' } }));
  expect(await resident.ok('createRequestEvent', input)).toEqual(first);
});

test('a key belongs to one account and one content, and a refusal does not use it up', async () => {
  const { staff, resident } = await startBuilding();
  const send = (person, title) => person.try('createPost', { body: { ...POST, title }, key: 'key' });

  expect((await send(resident, 'x')).status).toBe(422);
  const first = await send(resident, 'First');
  expect((await send(staff, 'First')).body.id).not.toBe(first.body.id);
  expect((await send(resident, 'Edited')).status).toBe(409);

  const withPhoto = await resident.try('createPost', {
    body: { ...POST, title: 'First' },
    files: [await samplePhoto()],
    key: 'key',
  });
  expect(withPhoto.status).toBe(409);

  await staff.ok('updatePost', of(first.body, { body: { hidden: true } }));
  expect((await send(resident, 'First')).body.id).toBe(first.body.id);
  await staff.ok('updatePost', of(first.body, { body: { hidden: false } }));
  await resident.ok('deletePost', of(first.body));
  expect((await send(resident, 'First')).status).toBe(404);
  expect(await resident.all('listPosts')).toHaveLength(1);
});
