import type { TextSpan } from '../../model/reading';
import { type Excerpt, join, rewrite, slice, trim } from '../text/excerpt';
import { hasWords, pattern, piece } from '../text/patterns';
import { MONTH } from '../words/calendar';

/** An `entry` has a bullet or number, and a `box` an empty checkbox. An `aside`, such as a ticked line, is never read. */
export type Role = 'text' | 'entry' | 'box' | 'row' | 'title' | 'subject' | 'aside';

export interface Line {
  excerpt: Excerpt;
  /** With its indent and bullet. */
  raw: Excerpt;
  role: Role;
  indent: number;
  /** Lines with no blank line between them share a paragraph. */
  paragraph: number;
  /** Where a table's row stood before its cells were put in order. */
  span?: TextSpan;
}

const BULLET = piece`-?>|(?:[-+o]|\*+)(?=\s)|-(?=[a-z[])|•`;
/** "2." and "(2)", but not the date "2. May". */
const LIST_NUMBER = piece`\(?\d\d?[.)](?=\s(?!${MONTH}\b)|[a-z]{2})|\d\d?\.(?:\d|\d?[1-46-9])(?= [A-Z](?!m\b|\.m))`;
const LIST_LETTER = piece`\(?(?:[a-h]|[ivx]{1,4})(?:\)|\.(?= [a-z]{2}))`;
const EMPTY_BOX = piece`\[ ?\]|\( \)|(?<=^|\s)TODO(?= (?!list))`;
const MARKER = pattern`^(?:(?:${BULLET}|${LIST_NUMBER}|${LIST_LETTER}|${EMPTY_BOX})\s*){1,3}`;

const TICKED = pattern`^(?:\[[x✓]\]|\(x\)|✓(?! ?(?:next steps|action items|to[ -]?dos?):?$)|x (?=[a-z])|~.*~$|done ?[:-])|(?:✓|[([]done[)\]]|[-:] done!?)$`;
/** On a confirmation or a full sentence, a tick is decoration. */
const NOT_A_CHECKLIST = pattern`\b(?:confirmed|booked|scheduled|your|please)\b|[a-z]{2}[.!?] [a-z]`;
const PLACINGS = pattern`^1st\b(?! (?:of )?${MONTH}\b).*\n2nd\b.*\n3rd\b`;
const EMPTY_MONTH = pattern`^no \w+ in ${MONTH}(?: 20\d\d)?$|^${MONTH}(?: 20\d\d|/${MONTH})?\W+no \w+$`;
const TICKS = /✓/g;
const TITLE_MARK = /^#{1,6} /;

const HAS_BOX = pattern`${EMPTY_BOX}`;

function roleOf(text: string, marker?: string): Role {
  if (marker?.startsWith('#')) return 'title';
  const isDecorated = text.includes('✓') && NOT_A_CHECKLIST.test(text) && /\d/.test(text);
  if ((TICKED.test(text) || /[a-z-] DONE\b|^DONE |[a-z] ✓ \(|^~done~(?!.*\d)/.test(text)) && !isDecorated)
    return 'aside';
  if (EMPTY_MONTH.test(text)) return 'aside';
  if (!marker) return 'text';
  return HAS_BOX.test(marker) ? 'box' : 'entry';
}

/** The lines as one, which stands where the first did. */
export function joinLines(lines: Line[], separator = ' '): Line[] {
  const excerpts = lines.map(({ excerpt }) => excerpt);
  return lines[0] && lines[1] ? [{ ...lines[0], excerpt: join(excerpts, separator) }] : lines;
}

/** "1st", "2nd" and "3rd", a line each, are winners and not days. */
function placingsAt(lines: Excerpt[], first: number): Excerpt[] {
  const run = lines[first]?.text.startsWith('1st') ? lines.slice(first, first + 3) : [];
  return PLACINGS.test(run.map(({ text }) => text).join('\n')) ? run : [];
}

/** The lines that have words, without their bullets, numbers and boxes. */
export function markedLines(rawLines: Excerpt[]): Line[] {
  const ticksAreBullets = rawLines.some(
    ({ text }, index) =>
      /\b(?:bring|pack)\b/i.test(text) && rawLines[index + 1]?.text.startsWith('✓') && text.endsWith(':'),
  );
  const placings = new Set(rawLines.flatMap((_, index) => placingsAt(rawLines, index)));
  let paragraph = 0;
  const lines: Line[] = [];
  for (const raw of rawLines) {
    if (!hasWords(raw.text)) {
      if (!raw.text.includes('|')) paragraph++;
      continue;
    }
    const line = trim(raw);
    const indent = raw.text.search(/\S/);
    const [marker] = TITLE_MARK.exec(line.text) ?? MARKER.exec(line.text) ?? [];
    const words = marker ? trim(slice(line, marker.length)) : line;
    if (!hasWords(words.text)) continue;
    const role = ticksAreBullets && line.text.startsWith('✓') ? 'entry' : roleOf(words.text, marker);
    const excerpt = role !== 'aside' && words.text.includes('✓') ? trim(rewrite(words, TICKS, () => '')) : words;
    lines.push({ excerpt, raw, indent, paragraph, role: placings.has(raw) ? 'aside' : role });
  }
  return lines;
}
