import { LIMITS } from '../../model/limits';
import { shorten } from '../../model/text';
import { FINITE_VERB, isNamed, PRONOUN_SUBJECT, mainPartOf, type Wording } from '../clauses/wording';
import { anyOf, everyMatch, pattern, piece, TIME_MARK, wordsOf } from '../patterns';
import { CLOSURE, endsWithEvent, isEventWord, namesEvent } from '../words/events';
import { AUXILIARY, CONJUNCTION, DETERMINER, PREPOSITION, SUBJECT } from '../words/grammar';
import { CALLED_OFF, MOVED } from '../words/messages';
import { HAPPENS, TASK_VERBS } from '../words/verbs';

/** A title takes more phrases only while it stays within so many words. The user's own words get more room. */
const WORD_BUDGET = { command: 9, phrase: 8, statement: 6 };
/** Less room is given to what follows the time and a comma: "Dinner Friday, Nobu, all welcome". */
const ASIDE_PENALTY = 3;

const TIME_IN_BRACKETS = piece`\([^()]{0,24}§[^()]{0,12}\)|\[§\]`;
const TIME_LABEL = piece`(?:ko|dep|departs|arr|originally(?: scheduled)?|kick[ -]?off|not|instead of|date|time|slot|was|now|to|starts?|doors(?: open)?)`;
const TIME_AND_ITS_PUNCTUATION = everyMatch`${TIME_IN_BRACKETS}|(?:(?!^)\b${TIME_LABEL}:? )?§(?: (?:ko|kick[ -]?off|start)\b)?`;

const SEE_YOU_AT = piece`see (?:you|u|ya)(?: at| in)?(?= \S* ?(?:the|for) )`;
const LOOSE_START = pattern`^(?:[\s,.:;!?&|/*•>=)\]-]|(?:the|an?(?! [&-])|your|our|my|his|her|their|this|and|is|for|${SEE_YOU_AT})\s)+`;

/** Not the "in" of "hand the form in". */
const HANGING_IN = piece`
  in(?<!(hand|turn|fill|send|let|check|sign|log|gets?|put|take|drop|bring|pop|move|stay|lie|sleep|night|bins?)\b.{0,30})`;
const HANGING_ON = piece`on(?<!(put|turn|switch|try) .{0,30})`;
const HANGING_WORD = anyOf`
  at, by, from, for, is, are, the, an?, and, or, to, this, next, of, with, between, until, about, ${HANGING_IN},
  ${HANGING_ON}`;
const LOOSE_END = pattern`(?:[\s,.:;!?&@|/*•>=([~-]|\s${HANGING_WORD}(?<! A))$`;

const PHRASE_START = pattern`(?= (?!of )(?:${PREPOSITION}|and) |, | - | ?\(|: | ?§)`;
const SCHEDULING_WORDS = pattern`
  ^(?:\s|§|'\w+|\b${anyOf`
    ${AUXILIARY}, ${HAPPENS}, ${MOVED}, ${CALLED_OFF}, be, been, being, not, all, also, still, just, attend(?= to| §),
    (to )?carry out, back on, pencill?ed in, stands, follow, (us|you|me) down(( §)? for)?, held, conducted, organi[sz]ed,
    observed, celebrated, remains?, set, planned, arranged, happening, taking place, go(ing)? ahead, going to be, got,
    having, doing, expected, (to|for|on)(?= ?§| be\b| take place|$), start, begin, (and )?(run|finish|end)(?= §), stays,
    itself, like to, thinking, fixed, (with you|round|over|out|there|by)(?= §), com(e|ing), arriv(e|es|ing),
    and(?= ${AUXILIARY} ), arrive, delivered, shipped, carried out, (?<=§ )to, go to(?= an? )`}\b)*`;
const TELLING_VERB = pattern`^ (?:opens|closes|ends|finishes|resumes|reopens|restarts|returns|expires|renews|runs out)\b`;
const TO_BE_DONE = pattern`^ (?:must|should|needs? to|ha(?:ve|s) to|(?:is|are) to) be (\w+)( (?:in|back|out|off)(?= §| to|$))?`;
const IS_CLOSED = pattern`^${CLOSURE}\b`;

/** The "due to rain" of "due to rain the match". */
const DUE_TO_SOMETHING = piece`^(?:due to|owing to|because of|in view of) (?:.* (?=(?:the|our|your|all) )|.* (?=\w+$))`;
const OPENING_REASON = pattern`${DUE_TO_SOMETHING}|^(?:${PREPOSITION}|the \w+ (?:after|before))\b[^,]*, (?=\w)`;

const SIGNED_UP_FOR = pattern`\b(?:register(?:ed|ing)|sign(?:ed|ing) up|enroll?(?:ed|ing)|tickets?) (?:for|in|to) (?!§)(.+)`;
const REPORTING = pattern`^(?:we|i|it|this)\b[^§]{0,50} that (?=(?:the|our|your|an?|all|there) )`;
const POINTS_AT = pattern`^(?:let (?:me|us) know your availability|(?:find|see) attached|attached is)\b`;
const SENDER_LABEL = /^[^:]{2,40}: /;
const NEEDS = pattern` (?=needs? )`;

const SMALL_WORD = piece`
  (?:${PREPOSITION}|${CONJUNCTION}|${DETERMINER}|${SUBJECT}|${AUXILIARY}|be|got|having|hosting|holding|next|me|us|§|-)`;
const ENDS_A_NAME = pattern`^${SMALL_WORD}$|[,:;!§]$`;

const MAKES_A_VERB = pattern`^(?:to|will|can|i|we|you|they|please|\w+'ll)$`;
const IRREGULAR_VERBS: Record<string, string> = {
  paid: 'pay',
  sent: 'send',
  brought: 'bring',
  made: 'make',
  done: 'do',
};

export function asTitle(words: string): string {
  const title = /^[a-z][A-Z]/.test(words) ? words : words.charAt(0).toUpperCase() + words.slice(1);
  return shorten(title.replace(/\t/g, ' '), LIMITS.titleChars);
}

/** Undoes the capital of a sentence's first word, but not that of a name such as "Science Museum". */
export function lowerFirst(words: string): string {
  return words.replace(/^[A-Z](?=[a-z]+(?:,? [a-z]|$))/, (first) => first.toLowerCase());
}

const STAMMER = /\b(?:(the|an?|to|my) (?=\1 )|u[hm]+ )/g;
const STRAY_SPACE_OR_BRACKETS = / (?=[,:.] )|\( ?\)| \([\w.+-]+@[\w.-]+\)/g;
const REPEATED_PUNCTUATION = /([,:]| -)(?: ?[,:]| -)+/g;
const COLON_BEFORE_DETAIL = /:(?= (?:(?:at|with|w\/|in) |\())/i;
const QUOTED = /^(["'])(.*)\1(?= |$)/;

/** Takes out the time marks, and the punctuation and small words that are left hanging. */
export function tidy(words: string): string {
  let text = (words.includes(TIME_MARK) ? words.replace(TIME_AND_ITS_PUNCTUATION, ' ') : words)
    .replace(/\s+/g, ' ')
    .replace(STAMMER, '')
    .replace(STRAY_SPACE_OR_BRACKETS, '')
    .replace(REPEATED_PUNCTUATION, '$1')
    .replace(COLON_BEFORE_DETAIL, '')
    .replace(LOOSE_START, '');
  while (LOOSE_END.test(text.slice(-40))) text = text.replace(LOOSE_END, '');
  if (text.includes('(') !== text.includes(')')) text = text.replace(/[()]/g, '');
  if (text.split('"').length === 2) text = text.replace('"', '');
  return text.replace(QUOTED, '$2');
}

/** The opening phrases of a clause, as many as fit the budget. */
function brief(words: string, budget: number): string {
  const main = mainPartOf(words);
  const isEnough =
    wordsOf(main).length >= 3 || namesEvent(main) || (isNamed(main) && main.trimEnd().endsWith(TIME_MARK));
  let [title, length] = ['', 0];
  for (const phrase of (isEnough ? main : words).replace(LOOSE_START, '').split(PHRASE_START)) {
    const standsAlone = length > 2 || namesEvent(title);
    const isAside = /^(?:,| -)/.test(phrase) && title.includes(TIME_MARK) && isNamed(title) && standsAlone;
    const room = isAside ? budget - ASIDE_PENALTY : budget;
    length += wordsOf(phrase).length;
    if (standsAlone && length > room) break;
    title += phrase;
  }
  return tidy(title);
}

/** From the first words that name an occasion to the end: "full groom at Mutts" in "booked for a full groom at Mutts". */
function fromOccasion(text: string): string {
  if (!namesEvent(text)) return SIGNED_UP_FOR.exec(text)?.[1] ?? '';
  const words = text.split(' ');
  const plain = words.map((word) => word.toLowerCase().replace(/^\W+|\W+$/g, ''));
  let first = plain.findIndex(
    (word, index) =>
      isEventWord(word, plain[index - 1]) && !(MAKES_A_VERB.test(plain[index - 1] ?? '') && TASK_VERBS.has(word)),
  );
  if (first < 0) return '';
  for (const limit = first - 4; first > Math.max(0, limit) && !ENDS_A_NAME.test(words[first - 1] ?? '');) first--;
  return words.slice(first).join(' ');
}

export function occasionIn(text: string): string {
  const words = fromOccasion(text);
  return words && asTitle(brief(words.slice(0, FINITE_VERB.exec(words)?.index), WORD_BUDGET.statement));
}

function verbOf(participle: string): string | undefined {
  const word = participle.toLowerCase();
  return [IRREGULAR_VERBS[word], word.slice(0, -1), word.slice(0, -2), word.slice(0, -3)].find(
    (verb) => verb && TASK_VERBS.has(verb),
  );
}

const MUST_BE_IN = /^ (?:must|needs? to|ha(?:ve|s) to) be (?:in|back)\b/i;
const STARTS = /^ (?:starts|begins|leaves)\b/i;

/** What a sentence is about: its subject, or else the occasion that it tells of. */
function topicOf(sentence: string): string {
  const verbAt =
    PRONOUN_SUBJECT.exec(sentence)?.[0].length ?? (NEEDS.exec(sentence) ?? FINITE_VERB.exec(sentence))?.index ?? 0;
  const [subject, predicate] = [sentence.slice(0, verbAt).replace(OPENING_REASON, ''), sentence.slice(verbAt)];
  const rest = predicate.replace(SCHEDULING_WORDS, '');
  if (!isNamed(subject))
    return (
      (wordsOf(rest).length > 6 && fromOccasion(predicate)) ||
      rest.replace(PRONOUN_SUBJECT, '').replace(SCHEDULING_WORDS, '')
    );

  const [, participle = '', particle = ''] = TO_BE_DONE.exec(predicate) ?? [];
  const verb = verbOf(participle);
  if (verb) return `${verb}${particle} ${lowerFirst(subject)}`;
  if (MUST_BE_IN.test(predicate)) return `${subject} due`;
  if (TELLING_VERB.test(predicate) || (!namesEvent(subject) && STARTS.test(predicate))) return sentence;
  if (namesEvent(subject) || IS_CLOSED.test(rest)) return `${subject} ${TIME_MARK} ${rest}`;
  const occasion = fromOccasion(rest);
  const isLong = wordsOf(subject + rest.slice(0, -occasion.length)).length > 4;
  return occasion && isLong ? occasion : `${subject} ${rest.replace(/^(?:in )?(?:for )?an? /i, '')}`;
}

/** The longest run of words that name something: "family sausage sizzle" in "love to see you at the family sausage sizzle". */
function fromFullestName(text: string): string {
  const words = text.split(' ');
  let [bestStart, bestLength, start] = [0, 0, 0];
  words.forEach((word, index) => {
    if (!isNamed(word)) start = index + 1;
    else if (index + 1 - start > bestLength) [bestStart, bestLength] = [start, index + 1 - start];
  });
  return words.slice(bestStart).join(' ');
}

/** The short name of what a clause speaks of, in its own words. */
export function titleOf({ body, form }: Wording): string {
  const budget = WORD_BUDGET[form];
  const title = brief(form === 'statement' ? topicOf(body.replace(REPORTING, '')) : body, budget);
  if (form === 'command' && !(POINTS_AT.test(body) && namesEvent(body))) return asTitle(title);

  // The opening words may miss the point or run on, and then the name is looked for further in.
  const isTooLong = wordsOf(title).length > WORD_BUDGET.statement + 1 && (form === 'statement' || title.includes(': '));
  const missesThePoint =
    POINTS_AT.test(body) ||
    (form === 'statement' && (PRONOUN_SUBJECT.test(body) || title.endsWith('ing')) && !namesEvent(title));
  const further = isTooLong || missesThePoint ? fromOccasion(body.replace(SENDER_LABEL, '')) : '';
  if (further) return asTitle(brief(FINITE_VERB.test(further) ? topicOf(further) : further, budget));
  // The "'s" of "flight's at 9" is its verb.
  if (title.endsWith("'s") && endsWithEvent(`${title.slice(0, -2)} `)) return asTitle(title.slice(0, -2));
  return asTitle(isNamed(title) ? title : brief(fromFullestName(body), budget));
}
