import * as z from 'zod/mini';
import { EMPTY_READING, newReadItem, readingSchema, readItemSchema } from '../../model/reading';
import { fingerprintOf } from '../../model/spans';
import { draftSchema, EMPTY_DRAFT } from './draft';
import { draftSpanSchema } from './row-edit';

const { title, date, source } = readItemSchema.shape;

const formatOneSchema = z.strictObject({
  text: z.string(),
  source: z.string(),
  /** One with no `asRead` made an item of a leftover. */
  edits: z.array(
    z.looseObject({ span: draftSpanSchema, asRead: z.optional(z.looseObject({ words: z.string(), date })) }),
  ),
  supplied: z.nullable(
    z.looseObject({
      reading: z.object({
        items: z.array(z.looseObject({ title, date, source })),
        leftovers: readingSchema.shape.leftovers,
      }),
    }),
  ),
});

function upgrade(stored: unknown): unknown {
  const draft = formatOneSchema.safeParse(stored).data;
  if (!draft) return stored;
  const { edits, supplied } = draft;
  return {
    ...EMPTY_DRAFT,
    ...draft,
    edits: edits.map(({ asRead, ...edit }, index) => ({
      ...edit,
      id: String(index),
      role: asRead ? 'item' : 'pick',
      words: fingerprintOf(asRead?.words ?? ''),
      asRead: asRead ?? {},
      ...(edit.isShared === true && { day: asRead?.date }),
    })),
    picks: edits.filter(({ asRead, included }) => !asRead && included).map(({ span }) => ({ span, time: null })),
    supplied: supplied && {
      ...supplied,
      reading: { ...EMPTY_READING, ...supplied.reading, items: supplied.reading.items.map(newReadItem) },
    },
  };
}

/** Opens a draft of any format. */
export const storedDraftSchema = z.pipe(z.transform(upgrade), draftSchema);
