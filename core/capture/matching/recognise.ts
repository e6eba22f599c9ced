import { groupBy } from '../../model/collections';
import type { Item } from '../../model/records';
import { periodOf } from '../../schedule/period';
import { nearestOccurrence } from '../../series/nearest-occurrence';
import { historyOf } from '../history';
import { type Slot, slotOf } from '../read-item';
import { type ReceiptLine, receiptOf } from '../receipt';
import type { Surroundings } from '../surroundings';
import type { Statement } from './statements';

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

function outcomeOf(line: ReceiptLine, surroundings: Surroundings): Known[] {
  const { plan, diary, today } = surroundings;
  const item = nearestOccurrence(plan, line.itemId, today);
  if (line.did === 'remove')
    return !item && line.was.date >= today ? [{ where: 'removed', title: line.title, ...line.was }] : [];
  if (!item || item.status === 'proposal' || isOver(item, surroundings)) return [];
  return [{ where: 'plan', title: item.title, ...slotOf(item, diary.zone) }];
}

/** Knows words that a capture in the history acted on, whatever has been done to their item since. */
export function recogniser(surroundings: Surroundings): (statement: Statement) => Known | undefined {
  const standing = historyOf(surroundings.plan, surroundings.now).filter(({ status }) => status === 'succeeded');
  const lines = groupBy(
    standing.flatMap((capture) => receiptOf(capture).lines),
    ({ key }) => key,
  );
  return ({ key }) => lines.get(key)?.flatMap((line) => outcomeOf(line, surroundings))[0];
}
