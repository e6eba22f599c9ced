import type { TextSpan } from '../../model/reading';
import type { Excerpt } from '../text/excerpt';
import { pattern } from '../text/patterns';
import { runsOf } from '../text/runs';
import { FIELD_LABEL } from '../words/labels';
import type { Role } from './lines';
import type { Message } from './message';
import { countIn, isDate, isTelling, type Range, type Token } from './tokens';

/** What a sentence gives with no clock and no neighbours. */
export interface Wording {
  text: string;
  tokens: Token[];
  clauses: Range[];
  hasLink: boolean;
}

export interface Sentence {
  index: number;
  block: Block;
  excerpt: Excerpt;
  wording: Wording;
  tokens: Token[];
}

/** How a block looks: only a date, a few words that start with a date or hold one, a field, a short name, or prose. */
export type Shape = 'date' | 'date-first' | 'dated' | 'label' | 'field' | 'intro' | 'name' | 'prose';

/** A line, or the lines that one wrapped over, and where it stands among the others. */
export interface Block {
  index: number;
  span: TextSpan;
  role: Role;
  shape: Shape;
  indent: number;
  paragraph: number;
  /** Its letters' height, where the page's usual text is 1. */
  size: number;
  message: Message;
  isSignature: boolean;
  sentences: Sentence[];
  /** The "Where" of "Where: the hall", from this block or the one above. */
  label: Token[];
  /** The nearest short line above that could head it. */
  heading?: Block;
  /** The line that introduces its list. */
  parent?: Block;
  /** The first and last of the run of dated lines that it is in. */
  diary?: { first: number; last: number };
  /** In a listing that gives each date a few lines, the dated line that it goes with. */
  record?: Block;
  /** The dated lines of its listing, where that is long and regular enough to be sure of. */
  listing?: Block[];
}

const BARE_LABEL = pattern`^${FIELD_LABEL}$`;
const MAX_LABEL_TOKENS = 4;
const MAX_NAME_TOKENS = 12;

export const openingTokens = (block: Block | undefined): Token[] => block?.sentences[0]?.tokens ?? [];

export const openingText = (block: Block | undefined): string => block?.sentences[0]?.wording.text ?? '';

function ownLabel(tokens: Token[]): Token[] {
  const colon = tokens.slice(0, MAX_LABEL_TOKENS + 1).findIndex(({ word }) => word.text === ':');
  return colon > 0 && countIn(tokens, 0, colon, isDate) === 0 ? tokens.slice(0, colon) : [];
}

function shapeOf({ sentences, label }: Block): Shape {
  const { tokens = [], text = '' } = sentences[0]?.wording ?? {};
  const isOne = sentences.length === 1;
  const isDated = tokens.some(isDate);
  if (isOne && (BARE_LABEL.test(text) || (label.length > 0 && tokens.length === label.length + 1))) return 'label';
  if (label.length > 0) return 'field';
  if (isOne && isDated && !tokens.some(isTelling) && tokens.length < 7) return 'date';
  if (sentences.at(-1)?.wording.text.endsWith(':')) return 'intro';
  const isBrief = isOne && tokens.length <= MAX_NAME_TOKENS && !/[.,?]$/.test(text);
  if (tokens[0] && isDate(tokens[0]) && (isBrief || tokens[1]?.word.tag === 'mark')) return 'date-first';
  if (!isBrief) return 'prose';
  return isDated ? 'dated' : 'name';
}

export const isListed = (block?: Block): boolean => block?.role === 'entry' || block?.role === 'box';

export const namesSomething = ({ word }: Token): boolean => word.isTelling && !word.cue;

/** Whether a line says what it is about, outside brackets. */
export function isNamed({ sentences }: Block): boolean {
  const tokens = sentences.slice(0, 2).flatMap((sentence) => sentence.tokens);
  return tokens.find((token) => token.word.text === '(' || namesSomething(token))?.word.isOpen ?? false;
}

function parentOf(block: Block, above: Block): Block | undefined {
  if (!isListed(block)) {
    const isIntroduced = above.shape === 'intro' || above.shape === 'label';
    return isIntroduced ? above : above.paragraph === block.paragraph ? above.parent : undefined;
  }
  let parent: Block | undefined = above;
  while (parent && isListed(parent) && parent.indent >= block.indent) parent = parent.parent;
  return parent;
}

function couldHead(block: Block, above: Block | undefined, below: Block): boolean {
  if (block.role === 'title' || block.role === 'subject') return true;
  if (block.role !== 'text' || ['prose', 'field', 'date'].includes(block.shape)) return false;
  if (block.shape === 'label' && BARE_LABEL.test(block.label[0]?.word.text ?? '') && !isListed(below)) return false;
  return above?.paragraph !== block.paragraph || above.shape === 'prose' || isListed(above);
}

const MIN_DIARY_LINES = 3;

const MAX_RECORD_LINES = 8;

function markRecords(dated: Block[], blocks: Block[]): void {
  const [first = 0, last = 0] = [dated[0]?.index, dated.at(-1)?.index];
  const byParagraph = new Map(dated.map((block) => [block.paragraph, block]));
  const around = blocks.slice(Math.max(0, first - MAX_RECORD_LINES), last + MAX_RECORD_LINES);
  const inParagraphs = around.filter(({ paragraph }) => byParagraph.has(paragraph));
  const opened = dated.filter((block) => block.diary ?? openingTokens(block)[0]?.phrase);
  const listing = opened.length >= Math.max(MIN_DIARY_LINES, 0.7 * dated.length) ? dated : undefined;
  if (byParagraph.size === dated.length && inParagraphs.length > dated.length) {
    for (const block of inParagraphs) Object.assign(block, { record: byParagraph.get(block.paragraph), listing });
    return;
  }
  if (dated.length < MIN_DIARY_LINES) return;
  // The lines that the last date lacks below it show how many stand above each date.
  const others = Math.round((last - first) / (dated.length - 1)) - 1;
  const isSpaced = byParagraph.size === dated.length;
  const below = blocks
    .slice(last + 1, last + 1 + others)
    .filter(({ shape, paragraph }) => (isSpaced ? shape !== 'prose' : paragraph === dated.at(-1)?.paragraph));
  const above = Math.min(others - below.length, first, 1);
  dated.forEach((date, at) => {
    const end = (dated[at + 1]?.index ?? last + others + 1) - above;
    for (const block of [...blocks.slice(date.index - above, end), date])
      Object.assign(block, { record: date, listing: above === 0 || block === date ? listing : undefined });
  });
}

function markListings(blocks: Block[]): void {
  const dated = blocks.filter(
    (block) =>
      (block.shape !== 'prose' || isListed(block) || block.role === 'row' || openingTokens(block)[0]?.phrase) &&
      openingTokens(block).some(({ phrase }) => phrase?.whens[0].day),
  );
  for (const run of runsOf(dated, (block, previous) => block.index - previous.index <= 2)) {
    const diary = { first: run[0]?.index ?? 0, last: run.at(-1)?.index ?? 0 };
    if (run.length >= MIN_DIARY_LINES) for (const block of run) block.diary = diary;
  }
  const withDates = dated.filter((block) =>
    openingTokens(block).some(({ phrase }) => phrase?.whens[0].day && !phrase.inTitle),
  );
  for (const run of runsOf(withDates, (block, previous) => block.index - previous.index <= MAX_RECORD_LINES))
    if (run.length > 1) markRecords(run, blocks);
}

/** Whether a block is in the same record of a listing as another. */
export function recordRelation({ record }: Block, other: Block): string | undefined {
  return record && (other.record === record ? 'same' : other.record ? 'other' : 'outside');
}

/** Fills in each block's shape, label, heading and parent. */
export function outline(blocks: Block[]): void {
  blocks.forEach((block, index) => {
    block.label = ownLabel(openingTokens(block));
    block.shape = shapeOf(block);
    const above = blocks[index - 1];
    if (above?.message !== block.message) return;
    if (above.shape === 'label' && block.label.length === 0 && !isListed(block))
      block.label = openingTokens(above).filter(({ word }) => word.tag !== 'mark');
    block.heading = couldHead(above, blocks[index - 2], block) ? above : above.heading;
    block.parent = parentOf(block, above);
  });
  markListings(blocks);
}
