import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { LinkedCalendar } from '@/core/calendars/model';
import { themedStyles } from '@/hooks/use-theme';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

export interface CalendarLook extends Pick<LinkedCalendar, 'name' | 'color'> {
  detail?: string;
}

export function CalendarName({ name, color, detail }: CalendarLook): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={layout.fill}>
        <Text>{name}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flex: 1, paddingVertical: SPACE.sm },
  dot: {
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
    borderColor: colors.border,
  },
}));
