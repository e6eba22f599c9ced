import type { Anchor, Survey } from '../candidates/anchors';
import { type Clues, type Option, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { isNamed, type Sentence } from '../page/outline';
import { countIn, isDate, isEvent, isTelling } from '../page/tokens';
import { cached } from '../text/memo';
import { type Action, actionIn } from './actions';
import type { Phrase, Timed } from './candidate';
import { lineEvidence, nameEvidence } from './layout-evidence';
import { HEADLINE_SIZE, titleEvidence } from './print-evidence';
import { relationTo, sentencesAbout } from './relation';
import { addWords, sharedWords } from './surroundings';
import { type TitleRange, wordedTitles } from './title-clues';
import { addLineStanding, labelOf, phraseStanding } from './title-standing';

const LABELLED_SENTENCES = 4;
const PHRASES_ELSEWHERE = 3;

type TitlePhrase = Phrase & TitleRange;
/** Each is named in its own way: a task by a verb, a timed thing by an occasion. */
type Sort = 'undated' | 'due' | 'timed' | 'dated';

function addPlaceInOwnSentence(clues: Clues, { from, to }: TitlePhrase, anchor: Anchor, sort: Sort): void {
  const [{ at, clause, phrase }, { tokens }] = [anchor, anchor.sentence];
  const side = !phrase ? 'clause' : at < from ? 'after' : at >= to ? 'before' : at === from || at === to - 1;
  const inClause = Number(from < clause.to && to > clause.from) + Number(from >= clause.from && to <= clause.to);
  clues.add('side', side, inClause, sort).add('side of', side, tokens[at - 1]?.form, tokens[from]?.word.canBeVerb);
  clues.add('left before', Math.min(countIn(tokens, clause.from, from, isTelling), 4), side, inClause);
  if (side !== 'before' && side !== 'after') return;
  const [start, end] = side === 'before' ? [to, at] : [at + 1, from];
  clues.add('gap', roughly(end - start), side).add('dates in gap', countIn(tokens, start, end, isDate), side);
  if (end - start < 7) addWords(clues, 'in gap', tokens, start, end, side);
  clues.add('occasion in gap', countIn(tokens, start, end, isEvent) > 0, side);
}

/** A clause with no date, a request with a deadline, a typed line and an entry of a dated list are named by their own words. */
function ownSentences(
  { sentence, at }: Anchor,
  { genre }: Survey,
  sort: Sort,
  action?: Action,
): Sentence[] | undefined {
  const isRequest = sort === 'due' && action?.kind === 'request';
  if (sort === 'undated' || isRequest) return [sentence];
  const { block, tokens } = sentence;
  const isAtAPlace = at === 0 && /^(?:@|at|in)$/.test(tokens[1]?.word.text ?? '');
  const isEntry = block.diary && !isAtAPlace && (block.shape === 'date-first' || block.role === 'row');
  return (genre === 'typed' || isEntry) && isNamed(block) ? block.sentences : undefined;
}

export function isDeadline({ sentence: { tokens }, at }: Anchor): boolean {
  const before = tokens.slice(Math.max(0, at - 5), at);
  return (
    before.some(({ word }) => word.cue === 'deadline') ||
    /\b(?:by|before|later than)(?: the)?$/.test(before.map(({ word }) => word.text).join(' '))
  );
}

const sortOf = ({ anchor, timing }: Timed): Sort =>
  !anchor.phrase ? 'undated' : isDeadline(anchor) ? 'due' : timing.start ? 'timed' : 'dated';

/** Whether a phrase names this thing rather than another. */
function addFit(clues: Clues, phrase: TitlePhrase, anchor: Anchor, sort: Sort, action: Action | undefined): Clues {
  const { sentence, from, to, head } = phrase;
  const [{ tokens, block }, first, own] = [sentence, sentence.tokens[from], anchor.sentence.tokens];
  clues.add('for', sort, head?.word.isEvent, first?.use).add('first for', sort, first?.word.stem);
  clues.add('head for', sort, head?.word.stem).add('sense for', sort, head?.word.sense, head?.isCapital);
  clues.add('length for', sort, Math.min(to - from, 9)).add('line for', sort, block.shape, tokens === own);
  if (tokens === own) {
    if (action) clues.add('action', action.kind, Math.sign(from - action.at), sort === 'timed');
    addPlaceInOwnSentence(clues, phrase, anchor, sort);
    return clues;
  }
  const sharesHead = own.some(({ word }) => word.stem === head?.word.stem);
  clues.add('borrowed', first?.form, first?.word.cue);
  return clues.add('echoed', sharesHead, Math.min(sharedWords(tokens, own, from, to), 3), head?.word.isEvent);
}

/** Returns a function that lists a thing's possible titles, from its own sentence and the `reach` likeliest others. */
export function titleFinder(survey: Survey, model: Model): (timed: Timed, reach: number) => Option<Phrase>[] {
  const newClues = (): Clues => model.clues('title', survey.genre === 'typed' ? survey.genre : undefined);
  const addStanding = phraseStanding(survey);
  const labelled = survey.sentences.filter(({ block }) => labelOf(block) === 'name').slice(0, LABELLED_SENTENCES);
  const lineClues = cached((sentence: Sentence) => addLineStanding(newClues(), sentence, survey));
  const phrasesIn = cached((sentence: Sentence): Option<TitlePhrase>[] =>
    wordedTitles(sentence.wording, newClues, model).map(({ value, clues }) => ({
      value: { sentence, from: value.from, to: value.to, head: value.head },
      clues: addStanding(clues, sentence, value),
    })),
  );
  const bestIn = cached((sentence: Sentence) =>
    model.shortlist(phrasesIn(sentence), sentence.block.size > HEADLINE_SIZE ? Infinity : PHRASES_ELSEWHERE),
  );

  return (timed, reach) => {
    const { anchor } = timed;
    const [addRelation, sort] = [relationTo(timed, survey), sortOf(timed)];
    const action = actionIn(anchor.sentence.tokens, anchor.clause);
    const weighed = (sentence: Sentence): Option<Sentence> => ({
      value: sentence,
      clues: addRelation(newClues(), sentence)
        .include(lineClues(sentence))
        .lean(lineEvidence(sentence.block, anchor.sentence.block, survey, sort === 'due')),
    });
    const sentences = ownSentences(anchor, survey, sort, action) ?? [
      ...new Set([...sentencesAbout(timed, survey), ...labelled]),
    ];
    const others = model.shortlist(
      sentences.filter((sentence) => sentence !== anchor.sentence).map(weighed),
      survey.isPrinted ? Infinity : reach,
    );
    const isNear = ({ value }: Option<Phrase>): boolean =>
      value.to > anchor.clause.from - 25 && value.from < anchor.clause.to + 15;
    return [weighed(anchor.sentence), ...others].flatMap(({ value: sentence, clues: relation }) =>
      (sentence === anchor.sentence ? phrasesIn(sentence).filter(isNear) : bestIn(sentence)).map(
        ({ value, clues: standing }) => {
          const clues = addFit(newClues().include(standing).include(relation), value, anchor, sort, action).lean(
            nameEvidence(value, anchor, survey),
          );
          return {
            value,
            clues: survey.isPrinted ? clues.assume(titleEvidence(value, clues.score, anchor, survey)) : clues,
          };
        },
      ),
    );
  };
}
