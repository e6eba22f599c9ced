import * as z from 'zod/mini';
import { isZone } from '../time/zone';
import { LIMITS } from './limits';

export const textOf = (min: number, max: number): z.ZodMiniString<string> =>
  z.string().check(z.minLength(min), z.maxLength(max));

export const intOf = (min: number, max: number): z.ZodMiniNumberFormat => z.int().check(z.gte(min), z.lte(max));

export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const daySchema = z.iso.date().check(z.regex(/^(19|2\d)/));
export const clockSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const instantSchema = intOf(Date.UTC(1899, 11, 30), Date.UTC(3000, 0, 2));
export const zoneSchema = textOf(1, 64).check(z.refine(isZone));

/** Offsets into a text; `end` is exclusive. */
export const textSpanSchema = z.object({ start: intOf(0, LIMITS.captureChars), end: intOf(0, LIMITS.captureChars) });

const listOf = (value: string): string => `${value}(,${value})*`;
const WEEKDAY = '(MO|TU|WE|TH|FR|SA|SU)';
const RULE_PARTS = [
  '(INTERVAL|COUNT)=[1-9]\\d{0,2}',
  'UNTIL=\\d{8}',
  `WKST=${WEEKDAY}`,
  `BYDAY=${listOf(`(-?[1-9]\\d?)?${WEEKDAY}`)}`,
  `BY(MONTH|WEEKNO|MONTHDAY|SETPOS)=${listOf('-?[1-9]\\d?')}`,
  `BYYEARDAY=${listOf('-?[1-9]\\d{0,2}')}`,
];

/** An RFC 5545 RRULE that picks days, and leaves the time to the item. */
export const ruleSchema = textOf(1, 300).check(
  z.regex(new RegExp(`^FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)(;(${RULE_PARTS.join('|')}))*$`)),
);
