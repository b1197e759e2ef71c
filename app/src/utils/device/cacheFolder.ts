import { Directory, File, Paths } from 'expo-file-system';

// The second is where expo-document-picker copies to.
const FOLDERS = ['account', 'DocumentPicker'];

/** A place for a passing copy of a photo or a document, which goes when the account does. */
export function cacheFile(name: string): File {
  const folder = new Directory(Paths.cache, 'account');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export function clearCacheFiles(): void {
  for (const folder of FOLDERS.map((name) => new Directory(Paths.cache, name))) if (folder.exists) folder.delete();
}
