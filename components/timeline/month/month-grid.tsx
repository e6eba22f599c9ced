import { format } from 'date-fns/format';
import { lazy, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { SIZE, SPACE } from '@/constants/theme';
import { type Day, daysFrom, dayToDate, mondayOf } from '@/core/time/day';
import { loadOn } from '@/core/timeline/load';
import { useToday, useWording } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { showDay, useTimelineStore } from '@/stores/timeline-store';
import { layout } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { DateMark } from '../date-button';
import { WEEK } from '../sizes';
import { loadCalendar } from './load-calendar';
import { LoadDots, LOADS } from './load-dots';

const Calendar = lazy(async () => ({ default: (await loadCalendar()).Calendar }));

const MONDAY = 1;

export function MonthGrid({ month }: { month: Day }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const theme = { calendarBackground: colors.page, 'stylesheet.calendar.main': { container: {}, week: styles.week } };
  return (
    <Calendar
      // It reads its theme only once.
      key={scheme}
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
          maxFontSizeMultiplier={WEEK.maxGrowth}
          style={[layout.fill, styles.weekday]}
        >
          {format(dayToDate(day), 'EEE')}
        </Text>
      ))}
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  return date && <MonthDay day={date.dateString} />;
}

function MonthDay({ day }: { day: Day }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const load = loadOn(useDiary(), day);
  const isToday = useToday() === day;
  const isChosen = useTimelineStore((state) => (state.day ? state.day === day : isToday));
  const label = [wording.date(day), isToday && 'today', load ? `${LOADS[load].name} day` : 'nothing planned'];
  return (
    <Tappable aria-label={label.filter(Boolean).join(', ')} onPress={() => showDay(day)} style={styles.day}>
      <DateMark day={day} isChosen={isChosen} />
      <LoadDots load={load} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', borderBottomWidth: SIZE.line, borderBottomColor: colors.rule },
  weekday: { paddingVertical: SPACE.sm, textAlign: 'center' },
  day: { alignSelf: 'stretch', alignItems: 'center', gap: SPACE.hair, paddingTop: SPACE.hair, paddingBottom: SPACE.xs },
}));
