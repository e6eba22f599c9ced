import * as z from 'zod/mini';
import { idSchema, instantSchema, textOf } from '../model/fields';
import { LIMITS } from '../model/limits';

/** The web link comes first: where both bring the same event, its version is the fresher. */
export const LINK_KINDS = ['web', 'device'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const WEB_CALENDAR_PREFIX = 'web:';
export const kindOf = (calendarId: string): LinkKind => (calendarId.startsWith(WEB_CALENDAR_PREFIX) ? 'web' : 'device');

export const CALENDAR_LIMITS = {
  eventsPerLink: 5000,
  shownPerLink: 50,
  changesPerCall: 10,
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
  eventId: foreignIdSchema,
  busy: z.boolean(),
  /** The item that it is a copy of, in this plan or in someone else's. */
  itemId: z.nullable(idSchema),
});

export const copyChangeSchema = z.object({
  /** Each is safe to repeat. Only `create` makes an event, and only where it finds none. */
  action: z.enum(['create', 'update', 'remove', 'find']),
  calendarId: foreignIdSchema,
  itemId: idSchema,
  /** Null where the copy may exist although its id never came back. */
  eventId: z.nullable(foreignIdSchema),
  content: z.extend(contentSchema, { start: instantSchema, end: instantSchema }),
  /** Where the copy began when it was last written. */
  lastStart: instantSchema,
});

export const copyOutcomeSchema = z.union([
  z.object({ state: z.literal('present'), eventId: foreignIdSchema }),
  /** `gone` is certain; `refused` is a calendar that can't be opened or written, which says nothing of the copy. */
  z.object({ state: z.enum(['gone', 'refused']) }),
]);

export type LinkedCalendar = z.infer<typeof linkedCalendarSchema>;
export type EventContent = z.infer<typeof contentSchema>;
export type ExternalEvent = z.infer<typeof externalEventSchema>;
export type CopyChange = z.infer<typeof copyChangeSchema>;
export type CopyOutcome = z.infer<typeof copyOutcomeSchema>;

export const PLAIN_CALENDAR_COLOR = '#7d868c';
