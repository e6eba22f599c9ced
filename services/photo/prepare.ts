import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardCopy } from './discard';

/** A budget of pixels rather than a longest side, so that a long screenshot stays legible. */
const MAX_PIXELS = 2400 * 1800;
const JPEG_QUALITY = 0.8;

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
    const scale = Math.sqrt(MAX_PIXELS / (original.width * original.height));
    // A browser would turn a transparent ground black. Only the web has this step.
    context.extent?.({ width: original.width, height: original.height, backgroundColor: 'white' });
    if (scale < 1) context.resize({ width: Math.floor(original.width * scale) });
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
