import { type Excerpt, excerptOf, rewrite, split } from '../text/excerpt';
import { casedPattern, everyMatch, hasWords, piece } from '../text/patterns';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
const UNUSUAL_CHARACTER = /\x1b\[[\d;]{0,12}m|[\ud800-\udbff][\udc00-\udfff]|\d\ufe0f?\u20e3|&(?:nbsp|amp);|[^\t -~]/g;

const OPENING_STAR = piece`(?<![\w*])\*(?=[^\s*][^*]{0,200}\*)`;
const CLOSING_STAR = piece`(?<=[^\s*])\*(?![\w*])`;
const EMPHASIS = everyMatch`</?(?:b|i|u|em|strong)>|\*\*|${OPENING_STAR}|${CLOSING_STAR}|\[(?=[^\]]{1,200}\]\()|\](?=\()`;
const OPENING_EMOJI = /^(?:[\ud83c-\ud83e][\udc00-\udfff]|[➡⭐✨])/g;

/** Slips of typing and copying, each with its mend. */
const SLIPS: [slip: string, mend: (found: string) => string][] = [
  // Stray marks in a date: "12 th", "7;30pm", "12 . 04 . 2027", "New\_York".
  [
    piece`\d[ ^](?=(?:th|nd|rd)\b)|\d(?:;| : )(?=[0-5]\d ?[apAP][mM])|\d \. \d\d? \. (?=20)|\\_|(?<=day,? [A-Z][a-z]{2,8}),(?= \d\d?\b(?![:.]))`,
    (marks) => marks.replace(';', ':').replace(/[ ,^\\]/g, ''),
  ],
  // Emphasis, and the blanks of a form.
  [piece`\b_+(?=[a-zA-Z\d])|(?<=[a-zA-Z\d.!])_+\b`, () => ''],
  // Copying from a web page can drop the space between a date and its neighbour.
  [
    piece`(?:/20\d\d|\d[ap]m|^[A-Z][a-z]+ \d\d?)(?=[A-Z][a-z]{2})|\b[A-Z]\w{2,5}(?:day|DAY)(?=\d)| to(?=\d)|[a-z]{2}(?=\d\d?[.:]\d\d[ap]m)`,
    (date) => `${date} `,
  ],
  [piece`\d:?\d\d(?=UTC|GMT|[A-Z]{1,2}[SDE]T\b)`, (clock) => `${clock} `],
  [piece`(?<![\d.])\d\d?\.(?= ?- ?\d\d?\.\d\d?\.20)`, (day) => day.replace('.', 'th')],
  [piece`(?<= \d\d:?\d\d)Z\b`, () => ' UTC'],
  [piece`(?<![ .]) ?\.{5,} ?(?=\w)|(?<=^.{3,20}\d\w{0,2}) \.{3,4} `, () => ' - '],
  [piece`^(?:Whe(?:n|re)|WHE(?:N|RE)|What(?: time)?|WHAT(?: TIME)?)\?`, (label) => label.replace('?', ':')],
];
/** A link is matched too, so that nothing inside one is mended. */
const MENDS = SLIPS.map(([slip, mend]) => [new RegExp(piece`://\S+|${slip}`, 'g'), mend] as const);
const NEEDS_CLEANING = casedPattern`[^\t -~]|[*&<~]|\]\(|${SLIPS.map(([slip]) => slip).join('|')}`;
/** A lone "~" means "about", so the marks must hug their words. */
const STRUCK_OUT =
  /(?<![\w~/])(~~?)(?=[^\s~])[^~]{0,200}[^\s~(-]\1(?![\w~])|<(s|del|strike)>.{1,200}?<\/\2>|(?:.\u0336){2,}/g;

/** The first that matches gives a character's plain form. */
const PLAIN_FORMS: [RegExp, string][] = [
  [/\u20e3|[•◦▪▫‣⁃●○■◆◇►▶▸➢➤\uf0a7\uf0b7]/, '•'],
  [/[□☐⬜◻❑❏▢◯]|🔲/, '[ ]'],
  [/[✅✔✓☑☒√]/, '✓'],
  [/📍/, '@ '],
  [/[\0-\x1f\x7f-\x9f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff\ufffc\ufffd]/, ''],
  [/[‘’‚‛′´ʼ]/, "'"],
  [/[“”„‟″«»]/, '"'],
  [/[‐‑‒–−]/, '-'],
  [/[—―]/, ' - '],
  [/[→➡⇒➔]/, ' -> '],
  [/[·⋅∙]/, '•'],
  [/&amp;/, '&'],
  [/&nbsp;|[\u2190-\u2bff]|[\ud83c-\ud83e\udb40][\udc00-\udfff]/, ' '],
];

/** Wide and styled forms of plain letters, digits and spaces fold to those; other scripts stay as written. */
function plainForm(character: string): string {
  const listed = PLAIN_FORMS.find(([form]) => form.test(character));
  if (listed) return listed[1];
  const folded = character.normalize('NFKC');
  return /^[ -~]+$/.test(folded) ? folded : character;
}

/** What follows a struck-out entry only says why, unless it gives a new time. */
function isWholeEntry(struck: string, line: string): boolean {
  const [before = '', after = ''] = line.split(struck);
  return !hasWords(before) && !/\d/.test(after) && (!hasWords(after) || before.trim() !== '');
}

function clean(line: Excerpt): Excerpt {
  // A line that is struck out whole stays, as a ticked one.
  const standing = rewrite(line, STRUCK_OUT, (words) => (isWholeEntry(words, line.text) ? '~done~' : ''));
  const plain = rewrite(rewrite(standing, UNUSUAL_CHARACTER, plainForm), EMPHASIS, (mark) => (mark === ']' ? ' ' : ''));
  return MENDS.reduce(
    (mended, [slip, mend]) => rewrite(mended, slip, (found) => (found.startsWith('://') ? found : mend(found))),
    plain,
  );
}

/** The text's lines with typography, emoji and invisible characters made plain, so no later stage meets them. */
export function cleanLines(text: string): Excerpt[] {
  return split(excerptOf(text), LINE_BREAK).map((line, index, lines) => {
    if (!NEEDS_CLEANING.test(line.text)) return line;
    const [emoji] = line.text.match(OPENING_EMOJI) ?? [];
    const isBullet = emoji && [lines[index - 1], lines[index + 1]].some((next) => next?.text.startsWith(emoji));
    return clean(isBullet ? rewrite(line, OPENING_EMOJI, () => '•') : line);
  });
}
