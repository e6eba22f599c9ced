import { memo, type ReactNode, useState } from 'react';
import { take } from '@/core/model/collections';
import { lastDayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { overdueTasks } from '@/core/schedule/outlook';
import { useNow, useToday, useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { moveToToday } from '@/stores/schedule/move-to-today';
import { useHasRoomForGutter } from '../item/gutter-line';
import { ItemLine } from '../item/item-line';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { Section } from '../ui/section';

const FIRST_COUNT = 3;
const MORE_COUNT = 20;

/** Tasks that were left unticked. They never move by themselves. */
export function Overdue({ fresh }: { fresh: Item[] }): ReactNode {
  const [count, setCount] = useState(FIRST_COUNT);
  const latest = take(overdueTasks(usePlan(), useNow(), useZone()), count + fresh.length + 1);
  const tasks = latest.filter((item) => !fresh.includes(item));
  if (tasks.length === 0) return null;
  return (
    <Section title="Overdue">
      {tasks.slice(0, count).map((item) => (
        <OverdueLine key={item.id} item={item} />
      ))}
      {tasks.length > count && (
        <Button kind="quiet" label="Show more overdue" onPress={() => setCount(count + MORE_COUNT)} />
      )}
    </Section>
  );
}

const OverdueLine = memo(function OverdueLine({ item }: { item: Item }): ReactNode {
  const due = lastDayOfItem(item, useZone());
  const label = due === useToday() ? 'Later today' : 'Move to today';
  const hasRoom = useHasRoomForGutter();
  const move = (
    <Button
      kind="quiet"
      label={label}
      aria-label={`${label}: ${item.title}`}
      onPress={() => moveToToday(item)}
      style={layout.start}
    />
  );
  return (
    <ItemLine item={item} day={due} lead={useWording().day(due)} hasGutter={false} trailing={hasRoom && move}>
      {!hasRoom && move}
    </ItemLine>
  );
});
