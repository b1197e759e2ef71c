import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { KeptPhotos } from './types';

const store = createStore('outbox', 'photos');

export function keptPhotosOf(uid: string): KeptPhotos {
  const prefix = `${uid}/`;
  return {
    // Bytes rather than a Blob, which Safari cannot store in a private window.
    keep: async (name, photo) => set(prefix + name, await photo.blob?.arrayBuffer(), store),
    async open(name) {
      const bytes = await get<ArrayBuffer>(prefix + name, store);
      const blob = bytes && new Blob([bytes], { type: 'image/jpeg' });
      return blob && { uri: URL.createObjectURL(blob), type: blob.type, blob };
    },
    remove: (name) => del(prefix + name, store),
    removeAll: async () =>
      delMany(
        (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
        store,
      ),
  };
}
