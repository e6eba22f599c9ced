import type { Anchor, Survey } from '../candidates/anchors';
import { hasDay } from '../dates/when';
import type { Clues } from '../learned/clues';
import { recordRelation, type Sentence } from '../page/outline';
import { giversTo, type Timed } from './candidate';
import { HEADLINE_SIZE } from './print-evidence';
import { distance, nearness } from './surroundings';

const SENTENCES_BEFORE = 14;
const SENTENCES_AFTER = 7;
const OPENING_SENTENCES = 4;

/** The sentences that could name a thing or say where it is. */
export function sentencesAbout(timed: Timed, { sentences, dates, panels }: Survey): Sentence[] {
  const { sentence, datesBefore } = timed.anchor;
  const { heading, parent, diary, index } = sentence.block;
  const headlines = panels.get(sentence.block)?.blocks.filter(({ size }) => size > HEADLINE_SIZE) ?? [];
  const sameDay = dates
    .slice(Math.max(0, datesBefore - 10), datesBefore + 10)
    .filter(({ own, when }) => hasDay(when) && own.date === timed.timing.date);
  const around = sentences.slice(Math.max(0, sentence.index - SENTENCES_BEFORE), sentence.index + 1 + SENTENCES_AFTER);
  const isNoOtherEntry = ({ block }: Sentence): boolean =>
    !diary || block.diary !== diary || Math.abs(block.index - index) < 2 || block.index === diary.first;
  const near = [...around, ...sentences.slice(0, 2 * OPENING_SENTENCES)].filter(isNoOtherEntry);
  const above = [heading, heading?.heading, parent, ...headlines].flatMap((block) => block?.sentences[0] ?? []);
  return [...new Set([...near, ...above, ...[...sameDay, ...giversTo(timed)].map((other) => other.sentence)])];
}

/** Returns a function that describes how a sentence stands to a thing's own. */
export function relationTo(timed: Timed, { dates, genre, read }: Survey): (clues: Clues, sentence: Sentence) => Clues {
  const { sentence: own, kind, datesBefore } = timed.anchor;
  const nearby = dates.slice(Math.max(0, datesBefore - 20), datesBefore + 20);
  const givers = giversTo(timed);
  const isMine = (date: Anchor): boolean =>
    givers.includes(date) || (hasDay(date.when) && date.own.date === timed.timing.date);
  const otherDays = nearby.filter((date) => hasDay(date.when) && !isMine(date));
  const comingDays = new Set(otherDays.map((date) => date.own.date).filter((day) => day > read.day));
  const otherParagraphs = new Set(otherDays.map((date) => date.sentence.block.paragraph));
  const ownRecords = new Set(nearby.filter(isMine).map((date) => date.sentence.block.record));
  return (clues, sentence) => {
    const { block } = sentence;
    if (sentence === own) return clues.add('own', kind, genre).add('own role', timed.anchor.role, block.shape);
    const [near, far] = [nearness(own, sentence), distance(own, sentence)];
    const itsDates = nearby.filter((date) => date.sentence === sentence);
    const dated = itsDates.length === 0 ? 'undated' : itsDates.some(isMine) ? 'mine' : 'other';
    const isBetween = ({ sentence: { index } }: Anchor): boolean => (index - own.index) * (index - sentence.index) < 0;
    clues.add('near', near, far).add('near shapes', near, own.block.shape, block.shape);
    clues.add('far shapes', far, own.block.shape, block.shape).add('its dates', dated, block.shape);
    clues.add('days between', Math.min(otherDays.filter(isBetween).length, 2), far < 0);
    clues.add('opening', Math.min(sentence.index, OPENING_SENTENCES), Math.min(comingDays.size, 3));
    if (own.block.diary ?? block.diary)
      clues.add('lists', own.block.diary !== undefined, block.diary === own.block.diary, dated);
    if (block.paragraph !== own.block.paragraph)
      clues.add('paragraph has another day', otherParagraphs.has(block.paragraph), block.shape === 'prose');
    const record = recordRelation(own.block, block);
    if (record) clues.add('record', record, ownRecords.has(block.record));
    return clues.add('near roles', near, own.block.role, block.role);
  };
}
