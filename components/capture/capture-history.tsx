import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { historyOf } from '@/core/capture/history';
import { receiptOf } from '@/core/capture/receipt';
import { describeTally } from '@/core/capture/review/tally';
import { isCalendarText } from '@/core/ics/calendar-text';
import type { Capture } from '@/core/model/records';
import { oneLine, shorten } from '@/core/model/text';
import { dayOf } from '@/core/time/zone';
import { useNow, useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { reuseText, undoCapture } from '@/stores/capture/undo-capture';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout, Row } from '../ui/layout';
import { Line, Page, PageHeader } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { CaptureItems } from './capture-items';

const FIRST_COUNT = 3;
const EXCERPT_CHARS = 160;

interface Props {
  /** A capture's text is back in the box. */
  onRestored: () => void;
}

export function CaptureHistory({ onRestored }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [plan, now] = [useDeferredValue(usePlan()), useNow()];
  const captures = useMemo(() => historyOf(plan, now, showsAll ? undefined : FIRST_COUNT + 1), [plan, now, showsAll]);
  if (captures.length === 0) return null;
  return (
    <Page role="group" aria-label="Recent captures">
      <PageHeader title="Recent captures" />
      {(showsAll ? captures : captures.slice(0, FIRST_COUNT)).map((capture) => (
        <CaptureLine key={capture.id} capture={capture} onRestored={onRestored} />
      ))}
      {!showsAll && captures.length > FIRST_COUNT && (
        <Button kind="quiet" label="Show older captures" onPress={() => setShowsAll(true)} />
      )}
    </Page>
  );
}

function CaptureLine({ capture, onRestored }: Props & { capture: Capture }): ReactNode {
  const wording = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const day = dayOf(capture.createdAt, useZone());
  const { lines } = receiptOf(capture);
  const isUndone = capture.status === 'undone';
  const excerpt = isCalendarText(capture.rawText) ? 'A calendar file' : shorten(capture.rawText.trim(), EXCERPT_CHARS);
  const words = (
    <View style={layout.fill}>
      <Text variant="small" color={isUndone ? 'muted' : 'text'} numberOfLines={2}>
        {oneLine(excerpt)}
      </Text>
      <Text variant="caption" color="muted">
        {wording.day(day)}, {wording.time(capture.createdAt)} ·{' '}
        {isUndone
          ? 'Undone'
          : describeTally(
              lines.map(({ did }) => did),
              'done',
            )}
      </Text>
    </View>
  );
  const reuse = (): void => {
    reuseText(capture);
    onRestored();
  };
  if (isUndone) {
    return (
      <Line style={styles.words}>
        <Icon name="rotate-ccw" color="muted" size={SIZE.smallIcon} />
        {words}
        <Button kind="quiet" label="Reuse" aria-label="Reuse this text" onPress={reuse} />
      </Line>
    );
  }
  return (
    <Line>
      <Row>
        <Tappable
          aria-expanded={isOpen}
          accessibilityHint="Lists its items"
          onPress={() => setIsOpen(!isOpen)}
          style={[layout.fill, styles.words]}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} color="muted" size={SIZE.smallIcon} />
          {words}
        </Tappable>
        <Button
          kind="quiet"
          label="Undo"
          aria-label="Undo this capture"
          onPress={() => undoCapture(capture.id, { onUndone: onRestored })}
        />
      </Row>
      {isOpen && (
        <View style={styles.items}>
          <CaptureItems lines={lines} />
          <Button kind="quiet" icon="copy" label="Reuse this text" onPress={reuse} style={styles.reuse} />
        </View>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  items: { paddingLeft: SIZE.smallIcon + SPACE.sm },
  reuse: { alignSelf: 'flex-start', marginLeft: -SPACE.sm },
});
