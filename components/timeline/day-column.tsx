import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { DAY_MINUTES, minutesToClock } from '@/core/time/clock';
import type { Day } from '@/core/time/day';
import { clockChangeOn, minuteOn } from '@/core/timeline/day-clock';
import { type GridColumn, thingsNear } from '@/core/timeline/grid';
import { bandOf, heightAt, type HourAxis, minuteAt } from '@/core/timeline/hour-axis';
import { useNow, useToday, useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { openThings } from './crowd-dialog';

const CLOCK_CHANGES = { forward: 'Clocks go forward', back: 'Clocks go back: this repeats' };

interface Props {
  column: GridColumn;
  /** Among other days. */
  isSmall?: boolean;
}

export function DayColumn({ column, isSmall, children }: Props & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { day, axis, frame } = column;
  const date = useWording().date(day);
  const isToday = useToday() === day;
  return (
    <View role="group" aria-label={`Hours of ${date}`} style={[styles.column, frame]}>
      <BlankLines column={column} isSmall={isSmall} date={date} />
      {children}
      {isToday && <NowLine day={day} axis={axis} />}
    </View>
  );
}

/** A tap starts a new item on that line. A keyboard has no place on the page, so it leaves the time open. */
function BlankLines({ column, isSmall, date }: Props & { date: string }): ReactNode {
  const styles = useStyles();
  const touchedY = useRef(NaN);
  const [pressed, setPressed] = useState<number | null>(null);
  const lineMinutes = isSmall ? 60 : 30;
  const lineAt = (y: number): number | null => {
    const line = Math.floor(minuteAt(column.axis, y) / lineMinutes) * lineMinutes;
    return y >= 0 && line < DAY_MINUTES ? line : null;
  };
  const press = ({ nativeEvent: { locationY } }: GestureResponderEvent): void => {
    touchedY.current = locationY;
    setPressed(lineAt(locationY));
  };
  const write = (): void => {
    const nearlyHit = isSmall ? thingsNear(column, touchedY.current, SPACE.sm) : [];
    const line = lineAt(touchedY.current);
    if (nearlyHit.length > 0) openThings(column.day, nearlyHit);
    else openScreen('Editor', { timing: { date: column.day, start: line === null ? null : minutesToClock(line) } });
  };
  return (
    <Tappable
      aria-label={`Write on ${date}`}
      onPressIn={press}
      onPressOut={() => setPressed(null)}
      onPress={write}
      style={[StyleSheet.absoluteFill, styles.blank]}
    >
      {pressed !== null && (
        <View
          style={[styles.band, styles.pressed, bandOf(column.axis, { from: pressed, to: pressed + lineMinutes })]}
        />
      )}
    </Tappable>
  );
}

export function ClockChangeBand({ column: { day, axis } }: Props): ReactNode {
  const styles = useStyles();
  const change = clockChangeOn(day, useZone());
  if (!change) return null;
  return (
    <View style={[styles.band, styles.clockChange, bandOf(axis, change)]}>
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
  column: { position: 'absolute' },
  blank: { minWidth: 0, borderLeftWidth: SIZE.line, borderLeftColor: colors.rule },
  band: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  pressed: { borderRadius: RADIUS.mark, backgroundColor: colors.tintWash },
  clockChange: { paddingHorizontal: SPACE.sm, backgroundColor: colors.warningWash },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 9,
    height: SIZE.boldLine,
    justifyContent: 'center',
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  nowDot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
