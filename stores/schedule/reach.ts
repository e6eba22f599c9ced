import { originalDayOf } from '@/core/model/occurrence-ids';
import type { Item } from '@/core/model/records';
import type { Reach } from '@/core/series/edit-item';
import { ask, type Question } from '../question-store';

const ANSWERS: Record<Reach, string> = { one: 'This one', following: 'This and following', all: 'All' };

/**
 * Asks how much of its series a change to an occurrence is for. Null if the user cancels.
 * Any other item is just one, and a proposed series changes whole, so neither brings a question.
 */
export async function askReach(
  item: Item,
  question: Pick<Question<string>, 'title' | 'lines'>,
  reaches: readonly Reach[] = ['one', 'following', 'all'],
): Promise<Reach | null> {
  if (originalDayOf(item.id) === null) return 'one';
  if (item.status === 'proposal') return 'all';
  if (reaches.length === 1) return reaches[0] ?? null;
  const answers = [...reaches.map((reach) => ANSWERS[reach]), 'Cancel'];
  const answer = await ask({ ...question, message: 'It repeats. Which do you mean?', answers });
  return reaches.find((reach) => ANSWERS[reach] === answer) ?? null;
}
