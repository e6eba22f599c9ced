import { type Survey, textOf } from '../candidates/anchors';
import { placePhrases, withAddress } from '../candidates/place-phrases';
import type { Judged, Phrase } from '../choices/candidate';
import { type Block, openingText } from '../page/outline';
import { casedPattern, pattern } from '../text/patterns';
import { STREET } from '../words/look-alikes';
import { PLACE_WORDS } from '../words/places';

const PLACE_LABEL = pattern`^(?:where|place|(?:\w+ )?(?:location|venue)|(?:meeting|starting|start) (?:point|place))$`;
const STREET_ADDRESS = casedPattern`^\d{1,5}\w? (?:[\w'.]+ ){1,4}${STREET}\b`;

const VAGUE = pattern`^(?:usual|old|same|normal)\b(?: (?:room|place|location|venue|spot))?$`;
const ROOM_CODE = /^[A-Z][a-zA-Z]?[A-Z]{1,2}[- ]?(?!20\d\d)\d{3,4}$/;

const placeOpening = ({ sentences: [sentence], label }: Block): Phrase | undefined => {
  const first = sentence?.tokens[0] === label[0] ? label.length : 0;
  const range = sentence && placePhrases(sentence.wording).find(({ from }) => from >= first);
  return range && range.from <= first + 2 ? { sentence, ...range } : undefined;
};

/** The cell that a phrase is in, where a table's heading said that it is the place. */
function cellOf({ sentence, from }: Phrase): Phrase | undefined {
  const { tokens } = sentence;
  const start = tokens.findLastIndex(({ word }, at) => at < from && word.text === '\t') + 1;
  if (start === 0 || tokens[start]?.word.text !== '@') return undefined;
  const end = tokens.findIndex(({ word }, at) => at > from && word.text === '\t');
  return { sentence, from: start + 1, to: end < 0 ? tokens.length : end };
}

/** In log-odds: "the usual room" says nothing, and "GOL-2455" is a room. */
export function placeEvidence(place: Phrase): number {
  const text = textOf(place.sentence, place);
  if (cellOf(place)) return 6;
  return VAGUE.test(text) ? -4 : 2 * Number(ROOM_CODE.test(text) && place.sentence.block.shape !== 'field');
}

/** The place in a field such as "Venue: the Old Kiln", where a text has just one. */
export function onlyVenueOf({ blocks }: Survey): Phrase | undefined {
  const fields = blocks.filter(({ label }) => PLACE_LABEL.test(label.map(({ word }) => word.text).join(' ')));
  const [venue, other] = fields.flatMap((block) => (!block.isSignature && placeOpening(block)) || []);
  return other ? undefined : venue;
}

/** A place with the rest of its address or cell, and with its name where that is on the line above. */
export function wholePlace(place: Phrase, { titles: [title] }: Judged, { blocks }: Survey): Phrase[] {
  const [cell, { block }] = [cellOf(place), place.sentence];
  if (cell) return [cell];
  // Of the title "Hotel Aurora booking", only the words before the occasion are the place.
  const occasion = place.sentence.tokens.findIndex(
    ({ word }, at) => at > place.from && word.isEvent && !PLACE_WORDS.has(word.text),
  );
  const opensTheTitle = title?.value.sentence === place.sentence && title.value.from === place.from;
  if (opensTheTitle && occasion > 0 && occasion < place.to)
    return occasion - place.from > 1 ? [{ ...place, to: occasion }] : [];
  const above = blocks[block.index - 1];
  const isAName =
    above?.shape === 'name' && above.paragraph === block.paragraph && above !== title?.value.sentence.block;
  const name = isAName && place.from === 0 && STREET_ADDRESS.test(openingText(block)) && placeOpening(above);
  return (name ? [name, place] : [place]).map((part) => ({ ...part, ...withAddress(part.sentence.tokens, part) }));
}
