import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import type { Day } from '@/core/time/day';
import { thingsOn } from '@/core/timeline/things';
import { useGrowingList } from '@/hooks/use-growing-list';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { scheduleItem } from '@/stores/schedule/move-item';
import { EventLine } from '../item/event-line';
import { ItemLine } from '../item/item-line';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { DraggableLine } from './draggable-line';
import { FindTimeButton, FreeSlots } from './free-slots';
import { swipeable } from './page-turner';

/** What a day holds off the hour axis. It stays in view above the hours. */
export function LooseLines({ day, width, maxHeight }: { day: Day; width: number; maxHeight: number }): ReactNode {
  const styles = useStyles();
  const things = thingsOn(useDiary(), day).filter(({ period, item }) => !period && item?.status !== 'proposal');
  const allDay = things.filter(({ item }) => item?.allDay ?? true);
  const untimed = things.flatMap(({ item }) => (item && !item.allDay ? item : []));
  const { shownCount, showMore, scrollProps } = useGrowingList(maxHeight / SIZE.target, day);
  const [unfoldedId, setUnfoldedId] = useState<string | null>(null);
  const lines = useRef<View>(null);
  const reveal = (line: View | null): void => {
    if (lines.current) line?.measureLayout(lines.current, (_, y) => scrollProps.ref.current?.scrollTo({ y }));
  };
  if (things.length === 0) return null;
  return (
    <ScrollView {...scrollProps} style={[styles.tray, swipeable, { maxHeight }]} persistentScrollbar>
      <View ref={lines} collapsable={false} style={styles.lines}>
        {allDay.slice(0, shownCount).map(({ item, event }, place) =>
          item ? (
            <DraggableLine key={place} item={item} day={day} width={width}>
              <ItemLine item={item} day={day} hasGutter={false} />
            </DraggableLine>
          ) : (
            <EventLine key={place} event={event} day={day} hasGutter={false} />
          ),
        )}
        {untimed.length > 0 && (
          <View role="group" aria-label="Not yet scheduled">
            <Text variant="capitals" color="muted" role="heading" aria-level={2} style={styles.title}>
              Not yet scheduled{untimed.length > 1 && `: ${untimed.length}`}
            </Text>
            {untimed.slice(0, Math.max(0, shownCount - allDay.length)).map((item, place) => (
              <DraggableLine key={place} item={item} day={day} width={width}>
                <UntimedLine
                  item={item}
                  isOpen={item.id === unfoldedId}
                  onToggle={(isOpen) => setUnfoldedId(isOpen ? item.id : null)}
                  onUnfold={reveal}
                />
              </DraggableLine>
            ))}
          </View>
        )}
        {things.length > shownCount && <Button kind="quiet" label="Show more" onPress={showMore} />}
      </View>
    </ScrollView>
  );
}

interface UntimedProps {
  item: Item;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
  onUnfold: (line: View | null) => void;
}

function UntimedLine({ onUnfold, ...finder }: UntimedProps): ReactNode {
  const styles = useStyles();
  const line = useRef<View>(null);
  const { item, isOpen } = finder;
  const needsTime = item.status === 'planned';
  return (
    <View ref={line} collapsable={false}>
      <ItemLine item={item} hasGutter={false} trailing={needsTime && <FindTimeButton {...finder} />}>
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
  title: { paddingTop: SPACE.sm, paddingLeft: SPACE.md - SPACE.hair },
  slots: { paddingBottom: SPACE.sm },
}));
