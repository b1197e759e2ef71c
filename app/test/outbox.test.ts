import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { createApi } from '../src/utils/api/client';
import { online, watchConnection } from '../src/utils/api/connection';
import { exchange } from '../src/utils/api/transport';
import { keptPhotosOf } from '../src/utils/device/keptPhotos';
import { hasFailed } from '../src/utils/outbox/item';
import { Outbox } from '../src/utils/outbox/outbox';
import { OutboxStore } from '../src/utils/outbox/store';
import { queriesToSave } from '../src/utils/savedQueries';
import { accountStorage } from '../src/utils/storage';
import { disk } from './native/fileSystem';
import { network } from './native/netinfo';
import { wire } from './native/xhr';
import { office, POST, REQUEST } from './support/office';

const PHOTO = { uri: 'file:///cache/photo.jpg', type: 'image/jpeg' };
let stopWatching;

beforeEach(async () => {
  disk.set(PHOTO.uri, Buffer.from(await office.sample('photo'), 'base64'));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  stopWatching = watchConnection();
});
afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

/** Lets the real network finish what is under way. The clock stands still meanwhile. */
async function settle() {
  for (let calm = 0; calm < 3; calm = wire.underWay > 0 ? 0 : calm + 1) await new Promise(setImmediate);
}

async function pass(seconds: number) {
  for (let second = 0; second < seconds; second += 1) await settle().then(() => jest.advanceTimersByTime(1000));
  await settle();
}

async function setScene() {
  const building = await office.addBuilding();
  const resident = await office.moveIn(building, '3B');
  const { token } = await office.signIn(resident.email);
  const post = await office.call(resident, 'createPost', { body: POST });

  /** One run of the app. After `kill`, it can touch neither the disk nor the network. */
  function launch() {
    let alive = true;
    const mortal =
      (call) =>
      (...args) =>
        alive ? call(...args) : new Promise(() => undefined);
    const mortalParts = (object, names) =>
      Object.fromEntries(names.map((name) => [name, mortal(object[name].bind(object))]));
    const store = new OutboxStore(
      mortalParts(accountStorage(resident.uid), ['read', 'readAll', 'write', 'removeAll']),
      mortalParts(keptPhotosOf(resident.uid), ['keep', 'open', 'remove']),
    );
    const outbox = new Outbox(
      store,
      mortal(createApi({ getToken: async () => token, onFailure: () => undefined })),
      online,
    );
    const stop = outbox.start(resident.tenancyId);
    return Object.assign(outbox, { kill: () => ((alive = false), stop()) });
  }

  const drafts = {
    request: (title) => ({ kind: 'request', payload: { ...REQUEST, title, access_allowed: false } }),
    post: (title) => ({ kind: 'post', payload: { ...POST, title, is_notice: false } }),
    comment: (text) => ({ kind: 'comment', payload: { on: 'post', id: post.id, text } }),
  };
  const submit = (outbox, kind, words) =>
    outbox.submit({ id: randomUUID(), draft: drafts[kind](words), files: kind === 'request' ? [PHOTO] : [] });

  /** What the server has, in the order of its arrival. */
  async function arrived() {
    const lists = ['listRequests', 'listPosts', 'listComments'].map((route) =>
      office.call(resident, route, { params: { id: post.id } }),
    );
    const records = (await Promise.all(lists)).flatMap(({ items }) => items).filter(({ id }) => id !== post.id);
    return records.sort((a, b) => (a.id < b.id ? -1 : 1)).map(({ title, text }) => title ?? text);
  }
  return { launch, submit, arrived };
}

const isWrite = ({ method }) => method === 'POST';
const wordsOf = ({ payload }) => payload.title ?? payload.text;

test('through any disconnects, lost answers, server errors and restarts, each item is stored once or still visible', async () => {
  const step = fc.oneof(
    { arbitrary: fc.constantFrom('request', 'post', 'comment'), weight: 3 },
    { arbitrary: fc.constantFrom('disconnect', 'connect', 'restart', 'wait'), weight: 4 },
  );
  const fault = fc.constantFrom(undefined, 'lost', 'lost', 'silent', 'dropped', 500, 500, 429);

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 18 }),
    fc.array(fault, { maxLength: 25, size: 'max' }),
    async (steps, faults) => {
      await AsyncStorage.clear();
      const { launch, submit, arrived } = await setScene();
      const comingFaults = [...faults];
      wire.faultFor = (call) => (isWrite(call) ? comingFaults.shift() : undefined);
      let outbox = launch();
      const written = [];
      const backInTheirForm = new Set();

      for (const [index, action] of steps.entries()) {
        if (action === 'wait') await pass(40);
        else if (action.endsWith('connect')) await network.set(action === 'connect');
        else if (action === 'restart') outbox = (outbox.kill(), launch());
        else
          submit(outbox, action, written[written.push(`Item ${index}`) - 1]).catch(() =>
            backInTheirForm.add(`Item ${index}`),
          );
        await settle();
      }
      await network.set(true);
      await pass(1000);

      const [sent, kept] = [await arrived(), await outbox.store.load()];
      expect(kept.every(hasFailed)).toBe(true);
      expect(sent).toEqual(written.filter((words) => sent.includes(words)));
      expect(
        written.filter(
          (words) => !sent.includes(words) && !backInTheirForm.has(words) && !kept.map(wordsOf).includes(words),
        ),
      ).toEqual([]);

      comingFaults.length = 0;
      for (const { id } of kept) await outbox.retry(id);
      await pass(1);

      expect((await arrived()).sort()).toEqual(
        written.filter((words) => !backInTheirForm.has(words) || sent.includes(words)).sort(),
      );
      expect([...disk.keys()]).toEqual([PHOTO.uri]);
      outbox.kill();
    },
  );
  await fc.assert(property, { seed: 18, numRuns: 40 });
});

test('time offline uses up no attempts, and five failures back off by 2, 4, 8 and 16 s', async () => {
  const { launch, submit } = await setScene();
  const outbox = launch();
  await network.set(false);
  await submit(outbox, 'post', 'Waiting');
  await pass(600);
  expect(await outbox.store.load()).toMatchObject([{ attempts: 0 }]);

  const seconds = [];
  const start = Date.now();
  wire.faultFor = (call) => (isWrite(call) ? (seconds.push((Date.now() - start) / 1000), 500) : undefined);
  await network.set(true);
  await pass(600);
  expect(seconds).toEqual([0, 2, 6, 14, 30]);
  expect(await outbox.store.load()).toMatchObject([{ attempts: 5, payload: { title: 'Waiting' } }]);
  outbox.kill();
});

test('a refused item fails at once with its cause, and does not hold up the next', async () => {
  const { launch, submit, arrived } = await setScene();
  const outbox = launch();
  await network.set(false);
  await submit(outbox, 'post', 'x');
  await submit(outbox, 'request', 'Loses its photo');
  await submit(outbox, 'post', 'Fine');
  disk.clear();
  await network.set(true);
  await pass(1);

  expect(await arrived()).toEqual(['Fine']);
  expect((await outbox.store.load()).map((item) => item.last_error)).toEqual([
    'Use at least 3 characters.',
    expect.stringMatching(/photo/),
  ]);
  outbox.kill();
});

test('discarding says when it is too late, and otherwise stops the item', async () => {
  const { launch, submit, arrived } = await setScene();
  const outbox = launch();
  await network.set(false);
  for (const words of ['Under way', 'Next']) await submit(outbox, 'post', words);
  const items = await outbox.store.load();

  let discarded;
  wire.faultFor = (call) =>
    void (isWrite(call) && (discarded ??= Promise.all(items.map((item) => outbox.discard(item)))));
  await network.set(true);
  await pass(1);
  expect([await discarded, await arrived()]).toEqual([[false, true], ['Under way']]);
  outbox.kill();
});

test('the timeout counts 15 s without progress', async () => {
  wire.faultFor = () => 'silent';
  const ended = jest.fn();
  exchange({ method: 'GET', path: '/health' }).then(ended);
  for (let loaded = 1; loaded <= 4; loaded += 1)
    await pass(14).then(() => wire.calls[0].upload.onprogress({ loaded, total: 5 }));
  await pass(14);
  expect(ended).not.toHaveBeenCalled();
  await pass(1);
  expect(ended).toHaveBeenCalledWith('timeout');
});

test('the saved copy keeps the newest answers, and leaves room for the Outbox', () => {
  const client = new QueryClient();
  for (let index = 0; index < 1000; index += 1)
    client.setQueryData(['post', index], { body: '語'.repeat(2000) }, { updatedAt: index + 1 });
  const saved = queriesToSave(client);
  expect(saved[0].queryKey).toEqual(['post', 999]);
  expect(Buffer.byteLength(JSON.stringify(saved))).toBeLessThan(1.5 * 1024 * 1024);
});
