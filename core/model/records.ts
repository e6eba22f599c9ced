import * as z from 'zod/mini';
import { clockSchema, daySchema, idSchema, instantSchema, intOf, textOf } from './fields';
import { LIMITS } from './limits';

const live = { id: idSchema, updatedAt: instantSchema, deletedAt: z.null() };

/** All that is left of a deleted record. */
export const tombstoneSchema = z.object({ id: idSchema, updatedAt: instantSchema, deletedAt: instantSchema });

export const itemSchema = z.object({
  ...live,
  title: textOf(1, LIMITS.titleChars),
  /** For a timed item, its day where it was saved; `start` decides where it shows. */
  date: daySchema,
  start: z.nullable(instantSchema),
  durationMin: z.nullable(intOf(LIMITS.minDurationMin, LIMITS.maxDurationMin)),
  allDay: z.boolean(),
  reminderOffsetMin: z.nullable(intOf(0, LIMITS.maxReminderMin)),
  status: z.enum(['proposal', 'planned', 'done']),
  source: z.enum(['typed', 'voice', 'share', 'photo', 'commitment']),
  sourceText: z.nullable(textOf(0, LIMITS.sourceTextChars)),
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

export const prepSchema = z.object({
  ...live,
  itemId: idSchema,
  text: textOf(1, LIMITS.prepChars),
  done: z.boolean(),
  order: intOf(0, 100_000),
});

export const captureSchema = z.object({
  ...live,
  rawText: textOf(0, LIMITS.captureChars),
  /** Read from a photo or a shared file, so it stays on this device. */
  fromFile: z.boolean(),
  parser: z.enum(['on_device_local', 'on_device_model', 'cloud']),
  status: z.enum(['pending', 'succeeded', 'failed', 'undone']),
  itemIds: z.array(idSchema).check(z.maxLength(LIMITS.captureItems)),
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
