import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import type { DiaryEvent } from '@/core/schedule/diary';
import { themedStyles } from '@/hooks/use-theme';
import { scheduleItem } from '@/stores/move-item';
import { ItemLine } from '../item/item-line';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Line } from '../ui/page';
import { Text } from '../ui/text';
import { FreeSlots } from './free-slots';

/** What a day holds off the hour axis. It stays in view above the hours. */
export function LooseLines({ items, events }: { items: Item[]; events: DiaryEvent[] }): ReactNode {
  const styles = useStyles();
  const planned = items.filter(({ status }) => status !== 'proposal');
  const untimed = planned.filter(({ allDay }) => !allDay);
  if (planned.length + events.length === 0) return null;
  return (
    <ScrollView style={styles.tray} contentContainerStyle={styles.lines} persistentScrollbar>
      {events.map((event) => (
        <Line key={event.key} accessible style={layout.row}>
          <View style={styles.eventMark}>
            <Icon name="calendar" color="muted" size={SIZE.smallIcon} />
          </View>
          <Text variant="small" color="muted" style={layout.fill}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted">
            All day
          </Text>
        </Line>
      ))}
      {planned
        .filter(({ allDay }) => allDay)
        .map((item) => (
          <ItemLine key={item.id} item={item} hasGutter={false} />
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
          {untimed.map((item) => (
            <UntimedLine key={item.id} item={item} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

function UntimedLine({ item }: { item: Item }): ReactNode {
  const styles = useStyles();
  const [showsSlots, setShowsSlots] = useState(false);
  const isOpen = item.status === 'planned';
  const findTime = (
    <IconButton
      icon={showsSlots ? 'chevron-up' : 'clock'}
      label={`Find a time for ${item.title}`}
      aria-expanded={showsSlots}
      onPress={() => setShowsSlots(!showsSlots)}
    />
  );
  return (
    <ItemLine item={item} hasGutter={false} trailing={isOpen && findTime}>
      {isOpen && showsSlots && (
        <View style={styles.slots}>
          <FreeSlots item={item} onPick={(start) => scheduleItem(item, start)} />
        </View>
      )}
    </ItemLine>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tray: { borderBottomWidth: SIZE.line, borderBottomColor: colors.border },
  // The tray's own border stands in for the last line's.
  lines: { paddingLeft: SPACE.hair, paddingRight: SPACE.md, marginBottom: -SIZE.line },
  eventMark: { width: SIZE.target, alignItems: 'center' },
  title: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.sm, paddingLeft: SPACE.md - SPACE.hair },
  slots: { paddingLeft: SIZE.target, paddingBottom: SPACE.sm },
}));
