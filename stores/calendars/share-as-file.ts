import { seriesIdOf } from '@/core/model/occurrence-ids';
import type { Item } from '@/core/model/records';
import { exportFile } from '@/services/backup-files';
import { logError } from '@/services/log';
import { untilSwitch } from '@/services/storage/profile';
import { useClockStore } from '../clock-store';
import { showNotice } from '../notice-store';
import { allEntries, currentPlan, openWholePlan } from '../plan/plan-store';
import { ignoringRepeats } from '../second-tap';
import { loadCalendarFiles } from './calendar-files';

const CALENDAR_FILE = { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics', dialogTitle: 'Share as a calendar file' };
const NAME_CHARS = 60;

const tell = (text: string): void => showNotice({ id: 'calendar-file', tone: 'warning', isPassing: true, text });

function fileNameOf(title: string): string {
  const safe = title.replace(/[^\w\u00A1-\uFFFF-]+/g, ' ');
  return `${Array.from(safe).slice(0, NAME_CHARS).join('').trim() || 'Event'}.ics`;
}

async function share(name: string, items: Item[]): Promise<void> {
  const left = untilSwitch();
  try {
    const { writeCalendar } = await loadCalendarFiles();
    if (left.aborted) return;
    const text = writeCalendar(items, { plan: currentPlan(), zone: useClockStore.getState().zone, now: Date.now() });
    await exportFile(fileNameOf(name), text, CALENDAR_FILE);
  } catch (error) {
    logError('sharing a calendar file', error);
    tell('The calendar file couldn’t be made. Check your connection and free space, and try again.');
  }
}

/** An occurrence is shared with its whole series. */
export const shareItemAsFile = ignoringRepeats(async (itemId: string): Promise<void> => {
  const item = currentPlan().find('items', seriesIdOf(itemId));
  if (item) await share(item.title, [item]);
});

export const sharePlanAsFile = ignoringRepeats(async (): Promise<void> => {
  await openWholePlan();
  const items = allEntries().flatMap(({ collection, record }) =>
    collection === 'items' && record.deletedAt === null && record.status !== 'proposal' ? record : [],
  );
  if (items.length === 0) tell('Your plan has no items to share yet.');
  else await share(`dayleaf-${useClockStore.getState().today}`, items);
});
