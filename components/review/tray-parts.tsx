import { type ReactNode, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { PreviewRow } from '@/core/capture/preview';
import { openRow } from '@/stores/capture/review-store';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RowsOwnerContext } from './contexts';
import { RowDialog } from './row-dialog';

export interface Option {
  label: string;
  isChosen: boolean;
  choose: () => void;
}

export function Options({
  label,
  options,
  role = 'radio',
}: {
  label: string;
  options: Option[];
  role?: 'radio' | 'checkbox';
}): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row wrap gap="xs" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map(({ label: name, isChosen, choose }, index) => (
          <Chip key={index} role={role} label={name} aria-checked={isChosen} isSelected={isChosen} onPress={choose} />
        ))}
      </Row>
    </Column>
  );
}

/** The ways on from a tray: every field, or an item of the plan to change instead. */
export function TrayLinks({ row, children }: { row: PreviewRow; children?: ReactNode }): ReactNode {
  const { scope } = use(RowsOwnerContext);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row wrap gap="xs" style={styles.links}>
      <Button kind="quiet" label="Edit details" onPress={() => setIsEditing(true)} />
      {children}
      {row.effect.kind === 'add' && (
        <Button kind="quiet" label="Already planned?" onPress={() => openRow(row.key, 'target', scope)} />
      )}
      {isEditing && <RowDialog row={row} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', marginHorizontal: -SPACE.sm, marginBottom: -SPACE.sm },
});
