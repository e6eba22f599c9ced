import { LIMITS } from '../../model/limits';
import type { Page } from '../../model/page';
import { newReadItem, type Reading, type ReadingContext, type ReadItem, type TextSpan } from '../../model/reading';
import { capitalised, oneLine, shorten } from '../../model/text';
import { daysBetween } from '../../time/day';
import { spanOfAnchor, spanOfRange, type Survey, textOf } from '../candidates/anchors';
import { withAddress } from '../candidates/place-phrases';
import { type PrepList, prepListsIn } from '../candidates/prep-lists';
import { giversTo, type Judged, type Phrase } from '../choices/candidate';
import { linkOptions, placeFinder, prepOptions, weighEvening, weighNature } from '../choices/choose-details';
import { groupsOf } from '../choices/lists';
import { settingFor } from '../choices/choose-joins';
import type { HalfDay, When } from '../dates/when';
import { chanceOf, type Option, rank } from '../learned/clues';
import type { Model } from '../learned/model';
import type { Setting } from '../slots/placing';
import { doubtsAbout, timingOf } from '../slots/timing';
import { doubtOfChoices, doubtOfPrint } from './doubts';
import { asJourney } from './journeys';
import { notesFor } from './notes';
import { withOwner } from './owners';
import { skippedDays } from './skipped-days';
import { joinedSpans } from './spans';
import { chatTitlesOf, runOn, titlesOf } from './titles';

const MAYBE_FROM = 0.03;
const SURE_OF_HALF = 1;
/** A maybe that is less likely than this is not worth the search for its place. */
const DETAILS_FROM = 0.1;
const MAX_MAYBES = 100;
/** A detail is left empty only where "none" is at least this likely. */
const NONE_FROM = 0.7;
const IS_A_TERM = /\b(?<!half[ -]|mid[ -]?|of )(?:term|semester|trimester)\b(?! (?:break|holiday|exam))/i;

function bestOf<Thing>(options: Option<Thing | null>[]): Thing | undefined {
  const ranked = rank(options);
  const isNone = ranked.some(({ value, chance }) => value === null && chance >= NONE_FROM);
  return isNone ? undefined : (ranked.find(({ value }) => value !== null)?.value ?? undefined);
}

function prepByItem(kept: Judged[], survey: Survey, model: Model): Map<Judged, PrepList[]> {
  const lists = new Map<Judged, PrepList[]>();
  const alike = groupsOf<Judged, object>(kept, (one) => one.titles[0]?.value ?? one);
  for (const list of kept.length > 0 ? prepListsIn(survey) : []) {
    const item = bestOf(prepOptions(list, kept, survey, model));
    const areItems = list.listed.length > 0 && kept.some(({ anchor }) => list.listed.includes(anchor.sentence.block));
    if (!item || areItems) continue;
    // The same thing on another day needs the same things.
    for (const one of alike.find((group) => group.includes(item)) ?? [])
      lists.set(one, [...(lists.get(one) ?? []), list]);
  }
  return lists;
}

function addressOf(link: Phrase | undefined): string | null {
  const address = link && textOf(link.sentence, link).replace(/^www\./i, 'https://$&');
  return address && address.length <= LIMITS.linkChars ? address : null;
}

/** What people type follows the stated rules for am and pm. In a message, the subject and the other times tell more. */
function likelierHalf(one: Judged, survey: Survey, model: Model): HalfDay | undefined {
  const clues = survey.genre !== 'typed' && !one.whens[0]?.start?.exact && weighEvening(one, survey, model);
  if (!clues || Math.abs(clues.score) < SURE_OF_HALF) return undefined;
  return clues.score > 0 ? 'pm' : 'am';
}

/** "26 & 27 August", with no time, is one span. */
function withAdjoiningDaysJoined(whens: When[], setting: Setting): When[] {
  if (whens.length < 2 || whens.some((when) => when.day?.form !== 'date' || (when.start ?? when.loose ?? when.lastDay)))
    return whens;
  const days = whens.map((when) => timingOf(when, setting).date);
  const adjoin = days.every((day, index) => daysBetween(days[0] ?? day, day) === index);
  return adjoin ? [{ ...whens[0], lastDay: whens.at(-1)?.day }] : whens;
}

/** A term is known by its first and last day, and does not fill those between. */
export function withTermEnds(item: ReadItem): ReadItem[] {
  const { title, span } = item;
  if (!span || !IS_A_TERM.test(title) || span.lastDay.slice(0, 7) === item.date.slice(0, 7)) return [item];
  const end = (date: string, verb: string): ReadItem => ({
    ...item,
    date,
    title: shorten(`${title} ${verb}`, LIMITS.titleChars),
    span: null,
    allDay: false,
  });
  return [end(item.date, 'starts'), end(span.lastDay, 'ends')];
}

const keyOf = ({ date, start, title }: ReadItem): string => `${date} ${start} ${title.toLowerCase()}`;

/** The last stage: writes down what was chosen, as items and maybes. */
export function itemsOf(
  judged: Judged[],
  survey: Survey,
  page: Page,
  context: ReadingContext,
  model: Model,
): Pick<Reading, 'items' | 'maybes'> {
  const kept = judged.filter(({ isKept }) => isKept).sort((left, right) => left.anchor.index - right.anchor.index);
  const placesFor = placeFinder(survey, model);
  const preps = prepByItem(kept, survey, model);
  const unclear = page.lines.flatMap((line) => line.unclear);

  function written(one: Judged, index: number): ReadItem[] {
    const { anchor, isKept } = one;
    const placeName = isKept || one.chance >= DETAILS_FROM ? bestOf(placesFor(one)) : undefined;
    const place = placeName && { ...placeName, ...withAddress(placeName.sentence.tokens, placeName) };
    const likeliest = one.titles[0]?.value;
    const named = likeliest && survey.genre === 'typed' ? runOn(likeliest, one, place) : likeliest;
    const [title, ...otherTitles] = survey.genre === 'chat' ? chatTitlesOf(one, survey) : titlesOf(one, named);
    const link = bestOf(linkOptions(one, survey, model));
    const prep = preps.get(one) ?? [];
    const isTask = chanceOf(weighNature('task', one, model)) >= 0.5;
    const takesTheDay =
      !isTask && !one.timing.start && !one.timing.timeWords && chanceOf(weighNature('allDay', one, model)) >= 0.5;
    const spans: TextSpan[] = [
      ...[anchor, ...giversTo(one)]
        .flatMap((date) => [date, ...date.takenIn])
        .filter(({ phrase }) => phrase ?? one.titles.length === 0)
        .map(spanOfAnchor),
      ...[named, place, link].flatMap((phrase) => (phrase ? spanOfRange(phrase.sentence, phrase) : [])),
      ...prep.flatMap((list) => list.spans),
    ];
    const details = {
      title,
      otherTitles,
      kind: isTask ? ('task' as const) : ('event' as const),
      place: place ? shorten(capitalised(oneLine(textOf(place.sentence, place))), LIMITS.placeChars) : null,
      link: addressOf(link),
      notes: isKept ? notesFor(kept, index, survey, title) : null,
      prep: [...new Set(prep.flatMap(({ tasks }) => tasks))],
      ...(survey.genre === 'minutes' && isTask && withOwner(one, title)),
      source: joinedSpans(spans, page.text),
    };
    const setting = settingFor({ ...one, half: likelierHalf(one, survey, model) }, title);
    const misread = unclear.length > 0 ? doubtOfPrint(one, unclear, page.text, context) : undefined;
    const unsure = isKept ? doubtOfChoices(one, survey, model) : undefined;
    const items = (isTask ? one.whens : withAdjoiningDaysJoined(one.whens, setting)).flatMap((when) => {
      const timing = timingOf(when, setting);
      const doubts = [...(misread ? [misread] : []), ...doubtsAbout(when, timing, setting)];
      const item = newReadItem({
        ...details,
        ...timing,
        allDay: timing.allDay || (takesTheDay && !timing.start),
        doubts: doubts.length === 0 && unsure ? [unsure] : doubts,
      });
      if (item.repeat) item.repeat.skipped = skippedDays(item, anchor, survey);
      return withTermEnds(asJourney(item, one, survey));
    });
    const coming = items.filter(({ date, span }) => (span?.lastDay ?? date) >= survey.read.day);
    return coming.length > 0 ? coming : items;
  }

  const isComing = ({ anchor, timing }: Judged): boolean =>
    anchor.when.day?.form === 'date' && timing.date >= survey.read.day;
  const all = kept.flatMap(written);
  const timed = new Set(all.flatMap((item) => (item.start ? keyOf({ ...item, start: null }) : [])));
  const items = all.filter((item) => !timed.has(keyOf(item)));
  const seen = new Set(timed);
  const isNew = (item: ReadItem): boolean => !seen.has(keyOf(item)) && Boolean(seen.add(keyOf(item)));
  const maybes = judged
    .filter((one) => !one.isKept && (one.chance >= MAYBE_FROM || (isComing(one) && !one.repeats)))
    .sort((left, right) => right.chance - left.chance)
    .slice(0, MAX_MAYBES)
    .flatMap(written);
  return { items: items.filter(isNew), maybes: maybes.filter(isNew) };
}
