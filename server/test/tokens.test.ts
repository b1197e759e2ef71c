import { UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Client } from './support/client';
import { startBuilding, startWorld } from './support/fixtures';
import { newKeys, PROJECT } from './support/google';

test('without the emulator, only a signed, current token of this project passes', async () => {
  const { world, resident } = await startBuilding({ emulator: undefined });
  const { token } = world.google;
  const claims = JSON.parse(Buffer.from(resident.token.split('.')[1], 'base64url').toString());
  const [header, , signature] = resident.token.split('.');
  const otherClaims = Buffer.from(JSON.stringify({ ...claims, name: 'Forged' })).toString('base64url');

  const refused = {
    unsigned: new UnsecuredJWT(claims).encode(),
    expired: await token(resident.email, { iat: claims.iat - 7200, exp: claims.iat - 3600 }),
    wrongProject: await token(resident.email, { aud: 'other', iss: 'https://securetoken.google.com/other' }),
    wrongIssuer: await token(resident.email, { iss: `https://example.org/${PROJECT}` }),
    wrongKey: await token(resident.email, {}, newKeys().privateKey),
    knownSignatureOnOtherClaims: [header, otherClaims, signature].join('.'),
    noise: 'a.b.c',
  };
  for (const [kind, bad] of Object.entries(refused)) {
    for (const route of ['createSession', 'getMe']) {
      expect([kind, (await new Client(world, bad).try(route)).status]).toEqual([kind, 401]);
    }
  }
  expect((await resident.try('getMe')).status).toBe(200);
});

test('a token that has passed stops passing when it expires', async () => {
  const { resident } = await startBuilding({ emulator: undefined });
  await resident.ok('getMe');
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3601_000 });
  onTestFinished(() => void vi.useRealTimers());
  expect((await resident.try('getMe')).status).toBe(401);
});

test('a session is refused to a user whom Firebase has deleted', async () => {
  const { world, resident } = await startBuilding({ emulator: undefined });
  world.google.deleted.add(resident.uid);
  expect((await resident.try('createSession')).status).toBe(401);
});

test("an outage of Google's keys is the server's fault, not a bad token", async () => {
  const world = await startWorld({ emulator: undefined });
  const person = await world.signIn('someone@example.org');
  world.google.failing.add('keys');
  expect((await person.try('getMe')).status).toBe(500);
  world.google.failing.clear();
  expect((await person.try('getMe')).body.error).toBe('no_access');
});
