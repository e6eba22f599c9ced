import { loadIcons } from '@/components/ui/icon';
import { boundServices } from '@/services/bindings';
import { logged } from '@/services/log';
import { openScreen, openTab } from '@/services/navigation';
import { launch } from '@/stores/launch';
import { currentPlan } from '@/stores/plan/plan-store';

function openItem(itemId: string): void {
  if (currentPlan().find('items', itemId)) openScreen('Editor', { itemId });
  else openTab('Today');
}

/** Starts every feature, and then has a tap on a reminder or a countdown open its item. */
export async function startApp(): Promise<void> {
  loadIcons().catch(logged('loading the icons'));
  if (!(await launch())) return;
  const { notifier, countdownDisplay } = boundServices();
  notifier?.onTap(openItem);
  countdownDisplay?.onTap(openItem);
}
