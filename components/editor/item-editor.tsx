import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { type Editing, type EditorForm, isChanged, patchedForm, storedTimingOf } from '@/core/editor/editor-form';
import { useToday, useZone } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-plan';
import { closeScreen } from '@/services/navigation';
import { askBeforeUnload } from '@/services/page-unload';
import { shareItemAsFile } from '@/stores/calendars/share-as-file';
import { agreeToDiscard } from '@/stores/question-store';
import { deleteItem, saveEditing } from '@/stores/schedule/editing';
import { ignoringRepeats } from '@/stores/second-tap';
import { ReminderRow } from '../alerts/reminder-row';
import { TargetCalendarField } from '../calendars/target-calendar-field';
import { ShortcutButtons } from '../item/shortcut-buttons';
import { Button } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Page } from '../ui/page';
import { LinkRow } from '../ui/rows';
import { Screen } from '../ui/screen';
import { LinkField } from './detail-fields';
import { ItemFields } from './item-fields';
import { KindRow } from './kind-row';
import { LinkedNotes } from './linked-notes';
import { MessageRow } from './message-row';
import { RepeatRow } from './repeat-row';
import { useFormCheck } from './use-form-check';

const finishWith = ignoringRepeats(async (action: () => Promise<boolean>, onDone: () => void) => {
  if (await action()) onDone();
});

const offerDiscard = ignoringRepeats(async (leave: () => void) => {
  if (await agreeToDiscard()) leave();
});

export function ItemEditor({ initial }: { initial: Editing }): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const today = useToday();
  const zone = useZone();
  const [form, setForm] = useState(initial.form);
  const isFinished = useRef(false);
  const editing = { ...initial, form };
  const { item } = initial;
  const isNew = item.updatedAt === 0;

  const isUnsaved = isChanged(editing);
  usePreventRemove(isUnsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isFinished.current) leave();
    else void offerDiscard(leave);
  });
  useEffect(() => (isUnsaved ? askBeforeUnload() : undefined), [isUnsaved]);

  const change = (patch: Partial<EditorForm>): void =>
    setForm((current) => patchedForm(current, patch, settings, today));
  const { fields, passes, scrollRef, contentRef } = useFormCheck(form, change);
  const finish = (): void => {
    isFinished.current = true;
    closeScreen();
  };
  const submit = (): void => {
    Keyboard.dismiss();
    if (passes()) void finishWith(() => saveEditing(editing), finish);
  };

  return (
    <Screen
      title={isNew ? 'New item' : 'Edit item'}
      hidesUndo
      scrollRef={scrollRef}
      footer={
        <Row>
          {!isNew && <Button kind="danger" label="Delete" onPress={() => finishWith(() => deleteItem(item), finish)} />}
          <Button label="Save" onPress={submit} style={layout.fill} />
        </Row>
      }
    >
      <Column ref={contentRef} gap="pageGap">
        <Page>
          <ItemFields {...fields} itemId={item.id}>
            <ShortcutButtons details={item} />
          </ItemFields>
        </Page>
        <Page>
          <Column>
            <View>
              <ReminderRow
                item={{
                  ...item,
                  ...storedTimingOf(form, zone),
                  kind: form.kind,
                  reminderOffsetMin: form.reminderOffsetMin,
                }}
                onChange={(reminderOffsetMin) => change({ reminderOffsetMin })}
              />
              <RepeatRow {...fields} itemId={item.id} />
              <TargetCalendarField
                value={form.targetCalendarId}
                onChange={(targetCalendarId) => change({ targetCalendarId })}
              />
              <KindRow {...fields} />
            </View>
            <LinkField {...fields} />
            <LinkedNotes {...fields} />
            {!isNew && (
              <View>
                <MessageRow item={item} />
                <LinkRow
                  icon="share"
                  label="Share as a calendar file"
                  detail={isUnsaved ? 'As it was last saved' : undefined}
                  onPress={() => shareItemAsFile(item.id)}
                />
              </View>
            )}
          </Column>
        </Page>
      </Column>
    </Screen>
  );
}
