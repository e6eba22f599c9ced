import { uniqueBy, groupBy, memoise } from '../../../model/collections';
import type { Reading, ReadItem } from '../../../model/reading';
import { says } from '../../../model/remark';
import { type Day, daysBetween, daysFrom, shiftDay } from '../../../time/day';
import { isGeneral, nameWordsOf } from '../names';
import { isOpen, type Planned, type PlannedThings } from '../planned';
import { isAkin } from '../topics';
import { gives, slotFit } from './fit';
import { type Clause, mayTellOfChange, type Mention, Message, placeOf } from './message';
import { maybesOf } from './maybes';
import { NAMED, namer } from './naming';
import { type Subject, Subjects, ZONES } from './subjects';

const FEW_ITEMS = 20;
const MAX_SUSPECTS = 4;
const MAX_DAYS_SEARCHED = 14;
const MAX_DAYS_AHEAD = 400;

/** Something planned that a clause may be about. */
export interface Suspect {
  planned: Planned;
  occurrences: Planned[];
  clause: Clause;
  /** How well it is named in the clause's part of the text, and in the clause itself. */
  naming: number;
  namingHere: number;
  /** How far its name and slot put it ahead of the best other suspect. */
  lead: number;
  /** Whether the text's days and times give it better than any other, as well, or worse: 1, 0 or -1. */
  fitLead: number;
  /** The clauses, days and times nearby that are not another planned thing's. */
  its: Clause[];
  mentions: Mention[];
  subjectOf(clause: Clause): Subject;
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
  readonly maybes: ReadItem[];
  readonly today: Day;
  private readonly lastDay: Day;
  private readonly named: Planned[];
  /** What a message may be about without a word of its name or day. */
  private readonly soon: Planned[];
  private readonly itemsByClause: Map<Clause, { item: ReadItem }[]>;

  constructor(
    text: string,
    reading: Reading,
    readonly things: PlannedThings,
  ) {
    const { remarks, items } = reading;
    const message = new Message(text, remarks);
    const { today } = things.surroundings;
    [this.message, this.items, this.today] = [message, items, today];
    this.maybes = maybesOf(reading, message, today);
    const mentions = message.clauses.flatMap((clause) => clause.mentions);
    const days = mentions.flatMap(({ date }) => (date && daysBetween(today, date) < MAX_DAYS_AHEAD ? date : []));
    this.lastDay = [today, ...days].sort().at(-1) ?? today;

    const naming = namer(message);
    const anywhere = (name: string[]): number => naming(name, message.words);
    const called =
      message.clauses.some(mayTellOfChange) || (!message.isLong && message.clauses.length > 1)
        ? things.called((name) => anywhere(name) >= (message.isLong ? NAMED / 2 : NAMED / 4))
        : [];
    const namesakes = groupBy(
      uniqueBy(called, ({ id }) => id),
      ({ title }) => title,
    );
    this.named = [...namesakes.values()].flatMap((alike) => alike.slice(0, MAX_SUSPECTS));
    const isTelling = !message.isLong && message.clauses.some(mayTellOfChange);
    this.soon = daysFrom(today, isTelling ? 7 : 1).flatMap((day) => things.on(day).filter(isOpen));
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
    const { message, subjects, today } = this;
    // With no word of change, a long text or a typed line can only give a time to something that has none.
    const mentions = message.mentionsAround(clause);
    const isChatty = !message.isLong && message.clauses.length + mentions.length > 2;
    const mayChange = isChatty || message.around(clause).some(mayTellOfChange);
    const candidates = [...mentions.flatMap(this.plannedAt), ...this.named, ...this.soon];
    const scored = [...new Set(candidates)].flatMap((planned) => {
      if (!mayChange && planned.start) return [];
      const [namingHere = 0, , inPassage = 0, naming = 0] = ZONES.map((zone) =>
        subjects.strength(planned.name, clause, zone),
      );
      const fits = mentions.map((one) => slotFit(one, planned) * (1 - Math.abs(placeOf(one.clause, clause)) / 8));
      const fit = Math.max(planned.date === today ? 0.2 : 0.1, ...fits);
      const score = (naming + inPassage + namingHere) / 2 + fit;
      return score > (message.isLong ? 1 : 0) && (mayChange || naming > 0)
        ? { planned, naming, namingHere, fit, score }
        : [];
    });
    const likeliestFirst = scored.sort((left, right) => right.score - left.score);
    const least = Math.min(1, (likeliestFirst[0]?.score ?? 0) / 3);
    const few = uniqueBy(
      likeliestFirst.filter(({ score }) => score >= least),
      ({ planned }) => planned.id,
    ).slice(0, MAX_SUSPECTS);
    return few.map(({ fit, ...one }, at) => {
      const { id, name } = one.planned;
      const subjectOf = memoise((other: Clause) => subjects.subjectOf(name, other));
      const isIts = (other: Clause): boolean =>
        other === clause ||
        (subjectOf(other) !== 'another' &&
          (subjectOf(other) !== 'still another' || subjectOf(clause).endsWith('another')));
      return {
        ...one,
        clause,
        subjectOf,
        lead: one.score - (few[at === 0 ? 1 : 0]?.score ?? 0),
        fitLead: Math.sign(fit - Math.max(0, ...few.map((other, nth) => (nth === at ? 0 : other.fit)))),
        its: message.around(clause).filter(isIts),
        mentions: mentions.filter((mention) => isIts(mention.clause)),
        occurrences: this.occurrencesOf(id) ?? [one.planned],
      };
    });
  });

  /** Whether a day or time is in a clause about an occasion of another sort. */
  isAnothers({ clause }: Mention, { planned }: Suspect): boolean {
    const occasions = this.message.occasionsOf(clause);
    return occasions.length > 0 && !occasions.some((word) => isAkin(word, planned.name));
  }

  /** Whether a clause gives its day or time to something with a name of its own, and no word of a move. */
  introducesAnother(clause: Clause, { name }: Planned): boolean {
    return this.introducedIn(clause).length > 0 && this.subjects.strength(name, clause, 'clause') < NAMED;
  }

  private readonly introducedIn = memoise((clause: Clause): ReadItem[] => {
    if (says(clause, 'moved', 'instead', 'sameTime') || clause.mentions.some(({ role }) => role === 'new')) return [];
    const isNamedHere = ({ title }: ReadItem): boolean =>
      nameWordsOf(title).some((word) => !isGeneral(word) && this.message.subjectWordsOf(clause).includes(word));
    return this.itemsOf(clause).filter((item) => isNamedHere(item) && clause.mentions.some((one) => gives(one, item)));
  });

  /** One word as a name. */
  readonly alone = memoise((word: string) => [word]);

  private readonly occurrencesOf = memoise((id: string) => this.things.occurrencesOf(id, this.lastDay));

  private readonly plannedAt = memoise((mention: Mention): Planned[] =>
    daysOf(mention).flatMap((day) => (day < this.today ? [] : this.things.on(day).filter(isOpen))),
  );
}
