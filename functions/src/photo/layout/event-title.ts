import { occasionIn, tidy } from '@/core/reading/naming/title';
import { pattern, wordsOf } from '@/core/reading/patterns';
import { GENERAL_EVENTS, isEventWord, namesEvent } from '@/core/reading/words/events';
import { NAME_LABEL } from '@/core/reading/words/messages';
import { WORD_RARITY } from '../english';
import { best } from '../numbers';
import { fieldOf, valueOf } from './fields';
import { headlineOf, namesSomething } from './headline';
import { journeyIn } from './journey';
import { isSentence, type Phrase, wordCount } from './phrase';
import { CONTACT, UNFINISHED } from './words';

/** These end a business's name as often as an occasion's. */
const PLACE_WORD = pattern`\b(?:clinic|surgery|club|church|cinema|theat(?:re|er)|gym|practice|dentist|school|centre|center|hospital|salon|studio|library)\W*$`;
const SPEAKS_TO_READER = pattern`\b(?:your?|join us|come|invit\w+|celebrate|next)\b`;
const PADDING =
  /\b(?:your|next|upcoming|reminder|confirmation|card|details|(?:is |has been )?(?:confirmed|booked))\b/gi;
const MAX_TITLE_WORDS = 7;

/** Capitals suit a poster and shout in a plan. Short words that are not English are taken for initials. */
function withoutShouting(title: string): string {
  return title.replace(/\b[A-Z][A-Z']+\b/g, (word) => {
    const isInitials = word.length <= 4 && (WORD_RARITY.get(word.toLowerCase()) ?? Infinity) > 2;
    return isInitials || /^(?:PTA|BBQ|RSVP|ID)$/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** "Birthday party" in "Come to her birthday party at the park". */
function bareOccasion(text: string): string {
  const words = occasionIn(text.replace(PADDING, 'the')).split(' ');
  const isEvent = (index: number): boolean =>
    isEventWord(wordsOf(words[index] ?? '')[0] ?? '', wordsOf(words[index - 1] ?? '')[0]);
  const last = words.findIndex((_, index) => isEvent(index) && !isEvent(index + 1));
  return tidy(words.slice(0, last + 1).join(' '));
}

const isGeneral = (title: string): boolean =>
  wordsOf(title).every((word) => GENERAL_EVENTS.has(word) || !namesSomething(word));

/** What kind of occasion the smaller lines say it is. */
function occasionAmong(lines: Phrase[], leadIn?: Phrase): string {
  const named = valueOf(lines, `${NAME_LABEL}|appointment|clinic|department|for`);
  if (named) return named;
  const occasions = lines.flatMap((line) => {
    if (fieldOf(line).label || CONTACT.test(line.text)) return [];
    const occasion = bareOccasion(line.rest);
    const isLeadIn =
      line === leadIn && (UNFINISHED.test(line.text) || line.text.endsWith(':') || SPEAKS_TO_READER.test(line.text));
    const isAddressed = !isSentence(line) && SPEAKS_TO_READER.test(line.text);
    const standsAlone = wordCount(line.rest.replace(PADDING, '')) <= wordCount(occasion) && !PLACE_WORD.test(occasion);
    return occasion && (isLeadIn || isAddressed || standsAlone) ? occasion : [];
  });
  return best(occasions, (occasion) => Number(!isGeneral(occasion))) ?? '';
}

/** The name of the one thing that a poster, card, invitation or ticket is about. `leadIn` is the line before its date. */
export function eventTitle(lines: Phrase[], leadIn?: Phrase): string {
  const journey = journeyIn(lines);
  if (journey) return withoutShouting(journey);
  const nameIn = (line?: Phrase): string => tidy((line?.rest ?? '').replace(PADDING, ' ')).replace(/[!.]+(?= |$)/g, '');
  const headline = headlineOf(lines.filter((line) => !namesEvent(line.rest) || !isGeneral(nameIn(line))));
  const name = nameIn(headline);
  const occasion = occasionAmong(
    lines.filter(({ text }) => !headline?.text.includes(text)),
    leadIn,
  );
  const isEnough = namesEvent(name) && !PLACE_WORD.test(name) && !valueOf(lines, NAME_LABEL);
  if (!occasion || isEnough || name.toLowerCase().includes(occasion.toLowerCase())) return withoutShouting(name);
  if (!name || wordCount(`${name} ${occasion}`) > MAX_TITLE_WORDS)
    return withoutShouting(isGeneral(occasion) && name ? name : occasion);
  return withoutShouting(wordCount(occasion) === 1 ? `${name} ${occasion.toLowerCase()}` : `${occasion}: ${name}`);
}
