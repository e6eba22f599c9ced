import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ItemForm, type PrepLine, prepLinesOf } from '@/core/editor/item-form';
import { newId } from '@/services/ids';
import { IconButton } from '../ui/button';
import { Checkbox } from '../ui/checkbox';
import { Field, Input } from '../ui/field';
import { Row } from '../ui/layout';

interface Props {
  form: ItemForm;
  error?: string;
  canTick: boolean;
  onChange: (patch: Partial<ItemForm>) => void;
}

export function PrepField({ form, error, canTick, onChange }: Props): ReactNode {
  const change = (id: string, patch: Partial<PrepLine>): void =>
    onChange({ preps: form.preps.map((prep) => (prep.id === id ? { ...prep, ...patch } : prep)) });
  const add = (): void => onChange({ preps: prepLinesOf(form, newId), nextPrep: '' });
  return (
    <Field label="Prep" error={error}>
      {form.preps.map(({ id, text, done }, index) => (
        <Row key={id} gap="xs">
          {canTick && <Checkbox label={text} isChecked={done} onChange={(isDone) => change(id, { done: isDone })} />}
          <Input
            aria-label={`Prep task ${index + 1}`}
            value={text}
            onChangeText={(typed) => change(id, { text: typed })}
            style={styles.input}
          />
          <IconButton
            icon="trash-2"
            color="muted"
            label={`Delete prep task ${text}`}
            onPress={() => onChange({ preps: form.preps.filter((prep) => prep.id !== id) })}
          />
        </Row>
      ))}
      <Row gap="xs">
        <Input
          aria-label="New prep task"
          placeholder="To bring or do first"
          value={form.nextPrep}
          onChangeText={(nextPrep) => onChange({ nextPrep })}
          onSubmitEditing={add}
          submitBehavior="submit"
          style={styles.input}
        />
        <IconButton icon="plus" label="Add prep task" disabled={!form.nextPrep.trim()} onPress={add} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
