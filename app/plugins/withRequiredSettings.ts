import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

async function checkSettings<Config>(config: Config): Promise<Config> {
  if (!/^https?:\/\/[^/]+\/?$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error("EXPO_PUBLIC_API_URL must be the server's address, such as https://homes.example.org");
  }
  return config;
}

/** Stops a phone build that could never reach a server. The web build needs no address. */
const withRequiredSettings: ConfigPlugin = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', checkSettings]), ['android', checkSettings]);

export default withRequiredSettings;
