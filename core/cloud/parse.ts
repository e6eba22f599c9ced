import * as z from 'zod/mini';
import { idSchema, instantSchema, textOf, zoneSchema } from '../model/fields';
import { LIMITS } from '../model/limits';
import { pageSchema } from '../model/page';
import { readingSchema } from '../model/reading';
import { defineEndpoint } from './endpoint';
import { entitlementSchema, trialSchema } from './quota';

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal(['photo', 'pdf']), base64: z.string() }),
]);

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
    /** Null where no run was needed: a PDF's own text. */
    entitlement: z.nullable(entitlementSchema),
  }),
  failures: ['no-consent', 'cancelled', 'quota-spent', 'runs-in-use', ...SOURCE_FAILURES],
});

/** The callable protocol cannot abort a call, so the app says when it has stopped waiting for one. */
export const cancelParseEndpoint = defineEndpoint({
  name: 'cancelParse',
  access: 'anyone',
  request: z.object({ attemptId: idSchema }),
  response: z.null(),
  failures: [],
});

export type CloudSource = z.infer<typeof sourceSchema>;
export type ParseRequest = z.infer<typeof parseTextEndpoint.request>;
export type ParseResponse = z.infer<typeof parseTextEndpoint.response>;
export type CloudReading = Omit<ParseResponse, 'entitlement'>;
export type SourceFailure = (typeof SOURCE_FAILURES)[number];
export type ParseFailure = (typeof parseTextEndpoint.failures)[number];

/** Checked by the app before it uploads, and by the server before it works. */
export function sizeFailure(source: CloudSource): ParseFailure | null {
  if (source.kind === 'text') return source.text.length > LIMITS.captureChars ? 'text-too-long' : null;
  return source.base64.length > Math.ceil(LIMITS.uploadBytes / 3) * 4 ? 'file-too-large' : null;
}
