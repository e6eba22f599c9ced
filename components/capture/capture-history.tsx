import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { historyOf } from '@/core/capture/history';
import type { Capture } from '@/core/model/records';
import { countOf, oneLine, shorten } from '@/core/model/text';
import { dayOf } from '@/core/time/zone';
import { useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { restoreText, undoCapture } from '@/stores/capture/undo-capture';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { Line, Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';

const FIRST_COUNT = 3;
const EXCERPT_CHARS = 160;

export function CaptureHistory(): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const captures = historyOf(usePlan());
  if (captures.length === 0) return null;
  const undoable = captures.find(({ status }) => status === 'succeeded');
  return (
    <Page>
      <PageHeader title="Recent captures" />
      {(showsAll ? captures : captures.slice(0, FIRST_COUNT)).map((capture) => (
        <CaptureLine key={capture.id} capture={capture} canUndo={capture === undoable} />
      ))}
      {!showsAll && captures.length > FIRST_COUNT && (
        <Button kind="quiet" label="Show older captures" onPress={() => setShowsAll(true)} />
      )}
    </Page>
  );
}

function CaptureLine({ capture, canUndo }: { capture: Capture; canUndo: boolean }): ReactNode {
  const wording = useWording();
  const day = dayOf(capture.createdAt, useZone());
  const outcome = capture.status === 'undone' ? 'undone' : countOf(capture.itemIds.length, 'item');
  return (
    <Line style={styles.line}>
      <View style={layout.fill}>
        <Text variant="small" numberOfLines={2}>
          {oneLine(shorten(capture.rawText.trim(), EXCERPT_CHARS))}
        </Text>
        <Text variant="caption" color="muted">
          {wording.day(day)}, {wording.time(capture.createdAt)} · {outcome}
        </Text>
      </View>
      {canUndo ? (
        <Button
          kind="quiet"
          icon="rotate-ccw"
          label="Undo"
          aria-label="Undo this capture"
          onPress={() => undoCapture(capture.id)}
        />
      ) : (
        <Button kind="quiet" label="Reuse" aria-label="Reuse this text" onPress={() => restoreText(capture)} />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
