import { format } from 'date-fns/format';
import { type ReactNode, Suspense } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Load } from '@/core/timeline/load';
import { monthFrom } from '@/core/timeline/views';
import { type Day, dayToDate } from '@/core/time/day';
import { useTheme } from '@/hooks/use-theme';
import { PageTurner, swipeable } from '../timeline/page-turner';
import { AcrossPages, Spread } from '../timeline/spread';
import { Column, layout, Row } from '../ui/layout';
import { PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { LoadDots, LOADS } from './load-dots';
import { MonthGrid } from './month-grid';

interface Props {
  day: Day;
  pageCount: number;
  onTurn: (turns: number) => void;
}

export function MonthPages({ day, pageCount, onTurn }: Props): ReactNode {
  const months = Array.from({ length: pageCount }, (_, page) => monthFrom(day, page));
  return (
    <PageTurner day={monthFrom(day)} onTurn={onTurn}>
      <Spread pageCount={pageCount}>
        <AcrossPages shrinks>
          {months.map((month, page) => (
            <MonthPage key={page} month={month} hasLegend={page === 0} />
          ))}
        </AcrossPages>
      </Spread>
    </PageTurner>
  );
}

function MonthPage({ month, hasLegend }: { month: Day; hasLegend: boolean }): ReactNode {
  const { colors } = useTheme();
  const date = dayToDate(month);
  return (
    <>
      <View style={styles.header}>
        <PageHeader title={format(date, 'MMMM')}>
          <Text variant="heading" color="tint">
            {date.getFullYear()}
          </Text>
        </PageHeader>
      </View>
      <ScrollView style={swipeable}>
        <Suspense
          fallback={<ActivityIndicator aria-label="Opening the month" color={colors.tint} style={styles.loading} />}
        >
          <MonthGrid month={month} />
          {hasLegend && <Legend />}
        </Suspense>
      </ScrollView>
    </>
  );
}

function Legend(): ReactNode {
  return (
    <Column gap="sm" role="group" aria-label="What the dots mean" style={styles.legend}>
      {(Object.keys(LOADS) as Load[]).map((load) => (
        <Row key={load}>
          <LoadDots load={load} />
          <Text variant="small" color="muted" style={layout.shrink}>
            <Text variant="label">{LOADS[load].name}</Text> {LOADS[load].meaning}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  loading: { padding: SPACE.xxl },
  legend: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.lg },
});
