import { uniqueBy, groupBy, memoise } from '../../../model/collections';
import type { Reading, ReadItem } from '../../../model/reading';
import { type Day, daysBetween, daysFrom, shiftDay } from '../../../time/day';
import { isOpen, type Planned, type PlannedThings } from '../planned';
import { slotFit } from './fit';
import { type Clause, mayTellOfChange, type Mention, Message } from './message';
import { NAMED, namer } from './naming';
import { type Subject, Subjects } from './subjects';

const FEW_ITEMS = 20;
const MAX_SUSPECTS = 4;
const MAX_DAYS_SEARCHED = 14;
const MAX_DAYS_AHEAD = 400;

/** Something planned that a clause may be about. */
export interface Suspect {
  planned: Planned;
  occurrences: Planned[];
  clause: Clause;
  /** How well it is named in the clause's section, and in the clause itself. */
  naming: number;
  namingHere: number;
  isBestNamed: boolean;
  /** The clauses, days and times nearby that are not another thing's. */
  its: Clause[];
  mentions: Mention[];
  subjectOf(clause: Clause): Subject;
  bearing(mention: Mention): number;
}

function daysOf({ date, lastDay, form }: Mention): Day[] {
  if (!date) return [];
  if (form === 'next weekday') return [date, shiftDay(date, -7)];
  return daysFrom(date, Math.min(daysBetween(date, lastDay ?? date) + 1, MAX_DAYS_SEARCHED));
}

/** A message, held against a plan. Only its own days are looked up, and its names only if it may tell of a change. */
export class Hearing {
  readonly message: Message;
  readonly subjects: Subjects;
  readonly items: ReadItem[];
  readonly today: Day;
  private readonly lastDay: Day;
  private readonly named: Planned[];
  private readonly itemsByClause: Map<Clause, { item: ReadItem }[]>;

  constructor(
    text: string,
    { remarks, items }: Reading,
    readonly things: PlannedThings,
  ) {
    const message = new Message(text, remarks);
    const { today } = things.surroundings;
    [this.message, this.items, this.today] = [message, items, today];
    const mentions = message.clauses.flatMap((clause) => clause.mentions);
    const days = mentions.flatMap(({ date }) => (date && daysBetween(today, date) < MAX_DAYS_AHEAD ? date : []));
    this.lastDay = [today, ...days].sort().at(-1) ?? today;

    const naming = namer(message);
    const anywhere = (name: string[]): number => naming(name, message.words);
    const called = message.clauses.some(mayTellOfChange) ? things.called((name) => anywhere(name) >= NAMED / 2) : [];
    const namesakes = groupBy(
      uniqueBy(called, ({ id }) => id),
      ({ title }) => title,
    );
    this.named = [...namesakes.values()].flatMap((alike) => alike.slice(0, MAX_SUSPECTS));
    const names = new Set([...this.named, ...mentions.flatMap(this.plannedAt)].map(({ name }) => name));
    this.subjects = new Subjects(message, naming, [...names].filter(anywhere));
    const sources = items.flatMap((item) => this.clausesOf(item).map((clause) => ({ item, clause })));
    this.itemsByClause = groupBy(sources, ({ clause }) => clause);
  }

  /** The clauses that one of the reader's items came from. */
  readonly clausesOf = memoise((item: ReadItem): Clause[] => [
    ...new Set(item.source.flatMap((span) => this.message.clausesIn(span))),
  ]);

  itemsOf(clause: Clause): ReadItem[] {
    return this.itemsByClause.get(clause)?.map(({ item }) => item) ?? [];
  }

  readonly itemsAround = memoise((clause: Clause): ReadItem[] =>
    this.items.length > FEW_ITEMS ? this.message.around(clause).flatMap((other) => this.itemsOf(other)) : this.items,
  );

  /** The few planned things that a clause is likeliest to be about, by the days and the words around it. */
  readonly suspectsOf = memoise((clause: Clause): Suspect[] => {
    const { message, subjects, things, today } = this;
    // With no word of change, a text can only give a time to something that has none.
    const mayChange = message.around(clause).some(mayTellOfChange);
    const mentions = message.mentionsAround(clause);
    const candidates = [...mentions.flatMap(this.plannedAt), ...things.on(today).filter(isOpen), ...this.named];
    const byName = groupBy(new Set(candidates.filter(({ start }) => mayChange || !start)), ({ name }) => name);
    const scored = [...byName].flatMap(([name, namesakes]) => {
      const [naming, namingHere] = [subjects.near(name, clause), subjects.here(name, clause)];
      const bearing = memoise((mention: Mention) => subjects.bearing(name, clause, mention));
      return (mayChange || naming > 0 ? namesakes : []).map((planned) => {
        const fit = Math.max(
          0,
          ...mentions.map((one) => slotFit(one, planned) && slotFit(one, planned) * bearing(one)),
        );
        return { planned, naming, namingHere, bearing, score: naming + namingHere / 2 + fit };
      });
    });
    const likeliestFirst = scored.filter(({ score }) => score > 0).sort((left, right) => right.score - left.score);
    return uniqueBy(likeliestFirst, ({ planned }) => planned.id)
      .slice(0, MAX_SUSPECTS)
      .map((one) => {
        const { id, name } = one.planned;
        const subjectOf = (other: Clause): Subject => subjects.subjectOf(name, other);
        const isIts = (other: Clause): boolean =>
          subjectOf(other) === subjectOf(clause) ||
          !subjectOf(other).endsWith('another') ||
          (other.index === clause.index - 1 && clause.cues.join() === 'list');
        return {
          ...one,
          clause,
          subjectOf,
          its: message.around(clause).filter(isIts),
          mentions: mentions.filter((mention) => one.bearing(mention) > 0.5),
          occurrences: this.occurrencesOf(id) ?? [one.planned],
          isBestNamed: subjects.isBestNamed(name, clause),
        };
      });
  });

  private readonly occurrencesOf = memoise((id: string) => this.things.occurrencesOf(id, this.lastDay));

  private readonly plannedAt = memoise((mention: Mention): Planned[] =>
    daysOf(mention).flatMap((day) => (day < this.today ? [] : this.things.on(day).filter(isOpen))),
  );
}
