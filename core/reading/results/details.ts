import { meetingLinkIn } from '../../links/meetings';
import { groupBy } from '../../model/collections';
import { LIMITS } from '../../model/limits';
import type { ReadItem, TextSpan } from '../../model/reading';
import { capitalised, oneLine, shorten } from '../../model/text';
import { spanOfRange, type Survey, textOf } from '../candidates/anchors';
import { type PrepList, prepListsIn } from '../candidates/prep-lists';
import type { Judged, Phrase } from '../choices/candidate';
import { linkOptions, placeFinder, prepOptions } from '../choices/choose-details';
import { isDeadline } from '../choices/choose-title';
import { type Option, rank } from '../learned/clues';
import type { Model } from '../learned/model';
import { cached } from '../text/memo';
import { labelledPlaces, placeEvidence, wholePlace } from './places';

/** A detail is easier to clear than to type, so it is given from a low chance. */
const GIVEN_FROM = { place: 0.17, link: 0.2, prep: 0.3 };
/** A maybe that is less likely than this is not worth the search for its place. */
const PLACE_FROM = 0.1;

export interface Details extends Pick<ReadItem, 'place' | 'link' | 'prep'> {
  placePhrase: Phrase | undefined;
  spans: TextSpan[];
}

function bestOf<Thing>(options: Option<Thing | null>[], least: number): Thing | undefined {
  return rank(options).find(({ value, chance }) => value !== null && chance >= least)?.value ?? undefined;
}

function prepByItem(kept: Judged[], survey: Survey, model: Model): Map<Judged, PrepList[]> {
  const lists = new Map<Judged, PrepList[]>();
  const alike = groupBy(kept, (one) => one.titles[0]?.value ?? one);
  for (const list of kept.length > 0 ? prepListsIn(survey) : []) {
    const item = bestOf(prepOptions(list, kept, survey, model), GIVEN_FROM.prep);
    const areItems = list.listed.length > 0 && kept.some(({ anchor }) => list.listed.includes(anchor.sentence.block));
    const title = item?.titles[0]?.value;
    const isItsTitle = title?.sentence === list.sentence && title.from <= list.at + 1 && list.at < title.to;
    if (!item || areItems || isItsTitle) continue;
    // The same thing on another day needs the same things.
    for (const one of alike.get(title ?? item) ?? []) lists.set(one, [...(lists.get(one) ?? []), list]);
  }
  return lists;
}

function addressOf(link: string | undefined): string | null {
  const address = link?.replace(/^(?!https?:)/i, 'https://');
  return address && address.length <= LIMITS.linkChars ? address : null;
}

/** Returns a function that finds a thing's place, link and prep. `kept` is in text order. */
export function detailFinder(kept: Judged[], survey: Survey, model: Model): (one: Judged) => Details {
  const placesFor = placeFinder(survey, model);
  const preps = prepByItem(kept, survey, model);
  const keptIn = groupBy(kept, ({ anchor }) => anchor.sentence);
  const [venue, otherVenue] = labelledPlaces(survey);
  const evidenceOf = cached(placeEvidence);
  const timed = kept.filter(({ timing, anchor }) => (timing.start ?? kept.length === 1) && !isDeadline(anchor));
  const joiningLink = survey.sentences
    .map(({ wording }) => wording.hasLink && meetingLinkIn(wording.text))
    .find(Boolean);

  return (one) => {
    // What stands in another thing's clause is that thing's.
    const isFree = ({ value }: Option<Phrase | null>): boolean =>
      !value ||
      !keptIn
        .get(value.sentence)
        ?.some(
          ({ anchor: { clause }, titles }) =>
            clause !== one.anchor.clause &&
            clause.from <= value.from &&
            value.from < clause.to &&
            titles[0]?.value !== one.titles[0]?.value,
        );
    // What the text gives once, such as its venue, is its only event's.
    const isTheEvent = timed.includes(one) && timed.every(({ titles }) => titles[0]?.value === one.titles[0]?.value);
    const places = one.isKept || one.chance >= PLACE_FROM ? placesFor(one).filter(isFree) : [];
    for (const { value, clues } of places) if (value) clues.assume(evidenceOf(value));
    const chosen = bestOf(places, GIVEN_FROM.place);
    const name =
      (isTheEvent && !otherVenue ? venue : undefined) ??
      chosen ??
      (one.anchor.role === 'stay' ? one.titles[0]?.value : undefined);
    const place = name ? wholePlace(name, one, survey) : [];
    const link = bestOf(
      linkOptions(one, survey, model).filter(
        (option) => isFree(option) || (survey.genre !== 'typed' && option.value?.sentence !== one.anchor.sentence),
      ),
      GIVEN_FROM.link,
    );
    const prep = preps.get(one) ?? [];
    return {
      place:
        shorten(capitalised(oneLine(place.map((part) => textOf(part.sentence, part)).join(', '))), LIMITS.placeChars) ||
        null,
      link: addressOf((isTheEvent && one.timing.start && joiningLink) || (link && textOf(link.sentence, link))),
      prep: [...new Set(prep.flatMap(({ tasks }) => tasks))],
      placePhrase: place[0],
      spans: [
        ...[...place, link].flatMap((phrase) => (phrase ? spanOfRange(phrase.sentence, phrase) : [])),
        ...prep.flatMap(({ spans }) => spans),
      ],
    };
  };
}
