import type { Push } from './types';

const never = () => (): void => undefined;

/** The browser gets no push. */
export const push: Push = {
  getToken: () => Promise.resolve(null),
  deleteToken: () => Promise.resolve(),
  onTokenRefresh: never,
  onMessage: never,
  onTap: never,
};
