import type { ShareText } from './types';

export const shareText: ShareText = async (text) => {
  await navigator.clipboard.writeText(text);
  return 'copied';
};
