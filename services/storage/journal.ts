import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Entry } from '@/core/model/entry';
import { DAY_MS } from '@/core/time/clock';
import { newId } from '../ids';
import { packPieces, unpackPiece } from './piece';
import { setAside } from './set-aside';
import { reportTrouble } from './trouble';

/** At three bytes a character, still well under Android's 2 MB row. */
const PART_CHARS = 300_000;

/**
 * A commit is first written whole, under keys of its own: `<time>-<id>/<part>/<parts>`.
 * It counts only when every part is there, which makes it all or nothing.
 */
export class Journal {
  private readonly partial = new Map<string, Map<string, string>>();
  private readonly damaged = new Map<string, string>();
  private readonly applied = new Set<string>();
  /** Since `spentKeys` was last asked, so they hold something that is not on a shelf yet. */
  readonly rewritten = new Set<string>();

  constructor(private readonly prefix: string) {}

  async write(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    const commit = `${this.prefix}${Date.now()}-${newId()}`;
    const rows = packPieces(entries, PART_CHARS).map((part, index, parts): [string, string] => [
      `${commit}/${index + 1}/${parts.length}`,
      part,
    ]);
    const keys = rows.map(([key]) => key);
    try {
      await AsyncStorage.multiSet(rows);
    } catch (error) {
      await AsyncStorage.multiRemove(keys);
      throw error;
    }
    for (const key of keys) this.applied.add(key);
  }

  /** Takes one stored part. Returns its commit's entries once that is whole. */
  readPart(key: string, part: string): Entry[] {
    const [commit = '', , partCount] = key.slice(this.prefix.length).split('/');
    const parts = (this.partial.get(commit) ?? new Map<string, string>()).set(key, part);
    this.partial.set(commit, parts);
    if (parts.size !== Number(partCount)) return [];
    this.partial.delete(commit);
    return [...parts].flatMap(([partKey, stored]) => {
      const { entries, trouble } = unpackPiece(stored);
      if (trouble) reportTrouble(trouble);
      if (trouble === 'damaged') this.damaged.set(partKey, stored);
      if (trouble !== 'newer') this.applied.add(partKey);
      return entries;
    });
  }

  appliedKeys(): string[] {
    return [...this.applied];
  }

  /** Keys that can go once the shelves are settled. A recent partial commit may be another tab's, still writing. */
  spentKeys(): string[] {
    this.rewritten.clear();
    const abandoned = [...this.partial].filter(([commit]) => parseInt(commit, 10) < Date.now() - DAY_MS);
    return [...this.applied, ...abandoned.flatMap(([, parts]) => [...parts.keys()])];
  }

  async discard(keys: readonly string[]): Promise<void> {
    // A save's parts count only together.
    if (keys.some((key) => this.rewritten.has(key))) return;
    for (const key of keys) {
      const damaged = this.damaged.get(key);
      if (damaged !== undefined) await setAside(key, damaged);
      this.damaged.delete(key);
      await AsyncStorage.removeItem(key);
      this.applied.delete(key);
    }
  }
}
