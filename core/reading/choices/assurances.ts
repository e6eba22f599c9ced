import { clockToMinutes } from '../../time/clock';
import { isBooked, type Survey, textOf } from '../candidates/anchors';
import { type Block, isListed, openingTokens } from '../page/outline';
import { timingOf } from '../slots/timing';
import { isListedTask } from './actions';
import { giverOf, giversTo, type Judged, type Timed } from './candidate';
import { entriesOf } from './lists';
import { isMovedBy } from './rivals';

const GRACE_MIN = 30;
const MOVES_SOUGHT = 4;
const OWED_FROM = 0.08;
const IS_AN_ACTION = /^(?:(?:action(?: item)?|todo):|action point:?) (?!.*\b(?:done|completed|none)\b)\w.{12}/i;

/** Whatever the rankers think, a time that was replaced or called off is no item. A closure is one, though. */
export function isWithdrawn(timed: Timed): boolean {
  const { phrase, role, sentence } = timed.anchor;
  const time = giverOf(timed, 'time');
  const hasOldTime = time?.phrase?.isFormer && !time.when.day;
  return (
    Boolean(phrase?.isFormer || hasOldTime) ||
    role === 'left out' ||
    (role === 'called off' && !/\b(?:clos(?:ed|ure)|schools? (?:is |are )?cancel)/i.test(sentence.wording.text))
  );
}

/** Nor is what a message tells of after it has ended. */
export function isOver({ anchor: { setting }, timing, whens }: Timed): boolean {
  const { date, start, durationMin, span } = whens.length > 1 ? timingOf(whens.at(-1) ?? {}, setting) : timing;
  const { day, clock } = setting.read;
  if ((span?.lastDay ?? date) !== day) return (span?.lastDay ?? date) < day;
  return start !== null && clockToMinutes(start) + (durationMin ?? GRACE_MIN) < clockToMinutes(clock);
}

const tellsOfThePast = ({ anchor: { sentence, clause, when } }: Judged): boolean =>
  when.day?.form === 'past' || /\b(?:was|were|won(?!')|went|thanks|congratulations)\b/i.test(textOf(sentence, clause));

function isOnOwnList(one: Judged, survey: Survey): boolean {
  const { anchor, alone, titles, chance, repeats } = one;
  const { block } = anchor.sentence;
  if (block.role === 'box') return true;
  if (isBooked(anchor) || IS_AN_ACTION.test(anchor.sentence.wording.text) || isListedTask(block, survey))
    return chance >= OWED_FROM && !repeats && !isOver(one);
  const [verb, object] = openingTokens(block);
  const isAnOrder =
    verb?.word.isTaskVerb && object?.isCapital === false && !/^(?:bring|pack|take)$/.test(verb.word.text);
  const isADatedName =
    (anchor.when.day ?? anchor.when.repeat) ? alone.score > 0 && titles[0]?.value.sentence.block === block : false;
  return survey.genre === 'typed' && (isADatedName || (block.shape === 'name' && Boolean(isAnOrder)));
}

/** What the user can count on: a typed line gives something, and so does each line of their own list or of a list of dates. */
export function withAssurances(judged: Judged[], survey: Survey): Judged[] {
  const { genre } = survey;
  const used = new Set<Block | undefined>();
  const use = (one: Judged): void => {
    for (const date of [one.anchor, one.titles[0]?.value, ...giversTo(one)]) used.add(date?.sentence.block);
  };
  const kept = judged.filter(({ isKept }) => isKept);
  const likeliest = kept.slice(0, MOVES_SOUGHT);
  kept.forEach(use);
  const saysNothingElse = genre === 'typed' && !judged.some(({ anchor }) => anchor.role === 'called off');
  const { owed, gone } = entriesOf(judged.filter((one) => !isOver(one)));
  return [...judged]
    .sort((left, right) => right.chance - left.chance)
    .map((one) => {
      const { block } = one.anchor.sentence;
      const isOwed =
        used.size === 0 && saysNothingElse
          ? !tellsOfThePast(one)
          : (isOnOwnList(one, survey) || owed.has(one)) &&
            !used.has(block) &&
            (!isListed(block.parent) || survey.lists.get(block)?.of === 'actions');
      if (gone.has(one) || likeliest.some((other) => isMovedBy(one, other))) return { ...one, isKept: false };
      if (one.isKept || !isOwed || isWithdrawn(one)) return one;
      use(one);
      return { ...one, isKept: true, repeats: undefined };
    });
}
