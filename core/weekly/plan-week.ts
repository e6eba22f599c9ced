import { dayOfItem } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item, Session, WeeklyPlan } from '../model/records';
import { compareDays, type Day, daysFrom, mondayOf } from '../time/day';
import type { Zone } from '../time/zone';

/** One weekly plan from Monday to Sunday. Nothing carries over from the week before. */
export interface PlanWeek {
  weeklyPlan: WeeklyPlan;
  sessions: Session[];
  /** Its proposed, planned and done items, in time order. */
  items: Item[];
  /** Sessions that are neither done nor planned for today or later. */
  unplaced: number;
}

export function planWeekOf(plan: Plan, weeklyPlan: WeeklyPlan, today: Day, zone: Zone): PlanWeek {
  const sessions = plan
    .sessionsInWeekOf(today)
    .filter(({ planId }) => planId === weeklyPlan.id)
    .sort((left, right) => compareDays(left.date, right.date) || left.updatedAt - right.updatedAt);
  const items = daysFrom(mondayOf(today), 7).flatMap((day) =>
    plan.itemsOn(day, zone).filter((item) => item.planId === weeklyPlan.id && dayOfItem(item, zone) === day),
  );
  const ahead = items.filter((item) => item.status === 'planned' && dayOfItem(item, zone) >= today);
  const unplaced = Math.max(0, weeklyPlan.sessionsPerWeek - sessions.length - ahead.length);
  return { weeklyPlan, sessions, items, unplaced };
}

/** The day of each session that is done or planned. */
export function sessionDaysOf({ sessions, items }: PlanWeek, zone: Zone): Day[] {
  const planned = items.filter(({ status }) => status === 'planned');
  return [...sessions.map(({ date }) => date), ...planned.map((item) => dayOfItem(item, zone))];
}
