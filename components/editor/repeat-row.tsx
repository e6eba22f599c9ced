import { type ReactNode, useState } from 'react';
import { repeatOn, withChosenRule } from '@/core/editor/form-repeat';
import { onDate } from '@/core/editor/form-times';
import { countOf } from '@/core/model/text';
import { describeRule } from '@/core/series/describe-rule';
import { otherPieces } from '@/core/series/pieces';
import type { Rule } from '@/core/series/rule';
import type { Day } from '@/core/time/day';
import { useWording } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { ChoiceRow } from '../ui/choice-row';
import type { FormProps } from './form-props';
import { RepeatDialog } from './repeat-dialog';

const cityOf = (zone: string): string => zone.replace(/.*\//, '').replaceAll('_', ' ');

export function RepeatRow({ form, itemId, onChange }: FormProps & { itemId?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const wording = useWording();
  const repeat = form.repeat && repeatOn(form.repeat, form.date);
  const skipped = repeat?.skipped.filter((day) => day > repeat.day) ?? [];
  const [sequel] = otherPieces(usePlan(), itemId ?? '', 'following');
  const details = [
    repeat && sequel && `It goes on, changed, from ${wording.date(sequel.date)}.`,
    skipped.length > 2
      ? `Skips ${countOf(skipped.length, 'day')}.`
      : skipped[0] && `Skips ${skipped.map(wording.date).join(' and ')}.`,
    repeat?.zone && `Keeps to the time in ${cityOf(repeat.zone)}.`,
  ];

  const choose = (rule: Rule | null, skippedDays: Day[]): void => {
    const chosen = rule && withChosenRule(repeat, form.date, rule);
    setIsOpen(false);
    onChange(
      chosen ? { ...onDate(form, chosen.date), repeat: { ...chosen.repeat, skipped: skippedDays } } : { repeat: null },
    );
  };

  return (
    <>
      <ChoiceRow
        icon="repeat"
        label="Repeat"
        value={repeat ? describeRule(repeat.rule, repeat.day, wording) : 'Never'}
        detail={details.filter(Boolean).join(' ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RepeatDialog repeat={repeat} date={form.date} onChoose={choose} onClose={() => setIsOpen(false)} />}
    </>
  );
}
