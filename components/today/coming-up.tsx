import { type ReactNode, useDeferredValue, useState } from 'react';
import { take } from '@/core/model/collections';
import { dayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { byDay, listedAfter } from '@/core/schedule/outlook';
import { useToday, useWording, useZone } from '@/hooks/use-clock';
import { useDiary, usePlan } from '@/hooks/use-plan';
import { Button } from '../ui/button';
import { Page, PageHeader } from '../ui/page';
import { ItemSection } from './item-section';

const FIRST_COUNT = 10;
const MORE_COUNT = 30;
/** With this many items, today's own page about fills a phone's screen. */
const FULL_DAY = 4;

export function ComingUp({ fresh }: { fresh: Item[] }): ReactNode {
  const today = useToday();
  const zone = useZone();
  const wording = useWording();
  const [count, setCount] = useState(FIRST_COUNT);
  const [plan, diary] = [usePlan(), useDiary()];
  // What is in sight at start is drawn first. This follows at once, and gives way to a tap.
  const isStarting = useDeferredValue(false, true);
  if (isStarting && fresh.length === 0 && diary.itemsOn(today).length >= FULL_DAY) return null;
  const nearest = take(listedAfter(plan, diary, today), count + fresh.length + 1);
  if (nearest.length === 0) return null;
  // What was just added shows however far off it is.
  const shown = new Set([...nearest.slice(0, count), ...fresh.filter((item) => dayOfItem(item, zone) > today)]);
  return (
    <Page>
      <PageHeader title="Coming up" />
      {byDay(shown, zone).map(([day, lines]) => (
        <ItemSection key={day} title={wording.day(day)} lines={lines} note="Not yet scheduled" />
      ))}
      {nearest.some((item) => !shown.has(item)) && (
        <Button kind="quiet" label="Show more" onPress={() => setCount(count + MORE_COUNT)} />
      )}
    </Page>
  );
}
