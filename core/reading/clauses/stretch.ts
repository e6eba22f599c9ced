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

/** The stretches between gaps, which must be in order and outside mentions. */
export function cutAt({ offset, text, mentions }: Stretch, gaps: Gap[]): Stretch[] {
  let [from, next] = [0, 0];
  return [...gaps, { start: text.length, end: text.length }].map((gap) => {
    const part: Stretch = { offset: offset + from, text: text.slice(from, gap.start), mentions: [] };
    for (let mention = mentions[next]; mention && mention.end <= gap.start; mention = mentions[++next]) {
      part.mentions.push({ ...mention, start: mention.start - from, end: mention.end - from });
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
