import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '../src/adapters/clock';
import { startProcess, WITH_STAND_IN } from './support/processes';
import { of, openEverything, startBuilding, titles } from './support/fixtures';
import { DOCUMENT, pdfOfSize, POST, REQUEST, samplePhoto } from './support/samples';

const KILLS = 20;
const WRITES_PER_LIFE = 12;

test(
  'after 20 kills during writes and uploads, all that was acknowledged is there, and nothing is half there',
  { timeout: 300_000 },
  async () => {
    const { world, staff, resident } = await startBuilding({ emulator: undefined });
    const [pdf, photo] = [await pdfOfSize(1024 * 1024), await samplePhoto()];
    const environment = {
      ...world.storage.environment,
      ...world.google.environment,
      GOOGLE_PORT: String(world.google.port),
    };
    const writers = [
      [staff, 'createDocument', DOCUMENT, [pdf]],
      [resident, 'createRequest', REQUEST, [photo, photo]],
      [resident, 'createPost', POST, [photo]],
    ];
    const acknowledged = [];
    let interrupted = 0;

    const moments = fc.sample(fc.tuple(fc.integer({ min: 1, max: 6 }), fc.nat(30)), { seed: 20, numRuns: KILLS });
    for (const [life, [afterWrites, afterMilliseconds]] of moments.entries()) {
      const server = await startProcess(environment, WITH_STAND_IN);
      onTestFinished(() => server.stop('SIGKILL'));
      const killAt = acknowledged.length + afterWrites;

      await Promise.all(
        writers.map(async ([person, route, body, files]) => {
          for (let count = 0; count < WRITES_PER_LIFE; count += 1) {
            const title = `${route} ${life}.${count}`;
            const answer = await person
              .on(server)
              .try(route, { body: { ...body, title }, files })
              .catch(() => undefined);
            if (!answer) return void (interrupted += 1);
            expect(answer.status).toBe(201);
            if (acknowledged.push(title) === killAt) void sleep(afterMilliseconds).then(() => server.stop('SIGKILL'));
          }
        }),
      );
      await server.stop('SIGKILL');
    }
    expect(interrupted).toBeGreaterThanOrEqual(KILLS);

    const { documents, requests, posts, files } = await openEverything(staff);
    expect(titles([...documents, ...requests, ...posts])).toEqual(expect.arrayContaining(acknowledged));
    for (const request of requests) expect((await staff.ok('getRequest', of(request))).photos).toHaveLength(2);
    expect(posts.filter((post) => !post.photo)).toEqual([]);

    world.advance(2 * HOUR);
    await world.restart();
    await world.settle();
    expect(await world.storage.files()).toHaveLength(files);
  },
);
