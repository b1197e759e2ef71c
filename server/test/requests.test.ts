import { REQUEST_STATUSES } from '@tenant-resident/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '../src/adapters/clock';
import { of, startBuilding, titles } from './support/fixtures';
import { REQUEST, samplePhoto } from './support/samples';

const setStatus = (person, request, to_status) =>
  person.try('createRequestEvent', of(request, { body: { to_status } }));
const comment = (person, request, text = 'A comment') =>
  person.try('createRequestEvent', of(request, { body: { text } }));

test("the timeline tells what happened, and the household's reply ends the wait for it", async () => {
  const { staff, resident } = await startBuilding();
  const request = await resident.ok('createRequest', { body: REQUEST });
  expect(request).toMatchObject({
    status: 'submitted',
    access_allowed: false,
    events: [],
    next_statuses: ['cancelled'],
  });

  await setStatus(staff, request, 'in_progress');
  await setStatus(staff, request, 'waiting_resident');
  await comment(staff, request, 'When are you in?');
  await comment(resident, request, 'On Friday');

  expect((await resident.ok('getRequest', of(request))).events).toMatchObject([
    { from_status: 'submitted', to_status: 'in_progress', author_name: 'Caretaker', by_staff: true },
    { to_status: 'waiting_resident' },
    { kind: 'comment', text: 'When are you in?', by_staff: true },
    { kind: 'comment', text: 'On Friday', by_staff: false },
    { kind: 'status_change', from_status: 'waiting_resident', to_status: 'in_progress' },
  ]);
});

test('reopening is offered for 14 days from the latest resolution', async () => {
  const { world, staff, resident } = await startBuilding();
  const request = await resident.ok('createRequest', { body: REQUEST });
  for (let round = 0; round < 2; round += 1) {
    await setStatus(staff, request, 'resolved');
    world.advance(14 * DAY - 60_000);
    expect((await setStatus(resident, request, 'in_progress')).status).toBe(201);
  }
  await setStatus(staff, request, 'resolved');
  world.advance(14 * DAY + 1);
  expect((await resident.ok('getRequest', of(request))).next_statuses).toEqual([]);
  expect((await setStatus(resident, request, 'in_progress')).body.error).toBe('invalid_transition');
});

test('any sequence of actions follows the status table', async () => {
  const allowed = {
    'submitted in_progress': ['staff'],
    'submitted resolved': ['staff'],
    'submitted cancelled': ['author'],
    'in_progress waiting_resident': ['staff'],
    'in_progress resolved': ['staff'],
    'waiting_resident in_progress': ['staff'],
    'resolved in_progress': ['author', 'flatmate'],
  };
  const { world } = await startBuilding();
  const actor = fc.constantFrom('author', 'flatmate', 'staff', 'staff');
  const actions = fc.array(fc.tuple(actor, fc.constantFrom('comment', ...REQUEST_STATUSES)), {
    minLength: 10,
    maxLength: 25,
  });

  const property = fc.asyncProperty(actions, async (sequence) => {
    const building = await world.addBuilding();
    const people = {
      staff: building.staff,
      author: await building.moveIn('3B'),
      flatmate: await building.moveIn('3B'),
    };
    const request = await people.author.ok('createRequest', { body: REQUEST });
    let status = 'submitted';

    for (const [who, action] of sequence) {
      if (action === 'comment') {
        expect((await comment(people[who], request)).status).toBe(
          ['resolved', 'cancelled'].includes(status) ? 409 : 201,
        );
        if (status === 'waiting_resident' && who !== 'staff') status = 'in_progress';
      } else {
        const actors = allowed[`${status} ${action}`];
        const expected = actors ? (actors.includes(who) ? 201 : 403) : 409;
        const { next_statuses } = await people[who].ok('getRequest', of(request));
        expect(next_statuses.includes(action)).toBe(expected === 201);
        expect((await setStatus(people[who], request, action)).status).toBe(expected);
        if (expected === 201) status = action;
      }
    }
    const final = await people.staff.ok('getRequest', of(request));
    const changes = final.events.filter((event) => event.kind === 'status_change');
    expect(final.status).toBe(status);
    expect([...changes.map((event) => event.from_status), status]).toEqual([
      'submitted',
      ...changes.map((event) => event.to_status),
    ]);
  });
  await fc.assert(property, { seed: 13, numRuns: 25 });
});

test("the inbox spans a staff member's buildings, newest first, and filters by status", async () => {
  const { world, staff, resident } = await startBuilding();
  const second = await world.addBuilding('Second');
  await world.addStaff(second.id, staff.email);
  await staff.ok('createSession');
  const authors = [resident, await second.moveIn('1A')];

  const filed = [];
  for (let index = 0; index < 45; index += 1) {
    filed.unshift(await authors[index % 2].ok('createRequest', { body: { ...REQUEST, title: `No. ${index}` } }));
  }
  await setStatus(staff, filed[0], 'resolved');

  expect(titles(await staff.all('listRequests'))).toEqual(titles(filed));
  expect(await staff.all('listRequests', { query: { building_id: second.id } })).toHaveLength(22);
  expect(titles(await staff.all('listRequests', { query: { status: 'resolved' } }))).toEqual(['No. 44']);
  expect((await resident.ok('getHome')).requests[0].title).toBe('No. 42');
});

test('JSON and multipart store the same text', async () => {
  const { resident } = await startBuilding();
  const body = {
    ...REQUEST,
    title: ' Tap\tdrips\u00a0',
    description: `<b>"It's"</b>\n\n=1+1; drop table requests; 🚰\u0000 `,
    access_allowed: true,
  };
  const expected = {
    title: 'Tap drips',
    description: `<b>"It's"</b>\n\n=1+1; drop table requests; 🚰`,
    access_allowed: true,
  };

  expect(await resident.ok('createRequest', { body })).toMatchObject(expected);
  expect(await resident.ok('createRequest', { body, files: [await samplePhoto()] })).toMatchObject(expected);
});
