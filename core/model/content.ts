import { isSameValue } from './changed-fields';
import { groupBy } from './collections';
import type { LiveRecord } from './records';

/** What a user can change in a record, by field. An occurrence's own fields are named like `changes.title`. */
export type Content = Record<string, unknown>;

const OWN = 'changes.';

/** These say when an item is, and make sense only together. */
const WHEN = ['date', 'start', 'durationMin', 'allDay', 'span', 'repeat', 'timeWords'];

export function contentOf({ id, updatedAt, deletedAt, edits, ...fields }: LiveRecord): Content {
  if (!('changes' in fields)) return fields;
  const { changes, ...others } = fields;
  return { ...others, ...Object.fromEntries(Object.entries(changes).map(([name, value]) => [OWN + name, value])) };
}

/** The record with the named fields as they are in `content`. */
export function withContent<R extends LiveRecord>(record: R, content: Content, names: readonly string[]): R {
  const changes: Content = 'changes' in record ? { ...record.changes } : {};
  const result: Content = 'changes' in record ? { ...record, changes } : { ...record };
  for (const name of names) {
    const [holder, key] = name.startsWith(OWN) ? [changes, name.slice(OWN.length)] : [result, name];
    if (content[name] === undefined) delete holder[key];
    else holder[key] = content[name];
  }
  return result as R;
}

/** What a field is to the user: "when", or else its own name. */
export function partOf(field: string): string {
  const name = field.replace(OWN, '');
  return WHEN.includes(name) ? 'when' : name;
}

const namesIn = (left: Content, right: Content): string[] => Object.keys({ ...left, ...right });

export function differingFields(left: Content, right: Content): string[] {
  return namesIn(left, right).filter((name) => !isSameValue(left[name], right[name]));
}

/** The fields of each part that differs. */
export function differingParts(left: Content, right: Content): string[][] {
  const parts = new Set(differingFields(left, right).map(partOf));
  const fields = parts.size > 0 ? namesIn(left, right).filter((name) => parts.has(partOf(name))) : [];
  return [...groupBy(fields, partOf).values()];
}
