import { endingOn, firstDayOf, movedRule, type Rule } from '../series/rule';
import { daysOfRule } from '../series/rule-days';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { toWallTime } from '../time/zone';
import type { FileEvent, Stretch } from './events';
import { instantOf, inZone, type Moment } from './moments';
import { repeatsWithinDays, type RuleReader, timesOf } from './rules';

/** What becomes one item: a single time, or a stretch of a series with one rule, clock and title. */
export interface Run extends Stretch {
  event: FileEvent;
  rule: Rule | null;
  /** Where its first time was before anything moved it. The file's exceptions name occurrences as they were. */
  origin: Moment;
  /** By the rule's day: what takes its place, or null where it is left out. */
  exceptions: Map<Day, FileEvent | null>;
}

/** Apple dates a birthday of unknown year in 1604, before any day that can be stored. 1972 has a 29 February too. */
function inStoredYears(when: Stretch): Stretch {
  const { start } = when;
  return start.day < '1900' ? { ...when, start: { ...start, day: `1972${start.day.slice(4)}` } } : when;
}

export function runOf(event: FileEvent, stretch: Stretch, rule: Rule | null = null): Run {
  const { start, minutes } = stretch;
  return { start, minutes, event, rule, origin: event.replaces ?? start, exceptions: new Map() };
}

/** The day that a moment names, in the zone that the run's times were first written in. */
function originalDay({ origin, event }: Run, moment: Moment): Day {
  if (origin.clock !== null) return inZone(moment, origin.zone).day;
  return moment.zone === 'UTC' && moment.clock !== '00:00' ? inZone(moment, event.homeZone).day : moment.day;
}

/** The run's own day for one of the file's occurrences, if it has that one. */
function dayIn(run: Run, moment: Moment): Day | undefined {
  const { rule, start, origin } = run;
  const day = originalDay(run, moment);
  if (!rule) {
    const isSame = moment.clock && origin.clock ? instantOf(moment) === instantOf(origin) : day === origin.day;
    return isSame ? start.day : undefined;
  }
  const days = daysOfRule(rule, start.day);
  const candidates = day < origin.day ? [] : [shiftDay(day, daysBetween(origin.day, start.day)), day];
  return candidates.find((candidate) => days.has(candidate));
}

function runsOfMaster(master: FileEvent, when: Stretch, rules: RuleReader): Run[] {
  const series = master.rules.flatMap((fileRule) => {
    const read = repeatsWithinDays(fileRule) ? null : rules.read(fileRule, when.start, master.homeZone);
    return read ? runOf(master, { ...when, start: { ...when.start, day: read.first } }, read.rule) : [];
  });
  const hourly = master.rules.filter(repeatsWithinDays).flatMap((rule) => timesOf(rule, when.start));
  const times = [when, ...hourly.map((start) => ({ ...when, start })), ...master.added];
  const singles = [...new Map(times.map((time) => [instantOf(time.start), time])).values()].filter(
    ({ start }) => !series.some((run) => dayIn(run, start) && inZone(start, run.start.zone).clock === run.start.clock),
  );
  return [...series, ...singles.map((time) => runOf(master, time))];
}

/** The run's occurrences before `from` as they were, and the rest as `change` has them. */
function splitAt(run: Run, from: Moment, change: FileEvent): Run[] {
  const when = change.state === 'cancelled' ? null : change.when;
  const moved = (moment: Moment, { start }: Stretch): Moment => {
    const { day, clock } = toWallTime(instantOf(moment) + instantOf(start) - instantOf(from), start.zone);
    return { ...start, day, clock: start.clock && clock };
  };
  if (!run.rule) {
    if (instantOf(run.origin) < instantOf(from)) return [run];
    return when ? [{ ...run, ...when, event: change, start: moved(run.origin, when) }] : [];
  }
  const day = dayIn(run, from);
  if (!day) return [run];
  const days = daysOfRule(run.rule, run.start.day);
  const lastBefore = days.latestBefore(day);
  const earlier = lastBefore ? [{ ...run, rule: endingOn(run.rule, lastBefore) }] : [];
  if (!when) return earlier;
  const start = inZone(when.start, run.start.clock ? run.start.zone : when.start.zone);
  const rule = movedRule(days.end ? endingOn(run.rule, days.end) : run.rule, day, start.day);
  const later = runOf(change, { ...when, start }, firstDayOf(rule, start.day) === start.day ? rule : null);
  return [...earlier, { ...later, origin: { ...run.origin, day: originalDay(run, from) } }];
}

/** Returns whether any run had the occurrence. */
function replace(runs: Run[], moment: Moment, change: FileEvent | null): boolean {
  // A single time comes first: on a day that a series has too, it is the one that is named to the minute.
  const run = runs.findLast((other) => dayIn(other, moment));
  if (!run) return false;
  if (run.rule) run.exceptions.set(dayIn(run, moment) ?? '', change);
  else runs.splice(runs.indexOf(run), 1, ...(change?.when ? [{ ...run, ...change.when, event: change }] : []));
  return true;
}

/** All that an event comes to, with its rules, its added and excluded dates, and the occurrences that others replace. */
export function runsOf(master: FileEvent, overrides: readonly FileEvent[], rules: RuleReader): Run[] {
  let runs = master.when ? runsOfMaster(master, inStoredYears(master.when), rules) : [];
  rules.spend(runs.length * (overrides.length + master.excluded.length));
  const changes = overrides
    .flatMap((change) => (change.replaces ? { change, moment: change.replaces } : []))
    .sort((left, right) => instantOf(left.moment) - instantOf(right.moment));
  for (const { change, moment } of changes)
    if (moment.andFollowing) runs = runs.flatMap((run) => splitAt(run, moment, change));
  for (const { change, moment } of changes.filter(({ moment }) => !moment.andFollowing)) {
    const when = change.state === 'cancelled' ? null : change.when;
    // One that the rule no longer gives is a remnant if the series was changed after it.
    if (!replace(runs, moment, when && change) && when && change.sequence >= master.sequence)
      runs.push(runOf(change, when));
  }
  for (const moment of master.excluded) replace(runs, moment, null);
  return runs;
}
