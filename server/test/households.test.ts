import { expect, test } from 'vitest';
import { DAY } from '../src/adapters/clock';
import { of, startBuilding, startWorld, statusOf, titles } from './support/fixtures';
import { REQUEST, samplePdf, samplePhoto } from './support/samples';
import { newAddress } from './support/world';

const uploadLease = async (building, label, title = 'Lease') =>
  building.staff.ok('createDocument', {
    body: { title, category: 'lease', unit_id: building.units[label] },
    files: [await samplePdf()],
  });

test("the next tenant sees neither the old lease nor the old requests, and the old tenant's links die", async () => {
  const { building, staff, resident } = await startBuilding();
  const lease = await uploadLease(building, '3B');
  const request = await resident.ok('createRequest', {
    body: { ...REQUEST, access_allowed: true },
    files: [await samplePhoto()],
  });
  const { url, viewer_url } = await resident.ok('getDocumentLink', of(lease));
  const links = [url, viewer_url, request.photos[0].url];
  expect(await Promise.all(links.map(statusOf))).toEqual([200, 200, 200]);

  await resident.moveOut();
  const newcomer = await building.moveIn('3B');

  expect(await Promise.all(links.map(statusOf))).toEqual([404, 404, 404]);
  expect(await newcomer.all('listDocuments')).toEqual([]);
  expect(await newcomer.all('listRequests')).toEqual([]);
  expect(await staff.all('listDocuments')).toMatchObject([{ id: lease.id, former_household: true }]);
  expect(await staff.all('listRequests')).toMatchObject([
    { id: request.id, former_household: true, access_allowed: false },
  ]);
});

test('a lease uploaded before move-in reaches the invitee', async () => {
  const { world, building, staff } = await startBuilding();
  await uploadLease(building, '4A');
  const person = await world.signIn(newAddress('early'));
  await staff.ok('createInvitation', { body: { email: person.email, unit_id: building.units['4A'] } });
  await person.ok('createSession');
  expect(titles(await person.all('listDocuments'))).toEqual(['Lease']);
});

test('revoking the last invitation closes a household without residents', async () => {
  const { building, staff } = await startBuilding();
  const [first, second] = [await building.invite(newAddress('a'), '4A'), await building.invite(newAddress('b'), '4A')];
  await uploadLease(building, '4A');

  await staff.ok('revokeInvitation', of(first));
  expect((await staff.all('listDocuments'))[0].former_household).toBe(false);
  await staff.ok('revokeInvitation', of(second));
  expect(await (await building.moveIn('4A')).all('listDocuments')).toEqual([]);
});

test('the household stays while someone lives there, and its invitations end with it', async () => {
  const { world, building, resident } = await startBuilding();
  const flatmate = await building.moveIn('3B');
  const invitee = await world.signIn(newAddress('invitee'));
  await building.invite(invitee.email, '3B');
  await resident.ok('createRequest', { body: { ...REQUEST, access_allowed: true } });

  await resident.moveOut();
  expect(await flatmate.all('listRequests')).toMatchObject([{ former_household: false, access_allowed: true }]);
  await flatmate.moveOut();
  expect((await invitee.try('createSession')).status).toBe(403);
});

test('joining residents or invitees, also expired ones, must be confirmed', async () => {
  const { world, building, staff, resident } = await startBuilding();
  const invite = (label, extra) =>
    staff.try('createInvitation', { body: { email: newAddress('x'), unit_id: building.units[label], ...extra } });

  expect((await invite('3B')).body.error).toBe('unit_occupied');
  expect((await invite('4A')).status).toBe(201);
  world.advance(15 * DAY);
  expect((await invite('4A')).body.error).toBe('unit_occupied');
  expect((await invite('4A', { join_household: true })).status).toBe(201);
  expect((await invite('3B', { email: resident.email, join_household: true })).body.fields.email).toMatch(
    /already lives/,
  );
});

test('an accepted invitation cannot be revoked', async () => {
  const { staff, resident } = await startBuilding();
  const [accepted] = await staff.all('listInvitations');
  expect((await staff.try('revokeInvitation', of(accepted))).status).toBe(409);
  expect((await resident.try('getHome')).status).toBe(200);
});

test('units come in natural order across pages, each with its own people', async () => {
  const world = await startWorld();
  const labels = Array.from({ length: 45 }, (_, index) => `${index + 1}Ä`);
  const building = await world.addBuilding('Tower', labels.toReversed());
  for (const label of ['20Ä', '21Ä']) await building.moveIn(label);
  await building.invite('top@example.org', '45Ä');

  const units = await building.staff.all('listUnits');
  expect(units.map((unit) => unit.label)).toEqual(labels);
  expect(units.flatMap((unit) => unit.residents.map(({ name }) => [unit.label, name]))).toEqual([
    ['20Ä', 'Tenant of 20Ä'],
    ['21Ä', 'Tenant of 21Ä'],
  ]);
  expect(units.at(-1).invitations).toMatchObject([{ email: 'top@example.org' }]);
});
