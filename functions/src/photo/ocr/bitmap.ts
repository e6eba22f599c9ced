import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@/core/model/limits';
import { Unreadable } from '../../shared/unreadable';

/** Three bytes a pixel: red, green, blue. */
export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Enough for the small print of a full page. */
export const MAX_BITMAP_PIXELS = 4_000_000;

/** Levelling a longer ribbon would need a square as wide. */
const MAX_SIDE = 6000;

// An upload reaches no other decoder, and no photo lingers in a cache.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function fromBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** The photo, upright by its camera's orientation tag. Its size is judged from the header alone. */
export async function decodePhoto(bytes: Uint8Array): Promise<Bitmap> {
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
    const { width, height } = (await image.metadata()).autoOrient;
    if (width * height > LIMITS.uploadPixels) throw new Unreadable('file-too-large');
    const scale = Math.min(1, Math.sqrt(MAX_BITMAP_PIXELS / (width * height)), MAX_SIDE / Math.max(width, height));
    return await toBitmap(image.resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' }));
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('not-an-image', error);
  }
}
