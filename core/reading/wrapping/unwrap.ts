import type { Excerpt } from '../excerpt';
import { pattern, wordsOf } from '../patterns';
import { chatMessages } from './chat';
import { cleanLines } from './clean-lines';
import { mailMessages } from './mail';
import { emptyMessage, hasBody, type Message } from './message';
import { partsOf, SIGN_OFF_LINE } from './parts';
import { STAMP_DAY } from './stamps';

export { OTHER_TEXT_HEADING } from './parts';

const POSTSCRIPT = pattern`^\s*(?:p\.? ?s|n\.?b)\b`;
const DATELINE = pattern`^\s*(?:dated?: ?)?${STAMP_DAY}\s*$`;
const POINTS_BELOW = pattern`^\W*(?:(?:just|as) a reminder|reminder|fyi|(?:please )?see below)\W*$`;
const MAX_NAME_WORDS = 6;
const MAX_LETTERHEAD_LINES = 16;

/** Moves everything from the sign-off down, a postscript aside, into the wrapping. */
function withoutSignature(message: Message): Message {
  const { lines } = message;
  const firstWords = lines.findIndex(({ text }) => text.trim() !== '');
  const start = lines.findIndex(({ text }, index) => {
    if (index <= firstWords || text.length > 60 || !SIGN_OFF_LINE.test(text)) return false;
    const name = lines[index + 1]?.text.trim() || (lines[index + 2]?.text ?? '');
    return wordsOf(name).length <= MAX_NAME_WORDS && !/\d[ap]m|\d:\d\d|^\s*[-•*] /i.test(name);
  });
  if (start < 0) return message;
  const postscript = lines.findIndex(({ text }, index) => index > start && POSTSCRIPT.test(text));
  const end = postscript < 0 ? lines.length : postscript;
  return {
    ...message,
    medium: 'mail',
    lines: [...lines.slice(0, start), ...lines.slice(end)],
    wrapping: [...message.wrapping, ...lines.slice(start, end)],
  };
}

/** A letter's date, above its "Dear…", says when it was written. */
function withoutDateline(message: Message): Message {
  const head = message.lines.slice(0, MAX_LETTERHEAD_LINES);
  const salutation = head.findIndex(({ text }) => /^\s*dear\b/i.test(text));
  const dateline = head.slice(0, Math.max(0, salutation)).find(({ text }) => DATELINE.test(text));
  if (!dateline) return message;
  return {
    ...message,
    stamp: dateline.text,
    lines: message.lines.filter((line) => line !== dateline),
    wrapping: [...message.wrapping, dateline],
  };
}

function messagesIn(lines: Excerpt[]): Message[] {
  const mails = mailMessages(lines);
  const hasHeaders = mails?.some(({ subject, stamp }) => subject ?? stamp);
  const chat = hasHeaders ? undefined : chatMessages(lines);
  if (chat) return chat;

  const [newest, older] = mails ?? [];
  const isPassedOn =
    newest &&
    (!hasBody(newest) ||
      ((/^fwd?:/i.test(newest.subject?.text ?? '') || newest.lines.some(({ text }) => POINTS_BELOW.test(text))) &&
        !newest.lines.some(({ text }) => /\d(?::\d\d| ?[ap]m)/i.test(text))));
  if (older && isPassedOn) older.quoted = false;
  return (mails ?? [emptyMessage('note', { lines })]).map(withoutSignature).map(withoutDateline).reverse();
}

/** Stage 1. Splits a paste into its messages, oldest first, without stamps, headers, quote marks and signatures. */
export function unwrap(text: string): Message[] {
  return partsOf(cleanLines(text)).flatMap(({ lines, isSmallPrint }) =>
    isSmallPrint ? emptyMessage('note', { wrapping: lines }) : messagesIn(lines),
  );
}
