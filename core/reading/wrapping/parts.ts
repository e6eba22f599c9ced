import type { Excerpt } from '../excerpt';
import { pattern, piece } from '../patterns';
import { MONTH, TODAY, TOMORROW, TONIGHT, WEEKDAY } from '../words/calendar';
import { GREETING } from '../words/lead-ins';
import { BOILERPLATE, SIGN_OFF } from '../words/messages';
import { startsWithTaskVerb } from '../words/verbs';

/** The paragraph under this line is kept in sight but not read. Text from a photo has its small print there. */
export const OTHER_TEXT_HEADING = 'Other text:';

export const SIGN_OFF_LINE = pattern`^\s*(?:--\s*$|(?:[^/]{3,30} / )?${SIGN_OFF}(?:[,.!]*|, [a-z.]+(?: [a-z]+)?)\s*$)`;

const QUOTES_OLDER_MAIL = pattern`^\s*(?:>|-{2,} ?(?:original|forwarded)|(?:from|to|sent):)|wrote:\s*$`;

const DAY_OR_TIME = piece`(?:${WEEKDAY}|${TODAY}|${TOMORROW}|${TONIGHT}|\d\w* ${MONTH}|${MONTH} \d\w*|\d\d?(?:[:.]\d\d)? ?[ap]m)`;
const STARTS_AFRESH = pattern`^(?:${GREETING}\b|remind me|[-•] )|\b${DAY_OR_TIME}\b`;

const CONTACT_DETAIL = piece`[@|]\S|\||www\.|http|\d{4}`;
const SPAN_OF_WEEKDAYS = piece`${WEEKDAY} ?(?:-|to) ?${WEEKDAY}`;
const BELONGS_TO_SIGNATURE = pattern`${CONTACT_DETAIL}|\b(?:hours|open|work(?:ing|s)?|leave|our|us|${BOILERPLATE}|${SPAN_OF_WEEKDAYS})\b`;

/** "Design Lead" is a job, where "Design the poster" is a thing to do. */
const JOB_TITLE = /^[A-Z]\S* [A-Z]\S*(?:$|,| [^a-z])/;

export interface Part {
  lines: Excerpt[];
  isSmallPrint: boolean;
}

function startsAnotherText(text: string): boolean {
  return (
    (STARTS_AFRESH.test(text) ||
      (startsWithTaskVerb(text) && (!JOB_TITLE.test(text) || /^(?:call|ring|text|e-?mail|pay) /i.test(text)))) &&
    !BELONGS_TO_SIGNATURE.test(text)
  );
}

/** One box may hold several texts: a letter, a photo's text, and whatever was typed or pasted below them. */
export function partsOf(lines: Excerpt[]): Part[] {
  let part: Part = { lines: [], isSmallPrint: false };
  const parts = [part];
  let [isSigned, isThread] = [false, false];
  for (const [index, line] of lines.entries()) {
    const text = line.text.trim();
    const isHeading = text === OTHER_TEXT_HEADING;
    const followsSignature = isSigned && !isThread && lines[index - 1]?.text.trim() === '';
    if (part.isSmallPrint ? text === '' : isHeading || (followsSignature && startsAnotherText(text))) {
      parts.push((part = { lines: [], isSmallPrint: isHeading }));
      [isSigned, isThread] = [false, false];
    }
    if (!isHeading) part.lines.push(line);
    isThread ||= isSigned && QUOTES_OLDER_MAIL.test(text);
    isSigned ||= part.lines.length > 1 && text.length <= 60 && SIGN_OFF_LINE.test(text);
  }
  return parts;
}
