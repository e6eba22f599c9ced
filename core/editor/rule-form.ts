import { describeRule } from '../series/describe-rule';
import {
  compactDay,
  dayOfCompact,
  partsOf,
  rhythmOf,
  type Rule,
  ruleOf,
  WEEKDAY_CODES,
  weekdayCodeOf,
  weekOfMonth,
  withEndOf,
} from '../series/rule';
import { type Day, shiftDay, weekdayOf } from '../time/day';

/** What "On a day" and "After" offer first: about a school term. */
const USUAL_COUNT = 10;
const USUAL_DAYS = 84;
const WHOLE_NUMBER = /^[1-9]\d{0,2}$/;

/** A rule in the parts that a user sets. */
export interface RuleForm {
  frequency: string;
  interval: string;
  weekdays: string[];
  /** Of a month, -1 being its last. None for a monthly rule that goes by date. */
  weeks: number[];
  ends: 'never' | 'until' | 'count';
  until: Day;
  count: string;
}

export type RuleErrors = Partial<Record<'interval' | 'until' | 'count', string>>;

function usualRhythms(day: Day): Rule[] {
  return [
    'FREQ=DAILY',
    ...(weekdayOf(day) <= 5 ? ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'] : []),
    'FREQ=WEEKLY',
    'FREQ=WEEKLY;INTERVAL=2',
    `FREQ=MONTHLY${day.endsWith('31') ? ';BYMONTHDAY=-1' : ''}`,
    `FREQ=MONTHLY;BYDAY=${weekOfMonth(day)}${weekdayCodeOf(day)}`,
    'FREQ=YEARLY',
  ];
}

/** The one-tap rules for a date, each keeping the end of the rule in use, which is always among them. */
export function usualRules(date: Day, inUse: { rule: Rule; day: Day } | null): { label: string; value: Rule | null }[] {
  const choiceOf = (rule: Rule, day: Day): { label: string; value: Rule } => ({
    label: describeRule(rhythmOf(rule), day, { date: String }),
    value: withEndOf(inUse?.rule ?? rule, rule),
  });
  const own = inUse && { ...choiceOf(inUse.rule, inUse.day), value: inUse.rule };
  const usual = usualRhythms(date).map((rhythm) => choiceOf(rhythm, date));
  const choices = usual.map((choice) => (choice.label === own?.label || choice.value === own?.value ? own : choice));
  return [...new Set([{ label: 'Never', value: null }, ...choices, ...(own ? [own] : [])])];
}

export function ruleFormOf(rule: Rule, day: Day): RuleForm {
  const { FREQ = 'WEEKLY', INTERVAL = '1', BYDAY, BYSETPOS, COUNT, UNTIL } = partsOf(rule);
  return {
    frequency: FREQ === 'DAILY' && BYDAY ? 'WEEKLY' : FREQ,
    interval: INTERVAL,
    weekdays: WEEKDAY_CODES.filter((code) => (BYDAY ?? weekdayCodeOf(day)).includes(code)),
    weeks: [...new Set((BYSETPOS ?? BYDAY)?.match(/-?\d+/g))].map(Number),
    ends: COUNT ? 'count' : UNTIL ? 'until' : 'never',
    until: UNTIL ? dayOfCompact(UNTIL) : shiftDay(day, USUAL_DAYS),
    count: COUNT ?? String(USUAL_COUNT),
  };
}

export function ruleErrorsIn(form: RuleForm, day: Day): RuleErrors {
  const notANumber = 'Enter a whole number, from 1 to 999.';
  return {
    ...(!WHOLE_NUMBER.test(form.interval) && { interval: notANumber }),
    ...(form.ends === 'count' && !WHOLE_NUMBER.test(form.count) && { count: notANumber }),
    ...(form.ends === 'until' && form.until < day && { until: 'It can’t end before this one.' }),
  };
}

function daysPartOf({ frequency, weekdays, weeks }: RuleForm): string {
  if (frequency === 'WEEKLY') return weekdays.join();
  return frequency === 'MONTHLY' ? weeks.flatMap((week) => weekdays.map((code) => week + code)).join() : '';
}

/** Unless its days were changed, `opened` keeps what the form can't show, such as "the 1st and 15th". */
export function ruleFrom(form: RuleForm, opened: Rule, day: Day): Rule {
  const before = ruleFormOf(opened, day);
  const hasSameDays = before.frequency === form.frequency && daysPartOf(before) === daysPartOf(form);
  const days = hasSameDays ? partsOf(opened) : { FREQ: form.frequency, BYDAY: daysPartOf(form) };
  return ruleOf({
    ...days,
    ...((!hasSameDays || form.interval !== before.interval) && {
      INTERVAL: form.interval === '1' ? '' : form.interval,
    }),
    COUNT: form.ends === 'count' ? form.count : undefined,
    UNTIL: form.ends === 'until' ? compactDay(form.until) : undefined,
  });
}
