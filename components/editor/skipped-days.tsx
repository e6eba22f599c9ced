import { type ReactNode, useState } from 'react';
import { type FormRepeat, laterDaysOf } from '@/core/editor/form-repeat';
import { take } from '@/core/model/collections';
import type { Day } from '@/core/time/day';
import { useWording } from '@/hooks/use-clock';
import { Button } from '../ui/button';
import { ToggleChips } from '../ui/chip';
import { layout } from '../ui/layout';

const DAYS_AT_A_TIME = 8;

export function SkippedDays({
  repeat,
  onChange,
}: {
  repeat: FormRepeat;
  onChange: (skipped: Day[]) => void;
}): ReactNode {
  const wording = useWording();
  const [count, setCount] = useState(repeat.skipped.some((day) => day > repeat.day) ? DAYS_AT_A_TIME : 0);
  const later = take(laterDaysOf(repeat), count + 1);
  const shown = later.slice(0, count);
  const outOfSight = repeat.skipped.filter((day) => !shown.includes(day));
  return (
    <>
      {shown.length > 0 && (
        <ToggleChips
          label="Days to skip"
          options={shown.map((day) => ({ label: wording.date(day), value: day }))}
          values={repeat.skipped}
          onChange={(skipped) => onChange([...outOfSight, ...skipped].sort())}
        />
      )}
      {later.length > count && (
        <Button
          kind="quiet"
          label={count > 0 ? 'Later days' : 'Skip some days'}
          onPress={() => setCount(count + DAYS_AT_A_TIME)}
          style={layout.start}
        />
      )}
    </>
  );
}
