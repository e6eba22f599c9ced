import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type Day, dayToDate } from '@/core/time/day';
import { useToday } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { showDay } from '@/stores/timeline-store';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { WEEK } from './sizes';
import { SmallPrint } from './small-print';

interface MarkProps {
  day: Day;
  /** The day that the diary is open at. */
  isChosen: boolean;
  isDropTarget?: boolean;
}

/** A day's number. The open day's is filled, and today's is ringed. */
export function DateMark({ day, isChosen, isDropTarget }: MarkProps): ReactNode {
  const styles = useStyles();
  const isToday = useToday() === day;
  return (
    <View style={[styles.mark, isToday && styles.today, isDropTarget && styles.target, isChosen && styles.chosen]}>
      <Text variant="label" color={isChosen ? 'onTint' : 'text'} maxFontSizeMultiplier={WEEK.maxGrowth}>
        {Number(day.slice(-2))}
      </Text>
    </View>
  );
}

/** A weekday over its number, or where `isLow`, beside it. It opens that day. */
export function DateButton({ isLow, ...mark }: MarkProps & { isLow?: boolean }): ReactNode {
  const styles = useStyles();
  const { day, isChosen } = mark;
  const isToday = useToday() === day;
  const name = format(dayToDate(day), 'EEE d');
  return (
    <Tappable
      aria-label={`Open ${isToday ? 'today, ' : ''}${name}`}
      onPress={() => showDay(day)}
      style={[styles.button, isLow && styles.low]}
    >
      {isLow ? (
        <View style={[styles.mark, styles.lowMark, isToday && styles.today, isChosen && styles.chosen]}>
          <SmallPrint color={isChosen ? 'onTint' : 'text'} numberOfLines={1}>
            {name}
          </SmallPrint>
        </View>
      ) : (
        <>
          <SmallPrint color="muted">{name.slice(0, 3)}</SmallPrint>
          <DateMark {...mark} />
        </>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  button: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: SPACE.hair },
  low: { minHeight: 0 },
  mark: {
    minWidth: SIZE.largeIcon * textScale,
    minHeight: SIZE.largeIcon * textScale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
    borderColor: colors.page,
  },
  lowMark: { alignSelf: 'stretch', minHeight: 0, paddingVertical: SPACE.hair },
  today: { borderColor: colors.accent },
  target: { borderStyle: 'dashed', borderColor: colors.tint },
  chosen: { borderColor: colors.tint, backgroundColor: colors.tint },
}));
