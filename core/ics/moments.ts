import * as z from 'zod/mini';
import { clockSchema } from '../model/fields';
import type { Clock } from '../time/clock';
import type { Day } from '../time/day';
import { type Instant, toInstant, toWallTime, type Zone } from '../time/zone';
import { FileFault } from './file-fault';

/** A date, or a wall-clock time, as a file gives it. */
export interface Moment {
  day: Day;
  clock: Clock | null;
  zone: Zone;
}

const dateSchema = z.iso.date().check(z.regex(/^[1-9]/));

/** `zone` is that of a value which is not in UTC. Null for an empty value, as after a list's last comma. */
export function momentOf(value: unknown, zone: Zone): Moment | null {
  const text = String(value);
  if (/^[-T:]*$/.test(text)) return null;
  // A date that doesn't say that it is one comes with an empty time.
  const [day, clock] = [text.slice(0, 10), /T[^:]/.test(text) ? text.slice(11, 16) : null];
  if (!dateSchema.safeParse(day).success || (clock && !clockSchema.safeParse(clock).success))
    throw new FileFault('calendar-damaged');
  return { day, clock, zone: text.endsWith('Z') ? 'UTC' : zone };
}

export const instantOf = ({ day, clock, zone }: Moment): Instant => toInstant(day, clock ?? '00:00', zone);

/** A date is the same everywhere. */
export function inZone(moment: Moment, zone: Zone): Moment {
  const isSame = moment.clock === null || moment.zone === zone;
  return { ...(isSame ? moment : toWallTime(instantOf(moment), zone)), zone };
}
