import { LIMITS } from '@tenant-resident/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

const THUMBNAIL_SIDE = 640;

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadRaw'] });
sharp.cache(false);

// Bounds memory, and leaves threads of Node's pool for the disk.
const inTurn = pLimit(2);
// A progressive JPEG or an interlaced PNG can only be decoded whole.
const oneAtATime = pLimit(1);

export type PreparedPhoto = { full: Buffer; thumbnail: Buffer } | 'unreadable' | 'too_many_pixels';

const fitted = (image: Sharp, side: number): Sharp =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

/** An upright JPEG of bounded size without metadata, and its thumbnail. */
export async function preparePhoto(path: string): Promise<PreparedPhoto> {
  try {
    // Some phones write JPEGs that draw well but raise a decoder warning.
    const original = sharp(path, { failOn: 'error', limitInputPixels: false, autoOrient: true });
    const { width, height, isProgressive } = await original.metadata();
    if (width * height > LIMITS.photoPixels || Math.max(width, height) > LIMITS.photoUploadSide)
      return 'too_many_pixels';

    const convert = (): Promise<PreparedPhoto> =>
      inTurn(async () => {
        const full = await fitted(original, LIMITS.photoLongSide).flatten({ background: 'white' }).jpeg().toBuffer();
        return { full, thumbnail: await fitted(sharp(full), THUMBNAIL_SIDE).jpeg({ quality: 72 }).toBuffer() };
      });
    return await (isProgressive ? oneAtATime(convert) : convert());
  } catch {
    return 'unreadable';
  }
}
