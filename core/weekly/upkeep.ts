import { type Change, put } from '../model/change';
import { dayOfItem } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item, WeeklyPlan } from '../model/records';
import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import { type PlanWeek, planWeekOf, sessionDaysOf } from './plan-week';

const isSuggestion = ({ status, planId, repeat }: Item): boolean => status === 'proposal' && planId !== null && !repeat;

/** Those on days that have a session go first, and then the latest. */
function surplusOf(week: PlanWeek, today: Day, zone: Zone): Item[] {
  const taken = sessionDaysOf(week, zone);
  const isDoubled = (item: Item): number => Number(taken.includes(dayOfItem(item, zone)));
  return week.items
    .filter((item) => isSuggestion(item) && dayOfItem(item, zone) >= today)
    .sort((left, right) => isDoubled(left) - isDoubled(right))
    .slice(week.unplaced);
}

/** The suggestions whose day is over, or that their week no longer needs. */
export function spentSuggestions(plan: Plan, today: Day, zone: Zone): Item[] {
  const suggestions = plan.proposals().filter(isSuggestion);
  const weeklyPlans = plan.weeklyPlans().filter(({ id }) => suggestions.some(({ planId }) => planId === id));
  return [
    ...suggestions.filter((item) => dayOfItem(item, zone) < today),
    ...weeklyPlans.flatMap((weeklyPlan) => surplusOf(planWeekOf(plan, weeklyPlan, today, zone), today, zone)),
  ];
}

/** An edited plan's open sessions take its name, and its suggestions its length, unless they were given their own. */
export function sessionsFollowing({ weeklyPlan: before, items }: PlanWeek, after: WeeklyPlan): Change[] {
  return items.flatMap((item) => {
    const title = item.title === before.name && item.status !== 'done' && !item.repeat ? after.name : item.title;
    const takesLength = isSuggestion(item) && item.durationMin === before.minutesPerSession;
    const durationMin = takesLength ? after.minutesPerSession : item.durationMin;
    return title === item.title && durationMin === item.durationMin
      ? []
      : put('items', { ...item, title, durationMin });
  });
}
