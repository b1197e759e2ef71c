import { expect, test } from 'vitest';
import { HOUR } from '../src/adapters/clock';
import { of, startBuilding } from './support/fixtures';
import { POST, REQUEST } from './support/samples';

test('deleting an account removes the person, and keeps the posts and requests', async () => {
  const { world, building, staff, resident } = await startBuilding();
  await resident.ok('updateMe', { body: { phone: '+16045550142', push_token: 'device-of-the-leaver' } });
  await building.invite(resident.email, '4A');
  const post = await resident.ok('createPost', { body: POST, key: 'key' });
  await resident.ok('createComment', of(post, { body: { text: 'Words of the leaver' } }));
  await resident.ok('reportPost', of(post));
  const request = await resident.ok('createRequest', { body: { ...REQUEST, access_allowed: true } });
  await resident.ok('createRequestEvent', of(request, { body: { text: 'Any news?' } }));

  await resident.ok('deleteMe');
  await world.settle();

  const formerResident = { author_name: 'Former resident' };
  expect(await staff.all('listPosts')).toMatchObject([{ ...formerResident, author_id: null, comment_count: 0 }]);
  expect(await staff.ok('getRequest', of(request))).toMatchObject({
    ...formerResident,
    access_allowed: false,
    events: [{ ...formerResident, text: 'Any news?' }],
  });
  const stored = JSON.stringify(await world.contents());
  for (const trace of [
    resident.id,
    resident.uid,
    resident.email,
    'Tenant of 3B',
    '+16045550142',
    'of-the-leaver',
    'of the leaver',
  ]) {
    expect(stored).not.toContain(trace);
  }

  expect((await resident.try('createSession')).status).toBe(401);
  const again = await world.signIn(resident.email);
  expect(again.uid).not.toBe(resident.uid);
  expect((await again.try('createSession')).body.error).toBe('no_access');
});

test('removing the Firebase user is retried until it succeeds, across a restart', async () => {
  const { world, resident } = await startBuilding({ emulator: undefined });
  world.google.failing.add('delete');
  await resident.ok('deleteMe');
  expect((await resident.try('getHome')).body.error).toBe('no_access');
  for (let attempt = 0; attempt < 40; attempt += 1) await (world.advance(2 * HOUR), world.settle());
  expect(world.google.deleted).toEqual(new Set());

  await world.restart();
  world.google.failing.clear();
  await (world.advance(2 * HOUR), world.settle());
  expect(world.google.deleted).toEqual(new Set([resident.uid]));
});

test('a delayed removal spares someone who has been invited back', async () => {
  const { world, building, resident } = await startBuilding({ emulator: undefined });
  world.google.failing.add('delete');
  await resident.ok('deleteMe');
  await building.invite(resident.email, '4A');
  await resident.ok('createSession');

  world.google.failing.clear();
  await (world.advance(2 * HOUR), world.settle());
  expect((await resident.ok('createSession')).unit.label).toBe('4A');
});
