import { isEvent, type Listed } from '@/core/schedule/outlook';
import { openScreen } from '@/services/navigation';
import { showEventDetails } from '@/stores/calendars/event-details';

export function openListed(listed: Listed): void {
  if (isEvent(listed)) void showEventDetails(listed);
  else openScreen('Editor', { itemId: listed.id });
}
