import type { Range, Token } from './tokens';

export interface Predicate {
  tense: 'future' | 'past' | 'present' | 'modal' | 'order' | 'none';
  /** The pronoun before the verb, or what kind of word stands there. */
  subject: number | undefined;
  /** The stem of its main verb. */
  verb: number | undefined;
}

const TENSES: [RegExp, Predicate['tense']][] = [
  [/^(?:will|shall|won't|\w+'ll)$/, 'future'],
  [/^(?:was|were|had|did)(?:n't)?$/, 'past'],
  [/^(?:would|could|should|might|may|can|must|\w+'d|let's)/, 'modal'],
  [/^(?:is|are|am|has|have|does|\w+'(?:m|re|s|ve))/, 'present'],
];

function tenseAt(tokens: Token[], at: number): Predicate['tense'] | undefined {
  const [token, before] = [tokens[at], tokens[at - 1]];
  if (!token) return undefined;
  const { tag, text } = token.word;
  if (tag === 'auxiliary' || (tag === 'pronoun' && text.includes("'")))
    return TENSES.find(([form]) => form.test(text))?.[1];
  if (token.use === 'past')
    return token.word.cue === 'holding' && tokens[at + 1]?.word.text === 'for' ? 'future' : 'past';
  if (token.use !== 'verb' && token.use !== 'verbs') return undefined;
  if (!before || before.word.tag === 'courtesy') return 'order';
  return token.use === 'verbs' || before.word.tag === 'pronoun' ? 'present' : undefined;
}

/** The statement that a token is part of: the last to begin before it in its clause, or else the first after. */
export function predicateAt(tokens: Token[], { from, to }: Range, at: number): Predicate {
  let start = at;
  while (start >= from && !tenseAt(tokens, start)) start--;
  if (start < from) for (start = at; start < to && !tenseAt(tokens, start);) start++;
  while (start > from && start < to && tenseAt(tokens, start - 1)) start--;
  if (start >= to) return { tense: 'none', subject: undefined, verb: undefined };
  const verb = tokens.slice(start, start + 5).find(({ word }) => word.isOpen && word.tag !== 'adverb');
  const subject = tokens[start]?.word.tag === 'pronoun' ? tokens[start] : tokens[start - 1];
  return { tense: tenseAt(tokens, start) ?? 'none', subject: subject?.form, verb: verb?.word.stem };
}
