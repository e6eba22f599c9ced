import * as z from 'zod/mini';
import { cursorsSchema, type Ledger, type Mark, markSchema } from '@/core/sync/ledger';
import { newId } from '../ids';
import { type SavedValue, savedValue } from '../storage/saved-value';

/** The marks are spread over these, so that an edit rewrites few of them. */
const SHEETS = 64;

const sheetSchema = z.array(z.tuple([z.string(), markSchema]));

/** Written last. Sheets count only under it, and a new `revision` tells other tabs to read them again. */
const savedHead = savedValue('sync/head', z.object({ uid: z.string(), revision: z.string(), cursors: cursorsSchema }));

const savedSheet = (number: number): SavedValue<[string, Mark][]> => savedValue(`sync/marks-${number}`, sheetSchema);

const forEverySheet = <T>(task: (sheet: SavedValue<[string, Mark][]>) => Promise<T>): Promise<T[]> =>
  Promise.all(Array.from({ length: SHEETS }, (_, number) => task(savedSheet(number))));

const sheetOf = (key: string): number =>
  [...key.slice(-3)].reduce((sum, char) => sum * 11 + char.charCodeAt(0), 0) % SHEETS;

export async function eraseLedger(): Promise<void> {
  await savedHead.remove();
  await forEverySheet((sheet) => sheet.remove());
}

export class StoredLedger implements Ledger {
  cursors: Ledger['cursors'] = {};
  private sheets: Map<string, Mark>[] = [];
  private readonly unsavedSheets = new Set<number>();
  private savedCursors = '';
  /** Undefined until opened, and null while nothing is stored. */
  private revision: string | null | undefined;

  constructor(private readonly uid: string) {}

  /** Catches up with storage. What is there for another account is erased. */
  async open(): Promise<void> {
    const stored = await savedHead.read();
    const head = stored?.uid === this.uid ? stored : null;
    if (this.revision === (head?.revision ?? null)) return;
    if (!head) await eraseLedger();
    this.sheets = await forEverySheet(async (sheet) => new Map(await sheet.read()));
    this.unsavedSheets.clear();
    this.cursors = head?.cursors ?? {};
    this.savedCursors = JSON.stringify(this.cursors);
    this.revision = head?.revision ?? null;
  }

  markAt(key: string): Mark | undefined {
    return this.sheets[sheetOf(key)]?.get(key);
  }

  setMark(key: string, mark: Mark): void {
    if (this.markAt(key)?.join() === mark.join()) return;
    this.sheets[sheetOf(key)]?.set(key, mark);
    this.unsavedSheets.add(sheetOf(key));
  }

  markedKeys(): string[] {
    return this.sheets.flatMap((sheet) => [...sheet.keys()]);
  }

  async save(): Promise<void> {
    const cursors = JSON.stringify(this.cursors);
    if (this.unsavedSheets.size === 0 && cursors === this.savedCursors) return;
    for (const number of this.unsavedSheets) await savedSheet(number).write([...(this.sheets[number] ?? [])]);
    const revision = newId();
    await savedHead.write({ uid: this.uid, revision, cursors: this.cursors });
    this.unsavedSheets.clear();
    this.savedCursors = cursors;
    this.revision = revision;
  }
}
