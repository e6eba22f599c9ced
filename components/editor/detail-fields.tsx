import type { ReactNode } from 'react';
import { webAddressOf } from '@/core/links/addresses';
import { openLink } from '@/stores/open-link';
import { IconButton } from '../ui/button';
import { Field, Input } from '../ui/field';
import { GrowingInput } from '../ui/growing-input';
import { layout, Row } from '../ui/layout';
import { errorProps, type FormProps } from './form-props';

export function LinkField(props: FormProps): ReactNode {
  const { form, onChange } = props;
  const address = webAddressOf(form.link);
  return (
    <Field label="Link" {...errorProps(props, 'link')}>
      <Row gap="xs">
        <Input
          aria-label="Link"
          placeholder="A web address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={form.link}
          onChangeText={(link) => onChange({ link })}
          style={layout.fill}
        />
        {address !== null && (
          <IconButton icon="external-link" label="Open the page" onPress={() => openLink(address)} />
        )}
      </Row>
    </Field>
  );
}

export function NotesField({ autoFocus, ...props }: FormProps & { autoFocus?: boolean }): ReactNode {
  return (
    <Field label="Notes" {...errorProps(props, 'notes')}>
      <GrowingInput
        aria-label="Notes"
        placeholder="A number or a code"
        autoFocus={autoFocus}
        value={props.form.notes}
        onChangeText={(notes) => props.onChange({ notes })}
      />
    </Field>
  );
}
