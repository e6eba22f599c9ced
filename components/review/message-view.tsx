import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Preview } from '@/core/capture/preview';
import { marksOf } from '@/core/capture/review/message-marks';
import { useToday } from '@/hooks/use-clock';
import { editRow, makeItemOf } from '@/stores/capture/draft-store';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { MarkedText } from '../ui/marked-text';
import { Text } from '../ui/text';

const CHARS_AT_A_TIME = 12_000;

export function MessageView({ preview }: { preview: Preview }): ReactNode {
  const [count, setCount] = useState(CHARS_AT_A_TIME);
  const { text } = preview.draft;
  const { used, unused } = marksOf(preview, useToday());
  const actions = unused.map((time) => ({
    start: time.start,
    end: time.end,
    label: `Make an item of ${text.slice(time.start, time.end)}`,
    onPress: () =>
      'row' in time ? editRow(time.row.anchor, { included: true }) : makeItemOf(time.pick.span, time.pick.time),
  }));
  return (
    <Column gap="sm" style={styles.sheet}>
      <Text variant="caption" color="muted">
        Highlighted words are in your items.{actions.length > 0 && ' Tap an underlined date to add it too.'}
      </Text>
      <MarkedText text={text.slice(0, count)} marks={[...used, ...actions]} isRoomy />
      {text.length > count && (
        <Button kind="quiet" label="Show more of the message" onPress={() => setCount(count + CHARS_AT_A_TIME)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ sheet: { paddingVertical: SPACE.sm } });
