import { LIMITS } from '../../model/limits';
import type { Page } from '../../model/page';
import {
  EMPTY_READING,
  newReadItem,
  type Reading,
  type ReadItem,
  type TextResult,
  type TextSpan,
} from '../../model/reading';
import type { Capture } from '../../model/records';
import { holds, spansMatching, touches, touchesAny, widened } from '../../model/spans';
import { oneLine } from '../../model/text';
import { dayOf, type Instant } from '../../time/zone';
import { titleFrom } from '../title-from';
import { type Draft, type Moment, stretchesOf, wasWrittenToday, type WordsPick } from './draft';
import { pageIn } from './pages';
import { joinReadings, partOfReading, shiftedReading } from './readings';

/** Reads on the device, as at some moment. */
export type Read = (input: string | Page, at: Instant) => Promise<TextResult>;

export type Refusal = Extract<TextResult, { ok: false }>['limit'];

export interface DraftReading {
  text: string;
  reading: Reading;
  /** The items that the user made of words. */
  picked: ReadItem[];
  parser: Capture['parser'];
  refusal: Refusal | null;
}

const mapped = (result: TextResult, change: (reading: Reading) => Reading): TextResult =>
  result.ok ? { ok: true, reading: change(result.reading) } : result;

/** Where the supplied text stands on lines of its own. Words typed onto its lines could change its meaning. */
function suppliedSpan({ text, supplied }: Draft): TextSpan | null {
  const start = supplied?.text ? text.indexOf(supplied.text) : -1;
  if (!supplied || start < 0) return null;
  const span = { start, end: start + supplied.text.trimEnd().length };
  const lines = widened(span, text);
  return text.slice(lines.start, lines.end).trim() === supplied.text.trim() ? span : null;
}

function blanked(text: string, { start, end }: TextSpan): string {
  return text.slice(0, start) + '\n'.repeat(end - start) + text.slice(end);
}

/** Tells when the words of a draft were written. */
function writingTimes(draft: Draft, moment: Moment) {
  const isFresh = wasWrittenToday(draft, moment);
  const latest = isFresh ? (draft.writtenAt ?? moment.now) : moment.now;
  const stretches = isFresh ? draft.older : stretchesOf(draft);
  const ofWord = (word: TextSpan): Instant => stretches.find((stretch) => holds(stretch, word))?.at ?? latest;
  return {
    all: [...new Set([latest, ...stretches.map(({ at }) => at)])],
    ofStart: ({ start }: TextSpan): Instant => ofWord({ start, end: start + 1 }),
    /** Its day words decide, such as "tomorrow", or else its clock time. What names neither is for today. */
    ofEntry(source: TextSpan[], { times }: Reading): Instant {
      const mentions = times.map(({ words }) => words).filter((words) => touchesAny(source, words));
      const dayWords = mentions.flatMap((words) => spansMatching(/[a-z]{3,}/gi, draft.text, words));
      return mentions.length === 0 ? latest : Math.max(...(dayWords.length > 0 ? dayWords : mentions).map(ofWord));
    },
  };
}

/** Read as a line of the user's own list, picked words keep any day and time that they name. */
function itemOf(pick: WordsPick, line: string, asListed: TextResult, whole: Reading, today: string): ReadItem {
  const { time: tapped, span } = pick;
  const time = whole.times.find(({ words }) => touches(words, tapped ?? span));
  const items = asListed.ok ? [...asListed.reading.items, ...asListed.reading.maybes] : [];
  const plain = newReadItem({ title: titleFrom(line), date: today, start: time?.start ?? null, source: [span] });
  const item = items.find(({ date }) => date === time?.date) ?? items[0] ?? plain;
  // A heading or a mail's date, which the line alone lacks, may have settled its day.
  const date = time?.date ?? item.date;
  const slot = date !== item.date && { date, span: null, repeat: null, doubts: [] };
  const clock = tapped &&
    time?.start && { start: time.start, durationMin: time.durationMin, allDay: false, span: null };
  return { ...item, ...slot, ...clock, source: [span] };
}

/** Reads each page apart, and the rest as of when it was written, except for a part whose reading was supplied. */
export async function readDraft(draft: Draft, read: Read, moment: Moment): Promise<DraftReading> {
  const { text, pages, picks, supplied } = draft;
  const written = writingTimes(draft, moment);
  const given = suppliedSpan(draft);
  const rest = [...pages, ...(given ? [given] : [])].reduce(blanked, text);
  const isPictured = pages.some(({ lines }) => lines.some(({ box }) => box));
  const parser = isPictured ? 'cloud' : given && supplied ? supplied.parser : 'on_device_local';
  const refusing = (refusal: Refusal): DraftReading => ({ text, parser, refusal, reading: EMPTY_READING, picked: [] });
  if (text.length > LIMITS.captureChars) return refusing('captureChars');

  const results = await Promise.all([
    ...(rest.trim() ? written.all : []).map(async (at) =>
      mapped(await read(rest, at), (all) =>
        written.all.length === 1 ? all : partOfReading(all, (source) => written.ofEntry(source, all) === at),
      ),
    ),
    ...pages.map(async (page) =>
      mapped(
        page.reading ? { ok: true, reading: page.reading } : await read(pageIn(text, page), written.ofStart(page)),
        (ofPage) => shiftedReading(ofPage, page.start),
      ),
    ),
  ]);
  const readings = given && supplied ? [shiftedReading(supplied.reading, given.start)] : [];
  for (const result of results) {
    if (!result.ok) return refusing(result.limit);
    readings.push(result.reading);
  }
  const reading = joinReadings(readings);
  if (reading.items.length + picks.length > LIMITS.captureItems) return refusing('captureItems');

  const picked = await Promise.all(
    picks.map(async (pick) => {
      const line = oneLine(text.slice(pick.span.start, pick.span.end));
      const asListed = await read(`- ${line}`, written.ofEntry([pick.span], reading));
      return itemOf(pick, line, asListed, reading, dayOf(moment.now, moment.zone));
    }),
  );
  return { text, reading, picked, parser, refusal: null };
}
