import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { countOf } from '@/core/model/text';
import { restoreWhole } from '@/stores/photo/check-page';
import type { Pictured } from '@/stores/photo/pictures-store';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface ToolsProps {
  pictured: Pictured;
  onChooseLine: () => void;
  onFrame: () => void;
}

export function PictureTools({ pictured, onChooseLine, onFrame }: ToolsProps): ReactNode {
  return (
    <Row wrap gap="hair" style={styles.spread}>
      <Button kind="quiet" icon="mouse-pointer" label="Tap a line" onPress={onChooseLine} />
      {pictured.cut ? (
        <Button kind="quiet" icon="maximize" label="Use all of it" onPress={() => restoreWhole(pictured)} />
      ) : (
        <Button kind="quiet" icon="crop" label="Keep a part" onPress={onFrame} />
      )}
    </Row>
  );
}

/** Lies on the picture's corner. */
export function NextSheet({ sheet, onPress }: { sheet: number; onPress: () => void }): ReactNode {
  return (
    <Chip
      repeats
      isSelected
      label={`Page ${sheet + 1} ›`}
      aria-label={`Page ${sheet + 1}. Show the next`}
      onPress={onPress}
      style={styles.corner}
    />
  );
}

export function FramingTools({
  count,
  onKeep,
  onCancel,
}: {
  count: number;
  onKeep: () => void;
  onCancel: () => void;
}): ReactNode {
  return (
    <Row gap="xs">
      {count > 0 ? (
        <Button
          kind="secondary"
          icon="check"
          label={`Keep ${countOf(count, 'line')}`}
          onPress={onKeep}
          style={layout.fill}
        />
      ) : (
        <Text variant="small" role="status" aria-live="polite" style={layout.fill}>
          Drag across the part to keep. Its headings come along.
        </Text>
      )}
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  corner: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
});
