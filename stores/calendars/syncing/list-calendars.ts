import type { LinkKind } from '@/core/calendars/model';
import { dismissNotice } from '../../notice-store';
import { defaultTargetCalendarId } from '../default-target';
import { acceptCalendars, linkOf } from '../links-store';
import { calendarName, warnAboutCalendars } from './copy-notices';
import { sourceOf } from './sources';

const DEFAULT_NOTICE_ID = 'calendar-default';

/** Takes a fresh list of a link's calendars, and says so where that changes what becomes of the user's items. */
export async function listCalendars(kind: LinkKind): Promise<void> {
  const fresh = await sourceOf(kind).calendars();
  const [before, after] = [linkOf(kind)?.calendars[0]?.account, fresh[0]?.account];
  const target = defaultTargetCalendarId();
  const targetName = target && calendarName(target);
  acceptCalendars(kind, fresh);
  if (kind === 'web' && before && after && before !== after) {
    warnAboutCalendars(
      'calendar-account',
      `Google Calendar is now linked to ${after}. Items that were added to ${before} follow your edits only once that is linked again.`,
    );
  } else if (defaultTargetCalendarId()) dismissNotice(DEFAULT_NOTICE_ID);
  else if (targetName)
    warnAboutCalendars(DEFAULT_NOTICE_ID, `New items stay in Dayleaf for now, because ${targetName} can’t take them.`);
}
