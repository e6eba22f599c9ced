import { tidy } from '@/core/reading/naming/title';
import { casedPattern, everyMatch, pattern } from '@/core/reading/patterns';
import { inOneRow, nextRight, textOf } from '../layout/box';
import { fieldOf, valueOf } from '../layout/fields';
import { headlineOf } from '../layout/headline';
import { isSentence, type Phrase } from '../layout/phrase';
import { SALUTATION, STAGE_OF_EVENT } from '../layout/words';

const MEANS: [name: string, words: RegExp][] = [
  ['Flight', pattern`\b(?:flights?|boarding pass|airlines?|airways)\b`],
  ['Train', pattern`\b(?:trains?|rail\w*|platform)\b`],
  ['Ferry', pattern`\b(?:ferry|ferries|sailing)\b`],
  ['Coach', pattern`\bcoach(?:es|lines)?\b(?! (?:departs|leaves))`],
  ['Bus', pattern`\bbus\b(?! (?:departs|leaves))`],
];
const TRAVEL_WORDS = pattern`\b(?:depart(?:s|ure|ing)?|dep|boarding|boards|seat|platform|gate|passengers?|outbound|outward|one[ -]way)\b`;
const OUTING = pattern`\b(?<!(?:round|your|return) )(?:trip|camp|tour|excursion|outing|visit)\b`;
const ROUTE = casedPattern`[A-Z][\w.')]+ (?:to|TO|-?>) ([A-Z][A-Za-z.']+(?: [A-Z][A-Za-z.']+){0,2})`;
const FLIGHT_NUMBER = /\b(?:[Ff]light|FLIGHT)\b\D{0,9}?\b([A-Z\d]{2} ?\d{1,4})\b/;

/** How the holder travels, if the page is a travel ticket. */
export function meansOf(lines: Phrase[]): string | undefined {
  const text = textOf(lines.filter((line) => !isSentence(line)));
  const isTicket = TRAVEL_WORDS.test(text) && !OUTING.test(text) && !lines.some((line) => SALUTATION.test(line.text));
  return isTicket ? MEANS.find(([, words]) => words.test(text))?.[0] : undefined;
}

/** The last stop of a list of times and places. */
function lastStopIn(lines: Phrase[]): string | undefined {
  const arrival = lines
    .filter((line) => line.time && !fieldOf(line).label)
    .slice(1)
    .at(-1);
  return (
    arrival &&
    (tidy(arrival.rest.replace(everyMatch`${STAGE_OF_EVENT.source}`, '')) ||
      nextRight(
        arrival,
        lines.filter((line) => !fieldOf(line).label),
      )?.rest)
  );
}

/** The right-hand one of two large names, as in "LHR  OSL". */
function farEndIn(lines: Phrase[]): string | undefined {
  const largest = headlineOf(lines);
  const ends = lines.filter(
    (line) => largest && inOneRow(line, largest) && line.size > 0.8 * largest.size && !fieldOf(line).label,
  );
  return (
    ends
      .toSorted((a, b) => a.left - b.left)
      .slice(1)
      .at(-1)?.rest ?? /^[A-Z]{3}\W+([A-Z]{3})$/.exec(largest?.text ?? '')?.[1]
  );
}

/** "Flight ZV 14 to Oslo". */
export function journeyTitle(means: string, lines: Phrase[]): string {
  const route = lines.map(({ rest }) => ROUTE.exec(rest)?.[1]).find(Boolean);
  const destination = valueOf(lines, 'to|destination') || route || lastStopIn(lines) || farEndIn(lines);
  return [means, FLIGHT_NUMBER.exec(textOf(lines))?.[1], destination && `to ${destination}`].filter(Boolean).join(' ');
}
