import type { Bindings } from '@/services/bindings';
import { bindings as phoneBindings } from '../modules/bindings';
import { localBilling } from './local-billing';
import { localAlerts } from './local-notifier';

/** Stands in for modules/bindings under `npm start` and in browser tests. A phone keeps its real reminders. */
export const bindings: Bindings = { ...localAlerts, ...phoneBindings, billing: localBilling };
