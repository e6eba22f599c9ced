import { createStore } from 'zustand';
import type { CopyChange, CopyOutcome } from '@/core/calendars/model';
import { shorten } from '@/core/model/text';
import { dismissNotice, isNoticeShown, showNotice } from '../../notice-store';
import { findCalendar } from '../links-store';

const NAME_CHARS = 60;

/** How many copies each notice speaks of, for as long as it is on screen. */
const counts = createStore<Record<string, number>>(() => ({}));

export const quoted = (title: string): string => `“${shorten(title, NAME_CHARS)}”`;
export const calendarName = (calendarId: string): string =>
  shorten(findCalendar(calendarId)?.name ?? 'your calendar', NAME_CHARS);

const noticeId = (state: CopyOutcome['state'], calendarId: string): string => `calendar-copy-${state} ${calendarId}`;

/** For what the user can mend on the Calendars screen. */
export function warnAboutCalendars(id: string, text: string): void {
  showNotice({ id, tone: 'warning', text, leadsTo: 'Calendars' });
}

export function withdrawRefusal(calendarId: string): void {
  dismissNotice(noticeId('refused', calendarId));
}

export function tellOfLostCopy({ calendarId, content }: CopyChange, state: CopyOutcome['state']): void {
  const id = noticeId(state, calendarId);
  const others = isNoticeShown(id) ? (counts.getState()[id] ?? 0) : 0;
  counts.setState({ [id]: others + 1 });

  const calendar = calendarName(calendarId);
  const titles = `${quoted(content.title)}${others > 0 ? ` and ${others} more` : ''}`;
  const [was, itIs] = others > 0 ? ['were', 'They’re'] : ['was', 'It’s'];
  showNotice(
    state === 'gone'
      ? { id, tone: 'info', text: `${titles} ${was} deleted from ${calendar}. ${itIs} still in your plan.` }
      : {
          id,
          tone: 'warning',
          text: `Your change to ${titles} is saved in your plan, but ${calendar} didn’t take it. It is sent again once you can edit that calendar.`,
        },
  );
}
