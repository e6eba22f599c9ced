import { groupBy } from '../model/collections';
import { dayOfItem, resolveTiming } from '../model/item';
import { LIMITS } from '../model/limits';
import {
  type CalendarFault,
  newReadItem,
  type Reading,
  type ReadingLimit,
  type ReadItem,
  type TextSpan,
} from '../model/reading';
import type { Capture } from '../model/records';
import { oneLine, shorten } from '../model/text';
import { type BusyPeriod, conflictsWith } from '../schedule/busy';
import type { Diary } from '../schedule/diary';
import { daysTouched, type Period, periodOf } from '../schedule/period';
import type { Day } from '../time/day';
import type { Draft } from './draft';
import { wordsAt } from './item-records';
import { type Read, readDraft } from './read-draft';
import { editAt, leftoverAnchor, type RowAnchor, standingPatch } from './row-edit';

export interface PreviewRow {
  key: string;
  anchor: RowAnchor;
  /** As read, with the user's changes. */
  item: ReadItem;
  words: string;
  period: Period | null;
  /** Where the same thing already is. Such a row is left out unless the user includes it. */
  alreadyIn: 'plan' | 'text' | null;
  isIncluded: boolean;
  conflicts: BusyPeriod[];
}

export interface Leftover {
  anchor: RowAnchor;
  words: string;
}

export interface Preview {
  draft: Draft;
  parser: Capture['parser'];
  pastLimit: ReadingLimit | CalendarFault | null;
  /** By day, then all-day, timed and untimed. */
  rows: PreviewRow[];
  leftovers: Leftover[];
}

type Candidate = Pick<PreviewRow, 'anchor' | 'item' | 'words'>;

const folded = (title: string): string =>
  title
    .toLowerCase()
    .replace(/[\s.,!?'’"“”-]+/g, ' ')
    .trim();

/** Items can share a heading's words, so each is tied to the words that name it. */
function namingSpan({ title, source }: ReadItem, text: string): TextSpan {
  const firstWord = title.toLowerCase().split(' ', 1)[0] ?? '';
  const namesIt = ({ start, end }: TextSpan): boolean => text.slice(start, end).toLowerCase().includes(firstWord);
  return source.reduce((best, next) => (namesIt(best) && !namesIt(next) ? best : next));
}

function candidatesOf(items: ReadItem[], text: string): Candidate[] {
  const named = items.map((item) => ({ item, span: namingSpan(item, text) }));
  return [...groupBy(named, ({ span }) => span.start).values()].flatMap((sharing) =>
    sharing.map(({ item, span }, index) => {
      const nth = sharing.slice(0, index).filter((other) => other.item.date === item.date).length;
      const words = wordsAt(text, item.source);
      return {
        item,
        words,
        anchor: { span, isShared: sharing.length > 1, nth, asRead: { words, date: item.date, start: item.start } },
      };
    }),
  );
}

/** Read as a line of the user's own list, leftover words keep any day and time that they name. */
function promote({ anchor, words }: Leftover, read: Read, today: Day): Candidate {
  const line = oneLine(words);
  const asListLine = read(`- ${line}`);
  const title = shorten(line.charAt(0).toUpperCase() + line.slice(1), LIMITS.titleChars);
  const plain = newReadItem({ title, date: today, source: [anchor.span] });
  const [only, second] = asListLine.ok ? asListLine.reading.items : [];
  return { anchor, words, item: { ...(only && !second ? only : plain), source: [anchor.span] } };
}

function rowsOf(candidates: Candidate[], draft: Draft, diary: Diary): PreviewRow[] {
  let unusedEdits = draft.edits;
  const seen = new Set<string>();
  return candidates.map(({ anchor, words, item: asRead }, index) => {
    const edit = editAt(unusedEdits, anchor);
    if (edit) unusedEdits = unusedEdits.filter((other) => other !== edit);
    const item = { ...asRead, ...(edit && standingPatch(edit, anchor)) };
    const period = periodOf(resolveTiming(item, diary.zone));
    const title = folded(item.title);
    const isPlanned = diary
      .itemsOn(item.date)
      .some(
        (planned) =>
          planned.status !== 'proposal' &&
          (period ? planned.start === period.start : dayOfItem(planned, diary.zone) === item.date) &&
          folded(planned.title) === title,
      );
    const identity = `${item.date} ${period?.start} ${title}`;
    const alreadyIn = isPlanned ? 'plan' : seen.has(identity) ? 'text' : null;
    seen.add(identity);
    const isIncluded = edit?.included ?? alreadyIn === null;
    return {
      key: `row-${index}`,
      anchor,
      item,
      words,
      period,
      alreadyIn,
      isIncluded,
      conflicts: [],
    };
  });
}

/** Against the plan, the calendars and the other included rows. */
function withConflicts(rows: PreviewRow[], diary: Diary): PreviewRow[] {
  const pencilled = groupBy(
    rows.flatMap(({ key, item, period, isIncluded }) =>
      period && isIncluded
        ? daysTouched(period, diary.zone).map((day) => ({
            ...period,
            day,
            key,
            title: item.title,
            allDay: false,
            busy: true,
            color: '',
          }))
        : [],
    ),
    ({ day }) => day,
  );
  const withRows: Diary = { ...diary, eventsOn: (day) => [...diary.eventsOn(day), ...(pencilled.get(day) ?? [])] };
  return rows.map((row) =>
    row.period && row.isIncluded ? { ...row, conflicts: conflictsWith(withRows, row.period, row.key) } : row,
  );
}

function byTime(left: PreviewRow, right: PreviewRow): number {
  const place = ({ item }: PreviewRow): string => item.date + (item.allDay ? '' : (item.start ?? 'untimed'));
  return Number(place(left) > place(right)) - Number(place(left) < place(right));
}

function leftoversOf({ leftovers }: Reading, text: string): Leftover[] {
  return leftovers
    .map((span) => ({ anchor: leftoverAnchor(span), words: wordsAt(text, [span]) }))
    .filter(({ words }) => words);
}

/** What "Add to plan" would add, and what it would leave. */
export function previewOf(draft: Draft, read: Read, diary: Diary, today: Day): Preview {
  const result = readDraft(draft, read);
  const empty = { draft, parser: result.parser, rows: [], leftovers: [] };
  if (!result.ok) return { ...empty, pastLimit: result.limit };

  const leftovers = groupBy(
    leftoversOf(result.reading, draft.text),
    ({ anchor }) => editAt(draft.edits, anchor)?.included === true,
  );
  const promoted = (leftovers.get(true) ?? []).map((leftover) => promote(leftover, read, today));
  const candidates = [...candidatesOf(result.reading.items, draft.text), ...promoted];
  if (candidates.length > LIMITS.captureItems) return { ...empty, pastLimit: 'captureItems' };

  const rows = withConflicts(rowsOf(candidates, draft, diary), diary).sort(byTime);
  return { ...empty, pastLimit: null, rows, leftovers: leftovers.get(false) ?? [] };
}
