import type { Bindings } from '@/services/bindings';
import { countdownDisplay } from './phone-alerts/countdown-display';
import { phoneNotifier } from './phone-alerts/phone-notifier';

export const bindings: Bindings = { notifier: phoneNotifier, countdownDisplay };
