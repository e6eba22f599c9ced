import type { ReadTime, TextSpan } from '../../model/reading';
import { sentencesAround, touchesAny } from '../../model/spans';
import type { Day } from '../../time/day';
import type { WordsPick } from '../draft/draft';
import type { Preview, PreviewRow } from '../preview';

/** A coming day or time that no included row has, and the left-out row or the words that would make an item of it. */
type UnusedTime = TextSpan & ({ row: PreviewRow } | { pick: WordsPick });

function hasTime({ item, match, effect }: PreviewRow, { words, date, start }: ReadTime): boolean {
  if (!touchesAny([...item.source, ...(match.change?.source ?? [])], words)) return false;
  if (match.change ?? match.question ?? item.repeat) return true;
  const [first, last] = [item.date, item.span?.lastDay ?? item.date];
  return date
    ? (first <= date && date <= last) || (effect.kind === 'known' && date === match.item.date)
    : start !== null;
}

export function marksOf(
  { draft, reading, rows, questions }: Preview,
  today: Day,
): { used: TextSpan[]; unused: UnusedTime[] } {
  const standing = [...rows.filter(({ isIncluded, effect }) => isIncluded || effect.kind === 'known'), ...questions];
  const unused = reading.times
    .filter((time) => (time.date ?? today) >= today && !standing.some((row) => hasTime(row, time)))
    .map((time) => {
      const row = rows.find((other) => other.effect.kind === 'add' && hasTime(other, time));
      const { words } = time;
      return row
        ? { ...words, row }
        : { ...words, pick: { span: sentencesAround([words], draft.text)[0] ?? words, time: words } };
    });
  return { used: standing.flatMap(({ item }) => item.source), unused };
}
