import { seriesIdOf } from '../../../model/occurrence-ids';
import { type Doubt, newReadItem, type ReadChange, type Reading, type ReadItem } from '../../../model/reading';
import { says } from '../../../model/remark';
import { daysOfSeries, isSeries } from '../../../series/occurrences';
import { endingOn, firstDayOf, partsOf, ruleOf, weekdayCodeOf } from '../../../series/rule';
import { fingerprintOf, touchesAny } from '../../../model/spans';
import type { Steps } from '../../../model/steps';
import { daysBetween, shiftDay } from '../../../time/day';
import { titleFrom } from '../../title-from';
import type { History } from '../recognise';
import type { FoundChange, SettledReading } from '../statements';
import { weighEcho } from './facts/echo';
import { slotFit } from './fit';
import { clausesBehind, mentionsOf } from './guess';
import { guessesIn } from './guesses';
import type { Hearing } from './hearing';
import type { Clause } from './message';
import type { NewClues } from './rankers';
import { apartFrom, prepOf } from './share-out';
import { type Verdict, verdictsOf } from './verdicts';
import { weighGuesses } from './weigh';

const DOUBT: Doubt = { kind: 'change', reason: 'Check that the message means this.', other: null };

/** Of a series on several weekdays, one leaves the rule. If it moves, it goes on as a series of its own. */
function splitWeekday({ targets: [target], kind, becomes }: Verdict, { things }: Hearing) {
  const { item, date, start, title } = target;
  const series = item && things.surroundings.plan.find('items', seriesIdOf(item.id));
  if (!series || !isSeries(series)) return undefined;
  const [parts, { end }] = [partsOf(series.repeat.rule), daysOfSeries(series)];
  const repeatOn = (codes: string[], shift: number): ReadItem['repeat'] & object => {
    const rule = ruleOf({ ...parts, BYDAY: codes.join() });
    return { rule: end ? endingOn(rule, shiftDay(end, shift)) : rule, zone: null, skipped: [] };
  };
  const repeat = repeatOn(parts.BYDAY?.split(',').filter((code) => code !== weekdayCodeOf(date)) ?? [], 0);
  const { durationMin, allDay, place, link, notes } = series;
  const first = { title, date, start, durationMin, allDay, place, link, notes, ...becomes };
  const own = repeatOn([weekdayCodeOf(first.date)], daysBetween(date, first.date));
  return firstDayOf(repeat.rule, date) ? { repeat, moved: kind === 'moved' && { ...first, repeat: own } } : undefined;
}

function changeOf(verdict: Verdict, prep: string[], hearing: Hearing): Omit<FoundChange, 'key'> {
  const { kind, targets, reach, becomes, rivals, isLikely, suspect } = verdict;
  const [target] = targets;
  const isCertain = isLikely && rivals.length === 0;
  const isAtNewTime = ({ date, start }: ReadItem): boolean =>
    (!isLikely || date === (becomes.date ?? target.date)) && start === (becomes.start ?? start);
  const isFromItsWords = (item: ReadItem): boolean =>
    mentionsOf(verdict).some((one) => hearing.clausesOf(item).includes(one.clause) && slotFit(one, item) > 0.5);
  const twin = hearing.items.find((item) => kind === 'moved' && isAtNewTime(item) && isFromItsWords(item));
  const split = verdict.isOneWeekday && isCertain ? splitWeekday(verdict, hearing) : undefined;
  const source = clausesBehind(verdict).flatMap((clause) => clause.source);
  return {
    kind,
    title: isCertain || !suspect.clause.subject ? target.title : titleFrom(suspect.clause.subject),
    uid: null,
    was: { date: target.date, start: (isCertain && target.start) || undefined },
    reach,
    becomes: kind === 'cancelled' ? {} : { ...becomes, prep },
    source,
    doubt: isCertain && !verdict.isSure ? DOUBT : undefined,
    targets: isCertain ? targets : [],
    choices: [target, ...rivals],
    isTie: !isCertain && (isLikely || !twin),
    twin,
    ...(split && { kind: 'amended', becomes: { repeat: split.repeat }, twin: undefined }),
    sequel: split?.moved ? newReadItem({ ...split.moved, source }) : undefined,
  };
}

/** What an earlier paste of the same text did. The plan no longer shows what it was about, and a sibling might fit. */
function changesDone(prefix: string, { message }: Hearing, history: History): [Clause, FoundChange][] {
  return history.startingWith(prefix).flatMap(([key, { where, title, date }]) => {
    const clause = message.clauses[parseInt(key.slice(prefix.length))];
    const kind = where === 'removed' ? 'cancelled' : 'moved';
    const unsaid = { uid: null, reach: null, becomes: {}, targets: [], choices: [], isTie: false };
    return clause ? [[clause, { ...unsaid, key, kind, title, was: { date }, source: clause.source }]] : [];
  });
}

/** A reading as the plan bears it out: the changes that it makes, and the items that are news besides. */
export function* settle(
  reading: Reading,
  hearing: Hearing,
  history: History,
  newClues: NewClues,
): Steps<SettledReading> {
  if (reading.remarks.length === 0) return reading;
  const prefix = `t${fingerprintOf(hearing.message.text)}.`;
  const done = changesDone(prefix, hearing, history);
  const isLeftToDo = ({ suspect: { clause, planned, subjectOf } }: Verdict): boolean =>
    done.every(([used, { title }]) => used !== clause && title !== planned.title && subjectOf(clause) === 'it');
  const weighed = yield* weighGuesses(yield* guessesIn(hearing), hearing, newClues);
  const verdicts = (yield* verdictsOf(weighed, hearing, newClues))
    .filter(isLeftToDo)
    .sort((left, right) => left.suspect.clause.index - right.suspect.clause.index);
  const sure = verdicts.filter(({ isLikely }) => isLikely);
  const isNews = (item: ReadItem): boolean =>
    done.length === 0 &&
    (weighEcho(item, sure, hearing, newClues('echo'))?.score ?? Number(hearing.maybes.includes(item))) <= 0;
  const news = [...reading.items, ...hearing.maybes].filter(isNews);
  const mended = new Map(news.map((item) => [item, apartFrom(sure, item, hearing)]));

  const found = verdicts.flatMap((verdict) => {
    const { clause } = verdict.suspect;
    const nth = verdicts.filter(({ suspect }) => suspect.clause === clause).indexOf(verdict);
    const change = changeOf(
      verdict,
      prepOf(verdict, sure, verdict.isLikely ? [...mended.values()] : [], hearing),
      hearing,
    );
    return verdict.isStated || (change.twin && news.includes(change.twin))
      ? { ...change, key: `${prefix}${clause.index}.${nth}` }
      : [];
  });
  const changes = [...done.map(([, change]) => change), ...found];
  const isUnused = ({ source }: Pick<ReadItem, 'source'>): boolean =>
    !changes.some((change) => source.some((span) => touchesAny(change.source, span)));
  const isUntold = (told: ReadChange): boolean =>
    done.length === 0 &&
    isUnused(told) &&
    (told.kind === 'moved'
      ? news.some(({ source }) => source.some((span) => touchesAny(told.source, span)))
      : !found.some(({ was }) => was.date === (told.was.date ?? was.date)));
  const isReassurance = (item: ReadItem): boolean =>
    changes.length > 0 && !item.start && hearing.clausesOf(item).some((clause) => says(clause, 'back', 'same'));
  const isTwin = (item: ReadItem): boolean => found.some(({ twin }) => twin === item);
  const isShown = (item: ReadItem): boolean => news.includes(item) || isTwin(item);
  const shown = [...reading.items, ...hearing.maybes].flatMap((item) =>
    isTwin(item) ? item : (mended.get(item) ?? []),
  );
  return {
    ...reading,
    items: [...shown, ...found.flatMap(({ sequel }) => sequel ?? [])],
    maybes: [...reading.items, ...reading.maybes].filter(
      (item) => !isShown(item) && isUnused(item) && !isReassurance(item),
    ),
    changes: [...changes, ...reading.changes.filter(isUntold)],
  };
}
