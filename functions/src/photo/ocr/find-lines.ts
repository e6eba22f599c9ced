import { type Frame, frameAround } from '@/core/model/page';
import { quantile, sum } from '../numbers';
import { type Bitmap, fromBitmap, toBitmap } from './bitmap';
import type { Corners, Models } from './models';
import { confidenceOf, isInked } from './spell';
import { cornersOf, cutOut, type Point, pointOf, type Strip, toStrip } from './strip';

const FIRST_LOOK_PIXELS = 600_000;
const CLOSE_LOOK_PIXELS = { least: 150_000, most: 1_500_000 };

/** The detector parts lines and cells best when the small print is about this many pixels high. */
const SMALL_PRINT_HEIGHT = 24;

/** About how many more characters are legible one way up than the other. */
const CLEAR_LEAD = 7;

const isLong = ({ length, height }: Strip): boolean => length > 2 * height;

async function detect(models: Models, image: Bitmap, pixels: number): Promise<Strip[]> {
  const scale = Math.sqrt(pixels / (image.width * image.height));
  const fit = (side: number): number => Math.ceil(Math.min(side * scale, pixels / 32) / 32) * 32;
  const small = await toBitmap(fromBitmap(image).resize(fit(image.width), fit(image.height), { fit: 'fill' }));
  const [scaleX, scaleY] = [image.width / small.width, image.height / small.height];
  const outlines = await models.detect(small);
  return outlines.map((corners) => toStrip(corners.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })) as Corners));
}

function lengthwise(strip: Strip): Strip {
  const { length, height, angle } = strip;
  return length >= height ? strip : { ...strip, length: height, height: length, angle: angle + Math.PI / 2 };
}

/** The lines' shapes give the slant of the page; only reading a few tells which end is its top. */
async function readingAngle(models: Models, image: Bitmap, strips: Strip[]): Promise<number> {
  const pull = (along: (angle: number) => number): number =>
    sum(strips.map(({ angle, length, height }) => along(2 * angle) * (length - height)));
  const slant = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  let lead = 0;
  for (const strip of strips.toSorted((a, b) => b.length - a.length).slice(0, 3)) {
    if (Math.abs(lead) > CLEAR_LEAD) break;
    for (const angle of [strip.angle, strip.angle + Math.PI]) {
      const sample = { ...strip, angle, length: Math.min(strip.length, 6 * strip.height) };
      const steps = await models.recognise(cutOut(image, sample));
      lead += Math.cos(angle - slant) * confidenceOf(steps) ** 2 * steps.filter(isInked).length;
    }
  }
  return lead >= 0 ? slant : slant + Math.PI;
}

interface LevelPage {
  page: Bitmap;
  /** Where a strip of the level page is in the picture. */
  placeOf(strip: Strip): { frame: Frame; turn: number };
}

/** Turns the image level and trims it to its text, with a margin for what the first look missed. */
async function levelAndTrim(image: Bitmap, strips: Strip[], angle: number): Promise<LevelPage> {
  const degrees = Math.round((angle * 180) / Math.PI);
  const level = await toBitmap(fromBitmap(image).rotate(-degrees, { background: 'grey' }));
  const span = (side: number, direction: number, reach: 'length' | 'height'): [number, number] => {
    const ends = strips.flatMap((strip) => {
      const offset =
        (strip.x - image.width / 2) * Math.cos(direction) + (strip.y - image.height / 2) * Math.sin(direction);
      return [-1, 1].map((sign) => Math.round(side / 2 + offset + sign * (strip[reach] / 2 + side / 10)));
    });
    const start = Math.max(0, Math.min(...ends));
    return [start, Math.max(1, Math.min(side, Math.max(...ends)) - start)];
  };
  const [left, width] = span(level.width, angle, 'length');
  const [top, height] = span(level.height, angle + Math.PI / 2, 'height');
  const centre = { x: 0, y: 0, angle: (degrees * Math.PI) / 180 };
  const inPicture = (point: Point): Frame => {
    const { x, y } = pointOf(centre, left + point.x - level.width / 2, top + point.y - level.height / 2);
    return { left: 0.5 + x / image.width, top: 0.5 + y / image.height, width: 0, height: 0 };
  };
  return {
    page: await toBitmap(fromBitmap(level).extract({ left, top, width, height })),
    placeOf: (strip) => ({
      frame: frameAround(cornersOf(strip).map(inPicture)),
      turn: Math.round(10 * degrees + (1800 * strip.angle) / Math.PI) / 10,
    }),
  };
}

/** Looks once to learn where the text is, which way up and how large, and again closely at that part. */
export async function findLines(models: Models, image: Bitmap): Promise<(LevelPage & { strips: Strip[] }) | null> {
  const glimpsed = (await detect(models, image, FIRST_LOOK_PIXELS)).map(lengthwise);
  if (glimpsed.length === 0) return null;
  const { page, placeOf } = await levelAndTrim(image, glimpsed, await readingAngle(models, image, glimpsed));
  const heights = glimpsed.map(({ height }) => height);
  const scale = SMALL_PRINT_HEIGHT / quantile(heights, 0.25);
  const { least, most } = CLOSE_LOOK_PIXELS;
  const strips = await detect(models, page, Math.min(most, Math.max(least, page.width * page.height * scale ** 2)));
  // The outline of a character or two says nothing of their slant.
  return { page, placeOf, strips: strips.map((strip) => (isLong(strip) ? strip : { ...strip, angle: 0 })) };
}
