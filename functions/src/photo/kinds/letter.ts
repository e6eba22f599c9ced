import type { ReadingContext } from '@/core/model/reading';
import { pattern } from '@/core/reading/patterns';
import { namesEvent } from '@/core/reading/words/events';
import { BULLET } from '../layout/blocks';
import { centreY, rowsOf, runsOf, topDown } from '../layout/box';
import { headlineOf } from '../layout/headline';
import { hasWhen, isStillToCome, isOnlyTime, isOnlyWhen, isSentence, type Phrase, wordCount } from '../layout/phrase';
import { DEADLINE, SALUTATION, SIGNS_OFF } from '../layout/words';
import { asTheyStand, datesAPlan, isPrep, type Page, type Selection, textsOf } from './page';

const MAIL_HEADER = pattern`^(?:to me\b|(?:cc|subject|sent):)|\w@\w`;
const ADDRESSED = /^(?:to|from):/i;
const SENT_LABEL = pattern`^(?:sent|dated?|received):? *`;

const SUBJECT_LABEL = /^(?:subject|sub|re): */i;

/** A newsletter is often dated the end of its week. */
const POSTDATING_DAYS = 7;

const isStamp = (line: Phrase): boolean => isOnlyWhen({ ...line, rest: line.rest.replace(SENT_LABEL, '') });
const isRunningText = (line: Phrase): boolean =>
  (isSentence(line) || wordCount(line.rest) > 9) && !MAIL_HEADER.test(line.text);

/** A mail's time of sending stands among its headers, alone or after the sender's name. */
function mailStampIn(head: Phrase[], onScreen: boolean): Phrase | undefined {
  const headers = head.slice(0, 8).filter(({ text }) => MAIL_HEADER.test(text) || (onScreen && ADDRESSED.test(text)));
  const isNearHeader = (line: Phrase): boolean =>
    headers.some((header) => Math.abs(centreY(header) - centreY(line)) < 2.2 * line.size);
  const near =
    headers.length > 0
      ? head.filter(isNearHeader)
      : head.slice(0, 3).filter((line) => onScreen && !line.day && !isStamp(line));
  const followsName = ({ text, rest, day, time }: Phrase): boolean =>
    text.endsWith(time || day) && !namesEvent(rest) && !SUBJECT_LABEL.test(text);
  return near.find(isStamp) ?? near.find((line) => hasWhen(line) && followsName(line));
}

/** The date on which a letter, newsletter or mail was written. */
export function datelineOf(phrases: Phrase[], onScreen: boolean, context: ReadingContext): Phrase | undefined {
  const lines = topDown(phrases);
  const bodyStart = lines.findIndex((line) => SALUTATION.test(line.text) || isRunningText(line));
  const head = lines.slice(0, bodyStart < 0 ? -3 : bodyStart);
  const isLetter = lines.some(({ text }) => SALUTATION.test(text) || SIGNS_OFF.test(text));
  const datesBelow = lines.slice(head.length).filter(datesAPlan);
  const isNewsletter =
    (datesBelow.length > 1 || datesBelow.some(isRunningText)) &&
    !head.some(({ time }) => time) &&
    !lines.some(isOnlyTime);
  const isPrintedDate = (line: Phrase): boolean =>
    isStamp(line)
      ? isLetter || (isNewsletter && !datesBelow.every(({ rest }) => DEADLINE.test(rest)))
      : (isLetter || isNewsletter) && /\d{4}/.test(line.day) && !line.time && !namesEvent(line.rest);
  const dateline =
    mailStampIn(head, onScreen) ??
    (bodyStart < 0
      ? undefined
      : head.find((line) => isPrintedDate(line) && !isStillToCome(line, context, POSTDATING_DAYS)));
  // The only date on a page is what the page is about.
  const hasOtherDates = lines.some(
    (line) => line !== dateline && (line.day || line.finished || (hasWhen(line) && !head.includes(line) && isLetter)),
  );
  return hasOtherDates || isLetter ? dateline : undefined;
}

/** The older mail under a reply, from its headers down. The core reader knows what to take from it. */
export function quotedMailIn(phrases: Phrase[]): Phrase[] {
  const lines = rowsOf(phrases).flat();
  const opensQuote = ({ text }: Phrase, index: number): boolean =>
    /\bwrote:$/.test(text) ||
    (/^from:/i.test(text) && lines.slice(index, index + 4).some((line) => /^sent:/i.test(line.text)));
  const start = lines.findIndex((line, index) => opensQuote(line, index) && lines.slice(0, index).some(isSentence));
  return start < 0 ? [] : lines.slice(start);
}

export function sentLine({ day, time }: Phrase): string {
  return ['Sent:', day, time].filter(Boolean).join(' ');
}

const couldHoldPlan = (line: Phrase): boolean =>
  datesAPlan(line) ||
  (hasWhen(line) && (isSentence(line) || /\d/.test(line.day))) ||
  SALUTATION.test(line.text) ||
  /^please\b/i.test(line.text);

/** It is part of the message, and not a caption, an address or a name. */
function saysSomething(line: Phrase): boolean {
  const { text } = line;
  const isPunctuated = /[:.?!]$/.test(text) && !SIGNS_OFF.test(text);
  return (
    isPunctuated || wordCount(text) > 7 || hasWhen(line) || isPrep(line) || BULLET.test(text) || SALUTATION.test(text)
  );
}

/** Running text goes to the reader as it stands, without its letterhead, captions and signature. */
export function asLetter({ lines }: Page): Selection {
  if (!lines.some(couldHoldPlan)) return asTheyStand([]);
  const start = lines.findIndex((line) => SALUTATION.test(line.text) || isSentence(line) || hasWhen(line));
  const head = lines.slice(0, Math.max(0, start));
  const heading = lines.slice(start + 1, start + 2).find((line) => !saysSomething(line) && namesEvent(line.text));
  const subject =
    lines.slice(0, start + 2).find((line) => SUBJECT_LABEL.test(line.text) && !hasWhen(line)) ??
    heading ??
    headlineOf(head);
  const isStrayTime = (line: Phrase, index: number): boolean => isOnlyTime(line) && lines[index - 1]?.time !== '';
  const body = lines.filter(
    (line, index) =>
      line !== subject &&
      !isStrayTime(line, index) &&
      !head.includes(line) &&
      (saysSomething(line) || lines[index + 1]?.day),
  );
  // A blank line keeps the reader from joining two lines, but would part a list from its heading.
  const paragraphs = runsOf(textsOf(body), (upper, lower) => upper.endsWith(':') || lower.startsWith('- ')).map((run) =>
    run.join('\n'),
  );
  if (!subject) return { plans: paragraphs, spent: body };
  return { plans: [`Subject: ${subject.text.replace(SUBJECT_LABEL, '')}`, ...paragraphs], spent: [subject, ...body] };
}
