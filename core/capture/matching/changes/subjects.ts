import { memoise } from '../../../model/collections';
import { says } from '../../../model/remark';
import { touchesAny } from '../../../model/spans';
import type { Clause, Mention, Message } from './message';
import { NAMED, type namer } from './naming';

/** In characters: a clause's section, and the two ends of a text, where its sender is named. */
const CHARS = { section: 500, ends: 160 };
/** A name is as good as the best within the first of these, and still shares a clause within the second. */
const BEHIND = { level: 0.7, sharing: 1.6 };

const HINTED = 0.8;

/** Whom a clause speaks of. One that names nothing goes on about whatever was named last. */
export type Subject = 'it' | 'still it' | 'nothing' | 'still another' | 'another';

/** Which of the plan's names each part of a text speaks of. */
export class Subjects {
  constructor(
    private readonly message: Message,
    private readonly naming: ReturnType<typeof namer>,
    private readonly names: string[][],
  ) {}

  /** How well a clause names a thing. */
  here(name: string[], clause: Clause): number {
    return this.namedIn(clause).get(name) ?? 0;
  }

  /** How well a clause's section and the text's sender name a thing. */
  near(name: string[], clause: Clause): number {
    return this.naming(name, this.wordsNear(clause));
  }

  isBestNamed(name: string[], clause: Clause): boolean {
    return this.here(name, clause) >= this.bestIn(clause) - BEHIND.level;
  }

  subjectOf(name: string[], clause: Clause): Subject {
    const naming = this.namingClause(clause);
    if (!naming) return 'nothing';
    const isIt =
      this.isBestNamed(name, naming) ||
      (this.here(name, naming) >= HINTED && this.near(name, naming) >= this.bestIn(naming)) ||
      this.here(name, naming) >= Math.max(NAMED, this.bestIn(naming) - BEHIND.sharing);
    return naming === clause ? (isIt ? 'it' : 'another') : isIt ? 'still it' : 'still another';
  }

  /** From 0 to 1: how much a day or time says of a thing that a clause is about. */
  bearing(name: string[], clause: Clause, { clause: other, lead }: Mention): number {
    if (other === clause) return 1;
    const isAnothers =
      (lead === 'by' && other.sentence !== clause.sentence) ||
      this.statementsBeside(clause).includes(other) ||
      (this.namingClause(other) !== this.namingClause(clause) && this.subjectOf(name, other).endsWith('another'));
    return (other.sentence === clause.sentence ? 0.9 : 0.75) * (isAnothers ? 0.3 : 1);
  }

  private readonly namedIn = memoise((clause: Clause) => {
    const words = new Set(this.message.wordsIn(clause.source[0]).map(({ word }) => word));
    return new Map(this.names.map((name) => [name, this.naming(name, words)]));
  });

  private readonly bestIn = memoise((clause: Clause) => Math.max(0, ...this.namedIn(clause).values()));

  /** Another change, told in a sentence of its own, lends no words to this one. */
  private readonly statementsBeside = memoise((clause: Clause): Clause[] => {
    const isStatement = (one: Clause): boolean =>
      one.subject !== '' &&
      says(one, 'off', 'none', 'moved') &&
      one.mentions.some(({ date, role }) => date && (one !== clause || role !== 'new'));
    const isApart = (other: Clause): boolean => other.sentence !== clause.sentence && isStatement(other);
    return isStatement(clause) ? this.message.around(clause).filter(isApart).flatMap(this.message.sentenceOf) : [];
  });

  private readonly wordsNear = memoise((clause: Clause): Set<string> => {
    const [{ start, end }, { length }] = [clause.source[0], this.message.text];
    const sender = /^[^\n\d:]{0,40}:/.exec(this.message.text)?.[0].length ?? -1;
    const apart = this.statementsBeside(clause).flatMap(({ source }) => source);
    const words = [
      { start: 0, end: CHARS.ends },
      { start: start - CHARS.section, end: end + CHARS.section },
      { start: length - CHARS.ends, end: length },
    ].flatMap((span) => this.message.wordsIn(span));
    return new Set(words.flatMap((placed) => (placed.start > sender && touchesAny(apart, placed) ? [] : placed.word)));
  });

  private readonly namingClause = memoise((clause: Clause): Clause | undefined => {
    const apart = this.statementsBeside(clause);
    const naming = this.message.around(clause).filter((one) => this.bestIn(one) >= NAMED && !apart.includes(one));
    const earlier = naming.findLast(({ index }) => index <= clause.index);
    if (earlier?.sentence === clause.sentence) return earlier;
    return naming.find(({ sentence }) => sentence === clause.sentence) ?? earlier;
  });
}
