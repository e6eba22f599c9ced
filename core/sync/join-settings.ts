import type { Entry } from '../model/entry';
import { DEFAULT_SETTINGS, type Settings } from '../model/records';
import type { LocalPlan } from './ports';

/**
 * Settings are one record, so a new phone where one was changed would bring its defaults for all the others.
 * At its first sync, it keeps only what was chosen on it and takes the rest from the account.
 */
export function joinSettings(fromAccount: Entry, plan: LocalPlan): Entry {
  if (fromAccount.collection !== 'settings' || fromAccount.record.deletedAt !== null) return fromAccount;
  const own = plan.find('settings', fromAccount.record.id)?.record;
  if (own?.deletedAt !== null || own.updatedAt <= fromAccount.record.updatedAt) return fromAccount;
  const chosen = Object.entries(own).filter(([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings]);
  const record = { ...fromAccount.record, ...Object.fromEntries(chosen), updatedAt: own.updatedAt + 1 };
  return { collection: 'settings', record };
}
