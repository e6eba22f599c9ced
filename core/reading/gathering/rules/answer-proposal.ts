import { hasClock, hasDay } from '../../mentions/when';
import { CONVINCING } from '../evidence';
import type { Note } from '../notes';
import { SETS_A_DEADLINE } from '../signs';
import { isNear, isScheduled, lastNoteOf, recentThings, type Rule, type Thing } from '../thing';

/** A question about a time that someone else has just put. */
function awaitsAnswer(thing: Thing, note: Note): boolean {
  const { clause, segment } = lastNoteOf(thing);
  return (
    isScheduled(thing) &&
    clause.text.endsWith('?') &&
    segment.message.sender !== note.segment.message.sender &&
    isNear(thing, note)
  );
}

/** A sentence or excuse with half a time in it, and no occasion or deadline of its own. */
function isComment({ clause: { isStatement, occasion, whens, text }, dated }: Note): boolean {
  const isWhole = whens.some((when) => hasDay(when) && hasClock(when));
  const isExcuse = whens.some(({ start, end }) => end && !start) || /\bsorry\b/i.test(text);
  return dated && (isStatement || isExcuse) && !occasion && !isWhole && (isExcuse || !SETS_A_DEADLINE.test(text));
}

/** "Tuesday is tricky" and "the courts are full till 11" answer a proposal, and are no things of their own. */
export const answerProposal: Rule = (note, gathering) => {
  const hasAgreed = note.clause.agrees || note.previous?.clause.agrees;
  if (note.segment.message.medium !== 'chat' || hasAgreed || !isComment(note)) return false;
  const proposal = recentThings(gathering).find(({ evidence }) => evidence >= CONVINCING);
  return proposal !== undefined && awaitsAnswer(proposal, note);
};
