import { format } from 'date-fns/format';
import { lazy, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { loadOn } from '@/core/timeline/load';
import { type Day, daysFrom, dayToDate, mondayOf } from '@/core/time/day';
import { useToday, useWording } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { showDay } from '@/stores/timeline-store';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { loadCalendar } from './load-calendar';
import { LoadDots, LOADS } from './load-dots';

const Calendar = lazy(async () => ({ default: (await loadCalendar()).Calendar }));

const MONDAY = 1;
/** Below this window height, six weeks fit only when their rows are tight. */
const SHORT_WINDOW = 800;
/** Seven days share the width, so their text grows only so far. */
const MAX_TEXT_GROWTH = 1.3;

export function MonthGrid({ month }: { month: Day }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const theme = { calendarBackground: colors.page, 'stylesheet.calendar.main': { container: {}, week: styles.week } };
  return (
    <Calendar
      // It reads its theme and month only once.
      key={scheme + month}
      initialDate={month}
      firstDay={MONDAY}
      hideExtraDays
      theme={theme}
      customHeader={Weekdays}
      dayComponent={CalendarDay}
    />
  );
}

function Weekdays(): ReactNode {
  const styles = useStyles();
  const week = daysFrom(mondayOf(useToday()), 7);
  return (
    <View aria-hidden style={styles.week}>
      {week.map((day) => (
        <Text
          key={day}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_TEXT_GROWTH}
          style={[layout.fill, styles.weekday]}
        >
          {format(dayToDate(day), 'EEE')}
        </Text>
      ))}
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  return date && <MonthDay day={date.dateString} number={date.day} />;
}

function MonthDay({ day, number }: { day: Day; number: number }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const load = loadOn(useDiary(), day);
  const isToday = useToday() === day;
  const isAiry = useWindowDimensions().height >= SHORT_WINDOW;
  const label = [wording.date(day), isToday && 'today', load ? `${LOADS[load].name} day` : 'nothing planned'];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => showDay(day)}
      style={[styles.day, isAiry && styles.airy]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant={isToday ? 'strong' : 'body'}
          color={isToday ? 'onTint' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_GROWTH}
        >
          {number}
        </Text>
      </View>
      <LoadDots load={load} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', borderBottomWidth: SIZE.line, borderBottomColor: colors.rule },
  weekday: { paddingVertical: SPACE.sm, textAlign: 'center' },
  day: { alignSelf: 'stretch', alignItems: 'center', gap: SPACE.hair, paddingTop: SPACE.hair, paddingBottom: SPACE.xs },
  airy: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  number: {
    minWidth: SPACE.xxl,
    minHeight: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  today: { backgroundColor: colors.tint },
}));
