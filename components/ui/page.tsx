import { format } from 'date-fns/format';
import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { type Day, dayToDate } from '@/core/time/day';
import { themedStyles } from '@/hooks/use-theme';
import { layout } from './layout';
import { Text } from './text';

/** A leaf of the diary. */
export function Page({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.page, style]} />;
}

/** A heading over the tinted rule. Children sit at its right. */
export function PageHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={layout.shrink}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Children sit before the date. */
export function DayHeader({
  day,
  isShort,
  children,
}: {
  day: Day;
  isShort?: boolean;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const date = dayToDate(day);
  return (
    <PageHeader title={format(date, isShort ? 'EEE' : 'EEEE')}>
      <View style={styles.date}>
        <View style={layout.row}>
          {children}
          <Text variant="title" color="tint">
            {date.getDate()}
          </Text>
        </View>
        <Text variant="capitals" color="muted">
          {format(date, 'MMM yyyy')}
        </Text>
      </View>
    </PageHeader>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="capitals" color="muted" role="heading" aria-level={2} style={styles.section}>
      {children}
    </Text>
  );
}

/** A ruled line of a page. */
export function Line({ style, ...props }: ViewProps & { ref?: Ref<View> }): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.line, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    padding: SPACE.md,
    borderRadius: RADIUS.page,
    borderLeftWidth: SIZE.pageEdge,
    borderLeftColor: colors.tint,
    backgroundColor: colors.page,
    boxShadow: SHADOW.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderBottomWidth: SIZE.boldLine,
    borderBottomColor: colors.tint,
  },
  date: { alignItems: 'flex-end' },
  section: { marginTop: SPACE.lg, marginBottom: SPACE.sm },
  line: {
    minHeight: SIZE.target,
    justifyContent: 'center',
    borderBottomWidth: SIZE.line,
    borderBottomColor: colors.rule,
  },
}));
