import * as z from 'zod/mini';
import { idSchema } from '../../model/fields';
import { type Page, pageSchema, type PlacedLine, shiftLine } from '../../model/page';
import { readingSchema, type TextSpan } from '../../model/reading';
import { touches, widened } from '../../model/spans';
import { keptParts, type Retyping } from './follow-span';
import { draftSpanSchema } from './row-edit';

/** Any two texts can begin or end alike for this long by chance. */
const CHANCE_CHARS = 20;

/** The part of the box's text that came from one photo, PDF or web page. Offsets within it count from its start. */
export const draftPageSchema = z.object({
  id: idSchema,
  ...draftSpanSchema.shape,
  lines: pageSchema.shape.lines,
  /** A language model's, until the text is corrected. */
  reading: z.nullable(readingSchema),
});

export type DraftPage = z.infer<typeof draftPageSchema>;

export function pageIn(text: string, { start, end, lines }: DraftPage): Page {
  return { text: text.slice(start, end), lines };
}

/** What is left of a span, with whatever was typed onto its ends. */
function stretched(span: TextSpan, retyping: Retyping, stops: string): TextSpan | null {
  const [first, last = first] = keptParts(span, retyping);
  if (!first || !last) return null;
  const wide = widened({ start: first.start, end: last.end }, retyping.after, stops);
  const isTypedAt = (offset: number): boolean => retyping.start <= offset && offset <= retyping.end;
  return {
    start: isTypedAt(span.start) ? Math.max(wide.start, retyping.start) : first.start,
    end: isTypedAt(span.end) ? Math.min(wide.end, retyping.end + retyping.growth) : last.end,
  };
}

function followLine(line: PlacedLine, retyping: Retyping): PlacedLine[] {
  const span = stretched(line, retyping, '\n\t');
  const untouched = line.unclear.filter(({ start, end }) => !touches({ start: start - 1, end: end + 1 }, retyping));
  return span ? [{ ...line, ...span, unclear: untouched.flatMap((word) => keptParts(word, retyping)) }] : [];
}

/** A page after its text, or the text around it, was corrected. None if it was typed over. */
export function followPage(page: DraftPage, retyping: Retyping): DraftPage[] {
  const span = stretched(page, retyping, '\n');
  const keptChars = keptParts(page, retyping).reduce((sum, { start, end }) => sum + end - start, 0);
  const length = page.end - page.start;
  if (!span || keptChars < Math.min(length / 2, CHANCE_CHARS)) return [];
  if (keptChars === length && span.end - span.start === length) return [{ ...page, ...span }];
  const lines = page.lines
    .flatMap((line) => followLine(shiftLine(line, page.start), retyping))
    .map((line) => shiftLine(line, -span.start));
  return [{ ...page, ...span, lines, reading: null }];
}
