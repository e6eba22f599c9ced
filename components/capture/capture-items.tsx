import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { slotOf } from '@/core/capture/read-item';
import type { ReceiptLine } from '@/core/capture/receipt';
import { describeMove, describeSlot } from '@/core/capture/review/describe-row';
import { nearestOccurrence } from '@/core/series/nearest-occurrence';
import { useToday, useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { openScreen } from '@/services/navigation';
import { ListInParts } from '../ui/list-in-parts';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

const LINES_AT_A_TIME = 20;

function ItemOfCapture({ line }: { line: ReceiptLine }): ReactNode {
  const [wording, zone] = [useWording(), useZone()];
  const item = nearestOccurrence(usePlan(), line.itemId, useToday());
  if (line.did === 'remove' || !item) {
    return (
      <View style={styles.line}>
        {line.did !== 'add' && (
          <Text color="muted" style={styles.struck}>
            {line.title}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {line.did === 'remove'
            ? `Removed${line.reach === 'following' ? ' from' : ','} ${describeSlot(line.was, wording)}`
            : 'An item that has been deleted since'}
        </Text>
      </View>
    );
  }
  const slot = slotOf(item, zone);
  const isMoved = line.did === 'update' && (line.was.date !== slot.date || line.was.start !== slot.start);
  return (
    <Tappable onPress={() => openScreen('Editor', { itemId: item.id })} style={styles.line}>
      <Text>{item.title}</Text>
      <Text variant="caption" color="muted">
        {isMoved
          ? describeMove(line.was, slot, line.reach, wording)
          : `${line.did === 'add' ? '' : 'Updated, '}${describeSlot(slot, wording)}`}
      </Text>
    </Tappable>
  );
}

/** What a capture added, changed and removed, as each is now. */
export function CaptureItems({ lines }: { lines: ReceiptLine[] }): ReactNode {
  return (
    <ListInParts values={lines} atATime={LINES_AT_A_TIME} noun="items">
      {(line, index) => <ItemOfCapture key={index} line={line} />}
    </ListInParts>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
});
