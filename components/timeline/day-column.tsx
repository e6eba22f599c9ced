import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type ClockChange, minuteOn } from '@/core/timeline/day-layout';
import type { GridColumn } from '@/core/timeline/grid';
import { heightAt, type HourAxis, minuteAt } from '@/core/timeline/hour-axis';
import { DAY_MINUTES, minutesToClock } from '@/core/time/clock';
import type { Day } from '@/core/time/day';
import { useNow, useToday, useWording, useZone } from '@/hooks/use-clock';
import { themedStyles, useTextGrowth } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { Text } from '../ui/text';
import type { BlockProps } from './block-parts';
import { EventBlock, ItemBlock } from './blocks';
import { GRID } from './sizes';

const CLOCK_CHANGES = { forward: 'Clocks go forward', back: 'Clocks go back: this repeats' };

const between = (axis: HourAxis, from: number, to: number): { top: number; height: number } => ({
  top: heightAt(axis, from),
  height: heightAt(axis, to) - heightAt(axis, from),
});

interface Props extends Pick<BlockProps, 'scrolled'> {
  column: GridColumn;
  axis: HourAxis;
  /** The day has a page to itself. */
  isAlone: boolean;
}

export function DayColumn({ column, axis, isAlone, scrolled }: Props): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { day, left, width, blocks, clockChange } = column;
  const isToday = useToday() === day;
  const roomyWidth = GRID.roomyBlock * useTextGrowth();
  return (
    <View role="group" aria-label={`Hours of ${wording.date(day)}`} style={[styles.column, { left, width }]}>
      <BlankLines day={day} axis={axis} lineMinutes={isAlone ? 30 : 60} />
      {clockChange && <ClockChangeBand change={clockChange} axis={axis} />}
      {blocks.map((block) => {
        const props = { block, scrolled, isRoomy: isAlone && block.frame.width >= roomyWidth };
        return 'item' in block ? (
          <ItemBlock key={block.key} {...props} item={block.item} />
        ) : (
          <EventBlock key={block.key} {...props} event={block.event} />
        );
      })}
      {isToday && <NowLine day={day} axis={axis} />}
    </View>
  );
}

/** A tap starts a new item on that line. A keyboard has no place on the page, so it leaves the time open. */
function BlankLines({ day, axis, lineMinutes }: { day: Day; axis: HourAxis; lineMinutes: number }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const touched = useRef<number | null>(null);
  const [pressed, setPressed] = useState<number | null>(null);
  const press = ({ nativeEvent }: GestureResponderEvent): void => {
    const line = Math.floor(minuteAt(axis, nativeEvent.locationY) / lineMinutes) * lineMinutes;
    touched.current = line >= 0 && line < DAY_MINUTES ? line : null;
    setPressed(touched.current);
  };
  const write = (): void => {
    const start = touched.current === null ? null : minutesToClock(touched.current);
    openScreen('Editor', { timing: { date: day, start } });
  };
  return (
    <Pressable
      role="button"
      aria-label={`Write on ${wording.date(day)}`}
      onPressIn={press}
      onPressOut={() => setPressed(null)}
      onPress={write}
      style={[StyleSheet.absoluteFill, styles.blank]}
    >
      {pressed !== null && (
        <View style={[styles.band, styles.pressed, between(axis, pressed, pressed + lineMinutes)]}>
          <Text variant="caption" color="tint">
            + {wording.clock(minutesToClock(pressed))}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

function ClockChangeBand({ change, axis }: { change: ClockChange; axis: HourAxis }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.band, styles.clockChange, between(axis, change.from, change.to)]}>
      <Text variant="caption" color="warning">
        {CLOCK_CHANGES[change.kind]}
      </Text>
    </View>
  );
}

function NowLine({ day, axis }: { day: Day; axis: HourAxis }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const now = useNow();
  const top = heightAt(axis, minuteOn(day, now, useZone()));
  return (
    <View accessible role="img" aria-label={`Now, ${wording.time(now)}`} style={[styles.now, { top }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  blank: { borderLeftWidth: SIZE.line, borderLeftColor: colors.rule },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  pressed: { borderRadius: RADIUS.mark, backgroundColor: colors.tintWash },
  clockChange: { justifyContent: 'flex-start', paddingTop: SPACE.hair, backgroundColor: colors.warningWash },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SIZE.boldLine,
    justifyContent: 'center',
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  nowDot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
