import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (listener) => {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
};
