import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { type Day, dayToDate } from '@/core/time/day';
import { PageHeader } from '../ui/page';
import { Text } from '../ui/text';

export function RangeHeader({ first, last }: { first: Day; last: Day }): ReactNode {
  const [from, to] = [dayToDate(first), dayToDate(last)];
  const isOneMonth = from.getMonth() === to.getMonth();
  return (
    <PageHeader title={isOneMonth ? format(from, 'MMMM yyyy') : `${format(from, 'MMM')}–${format(to, 'MMM yyyy')}`}>
      <Text variant="heading" color="tint">
        {from.getDate()}–{to.getDate()}
      </Text>
    </PageHeader>
  );
}
