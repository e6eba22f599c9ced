import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Capture } from '../model/records';

/** The captures that are listed and can be undone, newest first. */
export function historyOf(plan: Plan): Capture[] {
  const listed: Capture[] = [];
  for (const capture of plan.captures()) {
    const isListed = capture.status === 'succeeded' || capture.status === 'undone';
    if (isListed && listed.push(capture) === LIMITS.captureHistory) break;
  }
  return listed;
}
