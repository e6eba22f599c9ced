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

export const namesSomething = (text: string): boolean =>
  namesEvent(text) || (/\p{L}{2}/u.test(text) && isNamed(text.replace(FANFARE, ' ').replace(/\b\d+\b/g, '')));

/** The largest words that name something, with the lines that they wrap onto. Of two alike in size, the earlier. */
export function headlineOf(lines: Phrase[]): Phrase | undefined {
  const candidates = lines.filter(
    (line) =>
      !line.finished &&
      !fieldOf(line).label &&
      ![CONTACT, SALUTATION, PRESENTER].some((kind) => kind.test(line.text)) &&
      wordCount(line.rest) <= MAX_HEADLINE_WORDS &&
      line.rest !== '',
  );
  const wraps = (upper: Phrase, lower: Phrase, run: Phrase[]): boolean =>
    inOneColumn(upper, lower) &&
    (/^(?:&|and)$/i.test(upper.text) ||
      /^(?:&|and)$/i.test(lower.text) ||
      (ofOneSize(upper, lower, 1.25) &&
        gapBelow(upper, lower) < (wordCount(`${upper.text} ${lower.text}`) === 2 ? 2 : 0.6) &&
        run.length < 3 &&
        wordCount(upper.text) <= 4 &&
        wordCount(lower.text) <= 3));
  const headlines = joined(runsOf(candidates, wraps)).filter(({ rest }) => namesSomething(rest));
  const names = headlines.filter(({ text }) => !ADDRESSES_READER.test(text) || namesEvent(text));
  const choices = names.length > 0 ? names : headlines;
  const largest = best(choices, ({ size }) => size);
  return largest && choices.find((headline) => ofOneSize(headline, largest, 1.08));
}
