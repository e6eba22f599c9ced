import type { AlertBindings } from '@/services/notifier';

export const localAlerts: AlertBindings = {};
