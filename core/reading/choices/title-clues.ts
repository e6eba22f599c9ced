import { titlePhrases } from '../candidates/title-phrases';
import { type Clues, type Option, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import type { Wording } from '../page/outline';
import type { Range, Token } from '../page/tokens';
import { PLACE_WORDS } from '../words/places';

/** For each clause. */
const PHRASES_WEIGHED_WHOLE = 18;
const PHRASES_KEPT = 11;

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
    .add('has cue', token?.word.cue)
    .add('has sense', token?.word.sense, token?.isCapital)
    .add('has pattern', tokens[at - 1]?.form, token?.form, tokens[at + 1]?.form);
}

/** What shows only in a phrase as a whole. Returns its head. */
function addWholePhrase(clues: Clues, { tokens, clauses }: Wording, { from, to }: Range): Token | undefined {
  let head = tokens[from];
  let isPastHead = false;
  let [telling, capitals, marks, events, names, unknowns] = [0, 0, 0, 0, 0, 0];
  for (let at = from; at < to; at++) {
    const token = tokens[at];
    if (!token) continue;
    const { tag, isOpen, isTelling, isEvent } = token.word;
    isPastHead ||= telling > 0 && !isOpen && tag !== 'determiner' && tag !== 'conjunction';
    if (isTelling && !isPastHead) head = token;
    if (isTelling) telling++;
    if (isTelling && token.isCapital) capitals++;
    if (tag === 'mark') marks++;
    if (isEvent) events++;
    if (isTelling && !token.word.cue && (token.use === 'noun' || token.use === 'unknown')) names++;
    if (tag === 'unknown') unknowns++;
  }
  const first = tokens[from];
  clues.add('telling', Math.min(telling, 7), capitals === telling ? 'all' : Math.min(capitals, 2), events > 0);
  clues.add('head', head?.word.stem).add('head sense', head?.word.sense, telling === 1);
  clues.add('length', Math.min(to - from, 14), first?.word.isTaskVerb).add('cues', first?.word.cue, head?.word.cue);
  if (telling === 1) clues.add('lone', head?.word.stem);
  clues.add('names', Math.min(names, 4), first?.use === 'verb', events > 0);
  clues.add('unknown', Math.min(unknowns, 3), Math.min(telling - unknowns, 3), events > 0);
  const lead = tokens[from - 1]?.word.tag === 'determiner' ? tokens[from - 2] : tokens[from - 1];
  const isPlace = PLACE_WORDS.has(head?.word.text ?? '');
  clues.add('place', isPlace, events > 0).add('led by', lead?.form, isPlace, head?.word.isEvent);
  clues.add('frame', tokens[from - 1]?.form, tokens[to]?.form);
  const crossesClauses = clauses.length > 1 && clauses.some((clause) => from < clause.from && clause.from < to);
  clues.add('marks', roughly(marks), crossesClauses);
  return head;
}

/** The phrases of a sentence that read most like titles. */
export function wordedTitles(wording: Wording, newClues: () => Clues, { shortlist }: Model): Option<TitleRange>[] {
  const { tokens, clauses } = wording;
  const [starts, ends, inners]: [Clues[], Clues[], Clues[]] = [[], [], []];
  const byParts = titlePhrases(wording).map((value) => {
    const { from, to } = value;
    const clues = newClues().include((starts[from] ??= startClues(newClues(), tokens, from)));
    clues.include((ends[to] ??= endClues(newClues(), tokens, to)));
    for (let at = from; at < to; at++) clues.include((inners[at] ??= innerClues(newClues(), tokens, at)));
    return { value, clues };
  });
  const whole = shortlist(byParts, PHRASES_WEIGHED_WHOLE * clauses.length).map(({ value, clues }) => ({
    value: { from: value.from, to: value.to, head: addWholePhrase(clues, wording, value) },
    clues,
  }));
  return shortlist(whole, PHRASES_KEPT * clauses.length);
}
