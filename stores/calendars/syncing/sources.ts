import { CalendarError } from '@/core/calendars/failures';
import type { LinkKind } from '@/core/calendars/model';
import type { CalendarSource } from '@/services/calendars/calendar-source';
import { deviceSource } from '@/services/calendars/device-source';
import { webSource } from '@/services/calendars/web-source';

export function sourceOf(kind: LinkKind): CalendarSource {
  const source = kind === 'web' ? webSource : deviceSource;
  if (!source) throw new CalendarError('unreadable');
  return source;
}
