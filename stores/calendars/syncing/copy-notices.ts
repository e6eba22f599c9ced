import type { CopyChange, CopyOutcome } from '@/core/calendars/model';
import { shorten } from '@/core/model/text';
import { showNotice, useNoticeStore } from '../../notice-store';
import { findCalendar } from '../links-store';

const NAME_CHARS = 60;

/** How many copies each notice speaks of, for as long as it is on screen. */
const counts = new Map<string, number>();

export function tellOfLostCopy({ calendarId, content }: CopyChange, state: CopyOutcome['state']): void {
  const id = `calendar-copy-${state} ${calendarId}`;
  const isOnScreen = useNoticeStore.getState().notices.some((notice) => notice.id === id);
  const others = isOnScreen ? (counts.get(id) ?? 0) : 0;
  counts.set(id, others + 1);

  const calendar = shorten(findCalendar(calendarId)?.name ?? 'your calendar', NAME_CHARS);
  const titles = `“${shorten(content.title, NAME_CHARS)}”${others > 0 ? ` and ${others} more` : ''}`;
  const [was, itIs] = others > 0 ? ['were', 'They’re'] : ['was', 'It’s'];
  showNotice(
    state === 'gone'
      ? { id, tone: 'info', text: `${titles} ${was} deleted from ${calendar}. ${itIs} still in your plan.` }
      : {
          id,
          tone: 'warning',
          text: `Your change to ${titles} is saved in your plan, but ${calendar} didn’t take it. Check that you can still edit that calendar.`,
        },
  );
}
