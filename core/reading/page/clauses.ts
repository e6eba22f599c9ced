import { overlaps } from '../dates/phrases';
import { wordSet } from '../text/patterns';
import { countIn, isDate, isTelling, type Range, type Token } from './tokens';

/** The words that may part two things, the surest first. */
const JOINTS = ['then', 'but', 'also', 'plus', 'so', ',', '+', '/', '|', '•', 'and', '&', '(', '-'];
const BEFORE_AN_ORDER = wordSet`
  and then also please pls kindly i we you i'll i've need needs have got gotta to must should can could remind me oh um`;
const OPENS_PREP = wordSet`bring wear don't dont remember`;

function opensAnOrder(tokens: Token[], from: number): boolean {
  let at = from;
  while (BEFORE_AN_ORDER.has(tokens[at]?.word.text ?? '')) at++;
  const [verb, next] = [tokens[at], tokens[at + 1]];
  if (!verb || !next || OPENS_PREP.has(verb.word.text)) return Boolean(next);
  const isName = verb.isCapital && next.isCapital;
  const takesAnObject = verb.word.canBeVerb && verb.word.tag !== 'ing' && next.word.tag === 'determiner';
  return (
    (verb.word.isTaskVerb || takesAnObject) &&
    !isName &&
    !['mark', 'date', 'conjunction', 'auxiliary'].includes(next.word.tag)
  );
}

/** Where the thing of one date ends and that of the next begins. */
function cutBetween(tokens: Token[], clauseStart: number, left: number, right: number): number | undefined {
  const datesLead = countIn(tokens, clauseStart, left, isTelling) === 0;
  const between = tokens.slice(left + 1, right).map(({ word }) => word.text);
  for (const joint of JOINTS) {
    const at = datesLead ? between.lastIndexOf(joint) : between.indexOf(joint);
    if (at >= 0 && countIn(tokens, clauseStart, left + 1 + at, isTelling) > 0) return left + 1 + at;
  }
  if (countIn(tokens, left, right, isTelling) === 0 || between.includes('\t')) return undefined;
  return datesLead ? right : tokens[left + 1]?.word.tag === 'preposition' ? undefined : left + 1;
}

/** Cuts generously wherever another thing could begin: the rankers drop or rejoin what is no thing of its own. */
export function clausesOf(tokens: Token[]): Range[] {
  const clauses: Range[] = [];
  let [from, lastDate] = [0, -1];
  const cutAt = (at: number | undefined): void => {
    if (at === undefined || at <= from || countIn(tokens, at, tokens.length, ({ word }) => word.isOpen) === 0) return;
    clauses.push({ from, to: at });
    from = at;
  };
  const listsUnderADay = tokens[0]?.word.text === '<day>' && tokens[1]?.word.text === ':';
  tokens.forEach((token, index) => {
    const { text } = token.word;
    const earlier = lastDate >= from ? tokens[lastDate]?.phrase : undefined;
    if (token.phrase && isDate(token) && !token.phrase.isFormer && !token.phrase.inTitle) {
      if (earlier && overlaps(earlier.whens[0], token.phrase.whens[0]))
        cutAt(cutBetween(tokens, from, lastDate, index));
      lastDate = index;
    } else if (
      text === ';' ||
      (text === 'also' && tokens[index - 1]?.word.text === ',') ||
      (text === ',' && listsUnderADay && !tokens[index + 1]?.isCapital)
    )
      cutAt(index);
    else if (
      JOINTS.includes(text)
        ? opensAnOrder(tokens, index + 1)
        : lastDate === index - 1 && text !== 'to' && opensAnOrder(tokens, index)
    ) {
      const sharesItsObject =
        text === 'and' &&
        tokens[index - 1]?.word.isTaskVerb &&
        !tokens[index - 2]?.word.isTelling &&
        tokens[index - 2]?.word.tag !== 'determiner';
      if (countIn(tokens, from, index, isTelling) > 0 && !sharesItsObject) cutAt(index);
    }
  });
  return [...clauses, { from, to: tokens.length }];
}
