import { type Excerpt, slice, trim } from '../text/excerpt';
import { anyOf, hasWords, pattern, piece } from '../text/patterns';
import { MONTH, TOMORROW, WEEKDAY } from '../words/calendar';
import { ZONE_NAMES } from '../words/zones';

const CLOSING_MARKS = piece`[.!?](?<![.!?].)[.!?]*["')]?(?: |$)`;
const OPENING_WORD = piece`(?:We|Can|Could|Are|Do|Please|Don't|See|Hope|Let|Also|Thanks|It's|Just|Sorry)`;
/** In chat, an emoji often stands for the full stop, and only the capital after it is left to tell. */
const SENTENCE_END = new RegExp(piece`${CLOSING_MARKS}| (?=${OPENING_WORD}\b(?! [A-Z]))(?<= [a-z\d]{3,12} )`, 'g');
const SHORT_FORM = pattern`\b${anyOf`
  mrs?, ms, dr, prof, rev, fr, st, mt, vs?, e\.g, i\.e, approx, dept, conf, ext, ref, rs, rm, incl, p\.s, n\.b, sr, jr,
  pvt, govt, attn, atty, capt, sgt, gov, sen, asst`}$`;
const SHORT_FORM_OR_END = pattern`(?:\b${anyOf`
  appts?, ch, pp?, pg, vol, fig, acct, mtg, etc, inc, ltd, co, ave, rd, no, mins?, hrs?, tel, wk, tmrw, apt,
  [a-z]\.[a-z]`}|\d ?[ap]\.?m|\.\.)$`;
const SHORT_DATE = pattern`\b(?=[a-z]{3,5}$)(?:${MONTH}|${WEEKDAY})$`;
const DATE_CONTINUES = pattern`^(?:[\d(@&-]|(?:${MONTH}|at|the \d\w*|from|and|to|morning|afternoon|evening|night)\b)`;
const TIME_CONTINUES = pattern`^(?:${WEEKDAY}|${TOMORROW}|${MONTH}|${ZONE_NAMES.piece})\b(?!'s|:| is\b)`;
const NAMES_A_MONTH = pattern`^${MONTH}\b(?! \d\d?\b)`;
const SAINT_OR_INITIAL =
  /(?:^|\b(?:at|to|in|of) )St$|(?:^|[a-z.] )(?<!(?:oom|lock|all|ate|oach) )[A-HJ-Z]$|\d{3} [NSEW]$/;
const ORDINAL_OR_STREET = /\d ?st$|[a-z] St$/;

function endsSentence(before: string, mark: string, after: string): boolean {
  if (mark.startsWith('..')) return /^[A-Z]/.test(after) && !TIME_CONTINUES.test(after);
  if (mark.trim() !== '.') return true;
  if (/ \d\d?\.\d\d?$/.test(before) && /^\d\d?:/.test(after)) return false;
  if (/(?:^| )[0-3]?\d$/.test(before) && NAMES_A_MONTH.test(after)) return false;
  if (SHORT_FORM.test(before) && !ORDINAL_OR_STREET.test(before)) return false;
  if (SAINT_OR_INITIAL.test(before)) return false;
  if (SHORT_DATE.test(before)) return !DATE_CONTINUES.test(after);
  if (/[ap]\.m$/i.test(before) && TIME_CONTINUES.test(after)) return false;
  if (/\d ?[ap]m$/i.test(before)) return !/^(?:on|at|in|to) /.test(after);
  return !SHORT_FORM_OR_END.test(before) || (/^[A-Z]/.test(after) && !TIME_CONTINUES.test(after));
}

/** Work within a sentence grows faster than its length, so an endless one is read in parts. */
const MAX_SENTENCE_CHARS = 600;
const PART = /[^]{1,600}$|[^]{200,600}(?:; |, (?=[a-z]{3} )| (?=and ))|[^]{300,600}(?<=[a-z]{4}) |[^]{1,600}/gi;

export function inParts(sentence: Excerpt): Excerpt[] {
  if (sentence.text.length <= MAX_SENTENCE_CHARS) return [sentence];
  return [...sentence.text.matchAll(PART)]
    .map(({ 0: part, index }) => trim(slice(sentence, index, index + part.length)))
    .filter((part) => hasWords(part.text));
}

export function sentencesOf(line: Excerpt): Excerpt[] {
  const { text } = line;
  const firstEnd = text.search(SENTENCE_END);
  if (firstEnd < 0 || firstEnd === text.length - 1) return [line];
  const sentences: Excerpt[] = [];
  let start = 0;
  for (const { 0: mark, index } of text.matchAll(SENTENCE_END)) {
    const end = index + mark.length;
    const [before, after] = [text.slice(Math.max(start, index - 12), index), text.slice(end, end + 24)];
    if (!after || !endsSentence(before, mark, after)) continue;
    sentences.push(slice(line, start, end));
    start = end;
  }
  return [...sentences, slice(line, start)].filter((sentence) => hasWords(sentence.text)).map(trim);
}
