import { casedPattern, pattern } from '@/core/reading/patterns';
import { inOneRow, textOf } from '../layout/box';
import { fieldOf, valueOf } from '../layout/fields';
import { headlineOf } from '../layout/headline';
import { isSentence, type Phrase } from '../layout/phrase';

const MEANS: [name: string, words: RegExp][] = [
  ['Flight', pattern`\b(?:flight|boarding pass|airlines?|airways)\b`],
  ['Train', pattern`\b(?:trains?|rail\w*|platform)\b`],
  ['Ferry', pattern`\b(?:ferry|ferries|sailing)\b`],
  ['Bus', pattern`\b(?:bus|coach(?:es|lines)?)\b`],
];
const TRAVEL_WORDS = pattern`\b(?:depart\w*|dep|boarding|boards|seat|platform|gate|passenger|outbound|outward|single|one[ -]way)\b`;
const ROUTE = casedPattern`^[A-Z][A-Za-z .']+ (?:to|TO|-?>|-) ([A-Z][A-Za-z .']+)$`;

/** How the holder travels, if the page is a travel ticket. */
export function meansOf(lines: Phrase[]): string | undefined {
  const text = textOf(lines.filter((line) => !isSentence(line)));
  return TRAVEL_WORDS.test(text) ? MEANS.find(([, words]) => words.test(text))?.[0] : undefined;
}

function destinationIn(lines: Phrase[]): string | undefined {
  const largest = headlineOf(lines);
  const ends = lines.filter(
    (line) => largest && inOneRow(line, largest) && line.size > 0.8 * largest.size && !fieldOf(line).label,
  );
  return (
    valueOf(lines, 'to|destination') ??
    lines.map(({ rest }) => ROUTE.exec(rest)?.[1]).find(Boolean) ??
    ends
      .toSorted((a, b) => a.left - b.left)
      .slice(1)
      .at(-1)?.rest
  );
}

/** "Flight ZV 14 to Oslo". */
export function journeyIn(lines: Phrase[]): string | undefined {
  const means = meansOf(lines);
  if (!means) return undefined;
  const number = /\bflight\b\D{0,9}?\b([A-Z\d]{2} ?\d{1,4})\b/i.exec(textOf(lines))?.[1];
  const destination = destinationIn(lines);
  return [means, number, destination && `to ${destination}`].filter(Boolean).join(' ');
}
