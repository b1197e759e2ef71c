import { execa } from 'execa';
import { APP } from './paths';

/** Runs Expo's command without its calls to Expo's servers. Its output shows only in a failure. */
export async function expo(args: string[], env: Record<string, string> = {}, cwd: string = APP): Promise<void> {
  await execa('expo', args, {
    cwd,
    preferLocal: true,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', NODE_ENV: 'production', ...env },
  });
}
