// However full the plan is, a text that only tells of something new must not point at it. No weight outweighs this.
import type { ReadItem } from '../../../model/reading';
import { says } from '../../../model/remark';
import { isGeneral, nameWordsOf } from '../names';
import { isAkin, topicsOf } from '../topics';
import { bystanding } from './facts/elsewhere';
import { borneOut } from './facts/objections';
import { clockFit, dayFit, gives } from './fit';
import { type Guess, outcomeOf } from './guess';
import type { Hearing } from './hearing';
import { anySays, type Mention, PROMPTS, SETBACKS } from './message';
import { HINTED, NAMED, WELL_NAMED } from './naming';

const FEW_CLAUSES = 5;

const givingItsClock = ({ suspect, targets: [target] }: Guess): Mention[] =>
  suspect.mentions.filter((one) => gives(one, target) && clockFit(one, target) === 'same');

function mayTime({ suspect: { clause, naming }, targets: [target] }: Guess, hearing: Hearing): boolean {
  const own = target.name.filter((word) => target.kind !== 'task' || !isGeneral(word));
  const isReadAsIt = ({ title }: ReadItem): boolean =>
    nameWordsOf(title).some((word) => !isGeneral(word) && isAkin(word, own));
  return naming >= NAMED || (naming >= HINTED && !target.item?.allDay && hearing.itemsOf(clause).every(isReadAsIt));
}

/** A long text gives many times for one day, and a brief one may end on the time that is planned. */
function isIdleTime(guess: Guess, { message }: Hearing): boolean {
  const { clause, its } = guess.suspect;
  const isOvertaken = givingItsClock(guess).some((one) => !one.role && one.clause.sentence > clause.sentence);
  return (message.isLong && !anySays(its, ...PROMPTS)) || (isOvertaken && !says(clause, ...PROMPTS));
}

function mayMoveUnnamed(guess: Guess, keepsDay: boolean, hearing: Hearing): boolean {
  const { suspect, targets, old, fresh } = guess;
  const [{ clause, its, naming, mentions }, [target]] = [suspect, targets];
  const called = nameWordsOf([clause.subject, ...hearing.itemsOf(clause).map(({ title }) => title)].join(' '));
  const foreign = hearing.message
    .subjectWordsOf(clause)
    .filter((word) => !isGeneral(word) && !isAkin(word, target.name));
  const isOfAnotherSort = [target.name, naming === 0 ? called : foreign].every((words) => topicsOf(words).length > 0);
  if (isOfAnotherSort && givingItsClock(guess).length === 0) return false;
  const isOldDayOut = anySays(its, ...SETBACKS) || (naming >= HINTED && its.length <= FEW_CLAUSES);
  if (old && old.clause !== clause && isOldDayOut) return true;
  const hasAFormer = mentions.some(({ role }) => role === 'old') || old?.trail === "'s";
  const isTold = hasAFormer || anySays(its, ...PROMPTS) || fresh.some(({ form }) => form === 'weekly from');
  const isRetimed = keepsDay && (target.date === hearing.today || anySays(its, 'moved', 'instead', 'once'));
  return isTold && (old !== undefined || naming >= HINTED / 2 || isRetimed);
}

/** One word of change may head several moves. */
const isInAListOfMoves = ({ suspect: { clause, planned } }: Guess, { message }: Hearing): boolean =>
  planned.name.every((word) => message.has(clause, word)) &&
  message.around(clause).some(({ index, stance }) => index < clause.index && stance === 'moved');

function mayMove(guess: Guess, hearing: Hearing): boolean {
  const { suspect, targets, old, fresh } = guess;
  const keepsDay = outcomeOf(guess).date === targets[0].date;
  if (keepsDay && !targets[0].start) return mayTime(guess, hearing);
  if (keepsDay && isIdleTime(guess, hearing)) return false;
  if (suspect.naming < NAMED) return mayMoveUnnamed(guess, keepsDay, hearing);
  const isOnItsDay = fresh.every((one) => dayFit(one, targets[0]) !== 'other');
  if (anySays(suspect.its, ...PROMPTS, ...SETBACKS, 'proposed') || fresh.some(({ role }) => role === 'new'))
    return true;
  return (
    suspect.naming >= WELL_NAMED &&
    (old !== undefined ||
      fresh.some(({ role, form }) => role ?? form === 'weekly from') ||
      (keepsDay && isOnItsDay && anySays(suspect.its, 'settled', 'length', 'agreed')) ||
      isInAListOfMoves(guess, hearing))
  );
}

/** Many things are a "visit", so a hint counts for nothing beside another's name and time. */
function mayCallOff({ suspect: { clause, naming }, targets: [target], old }: Guess, { subjects }: Hearing): boolean {
  if (naming >= NAMED) return true;
  const others = [...subjects.wordsIn(clause, 'clause')].filter(
    (word) => !isGeneral(word) && !isAkin(word, target.name),
  );
  if (old?.start && topicsOf(others).length > 0) return false;
  return naming > 0 || (old !== undefined && says(clause, ...SETBACKS) && clause.stance !== 'excuse');
}

/** A text with a time of its own is not about whatever else is on that day. */
function mayAddPrep(
  { suspect: { clause, naming, mentions }, targets: [target], old }: Guess,
  hearing: Hearing,
): boolean {
  const holder = hearing.itemsAround(clause).find(({ prep }) => clause.prep.some((task) => prep.includes(task)));
  if (holder) return naming >= (holder.start ? WELL_NAMED : HINTED);
  if (naming >= NAMED) return true;
  return (
    old !== undefined && clockFit(old, target) !== 'other' && (naming > 0 || mentions.every(({ start }) => !start))
  );
}

/** The text gives its hour to something of another sort. */
function isOnlyAClash({ suspect: { clause, naming }, targets: [target] }: Guess, hearing: Hearing): boolean {
  const isThen = ({ date, start }: ReadItem): boolean =>
    start !== null && date === target.date && start === target.start;
  const isOfASort = ({ title, kind }: ReadItem): boolean => kind === 'task' || topicsOf(nameWordsOf(title)).length > 0;
  return naming === 0 && hearing.itemsAround(clause).some((item) => isThen(item) && isOfASort(item));
}

/** Whether the text has a word of such a change, and enough of the thing's name or slot. */
export function hasGrounds(guess: Guess, hearing: Hearing): boolean {
  const { suspect, kind } = guess;
  const { clause, its } = suspect;
  const isOutspoken = hearing.message.isLong
    ? anySays(hearing.message.sentenceOf(clause), 'moved', 'instead', 'off')
    : anySays(its, ...PROMPTS, ...SETBACKS, 'proposed', 'length');
  if (!isOutspoken && borneOut(guess, hearing).announced) return false;
  if (kind === 'moved') return mayMove(guess, hearing);
  if (suspect.namingHere < NAMED && bystanding(guess, hearing).namedInUpshot) return false;
  if (kind === 'amended' && isOnlyAClash(guess, hearing)) return false;
  // "5:30" fits 05:30 only where something else points at it too.
  if (givingItsClock(guess).some(({ start }) => suspect.naming > 0 || start === guess.targets[0].start)) return true;
  return kind === 'cancelled' ? mayCallOff(guess, hearing) : mayAddPrep(guess, hearing);
}
