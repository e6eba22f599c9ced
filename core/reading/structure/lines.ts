import { type Excerpt, joinWithSpaces, rewrite, slice, trim } from '../excerpt';
import { anyOf, hasWords, pattern, piece } from '../patterns';
import { MONTH } from '../words/calendar';
import { GREETING } from '../words/lead-ins';
import type { Line, Role } from './segment';

const BULLET = piece`-?>|[-+*o](?=\s)|-(?=[a-z[])|•`;
/** "2." and "(2)", but not the date "2. May". */
const LIST_NUMBER = piece`\(?\d\d?[.)](?=\s(?!${MONTH}\b)|[a-z]{2})`;
const LIST_LETTER = piece`\(?(?:[a-h]|[ivx]{1,4})(?:\)|\.(?= [a-z]{2}))`;
const EMPTY_BOX = piece`\[ ?\]|\( \)`;
const MARKER = pattern`^(?:(?:${BULLET}|${LIST_NUMBER}|${LIST_LETTER}|${EMPTY_BOX})\s*){1,3}`;

const TICKED = pattern`^(?:\[[x✓]\]|\(x\)|✓|x (?=[a-z])|~.*~$|done ?[:-])|(?:✓|[([]done[)\]]|[-:] done!?)$`;
/** On a confirmation or a full sentence, a tick is decoration. */
const NOT_A_CHECKLIST = pattern`\b(?:confirmed|booked|scheduled|your|please)\b|[a-z]{2}[.!?] [a-z]`;
const TICKS = /✓/g;
const TITLE_MARK = /^#{1,6} /;

const FINISHED = /[!?:]$|(?<!\b[ap]\.m|\b[DM]rs?)\.$/;
const UNFINISHED = pattern`\b${anyOf`
  a, an, the, of, to, at, and, or, with, for, from, your, our, their, is, are, be, will, that, between, until, please`}$`;
const OWN_LINE = pattern`^[a-z][a-z &/-]{1,24}:\s|\t|\|| {3}\S`;
const DIARY_LINE = pattern`^[^-]{1,30} - .*\d(?: ?[ap]m)?$`;
const SALUTATION = pattern`^${GREETING}\b[^.!?]{0,40}$`;
const MIN_WRAP_WIDTH = 48;

function roleOf(text: string, isMarked: boolean): Role {
  if (
    (TICKED.test(text) || /[a-z] DONE$/.test(text)) &&
    !(text.includes('✓') && NOT_A_CHECKLIST.test(text) && /\d/.test(text))
  )
    return 'aside';
  return isMarked ? 'entry' : 'sentence';
}

/** The lines that have words, without their bullets, numbers and boxes. */
export function markedLines(rawLines: Excerpt[]): Line[] {
  let paragraph = 0;
  const lines: Line[] = [];
  for (const raw of rawLines) {
    if (!hasWords(raw.text)) {
      if (!raw.text.includes('|')) paragraph++;
      continue;
    }
    const line = trim(raw);
    const indent = raw.text.search(/\S/);
    const title = TITLE_MARK.exec(line.text);
    const marker = title ?? MARKER.exec(line.text);
    const excerpt = marker ? trim(slice(line, marker[0].length)) : line;
    if (!hasWords(excerpt.text)) continue;
    const role = title ? 'title' : roleOf(excerpt.text, marker !== null);
    const hasStrayTick = role !== 'aside' && excerpt.text.includes('✓');
    lines.push({ excerpt: hasStrayTick ? trim(rewrite(excerpt, TICKS, () => '')) : excerpt, indent, paragraph, role });
  }
  return lines;
}

function continues(above: Line, line: Line, isProse: boolean): boolean {
  if (line.role !== 'sentence' || line.paragraph !== above.paragraph || !['sentence', 'entry'].includes(above.role))
    return false;
  const [first, second] = [above.excerpt.text, line.excerpt.text];
  const ending = first.slice(-12);
  if (FINISHED.test(ending)) return false;
  if (UNFINISHED.test(ending) && first.length > 20 && !/\bA$/.test(ending)) return true;
  if (above.role === 'entry') return line.indent > above.indent && first.length >= MIN_WRAP_WIDTH;
  if (SALUTATION.test(first)) return false;
  if (!isProse) return first.length >= MIN_WRAP_WIDTH && first.endsWith(',') && /^[a-z]/.test(second);
  return (
    /^[a-z]/.test(second) ||
    (first.length >= MIN_WRAP_WIDTH && !OWN_LINE.test(first.slice(0, 28)) && !DIARY_LINE.test(first))
  );
}

/** Labelled lines and table rows stay apart, however they end. */
function areLaidOut(above: Line, line: Line): boolean {
  return OWN_LINE.test(line.excerpt.text.replace(/[.!?] +/g, '. ')) || /\t|\|/.test(above.excerpt.text);
}

const FULL_STOP = /[\w)]{2}[.!?](?:$| +[A-Z])|[ap]\.m\.$/;

/** Rejoins sentences that a mail program or a printed page broke into lines. */
export function joinHardWraps(lines: Line[]): Line[] {
  // A typed list has no full stops and often no capitals, so its long lines stay apart.
  const endsSentence = ({ excerpt }: Line): boolean => FULL_STOP.test(excerpt.text);
  const isProseAhead: boolean[] = [];
  for (let index = lines.length - 1; index >= 0; index--) {
    const [line, next] = [lines[index], lines[index + 1]];
    const runsOn =
      line &&
      next?.paragraph === line.paragraph &&
      (line.excerpt.text.length >= MIN_WRAP_WIDTH || /^[a-z]/.test(next.excerpt.text));
    isProseAhead[index] = Boolean(line && (endsSentence(line) || (runsOn && isProseAhead[index + 1])));
  }

  const runs: { first: Line; parts: Excerpt[] }[] = [];
  lines.forEach((line, index) => {
    const [run, above] = [runs.at(-1), lines[index - 1]];
    const isProse = Boolean(
      run && isProseAhead[index] && (/^[^a-z]/.test(run.first.excerpt.text) || run.first.excerpt.text.length > 60),
    );
    if (run && above && continues(above, line, isProse) && !areLaidOut(above, line)) run.parts.push(line.excerpt);
    else runs.push({ first: line, parts: [line.excerpt] });
  });
  return runs.map(({ first, parts }) => (parts.length === 1 ? first : { ...first, excerpt: joinWithSpaces(parts) }));
}
