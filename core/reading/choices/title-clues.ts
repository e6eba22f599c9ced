import { titlePhrases } from '../candidates/title-phrases';
import { type Clues, type Option, roughly } from '../learned/clues';
import type { Wording } from '../page/outline';
import type { Range, Token } from '../page/tokens';

/** A possible title, with the word that says what it is: the "meeting" of "team meeting about pay". */
export interface TitleRange extends Range {
  head: Token | undefined;
}

function startClues(clues: Clues, tokens: Token[], at: number): Clues {
  const [first, before, earlier] = [tokens[at], tokens[at - 1], tokens[at - 2]];
  return clues
    .add('first', first?.word.id)
    .add('first sense', first?.word.sense, first?.isCapital, at === 0)
    .add('before', before?.word.id)
    .add('before sense', before?.word.sense, before?.isCapital, first?.isCapital)
    .add('into', before?.form, first?.form, tokens[at + 1]?.form)
    .add('into verb', before?.word.id, first?.word.canBeVerb, first?.word.isTaskVerb)
    .add('two before', earlier?.word.stem, before?.word.id)
    .add('forms before', earlier?.form, before?.form, first?.word.tagId)
    .add('third before', tokens[at - 3]?.word.stem, earlier?.form, before?.form);
}

function endClues(clues: Clues, tokens: Token[], to: number): Clues {
  const [last, after, later] = [tokens[to - 1], tokens[to], tokens[to + 1]];
  return clues
    .add('last', last?.word.id)
    .add('last sense', last?.word.sense, last?.isCapital)
    .add('after', after?.word.id)
    .add('after sense', after?.word.sense, after?.isCapital, last?.isCapital)
    .add('out of', tokens[to - 2]?.form, last?.form, after?.form)
    .add('two after', after?.word.id, later?.word.stem)
    .add('forms after', after?.form, later?.form, tokens[to + 2]?.form)
    .add('third after', after?.form, later?.form, tokens[to + 2]?.word.stem);
}

function innerClues(clues: Clues, tokens: Token[], at: number): Clues {
  const token = tokens[at];
  return clues
    .add('has', token?.word.stem)
    .add('has sense', token?.word.sense, token?.isCapital)
    .add('has pattern', tokens[at - 1]?.form, token?.form, tokens[at + 1]?.form);
}

/** Each phrase of a sentence, with how much it reads like a title. */
export function wordedTitles(wording: Wording, newClues: () => Clues): Option<TitleRange>[] {
  const { tokens, clauses } = wording;
  const [starts, ends, inners]: [Clues[], Clues[], Clues[]] = [[], [], []];
  return titlePhrases(wording).map(({ from, to }) => {
    const clues = newClues();
    clues
      .include((starts[from] ??= startClues(newClues(), tokens, from)))
      .include((ends[to] ??= endClues(newClues(), tokens, to)));
    let [head, isPastHead] = [tokens[from], false];
    let [telling, capitals, marks, hasEvent, hasVerb] = [0, 0, 0, false, false];
    for (let at = from; at < to; at++) {
      const token = tokens[at];
      if (!token) continue;
      const { word } = token;
      clues.include((inners[at] ??= innerClues(newClues(), tokens, at)));
      isPastHead ||= telling > 0 && !word.isOpen && word.tag !== 'determiner' && word.tag !== 'conjunction';
      if (word.isTelling && !isPastHead) head = token;
      if (word.isTelling) telling++;
      if (word.isTelling && token.isCapital) capitals++;
      if (word.tag === 'mark') marks++;
      hasEvent ||= word.isEvent;
      hasVerb ||= word.tag === 'auxiliary' || word.tag === 'pronoun';
    }
    const first = tokens[from]?.word;
    const casing = capitals === telling ? 'all' : Math.min(capitals, 2);
    clues
      .add('length', Math.min(to - from, 14), first?.isTaskVerb)
      .add('telling', Math.min(telling, 7), casing, hasEvent);
    clues.add('head', head?.word.stem).add('head sense', head?.word.sense, telling === 1);
    if (telling === 1) clues.add('lone', head?.word.stem);
    clues
      .add('frame', tokens[from - 1]?.form, tokens[to]?.form)
      .add('edges', first?.tagId, tokens[to - 1]?.word.tagId, hasVerb);
    clues.add(
      'marks',
      roughly(marks),
      clauses.some((clause) => from < clause.from && clause.from < to),
    );
    return { value: { from, to, head }, clues };
  });
}
