import { pattern } from '@/core/reading/patterns';
import { SIGN_OFF } from '@/core/reading/words/messages';
import { centreY, inOneRow, topDown } from './box';
import { isOnlyWhen, isSentence, type Phrase, wordCount } from './phrase';
import { SALUTATION } from './words';

const MAIL_HEADER = pattern`^(?:to me\b|(?:cc|subject|sent):)|\w@\w`;
const ADDRESSED = /^(?:to|from):/i;
const SENT_LABEL = pattern`^(?:sent|date|received):? *`;
const SIGNS_OFF = pattern`^${SIGN_OFF}[,.!]?$`;

const isStamp = (phrase: Phrase): boolean => isOnlyWhen({ ...phrase, rest: phrase.rest.replace(SENT_LABEL, '') });

/** A mail program's folders and list of other mail, to the left of the open one. */
export function sidePanesOf(phrases: Phrase[]): Phrase[] {
  const opening = topDown(phrases).findLast(({ text }) => SALUTATION.test(text) || /^(?:to me\b|to:)/i.test(text));
  const beside = phrases.filter(({ right }) => opening && right < opening.left);
  return beside.some(({ text }) => /^\W*(?:inbox|drafts)\b/i.test(text)) ? beside : [];
}

/** The date on which a letter or mail was written: it stands over the greeting, or among the mail's headers. */
export function datelineOf(phrases: Phrase[], onScreen: boolean): Phrase | undefined {
  const lines = topDown(phrases);
  const bodyStart = lines.find(
    (line) =>
      SALUTATION.test(line.text) || ((isSentence(line) || wordCount(line.rest) > 8) && !MAIL_HEADER.test(line.text)),
  );
  const head = lines.filter((line) => !bodyStart || centreY(line) < bodyStart.top);
  const headers = head.slice(0, 10).filter(({ text }) => MAIL_HEADER.test(text) || (onScreen && ADDRESSED.test(text)));
  const isAmongHeaders = (line: Phrase): boolean =>
    lines.length - lines.indexOf(line) > 3 &&
    headers.some((header) => inOneRow(header, line) || Math.abs(centreY(header) - centreY(line)) < 2.2 * line.size);
  const isLetter = lines.some(({ text }) => SALUTATION.test(text) || SIGNS_OFF.test(text));
  const hasOtherDates = (line: Phrase): boolean =>
    lines.some(
      (other) =>
        other.top > line.bottom && (other.day || other.finished || (isLetter && other.time && !isOnlyWhen(other))),
    );
  const stamps = head.filter(isStamp);
  return (
    stamps.find(isAmongHeaders) ??
    stamps.find(
      (line) =>
        bodyStart && hasOtherDates(line) && (isLetter || (/\d{4}/.test(line.day) && !head.some(({ time }) => time))),
    )
  );
}

export function sentLine({ text }: Phrase): string {
  return `Sent: ${text.replace(SENT_LABEL, '').replace(/ ?\(.*/, '')}`;
}
