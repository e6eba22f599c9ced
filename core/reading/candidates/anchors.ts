import type { ReadingContext, TextSpan } from '../../model/reading';
import { merged } from '../dates/phrases';
import { hasClock, hasDay, isDated, type When } from '../dates/when';
import type { Layout } from '../page/lay-out';
import type { Message } from '../page/message';
import { type Block, isListed, type Sentence } from '../page/outline';
import { countIn, isDate, isTelling, type Range, type Token } from '../page/tokens';
import { startOf } from '../slots/clock';
import type { Setting } from '../slots/placing';
import { type Moment, momentAt, sentAt } from '../slots/sent-at';
import { type Timing, timingOf } from '../slots/timing';
import { spanOf } from '../text/excerpt';
import { cached } from '../text/memo';
import { type List, listsIn } from './task-lists';

/** A place where an item could be stated: a date phrase, or a clause that has none. */
export interface Anchor {
  index: number;
  sentence: Sentence;
  clause: Range;
  /** The index of its date's token, or of the clause's first. */
  at: number;
  phrase: Token['phrase'];
  /** Its token's stand-in, such as `<day-time>`, or `clause`. */
  kind: string;
  /** The first of `whens`. */
  when: When;
  whens: When[];
  setting: Setting;
  /** Where its own words alone would put it. */
  own: Timing;
  datesBefore: number;
  /** The nearest day above that stands on a short line of its own. */
  dayHeading: Anchor | undefined;
  /** What the text's structure shows it to be. */
  role:
    | 'stay'
    | 'journey'
    | 'pick-up'
    | 'drop-off'
    | 'listed days'
    | 'taken in'
    | 'first time'
    | 'middle time'
    | 'last time'
    | 'called off'
    | 'left out'
    | undefined;
  /** The dates that have become part of it, such as a journey's arrival. */
  takenIn: Anchor[];
}

/** A part of a printed page, or all of it, that is about one thing. */
export interface Panel {
  blocks: Block[];
  /** Where its day is stated. */
  days: Anchor[];
  isWholePage: boolean;
}

/** A text with everything in it that could be an item. */
export interface Survey extends Layout {
  anchors: Anchor[];
  /** The anchors that are date phrases, lengths included. */
  dates: Anchor[];
  read: Moment;
  panels: Map<Block, Panel>;
  lists: Map<Block, List>;
}

export const spanOfRange = ({ excerpt, tokens }: Sentence, { from, to }: Range): TextSpan =>
  spanOf(excerpt, tokens[from]?.start, tokens[to - 1]?.end);

export const spanOfAnchor = ({ sentence, phrase, at, clause }: Anchor): TextSpan =>
  spanOfRange(sentence, phrase ? { from: at, to: at + 1 } : clause);

export const shareAClause = (left: Anchor, right: Anchor): boolean => left.clause === right.clause;

export const textOf = ({ wording, tokens }: Sentence, { from, to }: Range): string =>
  from < to ? wording.text.slice(tokens[from]?.start, tokens[to - 1]?.end) : '';

/** "After lunch", "all day" and "six sessions" go with the nearest date in their clause. */
function qualifiersOf(tokens: Token[], { from, to }: Range, at: number): When {
  let qualifiers: When = {};
  for (let index = from; index < to; index++) {
    const when = tokens[index]?.phrase?.whens[0];
    if (!when || isDated(when) || ((when.lengthMin ?? when.dayCount) && at >= 0)) continue;
    const isNearest = at < 0 || countIn(tokens, Math.min(index, at) + 1, Math.max(index, at), isDate) === 0;
    const isTooFar = when.loose && at >= 0 && Math.abs(index - at) > (tokens[at]?.phrase?.whens[0].start ? 3 : 5);
    if (isNearest && !isTooFar) qualifiers = merged(qualifiers, when);
  }
  return qualifiers;
}

function headsWhatFollows({ when, sentence }: Anchor, blocks: Block[]): boolean {
  const { block, tokens } = sentence;
  const below = blocks[block.index + 1];
  if (hasDay(when) && isListed(below) && below?.parent === block && block.sentences.slice(-2).includes(sentence))
    return true;
  const isShort = block.sentences.length === 1 && block.role !== 'row' && block.shape !== 'prose';
  const room = block.shape === 'intro' || block.role === 'title' ? 5 : block.role === 'text' ? 1 : 0;
  return hasDay(when) && !hasClock(when) && isShort && countIn(tokens, 0, tokens.length, isTelling) <= room;
}

export function findAnchors(layout: Layout, context: ReadingContext): Survey {
  const { zone } = context;
  const read = momentAt(context.now, zone);
  const writtenAt = cached((stamp: Message['stamp']) => (stamp ? momentAt(sentAt(stamp, context), zone) : read));
  const undated = timingOf({}, { written: read, read, zone, words: '' });
  const statedZone = layout.sentences
    .filter(({ wording }) => /\btim(?:es|ings|e ?zone:) /i.test(wording.text) || !wording.tokens.some(isTelling))
    .flatMap(({ tokens }) => tokens.filter(({ phrase }) => phrase && !hasClock(phrase.whens[0])))
    .find(({ phrase }) => phrase?.whens[0].zone !== undefined)?.phrase?.whens[0].zone;
  const anchors: Anchor[] = [];
  const dates: Anchor[] = [];
  let dayHeading: Anchor | undefined;

  function add(sentence: Sentence, clause: Range, at: number, { phrase, word }: Partial<Token>): void {
    const qualifiers = qualifiersOf(sentence.tokens, clause, phrase ? at : -1);
    if (statedZone !== undefined) qualifiers.zone ??= statedZone;
    const whens = phrase ? phrase.whens.map((one) => merged(one, qualifiers)) : [qualifiers];
    const [when = {}] = whens;
    const before = dates.at(-1);
    const isNextLine = before?.sentence.block.index === sentence.block.index - 1 && sentence.block.shape !== 'prose';
    const follows = before && phrase && !hasDay(when) && (before.sentence === sentence || isNextLine);
    const setting = {
      written: phrase ? writtenAt(sentence.block.message.stamp) : read,
      read,
      zone,
      words: phrase ? textOf(sentence, clause) : '',
      after: follows ? startOf(before.when, before.setting.words, before.setting.after)?.minutes : undefined,
    };
    const own = phrase ? timingOf(when, setting) : undated;
    const kind = word?.text ?? 'clause';
    const anchor = {
      index: anchors.length,
      sentence,
      clause,
      at,
      phrase,
      kind,
      when,
      whens,
      setting,
      own,
      datesBefore: dates.length,
      dayHeading,
      role: undefined,
      takenIn: [],
    };
    anchors.push(anchor);
    if (phrase) dates.push(anchor);
    if (headsWhatFollows(anchor, layout.blocks)) dayHeading = anchor;
  }

  for (const sentence of layout.sentences) {
    const { tokens, clauses } = sentence.wording;
    for (const clause of clauses) {
      const isWorded = countIn(tokens, clause.from, clause.to, ({ word }) => word.tag !== 'mark') > 0;
      if (isWorded && countIn(tokens, clause.from, clause.to, isDate) === 0) add(sentence, clause, clause.from, {});
      for (let at = clause.from; at < clause.to; at++) {
        const token = tokens[at];
        if (token?.phrase && token.word.text !== '<loose>') add(sentence, clause, at, token);
      }
    }
  }
  return { ...layout, anchors, dates, read, panels: new Map(), lists: listsIn(layout.blocks) };
}

export function restate(anchor: Anchor, whens: When[]): void {
  const [when = {}] = whens;
  Object.assign(anchor, { when, whens, own: timingOf(when, anchor.setting) });
}

export function takeIn(anchor: Anchor, others: Anchor[], whens: When[], role: Anchor['role']): void {
  restate(anchor, whens);
  Object.assign(anchor, { role, takenIn: others.filter((other) => other !== anchor) });
  for (const other of anchor.takenIn) other.role = 'taken in';
}

export const isBooked = ({ role }: Anchor): boolean =>
  role === 'stay' || role === 'journey' || role === 'pick-up' || role === 'drop-off';

export const couldBeAnItem = ({ kind, role }: Anchor): boolean => kind !== '<length>' && role !== 'taken in';
