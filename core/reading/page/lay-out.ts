import type { Page, PlacedLine } from '../../model/page';
import type { TextSpan } from '../../model/reading';
import type { Steps } from '../../model/steps';
import type { MentionFinder } from '../dates/find-mentions';
import { phrasesOf } from '../dates/phrases';
import { type Excerpt, rewrite, spanOf, trim } from '../text/excerpt';
import { hasWords, pattern } from '../text/patterns';
import { ACTION_MARK } from '../words/labels';
import type { Topic } from '../words/topics';
import { clausesOf } from './clauses';
import { withDateLinesJoined } from './date-lines';
import { isForeign } from './language';
import { type Line, markedLines } from './lines';
import type { Message } from './message';
import { withHoursFilledIn, withMonthsFilledIn } from './bare-numbers';
import { type Block, openingTokens, outline, type Sentence, type Wording } from './outline';
import { withoutPrintClutter } from './print-clutter';
import { inParts, sentencesOf } from './sentences';
import { withTablesRead } from './tables';
import { tokensOf } from './tokens';
import { unwrap } from './unwrap';
import { joinHardWraps } from './wraps';

/** `typed` is a sentence or a few bare lines, as people write for themselves; `brief` is a short message. */
export type Genre = 'typed' | 'brief' | 'chat' | 'minutes' | 'mail' | 'lines' | 'prose';

export interface Layout {
  genre: Genre;
  topic: Topic | undefined;
  /** It says which of its lines are actions. */
  marksActions: boolean;
  /** From a photo, a PDF or a web page, whose lines have sizes. */
  isPrinted: boolean;
  blocks: Block[];
  sentences: Sentence[];
  /** Stamps, headers and ticked lines, which are never read. */
  asides: TextSpan[];
}

const WIDE_SPACE = /\s{2,}|\t/g;
const HEADS_A_LIST = /\b(?:to[ -]?do|list|reminders|jobs|tasks|shopping|this week|today)\W*$/i;
const MAX_TYPED_LINES = 12;
const MAX_BRIEF_SENTENCES = 5;

export function readWording(text: string, findMentions: MentionFinder): Wording {
  const mentions = findMentions(text);
  const tokens = tokensOf(text, mentions.length > 0 && !isForeign(text) ? phrasesOf(mentions, text) : []);
  return { text, tokens, clauses: clausesOf(tokens), hasLink: tokens.some(({ word }) => word.text === '<link>') };
}

function linesOf({ subject, lines }: Message, findMentions: MentionFinder, isPrinted: boolean): Line[] {
  const read = withTablesRead(withDateLinesJoined(markedLines(lines)), findMentions);
  // A page's wrapped lines were joined by their geometry.
  const body = withHoursFilledIn(withMonthsFilledIn(isPrinted ? read : joinHardWraps(read)));
  if (!subject || !hasWords(subject.text)) return body;
  return [{ excerpt: subject, raw: subject, role: 'subject', indent: 0, paragraph: -1 }, ...body];
}

function piecesOf({ excerpt, role }: Line): Excerpt[] {
  if (role === 'row') return inParts(excerpt);
  const spaced = rewrite(excerpt, WIDE_SPACE, () => ' ');
  return (role === 'subject' ? [spaced] : sentencesOf(spaced)).flatMap(inParts);
}

const MINUTES_HEADING = pattern`
  \b(?:minutes(?<!\d minutes)|action (?:items?|points?)|meeting notes)\b
  |^(?:\w+ )?(?:attendees|attendance|present|apologies|actions?|ai|next steps)(?::|$)`;

const WORDS_OF_MINUTES = pattern`\b(?:seconded|adjourned|quorum|aob|(?:new|old|other) business|called to order|regrets|attendees|(?:was|it's) (?:agreed|resolved|noted)|minutes of)\b|^(?:agreed|agenda|notes|carried|#?action)\b`;

function headsMinutes({ shape, sentences: [first] }: Block): boolean {
  return shape !== 'prose' && MINUTES_HEADING.test(first?.wording.text.slice(0, 60) ?? '');
}

export const isOwnList = (blocks: Block[]): boolean =>
  blocks.slice(0, 2).some(({ sentences }) => HEADS_A_LIST.test(sentences[0]?.wording.text ?? ''));

function genreOf(blocks: Block[], sentences: Sentence[], page: Page): Genre {
  if (blocks.some(({ message }) => message.medium === 'chat')) return 'chat';
  if (
    sentences.length > MAX_BRIEF_SENTENCES &&
    !/newsletter|^dear parent/i.test(sentences[0]?.wording.text ?? '') &&
    (blocks.some(headsMinutes) || sentences.filter(({ wording }) => WORDS_OF_MINUTES.test(wording.text)).length > 1)
  )
    return 'minutes';
  if (blocks.some(({ message }) => message.medium === 'mail')) return 'mail';
  const isBare = (block: Block): boolean =>
    block.shape !== 'field' &&
    !block.sentences.some(
      ({ wording }, index) => /[.,!]$/.test(wording.text) || (index > 0 && wording.text.length < 200),
    );
  const orders = blocks.filter((block) => openingTokens(block)[0]?.word.isTaskVerb);
  const isList = blocks.length <= MAX_TYPED_LINES || 2 * orders.length > blocks.length;
  const speaksToReader =
    sentences.length <= MAX_TYPED_LINES &&
    sentences.some(({ wording }) => /^(?:hi|dear|hello)\b|\byour\b/i.test(wording.text));
  const sizes = page.lines.map(({ size }) => size);
  const isSetOut = page.text.includes('\t') || Math.max(...sizes) > 1.55 * Math.min(1, ...sizes);
  const isDisplayed = page.lines.length > 0 && isSetOut && !isOwnList(blocks);
  if (!speaksToReader && !isDisplayed && (sentences.length === 1 || (isList && blocks.every(isBare)))) return 'typed';
  if (sentences.length <= MAX_BRIEF_SENTENCES) return 'brief';
  return 3 * sentences.filter(({ block }) => block.shape === 'prose').length < sentences.length ? 'lines' : 'prose';
}

/** The topic with the most words, where it has one in every few sentences. */
function topicIn(sentences: Sentence[]): Topic | undefined {
  const counts = new Map<Topic, number>();
  for (const { tokens } of sentences)
    for (const { word } of tokens) if (word.topic) counts.set(word.topic, (counts.get(word.topic) ?? 0) + 1);
  const [topic, count = 0] = [...counts].sort(([, left], [, right]) => right - left)[0] ?? [];
  return count >= Math.min(1 + sentences.length / 12, 4) ? topic : undefined;
}

/** Gives each block the size of the largest printed line in it. */
function measure(blocks: Block[], printed: PlacedLine[]): void {
  const lines = [...printed].sort((left, right) => left.start - right.start);
  let first = 0;
  for (const block of [...blocks].sort((left, right) => left.span.start - right.span.start)) {
    while ((lines[first]?.end ?? Infinity) <= block.span.start) first++;
    for (let at = first; (lines[at]?.start ?? Infinity) < block.span.end; at++)
      block.size = Math.max(at === first ? 0 : block.size, lines[at]?.size ?? 1);
  }
}

/** The first stage: cuts a text into messages, blocks, sentences and tokens, and finds its dates. */
export function* layOut(page: Page, findMentions: MentionFinder): Steps<Layout> {
  const { text, lines: printed } = page;
  const blocks: Block[] = [];
  const sentences: Sentence[] = [];
  const asides: TextSpan[] = [];
  const isPrinted = printed.length > 0;
  for (const message of unwrap(isPrinted ? withoutPrintClutter(text) : text)) {
    const firstParagraph = (blocks.at(-1)?.paragraph ?? 0) + 2;
    const { signature, wrapping } = message;
    for (const line of wrapping) if (hasWords(line.text)) asides.push(spanOf(trim(line)));
    for (const line of linesOf(message, findMentions, isPrinted)) {
      const { role, indent, span = spanOf(line.excerpt) } = line;
      if (role === 'aside') {
        asides.push(span);
        continue;
      }
      const block: Block = {
        index: blocks.length,
        span,
        role,
        shape: 'prose',
        indent,
        paragraph: firstParagraph + line.paragraph,
        size: 1,
        message,
        isSignature: signature !== undefined && signature.start <= span.start && span.start < signature.end,
        sentences: [],
        label: [],
        heading: undefined,
        parent: undefined,
        diary: undefined,
        record: undefined,
        listing: undefined,
      };
      for (const excerpt of piecesOf(line)) {
        const wording = readWording(excerpt.text, findMentions);
        const sentence = { index: sentences.length, block, excerpt, wording, tokens: wording.tokens };
        sentences.push(sentence);
        block.sentences.push(sentence);
        yield;
      }
      blocks.push(block);
    }
  }
  if (isPrinted) measure(blocks, printed);
  outline(blocks);
  return {
    marksActions: sentences.some(({ wording }) => ACTION_MARK.test(wording.text)),
    genre: genreOf(blocks, sentences, page),
    topic: topicIn(sentences),
    isPrinted,
    blocks,
    sentences,
    asides,
  };
}
