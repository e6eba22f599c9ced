import * as z from 'zod/mini';
import { idSchema, instantSchema, textOf, zoneSchema } from '../model/fields';
import { LIMITS } from '../model/limits';
import { pageSchema } from '../model/page';
import { readingSchema } from '../model/reading';
import { defineEndpoint } from './endpoint';
import { entitlementSchema, trialSchema } from './quota';

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({
    kind: z.literal(['photo', 'pdf']),
    base64: z.string(),
    /** Spend a run on a PDF's picture pages, though its own text gives items. */
    withPictures: z.optional(z.boolean()),
  }),
]);

/** A PDF's page as a JPEG. */
export const sheetPictureSchema = z.object({ sheet: z.int(), base64: z.string(), width: z.int(), height: z.int() });

export const unreadSheetSchema = z.object({ sheet: z.int(), why: z.enum(['skipped', 'illegible']) });

/** Failures that lie in what was sent, so that another try cannot help. */
export const SOURCE_FAILURES = [
  'nothing-found',
  'text-too-long',
  'too-many-items',
  'file-too-large',
  'not-an-image',
  'unreadable',
  'pdf-locked',
  'pdf-damaged',
  'pdf-too-long',
  'scan-too-long',
  'too-complex',
  'too-dense',
] as const;

export const parseTextEndpoint = defineEndpoint({
  name: 'parseText',
  access: 'guest',
  request: z.object({
    /** The same for every try at one source, so that it counts once. */
    requestId: idSchema,
    /** New for each try, so that it can be cancelled alone. */
    attemptId: idSchema,
    consent: z.boolean(),
    source: sourceSchema,
    context: z.object({ now: instantSchema, zone: zoneSchema, locale: textOf(1, 100) }),
    /** The trial as this device knows it. It can only shorten the caller's own. */
    deviceTrial: trialSchema,
  }),
  response: z.object({
    /** The page that was read, whose text the reading's offsets point into. Typed text has no lines. */
    ...pageSchema.shape,
    reading: readingSchema,
    /** A language model gave the reading, so the device would not find the same. */
    isByModel: z.boolean(),
    /** The first few of a PDF's pages that gave something. */
    pictures: z.array(sheetPictureSchema),
    /** A PDF's picture pages that were skipped, or that the OCR could not make out. */
    unread: z.array(unreadSheetSchema),
    /** Null where no run was used. */
    entitlement: z.nullable(entitlementSchema),
  }),
  failures: ['no-consent', 'cancelled', 'quota-spent', 'runs-in-use', ...SOURCE_FAILURES],
});

/** The same function, asked only to start an instance and load the OCR while the user takes their photo. */
export const warmParserEndpoint = defineEndpoint({
  name: parseTextEndpoint.name,
  access: 'account',
  request: z.object({ warm: z.literal(true) }),
  response: z.null(),
  failures: [],
});

/** The callable protocol cannot abort a call, so the app says when it has stopped waiting for one. */
export const cancelParseEndpoint = defineEndpoint({
  name: 'cancelParse',
  access: 'anyone',
  request: z.object({ attemptId: idSchema }),
  /** Null where the attempt cost nothing. */
  response: z.nullable(z.literal('counted')),
  failures: [],
});

export type CloudSource = z.infer<typeof sourceSchema>;
export type ParseRequest = z.infer<typeof parseTextEndpoint.request>;
export type ParseResponse = z.infer<typeof parseTextEndpoint.response>;
export type CloudReading = Omit<ParseResponse, 'entitlement'>;
export type SheetPicture = z.infer<typeof sheetPictureSchema>;
export type UnreadSheet = z.infer<typeof unreadSheetSchema>;
export type SourceFailure = (typeof SOURCE_FAILURES)[number];
export type ParseFailure = (typeof parseTextEndpoint.failures)[number];

/** Checked by the app before it uploads, and by the server before it works. */
export function sizeFailure(source: CloudSource): ParseFailure | null {
  if (source.kind === 'text') return source.text.length > LIMITS.captureChars ? 'text-too-long' : null;
  return source.base64.length > Math.ceil(LIMITS.uploadBytes / 3) * 4 ? 'file-too-large' : null;
}
