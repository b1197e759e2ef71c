import { DOCUMENT_CATEGORIES } from '@tenant-resident/contract';
import { expect, test } from 'vitest';
import { MINUTE } from '../src/adapters/clock';
import { download, of, startBuilding, statusOf, titles } from './support/fixtures';
import { DOCUMENT, samplePdf } from './support/samples';

const pdf = await samplePdf(3);
const upload = (staff, body = {}, file = pdf) =>
  staff.ok('createDocument', { body: { ...DOCUMENT, ...body }, files: [file] });

test("a resident gets the building's documents and their own unit's", async () => {
  const { building, staff, resident } = await startBuilding();
  await upload(staff, { title: 'Lease of 3B', category: 'lease', unit_id: building.units['3B'] });
  await upload(staff);

  expect(titles(await resident.all('listDocuments'))).toEqual(['Lease of 3B', 'House rules']);
  expect(titles(await (await building.moveIn('4A')).all('listDocuments'))).toEqual(['House rules']);
});

test.each([{ unit_id: '' }, { unit_id: 'null' }, { unit: '3B' }])(
  '%j never publishes to the whole building',
  async (body) => {
    const { staff } = await startBuilding();
    const answer = await staff.try('createDocument', { body: { ...DOCUMENT, ...body }, files: [pdf] });
    expect(Object.keys(answer.body.fields)).toEqual(Object.keys(body));
  },
);

test('a link gives the same bytes for five minutes, and only whole', async () => {
  const { world, staff, resident } = await startBuilding();
  const [document, other] = [await upload(staff, { title: 'Miete "3/B" Äö 租约' }), await upload(staff)];
  const link = await resident.ok('getDocumentLink', of(document));

  expect(await download(link.url)).toEqual(pdf);
  const { headers } = await fetch(link.download_url, { method: 'HEAD' });
  expect(headers.get('content-disposition')).toMatch(
    /^attachment; .*filename\*=UTF-8''Miete%20-3-B-%20%C3%84%C3%B6%20%E7%A7%9F%E7%BA%A6\.pdf$/,
  );
  expect(headers.get('cache-control')).toBe('no-store');

  expect(await statusOf(link.url.replace(document.id, other.id))).toBe(404);
  expect(await statusOf(link.url.replace(/\.(\d{13})\./, '.9$1.'))).toBe(404);
  await world.restart();
  world.advance(4 * MINUTE);
  expect(await statusOf(link.url)).toBe(200);
  world.advance(MINUTE);
  expect(await statusOf(link.url)).toBe(404);
});

test('links name PUBLIC_URL, or else the address that the proxy forwards', async () => {
  const proxied = await startBuilding();
  const path = `/api/documents/${(await upload(proxied.staff)).id}/link`;
  const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'proxy.example.org' };
  expect((await (await proxied.staff.fetch(path, { headers })).json()).url).toMatch(
    /^https:\/\/proxy\.example\.org\/api\//,
  );

  const { staff } = await startBuilding({ environment: { PUBLIC_URL: 'https://homes.example.org/' } });
  expect((await staff.ok('getDocumentLink', of(await upload(staff)))).url).toMatch(
    /^https:\/\/homes\.example\.org\/api\//,
  );
});

test('search ignores letter case in any script, and takes wildcards as text', async () => {
  const { staff } = await startBuilding();
  const searches = {
    'Größe der Straße': 'STRASSE',
    'Договор аренды': 'дОГОВОР',
    'ΟΔΟΣΤΡΩΜΑ plan': 'οδος',
    'İzmir kira': 'izmir',
    'Cafe\u0301 terrace': 'CAFÉ',
    '100% refund': '0%',
    boiler_manual: '_',
    "Tenant's guide!": ' tenant’s  guide! ',
  };
  for (const title of Object.keys(searches)) await upload(staff, { title });
  for (const [title, q] of Object.entries(searches)) {
    expect(titles(await staff.all('listDocuments', { query: { q } }))).toEqual([title.normalize()]);
  }
});

test('categories stay together across pages, newest first within each', async () => {
  const { staff, resident } = await startBuilding();
  const uploaded = [];
  for (let index = 0; index < 45; index += 1) {
    uploaded.push(await upload(staff, { title: `No. ${index}`, category: DOCUMENT_CATEGORIES[(index * 3) % 5] }));
  }
  const expected = DOCUMENT_CATEGORIES.flatMap((category) =>
    uploaded.filter((document) => document.category === category).reverse(),
  );
  expect(await resident.all('listDocuments')).toEqual(expected);
  expect((await resident.ok('getHome')).document.title).toBe('No. 44');
});

test('deleting a document ends its links and removes its file', async () => {
  const { world, staff } = await startBuilding();
  const document = await upload(staff);
  const { url } = await staff.ok('getDocumentLink', of(document));
  await staff.ok('deleteDocument', of(document));
  await world.settle();

  expect(await statusOf(url)).toBe(404);
  expect(await world.storage.files()).toEqual([]);
});
