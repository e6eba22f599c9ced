import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { minutesToClock } from '@/core/time/clock';
import { type Frame, type GridColumn, type PlacedBar, type PlacedBlock, thingsNear } from '@/core/timeline/grid';
import { shortClock } from '@/core/timeline/small-print';
import { useWording } from '@/hooks/use-clock';
import { useTheme } from '@/hooks/use-theme';
import { Tappable } from '../ui/tappable';
import { openThings } from './crowd-dialog';
import { WEEK } from './sizes';
import { fitted, SmallPrint } from './small-print';
import { useLook } from './use-look';

const apart = ({ left, top, width, height }: Frame): Frame => ({
  left: left + SIZE.line,
  top: top + SIZE.line,
  width: width - SPACE.hair,
  height: Math.max(SIZE.boldLine, height - SIZE.line),
});

/** Too small to aim at, so a tap brings up whatever else is under the finger too. */
export function WeekBlock({
  block: { things, frame, lane, from, startMinute },
  column,
}: {
  block: PlacedBlock;
  column: GridColumn;
}): ReactNode {
  const { textScale } = useTheme();
  const look = useLook(things);
  const wording = useWording();
  // In a folded night, its place says nothing of its time.
  const time = startMinute > from && things.length === 1 ? `${shortClock(minutesToClock(startMinute), wording)} ` : '';
  const title = things.length === 1 ? time + things[0].title : `+${things.length}`;
  const lineHeight = TYPE.tiny.lineHeight * textScale;
  const isOneLine = frame.height < 1.5 * lineHeight;
  const hasTitle = frame.height >= TYPE.tiny.fontSize * textScale;
  const open = (): void => {
    const reach = Math.max(WEEK.reach, frame.height / 2 - SIZE.line);
    openThings(column.day, thingsNear(column, frame.top + frame.height / 2, reach));
  };
  return (
    <Tappable
      {...look.spoken}
      aria-label={time + look.spoken['aria-label']}
      onPress={open}
      style={[
        look.box,
        styles.block,
        isOneLine && styles.centred,
        { ...apart(frame), minHeight: hasTitle ? lineHeight : 0, zIndex: lane },
      ]}
    >
      {hasTitle && (
        <SmallPrint
          {...fitted(title, TYPE.tiny, (frame.width - SPACE.xs) / textScale, frame.height / textScale, look.words)}
        />
      )}
    </Tappable>
  );
}

/** A span shows its first and last times at its ends, and is cut square where it runs on into another week. */
export function WeekBar({ bar: { things, nearby, frame, firstDay, lastDay } }: { bar: PlacedBar }): ReactNode {
  const wording = useWording();
  const look = useLook(things);
  const only = things.length === 1 ? things[0] : undefined;
  const { date, span } = only?.item ?? {};
  const [begins, ends] = [!span || date === firstDay, !span || span.lastDay === lastDay];
  const title = only?.title ?? `+${things.length}`;
  const hasRoom = firstDay !== lastDay;
  return (
    <View
      style={[look.box, styles.block, styles.bar, !begins && styles.cutBefore, !ends && styles.cutAfter, apart(frame)]}
    >
      {hasRoom && begins && span?.arrival && (
        <SmallPrint aria-hidden color="muted">
          {shortClock(span.arrival, wording)}
        </SmallPrint>
      )}
      <View style={styles.clip}>
        <SmallPrint aria-hidden {...fitted(title, TYPE.tiny, frame.width, 0, look.words)} />
      </View>
      {hasRoom && ends && span?.leaving && (
        <SmallPrint aria-hidden color="muted">
          {shortClock(span.leaving, wording)}{' '}
        </SmallPrint>
      )}
      <Tappable
        {...look.spoken}
        onPress={() => openThings(firstDay, nearby)}
        style={[StyleSheet.absoluteFill, styles.block]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 0, minHeight: 0, justifyContent: 'flex-start', paddingLeft: SIZE.line, borderRadius: SPACE.hair },
  centred: { justifyContent: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  clip: { flex: 1, overflow: 'hidden' },
  cutBefore: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cutAfter: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
