import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import { periodOf } from '@/core/schedule/period';
import type { Day } from '@/core/time/day';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { scheduleItem } from '@/stores/plan/move-item';
import { EventLine } from '../item/event-line';
import { ItemLine } from '../item/item-line';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { FindTimeButton, FreeSlots } from './free-slots';
import { swipeable } from './page-turner';

/** A long pasted list would otherwise hold up the page turn. */
const FIRST_LINES = 20;

/** What a day holds off the hour axis. It stays in view above the hours. */
export function LooseLines({ day }: { day: Day }): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const events = diary.eventsOn(day).filter(({ allDay }) => allDay);
  const planned = diary.itemsOn(day).filter((item) => item.status !== 'proposal' && !periodOf(item));
  const untimed = planned.filter(({ allDay }) => !allDay);
  const [shownCount, setShownCount] = useState(FIRST_LINES);
  const tray = useRef<ScrollView>(null);
  const lines = useRef<View>(null);
  const reveal = (line: View | null): void => {
    if (lines.current) line?.measureLayout(lines.current, (_, y) => tray.current?.scrollTo({ y }));
  };
  if (planned.length + events.length === 0) return null;
  return (
    <ScrollView ref={tray} style={[styles.tray, swipeable]} persistentScrollbar>
      <View ref={lines} collapsable={false} style={styles.lines}>
        {events.map((event) => (
          <EventLine key={event.key} event={event} day={day} hasGutter={false} />
        ))}
        {planned
          .filter(({ allDay }) => allDay)
          .map((item) => (
            <ItemLine key={item.id} item={item} day={day} hasGutter={false} />
          ))}
        {untimed.length > 0 && (
          <View role="group" aria-label="Not yet scheduled">
            <View style={styles.title}>
              <Text variant="capitals" color="muted" role="heading" aria-level={2}>
                Not yet scheduled
              </Text>
              {untimed.length > 1 && (
                <Text variant="capitals" color="tint">
                  {untimed.length}
                </Text>
              )}
            </View>
            {untimed.slice(0, shownCount).map((item) => (
              <UntimedLine key={item.id} item={item} onUnfold={reveal} />
            ))}
            {untimed.length > shownCount && (
              <Button kind="quiet" label="Show more" onPress={() => setShownCount(shownCount * 2)} />
            )}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

function UntimedLine({ item, onUnfold }: { item: Item; onUnfold: (line: View | null) => void }): ReactNode {
  const styles = useStyles();
  const line = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const needsTime = item.status === 'planned';
  const findTime = needsTime && <FindTimeButton item={item} isOpen={isOpen} onToggle={setIsOpen} />;
  return (
    <View ref={line} collapsable={false}>
      <ItemLine item={item} hasGutter={false} trailing={findTime}>
        {needsTime && isOpen && (
          <View style={styles.slots} onLayout={() => onUnfold(line.current)}>
            <FreeSlots item={item} onPick={(start) => scheduleItem(item, start)} />
          </View>
        )}
      </ItemLine>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tray: { borderBottomWidth: SIZE.line, borderBottomColor: colors.border },
  // The tray's own border stands in for the last line's.
  lines: { paddingLeft: SPACE.hair, paddingRight: SPACE.md, marginBottom: -SIZE.line },
  title: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.sm, paddingLeft: SPACE.md - SPACE.hair },
  slots: { paddingLeft: SIZE.target, paddingBottom: SPACE.sm },
}));
