import { memoise } from '../../../model/collections';
import type { TextSpan } from '../../../model/reading';
import type { Clause, Message } from './message';
import { NAMED, type namer } from './naming';

/** Ever more of the text around a clause. A passage is its sentence with those before it in the paragraph. */
export const ZONES = ['clause', 'sentence', 'passage', 'text'] as const;
type Zone = (typeof ZONES)[number];

/** In characters: a passage, a clause's part of a long text, and a text's two ends, where its sender is named. */
const CHARS = { passage: 250, section: 500, ends: 160 };
/** A name is as good as the best within the first of these, and still shares a clause within the second. */
const BEHIND = { level: 0.5, sharing: 1.6 };

/** Whom a clause speaks of. One that names nothing goes on about whatever was named last. */
export type Subject = 'it' | 'shared' | 'still it' | 'nothing' | 'still another' | 'another';

/** Which of the plan's names each part of a text speaks of. */
export class Subjects {
  constructor(
    private readonly message: Message,
    private readonly naming: ReturnType<typeof namer>,
    private readonly names: string[][],
  ) {}

  /** How well the words around a clause name a thing. */
  strength(name: string[], clause: Clause, zone: Zone): number {
    return this.zonesOf(clause)(zone).strengthOf(name);
  }

  bestOther(name: string[] | null, clause: Clause, zone: Zone): number {
    const { leaders, strengthOf } = this.zonesOf(clause)(zone);
    const other = leaders.find((one) => one !== name);
    return other ? strengthOf(other) : 0;
  }

  wordsIn(clause: Clause, zone: Zone): Set<string> {
    return this.zonesOf(clause)(zone).words;
  }

  subjectOf(name: string[], clause: Clause): Subject {
    const naming = this.namingClause(clause);
    if (!naming) return 'nothing';
    const [own, other] = [this.strength(name, naming, 'clause'), this.bestOther(name, naming, 'clause')];
    const isLevel = own >= other - BEHIND.level;
    const isShared = own >= Math.max(NAMED, other - BEHIND.sharing);
    if (naming !== clause) return isLevel || isShared ? 'still it' : 'still another';
    return isLevel ? 'it' : isShared ? 'shared' : 'another';
  }

  private spansOf(clause: Clause, zone: Zone): TextSpan[] {
    const { text, sentenceOf } = this.message;
    const sentence = sentenceOf(clause).flatMap(({ source }) => source);
    const [{ start, end }] = clause.source;
    if (zone === 'clause' || zone === 'sentence') return zone === 'clause' ? clause.source : sentence;
    const above =
      text
        .slice(Math.max(0, start - CHARS.passage), start)
        .split('\n\n')
        .at(-1) ?? '';
    if (zone === 'passage') return [{ start: start - above.length, end }, ...sentence];
    return [
      { start: 0, end: CHARS.ends },
      { start: start - CHARS.section, end: end + CHARS.section },
      { start: text.length - CHARS.ends, end: text.length },
    ];
  }

  private readonly zonesOf = memoise((clause: Clause) =>
    memoise((zone: Zone) => {
      const placed = this.spansOf(clause, zone).flatMap((span) => this.message.wordsIn(span));
      const words = new Set(placed.map(({ word }) => word));
      const strengthOf = memoise((name: string[]) => this.naming(name, words));
      const leaders = this.names.filter(strengthOf).sort((left, right) => strengthOf(right) - strengthOf(left));
      return { words, strengthOf, leaders };
    }),
  );

  private readonly namingClause = memoise((clause: Clause): Clause | undefined => {
    const naming = this.message.around(clause).filter((one) => this.bestOther(null, one, 'clause') >= NAMED);
    const earlier = naming.findLast(({ index }) => index <= clause.index);
    if (earlier?.sentence === clause.sentence) return earlier;
    return naming.find(({ sentence }) => sentence === clause.sentence) ?? earlier;
  });
}
