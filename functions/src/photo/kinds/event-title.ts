import { readClauses } from '@/core/reading/clauses/read-clauses';
import { FINITE_VERB } from '@/core/reading/clauses/wording';
import { occasionIn, tidy } from '@/core/reading/naming/title';
import { pattern, wordsOf } from '@/core/reading/patterns';
import { GENERAL_EVENTS, isEventWord, namesEvent } from '@/core/reading/words/events';
import { NAME_LABEL } from '@/core/reading/words/messages';
import { WORD_RARITY } from '../english';
import { usualSize } from '../layout/box';
import { fieldOf, valueOf } from '../layout/fields';
import { AND_ALONE, headlineOf, namesSomething } from '../layout/headline';
import { findMentions, isSentence, type Phrase, wordCount } from '../layout/phrase';
import { CONTACT, leadsOn } from '../layout/words';
import { best } from '../numbers';

/** A name that ends in one of these is where it happens, not what. */
const VENUE = pattern`\b(?:clinic|surgery|club|church|cinemas?|theat(?:re|er)|gym|practice|dentist|vets|services?|school|cent(?:re|er)|hospital|salon|studio|library|hall|arena|stadium|museum|playhouse)\W*$`;
const SPEAKS_TO_READER = pattern`\b(?:your?|join us|come|invit\w+|celebrate|next|their|turning|due for)\b`;
const PADDING =
  /^(?:your|it's)\b|\b20\d\d$|\b(?:next|upcoming|reminder|invitation|confirmation|card$|details|(?:is |has been )?(?:confirmed|booked))\b/gi;
const MAX_TITLE_WORDS = 7;

/** Capitals suit a poster and shout in a plan. Short words that are not English are taken for initials. */
export function withoutShouting(title: string): string {
  return title.replace(/\b[A-Z][A-Z']+\b/g, (word) => {
    const isInitials =
      /^(?:PTA|BBQ|RSVP|ID)$/.test(word) || (word.length <= 4 && (WORD_RARITY.get(word.toLowerCase()) ?? Infinity) > 2);
    return isInitials ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

const isGeneral = (title: string): boolean =>
  wordsOf(title).every((word) => GENERAL_EVENTS.has(word) || !namesSomething(word)) &&
  !/\b(?:day|night|evening)\b/i.test(title);

/** "Birthday party" in "Come to her birthday party at the park". */
function bareOccasion(text: string): string {
  const words = occasionIn(text.replace(PADDING, 'the')).split(' ');
  const plain = words.map((word) => wordsOf(word)[0] ?? '');
  const isEvent = (index: number): boolean => isEventWord(plain[index] ?? '', plain[index - 1]);
  return tidy(words.slice(0, words.findIndex((_, index) => isEvent(index) && !isEvent(index + 1)) + 1).join(' '));
}

/** What a sentence that breaks off before its date is about: "We have you booked for a tire rotation on". */
function announcedBy({ rest }: Phrase): string {
  const sentence = rest.split(/[.!?,] /).at(-1) ?? '';
  if (!leadsOn(sentence) && !SPEAKS_TO_READER.test(sentence)) return '';
  const particular = sentence.replace(/\w+/g, (word) => (GENERAL_EVENTS.has(word.toLowerCase()) ? 'the' : word));
  const topic = /\bfor an? (.+)/i.exec(sentence)?.[1] ?? readClauses(sentence, findMentions).at(-1)?.title ?? '';
  return bareOccasion(particular) || bareOccasion(sentence) || (namesSomething(topic) ? tidy(topic) : '');
}

/** What kind of occasion the smaller lines say it is. */
function occasionAmong(lines: Phrase[], leadIn?: Phrase): string {
  const occasions = lines.flatMap((line) => {
    if (fieldOf(line).label || CONTACT.test(line.text)) return [];
    const occasion = bareOccasion(line.rest);
    const isAddressed = !isSentence(line) && SPEAKS_TO_READER.test(line.text);
    const standsAlone =
      wordCount(line.rest.replace(PADDING, '')) <= wordCount(occasion) + Number(line === leadIn) * 3 &&
      !VENUE.test(occasion);
    return (line === leadIn && announcedBy(line)) || ((isAddressed || standsAlone) && occasion) || [];
  });
  return best(occasions, (occasion) => Number(!isGeneral(occasion))) ?? '';
}

function nameIn(line?: Phrase): string {
  // Day words with no number or time are part of the name.
  const words = (line && /\d/.test(line.day + line.time) ? line.rest : line?.text) ?? '';
  const isInvitation = /\b(?:come|join|invited?)\b/i.test(words) && namesEvent(words);
  return isInvitation ? occasionIn(words) : tidy(words.replace(PADDING, ' ')).replace(/[!.]+(?= |$)/g, '');
}

function combined(what: string, whose: string): string {
  if (!what || whose.toLowerCase().includes(what.toLowerCase())) return whose;
  if (!whose || wordCount(`${what} ${whose}`) > MAX_TITLE_WORDS) return isGeneral(what) && whose ? whose : what;
  return wordCount(what) === 1 && namesEvent(what) ? `${whose} ${what.toLowerCase()}` : `${what}, ${whose}`;
}

function titleAmong(lines: Phrase[], leadIn?: Phrase): string {
  const particular = lines.filter((line) => !isGeneral(nameIn(line)) || AND_ALONE.test(line.text));
  const headline = headlineOf(particular);
  const smaller = lines.filter(({ text }) => !headline?.text.includes(text));
  const name = nameIn(headline);
  const labelled = valueOf(lines, `${NAME_LABEL}|re|appointment|clinic|department|for`);
  if (labelled) return combined(labelled, name);
  const isStatement = FINITE_VERB.test(name) && /^your\b/i.test(headline?.text ?? '');
  if (namesEvent(name) && !VENUE.test(name) && !isStatement) return name;
  const occasion = occasionAmong(smaller, leadIn);
  if (occasion) return combined(occasion, isStatement ? '' : name);
  // With no word for an occasion anywhere, the largest name may be the host's and the next the show's.
  const second = headlineOf(particular.filter((line) => smaller.includes(line) && !/[\d.!]$/.test(line.text)));
  const isAsProminent =
    headline &&
    second &&
    second.size > Math.min((VENUE.test(name) ? 0.6 : 0.85) * headline.size, 1.25 * usualSize(lines));
  return isAsProminent && !VENUE.test(nameIn(second)) && wordCount(`${name} ${nameIn(second)}`) <= MAX_TITLE_WORDS
    ? `${name}: ${nameIn(second)}`
    : name;
}

/** The name of the one thing that a poster, card, invitation or ticket is about. `leadIn` is the line before its date. */
export function eventTitle(lines: Phrase[], leadIn?: Phrase): string {
  return withoutShouting(titleAmong(lines, leadIn));
}
