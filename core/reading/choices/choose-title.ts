import type { Anchor, Survey } from '../candidates/anchors';
import { hasDay } from '../dates/when';
import { type Clues, type Option, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { type Block, openingTokens, type Sentence } from '../page/outline';
import { countIn, isDate, isTelling } from '../page/tokens';
import { mix } from '../text/hash';
import { cached } from '../text/memo';
import { giversTo, type Phrase, type Timed } from './candidate';
import { HEADLINE_SIZE, titleEvidence } from './print-evidence';
import { addWords, distance, nearness, sharedWords, standingOf } from './surroundings';
import { type TitleRange, wordedTitles } from './title-clues';

const SENTENCES_BEFORE = 14;
const SENTENCES_AFTER = 7;
const OPENING_SENTENCES = 4;
const OWN_PHRASES = 30;
const OTHER_PHRASES = 4;

type TitlePhrase = Phrase & TitleRange;

/** How often each word, and each pair of words, is in the text. */
function repeatsIn(sentences: Sentence[]): Map<number, number> {
  const counts = new Map<number, number>();
  const count = (key: number): unknown => counts.set(key, (counts.get(key) ?? 0) + 1);
  for (const { tokens } of sentences) {
    tokens.forEach(({ word }, index) => {
      const next = tokens[index + 1]?.word;
      if (word.isTelling) count(word.stem);
      if (word.isOpen && next?.isOpen) count(pairOf(word.stem, next.stem));
    });
  }
  return counts;
}

/** The words that name a sender, or someone greeted, addressed or signing. */
function peopleIn(sentences: Sentence[]): Set<string> {
  const people = new Set<string>();
  for (const { tokens, block } of sentences) {
    for (const name of block.message.sender?.toLowerCase().split(/,? /) ?? []) people.add(name);
    tokens.forEach(({ word, isCapital }, index) => {
      const isAddressed = /^(?:hi|hello|hey|dear|@|mr|mrs|ms)$/.test(tokens[index - 1]?.word.text ?? '');
      if ((isAddressed || (block.isSignature && tokens.length < 3)) && isCapital && word.tag === 'unknown')
        people.add(word.text);
    });
  }
  return people;
}

/** Where names and dates take turns on the lines, whether the run ends on a date, so that each name is above its own. */
function endsOnADate({ index }: Block, blocks: Block[]): boolean {
  let last = index;
  while (last < index + 40 && blocks[last + 1]?.shape === 'name' && blocks[last + 2]?.shape === 'date') last += 2;
  return blocks[last + 1]?.shape !== 'name';
}

const pairOf = (first = 0, second = 0): number => mix(first, second >>> 1) >>> 2;

function addPlaceInOwnSentence(
  clues: Clues,
  { from, to }: TitlePhrase,
  { sentence: { tokens }, at, clause, kind }: Anchor,
): void {
  const isClause = kind === 'clause';
  const side = isClause
    ? 'clause'
    : at < from
      ? 'after'
      : at >= to
        ? 'before'
        : at === from || at === to - 1
          ? 'edge'
          : 'around';
  const inClause =
    from >= clause.to || to <= clause.from ? 'outside' : from >= clause.from && to <= clause.to ? 'inside' : 'across';
  const isOrder = tokens[from]?.word.canBeVerb;
  clues.add('side', side, inClause).add('side of', side, tokens[at - 1]?.form, isOrder);
  clues.add('left before', Math.min(countIn(tokens, clause.from, from, isTelling), 4), side, inClause);
  clues.add('left after', Math.min(countIn(tokens, to, clause.to, isTelling), 4), side, inClause);
  if (side !== 'before' && side !== 'after') return;
  const [start, end] = side === 'before' ? [to, at] : [at + 1, from];
  clues.add('gap', roughly(end - start), side).add('dates in gap', countIn(tokens, start, end, isDate), side);
  if (end > start) clues.add('gap ends', tokens[start]?.form, tokens[end - 1]?.form, side);
  if (end - start < 7)
    for (let index = start; index < end; index++) clues.add('in gap', tokens[index]?.word.stem, side);
  clues.add('occasion in gap', countIn(tokens, start, end, ({ word }) => word.isEvent) > 0, side);
}

/** The sentences that could name a thing or say where it is. */
export function sentencesAbout(timed: Timed, { sentences, dates, panels }: Survey): Sentence[] {
  const { sentence, datesBefore } = timed.anchor;
  const { heading, parent } = sentence.block;
  const headlines = panels.get(sentence.block)?.blocks.filter(({ size }) => size > HEADLINE_SIZE) ?? [];
  const sameDay = dates
    .slice(Math.max(0, datesBefore - 10), datesBefore + 10)
    .filter(({ own, when }) => hasDay(when) && own.date === timed.timing.date);
  return [
    ...new Set([
      ...sentences.slice(Math.max(0, sentence.index - SENTENCES_BEFORE), sentence.index + 1 + SENTENCES_AFTER),
      ...sentences.slice(0, OPENING_SENTENCES),
      ...[heading, heading?.heading, parent, ...headlines].flatMap((block) => block?.sentences[0] ?? []),
      ...[...sameDay, ...giversTo(timed)].map((other) => other.sentence),
    ]),
  ];
}

/** Returns a function that describes how a sentence stands to a thing's own. */
export function relationTo(
  timed: Timed,
  { dates, genre, blocks }: Survey,
): (clues: Clues, sentence: Sentence) => Clues {
  const { sentence: own, clause, kind, datesBefore, at } = timed.anchor;
  const nearby = dates.slice(Math.max(0, datesBefore - 20), datesBefore + 20);
  const givers = giversTo(timed);
  const isMine = (date: Anchor): boolean =>
    givers.includes(date) || (hasDay(date.when) && date.own.date === timed.timing.date);
  const otherDays = nearby.filter((date) => hasDay(date.when) && !isMine(date));
  const telling = Math.min(countIn(own.tokens, clause.from, clause.to, isTelling), 4);
  const namesOccasion = countIn(own.tokens, clause.from, clause.to, ({ word }) => word.isEvent) > 0;
  const namesAreAbove = own.block.shape === 'date' && endsOnADate(own.block, blocks);
  return (clues, sentence) => {
    const { block } = sentence;
    if (sentence === own) {
      addWords(clues, 'own label', block.label);
      clues
        .add('own opens', own.tokens[0]?.word.id)
        .add('own before', own.tokens[at - 2]?.word.stem, own.tokens[at - 1]?.word.id);
      return clues
        .add('own', kind, genre)
        .add('own line', block.role, block.shape)
        .add('own words', telling, namesOccasion);
    }
    const [near, far] = [nearness(own, sentence), distance(own, sentence)];
    const itsDates = nearby.filter((date) => date.sentence === sentence);
    const dated = itsDates.length === 0 ? 'undated' : itsDates.some(isMine) ? 'mine' : 'other';
    const isBetween = ({ sentence: { index } }: Anchor): boolean => (index - own.index) * (index - sentence.index) < 0;
    clues
      .add('near', near, far)
      .add('near shapes', near, own.block.shape, block.shape)
      .add('far shapes', far, own.block.shape, block.shape);
    clues
      .add('its dates', dated, block.shape)
      .add('days between', Math.min(otherDays.filter(isBetween).length, 2), far < 0);
    clues.add('opening', Math.min(sentence.index, OPENING_SENTENCES), Math.min(otherDays.length, 3));
    if (own.block.shape === 'date') clues.add('turns', far, namesAreAbove, block.paragraph === own.block.paragraph);
    return clues.add('near roles', near, own.block.role, block.role);
  };
}

/** Returns a function that lists a thing's possible titles. */
export function titleFinder(survey: Survey, model: Model): (timed: Timed) => Option<Phrase>[] {
  const { sentences, blocks, genre } = survey;
  const setting = genre === 'typed' ? genre : undefined;
  const newClues = (): Clues => model.clues('title', setting);
  const repeats = repeatsIn(sentences);
  const people = peopleIn(sentences);
  const topic = openingTokens(blocks.find(({ role }) => role === 'subject') ?? blocks[0]).slice(0, 16);

  const phrasesIn = cached((sentence: Sentence): Option<TitlePhrase>[] => {
    const { wording, tokens, block } = sentence;
    const ofLine = newClues();
    ofLine
      .add('line', block.role, block.shape, genre)
      .add('standing', standingOf(block))
      .add('nth', roughly(sentence.index), block.shape, genre);
    ofLine.add('between', blocks[block.index - 1]?.shape, block.shape, blocks[block.index + 1]?.shape);
    ofLine.add(
      'opens paragraph',
      blocks[block.index - 1]?.paragraph !== block.paragraph,
      blocks[block.index + 1]?.paragraph !== block.paragraph,
      block.shape,
    );
    addWords(ofLine, 'label', block.label);
    const timesOf = (left: number): number =>
      Math.min(repeats.get(pairOf(tokens[left]?.word.stem, tokens[left + 1]?.word.stem)) ?? 0, 3);
    const valueFrom = tokens[block.label.length]?.word.text === ':' ? block.label.length : 0;
    const heading = openingTokens(block.heading);
    return wordedTitles(wording, newClues).map(({ value: { from, to, head }, clues: worded }) => {
      const clues = newClues().include(worded).include(ofLine);
      const opens = from < valueFrom ? 'label' : countIn(tokens, valueFrom, from, isTelling) === 0;
      const closes = countIn(tokens, to, tokens.length, isTelling) === 0;
      clues.add('fills', opens, closes, block.shape).add('fills role', opens, closes, block.role);
      clues.add('head repeats', roughly(repeats.get(head?.word.stem ?? 0) ?? 0), head?.word.isEvent);
      clues
        .add('pairs repeat', to - from > 1 && timesOf(from), to - from > 1 && timesOf(to - 2))
        .add('cuts a pair', timesOf(from - 1), timesOf(to - 1));
      clues.add(
        'names someone',
        Math.min(
          countIn(tokens, from, to, ({ word }) => people.has(word.text)),
          2,
        ),
        to - from < 3,
      );
      if (topic[0] !== tokens[0])
        clues.add(
          'in topic',
          Math.min(sharedWords(tokens, topic, from, to), 4),
          Math.min(sharedWords(tokens, heading, from, to), 2),
        );
      return { value: { sentence, from, to, head }, clues };
    });
  });
  const bestIn = cached((sentence: Sentence) =>
    model.shortlist(phrasesIn(sentence), sentence.block.size > HEADLINE_SIZE ? OWN_PHRASES : OTHER_PHRASES),
  );

  return (timed) => {
    const { anchor, timing } = timed;
    const own = anchor.sentence.tokens;
    const addRelation = relationTo(timed, survey);
    return (anchor.phrase ? sentencesAbout(timed, survey) : [anchor.sentence]).flatMap((sentence) => {
      const relation = addRelation(newClues(), sentence);
      const isOwn = sentence === anchor.sentence;
      return (
        isOwn
          ? model.shortlist(
              phrasesIn(sentence).filter(
                ({ value }) => value.to > anchor.clause.from - 25 && value.from < anchor.clause.to + 15,
              ),
              OWN_PHRASES * sentence.wording.clauses.length,
            )
          : bestIn(sentence)
      ).map(({ value, clues: standing }) => {
        const clues = newClues().include(standing).include(relation);
        clues.add('for', timing.start !== null, value.head?.word.isEvent, sentence.tokens[value.from]?.word.isTaskVerb);
        if (isOwn) addPlaceInOwnSentence(clues, value, anchor);
        else {
          const sharesHead = own.some(({ word }) => word.stem === value.head?.word.stem);
          clues.add(
            'echoed',
            sharesHead,
            Math.min(sharedWords(sentence.tokens, own, value.from, value.to), 3),
            value.head?.word.isEvent,
          );
        }
        return {
          value,
          clues: survey.isPrinted ? clues.assume(titleEvidence(value, clues.score, anchor, survey)) : clues,
        };
      });
    });
  };
}
