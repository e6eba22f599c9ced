import type { ReadChange, ReadItem } from '../../model/reading';
import { capitalised } from '../../model/text';
import { overlaps } from '../../schedule/period';
import { type Anchor, shareAClause, spanOfAnchor, spanOfRange, type Survey, textOf } from '../candidates/anchors';
import { giverOf, giversTo, type Judged } from '../choices/candidate';
import { hasClock, hasDay } from '../dates/when';
import { everyMatch, hasWords, pattern } from '../text/patterns';
import { CALLED_OFF, MOVED, NOT_STATED } from '../words/changes';
import { joinedSpans } from './spans';
import { titlesOf } from './titles';

const MOVES_TO = pattern`\b(?:${MOVED}|^(?:please )?(?:move|push|reschedule|postpone|shift|change))\b.{0,60}\b(?:to|for|until|till)(?: the)?$`;
const WORDS_OF_CHANGE = everyMatch`
  ^(?:please )?(?:cancel(?:l?ed)?(?: event)?|declined|move|push|reschedule|postpone|shift|change)\b:?(?: (?:the|my|our)\b)?
  |(?:'s|\b(?:is|are|was|has|have|will|been|be|now) )*\b(?:${CALLED_OFF}|${MOVED})\b.*$`;
const REACHES: [RegExp, ReadChange['reach']][] = [
  [
    pattern`\b(?:from now on|going forward|until further notice|rest of the|permanently|all (?:future|remaining))\b`,
    'following',
  ],
  [pattern`\b(?:(?:this|next) week only|just (?:this|for)|this once|one-off|as (?:normal|usual))\b`, 'one'],
];
const DATES_APART = 4;
const SENTENCES_APART = 2;

export function withoutWordsOfChange(title: string): string | null {
  const name = title.replace(WORDS_OF_CHANGE, '').replace(/^\W+|[\s,:-]+$/g, '');
  return hasWords(name) ? capitalised(name) : null;
}

function wasOf(dates: Anchor[]): ReadChange['was'] {
  const day = dates.find(({ when }) => when.day)?.own;
  const start = dates.find(({ when }) => hasClock(when))?.own.start;
  return { ...(day && { date: day.date }), ...(day?.span && { lastDay: day.span.lastDay }), ...(start && { start }) };
}

function reachOf({ sentence }: Anchor, { sentences }: Survey): ReadChange['reach'] {
  const text = `${sentence.wording.text} ${sentences[sentence.index + 1]?.wording.text ?? ''}`;
  return REACHES.find(([words]) => words.test(text))?.[1] ?? null;
}

const datesNear = ({ datesBefore, sentence }: Anchor, { dates }: Survey): Anchor[] =>
  dates
    .slice(Math.max(0, datesBefore - DATES_APART), datesBefore + DATES_APART)
    .filter((date) => Math.abs(date.sentence.index - sentence.index) <= SENTENCES_APART);

const saysMoved = ({ sentence, at, clause }: Anchor): boolean =>
  MOVES_TO.test(textOf(sentence, { from: clause.from, to: at })) && !NOT_STATED.test(sentence.wording.text);
const saysNow = ({ sentence, at }: Anchor): boolean =>
  /\b(?:now|new|instead|resched\w+)\b/i.test(textOf(sentence, { from: 0, to: at }));

/** The plainly stated moves and cancellations. Something moved is also among the items, at its new time. */
export function changesOf(judged: Judged[], items: ReadItem[], survey: Survey, text: string): ReadChange[] {
  const inOrder = judged
    .filter(({ anchor }) => !anchor.sentence.block.message.quoted)
    .sort((left, right) => left.anchor.index - right.anchor.index);
  const kept = inOrder.filter(({ isKept, anchor }) => isKept && anchor.phrase);
  const keptAnchors = new Set(kept.map(({ anchor }) => anchor));
  const claimed = new Set<Anchor>();

  const moves = kept.flatMap((one): ReadChange | [] => {
    const { anchor } = one;
    const near = datesNear(anchor, survey);
    const isItsOldTime = (date: Anchor): boolean => {
      if (claimed.has(date) || !(date.phrase?.isFormer || date.role === 'called off')) return false;
      if (date.sentence === anchor.sentence) return date.role !== 'called off' || saysNow(anchor);
      const hasItsOwn = near.some((other) => other.sentence === date.sentence && keptAnchors.has(other));
      return !hasItsOwn && (date.role !== 'called off' || (date.index < anchor.index && saysNow(anchor)));
    };
    const old = near.filter(isItsOldTime);
    const item =
      (old.length > 0 || saysMoved(anchor)) &&
      items.find(({ source }) => source.some((span) => overlaps(span, spanOfAnchor(anchor))));
    if (!item) return [];
    for (const date of old) claimed.add(date);
    const fresh = [anchor, ...giversTo(one)].filter((date) => !old.includes(date));
    const sharedDay = hasDay(anchor.when) ? undefined : giverOf(one, 'day');
    const { date, start, durationMin, span } = item;
    return {
      kind: 'moved',
      title: withoutWordsOfChange(item.title),
      uid: null,
      was: wasOf([...old, ...(sharedDay ? [sharedDay] : [])]),
      reach: reachOf(anchor, survey),
      becomes: {
        ...(fresh.some(({ when }) => hasDay(when)) && { date, ...(span && { span }) }),
        ...(fresh.some(({ when }) => hasClock(when)) && { start, ...(durationMin && { durationMin }) }),
      },
      source: joinedSpans([...item.source, ...old.map(spanOfAnchor)], text),
    };
  });

  const calledOff = inOrder.filter(({ anchor, isKept }) => anchor.role === 'called off' && !isKept);
  const cancellations = calledOff.flatMap((one): ReadChange | [] => {
    const { anchor } = one;
    if (claimed.has(anchor) || (!anchor.phrase && moves.length > 0)) return [];
    const dates = anchor.phrase
      ? datesNear(anchor, survey).filter((date) => shareAClause(date, anchor))
      : giversTo(one);
    for (const date of dates) claimed.add(date);
    const was = wasOf(dates);
    if ((was.lastDay ?? was.date ?? survey.read.day) < survey.read.day) return [];
    const title = titlesOf(one).map(withoutWordsOfChange).find(Boolean) ?? null;
    return {
      kind: 'cancelled',
      title,
      uid: null,
      was,
      reach: reachOf(anchor, survey),
      becomes: {},
      source: [spanOfRange(anchor.sentence, anchor.clause)],
    };
  });
  const dated = cancellations.filter(({ was }) => was.date);
  const distinct = new Map(
    (dated.length > 0 ? dated : cancellations)
      .reverse()
      .map((change) => [`${change.was.date} ${change.was.start ?? change.title}`, change]),
  );
  return [...moves, ...[...distinct.values()].reverse()];
}
