import * as z from 'zod/mini';
import { clockSchema, daySchema, idSchema, instantSchema, intOf, ruleSchema, textOf, zoneSchema } from './fields';
import { LIMITS } from './limits';
import { originalDayOf } from './occurrence-ids';

const dated = {
  id: idSchema,
  updatedAt: instantSchema,
  /** When each field was last changed (`edits.ts`): text, so that the rules can bound it. */
  edits: z.optional(textOf(1, 4000)),
};

const live = { ...dated, deletedAt: z.null() };

/** All that is left of a deleted record. */
export const tombstoneSchema = z.object({ ...dated, deletedAt: instantSchema });

export const itemSchema = z.object({
  ...live,
  id: idSchema.check(z.refine((id) => originalDayOf(id) === null)),
  title: textOf(1, LIMITS.titleChars),
  /** A task stays in sight until it is ticked. An event just passes. */
  kind: z.enum(['task', 'event']),
  /** For a timed item, its day where it was saved; `start` decides where it shows. For a series, its first day. */
  date: daySchema,
  start: z.nullable(instantSchema),
  durationMin: z.nullable(intOf(LIMITS.minDurationMin, LIMITS.maxDurationMin)),
  allDay: z.boolean(),
  /** Carries an all-day item on to a last day, with the clock times that it begins and ends at. */
  span: z.nullable(
    z.object({ lastDay: daySchema, arrival: z.nullable(clockSchema), leaving: z.nullable(clockSchema) }),
  ),
  /** Makes it a series. The rule's days, `date` and `clock` are all in `zone`. */
  repeat: z.nullable(z.object({ rule: ruleSchema, clock: z.nullable(clockSchema), zone: zoneSchema })),
  /** Of a series that was cut from another, the first of them all (`core/series/pieces.ts`). */
  rootId: z.optional(idSchema),
  place: z.nullable(textOf(1, LIMITS.placeChars)),
  notes: z.nullable(textOf(1, LIMITS.notesChars)),
  reminderOffsetMin: z.nullable(intOf(0, LIMITS.maxReminderMin)),
  status: z.enum(['proposal', 'planned', 'done']),
  source: z.enum(['typed', 'voice', 'share', 'photo', 'commitment']),
  sourceText: z.nullable(textOf(0, LIMITS.sourceTextChars)),
  /** Where its words are in its capture's text, as "0-25 61-80": text, so that the rules can bound it. */
  sourceSpans: z.string().check(z.regex(/^[\d -]{0,200}$/)),
  /** Its UID in the calendar file that it came from. */
  uid: z.nullable(textOf(1, 500)),
  /** Loose time words, such as "tonight". */
  timeWords: z.nullable(textOf(1, LIMITS.timeWordsChars)),
  link: z.nullable(textOf(1, LIMITS.linkChars).check(z.regex(/^https?:\/\//i))),
  captureId: z.nullable(idSchema),
  /** The weekly plan that this item is a session of. */
  planId: z.nullable(idSchema),
  targetCalendarId: z.nullable(textOf(1, 1100)),
  externalRefs: z.array(z.object({ calendarId: textOf(1, 1100), eventId: textOf(1, 1100) })).check(z.maxLength(8)),
  createdAt: instantSchema,
});

/** What one occurrence can have of its own. */
export const ownFieldsSchema = z.partial(
  z.pick(itemSchema, {
    title: true,
    kind: true,
    date: true,
    start: true,
    durationMin: true,
    allDay: true,
    span: true,
    place: true,
    notes: true,
    link: true,
    timeWords: true,
    reminderOffsetMin: true,
  }),
);

/** An occurrence that was ticked, changed or removed. Its id names its series and its original day. */
const occurrenceSchema = z.object({
  ...live,
  id: idSchema.check(z.refine((id) => daySchema.safeParse(originalDayOf(id)).success)),
  status: z.enum(['planned', 'done', 'removed']),
  changes: ownFieldsSchema,
});

export const prepSchema = z.object({
  ...live,
  itemId: idSchema,
  text: textOf(1, LIMITS.prepChars),
  done: z.boolean(),
  order: intOf(0, 100_000),
  /** On an occurrence's copy of its series' task: it is not wanted that day. */
  isLeftOut: z.optional(z.literal(true)),
});

export const captureSchema = z.object({
  ...live,
  rawText: textOf(0, LIMITS.captureChars),
  /** Read from a photo or a share, so it stays on this device. */
  fromFile: z.boolean(),
  parser: z.enum(['on_device_local', 'on_device_model', 'cloud']),
  status: z.enum(['pending', 'succeeded', 'failed', 'undone']),
  /** The items that it added. */
  itemIds: z.array(idSchema).check(z.maxLength(LIMITS.captureItems)),
  /** What it did, with its reverse (`core/capture/receipt.ts`): text, so that the rules can bound it. */
  receipt: textOf(0, LIMITS.receiptChars),
  createdAt: instantSchema,
});

export const weeklyPlanSchema = z.object({
  ...live,
  name: textOf(1, LIMITS.planNameChars),
  sessionsPerWeek: intOf(1, 14),
  minutesPerSession: intOf(5, 480),
  createdAt: instantSchema,
});

const sessionSchema = z.object({
  ...live,
  planId: idSchema,
  date: daySchema,
  minutes: intOf(LIMITS.minDurationMin, LIMITS.maxDurationMin),
  itemId: z.nullable(idSchema),
});

const settingsSchema = z.object({
  ...live,
  wakeStart: clockSchema,
  /** At or before `wakeStart`, it falls on the next day. */
  wakeEnd: clockSchema,
  defaultReminderMin: z.nullable(intOf(0, LIMITS.maxReminderMin)),
  cloudConsent: z.boolean(),
  lockCountdown: z.boolean(),
  liveCountdown: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  textSize: z.enum(['small', 'regular', 'large', 'largest']),
});

export const RECORD_SCHEMAS = {
  items: itemSchema,
  occurrences: occurrenceSchema,
  preps: prepSchema,
  captures: captureSchema,
  plans: weeklyPlanSchema,
  sessions: sessionSchema,
  settings: settingsSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

export type LiveRecord<C extends Collection = Collection> = z.infer<(typeof RECORD_SCHEMAS)[C]>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Item = LiveRecord<'items'>;
export type Series = Item & { repeat: NonNullable<Item['repeat']> };
export type Occurrence = LiveRecord<'occurrences'>;
export type Prep = LiveRecord<'preps'>;
export type Capture = LiveRecord<'captures'>;
export type WeeklyPlan = LiveRecord<'plans'>;
export type Session = LiveRecord<'sessions'>;
export type Settings = LiveRecord<'settings'>;

/** Older than any real edit, so a new phone's defaults never beat an account's settings. */
export const DEFAULT_SETTINGS: Settings = {
  id: 'main',
  updatedAt: 0,
  deletedAt: null,
  wakeStart: '07:00',
  wakeEnd: '22:00',
  defaultReminderMin: 15,
  cloudConsent: false,
  lockCountdown: true,
  liveCountdown: true,
  theme: 'system',
  textSize: 'regular',
};
