import type { Anchor, Survey } from '../candidates/anchors';
import { type Clues, type Option, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { isNamed, type Sentence } from '../page/outline';
import { countIn, isDate, isEvent, isTelling } from '../page/tokens';
import { cached } from '../text/memo';
import { actionIn } from './actions';
import type { Phrase, Timed } from './candidate';
import { lineEvidence, nameEvidence } from './layout-evidence';
import { HEADLINE_SIZE, titleEvidence } from './print-evidence';
import { relationTo, sentencesAbout } from './relation';
import { sharedWords } from './surroundings';
import { type TitleRange, wordedTitles } from './title-clues';
import { addLineStanding, labelOf, phraseStanding } from './title-standing';

const LABELLED_SENTENCES = 4;
const PHRASES_ELSEWHERE = 3;

type TitlePhrase = Phrase & TitleRange;

function addPlaceInOwnSentence(
  clues: Clues,
  { from, to }: TitlePhrase,
  { sentence: { tokens }, at, clause, kind }: Anchor,
): void {
  const isClause = kind === 'clause';
  const side = isClause
    ? 'clause'
    : at < from
      ? 'after'
      : at >= to
        ? 'before'
        : at === from || at === to - 1
          ? 'edge'
          : 'around';
  const inClause =
    from >= clause.to || to <= clause.from ? 'outside' : from >= clause.from && to <= clause.to ? 'inside' : 'across';
  const isOrder = tokens[from]?.word.canBeVerb;
  clues.add('side', side, inClause).add('side of', side, tokens[at - 1]?.form, isOrder);
  clues.add('left before', Math.min(countIn(tokens, clause.from, from, isTelling), 4), side, inClause);
  clues.add('left after', Math.min(countIn(tokens, to, clause.to, isTelling), 4), side, inClause);
  if (side !== 'before' && side !== 'after') return;
  const [start, end] = side === 'before' ? [to, at] : [at + 1, from];
  clues.add('gap', roughly(end - start), side).add('dates in gap', countIn(tokens, start, end, isDate), side);
  if (end > start) clues.add('gap ends', tokens[start]?.form, tokens[end - 1]?.form, side);
  if (end - start < 7)
    for (let index = start; index < end; index++) clues.add('in gap', tokens[index]?.word.stem, side);
  clues.add('occasion in gap', countIn(tokens, start, end, isEvent) > 0, side);
}

/** A clause with no date, a typed line and an entry of a dated list are named by their own words. */
function ownSentences({ phrase, sentence }: Anchor, { genre }: Survey): Sentence[] | undefined {
  if (!phrase) return [sentence];
  const { block } = sentence;
  const isEntry = genre === 'typed' || (block.diary && (block.shape === 'date-first' || block.role === 'row'));
  return isEntry && isNamed(block) ? block.sentences : undefined;
}

export function isDeadline({ sentence: { tokens }, at }: Anchor): boolean {
  const before = tokens.slice(Math.max(0, at - 5), at);
  return before.some(({ word }) => word.cue === 'deadline') || /^(?:by|before)$/.test(before.at(-1)?.word.text ?? '');
}

/** Whether a phrase names this thing rather than another. */
function addFit(
  clues: Clues,
  phrase: TitlePhrase,
  { anchor, timing }: Timed,
  isDue: boolean,
  action: ReturnType<typeof actionIn>,
): Clues {
  const { sentence, from, to, head } = phrase;
  const [first, own] = [sentence.tokens[from], anchor.sentence.tokens];
  clues.add('for', timing.start !== null, head?.word.isEvent, first?.word.isTaskVerb);
  clues.add('for a deadline', isDue, first?.use, head?.word.isEvent);
  if (action && sentence === anchor.sentence)
    clues.add('action', action.kind, Math.sign(from - action.at), timing.start !== null);
  if (sentence === anchor.sentence) addPlaceInOwnSentence(clues, phrase, anchor);
  else {
    clues.add('borrowed', first?.form, first?.word.cue);
    const sharesHead = own.some(({ word }) => word.stem === head?.word.stem);
    clues.add('echoed', sharesHead, Math.min(sharedWords(sentence.tokens, own, from, to), 3), head?.word.isEvent);
  }
  return clues;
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
    const [addRelation, isDue] = [relationTo(timed, survey), isDeadline(anchor)];
    const action = actionIn(anchor.sentence.tokens, anchor.clause);
    const weighed = (sentence: Sentence): Option<Sentence> => ({
      value: sentence,
      clues: addRelation(newClues(), sentence)
        .include(lineClues(sentence))
        .lean(lineEvidence(sentence.block, anchor, survey)),
    });
    const sentences = ownSentences(anchor, survey) ?? [...new Set([...sentencesAbout(timed, survey), ...labelled])];
    const others = model.shortlist(
      sentences.filter((sentence) => sentence !== anchor.sentence).map(weighed),
      survey.isPrinted ? Infinity : reach,
    );
    const isNear = ({ value }: Option<Phrase>): boolean =>
      value.to > anchor.clause.from - 25 && value.from < anchor.clause.to + 15;
    return [weighed(anchor.sentence), ...others].flatMap(({ value: sentence, clues: relation }) =>
      (sentence === anchor.sentence ? phrasesIn(sentence).filter(isNear) : bestIn(sentence)).map(
        ({ value, clues: standing }) => {
          const clues = addFit(newClues().include(standing).include(relation), value, timed, isDue, action).lean(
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
