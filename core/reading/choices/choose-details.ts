import { type Survey, textOf } from '../candidates/anchors';
import { placePhrases } from '../candidates/place-phrases';
import type { PrepList } from '../candidates/prep-lists';
import { type Clues, type Option, roughly, type Value } from '../learned/clues';
import type { Model } from '../learned/model';
import type { Sentence } from '../page/outline';
import { countIn, isEvent } from '../page/tokens';
import { cached } from '../text/memo';
import { pattern } from '../text/patterns';
import { PLACE_WORDS } from '../words/places';
import { type Candidate, giverOf, type Phrase, titleTokens } from './candidate';
import { relationTo, sentencesAbout } from './relation';
import { addWords, neighbourClues, sharedWords, standingOf } from './surroundings';

type Named = Omit<Candidate, 'alone'>;

const PLACE_REACH = 10;
const CLOSURE = pattern`\b(?:no (?:school|classes|students|pupils)|clos(?:ed|ure)|shut|inset|half[ -]term|days? off|(?:pupil|student)[ -]free|in-?service|(?:training|pd|staff[ -]only|teacher[ -]only|development|teacher work) ?day|holidays?|birthday|anniversary|recess|vacation|leave)\b(?! (?:party|club|camp|dinner|lunch|concert))|<holiday>$`;
const LINK_REACH = 30;
const addOwnWords = neighbourClues('own');

/** What a thing is, by its title and the words around its date: a task or an event, a whole day or not. */
export function weighNature(ranker: 'task' | 'allDay', named: Named, model: Model): Clues {
  const { anchor, timing } = named;
  const words = titleTokens(named);
  const clues = model.clues(ranker).add('kind', anchor.kind, anchor.when.day?.form);
  clues.add('timed', timing.start !== null, timing.durationMin !== null, timing.timeWords !== null);
  clues.add('runs', timing.span !== null, timing.repeat !== null).add('last', words.at(-1)?.word.stem);
  clues.add('first', words[0]?.word.id).add('first sense', words[0]?.word.sense, words[1]?.form);
  clues.add('order', words[0]?.word.isTaskVerb, words.some(isEvent), timing.start !== null);
  for (const [index, { word }] of words.slice(0, 12).entries()) {
    clues.add('title', word.stem).add('sense', word.sense);
    clues.add('pair', word.stem, words[index + 1]?.word.stem);
  }
  addWords(clues, 'word', anchor.sentence.tokens, anchor.at - 12, anchor.at + 12);
  addOwnWords(clues, anchor);
  const [title, clause] = [words.map(({ word }) => word.text).join(' '), textOf(anchor.sentence, anchor.clause)];
  return ranker === 'allDay' ? clues.add('closes', CLOSURE.test(title), CLOSURE.test(clause)) : clues;
}

function sideOf(place: Phrase, title: Phrase): Value {
  if (place.from >= title.to) return roughly(place.from - title.to);
  if (place.to <= title.from) return 'before';
  return place.from > title.from ? 'ends' : 'is';
}

function addLack(clues: Clues, named: Named, { genre }: Survey): Clues {
  const [words, { kind, sentence, at }] = [titleTokens(named), named.anchor];
  clues.add('none', kind, named.timing.start !== null).add('none in', genre, sentence.block.shape);
  clues.add('none after', sentence.tokens[at - 1]?.form);
  return clues.add('none for', words[0]?.word.isTaskVerb, words.some(isEvent));
}

/** Returns a function that lists where a thing could be; null stands for nowhere. */
export function placeFinder(survey: Survey, model: Model): (named: Named) => Option<Phrase | null>[] {
  const placesIn = cached((sentence: Sentence) => {
    const { tokens, block } = sentence;
    const options = placePhrases(sentence.wording).map(({ from, to }) => {
      const clues = model.clues('place');
      const lead = tokens[from - 1]?.word.tag === 'determiner' ? from - 2 : from - 1;
      const last = tokens[to - 1];
      clues
        .add('before', tokens[lead]?.word.id, tokens[from]?.form)
        .add('two before', tokens[lead - 1]?.word.stem, tokens[lead]?.word.id);
      clues
        .add('forms before', tokens[lead - 1]?.form, tokens[lead]?.form)
        .add('after', tokens[to]?.form, tokens[to + 1]?.form);
      clues
        .add('last', last?.word.stem)
        .add('last sense', last?.word.sense, last?.isCapital)
        .add('length', roughly(to - from));
      const isPlaceName = countIn(tokens, from, to, ({ word }) => PLACE_WORDS.has(word.text)) > 0;
      clues.add('place word', isPlaceName).add('place word after', isPlaceName, tokens[lead]?.form);
      for (const { word } of tokens.slice(from, to)) clues.add('has', word.stem).add('has sense', word.sense);
      clues
        .add('line', block.shape, from === 0, to === tokens.length)
        .add('under', survey.blocks[block.index - 1]?.shape, block.shape, from === 0)
        .add('standing', standingOf(block));
      addWords(clues, 'label', block.label, 0, 4, from <= block.label.length + 1 && tokens[to]?.word.text !== ':');
      return { value: { sentence, from, to }, clues };
    });
    return model.shortlist(options, 3 * sentence.wording.clauses.length);
  });

  return (named) => {
    const { anchor } = named;
    const addRelation = relationTo(named, survey);
    const title = named.titles[0]?.value;
    const timedIn = giverOf(named, 'time')?.sentence;
    const sentences = sentencesAbout(named, survey).map((value) => ({
      value,
      clues: addRelation(model.clues('place'), value)
        .add('gave the time', value === timedIn)
        .add('shape', value.block.shape),
    }));
    const options = model.shortlist(sentences, PLACE_REACH).flatMap(({ value: sentence, clues: relation }) => {
      return placesIn(sentence).map(({ value, clues: worded }) => {
        const clues = model.clues('place').include(worded).include(relation);
        if (title?.sentence === sentence) clues.add('title', sideOf(value, title));
        const isInClause = value.from >= anchor.clause.from && value.to <= anchor.clause.to;
        if (sentence === anchor.sentence)
          clues.add('from the date', roughly(value.from - anchor.at)).add('in clause', isInClause);
        return { value, clues };
      });
    });
    return [{ value: null, clues: addLack(model.clues('place'), named, survey) }, ...options];
  };
}

/** The addresses near a thing; null stands for none of them. */
export function linkOptions(named: Named, survey: Survey, model: Model): Option<Phrase | null>[] {
  const { sentences } = survey;
  const own = named.anchor.sentence;
  const links = sentences
    .slice(Math.max(0, own.index - LINK_REACH), own.index + LINK_REACH)
    .filter(({ wording }) => wording.hasLink)
    .flatMap((sentence) =>
      sentence.tokens.flatMap(({ word }, from) => (word.text === '<link>' ? { sentence, from, to: from + 1 } : [])),
    );
  if (links.length === 0) return [];
  const addRelation = relationTo(named, survey);
  const firstAfter = links.findIndex(({ sentence }) => sentence.index >= own.index);
  const options = links.slice(0, LINK_REACH).map((value, index) => {
    const { sentence, from } = value;
    const clues = addRelation(model.clues('link'), sentence)
      .add('nth', roughly(index - firstAfter), Math.min(links.length, 3))
      .add('standing', standingOf(sentence.block));
    const address = sentence.wording.text.slice(sentence.tokens[from]?.start, sentence.tokens[from]?.end);
    const parts = address.toLowerCase().match(/[a-z]+/g) ?? [];
    for (const part of parts.slice(1, 8)) clues.add('address', part);
    const lead = from > 0 ? sentence.tokens.slice(0, from) : (sentences[sentence.index - 1]?.tokens ?? []);
    addWords(clues, 'before', lead, lead.length - 8, lead.length);
    clues.add('names it', Math.min(sharedWords(titleTokens(named), lead), 2));
    return { value, clues };
  });
  return [{ value: null, clues: addLack(model.clues('link'), named, survey) }, ...options];
}

/** The items that some things to bring could be for; null stands for none of them. `items` are in text order. */
export function prepOptions<Item extends Named>(
  list: PrepList,
  items: Item[],
  survey: Survey,
  model: Model,
): Option<Item | null>[] {
  const { sentence, at, tasks, listed } = list;
  const { tokens } = sentence;
  const cue = tokens[at]?.word.id;
  const none = model.clues('prep').add('cue', cue).add('cue in', cue, survey.genre);
  none.add('things', roughly(tasks.length), listed.length > 0).add('standing', standingOf(sentence.block));
  none.add('after', cue, tokens[at + 1]?.form).add('ends', tokens.at(-1)?.form);
  addWords(none, 'earlier', tokens, at - 6, at);
  addWords(none, 'later', tokens, at + 1, at + 8);
  for (const { word } of tokens.slice(at + 1, at + 5)) none.add('sense', word.sense);

  const before = items.filter(
    ({ anchor }) => anchor.sentence.index < sentence.index || (anchor.sentence === sentence && anchor.at <= at),
  ).length;
  const first = Math.max(0, before - 6);
  const options = items.slice(first, before + 3).map((item, index) => {
    const [words, title] = [titleTokens(item), item.titles[0]?.value];
    const clues = relationTo(item, survey)(model.clues('prep'), sentence);
    clues.add('nth', first + index - before).add('is first', first + index === 0, roughly(items.length));
    clues.add('for', words[0]?.word.isTaskVerb, words.some(isEvent), item.timing.start !== null);
    clues.add('is its title', title?.sentence === sentence && title.to > at && title.from <= at + 2);
    clues.add('names it', Math.min(sharedWords(words, tokens), 2), sentence === item.anchor.sentence);
    return { value: item, clues };
  });
  return [{ value: null, clues: none }, ...options];
}
