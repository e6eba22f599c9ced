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
import { onlyVenueOf, placeEvidence, wholePlace } from './places';

/** A detail is easier to clear than to type, so it is given from a low chance. */
const GIVEN_FROM = { place: 0.17, link: 0.2, prep: 0.3 };
/** A maybe that is less likely than this is not worth the search for its place. */
const PLACE_FROM = 0.1;
const CONVERTS_TIMES = /timeanddate|worldclock|worldtime|time-?zone|savvytime|time\.is\b/i;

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

const wordsOf = (phrase: Phrase): string => textOf(phrase.sentence, phrase);

function addressOf(link: string | undefined): string | null {
  const address = link?.replace(/^(?!https?:)/i, 'https://');
  return address && address.length <= LIMITS.linkChars ? address : null;
}

/** Returns a function that finds a thing's place, link and prep. `kept` is in text order. */
export function detailFinder(kept: Judged[], survey: Survey, model: Model): (one: Judged) => Details {
  const [placesFor, preps] = [placeFinder(survey, model), prepByItem(kept, survey, model)];
  const keptIn = groupBy(kept, ({ anchor }) => anchor.sentence);
  const timed = kept.filter(({ timing, anchor }) => (timing.start ?? kept.length === 1) && !isDeadline(anchor));
  const linked = survey.sentences.filter(({ wording }) => wording.hasLink);
  const [venue, call] = [onlyVenueOf(survey), meetingLinkIn(linked.map(({ wording }) => wording.text).join(' '))];

  return (one) => {
    const { anchor, timing, titles } = one;
    const isAnother = (other: Judged): boolean => other.titles[0]?.value !== titles[0]?.value;
    // What stands in another thing's clause is that thing's.
    const isFree = ({ value }: Option<Phrase | null>): boolean => {
      if (!value) return true;
      const clauses = (keptIn.get(value.sentence) ?? []).filter(isAnother).map((other) => other.anchor.clause);
      return !clauses.some((own) => own !== anchor.clause && own.from <= value.from && value.from < own.to);
    };
    const isInItsPanel = ({ value }: Option<Phrase | null>): boolean =>
      !value || [undefined, survey.panels.get(anchor.sentence.block)].includes(survey.panels.get(value.sentence.block));
    const places = one.isKept || one.chance >= PLACE_FROM ? placesFor(one).filter(isFree).filter(isInItsPanel) : [];
    for (const { value, clues } of places) if (value) clues.assume(placeEvidence(value));
    const chosen = bestOf(places, GIVEN_FROM.place) ?? (anchor.role === 'stay' ? titles[0]?.value : undefined);
    // What the text gives once, such as its venue, is its only event's.
    const isTheEvent = timed.includes(one) && !timed.some(isAnother);
    const name = venue && isTheEvent && (kept.length === 1 || chosen?.sentence !== anchor.sentence) ? venue : chosen;
    const place = name ? wholePlace(name, one, survey) : [];
    const isShared = ({ value }: Option<Phrase | null>): boolean =>
      survey.genre !== 'typed' && value?.sentence !== anchor.sentence;
    const links = linkOptions(one, survey, model).filter(
      (option) => (isFree(option) || isShared(option)) && !(option.value && CONVERTS_TIMES.test(wordsOf(option.value))),
    );
    const [link, prep] = [bestOf(links, GIVEN_FROM.link), preps.get(one) ?? []];
    const phrases = link ? [...place, link] : place;
    return {
      place: shorten(capitalised(oneLine(place.map(wordsOf).join(', '))), LIMITS.placeChars) || null,
      link: addressOf((isTheEvent && timing.start && call) || (link && wordsOf(link))),
      prep: [...new Set(prep.flatMap(({ tasks }) => tasks))],
      placePhrase: place[0],
      spans: [...phrases.map((phrase) => spanOfRange(phrase.sentence, phrase)), ...prep.flatMap(({ spans }) => spans)],
    };
  };
}
