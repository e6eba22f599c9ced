import { tidy } from '@/core/reading/naming/title';
import { pattern } from '@/core/reading/patterns';
import { startsWithTaskVerb } from '@/core/reading/words/verbs';
import { textOf } from '../layout/box';
import { headlineOf } from '../layout/headline';
import { finishedRows, isSentence, type Phrase, wordCount } from '../layout/phrase';
import { HOURS_CAPTION } from '../layout/words';
import { withoutShouting } from './event-title';
import { asTheyStand, type PageKind, pricesIn } from './page';

const TOTAL = pattern`^(?:sub ?total|total|amount paid|change|cash)\b`;
const AMOUNT_OWED = pattern`^(?:total )?(?:amount|balance|total|minimum payment) (?:due|owing|payable|to pay)\b`;
const ADMITS = pattern`\b(?:seats?|admi(?:t|ssion)|screen|booking|reservation)\b`;
const STILL_TO_COME = pattern`\b(?:ready|collect\w*|pick ?up|due|pay|deliver\w*|next)\b`;

export function isBill(lines: Phrase[]): boolean {
  const hasPlans = lines.some((line) => line.day && isSentence(line)) || lines.filter(({ day }) => day).length > 5;
  return (
    lines.some(({ text }) => AMOUNT_OWED.test(text)) &&
    /\b(?:account|invoice|statement|bill)\b/i.test(textOf(lines)) &&
    !hasPlans
  );
}

/** A receipt or a bill tells of the past, but for the line that says when something is ready or due. */
export const asReceipt: PageKind = ({ all, lines }) => {
  const isFromTill = all.some((line) => TOTAL.test(line.text) || (line.day && line.time && !lines.includes(line)));
  const isReceipt = pricesIn(all).length >= 2 && isFromTill && !ADMITS.test(textOf(all));

  if (!isReceipt && !isBill(all)) return undefined;
  const issuer = headlineOf(lines.slice(0, 3))?.text ?? '';
  const titled = (words: string): string =>
    wordCount(tidy(words)) > 2 && startsWithTaskVerb(words) ? words : `${issuer}: ${words}`;
  const spent = lines.filter(({ day, rest }) => day && STILL_TO_COME.test(rest)).slice(0, 1);
  const isTicket = spent.length === 0 && lines.some(({ day }) => /[a-z].*\d|\d.*[a-z]/i.test(day)) && !isBill(all);
  if (isTicket) return undefined;
  const rows = spent.map(({ rest, day, time }) => [
    withoutShouting(tidy(titled(rest.replace(/ date\b/i, '')))),
    `${day} ${time}`,
  ]);
  return { plans: spent.length > 0 ? [finishedRows(spent, rows).text] : [], spent };
};

/** A menu or a sign has weekdays and hours on it, and no date. */
export const asSign: PageKind = ({ all }) => {
  const isSign = pricesIn(all).length >= 3 || all.some(({ text }) => HOURS_CAPTION.test(text));
  const hasPlans = all.some((line) => /\d|tomorrow/i.test(line.day) || (line.finished && !line.aside));
  return isSign && !hasPlans ? asTheyStand([]) : undefined;
};
