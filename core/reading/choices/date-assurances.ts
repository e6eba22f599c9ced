// Real texts have fewer decoys than the corpus, so what they plainly state is trusted further than the rankers would.
import { daysBetween, daysFrom } from '../../time/day';
import { type Anchor, isBooked, type Survey, textOf } from '../candidates/anchors';
import { hasGoneBy } from '../candidates/gone-by';
import { isComingDate } from '../candidates/panels';
import { openingText } from '../page/outline';
import { pattern } from '../text/patterns';
import { isOver, isWithdrawn } from './assurances';
import { giversTo, type Judged } from './candidate';
import { withJoin } from './choose-joins';

const WRITTEN_DATE_FROM = 0.25;
const MAX_SPAN_DAYS = 60;
const MAX_DATES = 12;

const ADVERTISES = pattern`\b(?:also like|related|(?:more|other|similar) \w+s)\b`;

const wordsOf = ({ sentence, at }: Anchor): string => textOf(sentence, { from: at, to: at + 1 });

/** Not "7/8", a supposition, an offer's term or an advertisement for something else. */
function isStatedPlainly(date: Anchor): boolean {
  const { block, tokens } = date.sentence;
  const isHedged = tokens.some(
    ({ word }) => /^(?:hedge|standing|refusal)$/.test(word.cue ?? '') || /^(?:or|\?)$/.test(word.text),
  );
  const isAside =
    block.isSignature || block.message.quoted || ADVERTISES.test(openingText(block.heading) + openingText(block));
  return isComingDate(date) && /\d.*[a-z]|[a-z].*\d|\d{4}/i.test(wordsOf(date)) && !isHedged && !isAside;
}

/** A written, coming date gives an item where no other is on its day. */
function withWrittenDates(judged: Judged[], { dates, read }: Survey): Judged[] {
  const [days, spent] = [new Set([read.day]), new Set<Anchor>()];
  const cover = (one: Judged): void => {
    const { date, span } = one.timing;
    for (const giver of giversTo(one)) spent.add(giver);
    for (const day of daysFrom(date, Math.min(1 + daysBetween(date, span?.lastDay ?? date), MAX_SPAN_DAYS)))
      days.add(day);
  };
  judged.filter(({ isKept }) => isKept).forEach(cover);
  if (dates.some(isBooked)) return judged;
  return judged.map((one) => {
    const { anchor, chance, repeats, timing, isKept } = one;

    if (isKept || chance < WRITTEN_DATE_FROM || repeats || days.has(timing.date) || spent.has(anchor)) return one;
    if (!isStatedPlainly(anchor) || isOver(one) || isWithdrawn(one) || hasGoneBy(anchor, anchor.datesBefore, dates))
      return one;
    cover(one);
    return { ...one, isKept: true };
  });
}

/** The only timed thing of a text lasts as long as the text says: "lasts 30 minutes", "yours from 7 to 9". */
function withStatedLength(judged: Judged[], { dates }: Survey): Judged[] {
  const [only, other] = judged.filter(({ isKept, timing }) => isKept && timing.start);
  if (!only || other || only.timing.durationMin || dates.length > MAX_DATES) return judged;
  const value = dates.find((date) => {
    const { when, own, sentence } = date;
    if (when.start)
      return (
        when.end &&
        dates.every((rival) => !rival.when.end || rival.own.start === own.start) &&
        own.start === only.timing.start &&
        (!when.day || own.date === only.timing.date)
      );
    const isSetOut = sentence.block.shape !== 'prose' && sentence === only.titles[0]?.value.sentence;
    return when.lengthMin && (isSetOut || /^(?:last|takes|duration)/i.test(wordsOf(date)));
  });
  if (!value) return judged;
  const lasting = { ...only, ...withJoin(only, 'end', [{ value, clues: only.alone, chance: 1 }]) };
  return judged.map((one) => (one === only ? lasting : one));
}

export const withDatesAssured = (judged: Judged[], survey: Survey): Judged[] =>
  withStatedLength(withWrittenDates(judged, survey), survey);
