import type { DiaryEvent } from '@/core/schedule/diary';
import { describeEventWhen } from '@/core/timeline/describe-when';
import { useClockStore } from '../clock-store';
import { openLink } from '../open-link';
import { ask } from '../question-store';
import { reviewChangedCopy } from './with-syncing';

/** Shows what is known of a linked calendar's event. */
export async function showEventDetails(event: DiaryEvent): Promise<void> {
  if (event.copyOf && (await reviewChangedCopy(event.copyOf))) return;
  const { wording, zone } = useClockStore.getState();
  const { title, place, link, calendarName, busy, allDay } = event;
  const source = calendarName ? `the calendar “${calendarName}”` : 'a linked calendar';
  const answer = await ask({
    title,
    message: describeEventWhen(event, wording, zone),
    lines: [place, !busy && !allDay && 'Shown as free', `Read-only, from ${source}`].flatMap((line) => line || []),
    answers: link ? ['Open link', 'Close'] : ['Close'],
  });
  if (link && answer === 'Open link') await openLink(link);
}
