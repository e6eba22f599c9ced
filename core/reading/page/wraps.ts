import { anyOf, pattern } from '../text/patterns';
import { MONTH, WEEKDAY } from '../words/calendar';
import { FIELD_LABEL } from '../words/labels';
import { joinLines, type Line } from './lines';

const FINISHED = pattern`[!?:]$|(?<!\b[ap]\.m|\b[dm]rs?|\b(?=\w{3,5}\.)(?!may|june|july|march|april)(?:${MONTH}|${WEEKDAY}))\.$`;
const UNFINISHED = pattern`\b${anyOf`
  a, an, the, of, to, at, and, or, with, for, from, your, our, their, is, are, be, will, that, between, until, please`}$`;
const OWN_LINE = pattern`^[a-z][a-z &/-]{1,24}:\s|\t|\|| {3}\S`;
const DIARY_LINE = pattern`^[^-]{1,30} - .*\d(?: ?[ap]m)?$`;
const SALUTATION = pattern`^(?:hi|hey|hello|dear|greetings|good (?:morning|afternoon|evening))\b[^.!?]{0,40}$`;
const DATED_ENTRY = pattern`^(?:${WEEKDAY}\.?,? )?(?:\d\d?\w{0,2} ${MONTH}|${MONTH}\.? \d\d?\w{0,2}|\d\d?/\d\d?)(?:,? \d{4})? ?[-:]\s`;
const BREAKS_A_DATE = pattern`(?:\b(?:on|by)|[a-z] ${WEEKDAY},?|[a-z] (?:the )?\d\d?(?:st|nd|rd|th)?)\n(?:${MONTH}|${WEEKDAY}|\d)|(?<!\d\w* )\b${MONTH}\.?\n\d\d?(?![\d:])`;
const FULL_STOP = /[\w)]{2}[.!?](?:$| +[A-Z])|[ap]\.m\.$|\d\.(?:$| )/;
const HEADLINE_PART = /^[A-Z][A-Z'&-]*(?: [A-Z\d'&-]+){0,2}$/;
const NOT_A_HEADLINE = pattern`\b(?:${MONTH}|${WEEKDAY}|\d+ ?[ap]m)\b|^${FIELD_LABEL}$|^[A-Z]{3}$|^(?:FREE|FLIGHT)`;
const MIN_WRAP_WIDTH = 48;
const MAX_WRAP_WIDTH = 100;

/** A poster sets its headline a word or two to a line. */
const isHeadlinePart = (text: string): boolean => HEADLINE_PART.test(text) && !NOT_A_HEADLINE.test(text);

function continues(above: Line, line: Line, isProse: boolean): boolean {
  if (line.role !== 'text' || line.paragraph !== above.paragraph || !['text', 'entry', 'box'].includes(above.role))
    return false;
  const [first, second] = [above.excerpt.text, line.excerpt.text];
  if (isHeadlinePart(first) && isHeadlinePart(second)) return true;
  if (/^(?:with|and|of|in the|&)$/.test(first) || /^(?:with|and|of|in the|&)$/.test(second)) return true;
  const breaksADate = BREAKS_A_DATE.test(`${first.slice(-20)}\n${second.slice(0, 20)}`) && !DATED_ENTRY.test(second);
  if (breaksADate && (isProse || /^[a-z]+[.,] [^\d\s]|^[a-z]+(?<!day), /i.test(second))) return true;
  if (first.length < 12) return false;
  const [ending, goesOnInLowerCase] = [first.slice(-12), /^(?!http|www\.)[a-z]/.test(second)];
  if (FINISHED.test(ending)) return false;
  if (UNFINISHED.test(ending) && first.length > 20 && !/\bA$/.test(ending)) return true;
  if (above.role !== 'text')
    return first.length >= MIN_WRAP_WIDTH && (line.indent > above.indent || (isProse && goesOnInLowerCase));
  if (SALUTATION.test(first) || DATED_ENTRY.test(second)) return false;
  if (!isProse) return first.length >= MIN_WRAP_WIDTH && first.endsWith(',') && goesOnInLowerCase;
  const fillsTheWidth = first.length >= MIN_WRAP_WIDTH && first.length <= MAX_WRAP_WIDTH;
  return goesOnInLowerCase || (fillsTheWidth && !OWN_LINE.test(first.slice(0, 28)) && !DIARY_LINE.test(first));
}

/** Labelled lines and table rows stay apart, however they end. */
function areLaidOut(above: Line, line: Line): boolean {
  const words = line.excerpt.text.replace(/[.!?] +/g, '. ').replace(/^[a-z]+ /, '.');
  return OWN_LINE.test(words) || /\t|\|/.test(above.excerpt.text);
}

/** Rejoins sentences that a mail program or a printed page broke into lines. */
export function joinHardWraps(lines: Line[]): Line[] {
  // A typed list has no full stops and often no capitals, so its long lines stay apart.
  const isProseAhead: boolean[] = [];
  for (let index = lines.length - 1; index >= 0; index--) {
    const [text = '', next] = [lines[index]?.excerpt.text, lines[index + 1]];
    const runsOn =
      next &&
      next.paragraph === lines[index]?.paragraph &&
      (text.length >= MIN_WRAP_WIDTH || /^[a-z]/.test(next.excerpt.text));
    isProseAhead[index] = FULL_STOP.test(text) || /^[a-z].*:$/.test(text) || Boolean(runsOn && isProseAhead[index + 1]);
  }

  const runs: Line[][] = [];
  lines.forEach((line, index) => {
    const [run = [], above] = [runs.at(-1), lines[index - 1]];
    const opening = run[0]?.excerpt.text ?? '';
    const hasSentences = isProseAhead[index] || run.length > 1 || /[a-z]{2}\. +[A-Z]/.test(above?.excerpt.text ?? '');
    const isProse = hasSentences && (/^[^a-z]/.test(opening) || opening.length > 60);
    if (above && continues(above, line, isProse) && !areLaidOut(above, line)) run.push(line);
    else runs.push([line]);
  });
  return runs.flatMap((run) => joinLines(run));
}
