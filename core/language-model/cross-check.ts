import type { Reading, ReadItem, TextSpan } from '../model/reading';
import { touchesAny } from '../model/spans';

const touches = (spans: TextSpan[], item: ReadItem): boolean => spans.some((span) => touchesAny(item.source, span));

const agree = (left: ReadItem, right: ReadItem): boolean =>
  left.date === right.date && left.start === right.start && touches(left.source, right);

/** Where the rules put the same words at another time, the item is marked. What the model skipped stays in sight. */
export function crossCheck(byModel: ReadItem[], byRules: Reading): Reading {
  const unclaimed = new Set(byRules.items.filter((ruled) => !byModel.some((item) => agree(item, ruled))));
  const items = byModel.map((item): ReadItem => {
    const twin = byRules.items.find((ruled) => agree(item, ruled));
    if (twin) {
      const prep = item.prep.length > 0 ? item.prep : twin.prep;
      return {
        ...twin,
        title: item.title,
        source: item.source,
        durationMin: item.durationMin ?? twin.durationMin,
        prep,
      };
    }
    const rival = [...unclaimed].find((ruled) => touches(item.source, ruled));
    if (!rival) return item;
    unclaimed.delete(rival);
    const other = { date: rival.date, start: rival.start };
    return { ...item, doubts: [...item.doubts, { kind: 'two-readings', reason: 'This can be read two ways.', other }] };
  });

  const skipped = [
    ...byRules.leftovers.filter((span) => !items.some((item) => touches([span], item))),
    ...[...unclaimed].flatMap(({ source }) => source),
  ];
  const leftovers = [...new Map(skipped.map((span) => [span.start, span])).values()];
  return { ...byRules, items, leftovers: leftovers.sort((left, right) => left.start - right.start) };
}
