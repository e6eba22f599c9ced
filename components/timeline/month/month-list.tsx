import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { type Day, dayToDate } from '@/core/time/day';
import { type OneOff, oneOffsIn } from '@/core/timeline/month-list';
import { daysShown, monthFrom } from '@/core/timeline/views';
import { useToday, useWording } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { useTextGrowth } from '@/hooks/use-theme';
import { Button } from '../../ui/button';
import { layout, Row } from '../../ui/layout';
import { Line } from '../../ui/page';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { openThings } from '../crowd-dialog';

interface Props {
  month: Day;
  shownCount: number;
  showMore: () => void;
}

/** The month's one-off events and deadlines. In this month, the events that are over wait behind a button. */
export function MonthList({ month, shownCount, showMore }: Props): ReactNode {
  const today = useToday();
  const [wantsPast, setWantsPast] = useState(false);
  const showsPast = wantsPast || month !== monthFrom(today);
  const all = oneOffsIn(useDiary(), daysShown('month', month, 1));
  const listed = all.filter(({ lastDay, item }) => showsPast || lastDay >= today || item?.kind === 'task');
  return (
    <View role="group" aria-label="Events and deadlines" style={styles.list}>
      {all.length === 0 && (
        <Text variant="small" color="muted" style={styles.empty}>
          No one-off events or deadlines. Tap a day to write on it.
        </Text>
      )}
      {listed.slice(0, shownCount).map((oneOff, index) => (
        <OneOffLine key={index} oneOff={oneOff} opensDay={oneOff.day !== listed[index - 1]?.day} />
      ))}
      {listed.length > shownCount && <Button kind="quiet" label="Show more" onPress={showMore} />}
      {listed.length < all.length && (
        <Button kind="quiet" label={`Show ${all.length - listed.length} earlier`} onPress={() => setWantsPast(true)} />
      )}
    </View>
  );
}

function OneOffLine({ oneOff, opensDay }: { oneOff: OneOff; opensDay: boolean }): ReactNode {
  const wording = useWording();
  const width = SIZE.timeGutter * useTextGrowth();
  const { day, title, period, item } = oneOff;
  const date = format(dayToDate(day), 'EEE d');
  const lastDay = item?.span?.lastDay ?? oneOff.lastDay;
  const when = period ? wording.time(period.start) : lastDay > day && `to ${wording.date(lastDay)}`;
  const detail = item?.kind === 'task' && !item.span ? ['Due', when].filter(Boolean).join(' ') : when;
  return (
    <Line>
      <Tappable
        aria-label={[date, title, detail].filter(Boolean).join(', ')}
        onPress={() => openThings(day, [oneOff])}
        style={layout.row}
      >
        <Text variant="label" color="muted" style={{ width }}>
          {opensDay && date}
        </Text>
        <Row wrap gap="hair" style={styles.words}>
          <Text color={item ? 'text' : 'muted'} numberOfLines={2} style={layout.shrink}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </Row>
      </Tappable>
    </Line>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  empty: { padding: SPACE.xl, textAlign: 'center' },
  words: { flex: 1, justifyContent: 'space-between', paddingVertical: SPACE.xs },
});
