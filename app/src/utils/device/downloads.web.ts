import type { Downloads } from './types';

export const downloads: Downloads = {
  save: async (href, download) => Object.assign(document.createElement('a'), { href, download }).click(),
  // The browser keeps no document, and a photo only under its signed link.
  clear: () => Promise.resolve(),
};
