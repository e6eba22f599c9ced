import { uniqueBy } from '../../model/collections';
import type { ReadChange, ReadItem } from '../../model/reading';
import type { Item } from '../../model/records';
import { touchesAny } from '../../model/spans';
import { atOnce, flatMapInSteps, type Steps } from '../../model/steps';
import { daysOfRule } from '../../series/rule-days';
import { mondayOf } from '../../time/day';
import type { DraftReading } from '../draft/read-draft';
import type { Surroundings } from '../surroundings';
import { uidFinder, uidOf } from './by-uid';
import { Hearing } from './changes/hearing';
import { TRAINED } from './changes/rankers';
import { settle } from './changes/settle';
import { isSameThing, nameLikeness, type Naming, namingOf } from './likeness';
import { nameWordsOf, shareIn } from './names';
import { isOpen, type Planned, PlannedThings } from './planned';
import { History, type Known } from './recognise';
import { type FoundChange, type Statement, statementsOf } from './statements';

const MAX_CHOICES = 4;

/** A statement, with what in the plan it is about. */
export interface Match extends Statement {
  /** Unless the user says otherwise. Several where a calendar file's event became several items. */
  targets: Item[];
  /** What else it may be about, likeliest first. */
  choices: Item[];
  /** It can't be told which of the choices is meant, so the user is asked. */
  isTie: boolean;
  known: Known | null;
  /** The title of the linked calendar's event that it changes. Those are read-only. */
  readOnly: string | null;
}

export type Matcher = (read: DraftReading, surroundings: Surroundings) => Match[];

type Finding = Partial<Omit<Match, keyof Statement> & Pick<Statement, 'change'>>;

const itemsOf = (planned: readonly Planned[]): Item[] => planned.flatMap(({ item }) => item ?? []);

function asFinding({ targets, choices, isTie }: Pick<FoundChange, 'targets' | 'choices' | 'isTie'>): Finding {
  const items = itemsOf(choices).slice(0, MAX_CHOICES);
  if (targets[0] && !targets[0].item) return { readOnly: targets[0].title };
  return targets[0]
    ? { choices: items, targets: itemsOf(targets) }
    : { choices: items, isTie: isTie && items.length > 0 };
}

/** A change that came as data, from a web page or a calendar file, has its item's name and day. */
function findNamed({ title, was, becomes }: ReadChange, things: PlannedThings): Finding {
  const words = nameWordsOf(title ?? '');
  const isNamed = (name: string[]): boolean => shareIn(name, words) === 1 || shareIn(words, name) === 1;
  const isThatWeek = ({ date }: Planned): number => Number(mondayOf(date) === mondayOf(becomes.date ?? date));
  const named = was.date
    ? things.on(was.date).filter(({ name }) => isNamed(name))
    : things.called(isNamed).sort((left, right) => isThatWeek(right) - isThatWeek(left));
  const choices = uniqueBy(named.filter(isOpen), ({ id }) => id);
  return asFinding({ choices, targets: choices.length === 1 ? choices : [], isTie: true });
}

/** A plain item whose namesake is on its day at another time may be a change. */
function findNamesakes({ standing, item }: Statement, naming: Naming, things: PlannedThings): Finding {
  const ownWords = { ...naming, near: [], anywhere: [] };
  const isNamesake = (planned: Planned): boolean =>
    planned.item?.status === 'planned' && nameLikeness(ownWords, planned) === 1;
  return standing === 'item' ? { choices: itemsOf(things.on(item.date).filter(isNamesake)) } : {};
}

function findSame(statement: Statement, naming: Naming, things: PlannedThings): Planned | undefined {
  const { item, words } = statement;
  const isSame = (planned: Planned): boolean => {
    const stored = planned.item;
    if (stored && ((item.uid && stored.uid) || (item.repeat && !stored.repeat))) return false;
    const isFromTheseWords = stored?.sourceText === words && statement.isAlone;
    return isSameThing(statement, naming, planned) || (isFromTheseWords && shareIn(planned.name, naming.near) > 0);
  };
  return things
    .on(item.date)
    .filter(isSame)
    .sort((left, right) => nameLikeness(naming, right) - nameLikeness(naming, left))[0];
}

/** A new series leaves out the days on which the thing is planned singly. */
function withoutPlannedDays(item: ReadItem, things: PlannedThings): ReadItem {
  const { repeat, uid, title, date, start } = item;
  if (!repeat || uid) return item;
  const [words, days] = [nameWordsOf(title).join(), daysOfRule(repeat.rule, date)];
  const singles = things
    .called((name) => name.join() === words)
    .filter((one) => one.item?.repeat === null && one.start === start && days.has(one.date));
  return {
    ...item,
    repeat: { ...repeat, skipped: [...new Set([...repeat.skipped, ...singles.map((one) => one.date)])] },
  };
}

function asPlanned({ item, title, date, start }: Planned, statement: Statement): Finding {
  const bringsNothing = item?.status === 'done' || item?.sourceText === statement.words;
  return item && !bringsNothing
    ? { targets: [item] }
    : { known: { where: item ? 'plan' : 'calendar', title, date, start } };
}

/** Holds each thing that a text says against the plan, the linked calendars and the captures before it. */
export function* matchInSteps(read: DraftReading, surroundings: Surroundings, rankers = TRAINED): Steps<Match[]> {
  const things = new PlannedThings(surroundings);
  const [history, findByUid] = [new History(surroundings), uidFinder(surroundings, read.reading)];
  // Opened a day at a time here, and remembered for all that follows.
  yield* flatMapInSteps(read.reading.items, ({ date }) => things.on(date));
  const hearing = new Hearing(read.text, read.reading, things);
  const reading = yield* settle(read.reading, hearing, history, rankers);
  yield;
  const anywhere = nameWordsOf(read.text);
  const compared = yield* flatMapInSteps(statementsOf({ ...read, reading }, surroundings.today), (statement) => {
    const naming = namingOf(statement, anywhere);
    const isAddable = statement.standing !== 'none' && !statement.question;
    const same = isAddable ? findSame(statement, naming, things) : undefined;
    return { statement, naming, same, likeness: same ? nameLikeness(naming, same) : 0 };
  });
  // Of two lessons at one hour, only one can be the lesson that is planned.
  const closest = new Map<Planned | undefined, number>();
  for (const { same, likeness, statement } of compared)
    if (statement.standing === 'item') closest.set(same, Math.max(likeness, closest.get(same) ?? 0));

  function findChanged(change: ReadChange | FoundChange): Finding {
    if ('key' in change) return asFinding(change);
    const wasWeighed = reading.remarks.some(({ source: [span] }) => touchesAny(change.source, span));
    return wasWeighed ? {} : findNamed(change, things);
  }

  function find({ statement, naming, same, likeness }: (typeof compared)[number]): Finding {
    const { change } = statement;
    const targets = findByUid(statement);
    if (targets.length > 0) return { targets };
    const changed = uidOf(statement) ? {} : change ? findChanged(change) : findNamesakes(statement, naming, things);
    const isStillToMove = changed.targets ?? changed.isTie;
    return same && likeness >= (closest.get(same) ?? 0) && !isStillToMove ? asPlanned(same, statement) : changed;
  }

  return yield* flatMapInSteps(compared, (one) => {
    const { known, ...finding } = find(one);
    const unmatched = { targets: [], choices: [], isTie: false, readOnly: null };
    return {
      ...one.statement,
      item: withoutPlannedDays(one.statement.item, things),
      ...unmatched,
      ...finding,
      known: history.recognise(one.statement.key, one.statement.item.uid !== null) ?? known ?? null,
    };
  });
}

export const matchReading = (...asked: Parameters<typeof matchInSteps>): Match[] => atOnce(matchInSteps(...asked));
