import { InteractionManager } from 'react-native';
import { config } from 'zod';
import { ignore } from '../storage';

export function prepareLaunch(): void {
  // The page's content security policy forbids the code that zod would generate.
  config({ jitless: true });
  // Without a deadline, lists wait for idle time to draw more rows, and Chromium grants none while the wheel turns.
  InteractionManager.setDeadline(16);
  // Lets the app open without a network. Browsers offer it only over HTTPS and on loopback.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(ignore);
}
