import { format } from 'date-fns/format';
import { type ReactNode, Suspense } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { type Day, dayToDate } from '@/core/time/day';
import { monthFrom } from '@/core/timeline/views';
import { useGrowingList } from '@/hooks/use-growing-list';
import { Spinner } from '../../ui/spinner';
import { swipeable } from '../page-turner';
import { AcrossPages, type PagesProps, PageTitle, Spread } from '../spread';
import { LoadKey } from './load-dots';
import { MonthGrid } from './month-grid';
import { MonthList } from './month-list';

/** The title and the shortest month take as much of a page as this many lines of the list would. */
const GRID_LINES = 6;

export function MonthPages({ day, pageCount, height }: PagesProps): ReactNode {
  return (
    <Spread pageCount={pageCount}>
      <AcrossPages shrinks>
        {Array.from({ length: pageCount }, (_, page) => (
          <MonthPage key={page} month={monthFrom(day, page)} height={height} />
        ))}
      </AcrossPages>
    </Spread>
  );
}

function MonthPage({ month, height }: { month: Day; height: number }): ReactNode {
  const { scrollProps, ...list } = useGrowingList(height / SIZE.target - GRID_LINES, month);
  return (
    <>
      <PageTitle title={format(dayToDate(month), 'MMMM')} figure={month.slice(0, 4)} />
      <ScrollView {...scrollProps} style={swipeable}>
        <Suspense fallback={<Spinner label="Opening the month" style={styles.loading} />}>
          <MonthGrid month={month} />
          <LoadKey />
          <MonthList month={month} {...list} />
        </Suspense>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ loading: { padding: SPACE.xxl } });
