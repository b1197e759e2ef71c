import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { cacheFile, clearCacheFiles } from './cacheFolder';
import type { Downloads } from './types';

export const downloads: Downloads = {
  /** Goes through the share sheet, so that a lease lands only where the user puts it. */
  async save(url, fileName) {
    const file = await File.downloadFileAsync(url, cacheFile(fileName), { idempotent: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async clear() {
    clearCacheFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
