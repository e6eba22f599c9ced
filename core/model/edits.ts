import type { Instant } from '../time/zone';
import type { Entry } from './entry';

/** When a field was last changed. */
export interface Stamp {
  /** The `updatedAt` that the record got then. It only ever grows, so it tells what a device has seen. */
  version: Instant;
  /** The time on the device, which decides a conflict. It is 0 for the app's own bookkeeping. */
  madeAt: Instant;
}

/** A record's `edits`, unpacked. Stored as text, such as "*:1000 title:2100@2050 !title:2000". */
export interface Edits {
  stamps: { [REST]: Stamp; [field: string]: Stamp };
  /** The stamps that lost a conflict, as `labelOf` names them, so that the device that made one can say so. */
  overruled: string[];
}

/** Stands for every field that has no stamp of its own. On a tombstone, it is the deletion. */
export const REST = '*';
/** Stamped when a deleted record is brought back. */
export const REVIVAL = 'deletedAt';

const MAX_OVERRULED = 30;

/** Names an edit by when it was made, which stays the same when a join gives it a new version. */
export const labelOf = (field: string, { madeAt }: Stamp): string => `${field}:${madeAt}`;

export function editsOf({ updatedAt, deletedAt, edits }: Entry['record']): Edits {
  const stamps: Edits['stamps'] = { [REST]: { version: updatedAt, madeAt: deletedAt ?? updatedAt } };
  const overruled: string[] = [];
  for (const word of edits?.split(' ') ?? []) {
    const [, field, version, madeAt = version] = /^([\w.*]+):(-?\d+)(?:@(-?\d+))?$/.exec(word) ?? [];
    if (field) stamps[field] = { version: Number(version), madeAt: Number(madeAt) };
    else if (word.startsWith('!')) overruled.push(word.slice(1));
  }
  return { stamps, overruled };
}

/** A record that was only ever made, or deleted, needs no `edits`: its dates say it all. */
export function withEdits<R extends Entry['record']>({ edits: _, ...bare }: R, { stamps, overruled }: Edits): R {
  const pack = (each: Edits['stamps']): string[] =>
    Object.entries(each).map(
      ([field, { version, madeAt }]) => `${field}:${version}${madeAt === version ? '' : `@${madeAt}`}`,
    );
  const lost = [...new Set(overruled)].slice(-MAX_OVERRULED).map((label) => `!${label}`);
  const edits = [...pack(stamps), ...lost].join(' ');
  return (edits === pack(editsOf(bare as R).stamps).join(' ') ? bare : { ...bare, edits }) as R;
}

export function stampsFor(fields: readonly string[], stamp: Stamp): Record<string, Stamp> {
  return Object.fromEntries(fields.map((field) => [field, stamp]));
}

/** The last change to any of these fields. */
export function latestOf(fields: readonly string[], stamps: Edits['stamps']): Stamp {
  const own = fields.flatMap((field) => stamps[field] ?? []);
  return own.sort((left, right) => right.version - left.version || right.madeAt - left.madeAt)[0] ?? stamps[REST];
}
