import { config } from 'zod';
import { ignore } from '../storage';

export function prepareLaunch(): void {
  // The page's content security policy forbids the code that zod would generate.
  config({ jitless: true });
  // Lets the app open without a network. Browsers offer it only over HTTPS and on loopback.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(ignore);
}
