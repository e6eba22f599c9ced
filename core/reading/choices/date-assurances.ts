import { type Anchor, type Survey, textOf } from '../candidates/anchors';
import { pattern } from '../text/patterns';
import { isOver, isWithdrawn } from './assurances';
import type { Judged } from './candidate';
import { withJoin } from './choose-joins';

const MAX_DATES = 16;
const LASTS = pattern`\b(?:lasts|will last|takes|duration)\b`;
const ENDS = pattern`\b(?:finish(?:es|ing)?|ends|will end|concludes?)\b`;
const IS_ON_ITS_WAY = pattern`\b(?:coming|arriv\w+|expected|due|delivery)\b`;

const wordsUpTo = ({ sentence, at }: Anchor): string => textOf(sentence, { from: Math.max(0, at - 4), to: at + 1 });

/** "Lasts 30 minutes", "yours from 7 to 9", "the day ends at 4". */
function statedEnd({ timing, titles: [title], anchor }: Judged, dates: Anchor[]): Anchor | undefined {
  const ranges = dates.filter(({ when }) => when.start && when.end);
  return dates.find((date) => {
    const { when, own, sentence } = date;
    if (when.day && own.date !== timing.date) return false;
    if (ranges.includes(date)) return ranges.every((range) => range.own.start === timing.start);
    const isBesideItsName = sentence.block.shape !== 'prose' && sentence === title?.value.sentence;
    if (when.lengthMin) return isBesideItsName || LASTS.test(wordsUpTo(date));
    const isLater = (when.start ?? when.end)?.exact && (own.start ?? '') > (timing.start ?? '');
    return isLater && date.index > anchor.index && ENDS.test(wordsUpTo(date));
  });
}

const isAnArrival = (one: Judged): boolean =>
  Boolean(one.anchor.when.day) && IS_ON_ITS_WAY.test(wordsUpTo(one.anchor)) && !isOver(one) && !isWithdrawn(one);

/** A parcel's notice gives its day, and a text's only timed thing lasts as long as the text says. */
export function withDatesAssured(judged: Judged[], { topic, dates }: Survey): Judged[] {
  const kept = judged.filter(({ isKept }) => isKept);
  const parcel = topic === 'delivery' && kept.length === 0 && judged.find(isAnArrival);
  if (parcel) return judged.map((one) => (one === parcel ? { ...one, isKept: true } : one));
  const [only, other] = kept.filter(({ timing }) => timing.start);
  const value = only && !other && !only.timing.durationMin && dates.length <= MAX_DATES && statedEnd(only, dates);
  if (!value) return judged;
  const lasting = { ...only, ...withJoin(only, 'end', [{ value, clues: only.alone, chance: 1 }]) };
  return judged.map((one) => (one === only ? lasting : one));
}
