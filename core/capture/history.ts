import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Capture } from '../model/records';
import { DAY_MS } from '../time/clock';
import type { Instant } from '../time/zone';

export const isListed = ({ status }: Capture): boolean => status === 'succeeded' || status === 'undone';

/** The captures that are listed and can be undone, newest first. Those of a clock that ran days fast come last. */
export function historyOf(plan: Plan, now: Instant, count: number = LIMITS.captureHistory): Capture[] {
  const [dated, misdated]: [Capture[], Capture[]] = [[], []];
  for (const capture of plan.captures()) {
    if (isListed(capture)) (capture.createdAt > now + DAY_MS ? misdated : dated).push(capture);
    if (dated.length === count) break;
  }
  return [...dated, ...misdated].slice(0, count);
}
