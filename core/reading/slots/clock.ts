import { LIMITS } from '../../model/limits';
import { DAY_MINUTES } from '../../time/clock';
import type { ClockTime, HalfDay, When } from '../dates/when';
import { pattern } from '../text/patterns';
import { DAYTIME_WORD, EARLY_START_WORD, EVENING_WORD, LATE_NIGHT_WORD, MORNING_WORD } from '../words/events';

export const HALF_DAY = DAY_MINUTES / 2;
const HOUR = 60;
const SMALL_HOURS_END = 5 * HOUR;

const SAYS_EVENING = pattern`\b${EVENING_WORD}\b`;
const SAYS_LATE = pattern`\b${LATE_NIGHT_WORD}\b`;
const SAYS_MORNING = pattern`\b${MORNING_WORD}\b`;
const SAYS_EARLY_START = pattern`\b${EARLY_START_WORD}\b`;
const SAYS_DAYTIME = pattern`\b${DAYTIME_WORD}\b`;

export interface Start {
  /** From the start of the thing's day. The small hours of "Friday night" run past 1440. */
  minutes: number;
  /** Whether nothing but the hour itself chose between am and pm. */
  guessed: boolean;
  /** Whether a sensible person could have meant the other half of the day. */
  doubtful: boolean;
}

/** The first moment after `from` at which a clock shows the time. */
function nextShowing({ minutes, exact }: ClockTime, from: number): number {
  const cycle = exact ? DAY_MINUTES : HALF_DAY;
  return from + ((((minutes - from) % cycle) + cycle) % cycle || cycle);
}

function halfSaidBy(words: string, onDial: number): HalfDay | undefined {
  if (SAYS_MORNING.test(words)) return onDial >= 4 * HOUR ? 'am' : undefined;
  // A party or a show at 10 or 11 is a morning one.
  const isDaytimeToo = onDial >= 10 * HOUR && !SAYS_LATE.test(words);
  return SAYS_EVENING.test(words) && !isDaytimeToo ? 'pm' : undefined;
}

/** Settles am or pm. `words` are the thing's own; `after` is the start of the thing before it on the same day. */
export function startOf({ start: written, end, loose, zone }: When, words: string, after = 0): Start | undefined {
  const start = written ?? end;
  if (!start) return undefined;
  const sure = (minutes: number): Start => ({ minutes, guessed: false, doubtful: false });
  const isNight = /ni(?:ght|te)/i.test(loose?.words ?? '');
  const onDial = start.minutes % HALF_DAY;
  if (start.exact)
    return sure(isNight && start.minutes < SMALL_HOURS_END ? start.minutes + DAY_MINUTES : start.minutes);
  if (written && end?.exact) {
    const length = (end.minutes - onDial + DAY_MINUTES) % HALF_DAY || HALF_DAY;
    return sure((end.minutes - length + DAY_MINUTES) % DAY_MINUTES);
  }
  if (isNight && onDial < 4 * HOUR) return sure(onDial + DAY_MINUTES);

  const half = loose?.half ?? halfSaidBy(words, onDial);
  if (half)
    return sure(half === 'pm' || (onDial < HOUR && !/in the/i.test(loose?.words ?? '')) ? onDial + HALF_DAY : onDial);
  if (after >= SMALL_HOURS_END && after < onDial && onDial < 7 * HOUR)
    return { minutes: onDial, guessed: true, doubtful: false };
  if (onDial < 7 * HOUR)
    return { minutes: onDial + HALF_DAY, guessed: true, doubtful: onDial >= 4 * HOUR && SAYS_EARLY_START.test(words) };
  if (after >= HALF_DAY && onDial + HALF_DAY > after && onDial < 10 * HOUR)
    return { minutes: onDial + HALF_DAY, guessed: true, doubtful: true };
  return { minutes: onDial, guessed: true, doubtful: onDial < 9 * HOUR && !SAYS_DAYTIME.test(words) };
}

export function lengthOf(when: When, start = startOf(when, '')?.minutes): number | null {
  const minutes = when.start && when.end && start !== undefined ? nextShowing(when.end, start) - start : when.lengthMin;
  return minutes ? Math.min(Math.max(minutes, LIMITS.minDurationMin), LIMITS.maxDurationMin) : null;
}
