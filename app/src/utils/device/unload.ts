import type { WarnBeforeUnload } from './types';

/** A phone does not let an app ask before it is closed. */
export const warnBeforeUnload: WarnBeforeUnload = () => () => undefined;
