import { isNamed } from '@/core/reading/clauses/wording';
import { anyOf, everyMatch, pattern } from '@/core/reading/patterns';
import { namesEvent } from '@/core/reading/words/events';
import { best } from '../numbers';
import { gapBelow, inOneColumn, ofOneSize, runsOf } from './box';
import { fieldOf } from './fields';
import { joined, type Phrase, wordCount } from './phrase';
import { CONTACT, SALUTATION } from './words';

/** Words that are often set large and name nothing. */
const FANFARE = everyMatch`\b${anyOf`
  invit(ed|ation|es?), cordially, warmly, join, save the( date)?, free, notice, important, attention, reminder, welcome, admit one, boarding pass, e?-?tickets?,
  registered, confirm(ed|ation), thanks?, details, card, coming soon, don'?t miss, shh+, surprise, live, presents?, celebrate, hooray, upcoming, next, general admission`}\b`;
const PRESENTER = pattern`\bpresents?\W*$`;
const ADDRESSES_READER = pattern`^(?:you|we|it|let)(?:'\w+)? |^your .*\b(?:is|are|has|have)\b|^(?:see|thank) you\b`;
const MAX_HEADLINE_WORDS = 10;

export const AND_ALONE = /^(?:&|and)$/i;

export const namesSomething = (text: string): boolean =>
  namesEvent(text) || (/\p{L}{2}/u.test(text) && isNamed(text.replace(FANFARE, ' ').replace(/\b\d+\b/g, '')));

function couldHeadline(line: Phrase): boolean {
  if (line.finished || line.rest === '' || fieldOf(line).label) return false;
  return (
    wordCount(line.rest) <= MAX_HEADLINE_WORDS && ![CONTACT, SALUTATION, PRESENTER].some((kind) => kind.test(line.text))
  );
}

function areOneHeadline(upper: Phrase, lower: Phrase, linesSoFar: Phrase[]): boolean {
  if (!inOneColumn(upper, lower)) return false;
  if (AND_ALONE.test(upper.text) || AND_ALONE.test(lower.text)) return true;
  const [above, below] = [wordCount(upper.text), wordCount(lower.text)];
  const widestGap = above + below === 2 ? 2 : 0.6;
  return (
    linesSoFar.length < 3 &&
    above <= 4 &&
    below <= 3 &&
    ofOneSize(upper, lower, 1.25) &&
    gapBelow(upper, lower) < widestGap
  );
}

/** The largest words that name something, with the lines that they wrap onto. Of two alike in size, the earlier. */
export function headlineOf(lines: Phrase[]): Phrase | undefined {
  const headlines = joined(runsOf(lines.filter(couldHeadline), areOneHeadline)).filter(({ rest }) =>
    namesSomething(rest),
  );
  const names = headlines.filter(({ text }) => !ADDRESSES_READER.test(text) || namesEvent(text));
  const choices = names.length > 0 ? names : headlines;
  const largest = best(choices, ({ size }) => size);
  return largest && choices.find((headline) => ofOneSize(headline, largest, 1.08));
}
