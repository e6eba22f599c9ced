import * as z from 'zod/mini';
import { textOf, textSpanSchema } from './fields';
import { LIMITS } from './limits';
import type { TextSpan } from './reading';
import { shifted, touchesAny } from './spans';

/** In shares of the picture's width and height, as the user sees it. */
const frameSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });

/** A printed line, or the part of one that is in one cell, by its offsets in the page's text. */
const placedLineSchema = z.object({
  ...textSpanSchema.shape,
  /** Its letters' height, where the page's usual text is 1. */
  size: z.number(),
  /** Which picture or PDF page it is on, from 0. */
  sheet: z.int(),
  /** Null on a web page. */
  box: z.nullable(frameSchema),
  /** Degrees clockwise that it is askew within its box. */
  turn: z.optional(z.number()),
  /** Words that may be misread, each with what else it could say. */
  unclear: z.array(z.object({ ...textSpanSchema.shape, other: z.nullable(z.string()) })),
});

/**
 * A photo, PDF or web page, as the reader takes it. The text is in reading order, with a blank line between blocks,
 * a line for each paragraph, list entry or table row, and a tab between cells, empty ones included. Printed lines that
 * only ran out of room are joined by a space.
 */
export const pageSchema = z.object({ text: textOf(0, LIMITS.captureChars), lines: z.array(placedLineSchema) });

/** A cell with only this is the rest of the one before it in time. */
export const MERGED_CELL = '^';

export type Frame = z.infer<typeof frameSchema>;
export type PlacedLine = z.infer<typeof placedLineSchema>;
export type Page = z.infer<typeof pageSchema>;

export function frameAround(frames: Frame[]): Frame {
  const [left, top] = [Math.min(...frames.map((frame) => frame.left)), Math.min(...frames.map((frame) => frame.top))];
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

export const shiftLine = (line: PlacedLine, by: number): PlacedLine => ({
  ...shifted(line, by),
  unclear: line.unclear.map((words) => shifted(words, by)),
});

/** The lines that any of the spans touch. */
export const linesIn = (lines: PlacedLine[], spans: TextSpan[]): PlacedLine[] =>
  lines.filter((line) => touchesAny(spans, line));

export function joinSheets(sheets: Page[]): Page {
  let text = '';
  const lines = sheets.flatMap((page, sheet) => {
    if (text && page.text) text += '\n\n';
    const offset = text.length;
    text += page.text;
    return page.lines.map((line) => ({ ...shiftLine(line, offset), sheet }));
  });
  return { text, lines };
}
