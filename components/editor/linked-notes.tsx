import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { linksIn } from '@/core/links/text-links';
import { openLink } from '@/stores/open-link';
import { IconButton } from '../ui/button';
import { Field } from '../ui/field';
import { layout, Row } from '../ui/layout';
import { MarkedText } from '../ui/marked-text';
import { NotesField } from './detail-fields';
import type { FormProps } from './form-props';

/** Notes open for reading, with their links live, and become a field when the user asks to edit them. */
export function LinkedNotes(props: FormProps): ReactNode {
  const { notes } = props.form;
  const [mode, setMode] = useState<'blank' | 'reading' | 'editing'>(notes ? 'reading' : 'blank');
  if (mode !== 'reading') return <NotesField {...props} autoFocus={mode === 'editing'} />;
  const marks = linksIn(notes).map((link) => ({ ...link, onPress: () => openLink(link.address) }));
  return (
    <Row gap="xs" style={styles.row}>
      <Field label="Notes" style={layout.fill}>
        <MarkedText text={notes} marks={marks} />
      </Field>
      <IconButton icon="edit-2" label="Edit notes" onPress={() => setMode('editing')} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
