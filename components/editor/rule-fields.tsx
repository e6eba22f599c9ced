import type { ReactNode } from 'react';
import type { RuleErrors, RuleForm } from '@/core/editor/rule-form';
import { UNITS, WEEKDAY_NAMES } from '@/core/series/describe-rule';
import { WEEKDAY_CODES, weekOfMonth } from '@/core/series/rule';
import type { Day } from '@/core/time/day';
import { ChoiceChips, ToggleChips } from '../ui/chip';
import { Field } from '../ui/field';
import { NumberInWords } from '../ui/number-in-words';
import { Picker } from '../ui/picker';

const FREQUENCIES = [
  { label: 'Daily', value: 'DAILY' },
  { label: 'Weekly', value: 'WEEKLY' },
  { label: 'Monthly', value: 'MONTHLY' },
  { label: 'Yearly', value: 'YEARLY' },
];
const MONTHLY_WAYS = [
  { label: 'By date', value: false },
  { label: 'By weekday', value: true },
];
const WEEKS = ['1st', '2nd', '3rd', '4th', 'Last'].map((label, index) => ({
  label,
  value: index < 4 ? index + 1 : -1,
}));
const WEEKDAYS = WEEKDAY_CODES.map((value: string, index) => ({
  label: WEEKDAY_NAMES[index]?.slice(0, 3) ?? value,
  value,
}));
const ENDS = [
  { label: 'Never', value: 'never' },
  { label: 'On a day', value: 'until' },
  { label: 'After…', value: 'count' },
] as const;

interface Props {
  form: RuleForm;
  day: Day;
  errors: RuleErrors;
  onChange: (patch: Partial<RuleForm>) => void;
}

export function RuleFields({ form, day, errors, onChange }: Props): ReactNode {
  const isByWeeks = form.frequency === 'MONTHLY' && form.weeks.length > 0;
  const unit = UNITS[form.frequency] ?? '';
  return (
    <>
      <ChoiceChips
        label="How often"
        options={FREQUENCIES}
        value={form.frequency}
        onChange={(frequency) => onChange({ frequency })}
      />
      <Field error={errors.interval}>
        <NumberInWords
          label={`How many ${unit}s apart`}
          before="Every"
          after={form.interval === '1' ? unit : `${unit}s`}
          value={form.interval}
          onChange={(interval) => onChange({ interval })}
        />
      </Field>
      {form.frequency === 'MONTHLY' && (
        <ChoiceChips
          label="In the month"
          options={MONTHLY_WAYS}
          value={isByWeeks}
          onChange={(byWeeks) => onChange({ weeks: byWeeks ? [weekOfMonth(day)] : [] })}
        />
      )}
      {isByWeeks && (
        <ToggleChips
          label="On the"
          options={WEEKS}
          values={form.weeks}
          onChange={(weeks) => weeks[0] && onChange({ weeks })}
        />
      )}
      {(isByWeeks || form.frequency === 'WEEKLY') && (
        <ToggleChips
          label="Weekdays"
          options={WEEKDAYS}
          values={form.weekdays}
          onChange={(weekdays) => weekdays[0] && onChange({ weekdays })}
        />
      )}
      <ChoiceChips label="Ends" options={ENDS} value={form.ends} onChange={(ends) => onChange({ ends })} />
      {form.ends === 'until' && (
        <Field label="Repeats until" error={errors.until}>
          <Picker mode="date" label="Repeats until" value={form.until} onChange={(until) => onChange({ until })} />
        </Field>
      )}
      {form.ends === 'count' && (
        <Field error={errors.count}>
          <NumberInWords
            label="How many times"
            before="After"
            after="times"
            value={form.count}
            onChange={(count) => onChange({ count })}
          />
        </Field>
      )}
    </>
  );
}
