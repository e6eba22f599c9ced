import type { ReadingContext } from '@/core/model/reading';
import { OTHER_TEXT_HEADING } from '@/core/reading/wrapping/unwrap';
import { type Block, blocksOf, BULLET, unwrapped } from './blocks';
import { rowsOf, type TextBox, textOf, without } from './box';
import { chatLines, isChat } from './chat';
import { splitFields, withFieldsPaired } from './fields';
import { phrasesOf, withDatesJoined } from './fragments';
import { headlineOf } from './headline';
import { meansOf } from './journey';
import { datelineOf, sentLine, sidePanesOf } from './letter';
import { withMonthGridRead } from './month-grid';
import { areJottings, isAgenda, jottedLines } from './notes';
import { readNotice } from './notice';
import { hasWhen, isOnlyWhen, isSentence, type Phrase, wordCount } from './phrase';
import { isButton, statusBarOf } from './screen';
import { withTablesRead } from './tables';
import { withWeekGridsRead } from './week-grid';
import { DEADLINE, PAPERWORK, PREP, RECEIPT_TOTAL, SALUTATION } from './words';

interface PageText {
  /** Paragraphs for the reader to find items in. */
  plans: string[];
  /** Lines that hold no plan. They stay in view, so that nothing is dropped in silence. */
  other: string[];
}

/** Finding a layout compares every box with every other, so a page of more is taken row by row. */
const MAX_LAYOUT_BOXES = 600;

const texts = (lines: Phrase[]): string[] =>
  lines.map(({ text, finished }) => (finished ? text : text.replace(BULLET, '- ')));

function withSchedulesRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  const dated = withDatesJoined(withMonthGridRead(phrases, context));
  const isOneJourney =
    meansOf(dated) && dated.filter(({ time }) => time).length <= 3 && dated.filter(({ day }) => day).length <= 2;
  return isOneJourney ? dated : withTablesRead(withWeekGridsRead(dated, context), context);
}

function isTillReceipt(lines: Phrase[]): boolean {
  return (
    lines.filter(({ text }) => RECEIPT_TOTAL.test(text)).length >= 2 ||
    (lines.some(({ text }) => RECEIPT_TOTAL.test(text)) &&
      lines.filter(({ text }) => /\d\.\d\d$/.test(text)).length >= 4)
  );
}

function sortedOut(blocks: Block[]): PageText {
  const all = blocks.flatMap(unwrapped).flatMap(splitFields);
  const keeping = (plans: Phrase[], spent: Phrase[] = []): PageText => ({
    plans: texts(plans),
    other: texts(without(all, [...plans, ...spent])),
  });
  const isPrice = ({ text }: Phrase): boolean => /^\d+\.\d\d$/.test(text);
  const lines = all.filter(
    (line) =>
      !line.aside &&
      !isPrice(line) &&
      (line.finished || wordCount(line.text) > 16 || !hasWhen(line) || !PAPERWORK.test(line.text)),
  );

  if (isTillReceipt(all))
    return keeping(
      lines.filter((line) => line.day && /\b(?:ready|collect\w*|pick ?up|due|deliver\w*)\b/i.test(line.rest)),
    );
  if (lines.some(({ finished }) => finished)) {
    return keeping(
      lines.filter(
        (line) =>
          line.finished ||
          PREP.test(line.text) ||
          (line.day && !isOnlyWhen(line) && (line.time || isSentence(line) || DEADLINE.test(line.rest))),
      ),
    );
  }
  if (lines.length === all.length && areJottings(all)) {
    return { plans: [texts(jottedLines(blocks.map(unwrapped))).join('\n')], other: [] };
  }
  if (isAgenda(lines))
    return keeping(lines.filter((line) => hasWhen(line) || isSentence(line) || PREP.test(line.text)));
  const notice = readNotice(lines);
  if (notice) return keeping(notice.plans, notice.spent);
  if (!lines.some(({ day, text }) => day || SALUTATION.test(text))) return keeping([]);
  const start = lines.findIndex((line) => SALUTATION.test(line.text) || isSentence(line) || hasWhen(line));
  const subject = headlineOf(lines.slice(0, start));
  const body = lines.slice(start);
  const { plans, other } = keeping(
    body.filter(
      (line, index) =>
        isSentence(line) ||
        hasWhen(line) ||
        SALUTATION.test(line.text) ||
        PREP.test(line.text) ||
        BULLET.test(line.text) ||
        /[:.?]$/.test(line.text) ||
        body[index + 1]?.day ||
        body.slice(0, index).some(({ text }) => PREP.test(text) && text.endsWith(':')),
    ),
    subject && [subject],
  );
  return { plans: subject ? [`Subject: ${subject.text}`, ...plans] : plans, other };
}

function rebuildPage(boxes: TextBox[], context: ReadingContext): PageText {
  if (boxes.length > MAX_LAYOUT_BOXES) return { plans: [rowsOf(boxes).map(textOf).join('\n')], other: [] };
  const everything = phrasesOf(boxes);
  const statusBar = statusBarOf(everything);
  const controls = [...statusBar, ...everything.filter(isButton)];
  const panes = without(sidePanesOf(everything), controls);
  const content = without(everything, [...controls, ...panes]);
  if (isChat(without(everything, statusBar), statusBar.length > 0))
    return { plans: [chatLines(content).join('\n')], other: [] };

  const phrases = withFieldsPaired(withSchedulesRead(content, context));
  const dateline = datelineOf(phrases, controls.length > 0);
  const { plans, other } = sortedOut(blocksOf(without(phrases, [dateline])));
  return { plans: dateline ? [sentLine(dateline), ...plans] : plans, other: [...other, ...texts(panes)] };
}

/** Turns placed text into the plain text that a person would have typed from the same pages. */
export function rebuildText(pages: TextBox[][], context: ReadingContext): string {
  const rebuilt = pages.map((boxes) => rebuildPage(boxes, context));
  const other = rebuilt.flatMap((page) => page.other);
  const paragraphs = [
    ...rebuilt.flatMap(({ plans }) => plans),
    other.length > 0 ? [OTHER_TEXT_HEADING, ...other].join('\n') : '',
  ];
  return paragraphs.filter(Boolean).join('\n\n').replace('\n\nSubject:', '\nSubject:');
}
