import type { WarnBeforeUnload } from './types';

export const warnBeforeUnload: WarnBeforeUnload = () => {
  const warn = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
};
