import { shiftDay } from '../time/day';
import { dayOf } from '../time/zone';
import { type BusyPeriod, conflictsWith } from './busy';
import type { Diary } from './diary';
import { wakingPeriod } from './gaps';
import type { Period } from './period';

export type Fit = { kind: 'fits' } | { kind: 'outside-waking' } | { kind: 'conflict'; with: BusyPeriod[] };

export function fitAmong(conflicts: BusyPeriod[]): Fit {
  return conflicts.length > 0 ? { kind: 'conflict', with: conflicts } : { kind: 'fits' };
}

/** Whether a proposal lies in free waking time. One with no period always does. */
export function fitOf(diary: Diary, period: Period | null, ownId?: string): Fit {
  if (!period) return { kind: 'fits' };
  const conflicts = conflictsWith(diary, period, ownId);
  const day = dayOf(period.start, diary.zone);
  const isWaking = [day, shiftDay(day, -1)]
    .map((candidate) => wakingPeriod(diary, candidate))
    .some((waking) => waking.start <= period.start && period.end <= waking.end);
  return conflicts.length > 0 || isWaking ? fitAmong(conflicts) : { kind: 'outside-waking' };
}

export function describeFit(fit: Fit): string {
  if (fit.kind === 'fits') return 'Fits';
  if (fit.kind === 'outside-waking') return 'Outside waking hours';
  const others = fit.with.length - 1;
  return `Conflicts with ${fit.with[0]?.title}${others > 0 ? ` and ${others} more` : ''}`;
}
