import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cancelAttempt } from '@/stores/shares/progress-store';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

export function ReadingLine({ shareId, noun }: { shareId: string; noun: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row>
      <ActivityIndicator color={colors.tint} aria-hidden />
      <Text variant="label" role="status" aria-live="polite" style={layout.fill}>
        Reading the {noun}…
      </Text>
      <Button kind="quiet" label="Cancel" onPress={() => cancelAttempt(shareId)} />
    </Row>
  );
}
