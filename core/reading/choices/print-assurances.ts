import { type Panel, type Survey, textOf } from '../candidates/anchors';
import { isComingDate } from '../candidates/panels';
import { hasDay } from '../dates/when';
import { isOwnList } from '../page/lay-out';
import { isListed } from '../page/outline';
import { isTelling } from '../page/tokens';
import { isOver, isWithdrawn } from './assurances';
import { type Judged, titleTokens } from './candidate';
import { hoursOfAllRows, isEntry, isSession } from './print-evidence';

const stands = (one: Judged): boolean => !isOver(one) && !isWithdrawn(one);

function mainOf({ days }: Panel, judged: Judged[]): Judged | undefined {
  const choices = judged
    .filter((one) => days.includes(one.anchor) && stands(one) && one.titles.length > 0)
    .sort((left, right) => right.alone.score - left.alone.score);
  // "11/9" alone could be a fraction or a code.
  const isPlainlyADate = ({ anchor: { when, sentence, at } }: Judged): boolean =>
    Boolean(when.day?.hasYear) || /[a-z]/i.test(textOf(sentence, { from: at, to: at + 1 }));
  return (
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
  const isDated =
    isComingDate(anchor) ||
    isSession(anchor, survey) ||
    (block.role === 'row' && hasDay(anchor.when) && timing.start !== null);
  return isEntry(block) && titles[0]?.value.sentence.block === block && isDated && stands(one);
}

/** Each panel gives one thing and each dated entry its own. Empty rows, captions and the past give none. */
export function withPrintAssured(judged: Judged[], survey: Survey): Judged[] {
  const { isPrinted, panels, genre } = survey;
  if (!isPrinted) return judged;
  const mains = new Map([...new Set(panels.values())].map((panel) => [panel, mainOf(panel, judged)]));
  const given = new Set(judged.filter(({ isKept }) => isKept).map(({ anchor }) => anchor.sentence.block));
  const hours = hoursOfAllRows(survey);

  const isWanted = (one: Judged): boolean => {
    const { anchor } = one;
    const { block, tokens } = anchor.sentence;
    const panel = panels.get(block);
    const main = panel && mains.get(panel);
    if (main && isPartOf(main, one)) return one === main;
    const isEmptyRow = block.role === 'row' && !anchor.own.start && !tokens.some(isTelling);
    const isCaption =
      genre !== 'typed' &&
      !isOwnList(survey.blocks) &&
      !isListed(block) &&
      !one.timing.start &&
      !one.whens.some(hasDay) &&
      !titleTokens(one)[0]?.word.isTaskVerb;
    if (anchor === hours || isEmptyRow || isCaption || (anchor.phrase && isOver(one))) return false;
    return one.isKept || (!panel && !given.has(block) && isOwed(one, survey) && Boolean(given.add(block)));
  };
  return judged.map((one) =>
    isWanted(one) ? { ...one, isKept: true, repeats: undefined } : { ...one, isKept: false },
  );
}
