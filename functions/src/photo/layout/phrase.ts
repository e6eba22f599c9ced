import { MONTH, WEEKDAY } from '../ocr/english';
import { merge, type TextBox } from './box';

/** Printed lines that read as one. */
export interface Phrase extends TextBox {
  lines: TextBox[];
  /** The kinds of figure in it, where it has nothing else: "Sat 14 Mar" is a weekday, a month and a number. */
  figures: Figure[];
}

/** The things in one cell of a table. */
export type Cell = Phrase[];

/** A paragraph, a list, a panel or a table. Only a table has more than one cell in a row. */
export interface Block extends TextBox {
  rows: Cell[][];
}

const FIGURES = {
  weekday: new RegExp(String.raw`\b${WEEKDAY}s?\b`, 'gi'),
  month: new RegExp(String.raw`\b${MONTH}\b`, 'gi'),
  date: /\b\d{1,4}([./-])\d\d?\1\d{2,4}\b|\b\d\d?\/\d\d?\b/g,
  clock: /\b\d\d?(?:[:.]\d\d)? ?[ap]\.?m\b|\b\d\d?[:.]\d\d\b|\bnoon\b/gi,
  year: /\b20\d\d\b|['’‘]\d\d\b/g,
  number: /\b\d{1,4}(?:st|nd|rd|th)?\b/gi,
};

const OPENING_DAY = new RegExp(
  String.raw`^\W*(?:${WEEKDAY}\W+)?(?:${MONTH}\W+)?\d\d?(?:st|nd|rd|th)?\b(?![:.]\d\d(?!\.\d)| ?[ap]\.?m\b)`,
  'i',
);

export type Figure = keyof typeof FIGURES;

export const hasFigure = (text: string, figure: Figure): boolean => text.search(FIGURES[figure]) >= 0;

/** By spelling alone. What a date or time means is the reader's business. */
export function figuresIn(text: string): Figure[] {
  let rest = text;
  const found = (Object.keys(FIGURES) as Figure[]).filter(
    (figure) => rest !== (rest = rest.replace(FIGURES[figure], ' ')),
  );
  return /[\p{L}\d$£€]/u.test(rest.replace(/\b(?:to|at|of|and|until)\b/gi, '')) ? [] : found;
}

export function phraseOf(parts: (TextBox | Phrase)[]): Phrase {
  const box = merge(parts);
  const lines = parts.flatMap((part) => ('lines' in part ? part.lines : part));
  return { ...box, lines, figures: figuresIn(box.text) };
}

export const blockOf = (rows: Cell[][]): Block => ({ ...merge(rows.flat(2)), rows });

export const isFigures = ({ figures }: Phrase): boolean => figures.length > 0;
export const isMonthHeading = ({ figures }: Phrase): boolean =>
  figures[0] === 'month' && figures.slice(1).every((figure) => figure === 'year');
export const hasDate = ({ text }: Phrase): boolean =>
  hasFigure(text, 'date') || (hasFigure(text, 'month') && /\d/.test(text));
export const opensWithDay = ({ text }: TextBox): boolean => OPENING_DAY.test(text);
export const wordCount = ({ text }: TextBox): number => text.split(' ').length;
