// Of the ways in which a thing could have changed, is it this one?
import { says } from '../../../../model/remark';
import type { Clues } from '../../../../reading/learned/clues';
import { daysBetween } from '../../../../time/day';
import { dayFit, gives, isWeekly } from '../fit';
import { type Guess, outcomeOf } from '../guess';
import type { Hearing, Suspect } from '../hearing';
import { anySays, type Mention, type Message, placeOf } from '../message';
import { addFacts, levelOf } from './facts';
import { addCues, addWords } from './told';

const partsOf = ({ date, start }: Mention): string => (date ? (start ? 'both' : 'day') : start ? 'time' : 'length');

const isStart = ({ role, form, lastDay }: Mention): boolean =>
  (role === 'from' || form === 'weekly from') && (!lastDay || form !== 'date');

/** What speaks for all of a series' later days, and against just some. */
export function addOnward(clues: Clues, suspect: Suspect, message: Message): Clues {
  const { clause, its, mentions } = suspect;
  for (const cue of clause.cues) clues.add('cue', cue);
  for (const { form, role, clause: own } of mentions)
    if (form) clues.add('form', form, own.stance === 'kept').add('role', role ?? '', own === clause);
  const told = its.filter((one) => one.stance !== 'kept' && Math.abs(one.sentence - clause.sentence) < 2);
  return addWords(addCues(clues, suspect, message), 'word', told).add(
    'dated',
    mentions.some(({ date }) => date),
  );
}

/** How the words around a day or time suit the use that a guess makes of it. */
export function addUse(clues: Clues, use: string, mention: Mention): Clues {
  const { role, form, lead, trail, clause } = mention;
  for (const cue of clause.cues) clues.add(use, 'cue', cue);
  return clues
    .add(use, 'role', role ?? '')
    .add(use, 'form', form ?? '', mention.lastDay !== null)
    .add(use, 'parts', partsOf(mention), role ?? '')
    .add(use, 'lead', lead)

    .add(use, 'trail', trail)
    .add(use, 'stance', clause.stance, clause.isQuoted);
}

/** A good guess leaves no day or time unexplained. */
function addUnused(clues: Clues, guess: Guess, hearing: Hearing): void {
  const { suspect, targets, old, fresh, reach } = guess;
  const outcome = outcomeOf(guess);
  const last = fresh.at(-1) ?? old;
  for (const one of suspect.mentions) {
    if (one === old || fresh.includes(one)) continue;
    const given = suspect.occurrences.find((day) => gives(one, day));
    const ofSeries = given && (given.date < targets[0].date ? 'earlier' : 'later');
    const ofTarget = targets.some((day) => gives(one, day)) && 'old';
    const stray = one.clause !== suspect.clause && hearing.introducesAnother(one.clause, targets[0]) ? 'news' : 'stray';
    const what = (fresh.length > 0 && gives(one, outcome) && 'new') || ofTarget || ofSeries || stray;
    const place = one.clause === suspect.clause && last ? one.order > last.order : placeOf(one.clause, suspect.clause);
    clues
      .add('unused role', what, one.role ?? '', reach)
      .add('unused stance', what, one.clause.stance, reach)
      .add('unused place', what, place, partsOf(one));
    if (what === 'stray') clues.add('stray', partsOf(one), hearing.isAnothers(one, suspect), 'start' in guess.becomes);
  }
}

export function addDetails(clues: Clues, guess: Guess, hearing: Hearing): Clues {
  const { suspect, targets, old, fresh, way, reach } = guess;
  const { clause, occurrences, mentions, its } = suspect;
  const [[target], [first, ...partners], outcome] = [targets, fresh, outcomeOf(guess)];
  const shift = daysBetween(target.date, outcome.date);
  const day = fresh.find(({ date }) => date);
  const starts = mentions.flatMap((one) => (isStart(one) && one.date) || []);
  const earlier = occurrences.filter(
    ({ date }) =>
      date < target.date && ((shift === 0 && !guess.isOneWeekday) || daysBetween(date, target.date) % 7 === 0),
  );
  const beginsOn = (start: string): boolean =>
    outcome.date >= start && earlier.every(({ date }) => daysBetween(start, date) + shift < 0);
  const weekdays = clause.mentions.filter((one) => isWeekly(one) || one.form === 'weekday');

  addUnused(clues, guess, hearing);
  for (const other of partners) {
    const apart = other.order - (first?.order ?? 0);
    const hasOwnDay = other.clause.mentions.some((one) => one.role !== 'old' && dayFit(one, outcome) === 'other');
    clues
      .add('partner', partsOf(other), placeOf(other.clause, clause))
      .add('partner apart', Math.max(-2, Math.min(2, apart)), hasOwnDay)
      .add('partner of', mentions.includes(other), hearing.isAnothers(other, suspect));
  }
  return addFacts(clues, {
    way: [way, Boolean(target.item?.repeat) && reach],
    ending: anySays(its, 'ending') && [way, says(old?.clause ?? clause, 'last')],
    afterThat: anySays(its, 'afterThat') && way,
    oldForm: old && [way, old.role ?? old.form ?? ''],
    fromOld: old && [old.role ?? '', reach],
    oldFit: old && [way, dayFit(old, target)],
    oldAt: old && [placeOf(old.clause, clause), first && old.order < first.order],
    asStart: first?.start ? [first.role ?? says(clause, 'length'), 'start' in guess.becomes] : undefined,
    isAnothers: first && hearing.isAnothers(first, suspect),
    otherWeek: day && day.date !== outcome.date && [day.lead === 'this' || (day.form ?? ''), reach],
    pastItsWeek: day?.form === 'weekday' && reach === 'one' && [day.date === outcome.date, levelOf(shift, -6, 0)],
    shift: shift !== 0 && [levelOf(shift, -6, -3, 0, 4, 7, 8), Boolean(target.item?.repeat) && reach],
    ontoItself: shift !== 0 && occurrences.some(({ date }) => date === outcome.date),
    begins: starts.length > 0 && [reach, starts.some(beginsOn)],
    isFirst: Boolean(target.item?.repeat) && [earlier.length === 0, reach],
    oneWeekday: guess.isOneWeekday !== undefined && [guess.isOneWeekday, Math.min(2, weekdays.length)],
    itsWeekday: guess.isOneWeekday && weekdays.some((one) => daysBetween(one.date ?? '', target.date) % 7 === 0),
    unusedShift: first && its.some(({ laterByMin }) => laterByMin),
    shiftOnly:
      !first &&
      guess.kind === 'moved' &&
      mentions.some(
        (one) => one.start && dayFit(one, outcome) === 'same' && !gives(one, outcome) && !gives(one, target),
      ),
    stretch: !guess.becomes.start && (guess.becomes.durationMin ?? 0) > 4 * (target.item?.durationMin ?? Infinity),
    unusedWeeks: its.some(({ weeks }) => weeks) && way,
  });
}
