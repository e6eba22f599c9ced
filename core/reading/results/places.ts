import { type Survey, textOf } from '../candidates/anchors';
import { placePhrases, withAddress } from '../candidates/place-phrases';
import type { Judged, Phrase } from '../choices/candidate';
import type { Block } from '../page/outline';
import { casedPattern, pattern } from '../text/patterns';
import { STREET } from '../words/look-alikes';

const PLACE_LABEL = pattern`^(?:where|place|(?:\w+ )?(?:location|venue)|(?:meeting|starting|start) (?:point|place))$`;
const STREET_ADDRESS = casedPattern`^\d{1,5}\w? (?:[\w'.]+ ){1,4}${STREET}\b`;

const VAGUE = pattern`^(?:usual|old|same|normal)\b(?: (?:room|place|location|venue|spot))?$`;
const ROOM_CODE = /^[A-Z][a-zA-Z]?[A-Z]{1,2}[- ]?(?!20\d\d)\d{3,4}$/;

const placeOpening = ({ sentences: [sentence], label }: Block): Phrase | undefined => {
  const first = sentence?.tokens[0] === label[0] ? label.length : 0;
  const range = sentence && placePhrases(sentence.wording).find(({ from }) => from >= first);
  return range && range.from <= first + 2 ? { sentence, ...range } : undefined;
};

/** In log-odds: "the usual room" says nothing, and "GOL-2455" is a room. */
export function placeEvidence(place: Phrase): number {
  const text = textOf(place.sentence, place);
  return VAGUE.test(text) ? -4 : 2 * Number(ROOM_CODE.test(text) && place.sentence.block.shape !== 'field');
}

/** The fields, such as "Venue: the Old Kiln", that name a place. */
export const labelledPlaces = ({ blocks }: Survey): Phrase[] =>
  blocks.flatMap((block) =>
    !block.isSignature && PLACE_LABEL.test(block.label.map(({ word }) => word.text).join(' '))
      ? (placeOpening(block) ?? [])
      : [],
  );

/** A place with the rest of its address, and with its name where that is on the line above. */
export function wholePlace(place: Phrase, { titles: [title] }: Judged, { blocks }: Survey): Phrase[] {
  const { sentence } = place;
  const above = blocks[sentence.block.index - 1];
  const isNamedAbove =
    above?.shape === 'name' &&
    above.paragraph === sentence.block.paragraph &&
    above !== title?.value.sentence.block &&
    place.from === 0 &&
    STREET_ADDRESS.test(textOf(sentence, place));
  return [isNamedAbove ? placeOpening(above) : undefined, place].flatMap((part) =>
    part ? { ...part, ...withAddress(part.sentence.tokens, part) } : [],
  );
}
