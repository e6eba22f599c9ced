import type { ReadingContext } from '../../model/reading';
import { DAY_MINUTES } from '../../time/clock';
import { daysBetween, weekdayOf } from '../../time/day';
import { countedFrom } from '../dates/day-rules';
import { completedBy, merged, stated } from '../dates/phrases';
import { type DayRule, hasClock, hasDay, type When } from '../dates/when';
import type { Layout } from '../page/lay-out';
import { type Block, isListed, isNamed, openingText } from '../page/outline';
import { startOf } from '../slots/clock';
import { pattern } from '../text/patterns';
import { runsOf } from '../text/runs';
import { CALLED_OFF, NOT_STATED } from '../words/changes';
import { NOTHING_ON } from '../words/labels';
import { type Anchor, findAnchors, isBooked, restate, shareAClause, type Survey, takeIn, textOf } from './anchors';
import { joinBookings } from './bookings';
import { hasGoneBy } from './gone-by';
import { panelsOf } from './panels';
import { joinEnds, joinZones } from './restatements';
import { applyYearHeadings } from './years';

const SAYS_CALLED_OFF = pattern`\b${CALLED_OFF}\b|^(?:please )?cancel (?:the |my |our )?(?:\S+ ){0,2}(?:meeting|appointment|lesson|class)|^declined:`;
const CANCELS_A_BOOKING = pattern`^cancell?ed(?: reservation| booking)?$|\b(?:booking|reservation|trip) (?:cancellation$|(?:\S+ ){0,4}(?:has been|is|was) cancell?ed)`;
const CANCELS_A_LIST = pattern`\bcancell?(?:ing|ed) the following\b|\bthe following (?:\w+ ){0,2}(?:are|have been) cancell?ed:`;
const OLD_PLAN = /^(?:CANCELL?ED\b|(?:previous|original|old) (?:itinerary|flights?|schedule|booking)\b)/im;
const HAS_NOTHING_ON = pattern`^\W*(?:${NOTHING_ON}\W*$|no (?:games?|match|fixture|rehearsal|meeting|club)\b(?!.*\d))`;
const EXCEPTED = pattern`\b(?:no (?:sessions?|class(?:es)?|lessons?|practice|club|training|rehearsal|meetings?)|not(?: on| during| over|$)|except|excluding|apart from|other than|with a break|skip(?:ping)?|(?:won't|will not|don't) (?:meet|run))\b`;
const GOES_AHEAD = pattern`\b(?:but|instead|now|still|resched\w+|replaced|back|so)\b`;
const MAX_SHIFTED_DATES = 20;
const DATES_RECALLED = 4;
const MIN_PROGRAMME_LINES = 3;

/** Bare dates, one under another, are the days of one thing. */
function joinListedDays({ dates, read }: Survey): void {
  const bare = dates.filter(
    ({ sentence: { block }, when, role }) =>
      !role &&
      when.day?.form === 'date' &&
      (block.shape === 'date' || (block.diary && !hasClock(when) && !isNamed(block))),
  );
  const isNextLine = (date: Anchor, previous?: Anchor): boolean => date.sentence.index - 1 === previous?.sentence.index;
  const follows = (date: Anchor, previous: Anchor): boolean =>
    date.kind === previous.kind &&
    (isNextLine(date, previous) ||
      (!date.when.lastDay && date.sentence.block.diary === (previous.sentence.block.diary ?? null)));
  for (const run of runsOf(bare, follows)) {
    const stacked = run.filter((date, index) => isNextLine(date, run[index - 1])).length;
    const firstComing = run.findIndex((date, at) => !hasGoneBy(date, at, run));
    const [first, ...others] = run.slice(Math.max(0, firstComing));
    if (!first || stacked < (first.sentence.block.parent ? 1 : 2) || 3 * stacked < run.length) continue;
    // An invitation to a series states its first day and its rule, and then lists every day.
    const above = dates.slice(Math.max(0, first.datesBefore - 2), first.datesBefore);
    const [head = first, rule] = above;
    const isSeries = rule?.when.repeat && hasClock(head.when) && head.when.day?.on(read.day) === first.own.date;
    const whens = [first, ...others].flatMap((date) => date.whens);
    const timed = whens.map((when) => merged(when, head.when));
    if (isSeries) takeIn(head, [rule, first, ...others], timed, undefined);
    else takeIn(first, others, whens, 'listed days');
  }
}

/** Line after line with a later time is a programme, or the plan of a day. */
function markProgrammes({ dates }: Survey): void {
  const timed = dates.filter(
    ({ when, role, sentence }) => !role && hasClock(when) && !hasDay(when) && sentence.block.shape !== 'prose',
  );
  const follows = (date: Anchor, previous: Anchor): boolean =>
    date.sentence.block.index - previous.sentence.block.index <= 2 && date.dayHeading === previous.dayHeading;
  for (const run of runsOf(timed, follows).filter(({ length }) => length >= MIN_PROGRAMME_LINES))
    run.forEach(
      (date, index) =>
        (date.role = index === 0 ? 'first time' : index === run.length - 1 ? 'last time' : 'middle time'),
    );
}

const withDays = ({ whens }: Anchor, change: (day: DayRule) => When['day']): When[] =>
  whens.map((when) => ({ ...when, day: when.day && change(when.day) }));

/** In "Sunday lunch is at 1 next week" the two name one day, as do a week's heading and the weekdays under it. */
function joinWeeks({ dates }: Survey): void {
  let heading: When['day'];
  for (const date of dates.filter(({ sentence }) => sentence.block.shape !== 'prose')) {
    const [{ day }, { block, index }] = [date.when, date.sentence];
    if (day?.form === 'week' && !isListed(block) && (index === 0 || block.shape === 'date')) heading = day;
    else if (day?.form === 'date' && heading?.form !== 'week')
      heading = date.own.span && daysBetween(date.own.date, date.own.span.lastDay) < 7 ? day : undefined;
    const from = heading;
    if (!from || day?.form !== 'weekday' || (date.at > 0 && block.role !== 'row')) continue;
    const whens = withDays(date, (own) => (from.form === 'week' ? completedBy(own, from) : countedFrom(from, own)));
    restate(date, whens);
  }
  for (const run of runsOf(dates, shareAClause)) {
    const ofForm = (form: string): Anchor | undefined => run.find(({ when, role }) => !role && when.day?.form === form);
    const [week, weekday] = [ofForm('week'), ofForm('weekday')];
    if (!week || !weekday || textOf(week.sentence, { from: week.at, to: week.at + 1 }).endsWith("'s")) continue;
    const whens = withDays(weekday, (own) => completedBy(own, week.when.day)).map((when) => merged(when, week.when));
    takeIn(weekday, [week], whens, undefined);
  }
}

/** "The 15th" is the date with that number that the text gives in full. */
function completeDays({ dates, read }: Survey): void {
  for (const date of dates.filter(({ when }) => when.day?.form === 'dayOfMonth' && !when.repeat)) {
    const { dayOfMonth, weekday } = date.when.day ?? {};
    const full = dates
      .slice(Math.max(0, date.datesBefore - DATES_RECALLED), date.datesBefore + 2)
      .filter(({ when, own }) => when.day?.form === 'date' && own.date > read.day)
      .findLast(({ own }) => Number(own.date.slice(8)) === dayOfMonth && (!weekday || weekday === weekdayOf(own.date)))
      ?.when.day;
    const completed = (when: When): When =>
      stated({ ...when, day: completedBy(when.day, full), lastDay: completedBy(when.lastDay, full) });
    if (full && (date.at > 0 || date.sentence.block.shape === 'prose')) restate(date, date.whens.map(completed));
  }
}

/** "An hour later" moves the time that was last spoken of, which a mail quotes below it. */
function applyShifts({ sentences, dates }: Survey): void {
  for (const sentence of dates.length < MAX_SHIFTED_DATES ? sentences : []) {
    const minutes = sentence.tokens.find(({ phrase }) => phrase?.whens[0].laterByMin)?.phrase?.whens[0].laterByMin;
    if (!minutes) continue;
    const timed = dates.filter(({ when }) => when.start);
    const later = timed.find((date) => date.sentence.index > sentence.index);
    const moved = later ? later.sentence.block.message.quoted && later : timed.at(-1);
    if (!moved || moved.sentence === sentence) continue;
    const start = ((startOf(moved.when, moved.setting.words)?.minutes ?? 0) + minutes + DAY_MINUTES) % DAY_MINUTES;
    const lengthMin = moved.own.durationMin ?? undefined;
    restate(moved, [stated({ ...moved.when, start: { minutes: start, exact: true }, end: undefined, lengthMin })]);
  }
}

/** The "no session 16 Feb" after a series. */
function markLeftOut({ dates }: Survey): void {
  let series: Anchor | undefined;
  dates.forEach((date, index) => {
    const { sentence, at, when } = date;
    const entry = sentence.block.diary && textOf(sentence, { from: at + 1, to: sentence.tokens.length });
    if (entry && when.day && HAS_NOTHING_ON.test(entry)) date.role = 'left out';
    if (when.repeat ?? ((when.lastDay ?? when.dayCount ?? when.occurrences) && !series)) series = date;
    const followsASeries = series && series !== date && sentence.index - series.sentence.index <= 4;
    const previous = dates[index - 1];
    const from = Math.max(0, at - 7, previous?.sentence === sentence ? previous.at + 1 : 0);
    const cue = followsASeries ? EXCEPTED : /\bskip(?:ping)?$/i;
    if (when.day && cue.test(textOf(sentence, { from, to: at }))) date.role = 'left out';
  });
}

/** In "moved from Tue to Thu" and "Wed, Thu or Fri" each weekday comes after the one before. */
function orderWeekdays({ dates }: Survey): void {
  const weekdays = dates.filter(({ when }) => when.day?.form === 'weekday');
  for (const [first, ...later] of runsOf(weekdays, (date, previous) => date.sentence === previous.sentence)) {
    const from = first?.when.day;
    if (!from || !(first.phrase?.isFormer || /\bor\b/.test(first.sentence.wording.text))) continue;
    for (const date of later) {
      const whens = withDays(date, (own) => countedFrom(from, own));
      if ((date.when.day?.weekday ?? 0) > (from.weekday ?? 0) && date.own.date < first.own.date) restate(date, whens);
    }
  }
}

const isUnderOldPlan = ({ heading, index }: Block): boolean =>
  [heading, heading?.heading].some((above) => above && index - above.index < 7 && OLD_PLAN.test(openingText(above)));

function isStruckOff({ record, listing, parent }: Block, blocks: Block[]): boolean {
  const intro = parent?.sentences.at(-1)?.wording.text ?? '';
  if (CANCELS_A_LIST.test(intro) && !NOT_STATED.test(intro)) return true;
  const lines = listing && record ? [record, blocks[record.index + 1]] : [];
  return lines.some((line) => line?.record === record && /\bCANCELL?ED\b|^BYE$/.test(openingText(line)));
}

function markCalledOff({ anchors, sentences, blocks }: Survey): void {
  const isWhole = /^cancell?ed(?: event| invitation)?(?: with note)?:/i.test(sentences[0]?.wording.text ?? '');
  const cancelsABooking = sentences.slice(0, 8).some(({ wording }) => CANCELS_A_BOOKING.test(wording.text));
  for (const anchor of anchors) {
    const { sentence, clause, at } = anchor;
    const isSetOut = anchor.phrase && sentence.block.shape !== 'prose';
    const isOfAnOldPlan =
      (isSetOut && (isWhole || isUnderOldPlan(sentence.block))) || (cancelsABooking && isBooked(anchor));
    if (isOfAnOldPlan || isStruckOff(sentence.block, blocks)) anchor.role = 'called off';
    const cue =
      /cancel|off\b|scrap|postp|through|declined|n[o']t|longer/i.test(sentence.wording.text) &&
      SAYS_CALLED_OFF.exec(textOf(sentence, clause));
    if (!cue || NOT_STATED.test(sentence.wording.text) || anchor.role === 'taken in') continue;
    const isOfAnotherThing =
      /,/.test(textOf(sentence, { from: at, to: clause.to }).split(cue[0])[0] ?? '') &&
      /\bnow\b/.test(textOf(sentence, { from: clause.from, to: at }));
    if (!isOfAnotherThing && !GOES_AHEAD.test(textOf(sentence, { from: clause.from, to: at }).slice(cue.index)))
      anchor.role = 'called off';
  }
}

/** The second stage: finds everything that could be an item, and what the text's structure says of each. */
export function survey(layout: Layout, context: ReadingContext): Survey {
  const found = findAnchors(layout, context);
  for (const mark of [
    applyYearHeadings,
    joinZones,
    joinBookings,
    joinEnds,
    joinListedDays,
    joinWeeks,
    completeDays,
    orderWeekdays,
    markLeftOut,
    applyShifts,
    markProgrammes,
    markCalledOff,
  ])
    mark(found);
  for (const panel of panelsOf(found)) for (const block of panel.blocks) found.panels.set(block, panel);
  return found;
}
