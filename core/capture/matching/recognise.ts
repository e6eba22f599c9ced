import { groupBy } from '../../model/collections';
import { editsOf } from '../../model/edits';
import type { Item } from '../../model/records';
import { periodOf } from '../../schedule/period';
import { nearestOccurrence } from '../../series/nearest-occurrence';
import { historyOf } from '../history';
import { type Slot, slotOf } from '../read-item';
import { type ReceiptLine, receiptOf, type Step } from '../receipt';
import type { Surroundings } from '../surroundings';

/** What a row would only do again. */
export interface Known extends Slot {
  where: 'plan' | 'calendar' | 'text' | 'removed';
  title: string;
}

/** After that, the same words are a new request: "Buy milk" comes round again. */
function isOver(item: Item, { now, today }: Surroundings): boolean {
  if (item.status === 'done') return true;
  const period = periodOf(item);
  return item.kind === 'event' && (period ? period.end <= now : (item.span?.lastDay ?? item.date) < today);
}

function outcomeOf(line: ReceiptLine, isOfFile: boolean, surroundings: Surroundings): Known[] {
  const { plan, diary, today } = surroundings;
  const item = nearestOccurrence(plan, line.itemId, today);
  if (line.did === 'remove')
    return !item && line.was.date >= today ? [{ where: 'removed', title: line.title, ...line.was }] : [];
  if (!item || item.status === 'proposal' || (!isOfFile && isOver(item, surroundings))) return [];
  return [{ where: 'plan', title: item.title, ...slotOf(item, diary.zone) }];
}

function standingLines({ plan, now }: Surroundings): ReceiptLine[] {
  return historyOf(plan, now).flatMap((capture) => (capture.status === 'succeeded' ? receiptOf(capture).lines : []));
}

/** Whether an item's notes are just what its calendar file last gave. Any others may hold the user's own words. */
export function hasNotesOfItsFile(item: Item, surroundings: Surroundings): boolean {
  const replacedThem = ({ id, record, shown }: Step): boolean =>
    id === item.id && record?.notes === item.notes && !(shown?.notes && item.notes?.startsWith(String(shown.notes)));
  const wereReplaced = (): boolean =>
    standingLines(surroundings).some((line) => line.did === 'update' && line.steps.some(replacedThem));
  return item.uid !== null && (!editsOf(item).stamps.notes || wereReplaced());
}

/** Knows words that a capture in the history acted on, whatever has been done to their item since. */
export class History {
  private readonly lines: Map<string, ReceiptLine[]>;

  constructor(private readonly surroundings: Surroundings) {
    this.lines = groupBy(standingLines(surroundings), ({ key }) => key);
  }

  recognise(key: string, isOfFile = false): Known | undefined {
    return this.lines.get(key)?.flatMap((line) => outcomeOf(line, isOfFile, this.surroundings))[0];
  }

  startingWith(prefix: string): [key: string, Known][] {
    return [...this.lines.keys()].flatMap((key) => {
      const known = key.startsWith(prefix) && this.recognise(key);
      return known ? [[key, known]] : [];
    });
  }
}
