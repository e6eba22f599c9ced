import { phrasesOf } from '../mentions/combine-mentions';
import { textBefore } from '../mentions/refine-mentions';
import { isDated } from '../mentions/when';
import { anyOf, everyMatch, pattern, piece } from '../patterns';
import { isEventWord } from '../words/events';
import { AUXILIARY, CONJUNCTION, DETERMINER, PREPOSITION, SUBJECT } from '../words/grammar';
import { MOVED } from '../words/messages';
import { HAPPENS, PREP_VERB, REMEMBER, REQUIRED, TASK_VERBS } from '../words/verbs';
import type { Gap, Stretch } from './stretch';
import { isNamed, wordingOf } from './wording';

export type JointKind = 'semicolon' | 'then' | 'comma' | 'and' | 'leadIn' | 'runOn';

const FRESH_START = anyOf`
  ${REMEMBER}, remind me, (i|we) (also )?(need to|have to|gotta|must), i'?ve got( to)?, i said i'?d, i'll bring,
  no wait, (no )?hang on, wait no, no sorry, or no(?= (at )?\w+$), sorry, actually, scratch that, i mean, make (it|that),
  (can|could) (you|we), how about, (please|pls)(?= \w), kindly, (?<=(\d|[ap]m|day|noon|clock|thirty|row) )${PREP_VERB}`;

/** "(bring boots)" and "(ID required)" are clauses of their own. */
const PREP_IN_BRACKETS = piece`(?:${PREP_VERB}|${REMEMBER}|please|take|needs?)\b|[\w ]{1,30} ${REQUIRED}\)`;
const ENCLOSED = everyMatch`\((?!${PREP_IN_BRACKETS})[^()]{0,120}\)|(?<=\w )"[^"]{0,80}"`;

const LINKING_WORD = piece`(?:${PREPOSITION}|${CONJUNCTION}|${AUXILIARY}|${HAPPENS}|not|instead|that|before|after)`;
const CARRIES_ON = pattern`^(?:[^\w\s]| ${LINKING_WORD}\b| [^\w@])`;

const RELATING_WORD = piece`(?:${MOVED}|that|which|if|so|because|will|was|not|instead)`;
const TIES_TIMES = pattern`[(),]|\b${RELATING_WORD}\b|\b(?:for|of|to|until|the|before|after|about|arr) $`;

const ONLY_DESCRIBES = pattern`\b(?:(?:for|about|of)(?: the)?|my|our|your|a) $`;
const AFTER_FULL_WORD = piece`(?<!\b(?:${PREPOSITION}|${DETERMINER}|${AUXILIARY}|${SUBJECT}|and|or|go|come))`;
const WORD_AFTER_FULL_WORD = everyMatch`${AFTER_FULL_WORD} ([a-z]+)(?= \w)`;

const VERB_WITH_OBJECT = everyMatch`${AFTER_FULL_WORD} (?=[a-z]+ (?!${PREPOSITION}\b|the \d)[a-z])`;
const TAKES_A_VERB = pattern`\b(?:help|watch|make|let|see|tell|ask|that|who)\b`;

function matching(joint: RegExp): (stretch: Stretch) => Gap[] {
  return ({ text, mentions }) => {
    if (text.search(joint) < 0) return [];
    let next = 0;
    return [...text.replace(ENCLOSED, (found) => '_'.repeat(found.length)).matchAll(joint)]
      .map(({ 0: found, index }) => ({ start: index, end: index + found.length }))
      .filter(({ start, end }) => {
        while ((mentions[next]?.end ?? Infinity) <= start) next++;
        return start > 0 && end <= (mentions[next]?.start ?? Infinity);
      });
  };
}

/** Dictation has no punctuation: between two times, one thing may end and the next begin. */
function runOnGaps({ text, mentions }: Stretch): Gap[] {
  if (mentions.length < 2) return [];
  const phrases = phrasesOf(mentions, text).filter((phrase) =>
    phrase.mentions.some(({ when, inTitle }) => isDated(when) && !inTitle),
  );
  if (phrases.length < 2) return [];
  const timeComesFirst = !isNamed(wordingOf(text.slice(0, Math.min(phrases[0]?.start ?? 0, 200)), []).body);
  return phrases.flatMap((phrase, index) => {
    const next = phrases[index + 1];
    const between = text.slice(phrase.end, next?.start);
    if (
      !next ||
      TIES_TIMES.test(between) ||
      ONLY_DESCRIBES.test(textBefore(phrase, text)) ||
      (/\bthe $/i.test(textBefore(phrase, text)) && !phrase.mentions[0]?.when.day) ||
      text.endsWith("'s", phrase.end)
    )
      return [];
    const verb = [...between.matchAll(WORD_AFTER_FULL_WORD)].find((word) =>
      TASK_VERBS.has(word[1]?.toLowerCase() ?? ''),
    );
    const atNextTime = between.search(/ (?:(?:at|on|by|from) )?$/i);
    const offset = timeComesFirst ? atNextTime : CARRIES_ON.test(between) ? (verb?.index ?? -1) : 0;
    return offset < 0 ? [] : { start: phrase.end + offset, end: phrase.end + offset + 1 };
  });
}

const CLOCK_PUNCTUATION = /\d[:.]\d/g;
const VERB_AND_NEXT_WORD = /^(\w+) (?:up )?(\w+)/;

/** In a string of orders, each verb after a time or before "the" starts one: "call Mum tomorrow buy stamps". */
function verbGaps({ text, mentions }: Stretch): Gap[] {
  if (/[,.!?:]/.test(text.replace(CLOCK_PUNCTUATION, '')) || TAKES_A_VERB.test(text)) return [];
  const timeEnds = new Set(mentions.filter(({ when }) => isDated(when) || when.loose).map(({ end }) => end));
  return matching(VERB_WITH_OBJECT)({ offset: 0, text, mentions }).filter(({ start, end }) => {
    const [, verb = '', object = ''] = VERB_AND_NEXT_WORD.exec(text.slice(end, end + 40).toLowerCase()) ?? [];
    const hasArticle = /^(?:the|my|some)$/.test(object);
    return (
      TASK_VERBS.has(verb) &&
      (isEventWord(verb) ? timeEnds.has(start) && hasArticle : timeEnds.has(start) || hasArticle)
    );
  });
}

const THEN = piece`(?:then|(?<!\b(?:i|we|will|is|are|can|should) )also|after that|followed by)`;

/** The places where a sentence may come apart, strongest first. */
export const JOINTS: [JointKind, (stretch: Stretch) => Gap[]][] = [
  ['semicolon', matching(/ ?; ?| • |,? [2-9]\) /g)],
  ['then', matching(everyMatch`,? (?:(?:oh )?and )?${THEN}\b,? |,? (?:oh and|plus|but) `)],
  ['and', matching(everyMatch`(?<!,) (?:and|&) (?=(?:${[...TASK_VERBS].join('|')}) )`)],
  [
    'comma',
    matching(
      everyMatch`, (?:and |so )?| (?:comma|full stop) |(?<=\w),(?=[a-z])| (?:--?|[|/]) |\.{2,4} ?| [:;]-?[)(dp] | \((?=[a-z])`,
    ),
  ],
  ['and', matching(/ (?:and|&|\+|n|so) /gi)],
  ['leadIn', matching(everyMatch`(?<!\b(?:to|that|if|you|when|because|as|no)) (?=${FRESH_START}\b)`)],
  ['runOn', runOnGaps],
  ['runOn', verbGaps],
];
