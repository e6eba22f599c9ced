import type { ReadingContext } from '@/core/model/reading';
import { OTHER_TEXT_HEADING } from '@/core/reading/wrapping/unwrap';
import { chatLines, isChat } from './kinds/chat';
import { meansOf } from './kinds/journey';
import { asLetter, datelineOf, quotedMailIn, sentLine } from './kinds/letter';
import { asAgenda, asJottings, asSchedule } from './kinds/lists';
import { asNotice } from './kinds/notice';
import { type Page, type PageKind, pageOf, type Selection, textsOf } from './kinds/page';
import { asReceipt, asSign, isBill } from './kinds/paperwork';
import { withMonthGridRead } from './grids/month-grid';
import { withTablesRead } from './grids/tables';
import { withDayViewRead, withWeekGridsRead } from './grids/week-grid';
import { merge, rowsOf, type TextBox, textOf, without } from './layout/box';
import { withFieldsPaired, withoutTickBoxes } from './layout/fields';
import { phrasesOf, withDatesJoined, withGapsClosed, withRangesJoined } from './layout/fragments';
import type { Phrase } from './layout/phrase';
import { buttonsIn, sidePanesOf, statusBarOf } from './layout/screen';

interface PageText {
  /** Paragraphs for the reader to find items in. */
  plans: string[];
  /** Lines that hold no plan. They stay in view, so that nothing is dropped in silence. */
  other: string[];
}

/** The first that recognises a page decides which of its lines are plans. Any other page is read as a letter. */
const PAGE_KINDS: PageKind[] = [asReceipt, asSign, asSchedule, asJottings, asAgenda, asNotice];

/** Finding a layout compares every box with every other, so a page of more is taken row by row. */
export const MAX_LAYOUT_BOXES = 500;

/** A ticket's stops and a bill's entries are set out like tables, but are not things to do. */
function withTablesOfPlansRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  const datedRows = rowsOf(phrases).filter((row) => row.some(({ day }) => day) && row.some(({ time }) => time));
  const isTicket =
    meansOf(phrases) &&
    phrases.filter(({ time }) => time).length <= 6 &&
    datedRows.filter(({ length }) => length > 2).length < 2;
  return isTicket || isBill(phrases) ? phrases : withTablesRead(phrases, context);
}

/** In order, each puts what belongs together on the page into one phrase. */
const STAGES: ((phrases: Phrase[], context: ReadingContext) => Phrase[])[] = [
  withMonthGridRead,
  withDatesJoined,
  withRangesJoined,
  withoutTickBoxes,
  withWeekGridsRead,
  withDayViewRead,
  withTablesOfPlansRead,
  withFieldsPaired,
  withGapsClosed,
];

const rowByRow = (boxes: TextBox[]): string => rowsOf(boxes).map(textOf).join('\n');

function plansOn(page: Page): Selection {
  for (const asKind of PAGE_KINDS) {
    const selection = asKind(page);
    if (selection) return selection;
  }
  return asLetter(page);
}

function rebuildPage(boxes: TextBox[], context: ReadingContext): PageText {
  if (boxes.length > MAX_LAYOUT_BOXES) return { plans: [rowByRow(boxes)], other: [] };
  const everything = phrasesOf(boxes);
  const statusBar = statusBarOf(everything);
  const onPhone = statusBar.length > 0;
  const controls = [...statusBar, ...buttonsIn(everything, onPhone)];
  const panes = without(sidePanesOf(everything), controls);
  const content = without(everything, [...controls, ...panes]);
  const screen = merge([...statusBar, ...content]);
  if (isChat(without(everything, [...statusBar, ...panes]), screen, onPhone, context)) {
    return { plans: [chatLines(content, screen).join('\n')], other: [] };
  }

  const quoted = quotedMailIn(content);
  const phrases = STAGES.reduce((found, stage) => stage(found, context), without(content, quoted));
  const dateline = datelineOf(phrases, controls.length > 0, context);
  const page = pageOf(without(phrases, [dateline]), dateline !== undefined, context);
  const { plans, spent } = plansOn(page);
  const [opening = '', ...others] = plans;
  return {
    plans: [dateline ? `${sentLine(dateline)}\n${opening}`.trim() : opening, ...others, rowByRow(quoted)],
    other: textsOf([...without(page.all, spent), ...panes]),
  };
}

/** Turns placed text into the plain text that a person would have typed from the same pages. */
export function rebuildText(pages: TextBox[][], context: ReadingContext, remarks: string[] = []): string {
  const rebuilt = pages.map((boxes) => rebuildPage(boxes, context));
  const other = [...remarks, ...rebuilt.flatMap((page) => page.other)];
  const ending = other.length > 0 ? [OTHER_TEXT_HEADING, ...other].join('\n') : '';
  return [...rebuilt.flatMap(({ plans }) => plans), ending].filter(Boolean).join('\n\n');
}
