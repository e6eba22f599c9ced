import type { Page } from '../../model/page';
import { newReadItem, type Reading, type ReadingContext, type ReadItem } from '../../model/reading';
import { flatMapInSteps, type Steps } from '../../model/steps';
import { overlaps } from '../../schedule/period';
import { spanOfAnchor, spanOfRange, type Survey } from '../candidates/anchors';
import { giversTo, type Judged } from '../choices/candidate';
import { weighNature } from '../choices/choose-details';
import { settingFor } from '../choices/choose-joins';
import { isDeadline } from '../choices/choose-title';
import type { Model } from '../learned/model';
import { doubtsAbout, timingOf } from '../slots/timing';
import { HOLIDAYS } from '../words/holidays';
import { skippedDays, withAdjoiningDaysJoined, withTermEnds } from './days';
import { detailFinder } from './details';
import { doubtOfChoices, doubtOfPrint, isWorthSaying } from './doubts';
import { asJourney } from './journeys';
import { notesFor } from './notes';
import { withOwner } from './owners';
import { joinedSpans } from './spans';
import { namer } from './titles';

const MAYBE_FROM = 0.015;
const MAX_MAYBES = 100;

const isHoliday = (title: string): boolean =>
  Boolean(
    HOLIDAYS.lookUp(
      title.replace(/^(?:happy|merry) | \W?observed\W?$|\W+(?:no \w*school|schools? (?:open|closed))\W?$/gi, ''),
    ),
  );

/** Returns a function that writes a candidate down: one item, or one for each day that it lists. */
function writer(
  kept: Judged[],
  survey: Survey,
  page: Page,
  context: ReadingContext,
  model: Model,
): (one: Judged, index: number) => ReadItem[] {
  const [detailsOf, nameOf] = [detailFinder(kept, survey, model), namer(kept, survey)];
  const unclear = page.lines.flatMap((line) => line.unclear);
  const keptDates = new Set(kept.map(({ anchor }) => anchor));

  return (one, index) => {
    const { anchor, isKept } = one;
    const { placePhrase, spans, ...details } = detailsOf(one);
    const isTask = weighNature('task', one, model).score >= 0;
    const { phrase, title, otherTitles } = nameOf(one, isTask, placePhrase);
    const takesTheDay =
      !isTask &&
      !one.timing.start &&
      !one.timing.timeWords &&
      (isHoliday(title) || weighNature('allDay', one, model).score >= 0);
    const dates = [anchor, ...giversTo(one)]
      .flatMap((date) => [date, ...date.takenIn])
      .filter((date) => date.phrase ?? !phrase);
    const named = {
      ...details,
      title,
      otherTitles,
      kind: isTask ? ('task' as const) : ('event' as const),
      notes: isKept ? notesFor(kept, index, survey, title) : null,
      ...(survey.genre === 'minutes' && isTask && withOwner(one, title)),
      source: joinedSpans(
        [...dates.map(spanOfAnchor), ...(phrase ? [spanOfRange(phrase.sentence, phrase)] : []), ...spans],
        page.text,
      ),
    };
    const setting = settingFor(one, title);
    const misread = survey.isPrinted || unclear.length > 0 ? doubtOfPrint(one, unclear, page.text, context) : undefined;
    const unsure = isKept ? doubtOfChoices(one, keptDates, survey, model) : undefined;
    const items = (isTask ? one.whens : withAdjoiningDaysJoined(one.whens, setting)).flatMap((when) => {
      const timing = timingOf(when, setting);
      const doubts = [
        ...(misread ? [misread] : []),
        ...doubtsAbout(when, timing, setting).filter((doubt) => isWorthSaying(doubt, one)),
      ];
      const item = newReadItem({
        ...named,
        ...timing,
        allDay: timing.allDay || (takesTheDay && !timing.start),
        ...(isTask && timing.start && !timing.durationMin && isDeadline(anchor) && { isDeadline: true }),
        doubts: doubts.length === 0 && unsure ? [unsure] : doubts,
      });
      if (item.repeat) item.repeat.skipped = skippedDays(item, anchor, survey);
      return withTermEnds(asJourney(item, one, survey));
    });
    const coming = items.filter(({ date, span }) => (span?.lastDay ?? date) >= survey.read.day);
    return coming.length > 0 ? coming : items;
  };
}

const keyOf = ({ date, start, title }: ReadItem): string => `${date} ${start} ${title.toLowerCase()}`;

/** The last stage: writes down what was chosen, as items and maybes. */
export function* itemsOf(
  judged: Judged[],
  survey: Survey,
  page: Page,
  context: ReadingContext,
  model: Model,
): Steps<Pick<Reading, 'items' | 'maybes'>> {
  const kept = judged.filter(({ isKept }) => isKept).sort((left, right) => left.anchor.index - right.anchor.index);
  const written = writer(kept, survey, page, context, model);
  const all = yield* flatMapInSteps(kept, written);
  // The same thing with no time adds nothing to it with one.
  const seen = new Set(all.flatMap((item) => (item.start ? keyOf({ ...item, start: null }) : [])));
  const isNew = (item: ReadItem): boolean => !seen.has(keyOf(item)) && Boolean(seen.add(keyOf(item)));
  const items = all.filter(isNew);

  const withPrep = items
    .filter(({ prep }) => prep.length > 0)
    .slice(0, MAX_MAYBES)
    .flatMap(({ source }) => source);
  const isWorthOffering = ({ anchor, timing, chance, repeats }: Judged): boolean =>
    anchor.phrase
      ? chance >= MAYBE_FROM || (anchor.when.day?.form === 'date' && timing.date >= survey.read.day && !repeats)
      : chance >= MAYBE_FROM && !withPrep.some((span) => overlaps(span, spanOfAnchor(anchor)));
  const maybes = judged
    .filter((one) => !one.isKept && one.anchor.role !== 'left out' && isWorthOffering(one))
    .sort((left, right) => right.chance - left.chance)
    .slice(0, MAX_MAYBES);
  return { items, maybes: (yield* flatMapInSteps(maybes, written)).filter(isNew) };
}
