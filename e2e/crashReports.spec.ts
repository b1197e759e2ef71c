import { catchReports } from '../server/test/support/loopback';
import { POST, samplePhoto } from '../server/test/support/samples';
import { expect, test as base } from './support/fixtures';

const withKey = (key: string) =>
  base.extend({
    bugsnag: async ({}, use) => {
      const bugsnag = await catchReports();
      await use(bugsnag);
      bugsnag.close();
    },
    environment: ({ bugsnag }, use) => use({ BUGSNAG_API_KEY: key, BUGSNAG_NOTIFY_URL: bugsnag.url }),
  });

/** Has a resident type and see private things, crashes a screen, and returns those things. */
async function crash(building, deviceOf) {
  const resident = await building.moveIn('3B');
  await resident.ok('updateMe', { body: { phone: '+16045550142' } });
  const post = await resident.ok('createPost', { body: POST, files: [await samplePhoto()] });
  const secrets = [
    resident.email,
    resident.uid,
    'Tenant of 3B',
    '6045550142',
    'under the mat',
    POST.title,
    'token=',
    'eyJ',
  ];
  const device = await deviceOf(resident);
  await device.open(POST.title);
  await device.fill({ Comment: 'My key is under the mat' });
  await device.tap('Send comment');
  await expect(device.field('Comment')).toHaveValue('');

  await device.page.evaluate(
    (quoted) => {
      const error = () => Object.assign(new Error(`Cannot use\n    at ${quoted} (a:1:2)`), { name: 'Provoked' });
      console.log(quoted);
      setTimeout(() => {
        throw error();
      });
      Promise.reject(error());
    },
    `${secrets.join(' ')} ${post.photo.url}`,
  );

  await device.page.route(`**/api/posts/${post.id}`, (route) =>
    route.fulfill({ json: { ...post, created_at: 'never' } }),
  );
  await device.tap('Refresh');
  await device.tap('Back to Home');
  await expect(device.row(POST.title)).toBeVisible();
  return secrets;
}

withKey('b'.repeat(32))(
  'a crash offers a way back, and its report holds nothing private',
  async ({ building, deviceOf, bugsnag }) => {
    const secrets = await crash(building, deviceOf);
    const classes = () => bugsnag.bodies.map((body) => JSON.parse(body).events[0].exceptions[0].errorClass).sort();
    await expect.poll(classes).toEqual(['Provoked', 'Provoked', 'RangeError']);

    const { exceptions } = bugsnag.bodies.map((body) => JSON.parse(body).events[0]).find((event) => !event.unhandled);
    expect(exceptions[0].stacktrace[0].file).toMatch(/index-\w+\.js$/);
    for (const secret of secrets) expect(bugsnag.bodies.join()).not.toContain(secret);
  },
);

withKey('')('without a key, nothing is sent', async ({ building, deviceOf, bugsnag }) => {
  await crash(building, deviceOf);
  expect(bugsnag.bodies).toEqual([]);
});
