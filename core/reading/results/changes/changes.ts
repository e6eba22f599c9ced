import { uniqueBy, groupBy } from '../../../model/collections';
import type { ReadChange, ReadItem } from '../../../model/reading';
import { type Remark, type RemarkTime, says } from '../../../model/remark';
import { capitalised } from '../../../model/text';
import { overlaps } from '../../../schedule/period';
import type { Day } from '../../../time/day';
import { everyMatch, hasWords } from '../../text/patterns';
import { MOVED } from '../../words/changes';
import { joinedSpans } from '../spans';

const WORDS_OF_CHANGE = everyMatch`
  ^(?:please )?(?:move|push|reschedule|postpone|shift|change)\b:?(?: (?:the|my|our)\b)?
  | back(?: to)?$|(?:'s|\b(?:is|are|was|has|have|will|been|be|now) )*\b${MOVED}\b.*$`;
/** In a longer text, a cancellation that names no day is most often small print. */
const BRIEF_SENTENCES = 4;

function withoutWordsOfChange(title: string): string {
  const name = title.replace(WORDS_OF_CHANGE, '').replace(/^[\s,:-]+|[\s,:-]+$/g, '');
  return hasWords(name) ? capitalised(name) : title;
}

function slotIn(times: RemarkTime[]): ReadChange['was'] {
  const [date, start] = [times.find((time) => time.date)?.date, times.find((time) => time.start)?.start];
  return { ...(date && { date }), ...(start && { start }) };
}

function moveIn(sentence: Remark[], items: ReadItem[], text: string): ReadChange | undefined {
  const times = sentence.flatMap((remark) => remark.times);
  const [old, fresh] = [times.filter(({ role }) => role === 'old'), times.filter(({ role }) => role !== 'old')];
  const isMove = (remark: Remark): boolean =>
    old.length > 0
      ? says(remark, 'moved', 'instead')
      : says(remark, 'moved') && remark.times.some(({ role }) => role === 'new');
  const spans = sentence.filter(isMove).flatMap(({ source }) => source);
  const item =
    spans.length > 0 && items.find(({ source }) => source.some((own) => spans.some((span) => overlaps(own, span))));
  if (!item) return undefined;
  const { date, start } = slotIn(fresh);
  const becomes = { ...(date && { date: item.date }), ...(start && { start: item.start }) };
  const source = joinedSpans([...item.source, ...spans], text);
  const title = withoutWordsOfChange(item.title);
  return { kind: 'moved', title, uid: null, was: slotIn(old), reach: null, becomes, source };
}

function cancellationIn(sentence: Remark[]): ReadChange | undefined {
  const remark = sentence.find((one) => says(one, 'off') && !says(one, 'ordered'));
  if (!remark) return undefined;
  const was = slotIn(
    [...remark.times, ...sentence.flatMap(({ times }) => times)].filter(({ role }) => role !== 'back'),
  );
  const title = remark.subject ? capitalised(remark.subject) : null;
  return { kind: 'cancelled', title, uid: null, was, reach: null, becomes: {}, source: remark.source };
}

/** The moves and cancellations that are plain with no plan to go by. Something moved is also among the items. */
export function changesOf(remarks: Remark[], items: ReadItem[], text: string, today: Day): ReadChange[] {
  const sentences = [...groupBy(remarks, ({ sentence }) => sentence).values()];
  const stated = sentences.filter(
    (all) => !all.some((one) => one.isQuoted || says(one, 'if', 'supposed', 'asked', 'denied')),
  );
  const moves = stated.flatMap((sentence) => moveIn(sentence, items, text) ?? []);
  const cancellations = stated
    .flatMap((sentence) => cancellationIn(sentence) ?? [])
    .filter(({ was }) => (was.date ? was.date >= today : sentences.length <= BRIEF_SENTENCES));
  const dated = cancellations.filter(({ was }) => was.date);
  const all = moves.length > 0 ? moves : dated.length > 0 ? dated : cancellations.slice(0, 1);
  return uniqueBy(all, ({ kind, was, becomes, title }) => (kind === 'moved' ? `${title} ${becomes.date}` : was.date));
}
