import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { Downloads } from './types';

const folder = (): Directory => new Directory(Paths.cache, 'documents');

export const downloads: Downloads = {
  /** Goes through the share sheet, so that a lease lands only where the user puts it. */
  async save(url, fileName) {
    folder().create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(folder(), fileName), { idempotent: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async clear() {
    if (folder().exists) folder().delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
