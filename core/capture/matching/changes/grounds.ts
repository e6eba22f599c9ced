// However full the plan is, a text that only tells of something new must not point at it. No weight outweighs this.
import type { ReadItem } from '../../../model/reading';
import { says } from '../../../model/remark';
import { isGeneral, nameWordsOf } from '../names';
import { isAkin, topicsOf } from '../topics';
import { borneOut } from './facts/objections';
import { clockFit, gives } from './fit';
import { type Guess, mentionsOf, outcomeOf } from './guess';
import type { Hearing } from './hearing';
import { anySays, PROMPTS, SETBACKS } from './message';
import { HINTED, NAMED } from './naming';

function mayMove(guess: Guess, hearing: Hearing): boolean {
  const { suspect, targets, old, fresh } = guess;
  const [{ clause, its, naming }, [target]] = [suspect, targets];
  const keepsDay = outcomeOf(guess).date === target.date;
  const isReadAsIt = ({ title }: ReadItem): boolean =>
    nameWordsOf(title).some((word) => !isGeneral(word) && isAkin(word, target.name));
  if (keepsDay && !target.start)
    return naming >= NAMED || (naming >= HINTED && !target.item?.allDay && hearing.itemsOf(clause).every(isReadAsIt));
  // A long text gives many times for one day: doors, talks, the end.
  if (keepsDay && hearing.message.isLong && !anySays(its, ...PROMPTS)) return false;
  const isOvertaken = suspect.mentions.some(
    (one) =>
      !one.role && one.clause.sentence > clause.sentence && clockFit(one, target) === 'same' && gives(one, target),
  );
  if (keepsDay && isOvertaken && !says(clause, ...PROMPTS)) return false;
  if (naming >= NAMED)
    return (
      old !== undefined ||
      mentionsOf(guess).some(({ role, form }) => role ?? form === 'weekly from') ||
      anySays(its, ...PROMPTS, ...SETBACKS, 'proposed') ||
      (keepsDay && anySays(its, 'settled', 'length', 'agreed'))
    );
  if (old && old.clause !== clause && (anySays(its, ...SETBACKS) || (naming >= HINTED && its.length < 6))) return true;
  const isTold =
    anySays(its, ...PROMPTS) ||
    suspect.mentions.some(({ role }) => role === 'old') ||
    old?.trail === "'s" ||
    fresh.some(({ form }) => form === 'weekly from');
  const isRetimed = keepsDay && (target.date === hearing.today || anySays(its, 'moved', 'instead', 'once'));
  return isTold && (old !== undefined || naming >= HINTED / 2 || isRetimed);
}

/** Whether the text has a word of such a change, and enough of the thing's name or slot. */
export function hasGrounds(guess: Guess, hearing: Hearing): boolean {
  const { suspect, kind, targets, old } = guess;
  const { clause, naming, mentions, its } = suspect;
  const { message } = hearing;
  const hasItsSlot = mentions.some((one) => gives(one, targets[0]) && clockFit(one, targets[0]) === 'same');
  const called = nameWordsOf([clause.subject, ...hearing.itemsOf(clause).map(({ title }) => title)].join(' '));
  const isOfAnotherSort = [targets[0].name, called].every((words) => topicsOf(words).length > 0);
  if (naming === 0 && isOfAnotherSort && !hasItsSlot && kind === 'moved') return false;
  const isOutspoken = message.isLong
    ? anySays(message.sentenceOf(clause), 'moved', 'instead', 'off')
    : anySays(its, ...PROMPTS, ...SETBACKS, 'proposed', 'length');
  if (!isOutspoken && borneOut(guess, hearing).announced) return false;
  if (kind === 'moved') return mayMove(guess, hearing);
  if (naming >= NAMED || hasItsSlot) return true;
  if (kind === 'cancelled')
    return (
      naming > 0 || (old !== undefined && says(clause, 'off', 'dropped', 'none', 'not', 'unable', 'shut', 'ending'))
    );
  const holder = hearing.itemsAround(clause).find(({ prep }) => clause.prep.some((task) => prep.includes(task)));
  return holder ? naming >= HINTED && !holder.start : old !== undefined && clockFit(old, targets[0]) !== 'other';
}
