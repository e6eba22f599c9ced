import type { ReadChange } from '../../model/reading';
import type { Item } from '../../model/records';
import type { DraftReading } from '../draft/read-draft';
import type { Surroundings } from '../surroundings';
import { uidFinder, uidOf } from './by-uid';
import { impliedChange } from './implied';
import { changeScore, isSameThing, nameLikeness, type Naming, namingOf, type Planned, SCORE } from './likeness';
import { nameWordsOf, shareIn } from './names';
import { PlannedThings } from './planned';
import { type Known, recogniser } from './recognise';
import { type Statement, statementsOf } from './statements';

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

type Finding = Partial<Omit<Match, keyof Statement> & Pick<Statement, 'change'>>;

const itemsOf = (ranked: readonly { planned: Planned }[]): Item[] =>
  ranked.flatMap(({ planned }) => planned.item ?? []).slice(0, MAX_CHOICES);

/** Changing the wrong item is the worst miss, so a change goes only to a clear winner. */
function findChanged(statement: Statement, change: ReadChange, naming: Naming, things: PlannedThings): Finding {
  const ranked = things
    .openTo(change)
    .map((planned) => ({ planned, score: changeScore(change, naming, planned) }))
    .filter(({ score }) => score >= SCORE.possible)
    .sort((left, right) => right.score - left.score);
  const [best] = ranked;
  if (!best) return {};
  const level = ranked.filter(({ score }) => best.score - score < SCORE.lead);
  const choices = itemsOf(ranked);
  const isNameless = naming.own.length === 0;
  if (best.score < SCORE.sure)
    return { choices, isTie: (statement.standing === 'none' || isNameless) && choices.length > 0 };
  if (level.length > 1 && itemsOf(level).length > 0) return { choices: itemsOf(level), isTie: true };
  return best.planned.item ? { choices, targets: [best.planned.item] } : { choices, readOnly: best.planned.title };
}

/** A plain item can turn out to be a change, given the plan. One whose namesake is on its day at another time may be. */
function findImplied(statement: Statement, naming: Naming, things: PlannedThings): Finding {
  if (statement.standing !== 'item') return {};
  const change = impliedChange(statement);
  const found = change && findChanged(statement, change, namingOf({ ...statement, change }, naming.anywhere), things);
  const isOfSeries = (found?.targets ?? found?.choices)?.every(({ repeat }) => repeat);
  if (change && (found?.targets ?? found?.isTie) && (change.kind === 'cancelled' || isOfSeries))
    return { ...found, change };
  const isNamesake = (planned: Planned): boolean =>
    planned.item?.status === 'planned' && nameLikeness(naming, planned) === 1;
  return {
    choices: things
      .on(statement.item.date)
      .filter(isNamesake)
      .flatMap(({ item }) => item ?? []),
  };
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

function asPlanned({ item, title, date, start }: Planned, statement: Statement): Finding {
  const bringsNothing = item?.status === 'done' || item?.sourceText === statement.words;
  return item && !bringsNothing
    ? { targets: [item] }
    : { known: { where: item ? 'plan' : 'calendar', title, date, start } };
}

/** Holds each thing that a text says against the plan, the linked calendars and the captures before it. */
export function matchReading(read: DraftReading, surroundings: Surroundings): Match[] {
  const things = new PlannedThings(surroundings);
  const [recognise, findByUid] = [recogniser(surroundings), uidFinder(surroundings, read.reading)];
  const anywhere = nameWordsOf(read.text);
  const compared = statementsOf(read, surroundings.today).map((statement) => {
    const naming = namingOf(statement, anywhere);
    const isAddable = statement.standing !== 'none' && !statement.question;
    const same = isAddable ? findSame(statement, naming, things) : undefined;
    return { statement, naming, same, likeness: same ? nameLikeness(naming, same) : 0 };
  });
  // Of two lessons at one hour, only one can be the lesson that is planned.
  const closest = new Map<Planned | undefined, number>();
  for (const { same, likeness, statement } of compared)
    if (statement.standing === 'item') closest.set(same, Math.max(likeness, closest.get(same) ?? 0));

  function find({ statement, naming, same, likeness }: (typeof compared)[number]): Finding {
    const { change } = statement;
    const targets = findByUid(statement);
    if (targets.length > 0) return { targets };
    const changed = uidOf(statement)
      ? {}
      : change
        ? findChanged(statement, change, naming, things)
        : findImplied(statement, naming, things);
    const isStillToMove = changed.change ?? (change?.was.date !== undefined && (changed.targets ?? changed.isTie));
    return same && likeness >= (closest.get(same) ?? 0) && !isStillToMove ? asPlanned(same, statement) : changed;
  }

  return compared.map((one) => {
    const { known, ...finding } = find(one);
    const unmatched = { targets: [], choices: [], isTie: false, readOnly: null };
    return { ...one.statement, ...unmatched, ...finding, known: recognise(one.statement) ?? known ?? null };
  });
}

/** Everything that a row can be pointed at, likeliest first. */
export function possibleTargets(match: Match, text: string, surroundings: Surroundings): Item[] {
  const naming = namingOf(match, nameWordsOf(text));
  const others = new PlannedThings(surroundings)
    .openTo({ was: {}, becomes: { date: match.change?.was.date ?? match.item.date }, reach: null })
    .map((planned) => ({ planned, score: nameLikeness(naming, planned) }))
    .sort((left, right) => right.score - left.score)
    .flatMap(({ planned }) => planned.item ?? []);
  return [...new Map([...match.targets, ...match.choices, ...others].map((item) => [item.id, item])).values()];
}
