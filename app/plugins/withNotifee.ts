import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withDangerousMod,
  withProjectBuildGradle,
} from 'expo/config-plugins';

// Notifee's core library is in no public repository, only inside its package, which the workspace keeps at its root.
const REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

/** Also makes the icon and the colour that Firebase's plugin names in the manifest but does not create. */
const withNotifee: ConfigPlugin<{ icon: string; color: string }> = (config, { icon, color }) => {
  config = withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(REPOSITORY)) mod.modResults.contents += REPOSITORY;
    return mod;
  });
  config = withAndroidColors(config, (mod) => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: 'notification_icon_color',
      value: color,
    });
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, icon),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return mod;
    },
  ]);
};

export default withNotifee;
