import { LIMITS } from '../../model/limits';
import type { TextSpan } from '../../model/reading';
import { capitalised, shorten } from '../../model/text';
import type { Layout } from '../page/lay-out';
import { type Block, isListed, openingText, openingTokens, type Sentence } from '../page/outline';
import { isDate } from '../page/tokens';
import { spanOf } from '../text/excerpt';
import { anyOf, everyMatch, pattern, piece, wordsOf } from '../text/patterns';
import { lookUpWord } from '../words/lexicon';
import { PREP_VERB } from '../words/verbs';
import { inMidSentence } from './title-phrases';

/** Words that may say what to bring, pack or wear to something. */
export interface PrepList {
  sentence: Sentence;
  /** The index of the token that says so. */
  at: number;
  tasks: string[];
  spans: TextSpan[];
  /** The lines below, where they hold the things. */
  listed: Block[];
}

const OTHER_CUE = anyOf`
  (don'?t|do not) forget(?! to\b| that), remember(?! to\b| that), needs?(?! to\b), requires, brings, come (along )?with, dressed (up )?(in|as), report in, send(?= an? | \d), keep(?= your), take(?! place| part| a look), bringing,
  wearing, send (in|them|him|her|your \w+)( \w+){0,2} (with|in), dress code, attire, kit list, (kit|equipment|uniform)(?=:),
  packing list, have(?= your| the .* with you)`;
const CUE = everyMatch`\b(?:${OTHER_CUE}|${PREP_VERB})\b(?: is\b)?:?|\((?=(?:packed lunch|pe kit|swim\w* kit|water bottle)\b)`;
const NEEDED = pattern`^(?:please note:? )?(.{3,60}?),? (?:(?:is |are |will be )?(?:needed|required|essential|recommended|compulsory|a must)|(?:must|should) be (?:worn|brought|carried)|please\W*$)`;
const OWN_VERB = pattern`^(?:please |to |should |must )*(${PREP_VERB}|take)\b:?`;
const BETWEEN_THINGS = /(?:,? (?:and|&|\+|plus|as well as|along with) |, | \/ )(?![^(]*\))/i;
const WHY = piece`as|so|because|since|if|when|which|but|in case|unless|no|we|they|you|it|there|i`;
const TRAILING = pattern`(?:\t|;| --? | (?:is|are) (?:prefer|requir|recommend|encourag)ed\b| to (?:avoid|prevent|protect|keep)\b|(?<! with|such| well),? (?:${WHY})\b(?! well as)).*$|[.!?\s]+$`;
const PADDING = pattern`\b(?:along )?with (?:you|them|me)\b|\b(?:the )?following(?: items)?:?|\b(?:please|pls|too|thanks)\b`;
const NOT_A_THING = pattern`^(?:no|not|don't|do not|those|these|them|it|then)\b|\b(?:is|are|was|will|be)\b`;
const MAX_LISTED = 20;

function withoutDates({ wording: { text, tokens } }: Sentence, start: number): string {
  let words = '';
  for (const token of tokens) {
    if (token.start < start || (!token.phrase && token.word.tag !== 'link') || token.phrase?.inTitle) continue;
    words += text.slice(start, token.start).replace(/(?: (?:on|at|by|for|in|before|the|this))* $/i, '');
    start = token.end;
  }
  return words + text.slice(start);
}

/** One task for each thing named: "bring goggles and a towel" gives "Bring goggles" and "Bring a towel". */
function tasksOf(cue: string, things: string): string[] {
  let verb =
    OWN_VERB.exec(cue)?.[1]?.replace(/^byo$/i, 'bring') ?? (/wear|worn|attire|uniform/i.test(cue) ? 'wear' : 'bring');
  if (/code|dress(?::| is)/i.test(cue)) verb = 'dress code:';
  const named = things
    .replace(TRAILING, '')
    .replace(/^([^(]*)\).*/, '$1')
    .replace(/ with (?=an? (?:water|snack|packed|drink))/, ' and bring ');
  return named.split(BETWEEN_THINGS).flatMap((part) => {
    const words = part.replace(PADDING, '').trim();
    const own = OWN_VERB.exec(words);
    verb = own?.[1] ?? verb;
    const thing = words
      .slice(own?.[0].length)
      .replace(/^[\s:-]+| \([^)]*$| (?:or|and)$/g, '')
      .replace(/ {2,}/g, ' ');
    const isNamed =
      (/^[$£€]\d/.test(thing) || wordsOf(thing).some((word) => lookUpWord(word).isTelling)) && !NOT_A_THING.test(thing);
    return isNamed && !(cue === '(' && /[$£€]/.test(thing))
      ? shorten(capitalised(`${verb.toLowerCase()} ${inMidSentence(thing)}`), LIMITS.prepChars)
      : [];
  });
}

/** The lines that a line such as "What to bring" introduces. */
function listedUnder(block: Block, blocks: Block[]): Block[] {
  const first = blocks[block.index + 1];
  if (!first || (first.parent !== block && (block.shape !== 'name' || isListed(block)))) return [];
  const below = blocks.slice(first.index, first.index + MAX_LISTED);
  const end = below.findIndex((line, index) => {
    const isInList =
      first.parent === block
        ? line.parent === block
        : line.paragraph === first.paragraph && !openingText(below[index - 1] ?? block).includes(',');
    return !isInList || line.shape === 'label' || openingTokens(line).some(isDate);
  });
  return end < 0 ? below : below.slice(0, end);
}

function cuedLists(sentence: Sentence, blocks: Block[]): PrepList[] {
  const { block, excerpt, tokens } = sentence;
  const { text } = sentence.wording;
  const lists: PrepList[] = [];
  for (const { 0: cue, index } of text.matchAll(CUE)) {
    const at = tokens.findIndex(({ end }) => end > index);
    const own = tasksOf(cue, withoutDates(sentence, index + cue.length));
    const listed =
      (own.length === 0 || text.endsWith(':')) && block.sentences.at(-1) === sentence ? listedUnder(block, blocks) : [];
    const tasks = listed.length > 0 ? listed.flatMap((line) => tasksOf(cue, openingText(line))) : own;
    const isSaid = lists.some(
      (list) =>
        list.listed.length > 0 ||
        (list.tasks.includes(tasks[0] ?? '') && OWN_VERB.test(tokens[list.at]?.word.text ?? '')),
    );
    if (!isSaid)
      lists.push({ sentence, at, listed, tasks, spans: [spanOf(excerpt, index), ...listed.map(({ span }) => span)] });
  }
  return lists;
}

/** Bullets under a bullet, and "Helmets required". */
function uncuedList(sentence: Sentence, blocks: Block[]): PrepList[] {
  const { block, excerpt, tokens } = sentence;
  const { text } = sentence.wording;
  const listed = isListed(block) && block.sentences.at(-1) === sentence ? listedUnder(block, blocks) : [];
  if (listed.length > 0) {
    const tasks = listed.map((line) => shorten(capitalised(openingText(line)), LIMITS.prepChars));
    return [{ sentence, at: tokens.length, listed, spans: listed.map(({ span }) => span), tasks }];
  }
  const needed = /need|requir|essent|recomm|compul|must|should|please\W*$/i.test(text) && NEEDED.exec(text);
  if (!needed || tokens.some(isDate)) return [];
  const at = tokens.findLastIndex(({ start, word }) => start < needed[0].length && word.tag !== 'mark');
  const tasks = tasksOf(needed[0].slice(needed[1]?.length), needed[1] ?? '');
  return [{ sentence, at, listed, spans: [spanOf(excerpt)], tasks }];
}

export function prepListsIn({ sentences, blocks }: Layout): PrepList[] {
  const hasTasks = ({ tasks }: PrepList): boolean => tasks.length > 0;
  return sentences.flatMap((sentence) => {
    const cued = cuedLists(sentence, blocks).filter(hasTasks);
    return cued.length > 0 ? cued : uncuedList(sentence, blocks).filter(hasTasks);
  });
}
