import type { Wording } from '../page/outline';
import type { Range, Token } from '../page/tokens';
import { wordSet } from '../text/patterns';

const MAX_TOKENS = 18;
const BEFORE_A_PLACE = new Set([...wordSet`at in @ on to from outside inside behind near via is : , - ( | • >`, '\t']);
const ARTICLES = wordSet`the our my a an their your`;
const WITHIN_A_NAME = wordSet`of & . # / ' the and`;
const BEFORE_MORE_ADDRESS = wordSet`, in on at of ( - ) ; :`;

const isNamePart = (token?: Token): boolean =>
  token !== undefined &&
  !token.phrase &&
  ((token.isCapital && token.word.tag !== 'pronoun') || token.word.tag === 'number');

function continues(tokens: Token[], index: number): boolean {
  const { word } = tokens[index] ?? {};
  if (!word || isNamePart(tokens[index])) return Boolean(word);
  if (word.isOpen) return !['past', 'verbs', 'adverb'].includes(word.tag) && word.isTelling;
  return WITHIN_A_NAME.has(word.text) && isNamePart(tokens[index - 1]) && isNamePart(tokens[index + 1]);
}

/** Each run of naming words that could be a place. */
export function placePhrases({ tokens }: Wording): Range[] {
  return tokens.flatMap((token, start) => {
    const before = tokens[start - 1];
    const opens =
      !before ||
      before.phrase ||
      BEFORE_A_PLACE.has(before.word.text) ||
      (!before.word.isOpen && !ARTICLES.has(before.word.text) && token.isCapital);
    if (!opens) return [];
    const from =
      ARTICLES.has(token.word.text) && !(token.isCapital && tokens[start + 1]?.isCapital) ? start + 1 : start;
    let to = from;
    while (to < from + MAX_TOKENS && continues(tokens, to)) to++;
    return tokens.slice(from, to).some(({ word }) => word.isOpen) ? { from, to } : [];
  });
}

/** A place with the rest of its address: "the Old Kiln, 4 Mill Lane, Bath". */
export function withAddress(tokens: Token[], { from, to }: Range): Range {
  let lead = from - 1;
  while (from - lead < MAX_TOKENS / 2 && (isNamePart(tokens[lead]) || /^[,:]$/.test(tokens[lead]?.word.text ?? '')))
    lead--;
  if (/^(?:at|@)$/.test(tokens[lead]?.word.text ?? '') && isNamePart(tokens[lead + 1])) from = lead + 1;

  while (to < from + MAX_TOKENS && BEFORE_MORE_ADDRESS.has(tokens[to]?.word.text ?? '')) {
    const next = to + (tokens[to + 1]?.word.text === 'the' ? 2 : 1);
    const closesAnAside =
      tokens[to]?.word.text === ')' && !tokens.slice(from, to).some(({ word }) => word.text === '(');
    if (closesAnAside || !isNamePart(tokens[next]) || tokens[next + 1]?.word.text === ':') break;
    for (to = next; to < from + MAX_TOKENS && continues(tokens, to);) to++;
  }
  const bracket = tokens.findLastIndex(({ word }, at) => from <= at && at < to && '()'.includes(word.text));
  if (tokens[bracket]?.word.text !== '(') return { from, to };
  return { from, to: tokens[to]?.word.text === ')' ? to + 1 : bracket };
}
