import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { LinkedCalendar } from '@/core/calendars/model';
import { themedStyles } from '@/hooks/use-theme';
import { Row } from '../ui/layout';
import { Words } from '../ui/rows';

export interface CalendarLook extends Pick<LinkedCalendar, 'name' | 'color'> {
  detail?: string;
}

export function CalendarName({ name, color, detail }: CalendarLook): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Words label={name} detail={detail} />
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
