import { type ReactNode, useState } from 'react';
import type { RowEdit } from '@/core/capture/row-edit';
import type { PreviewRow } from '@/core/capture/preview';
import { errorsIn, fieldsOf, formOf, type ItemForm, prepLinesOf } from '@/core/editor/item-form';
import { changedFields } from '@/core/model/changed-fields';
import { newId } from '@/services/ids';
import { editRow } from '@/stores/capture/draft-store';
import { ItemFields } from '../editor/item-fields';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { layout, Row } from '../ui/layout';

function readFieldsOf(form: ItemForm): RowEdit['patch'] {
  return { ...fieldsOf(form), prep: prepLinesOf(form, newId).map(({ text }) => text) };
}

export function RowDialog({ row: { item, anchor }, onClose }: { row: PreviewRow; onClose: () => void }): ReactNode {
  const [opened] = useState(() =>
    formOf(
      item,
      item.prep.map((text) => ({ id: newId(), text, done: false })),
    ),
  );
  const [form, setForm] = useState(opened);
  const [showsErrors, setShowsErrors] = useState(false);

  const submit = (): void => {
    setShowsErrors(true);
    if (Object.keys(errorsIn(form)).length > 0) return;
    const patch = changedFields(readFieldsOf(opened), readFieldsOf(form));
    const isMoved = 'date' in patch || 'start' in patch;
    editRow(anchor, { patch: isMoved ? { ...patch, doubts: [], timeWords: null } : patch });
    onClose();
  };

  return (
    <Dialog
      title="Change item"
      onClose={onClose}
      actions={
        <Row>
          <Button kind="secondary" label="Cancel" onPress={onClose} style={layout.fill} />
          <Button label="Done" onPress={submit} style={layout.fill} />
        </Row>
      }
    >
      <ItemFields
        form={form}
        showsErrors={showsErrors}
        onChange={(patch) => setForm((current) => ({ ...current, ...patch }))}
      />
    </Dialog>
  );
}
