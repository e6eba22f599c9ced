import { type ReactNode, useState } from 'react';
import { type FormRepeat, withChosenRule } from '@/core/editor/form-repeat';
import { ruleErrorsIn, ruleFormOf, ruleFrom, usualRules } from '@/core/editor/rule-form';
import { describeRule } from '@/core/series/describe-rule';
import type { Rule } from '@/core/series/rule';
import type { Day } from '@/core/time/day';
import { useWording } from '@/hooks/use-clock';
import { Button } from '../ui/button';
import { ChoiceList } from '../ui/choice-row';
import { Dialog } from '../ui/dialog';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RuleFields } from './rule-fields';
import { SkippedDays } from './skipped-days';

interface Props {
  repeat: FormRepeat | null;
  date: Day;
  onChoose: (rule: Rule | null, skipped: Day[]) => void;
  onClose: () => void;
}

/** The usual rules in one tap, and behind them, every part of a rule. */
export function RepeatDialog({ repeat, date, onChoose, onClose }: Props): ReactNode {
  const wording = useWording();
  const { rule: opened = 'FREQ=WEEKLY', day = date } = repeat ?? {};
  const [isCustom, setIsCustom] = useState(false);
  const [form, setForm] = useState(() => ruleFormOf(opened, day));
  const [skipped, setSkipped] = useState(repeat?.skipped ?? []);

  const chosen = withChosenRule(repeat, date, ruleFrom(form, opened, day))?.repeat;
  const errors = ruleErrorsIn(form, chosen?.day ?? day);
  const [fieldError] = Object.values(errors);
  const result = fieldError ? undefined : chosen;
  return (
    <Dialog
      title="Repeat"
      onClose={onClose}
      actions={
        <>
          {isCustom && (
            <Text variant="label" aria-live={fieldError ? undefined : 'polite'}>
              {result ? describeRule(result.rule, result.day, wording) : (fieldError ?? 'That names no day.')}
            </Text>
          )}
          <Row wrap>
            <Button kind="secondary" label="Cancel" onPress={onClose} style={layout.grow} />
            {isCustom ? (
              <Button
                label="Done"
                disabled={!result}
                onPress={() => result && onChoose(result.rule, skipped)}
                style={layout.grow}
              />
            ) : (
              <Button kind="secondary" label="Custom or end…" onPress={() => setIsCustom(true)} style={layout.grow} />
            )}
          </Row>
        </>
      }
    >
      {isCustom ? (
        <>
          <RuleFields form={form} day={day} errors={errors} onChange={(patch) => setForm({ ...form, ...patch })} />
          {result && <SkippedDays repeat={{ ...result, skipped }} onChange={setSkipped} />}
        </>
      ) : (
        <ChoiceList
          title="Repeat"
          options={usualRules(date, repeat)}
          value={repeat?.rule ?? null}
          onChange={(rule) => onChoose(rule, skipped)}
        />
      )}
    </Dialog>
  );
}
