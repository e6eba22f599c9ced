import type { ReactNode } from 'react';
import { take } from '@/core/model/collections';
import type { Item } from '@/core/model/records';
import type { DiaryEvent } from '@/core/schedule/diary';
import { itemsAfter } from '@/core/schedule/outlook';
import { periodOf } from '@/core/schedule/period';
import { useNow, useToday, useZone } from '@/hooks/use-clock';
import { useDiary, usePlan } from '@/hooks/use-plan';
import { openTab } from '@/services/navigation';
import { CAPTURE_PROMPT } from '../capture/capture-box';
import { InboxLink } from '../inbox/inbox-link';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { DayHeader, Page } from '../ui/page';
import { Earlier } from './earlier';
import { GapChips } from './gap-chips';
import { ItemSection } from './item-section';
import { NextUp } from './next-up';

export function TodayPage({ fresh }: { fresh: Item[] }): ReactNode {
  const plan = usePlan();
  const now = useNow();
  const today = useToday();
  const zone = useZone();
  const items = plan.itemsOn(today, zone).filter((item) => item.status !== 'proposal');
  const unscheduled = items.filter((item) => item.start === null && !item.allDay);
  const isOver = (item: Item): boolean => (periodOf(item)?.end ?? Infinity) <= now && !fresh.includes(item);
  const scheduled = items.filter((item) => (item.start !== null || item.allDay) && !isOver(item));
  const events = useDiary()
    .eventsOn(today)
    .filter(({ end }) => end > now);
  const placeOf = ({ allDay, start }: Item | DiaryEvent): number => (allDay ? 0 : (start ?? 0));
  const ahead = [...scheduled, ...events].sort((left, right) => placeOf(left) - placeOf(right));
  const isEmpty = items.length + events.length === 0 && take(itemsAfter(plan, today, zone), 1).length === 0;
  return (
    <Page>
      <DayHeader day={today} />
      {isEmpty && (
        <EmptyState icon="feather" title={CAPTURE_PROMPT} detail="Paste a message, and what it asks of you lands here.">
          <Button label="Write or paste" onPress={() => openTab('Capture')} />
        </EmptyState>
      )}
      <NextUp />
      <InboxLink onlyWhenWaiting />
      <GapChips />
      <ItemSection title="Today" lines={ahead} />
      <ItemSection title="Not yet scheduled" lines={unscheduled} hasGutter={false} />
      <Earlier fresh={fresh} />
    </Page>
  );
}
