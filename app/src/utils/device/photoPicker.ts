import { errorCode, LIMITS } from '@tenant-resident/contract';
import ImagePicker from 'react-native-image-crop-picker';
import type { PhotoPicker } from './types';

// Without the first two, HEIC photos and videos would pass through.
const OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: LIMITS.photoLongSide,
  compressImageMaxHeight: LIMITS.photoLongSide,
  compressImageQuality: 0.8,
} as const;

export const photoPicker: PhotoPicker = {
  sources: ['camera', 'library'],
  async pick(source, limit) {
    try {
      const picked = await (source === 'camera'
        ? ImagePicker.openCamera(OPTIONS)
        : ImagePicker.openPicker({ ...OPTIONS, multiple: limit > 1, maxFiles: limit }));
      return [picked]
        .flat()
        .map(({ path, mime }) => ({ uri: path.startsWith('/') ? `file://${path}` : path, type: mime }));
    } catch (error) {
      const code = errorCode(error);
      if (code === 'E_PICKER_CANCELLED') return [];
      return code === 'E_NO_LIBRARY_PERMISSION' || code === 'E_NO_CAMERA_PERMISSION' ? 'denied' : 'unreadable';
    }
  },
};
