import { groupBy } from '@/core/model/collections';
import { sampleEntries } from '@/dev/sample-plan';
import { shelfOf } from '@/services/storage/shelves';
import { TODAY, ZONE } from './records';

const LATER_FIELDS = ['kind', 'span', 'repeat', 'place', 'notes', 'uid', 'sourceSpans'];
const ENTRIES_A_PART = 600;

const lineOf = (entry) => JSON.stringify(entry, (name, value) => (LATER_FIELDS.includes(name) ? undefined : value));
const pieceOf = (entries) => `{"version":1,"entries":[\n${entries.map(lineOf).join(',\n')}\n]}`;

/** The rows that version 1.0 left when a restore fitted in the journal, and only half of it on the shelves. */
export function stuckUnderFormatOne(itemCount) {
  const entries = sampleEntries(itemCount, TODAY, ZONE);
  const parts = Math.ceil(entries.length / ENTRIES_A_PART);
  const journal = Array.from({ length: parts }, (_, part) => [
    `dayleaf/journal/1-restore/${part + 1}/${parts}`,
    pieceOf(entries.slice(part * ENTRIES_A_PART, (part + 1) * ENTRIES_A_PART)),
  ]);
  const shelves = [...groupBy(entries, shelfOf)].filter((_, index) => index % 2 === 0);
  return [
    ['dayleaf/value/welcomed', '{"version":1,"value":true}'],
    ...journal,
    ...shelves.map(([shelf, shelved]) => [`dayleaf/plan/${shelf}/old`, pieceOf(shelved)]),
  ];
}
