import { errorCode, LIMITS } from '@tenant-resident/contract';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { ignore } from '../storage';
import { cacheFile } from './cacheFolder';
import type { LocalFile, PhotoPicker } from './types';

// Without the first two, HEIC photos and videos would pass through.
const OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: LIMITS.photoLongSide,
  compressImageMaxHeight: LIMITS.photoLongSide,
  compressImageQuality: 0.8,
} as const;

// On Android the library leaves its copies, and the camera's originals, in this lasting folder of the app's.
const LIBRARY_FOLDER = /^(.*\/Android\/data\/[^/]+\/files\/Pictures)\/[^/]+$/;

/** Moves the library's files to where a sign-out clears them. */
async function takeOver(picked: Image[]): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  let leftovers: string | undefined;
  for (const { path, mime } of picked) {
    const uri = path.startsWith('/') ? `file://${path}` : path;
    const copy = cacheFile(`${randomUUID()}.jpg`);
    await new File(uri).copy(copy);
    photos.push({ uri: copy.uri, type: mime });
    leftovers ??= LIBRARY_FOLDER.exec(uri)?.[1];
  }
  // Tidying up must not cost the user their photo.
  await Promise.resolve()
    .then(() => (leftovers ? new Directory(leftovers).delete() : ImagePicker.clean()))
    .catch(ignore);
  return photos;
}

export const photoPicker: PhotoPicker = {
  sources: ['camera', 'library'],
  async pick(source, limit) {
    try {
      const picked = await (source === 'camera'
        ? ImagePicker.openCamera(OPTIONS)
        : ImagePicker.openPicker({ ...OPTIONS, multiple: limit > 1, maxFiles: limit }));
      return await takeOver([picked].flat());
    } catch (error) {
      const code = errorCode(error);
      if (code === 'E_PICKER_CANCELLED') return [];
      return code === 'E_NO_LIBRARY_PERMISSION' || code === 'E_NO_CAMERA_PERMISSION' ? 'denied' : 'unreadable';
    }
  },
};
