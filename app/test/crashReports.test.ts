import { reportCrash, startWithBuiltInKey } from '../src/utils/device/crashReports';
import Bugsnag from './native/bugsnag';

afterEach(() => delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

test('without a key, Bugsnag is neither started nor called', () => {
  startWithBuiltInKey();
  reportCrash(new Error());
  expect([Bugsnag.start.mock.calls, Bugsnag.notify.mock.calls]).toEqual([[], []]);
});

test("with a key, Bugsnag's own event leaves the phone with its stack and without the message", () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'c'.repeat(32);
  startWithBuiltInKey();
  reportCrash(new TypeError('The key is under the mat', { cause: { email: 'tenant@example.org' } }));

  const [[{ onError, onBreadcrumb }], [error]] = [Bugsnag.start.mock.calls[0], Bugsnag.notify.mock.calls[0]];
  const event = jest.requireActual('@bugsnag/core/event').create(error, true, undefined, 'notify()', 0);
  expect(JSON.stringify(event)).toMatch(/under the mat.*tenant@example/);
  expect([onError(event), onBreadcrumb({})]).toEqual([true, false]);
  expect(JSON.stringify(event)).toMatch(/TypeError.*crashReports\.test\.ts/);
  expect(JSON.stringify(event)).not.toMatch(/under the mat|tenant@example/);
});
