import { groupBy } from '../../model/collections';
import { asksIfWanted, type PreviewRow } from '../preview';

const KINDS = ['check', 'unsure', 'change', 'new', 'owner', 'maybe', 'settled'] as const;

export interface RowSection {
  kind: (typeof KINDS)[number];
  /** Whose actions these are, in an owner's section. */
  owner: string | null;
  rows: PreviewRow[];
}

/** Something moved that is added as new, though the plan has something like it. */
export function mayBePlanned({ effect, match, targetId }: PreviewRow): boolean {
  return effect.kind === 'add' && match.choices.length > 0 && targetId === undefined;
}

export function needsCheck(row: PreviewRow): boolean {
  const { isIncluded, effect, item, fit } = row;
  return (
    isIncluded && (effect.kind === 'ask' || item.doubts.length > 0 || fit?.kind === 'conflict' || mayBePlanned(row))
  );
}

function kindOf(row: PreviewRow): RowSection['kind'] {
  const { effect, isIncluded, item } = row;
  if (effect.kind === 'known' || effect.kind === 'absent') return 'settled';
  if (!isIncluded) return 'maybe';
  if (needsCheck({ ...row, item: { ...item, doubts: item.doubts.filter((doubt) => !asksIfWanted(doubt)) } }))
    return 'check';
  if (needsCheck(row)) return 'unsure';
  return effect.kind !== 'add' ? 'change' : item.owner ? 'owner' : 'new';
}

function byTime(left: PreviewRow, right: PreviewRow): number {
  const place = ({ item, day }: PreviewRow): string => day + (item.allDay ? '' : (item.start ?? 'untimed'));
  return Number(place(left) > place(right)) - Number(place(left) < place(right));
}

/** What needs checking comes first. Rows go by how they were read, so that none moves under the thumb that mends it. */
export function sectionsOf(rows: readonly PreviewRow[], asRead: readonly PreviewRow[]): RowSection[] {
  const shown = new Map(rows.map((row) => [row.key, row]));
  const byKind = groupBy(
    asRead.filter(({ key }) => shown.has(key)),
    kindOf,
  );
  return KINDS.flatMap((kind) => {
    const byOwner = groupBy(byKind.get(kind) ?? [], ({ item }) => (kind === 'owner' ? item.owner : null));
    return Array.from(byOwner, ([owner, own]) => ({
      kind,
      owner,
      // Maybes come likeliest first.
      rows: (kind === 'maybe' ? own : own.sort(byTime)).flatMap(({ key }) => shown.get(key) ?? []),
    }));
  });
}
