import { LIMITS } from '../model/limits';
import { type WeeklyPlan, weeklyPlanSchema } from '../model/records';
import { oneLine } from '../model/text';

export type PlanFields = Pick<WeeklyPlan, 'name' | 'sessionsPerWeek' | 'minutesPerSession'>;

/** As typed. */
export type PlanForm = Record<keyof PlanFields, string>;

export const BLANK_PLAN: PlanFields = { name: '', sessionsPerWeek: 3, minutesPerSession: 30 };

const ADVICE: PlanForm = {
  name: `Give it a name of up to ${LIMITS.planNameChars} characters.`,
  sessionsPerWeek: 'Enter a whole number, from 1 to 14.',
  minutesPerSession: 'Enter whole minutes, from 5 to 480.',
};

export function planFormOf({ name, sessionsPerWeek, minutesPerSession }: PlanFields): PlanForm {
  return { name, sessionsPerWeek: String(sessionsPerWeek), minutesPerSession: String(minutesPerSession) };
}

export function readPlanForm(form: PlanForm): { fields: PlanFields; errors: Partial<PlanForm> } {
  const fields = {
    name: oneLine(form.name),
    sessionsPerWeek: Number(form.sessionsPerWeek),
    minutesPerSession: Number(form.minutesPerSession),
  };
  const invalid = (Object.keys(ADVICE) as (keyof PlanFields)[]).filter(
    (field) => !weeklyPlanSchema.shape[field].safeParse(fields[field]).success,
  );
  return { fields, errors: Object.fromEntries(invalid.map((field) => [field, ADVICE[field]])) };
}
