import type { Plan } from '../model/plan';
import type { Diary } from '../schedule/diary';
import type { Day } from '../time/day';
import type { Instant } from '../time/zone';

/** What a message is held against. */
export interface Surroundings {
  plan: Plan;
  diary: Diary;
  now: Instant;
  today: Day;
}
