import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type Editing, type EditorForm, hasStart, isChanged, patchedForm } from '@/core/editor/editor-form';
import { errorsIn } from '@/core/editor/item-form';
import { useSettings } from '@/hooks/use-plan';
import { closeScreen } from '@/services/navigation';
import { askBeforeUnload } from '@/services/page-unload';
import { deleteItem, saveEditing } from '@/stores/plan/editing';
import { ask } from '@/stores/question-store';
import { ignoringRepeats } from '@/stores/second-tap';
import { ReminderField } from '../alerts/reminder-field';
import { TargetCalendarField } from '../calendars/target-calendar-field';
import { ItemLink } from '../item/item-link';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Column, layout, Row } from '../ui/layout';
import { Page } from '../ui/page';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { ItemFields } from './item-fields';

const finishWith = ignoringRepeats(async (action: () => Promise<boolean>, onDone: () => void) => {
  if (!(await action())) return;
  onDone();
});

const offerDiscard = ignoringRepeats(async (leave: () => void) => {
  const answer = await ask({
    title: 'Discard your changes?',
    answers: ['Discard', 'Keep editing'],
    dangerous: 'Discard',
  });
  if (answer === 'Discard') leave();
});

export function ItemEditor({ initial }: { initial: Editing }): ReactNode {
  const navigation = useNavigation();
  const { defaultReminderMin } = useSettings();
  const [form, setForm] = useState(initial.form);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const editing = { ...initial, form };
  const { item } = initial;
  const isNew = item.updatedAt === 0;

  const isUnsaved = isChanged(editing) && !isFinished;
  usePreventRemove(isUnsaved, ({ data }) => offerDiscard(() => navigation.dispatch(data.action)));
  useEffect(() => (isUnsaved ? askBeforeUnload() : undefined), [isUnsaved]);
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  const change = (patch: Partial<EditorForm>): void =>
    setForm((current) => patchedForm(current, patch, defaultReminderMin));
  const finish = (): void => setIsFinished(true);
  const submit = (): void => {
    setShowsErrors(true);
    if (Object.keys(errorsIn(form)).length === 0) void finishWith(() => saveEditing(editing), finish);
  };

  return (
    <Screen
      title={isNew ? 'New item' : 'Edit item'}
      hidesUndo
      footer={
        <Row>
          {!isNew && <Button kind="danger" label="Delete" onPress={() => finishWith(() => deleteItem(item), finish)} />}
          <Button label="Save" onPress={submit} style={layout.fill} />
        </Row>
      }
    >
      <Page>
        <Column>
          <ItemFields form={form} onChange={change} showsErrors={showsErrors} canTickPrep />
          <ReminderField
            value={form.reminderOffsetMin}
            hasStart={hasStart(form)}
            onChange={(reminderOffsetMin) => change({ reminderOffsetMin })}
          />
          <TargetCalendarField
            value={form.targetCalendarId}
            onChange={(targetCalendarId) => change({ targetCalendarId })}
          />
          {item.link !== null && (
            <Field label="Link">
              <ItemLink link={item.link} />
            </Field>
          )}
          {item.sourceText ? (
            <Field label="From the words">
              <Text variant="pencil" color="muted" selectable>
                {item.sourceText}
              </Text>
            </Field>
          ) : null}
        </Column>
      </Page>
    </Screen>
  );
}
