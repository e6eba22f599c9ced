import { groupBy } from '../model/collections';
import { countOf } from '../model/text';
import type { BackupEntry } from './backup-file';
import type { Restoration } from './restore';

const VERBS = {
  before: { added: 'Add', updated: 'Update', revived: 'Bring back', outdated: 'Keep' },
  after: { added: 'Added', updated: 'Updated', revived: 'Brought back', outdated: 'Kept' },
};

const ENDINGS: Record<keyof Restoration, string> = {
  added: '',
  updated: '',
  revived: ' that you deleted',
  outdated: ' as changed since the backup',
};

/** "12 items, 1 weekly plan and your settings", or "" for none. Prep and sessions go unsaid beside what they belong to. */
export function describeEntries(entries: readonly BackupEntry[]): string {
  const groups = groupBy(entries, (entry) => entry.collection);
  const count = (collection: BackupEntry['collection'], noun: string): string | undefined => {
    const group = groups.get(collection);
    return group && countOf(group.length, noun);
  };
  const parts = [
    count('items', 'item') ?? count('preps', 'prep task'),
    count('plans', 'weekly plan') ?? count('sessions', 'logged session'),
    groups.has('settings') && 'your settings',
  ].filter(Boolean);
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** A line for each thing that a restore will do, or did. */
export function describeRestoration(restoration: Restoration, tense: keyof typeof VERBS): string[] {
  return (Object.keys(ENDINGS) as (keyof Restoration)[])
    .filter((kind) => restoration[kind].length > 0)
    .map((kind) => `${VERBS[tense][kind]} ${describeEntries(restoration[kind])}${ENDINGS[kind]}`);
}
