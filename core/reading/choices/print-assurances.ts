import { type Panel, type Survey, textOf } from '../candidates/anchors';
import { isComingDate } from '../candidates/panels';
import { hasDay } from '../dates/when';
import { isOwnList } from '../page/lay-out';
import { isListed } from '../page/outline';
import { isOver, isWithdrawn } from './assurances';
import { giverOf, type Judged, titleTokens } from './candidate';
import { isEntry, isSession } from './print-entries';

const stands = (one: Judged): boolean => !isOver(one) && !isWithdrawn(one);

function mainOf({ days, isWholePage }: Panel, judged: Judged[]): Judged | undefined {
  const choices = judged
    .filter((one) => days.includes(one.anchor) && stands(one) && one.titles.length > 0)
    .sort((left, right) => right.alone.score - left.alone.score);
  // "11/9" alone could be a fraction or a code.
  const isPlainlyADate = ({ anchor: { when, sentence, at } }: Judged): boolean =>
    Boolean(when.day?.hasYear) || /[a-z]/i.test(textOf(sentence, { from: at, to: at + 1 }));
  return (
    choices.find(({ anchor }) => anchor.own.start && !isWholePage) ??
    choices.find(({ timing }) => timing.start) ??
    choices.find((one) => one.timing.date > one.anchor.setting.read.day && isPlainlyADate(one))
  );
}

/** Its doors, its raffle, a holiday in its name or a slogan. A deadline is a thing of its own. */
function isPartOf(main: Judged, one: Judged): boolean {
  const { phrase, when, sentence } = one.anchor;
  if (one.timing.date === main.timing.date) return true;
  if (!phrase) return sentence.block.shape === 'name' || !titleTokens(one)[0]?.word.isTaskVerb;
  return !when.day || Boolean(phrase.inTitle) || !/\d|\bby\b/i.test(sentence.wording.text);
}

function isOwed(one: Judged, survey: Survey): boolean {
  const { anchor, timing, titles } = one;
  const { block } = anchor.sentence;
  const day = giverOf(one, 'day')?.sentence.block ?? block;
  if (day.paragraph !== block.paragraph && day.diary && isEntry(day)) return false;
  if (titles[0]?.value.sentence.block !== block || !stands(one)) return false;
  const { when, dayHeading } = anchor;
  if (!isEntry(block))
    return block.shape === 'dated' && Boolean(when.start) && dayHeading?.when.day?.form === 'weekday';
  const isFullRow = block.role === 'row' && hasDay(when) && Boolean(timing.start ?? when.lastDay);
  return isFullRow || isSession(anchor, survey) || isComingDate(anchor);
}

/** The weekday left of an unreadable date, an empty row, the hours over a table, the past, or a caption. */
function saysNothing(one: Judged, { genre, blocks, dates }: Survey): boolean {
  const { own, phrase, when, datesBefore, sentence } = one.anchor;
  const isAmidDates = [-1, 1].every((step) => dates[datesBefore + step]?.when.day?.form === 'date');
  if (when.day?.form === 'weekday' && isAmidDates && isEntry(sentence.block)) return true;
  if (sentence.block.role === 'row' && sentence.block.shape === 'date' && !own.start && !isEntry(sentence.block))
    return true;
  const below = hasDay(when) ? undefined : giverOf(one, 'day')?.sentence.block;
  if (below?.role === 'row' && sentence.block.index < (below.diary?.first ?? 0)) return true;
  if (one.timing.start ?? one.whens.some(hasDay)) return phrase !== undefined && isOver(one);
  return genre !== 'typed' && !isOwnList(blocks) && !isListed(sentence.block) && !titleTokens(one)[0]?.word.isTaskVerb;
}

/** Each panel gives one thing, and each dated entry its own. */
export function withPrintAssured(judged: Judged[], survey: Survey): Judged[] {
  const { isPrinted, panels } = survey;
  if (!isPrinted) return judged;
  const mains = new Map([...new Set(panels.values())].map((panel) => [panel, mainOf(panel, judged)]));
  const telling = new Set(judged.filter((one) => !saysNothing(one, survey)));
  const given = new Set([...telling].filter(({ isKept }) => isKept).map(({ anchor }) => anchor.sentence.block));

  const isWanted = (one: Judged): boolean => {
    const { block } = one.anchor.sentence;
    const panel = panels.get(block);
    const main = panel && mains.get(panel);
    if (main && isPartOf(main, one)) return one === main;
    if (!telling.has(one)) return false;
    return one.isKept || (!panel?.isWholePage && !given.has(block) && isOwed(one, survey) && Boolean(given.add(block)));
  };
  return judged.map((one) => {
    const isSure = mains.size > 1 && [...mains.values()].includes(one);
    const kept = { isKept: true, repeats: undefined, chance: isSure ? 1 : one.chance };
    return { ...one, ...(isWanted(one) ? kept : { isKept: false }) };
  });
}
