import * as z from 'zod/mini';
import { cursorsSchema, type Ledger, type Mark } from '@/core/sync/ledger';
import { newId } from '../ids';
import { type SavedValue, savedValue } from '../storage/saved-value';

/** The marks are spread over these, so that an edit rewrites few of them. */
const SHEETS = 64;

/** There is one for every record, so they are short. Format 1 had a hash in the place of `own`. */
const markSchema = z.tuple([z.number(), z.union([z.string(), z.number()]), z.optional(z.number())]);

type StoredMark = z.infer<typeof markSchema>;

const packed = ({ at, own, heldAt }: Mark): StoredMark => (heldAt === at ? [at, own.join()] : [at, own.join(), heldAt]);

function unpacked([at, own, heldAt = at]: StoredMark): Mark {
  return typeof own === 'string'
    ? { at, heldAt, own: own ? own.split(',') : [] }
    : { at, heldAt, own: [], mayBeStripped: true };
}

const sheetSchema = z.array(z.tuple([z.string(), markSchema]));

/** Written last. Sheets count only under it, and a new `revision` tells other tabs to read them again. */
const savedHead = savedValue('sync/head', z.object({ uid: z.string(), revision: z.string(), cursors: cursorsSchema }));

const savedSheet = (number: number): SavedValue<[string, StoredMark][]> =>
  savedValue(`sync/marks-${number}`, sheetSchema);

const forEverySheet = <T>(task: (sheet: SavedValue<[string, StoredMark][]>) => Promise<T>): Promise<T[]> =>
  Promise.all(Array.from({ length: SHEETS }, (_, number) => task(savedSheet(number))));

const sheetOf = (key: string): number =>
  [...key.slice(-3)].reduce((sum, char) => sum * 11 + char.charCodeAt(0), 0) % SHEETS;

async function eraseLedger(): Promise<void> {
  await savedHead.remove();
  await forEverySheet((sheet) => sheet.remove());
}

export class StoredLedger implements Ledger {
  cursors: Ledger['cursors'] = {};
  private sheets: Map<string, StoredMark>[] = [];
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
    const stored = this.sheets[sheetOf(key)]?.get(key);
    return stored && unpacked(stored);
  }

  setMark(key: string, mark: Mark): void {
    this.sheets[sheetOf(key)]?.set(key, packed(mark));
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
