import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { RowPatch } from '@/core/capture/draft/row-edit';
import type { PreviewRow } from '@/core/capture/preview';
import { fieldsOf, formOf, type ItemForm, prepLinesOf } from '@/core/editor/item-form';
import { changedFields } from '@/core/model/changed-fields';
import { newId } from '@/services/ids';
import { LinkField, NotesField } from '../editor/detail-fields';
import { ItemFields } from '../editor/item-fields';
import { KindRow } from '../editor/kind-row';
import { RepeatRow } from '../editor/repeat-row';
import { useFormCheck } from '../editor/use-form-check';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Column, layout, Row } from '../ui/layout';
import { useRowEditor } from './contexts';

function readFieldsOf(form: ItemForm): RowPatch {
  return { ...fieldsOf(form), prep: prepLinesOf(form, newId).map(({ text }) => text) };
}

/** Every field of a row, as in the editor. */
export function RowDialog({ row, onClose }: { row: PreviewRow; onClose: () => void }): ReactNode {
  const { item, effect } = row;
  const edit = useRowEditor(row);
  const [opened] = useState(() =>
    formOf(
      item,
      item.prep.map((text) => ({ id: newId(), text, done: false })),
    ),
  );
  const [form, setForm] = useState(opened);

  const onChange = (patch: Partial<ItemForm>): void => setForm((current) => ({ ...current, ...patch }));
  const { fields, passes, scrollRef, contentRef } = useFormCheck(form, onChange);
  const submit = (): void => {
    if (!passes()) return;
    const patch = changedFields(readFieldsOf(opened), readFieldsOf(form));
    const isMoved = 'date' in patch || 'start' in patch;
    edit({ included: true, patch: isMoved ? { ...patch, doubts: [], timeWords: null } : patch });
    onClose();
  };
  return (
    <Dialog
      title="Change item"
      onClose={onClose}
      scrollRef={scrollRef}
      actions={
        <Row>
          <Button kind="secondary" label="Cancel" onPress={onClose} style={layout.fill} />
          <Button label="Done" onPress={submit} style={layout.fill} />
        </Row>
      }
    >
      <Column ref={contentRef}>
        <ItemFields {...fields} />
        <View>
          {effect.kind === 'add' && <RepeatRow {...fields} />}
          <KindRow {...fields} />
        </View>
        <LinkField {...fields} />
        <NotesField {...fields} />
      </Column>
    </Dialog>
  );
}
