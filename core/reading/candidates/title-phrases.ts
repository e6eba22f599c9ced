import { LIMITS } from '../../model/limits';
import { capitalised, shorten } from '../../model/text';
import type { Wording } from '../page/outline';
import type { Range, Token } from '../page/tokens';
import { pattern, wordSet } from '../text/patterns';
import { MOVED } from '../words/changes';
import { lookUpWord } from '../words/lexicon';
import { TASK_VERBS } from '../words/verbs';

const MAX_TOKENS = 13;
const PARTICLES = wordSet`up out off in on back down over through it them him her me us this ) "`;
const LEADS_TO_A_DATE = wordSet`
  on at by from for in before after until till to of the a this next between around about than later no due starting @ ~ -
  , ( : is are`;

/** A weekday or a holiday may be part of a name: "Scout Sunday". */
function couldBeInAName({ phrase, start, end }: Token, text: string): boolean {
  return phrase !== undefined && (phrase.inTitle || /^(?:[a-z]+(?<!to)day|\w+ly)$/i.test(text.slice(start, end)));
}

/** Whether two neighbours are so plainly one name that no title starts or ends between them. */
function areBound(left: Token | undefined, right: Token | undefined, isEnd = false): boolean {
  if (left?.use === 'adjective' && (right?.word.text === '"' || right?.use === 'noun') && isEnd) return true;
  if (!left?.word.isTelling || !right?.word.isTelling) return false;
  const isNoun = right.word.tag === 'noun' || right.word.tag === 'unknown';
  if (!isNoun || left.word.isEvent || left.word.canBeVerb) return false;
  if (left.isCapital && right.isCapital) return left.start > 0;
  return !left.isCapital && !right.isCapital && !right.word.canBeVerb && left.word.tag === 'noun';
}

/** The "On" of "Lights Switch On". */
function endsAName(tokens: Token[], at: number): boolean {
  const [before, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!before?.isCapital || !token?.isCapital || !before.word.canBeVerb || next?.isCapital || next?.phrase)
    return false;
  return PARTICLES.has(token.word.text) && next?.word.tag !== 'determiner' && next?.word.tag !== 'number';
}

function trimmed(tokens: Token[], { from, to }: Range, text: string): Range {
  const isLoose = (token: Token | undefined): boolean =>
    token !== undefined &&
    (['mark', 'conjunction', 'link'].includes(token.word.tag) || Boolean(token.phrase && !token.phrase.inTitle));
  while (from < to && isLoose(tokens[from]) && text[tokens[from]?.start ?? 0] !== '"') from++;
  while (
    to > from &&
    (isLoose(tokens[to - 1])
      ? !PARTICLES.has(tokens[to - 1]?.word.text ?? '')
      : tokens[to] && tokens[to]?.word.text !== '\t' && LEADS_TO_A_DATE.has(tokens[to - 1]?.word.text ?? ''))
  )
    to--;
  return { from, to };
}

/** Every stretch of a sentence that could be a title. */
export function titlePhrases({ tokens, clauses, text }: Wording): Range[] {
  const ends = tokens.map((token, index) => {
    const next = tokens[index + 1];
    if (token.word.isOpen) return !areBound(token, next, true) && !endsAName(tokens, index + 1);
    return (
      couldBeInAName(token, text) ||
      endsAName(tokens, index) ||
      (PARTICLES.has(token.word.text) &&
        (token.word.tag === 'mark' || !(next?.word.isOpen || next?.word.tag === 'determiner')))
    );
  });
  const phrases: Range[] = [];
  tokens.forEach((first, from) => {
    const opensAName =
      (first.word.text === '"' || (first.isCapital && first.word.tag !== 'preposition')) && tokens[from + 1]?.isCapital;
    const canStart = first.word.isOpen
      ? !areBound(tokens[from - 1], first)
      : first.phrase
        ? couldBeInAName(first, text)
        : first.word.text === 'no' || opensAName;
    if (!canStart) return;
    let [depth, quotes, isTelling] = [0, 0, false];
    for (let to = from + 1; to <= Math.min(tokens.length, from + MAX_TOKENS); to++) {
      const { word, phrase } = tokens[to - 1] ?? first;
      depth += word.text === '(' ? 1 : word.text === ')' ? -1 : 0;
      if (word.text === '"') quotes++;
      if (depth < 0 || word.tag === 'link' || '|[]'.includes(word.text)) break;
      isTelling ||= word.isTelling || word.isEvent || Boolean(phrase?.inTitle);
      if (ends[to - 1] && isTelling && depth === 0 && quotes % 2 === 0) phrases.push({ from, to });
    }
  });
  for (const clause of clauses) {
    const whole = trimmed(tokens, clause, text);
    if (whole.from < whole.to && !phrases.some(({ from, to }) => from === whole.from && to === whole.to))
      phrases.push(whole);
  }
  return phrases;
}

const MUST_BE_DONE = pattern`^(.+?) (?:(?:must|should|needs? to|ha(?:s|ve) to|(?:is |are )?to) be) (\w+ed|paid|sent)\b(.*)$`;
const BEFORE_A_STATE = pattern` (?:will (?:be|remain)|is|are)(?: now| also)? (?=(?:closed|shut|due|\w{3,}ed)\b)`;
/** What is left of "the fair has moved to" or "the fair is on" once its date is gone. */
const SAYS_WHEN = pattern`(?<=\w)(?: (?:is|are|was|has|been|will|be|now))*(?: (?:${MOVED})(?: (?:back|up|forward|to|from|until|for))*| (?:is|are|will be)(?: now)?(?: held| on| at)?| now starts| (?:still )?(?:planned|slated|scheduled|set) to (?:occur|happen|take place)| (?:will )?takes? place| will take| occurring)$`;
const IRREGULAR: Partial<Record<string, string>> = { paid: 'pay', sent: 'send' };

/** Without a capital that is there only because the words opened a sentence. */
export function inMidSentence(words: string): string {
  return words.replace(/^[A-Z][a-z]*(?=$| [a-z])/, (word) =>
    lookUpWord(word.toLowerCase()).tag === 'unknown' ? word : word.toLowerCase(),
  );
}

/** "Slips must be returned" is "Return slips". */
function asAnOrder(title: string): string | undefined {
  const [, thing = '', done = '', rest] = MUST_BE_DONE.exec(title) ?? [];
  const verb = [IRREGULAR[done], done.slice(0, -1), done.slice(0, -2), done.slice(0, -3)].find(
    (form) => form && TASK_VERBS.has(form),
  );
  return verb && `${verb} ${inMidSentence(thing)}${rest}`;
}

/** A stretch's words without the dates and links inside it. */
function wordsWithoutDates({ tokens, text }: Wording, { from, to }: Range): string {
  let [words, start] = ['', tokens[from]?.start ?? 0];
  for (let index = from + 1; index < to - 1; index++) {
    const token = tokens[index];
    if (!token || (token.word.text !== '<link>' && (!token.phrase || token.phrase.inTitle))) continue;
    let first = index;
    const describesNoun =
      /(?:'s|ly)$/.test(text.slice(token.start, token.end)) ||
      (tokens[index - 1]?.word.tag === 'determiner' && tokens[index + 1]?.word.tag === 'noun');
    while (!describesNoun && first > from + 1 && LEADS_TO_A_DATE.has(tokens[first - 1]?.word.text ?? '')) first--;
    const cut = Math.max(start, tokens[first]?.start ?? start);
    words += text.slice(start, cut);
    start =
      text.slice(cut, token.start).includes('(') && tokens[index + 1]?.word.text === ')' ? token.end + 1 : token.end;
  }
  return (words + text.slice(start, tokens[to - 1]?.end)).replace(/\s*\t\s*/g, ' - ').replace(/ +(?=[ ,:)])/g, '');
}

export function titleOf(wording: Wording, phrase: Range): string {
  const words = wordsWithoutDates(wording, phrase)
    .replace(SAYS_WHEN, '')
    .replace(/^([^(]*)\)/, '$1');
  return shorten(capitalised(asAnOrder(words) ?? words.replace(BEFORE_A_STATE, ' ')), LIMITS.titleChars);
}
