import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { dayOfItem } from '@/core/model/item';
import { compareDays } from '@/core/time/day';
import { describeMinutes } from '@/core/time/time-wording';
import { describeTimeOf } from '@/core/timeline/describe-when';
import type { PlanWeek } from '@/core/weekly/plan-week';
import { useWording, useZone } from '@/hooks/use-clock';
import { openTab } from '@/services/navigation';
import { tickItem } from '@/stores/plan/ticks';
import { removeSession } from '@/stores/schedule/weekly-plans';
import { IconButton } from '../ui/button';
import { Checkbox } from '../ui/checkbox';
import { layout } from '../ui/layout';
import { Line } from '../ui/page';
import { Text } from '../ui/text';

/** The week's logged and planned sessions, by day. Unticking one takes it out of the count. */
export function SessionLines({ week: { sessions, items } }: { week: PlanWeek }): ReactNode {
  const wording = useWording();
  const zone = useZone();
  const inked = items.filter(({ status }) => status !== 'proposal');
  const lines = [
    ...sessions
      .filter(({ itemId }) => !inked.some(({ id }) => id === itemId))
      .map(({ id, date, minutes }) => ({
        id,
        day: date,
        detail: describeMinutes(minutes),
        isDone: true,
        isItem: false,
      })),
    ...inked.map((item) => ({
      id: item.id,
      day: dayOfItem(item, zone),
      detail: describeTimeOf(item, wording),
      isDone: item.status === 'done',
      isItem: true,
    })),
  ].sort((left, right) => compareDays(left.day, right.day));
  if (lines.length === 0) return null;
  return (
    <View>
      {lines.map(({ id, day, detail, isDone, isItem }) => (
        <Line key={id}>
          <View style={[layout.row, styles.flush]}>
            <Checkbox
              label={`Done: ${wording.date(day)}, ${detail}`}
              isChecked={isDone}
              onChange={(isChecked) => (isItem ? tickItem(id, isChecked) : removeSession(id))}
            />
            <View style={styles.words}>
              <Text>{wording.date(day)}</Text>
              <Text color="muted">{detail}</Text>
            </View>
            {isItem && (
              <IconButton
                icon="chevron-right"
                color="muted"
                label={`Open ${wording.date(day)}`}
                onPress={() => openTab('Timeline', { day })}
              />
            )}
          </View>
        </Line>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets are wider than their marks, which line up with the page's margins.
  flush: { marginHorizontal: -(SPACE.sm + SPACE.hair) },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
