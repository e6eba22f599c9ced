import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { DiaryEvent } from '@/core/schedule/diary';
import { useWording } from '@/hooks/use-clock';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { GutterLine, useHasRoomForGutter } from './gutter-line';

/** A linked calendar's event, in faint print. */
export function EventLine({ event, hasGutter = true }: { event: DiaryEvent; hasGutter?: boolean }): ReactNode {
  const wording = useWording();
  const showsGutter = useHasRoomForGutter() && hasGutter;
  const time = event.allDay ? 'All day' : wording.time(event.start);
  return (
    <GutterLine accessible gutter={showsGutter && time}>
      <View style={layout.row}>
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
      </View>
    </GutterLine>
  );
}

const styles = StyleSheet.create({
  mark: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1, paddingVertical: SPACE.xs },
});
