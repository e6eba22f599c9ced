import { type ReactNode, useState } from 'react';
import { take } from '@/core/model/collections';
import { dayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { byDay } from '@/core/schedule/outlook';
import { useToday, useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { moveToToday } from '@/stores/plan/editing';
import { ItemLine } from '../item/item-line';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { Section } from '../ui/section';
import { ItemSection } from './item-section';

const FIRST_COUNT = 3;
const MORE_COUNT = 20;

/** What was left undone, which never moves by itself, and anything just added to a past day. */
export function Earlier({ fresh }: { fresh: Item[] }): ReactNode {
  const today = useToday();
  const zone = useZone();
  const wording = useWording();
  const [count, setCount] = useState(FIRST_COUNT);
  const unfinished = take(usePlan().openTasksBefore(today, zone), count + 1);
  const shown = unfinished.slice(0, count).filter((item) => !fresh.includes(item));
  const freshDays = byDay(
    fresh.filter((item) => dayOfItem(item, zone) < today),
    zone,
  );
  return (
    <>
      {freshDays.map(([day, items]) => (
        <ItemSection key={day} title={wording.day(day)} lines={items} note="Not yet scheduled" />
      ))}
      {shown.length > 0 && (
        <Section title="Earlier">
          {shown.map((item) => (
            <ItemLine key={item.id} item={item} note={wording.day(item.date)} hasGutter={false}>
              <Button
                kind="quiet"
                icon="corner-up-right"
                label="Move to today"
                aria-label={`Move to today: ${item.title}`}
                onPress={() => moveToToday(item)}
                style={layout.start}
              />
            </ItemLine>
          ))}
          {unfinished.length > count && (
            <Button kind="quiet" label="Show more from earlier" onPress={() => setCount(count + MORE_COUNT)} />
          )}
        </Section>
      )}
    </>
  );
}
