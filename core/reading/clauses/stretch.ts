import type { Mention } from '../mentions/when';

/** A run of a sentence's words. Its mentions have offsets into its own text. */
export interface Stretch {
  /** Where it starts in the sentence. */
  offset: number;
  text: string;
  mentions: Mention[];
}

export interface Gap {
  start: number;
  end: number;
}

/** Only so much of a clause is looked at, which keeps the time for an endless line in step with its length. */
const MAX_CLAUSE_CHARS = 500;

/** The stretches between gaps, which must be in order. A mention that spans a gap is on both sides of it. */
export function cutAt({ offset, text, mentions }: Stretch, gaps: Gap[]): Stretch[] {
  let [from, first] = [0, 0];
  return [...gaps, { start: text.length, end: text.length }].map((gap) => {
    const part: Stretch = { offset: offset + from, text: text.slice(from, gap.start), mentions: [] };
    while ((mentions[first]?.end ?? Infinity) <= from) first++;
    for (let next = first, mention = mentions[next]; mention && mention.start < gap.start; mention = mentions[++next]) {
      part.mentions.push({
        ...mention,
        start: Math.max(mention.start - from, 0),
        end: Math.min(mention.end, gap.start) - from,
      });
    }
    from = gap.end;
    return part;
  });
}

export function headOf(stretch: Stretch): Stretch {
  const { length } = stretch.text;
  return length <= MAX_CLAUSE_CHARS
    ? stretch
    : (cutAt(stretch, [{ start: MAX_CLAUSE_CHARS, end: length }])[0] ?? stretch);
}
