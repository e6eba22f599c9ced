import * as z from 'zod/mini';
import { idSchema } from '../model/fields';
import { parseJson } from '../model/parsing';
import { readItemSchema } from '../model/reading';
import { type Capture, COLLECTIONS } from '../model/records';
import { type Draft, draftSchema, EMPTY_DRAFT } from './draft/draft';
import { reachSchema } from './draft/row-edit';

const fieldsSchema = z.record(z.string(), z.unknown());
const slotSchema = z.pick(readItemSchema, { date: true, start: true });

/** A `Change`, of whose records only the fields that differ may be kept. */
const stepSchema = z.object({
  collection: z.enum(COLLECTIONS),
  id: idSchema,
  record: z.nullable(fieldsSchema),
  shown: z.optional(fieldsSchema),
});

/** `key` stands for the words of the row, so that they are known when they come again. */
const line = { key: z.string(), itemId: idSchema };
const changeLine = { ...line, title: z.string(), was: slotSchema, reach: reachSchema, steps: z.array(stepSchema) };

const lineSchema = z.discriminatedUnion('did', [
  z.object({ ...line, did: z.literal('add') }),
  z.object({ ...changeLine, did: z.literal('remove') }),
  z.object({
    ...changeLine,
    did: z.literal('update'),
    /** Where several days of a series changed: a fingerprint of the result, and how the first of them changed. */
    series: z.optional(z.object({ asLeft: z.string(), occurrence: stepSchema, prepIds: z.array(idSchema) })),
  }),
]);

const receiptSchema = z.object({
  lines: z.array(lineSchema),
  /** What Undo puts back in the box with the text. */
  draft: z.catch(z.nullable(z.omit(draftSchema, { text: true })), null),
});

export type Step = z.infer<typeof stepSchema>;
export type ReceiptLine = z.infer<typeof lineSchema>;
/** What a capture did to the plan, a line for each row, with all that is needed to reverse it. */
type Receipt = z.infer<typeof receiptSchema>;

const knownReceipts = new WeakMap<Capture, Receipt>();

/** A capture of format 1 has none stored, and could only add. */
export function receiptOf(capture: Capture): Receipt {
  const receipt = knownReceipts.get(capture) ??
    (capture.receipt ? receiptSchema.safeParse(parseJson(capture.receipt)).data : undefined) ?? {
      lines: capture.itemIds.map((itemId) => ({ did: 'add' as const, key: '', itemId })),
      draft: null,
    };
  knownReceipts.set(capture, receipt);
  return receipt;
}

/** The box as it was when the capture was added. */
export function draftOf(capture: Capture): Draft {
  const { rawText, fromFile, createdAt } = capture;
  const source = fromFile ? 'photo' : 'typed';
  return { ...EMPTY_DRAFT, source, writtenAt: createdAt, ...receiptOf(capture).draft, text: rawText };
}
