import { type ReactNode, useState } from 'react';
import type { WeeklyPlan } from '@/core/model/records';
import { BLANK_PLAN, type PlanForm, planFormOf, readPlanForm } from '@/core/weekly/plan-form';
import { agreeToDiscard } from '@/stores/question-store';
import { deleteWeeklyPlan, saveWeeklyPlan } from '@/stores/schedule/weekly-plans';
import { Button } from '../ui/button';
import { TextField } from '../ui/field';
import { Column, layout, Row } from '../ui/layout';
import { Section } from '../ui/section';

interface Props {
  /** Left out for a new plan. */
  weeklyPlan?: WeeklyPlan;
  onClose: () => void;
}

export function PlanEditor({ weeklyPlan, onClose }: Props): ReactNode {
  const [asOpened] = useState(weeklyPlan);
  const initial = planFormOf(asOpened ?? BLANK_PLAN);
  const [form, setForm] = useState(initial);
  const [stage, setStage] = useState<'typing' | 'tried' | 'saving'>('typing');
  const { fields, errors } = readPlanForm(form);

  const closeAfter = async (change: () => Promise<boolean>): Promise<void> => {
    if (stage === 'saving') return;
    setStage('saving');
    if (await change()) onClose();
    else setStage('tried');
  };
  const submit = (): void => {
    if (Object.keys(errors).length > 0) setStage('tried');
    else void closeAfter(() => saveWeeklyPlan(fields, asOpened));
  };
  const cancel = async (): Promise<void> => {
    const isUnchanged = JSON.stringify(form) === JSON.stringify(initial);
    if (isUnchanged || (await agreeToDiscard())) onClose();
  };
  const field = (name: keyof PlanForm) => ({
    value: form[name],
    error: stage === 'typing' ? null : errors[name],
    onChangeText: (text: string) => setForm({ ...form, [name]: text }),
    onSubmitEditing: submit,
  });

  return (
    <Section title={weeklyPlan ? 'Edit plan' : 'New plan'}>
      <Column>
        <TextField label="Name" placeholder="Running" autoFocus={!weeklyPlan} returnKeyType="done" {...field('name')} />
        <TextField label="Sessions per week" inputMode="numeric" selectTextOnFocus {...field('sessionsPerWeek')} />
        <TextField label="Minutes per session" inputMode="numeric" selectTextOnFocus {...field('minutesPerSession')} />
        <Row wrap>
          <Button kind="secondary" label="Cancel" onPress={cancel} style={layout.grow} />
          <Button label="Save" onPress={submit} style={layout.grow} />
        </Row>
        {weeklyPlan && (
          <Button
            kind="danger"
            icon="trash-2"
            label="Delete plan"
            onPress={() => closeAfter(() => deleteWeeklyPlan(weeklyPlan))}
          />
        )}
      </Column>
    </Section>
  );
}
