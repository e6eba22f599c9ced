import { type Excerpt, spanOf } from '../text/excerpt';
import { pattern, wordsOf } from '../text/patterns';
import { SIGN_OFF } from '../words/labels';
import { chatMessages } from './chat';
import { cleanLines } from './clean-lines';
import { mailMessages } from './mail';
import { emptyMessage, hasBody, type Message } from './message';
import { DATED_STAMP, STAMP_DAY } from './stamps';

const SIGN_OFF_LINE = pattern`^\s*(?:--\s*$|(?:[^/]{3,30} / )?${SIGN_OFF}(?:[,.!]*|, [a-z.]+(?: [a-z]+)?)\s*$)`;
const POSTSCRIPT = pattern`^\s*(?:(?:p\.? ?s|n\.?b)\b|(?:topic|subject|what|when):)`;
const DATELINE = pattern`^\s*(?:dated?: ?)?${STAMP_DAY}\s*$|(?:^|\t)(${DATED_STAMP})$`;
const POINTS_BELOW = pattern`^\W*(?:(?:just|as) a reminder|reminder|fyi|(?:please )?see below)\W*$`;
const MAX_NAME_WORDS = 6;
const MAX_LETTERHEAD_LINES = 16;

/** The signature runs from the sign-off down to any postscript. */
function withSignatureMarked(message: Message): Message {
  const { lines } = message;
  const firstWords = lines.findIndex(({ text }) => text.trim() !== '');
  const start = lines.findIndex(({ text }, index) => {
    if (index <= firstWords || text.length > 60 || !SIGN_OFF_LINE.test(text)) return false;
    const name = lines[index + 1]?.text.trim() || (lines[index + 2]?.text ?? '');
    return wordsOf(name).length <= MAX_NAME_WORDS && !/\d[ap]m|\d:\d\d|^\s*[-•*] /i.test(name);
  });
  if (start < 0) return message;
  const postscript = lines.findIndex(({ text }, index) => index > start && POSTSCRIPT.test(text));
  const offsetOf = (line?: Excerpt): number => (line ? spanOf(line).start : Infinity);
  return { ...message, medium: 'mail', signature: { start: offsetOf(lines[start]), end: offsetOf(lines[postscript]) } };
}

/** A letter's date, above its "Dear…", says when it was written. */
function withDateline(message: Message): Message {
  const head = message.lines.slice(0, MAX_LETTERHEAD_LINES);
  const salutation = head.findIndex(({ text }) => /^\s*(?:dear\b|(?:hi|hello) \w+,$)/i.test(text));
  const dateline = head.slice(0, Math.max(0, salutation)).find(({ text }) => DATELINE.test(text));
  return dateline ? { ...message, stamp: DATELINE.exec(dateline.text)?.[1] ?? dateline.text } : message;
}

function onlyPassesOn(mail: Message): boolean {
  const pointsBelow =
    /^fwd?:/i.test(mail.subject?.text ?? '') || mail.lines.some(({ text }) => POINTS_BELOW.test(text));
  return !hasBody(mail) || (pointsBelow && !mail.lines.some(({ text }) => /\d(?::\d\d| ?[ap]m)/i.test(text)));
}

/** Splits a paste into its messages, without their stamps, headers and quote marks. */
export function unwrap(text: string): Message[] {
  const lines = cleanLines(text);
  const mails = mailMessages(lines);
  const hasHeaders = mails?.some(({ subject, stamp }) => subject ?? stamp);
  const chat = hasHeaders ? undefined : chatMessages(lines);
  if (chat) return chat;

  const [newest, older] = mails ?? [];
  if (newest && older && onlyPassesOn(newest)) older.quoted = false;
  return (mails ?? [emptyMessage('note', { lines })]).map(withSignatureMarked).map(withDateline);
}
