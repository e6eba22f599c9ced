import { groupBy } from '../model/collections';
import { countOf, listInWords } from '../model/text';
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

const isProposal = ({ record }: BackupEntry): boolean => 'title' in record && record.status === 'proposal';

/** "12 items, 1 weekly plan and your settings", or "" for none. What belongs to an item or a plan goes unsaid beside it. */
export function describeEntries(entries: readonly BackupEntry[]): string {
  const groups = groupBy(entries, (entry) => (isProposal(entry) ? 'proposals' : entry.collection));
  const count = (kind: BackupEntry['collection'] | 'proposals', noun: string): string | undefined => {
    const group = groups.get(kind);
    return group && countOf(group.length, noun);
  };
  const ofItems = groups.has('proposals')
    ? undefined
    : (count('occurrences', 'occurrence') ?? count('preps', 'prep task'));
  const parts = [
    count('items', 'item') ?? ofItems,
    count('proposals', 'proposal'),
    count('plans', 'weekly plan') ?? count('sessions', 'logged session'),
    groups.has('settings') && 'your settings',
  ];
  return listInWords(parts.flatMap((part) => part || []));
}

/** A line for each thing that a restore will do, or did. */
export function describeRestoration(restoration: Restoration, tense: keyof typeof VERBS): string[] {
  return (Object.keys(ENDINGS) as (keyof Restoration)[])
    .filter((kind) => restoration[kind].length > 0)
    .map((kind) => `${VERBS[tense][kind]} ${describeEntries(restoration[kind])}${ENDINGS[kind]}`);
}
