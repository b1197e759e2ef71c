import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
  withMainApplication,
} from 'expo/config-plugins';

// A native crash never passes JavaScript's scrubbing, so its message is dropped here.
const KOTLIN_START = `
    val bugsnag = com.bugsnag.android.Configuration.load(this)
    bugsnag.addOnError(com.bugsnag.android.OnErrorCallback { event ->
      event.errors.forEach { it.errorMessage = null }
      true
    })
    com.bugsnag.android.Bugsnag.start(this, bugsnag)`;

const SWIFT_START = `
    let bugsnag = BugsnagConfiguration.loadConfig()
    bugsnag.addOnSendError { event in
      event.errors.forEach { $0.errorMessage = nil }
      event.clearMetadata(section: "error")
      return true
    }
    Bugsnag.start(with: bugsnag)`;

function insertAfter(source: string, anchor: RegExp, addition: string): string {
  if (source.includes(addition)) return source;
  if (!anchor.test(source))
    throw new Error(`Bugsnag's start cannot be added: the native template has no ${anchor.source}`);
  return source.replace(anchor, (found) => found + addition);
}

/** Bugsnag 8 has no Expo plugin. Without a key this adds nothing, and the app does not start Bugsnag either. */
const withBugsnag: ConfigPlugin<{ apiKey?: string }> = (config, { apiKey }) => {
  if (!apiKey) return config;
  if (!/^[0-9a-f]{32}$/i.test(apiKey)) throw new Error('EXPO_PUBLIC_BUGSNAG_API_KEY must be 32 hexadecimal digits');

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries({
      API_KEY: apiKey,
      MAX_BREADCRUMBS: '0',
      AUTO_TRACK_SESSIONS: 'false',
    })) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, `com.bugsnag.android.${name}`, value);
    }
    return mod;
  });
  config = withMainApplication(config, (mod) => {
    mod.modResults.contents = insertAfter(mod.modResults.contents, /super\.onCreate\(\)/, KOTLIN_START);
    return mod;
  });
  config = withInfoPlist(config, (mod) => {
    mod.modResults.bugsnag = { apiKey, maxBreadcrumbs: 0, autoTrackSessions: false };
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    const imported = insertAfter(mod.modResults.contents, /^import React$/m, '\nimport Bugsnag');
    mod.modResults.contents = insertAfter(imported, /didFinishLaunchingWithOptions launchOptions[^{]*\{/, SWIFT_START);
    return mod;
  });
};

export default withBugsnag;
