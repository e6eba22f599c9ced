import type { TextBox } from '../layout/box';
import { type Bitmap, fromBitmap, toBitmap } from './bitmap';
import { type Corners, loadModels } from './models';
import { cutOut, toStrip } from './strip';

const DETECTION_PIXELS = 700_000;

function decode(probabilities: Float32Array, alphabet: string[]): { text: string; confidence: number } {
  const latin = alphabet.flatMap((character, index) => (/^[ -~]?$/.test(character) ? [index] : []));
  let [text, total, previous] = ['', 0, 0];
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const chance = (index: number): number => probabilities[offset + index] ?? 0;
    const best = latin.reduce((a, b) => (chance(b) > chance(a) ? b : a));
    if (best !== previous && best !== 0) {
      text += alphabet[best];
      total += chance(best);
    }
    previous = best;
  }
  return { text: text.trim(), confidence: total / Math.max(1, text.length) };
}

/** The legible lines of text in an image. */
export async function recognise(image: Bitmap, signal?: AbortSignal): Promise<TextBox[]> {
  const models = await loadModels();
  const scale = Math.sqrt(DETECTION_PIXELS / (image.width * image.height));
  const [width = 32, height = 32] = [image.width, image.height].map((side) => Math.ceil((side * scale) / 32) * 32);
  const small = await toBitmap(fromBitmap(image).resize(width, height, { fit: 'fill' }));
  const boxes: TextBox[] = [];
  for (const corners of await models.detect(small)) {
    signal?.throwIfAborted();
    const strip = toStrip(
      corners.map(({ x, y }) => ({ x: (x * image.width) / width, y: (y * image.height) / height })) as Corners,
    );
    const { text, confidence } = decode(await models.recognise(cutOut(image, strip)), models.alphabet);
    const [left, top] = [strip.x - strip.length / 2, strip.y - strip.height / 2];
    if (confidence > 0.7) boxes.push({ text, left, top, right: left + strip.length, bottom: top + strip.height });
  }
  return boxes;
}
