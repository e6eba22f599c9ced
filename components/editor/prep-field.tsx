import type { ReactNode } from 'react';
import { type PrepLine, prepLinesOf } from '@/core/editor/item-form';
import { newId } from '@/services/ids';
import { IconButton } from '../ui/button';
import { Checkbox } from '../ui/checkbox';
import { Field, Input } from '../ui/field';
import { GrowingInput } from '../ui/growing-input';
import { layout, Row } from '../ui/layout';
import { errorProps, type FormProps } from './form-props';

export function PrepField({ canTick, ...props }: FormProps & { canTick: boolean }): ReactNode {
  const { form, onChange } = props;
  const change = (id: string, patch: Partial<PrepLine>): void =>
    onChange({ preps: form.preps.map((prep) => (prep.id === id ? { ...prep, ...patch } : prep)) });
  const add = (): void => onChange({ preps: prepLinesOf(form, newId), nextPrep: '' });
  return (
    <Field label="Prep" {...errorProps(props, 'preps')}>
      {form.preps.map(({ id, text, done }, index) => (
        <Row key={id} gap="xs">
          {canTick && <Checkbox label={text} isChecked={done} onChange={(isDone) => change(id, { done: isDone })} />}
          <GrowingInput
            isOneLine
            aria-label={`Prep task ${index + 1}`}
            value={text}
            onChangeText={(typed) => change(id, { text: typed })}
            style={layout.fill}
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
          style={layout.fill}
        />
        <IconButton icon="plus" label="Add prep task" disabled={!form.nextPrep.trim()} onPress={add} />
      </Row>
    </Field>
  );
}
