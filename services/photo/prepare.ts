import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardCopy } from './discard';

/** Enough for the small print of a full page, in about 250 KB. */
const MAX_PIXELS = 1920 * 1440;
const JPEG_QUALITY = 0.6;
/** A long screenshot stays legible. */
const MIN_SIDE = 820;

/** A JPEG that is held in memory alone. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

export function photoUri({ base64 }: Photo): string {
  return `data:image/jpeg;base64,${base64}`;
}

/** Redraws a picture as a small upright JPEG, which leaves its location and other metadata behind. */
export async function preparePhoto(uri: string, turnDegrees = 0): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const { width, height } = original;
    const scale = Math.max(Math.sqrt(MAX_PIXELS / (width * height)), MIN_SIDE / Math.min(width, height));
    // A browser would turn a transparent ground black. Only the web has this step.
    context.extent?.({ width, height, backgroundColor: 'white' });
    if (scale < 1) context.resize({ width: Math.floor(width * scale) });
    if (turnDegrees) context.rotate(turnDegrees);

    const image = await context.renderAsync();
    held.push(image);
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    discardCopy(saved.uri);
    return { base64: saved.base64 ?? '', width: saved.width, height: saved.height };
  } finally {
    held.forEach((native) => native.release());
  }
}
