import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { type Day, dayToDate } from '@/core/time/day';
import { useToday } from '@/hooks/use-clock';
import { PageHeader } from '../ui/page';
import { Text } from '../ui/text';

export function RangeHeader({ first, last }: { first: Day; last: Day }): ReactNode {
  const [from, to] = [dayToDate(first), dayToDate(last)];
  const year = last.slice(0, 4);
  const isThisYear = useToday().startsWith(year);
  const months =
    from.getMonth() === to.getMonth()
      ? format(to, isThisYear ? 'MMMM' : 'MMM')
      : `${format(from, 'MMM')}–${format(to, 'MMM')}`;
  return (
    <PageHeader title={isThisYear ? months : `${months} ${year}`}>
      <Text variant="heading" color="tint">
        {from.getDate()}–{to.getDate()}
      </Text>
    </PageHeader>
  );
}
