import { type Excerpt, slice, trim } from '../text/excerpt';
import { pattern } from '../text/patterns';
import { emptyMessage, hasBody, type Message } from './message';
import { DATED_STAMP, STAMP } from './stamps';

const HEADER = pattern`^\s*(from|to|cc|bcc|subject|sent|sent by|date|reply-to|importance|attachments):\s*`;
const QUOTE_MARKS = /^(?: {0,3}>){1,12} ?/;
const FORWARD_MARK = pattern`^\s*(?:-{2,} ?forwarded (?:message|by)|begin forwarded message)`;
const REPLY_MARK = pattern`^\s*-{2,} ?original (?:message|appointment)|(?:^on .{6,200}|@.{1,80}|^)\bwrote:\s*$|^[^>].{2,40} writes:\s*$`;
const ATTRIBUTION_START = pattern`^on .{0,30}${STAMP}.{0,100}$`;
const SENDER_AND_STAMP = pattern`(?:^|\s)(${DATED_STAMP})(?: [a-z]{3})?(?: \(.{3,20} ago\))?\s*$`;
const ADDRESS_LINE = pattern`^[^:]{0,60}<\S+@\S+>(?: on [\d/]+)?\s*$`;
const ATTACHMENT = pattern`^(?: - |\s*<<|\s*\(see attached file).{1,120}\.[a-z]{3,4}[>) ]*$`;
const TO_ME = /^to (?:me\b.{0,60}|\w+, me)$/;
const READS_AS_MAIL = pattern`.{60}|[.?!,]\s*$|[.?!] |wrote:|^>* ?(?:from|subject):`;
const BARE_SUBJECT = /^(?:(?:R[Ee]|F[Ww][Dd]?): |\[[A-Za-z][\w.-]{1,24}\] )\S.{0,140}$/;
const MAX_HEADER_LINES = 60;

interface HeaderBlock {
  length: number;
  fields: Map<string, Excerpt>;
}

/** The headers that start at a line. A ticket's "From:", "To:" and "Date:" are not a mail's. */
function headersAt(lines: Excerpt[], first: number): HeaderBlock | undefined {
  const fields = new Map<string, Excerpt>();
  let [length, name] = [0, ''];
  for (let offset = 0; offset < MAX_HEADER_LINES; offset++) {
    const line = lines[first + offset];
    const header = line && HEADER.exec(line.text);
    const isBlankBetweenHeaders =
      line?.text.trim() === '' && HEADER.test(lines[first + offset + 1]?.text ?? '') && !fields.has('subject');
    if (isBlankBetweenHeaders) continue;
    if (header) {
      name = header[1]?.toLowerCase() ?? '';
      const isEventDate =
        name === 'date' &&
        fields.has('subject') &&
        !fields.has('from') &&
        !/:\d\d:\d\d/.test(line.text) &&
        !HEADER.test(lines[first + offset + 1]?.text ?? '');
      if (fields.has(name) || isEventDate) break;
      fields.set(name, trim(slice(line, header[0].length)));
      length = offset + 1;
    } else if (!line || !/^(?:to|cc)$/.test(name) || fields.has('subject') || !line.text.trim()) break;
  }
  const isMail =
    fields.has('subject') || (fields.has('sent') && fields.size > 1) || fields.get('from')?.text.includes('@');
  return isMail ? { length, fields } : undefined;
}

/** Some programs print the sender and the time above the headers, with no label. */
function takeSenderLines({ lines }: Message): { taken: Excerpt[]; stamp?: string } {
  while (lines.at(-1)?.text.trim() === '') lines.pop();
  const last = lines.at(-1)?.text ?? '';
  const match = last.length < 160 ? SENDER_AND_STAMP.exec(last) : null;
  if (!match) return { taken: [] };
  const hasNameAbove = last.slice(0, match.index).trim() === '' && lines.at(-2)?.text.trim();
  return { taken: lines.splice(hasNameAbove ? -2 : -1), stamp: match[1] };
}

/** The mails of a thread, newest first, or nothing where the lines have no sign of mail. */
export function mailMessages(rawLines: Excerpt[]): Message[] | undefined {
  const marks = rawLines.map(({ text }) => QUOTE_MARKS.exec(text)?.[0].length ?? 0);
  // Among short lines with no punctuation, ">" is a bullet.
  if (marks.some(Boolean) && !rawLines.some(({ text }) => READS_AS_MAIL.test(text))) return undefined;
  const lines = rawLines.map((line, index) => (marks[index] ? slice(line, marks[index]) : line));
  const newest = emptyMessage('mail');
  const messages = [newest];
  let message = newest;
  const startOlder = (quoted: boolean): void => {
    message = emptyMessage('mail', { quoted: quoted || message.quoted });
    messages.push(message);
  };

  let skipUntil = 0;
  lines.forEach((line, index) => {
    if (index < skipUntil) return;
    const { text } = line;
    const take = (count: number): Excerpt[] => lines.slice(index, (skipUntil = index + count));
    const headers = HEADER.test(text) ? headersAt(lines, index) : undefined;
    const isWrappedAttribution = /wrote:\s*$/.test(lines[index + 1]?.text ?? '') && ATTRIBUTION_START.test(text);

    if (index === 0 && lines[1]?.text === '' && BARE_SUBJECT.test(text)) message.subject = line;
    else if (FORWARD_MARK.test(text)) {
      startOlder(false);
      message.wrapping.push(...take(/-{5}\s*$/.test(lines[index + 1]?.text ?? '') ? 2 : 1));
    } else if (isWrappedAttribution || (/wrote:|original/i.test(text) && REPLY_MARK.test(text))) {
      startOlder(true);
      message.stamp = text;
      message.wrapping.push(...take(isWrappedAttribution ? 2 : 1));
    } else if (
      headers ||
      TO_ME.test(text) ||
      (/^to:/i.test(text) && SENDER_AND_STAMP.test(lines[index - 1]?.text.slice(-80) ?? ''))
    ) {
      const { length = 1, fields = new Map<string, Excerpt>() } = headers ?? {};
      const { taken, stamp } = fields.has('from')
        ? { taken: [], stamp: SENDER_AND_STAMP.exec(text)?.[1] }
        : takeSenderLines(message);
      if (headers && (hasBody(message) || message.subject)) startOlder(hasBody(message));
      message.stamp = (fields.get('sent') ?? fields.get('date'))?.text ?? stamp;
      message.subject = fields.get('subject');
      message.wrapping.push(...taken, ...take(length).filter((header) => !/^\s*subject:/i.test(header.text)));
    } else {
      if (marks[index] && message === newest && hasBody(newest)) startOlder(true);
      const isReplyBelowQuote =
        !marks[index] && message.quoted && text.trim() && !lines[index - 1]?.text.trim() && marks[index - 2];
      if (isReplyBelowQuote) {
        message = newest;
        message.lines.push(slice(line, 0, 0));
      }
      const isWrapping = (text.includes('@') && ADDRESS_LINE.test(text)) || ATTACHMENT.test(text);
      (isWrapping ? message.wrapping : message.lines).push(line);
    }
  });
  const isMail = messages.length > 1 || newest.wrapping.length > 0 || newest.subject || marks.some(Boolean);
  return isMail ? messages : undefined;
}
