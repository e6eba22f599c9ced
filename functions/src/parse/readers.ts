import type { CloudReading, CloudSource, SourceFailure, UnreadSheet } from '@/core/cloud/parse';
import { type LanguageModel, MODEL_TEXT_CHARS, readWithModel } from '@/core/language-model/read-with-model';
import { LIMITS } from '@/core/model/limits';
import { joinSheets, linesIn, type Page } from '@/core/model/page';
import type { Reading, ReadingContext } from '@/core/model/reading';
import { readPage } from '@/core/reading/read-text';
import { dayOf } from '@/core/time/zone';
import type { FileReader } from '../files/file-reader';
import { repairDates } from '../photo/ocr/repair';
import { Unreadable } from '../shared/unreadable';

const MAX_PICTURES = 4;
const REPLY_MS = 1000;

interface Tools {
  files: FileReader;
  model(signal: AbortSignal): LanguageModel | null;
  context: ReadingContext;
  signal: AbortSignal;
  /** When `signal` will abort. */
  until: number;
}

interface OpenSource {
  /** A PDF's own text needs no sign-in and uses no run. */
  isFree: boolean;
  read(): Promise<CloudReading>;
}

function byReader(page: Page, context: ReadingContext, unread: UnreadSheet[] = []): CloudReading {
  const result = readPage(page, context);
  if (!result.ok) throw new Unreadable(result.limit === 'captureChars' ? 'text-too-long' : 'too-many-items');
  return { ...page, reading: result.reading, isByModel: false, pictures: [], unread };
}

async function byModel(found: CloudReading, { model, context }: Tools, signal: AbortSignal): Promise<CloudReading> {
  const ask = found.text.length <= MODEL_TEXT_CHARS && model(signal);
  if (!ask) return found;
  const reading = await readWithModel(ask, found.text, context, found.lines);
  if (!reading) throw new Error('The language model named something that is not in the text.');
  return { ...found, reading, isByModel: true };
}

/** What was read from a file is never lost for want of an extra, which gets only the time that is left. */
function withExtra(
  found: CloudReading,
  withinMs: number,
  add: (signal: AbortSignal) => Promise<CloudReading>,
): Promise<CloudReading> {
  return add(AbortSignal.timeout(Math.max(0, Math.round(withinMs)))).catch((error: Error) => {
    console.warn(`A file's reading went without an extra: ${error.name}.`);
    return found;
  });
}

const timeLeft = ({ until }: Tools): number => until - Date.now() - REPLY_MS;

/** Stops slow work short of the call's deadline, so that the refusal can say why. */
function within<Found>(
  ms: number,
  failure: SourceFailure,
  { signal }: Tools,
  work: (signal: AbortSignal) => Promise<Found>,
): Promise<Found> {
  const late = new AbortController();
  const timer = setTimeout(() => late.abort(new Unreadable(failure)), ms);
  return work(AbortSignal.any([signal, late.signal])).finally(() => clearTimeout(timer));
}

/** An ordinary PDF takes under a second, and its pages still have to be read. */
const withPdf = <Found>(tools: Tools, work: (signal: AbortSignal) => Promise<Found>): Promise<Found> =>
  within(timeLeft(tools) / 2, 'too-complex', tools, work);

const recognised = (photo: Uint8Array, tools: Tools): Promise<Page> =>
  within(timeLeft(tools), 'too-dense', tools, (signal) => tools.files.readPhoto(photo, signal));

function withModel(found: CloudReading, tools: Tools): Promise<CloudReading> {
  return withExtra(found, timeLeft(tools), async (signal) => {
    const named = await byModel(found, tools, signal);
    return named.reading.items.length > 0 ? named : found;
  });
}

function withPictures(found: CloudReading, pdf: Uint8Array, tools: Tools): Promise<CloudReading> {
  const sources = [...found.reading.items, ...found.reading.maybes].flatMap(({ source }) => source);
  const sheets = [...new Set(linesIn(found.lines, sources).map(({ sheet }) => sheet))].slice(0, MAX_PICTURES);
  return withExtra(found, timeLeft(tools) / 2, async (signal) => ({
    ...found,
    pictures: await tools.files.drawSheets(pdf, sheets.length > 0 ? sheets : [0], signal),
  }));
}

/** More than a scanner's stamp or a cover note would give. */
const plansSomething = ({ items }: Reading, { now, zone }: ReadingContext): boolean =>
  items.some(({ date, start }) => start !== null || date > dayOf(now, zone));

async function openPdf(pdf: Uint8Array, wantsPictures: boolean, tools: Tools): Promise<OpenSource> {
  const { files, context } = tools;
  const sheets = await withPdf(tools, (signal) => files.surveyPdf(pdf, signal));
  const pictured = sheets.flatMap(({ picture }, sheet) => (picture ? sheet : []));
  const whole = pictured.filter((sheet) => sheets[sheet]?.picture === 'scan');
  const skipped = pictured.map((sheet): UnreadSheet => ({ sheet, why: 'skipped' }));
  const typed = byReader(joinSheets(sheets.map(({ page }) => page)), context, skipped);
  const isTypedEnough = 2 * whole.length < sheets.length || plansSomething(typed.reading, context);
  const areTooMany = ({ length }: number[]): boolean => length > LIMITS.pdfScannedPages;
  const isOnlyTold = isTypedEnough || (areTooMany(pictured) && !areTooMany(whole));
  if (pictured.length === 0 || (isOnlyTold && !wantsPictures))
    return { isFree: true, read: () => withPictures(typed, pdf, tools) };
  if (areTooMany(pictured)) throw new Unreadable('scan-too-long');

  const read = async (): Promise<CloudReading> => {
    const scanned: (Page | null)[] = [];
    for (const scan of await withPdf(tools, (signal) => files.drawScans(pdf, pictured, signal)))
      scanned.push(await recognised(scan, tools).catch(Unreadable.except('unreadable', null)));
    if (!scanned.some(Boolean)) throw new Unreadable('unreadable');
    const page = joinSheets(sheets.map((sheet, index) => scanned[pictured.indexOf(index)] ?? sheet.page));
    const unread = pictured.flatMap((sheet, index): UnreadSheet[] =>
      scanned[index] ? [] : [{ sheet, why: 'illegible' }],
    );
    const found = byReader(page, context, unread);
    const [named, { pictures }] = await Promise.all([withModel(found, tools), withPictures(found, pdf, tools)]);
    return { ...named, pictures };
  };
  return { isFree: false, read };
}

/** Looks at a source just far enough to know what reading it will cost. */
export async function openSource(source: CloudSource, tools: Tools): Promise<OpenSource> {
  const { context, signal } = tools;
  if (source.kind === 'text') {
    return {
      isFree: false,
      read: async () => byModel(byReader({ text: repairDates(source.text), lines: [] }, context), tools, signal),
    };
  }
  const bytes = Buffer.from(source.base64, 'base64');
  if (source.kind === 'pdf') return openPdf(bytes, source.withPictures ?? false, tools);
  return { isFree: false, read: async () => withModel(byReader(await recognised(bytes, tools), context), tools) };
}
