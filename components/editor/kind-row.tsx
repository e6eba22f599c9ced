import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { ChoiceChips } from '../ui/chip';
import { Icon } from '../ui/icon';
import { layout, Row } from '../ui/layout';
import { Line } from '../ui/page';
import { Text } from '../ui/text';
import type { FormProps } from './form-props';

const KINDS = [
  { label: 'Event', value: 'event' },
  { label: 'Task', value: 'task' },
] as const;

const MEANINGS = { event: 'Passes when it is over', task: 'Stays until you tick it' };

export function KindRow({ form, onChange }: FormProps): ReactNode {
  return (
    <Line>
      <Row wrap style={styles.row}>
        <Row gap="md" style={styles.words}>
          <Icon name={form.kind === 'task' ? 'check-square' : 'clock'} />
          <Text variant="small" color="muted" style={layout.fill}>
            {MEANINGS[form.kind]}
          </Text>
        </Row>
        <ChoiceChips isBare label="Kind" options={KINDS} value={form.kind} onChange={(kind) => onChange({ kind })} />
      </Row>
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  words: { flexGrow: 1, flexBasis: 3.5 * SIZE.target },
});
