import { everyMatch, pattern } from '@/core/reading/patterns';
import { WEEKDAY } from '@/core/reading/words/calendar';
import { WHEN_LABEL } from '@/core/reading/words/messages';
import { gapBelow, inOneColumn, nextBelow, nextRight, ofOneSize, rowsOf, textOf, topDown, without } from './box';
import { hasWhen, isOnlyWhen, isSentence, type Phrase, phraseOf, wordCount } from './phrase';
import { LABEL, PREP } from './words';

const IS_LABEL = pattern`^(?:(?!no$)${LABEL}[:?]?|[a-z]+(?: [a-z]+){0,2}:|\w+ (?:date|due))$`;
export const ASKS_WHEN = pattern`^(?:${WHEN_LABEL}|\w+ date)\W?$`;
const RUN_OF_WEEKDAYS = pattern`(?:\b${WEEKDAY}\b\D{0,4}?){4}`;
const FIELD = pattern`^(${LABEL})[:?] *(.+)`;
const NEXT_FIELD = everyMatch` (?=${LABEL}: )(?<=[:?] .{2,80})(?<!\b(?:start|end|due|departure|arrival|boarding|and|&|order|booking) )`;

export function fieldOf({ text }: Phrase): { label: string; value: string } {
  const [, label = '', value = ''] = FIELD.exec(text) ?? [];
  return { label, value };
}

/** The value of the first field whose whole label matches. */
export function valueOf(lines: Phrase[], label: string): string | undefined {
  return lines.map(fieldOf).find((field) => pattern`^(?:${label})$`.test(field.label))?.value;
}

export const isLabel = (phrase: Phrase): boolean => IS_LABEL.test(phrase.text) && !hasWhen(phrase);

/** Forms set a value beside its label, and tickets close under it. */
function valueFor(label: Phrase, phrases: Phrase[]): Phrase | undefined {
  const fits = (value?: Phrase): value is Phrase =>
    value !== undefined && !value.finished && !isLabel(value) && !FIELD.test(value.text);
  const [beside, under] = [nextRight(label, phrases), nextBelow(label, phrases)];
  const gap = under && !isSentence(under) ? gapBelow(label, under) : Infinity;
  const isCaption = under && gap < 0.5 && under.size > 1.15 * label.size;
  const choices = (isCaption ? [under, beside] : [beside, gap < 1.2 ? under : undefined]).filter(fits);
  if (!ASKS_WHEN.test(label.text)) return choices[0];
  return choices.find(hasWhen) ?? choices.find(({ text }) => /^\d/.test(text));
}

/** The known labels, and any short words that stand in line with them before a date. */
function labelsAmong(phrases: Phrase[]): Phrase[] {
  const known = phrases.filter(isLabel);
  const isInLine = (phrase: Phrase): boolean => known.some(({ left, size }) => Math.abs(left - phrase.left) < size / 2);
  return phrases.filter((phrase) => {
    if (known.includes(phrase)) return true;
    const isCaption = !hasWhen(phrase) && /\p{L}{2}/u.test(phrase.text) && wordCount(phrase.text) <= 3;
    const value = isCaption && isInLine(phrase) && nextRight(phrase, phrases);
    return (
      value &&
      isOnlyWhen(value) &&
      ofOneSize(phrase, value) &&
      known.some((label) => inOneColumn(value, nextRight(label, phrases) ?? label))
    );
  });
}

/** Rewrites each label and its value as one phrase, "Label: value". */
export function withFieldsPaired(phrases: Phrase[]): Phrase[] {
  let paired = phrases;
  for (const label of topDown(labelsAmong(phrases))) {
    const value = PREP.test(label.text) ? nextRight(label, paired) : valueFor(label, paired);
    if (!value) continue;
    paired = [
      ...without(paired, [label, value]),
      phraseOf([label, value], `${label.text.replace(/[:?]$/, '')}: ${value.text}`),
    ];
  }
  return paired;
}

/** An appointment card prints every weekday, for one to be ticked, over the date that it gives in full. */
export function withoutTickBoxes(phrases: Phrase[]): Phrase[] {
  const rows = rowsOf(phrases);
  const isOverDate = (index: number): boolean =>
    rows
      .slice(index + 1, index + 3)
      .flat()
      .filter(({ day }) => /\d/.test(day)).length === 1;
  return rows.filter((row, index) => !(RUN_OF_WEEKDAYS.test(textOf(row)) && isOverDate(index))).flat();
}

/** Parts fields that share a line: "Time: 2pm With: Jo". */
export function splitFields(line: Phrase): Phrase[] {
  const parts = FIELD.test(line.text) && !line.finished ? line.text.split(NEXT_FIELD) : [];
  return parts.length > 1 ? parts.map((text) => phraseOf([line], text)) : [line];
}
