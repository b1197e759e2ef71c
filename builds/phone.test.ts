// Generates the native projects and the phone bundles, and reads them. No native code is compiled.
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { expo } from '../scripts/lib/expo';
import { APP, ROOT } from '../scripts/lib/paths';

const KEY = 'd'.repeat(32);
const SETTINGS = {
  APP_ID: 'org.example.homes',
  EXPO_PUBLIC_API_URL: 'https://homes.example.org',
  EXPO_PUBLIC_BUGSNAG_API_KEY: KEY,
};
const plistEntry = (key, value) => `<key>${key}</key><string>${value}</string>`;
const FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'demo-homes' } }),
  'GoogleService-Info.plist': `<?xml version="1.0"?><plist version="1.0"><dict>${plistEntry('GOOGLE_APP_ID', '1:1:ios:a')}${plistEntry('REVERSED_CLIENT_ID', 'com.googleusercontent.apps.demo')}</dict></plist>`,
};

async function scratch() {
  const folder = await mkdtemp(join(tmpdir(), 'tenant-resident-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** Prebuilds a copy of the app, which leaves an operator's own native folders and Firebase files alone. */
async function prebuild(settings) {
  const root = await scratch();
  const app = join(root, 'app');
  await mkdir(app);
  await symlink(join(ROOT, 'node_modules'), join(root, 'node_modules'));
  for (const name of ['package.json', 'app.config.ts', 'index.ts', 'plugins', 'assets'])
    await cp(join(APP, name), join(app, name), { recursive: true });
  for (const [name, content] of Object.entries(FIREBASE_FILES)) await writeFile(join(app, name), content);
  await expo(['prebuild', '--no-install'], settings, app);

  const read = async (path) => (await readFile(join(app, path), 'utf8')).replace(/>\s+</g, '><');
  return {
    app,
    read,
    manifest: await read('android/app/src/main/AndroidManifest.xml'),
    mainApplication: await read('android/app/src/main/java/org/example/homes/MainApplication.kt'),
    infoPlist: await read('ios/TenantResident/Info.plist'),
    appDelegate: await read('ios/TenantResident/AppDelegate.swift'),
  };
}

test('the native projects get the settings of Firebase, Bugsnag, Notifee and the permissions', async () => {
  const { app, read, manifest, mainApplication, infoPlist, appDelegate } = await prebuild(SETTINGS);

  expect(await read('android/app/google-services.json')).toContain('demo-homes');
  expect(await read('android/app/build.gradle')).toMatch(
    /applicationId 'org\.example\.homes'.*com\.google\.gms\.google-services/s,
  );
  expect(await read('ios/TenantResident/GoogleService-Info.plist')).toContain('1:1:ios:a');
  expect(appDelegate).toContain('FirebaseApp.configure()');
  expect(infoPlist).toContain('com.googleusercontent.apps.demo');
  expect(infoPlist).toContain('UIApplicationSceneManifest');
  expect(JSON.parse(await read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('dynamic');

  expect(manifest).toContain(`android:name="com.bugsnag.android.API_KEY" android:value="${KEY}"`);
  expect(manifest).toContain('android:name="com.bugsnag.android.MAX_BREADCRUMBS" android:value="0"');
  expect(mainApplication).toMatch(
    /super\.onCreate\(\).*errorMessage = null.*Bugsnag\.start\(this, bugsnag\).*loadReactNative\(this\)/s,
  );
  expect(infoPlist).toContain(
    `<key>bugsnag</key><dict>${plistEntry('apiKey', KEY)}<key>maxBreadcrumbs</key><integer>0</integer>`,
  );
  expect(appDelegate).toMatch(
    /import Bugsnag.*errorMessage = nil.*Bugsnag\.start\(with: bugsnag\).*ExpoReactNativeFactory\(/s,
  );

  const [, repository] = /maven \{ url "\$rootDir\/(.*notifee.*)" \}/.exec(await read('android/build.gradle'));
  expect(await readdir(join(app, 'android', repository, 'app/notifee'))).toContain('core');
  expect(manifest).toMatch(/default_notification_icon" android:resource="@drawable\/notification_icon"/);
  expect(await readdir(join(app, 'android/app/src/main/res/drawable-xxxhdpi'))).toContain('notification_icon.png');
  expect(await read('android/app/src/main/res/values/colors.xml')).toContain('name="notification_icon_color"');
  expect(await read('ios/TenantResident/TenantResident.entitlements')).toContain('aps-environment');
  expect(infoPlist).toContain('<string>remote-notification</string>');

  for (const setting of ['permission.CAMERA', 'permission.POST_NOTIFICATIONS', 'android:allowBackup="false"'])
    expect(manifest).toContain(setting);
  for (const key of ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']) {
    expect(infoPlist).toMatch(new RegExp(`${key}</key><string>[^<]*repair request`));
  }
});

test('without a key, nothing of Bugsnag is generated', async () => {
  const { manifest, mainApplication, infoPlist, appDelegate } = await prebuild({
    ...SETTINGS,
    EXPO_PUBLIC_BUGSNAG_API_KEY: '',
  });
  expect(manifest + mainApplication + infoPlist + appDelegate).not.toMatch(/bugsnag/i);
});

test("a build without the server's address stops, and names the setting", async () => {
  await expect(prebuild({ ...SETTINGS, EXPO_PUBLIC_API_URL: '' })).rejects.toThrow('EXPO_PUBLIC_API_URL must be');
});

test("the date picker's entry that crashes iOS at launch is patched out", async () => {
  const { codegenConfig } = JSON.parse(
    await readFile(join(ROOT, 'node_modules/react-native-date-picker/package.json'), 'utf8'),
  );
  expect(Object.keys(codegenConfig.ios)).toEqual(['componentProvider']);
});

test('both phone bundles build, with the native adapters and none of the browser', async () => {
  const folder = await scratch();
  await expo(
    ['export', '--clear', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', folder],
    SETTINGS,
  );
  for (const platform of ['ios', 'android']) {
    const scripts = join(folder, '_expo/static/js', platform);
    const bundle = await readFile(join(scripts, (await readdir(scripts))[0]), 'utf8');
    const has = (text) => [text, bundle.includes(text)];
    for (const text of [SETTINGS.EXPO_PUBLIC_API_URL, 'NotifeeApiModule', 'E_PICKER_CANCELLED'])
      expect(has(text)).toEqual([text, true]);
    for (const text of ['service-worker.js', 'OffscreenCanvas(']) expect(has(text)).toEqual([text, false]);
  }
});
