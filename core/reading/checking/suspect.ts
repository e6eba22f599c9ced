import type { Doubt, ReadItem } from '../../model/reading';
import type { Note } from '../gathering/notes';
import type { Mention, When } from '../mentions/when';
import { type DoubtKind, doubtOf } from '../resolving/doubts';
import type { Placed } from '../resolving/items';
import { placeWith } from '../resolving/slots';

/** A placed thing in its surroundings, ready to be checked. */
export interface Suspect extends Placed {
  /** Its first item, and the time that gave it. */
  item: ReadItem;
  when: When;
  /** The notes around its first that are not its own, nearest first. */
  above: Note[];
  below: Note[];
  /** The things next to it. */
  neighbours: Placed[];
  ownerOf(note: Note): Placed | undefined;
  /** The days and times that a note states. */
  mentionsIn(note: Note): Mention[];
}

export type Check = (suspect: Suspect) => Doubt | undefined;

/** A doubt that offers the item with part of its time changed, unless that would change nothing. */
export function offer(kind: DoubtKind, change: When, { when, item, setting }: Suspect): Doubt | undefined {
  const other = placeWith(change, when, item, setting);
  return other && doubtOf(kind, other);
}

/** A doubt that offers the slot of another thing. */
export function offerSlotOf(kind: DoubtKind, { items: [other] }: Placed, { item }: Suspect): Doubt | undefined {
  if (!other || (other.date === item.date && other.start === item.start)) return undefined;
  return doubtOf(kind, { date: other.date, start: other.start });
}
