import * as z from 'zod/mini';
import { clockSchema, daySchema, idSchema, instantSchema, ruleSchema, textOf, zoneSchema } from '../model/fields';
import { LIMITS } from '../model/limits';

/** The web link comes first: where both bring the same event, its version is the fresher. */
export const LINK_KINDS = ['web', 'device'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const WEB_CALENDAR_PREFIX = 'web:';
export const linkKindOf = (calendarId: string): LinkKind =>
  calendarId.startsWith(WEB_CALENDAR_PREFIX) ? 'web' : 'device';

export const CALENDAR_LIMITS = {
  eventsPerLink: 5000,
  shownPerLink: 50,
  changesPerCall: 10,
  /** Of more, a copy has the latest. */
  skippedPerCopy: 1000,
  changedPerCopy: 100,
} as const;

/** The days that are read around today. The short reach is for calendars too full for the long one. */
export const REACH = { long: { back: 62, ahead: 366 }, short: { back: 7, ahead: 62 } } as const;

const foreignIdSchema = textOf(1, 1100);

export const linkedCalendarSchema = z.object({
  /** `web:` and Google's id, or `device:`, this installation's id and the phone's. */
  id: foreignIdSchema,
  name: z.string(),
  /** Tells apart two calendars that are both called "Calendar". */
  account: z.string(),
  color: z.string(),
  writable: z.boolean(),
  isPrimary: z.boolean(),
  isShown: z.boolean(),
});

/** All-day things run from one UTC midnight to another, wherever the user is. `end` is exclusive. */
export const contentSchema = z.object({
  title: textOf(1, LIMITS.titleChars),
  start: z.int(),
  end: z.int(),
  allDay: z.boolean(),
});

export const externalEventSchema = z.object({
  ...contentSchema.shape,
  calendarId: foreignIdSchema,
  /** The occurrences of a repeat share one. */
  eventId: foreignIdSchema,
  busy: z.boolean(),
  place: z.optional(z.string()),
  link: z.optional(z.string()),
  /** The item that it is a copy of, in this plan or in someone else's. */
  itemId: z.nullable(idSchema),
  /** A copy that was not at its item's time when it was read, with no change on its way to it. */
  isAstray: z.optional(z.boolean()),
});

const singleContentSchema = z.extend(contentSchema, {
  start: instantSchema,
  end: instantSchema,
  place: z.optional(textOf(1, LIMITS.placeChars)),
  notes: z.optional(textOf(1, LIMITS.notesChars + LIMITS.linkChars + 100)),
});

const copyRepeatSchema = z.object({
  rule: ruleSchema,
  first: daySchema,
  clock: z.nullable(clockSchema),
  zone: zoneSchema,
  skipped: z.array(daySchema).check(z.maxLength(CALENDAR_LIMITS.skippedPerCopy)),
  changed: z
    .array(z.extend(singleContentSchema, { day: daySchema }))
    .check(z.maxLength(CALENDAR_LIMITS.changedPerCopy)),
});

export const COPY_PARTS = ['title', 'timing', 'place', 'notes'] as const;
export type CopyPart = (typeof COPY_PARTS)[number];

/** The defaults are for what version 1.0 stored or sends. */
export const copyChangeSchema = z.object({
  /** Each is safe to repeat. `create` makes the whole copy so, whatever it finds; no other brings one back. */
  action: z.enum(['create', 'update', 'remove', 'find']),
  calendarId: foreignIdSchema,
  itemId: idSchema,
  /** Null where the copy may exist although its id never came back. */
  eventId: z.nullable(foreignIdSchema),
  content: z.extend(singleContentSchema, { repeat: z.optional(copyRepeatSchema) }),
  /** Where the copy began when it was last written. */
  lastStart: instantSchema,
  wasSeries: z._default(z.boolean(), false),
  /** What was edited. An update writes no more, so what the user changed in the calendar stays. */
  parts: z._default(z.array(z.enum(COPY_PARTS)), ['title', 'timing']),
  /** The occurrences that were edited, by their original days. */
  days: z._default(z.array(daySchema), []),
  /** Other events that the copy was split into in its calendar, which are to go. */
  strayIds: z._default(z.array(foreignIdSchema), []),
});

/** A place where an item and its copy may differ. What to do there is worked out when the job's turn comes. */
export const copyJobSchema = z.object({
  ...z.omit(copyChangeSchema, { action: true, content: true, lastStart: true }).shape,
  /** What the copy held when it was last written. A tombstone keeps neither this nor the event's id. */
  last: contentSchema,
  mayCreate: z.boolean(),
  /** Its item was deleted in a plan that has since joined this one, which has no tombstone for it. */
  isOrphaned: z.optional(z.boolean()),
  /** A refused job is tried again before each read. One whose copy was missing waits for a read to look elsewhere. */
  setback: z._default(z.nullable(z.enum(['refused', 'missing'])), null),
});

export const copyOutcomeSchema = z.union([
  z.object({
    state: z.literal('present'),
    eventId: foreignIdSchema,
    /** What a search found. */
    found: z.optional(externalEventSchema),
  }),
  /** `gone` is certain; `refused` is a calendar that can't be opened or written, which says nothing of the copy. */
  z.object({ state: z.enum(['gone', 'refused']) }),
]);

export type LinkedCalendar = z.infer<typeof linkedCalendarSchema>;
export type EventContent = z.infer<typeof contentSchema>;
export type ExternalEvent = z.infer<typeof externalEventSchema>;
export type CopyChange = z.infer<typeof copyChangeSchema>;
export type SingleContent = z.infer<typeof singleContentSchema>;
export type CopyContent = CopyChange['content'];
export type CopyRepeat = z.infer<typeof copyRepeatSchema>;
export type CopyJob = z.infer<typeof copyJobSchema>;
export type CopyOutcome = z.infer<typeof copyOutcomeSchema>;

export const PLAIN_CALENDAR_COLOR = '#7d868c';
