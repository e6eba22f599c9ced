import { groupBy } from '../../model/collections';
import type { Item } from '../../model/records';
import { mondayOf } from '../../time/day';
import type { Surroundings } from '../surroundings';
import type { Match } from './match';
import { nameWordsOf, shareIn } from './names';
import { type Planned, PlannedThings } from './planned';

/** Everything that a row can be pointed at, likeliest first. Of a series, that is the occurrence that it would mean. */
export function possibleTargets(match: Match, text: string, surroundings: Surroundings): Item[] {
  const day = match.change?.was.date ?? match.item.date;
  const meant = (days: Planned[]): Planned[] | Planned =>
    days.find(({ date }) => date === day) ??
    days.find(({ date }) => mondayOf(date) === mondayOf(day)) ??
    days.slice(0, 1);
  const namings = [match.item.title, match.words, text].map(nameWordsOf);
  const coming = new PlannedThings(surroundings).called(() => true);
  const others = [...groupBy(coming, ({ id }) => id).values()]
    .flatMap(meant)
    .map(({ item, name }) => ({ item, score: namings.reduce((sum, words) => sum + shareIn(name, words), 0) }))
    .sort((left, right) => right.score - left.score)
    .flatMap(({ item }) => item ?? []);
  return [
    ...new Map([...match.targets.slice(0, 1), ...match.choices, ...others].map((item) => [item.id, item])).values(),
  ];
}
