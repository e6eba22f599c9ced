import * as z from 'zod/mini';
import { textOf, textSpanSchema } from './fields';
import { LIMITS } from './limits';

/** In shares of the picture's width and height, as the user sees it. */
const boxSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });

/** A printed line or a table's cell, by its offsets in the page's text. */
const placedLineSchema = z.object({
  ...textSpanSchema.shape,
  /** Its letters' height, where the page's usual text is 1. */
  size: z.number(),
  /** Which picture or PDF page it is on, from 0. */
  sheet: z.int(),
  /** Null on a web page. */
  box: z.nullable(boxSchema),
  /** Words that may be misread, each with what else it could say. */
  unclear: z.array(z.object({ ...textSpanSchema.shape, other: z.nullable(z.string()) })),
});

/**
 * A photo, PDF or web page, as the reader takes it. The text is in reading order, with a blank line between blocks,
 * a line for each printed line or table row, and a tab between cells, empty ones included.
 */
export const pageSchema = z.object({ text: textOf(0, LIMITS.captureChars), lines: z.array(placedLineSchema) });

export type PlacedLine = z.infer<typeof placedLineSchema>;
export type Page = z.infer<typeof pageSchema>;
