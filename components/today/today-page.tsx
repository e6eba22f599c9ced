import type { ReactNode } from 'react';
import { take } from '@/core/model/collections';
import type { Item } from '@/core/model/records';
import { byDay, isOver, type Listed, listedAfter, listedOn, overdueTasks } from '@/core/schedule/outlook';
import { useNow, useToday, useWording } from '@/hooks/use-clock';
import { useDiary, usePlan } from '@/hooks/use-plan';
import { openTab } from '@/services/navigation';
import { CAPTURE_PROMPT } from '../capture/capture-box';
import { InboxLink } from '../inbox/inbox-link';
import { useHasRoomForGutter } from '../item/gutter-line';
import { SearchButton } from '../search/search-button';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { DayHeader, Page } from '../ui/page';
import { GapChips } from './gap-chips';
import { ItemSection } from './item-section';
import { NextUp } from './next-up';
import { Overdue } from './overdue';

export function TodayPage({ fresh }: { fresh: Item[] }): ReactNode {
  const plan = usePlan();
  const now = useNow();
  const today = useToday();
  const diary = useDiary();
  const wording = useWording();
  const hasRoom = useHasRoomForGutter();
  const listed = listedOn(diary, today);
  const isFresh = (line: Listed): boolean => fresh.some((item) => item === line);
  const isUnscheduled = ({ start, allDay }: Listed): boolean => start === null && !allDay;
  const ahead = listed.filter((line) => !isUnscheduled(line) && (!isOver(line, now, diary.zone) || isFresh(line)));
  const freshInPast = fresh.filter((item) => isOver(item, now, diary.zone) && !listed.includes(item));
  const hasAny = (lines: Iterable<Listed>): boolean => take(lines, 1).length > 0;
  const isEmpty = ![listed, overdueTasks(plan, now, diary.zone), listedAfter(plan, diary, today)].some(hasAny);
  return (
    <Page>
      <DayHeader day={today} isShort={!hasRoom}>
        <SearchButton />
      </DayHeader>
      {isEmpty && (
        <EmptyState icon="feather" title={CAPTURE_PROMPT} detail="Paste a message, and what it asks of you lands here.">
          <Button label="Write or paste" onPress={() => openTab('Capture')} />
        </EmptyState>
      )}
      <NextUp />
      <InboxLink onlyWhenWaiting />
      <GapChips />
      <Overdue fresh={fresh} />
      <ItemSection title="Today" day={today} lines={ahead} />
      <ItemSection title="Not yet scheduled" lines={listed.filter(isUnscheduled)} hasGutter={false} />
      {byDay(freshInPast, diary.zone).map(([day, items]) => (
        <ItemSection key={day} title={wording.day(day)} lines={items} note="Not yet scheduled" />
      ))}
    </Page>
  );
}
