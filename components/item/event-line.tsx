import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { describeLine } from '@/core/schedule/describe-line';
import type { DiaryEvent } from '@/core/schedule/diary';
import type { Day } from '@/core/time/day';
import { dayOf } from '@/core/time/zone';
import { useWording, useZone } from '@/hooks/use-clock';
import { showEventDetails } from '@/stores/calendars/event-details';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { GutterLine, useHasRoomForGutter } from './gutter-line';

interface Props {
  event: DiaryEvent;
  /** The day that it is listed on, if not its first. */
  day?: Day;
  hasGutter?: boolean;
}

/** A linked calendar's event, in faint print. */
export function EventLine({ event, day, hasGutter = true }: Props): ReactNode {
  const zone = useZone();
  const showsGutter = useHasRoomForGutter() && hasGutter;
  const { time } = describeLine(event, day ?? dayOf(event.start, zone), useWording(), zone);
  return (
    <GutterLine gutter={showsGutter && time}>
      <Tappable
        aria-label={`${event.title}, ${time}, calendar event`}
        onPress={() => showEventDetails(event)}
        style={layout.row}
      >
        <View style={styles.mark}>
          <Icon name="calendar" color="muted" size={SIZE.smallIcon} />
        </View>
        <Text variant="small" color="muted" style={styles.title}>
          {event.title}
        </Text>
        {!showsGutter && (
          <Text variant="caption" color="muted">
            {time}
          </Text>
        )}
      </Tappable>
    </GutterLine>
  );
}

const styles = StyleSheet.create({
  mark: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1, paddingVertical: SPACE.xs },
});
