import { EMPTY_READING, type Reading, type TextSpan } from '../../model/reading';
import { shifted } from '../../model/spans';

export function joinReadings(readings: readonly Reading[]): Reading {
  if (readings.length <= 1) return readings[0] ?? EMPTY_READING;
  const all = <K extends keyof Reading>(part: K): Reading[K][number][] =>
    readings.flatMap<Reading[K][number]>((reading) => reading[part]);
  return {
    items: all('items'),
    maybes: all('maybes'),
    changes: all('changes'),
    remarks: all('remarks'),
    questions: all('questions'),
    times: all('times').sort((left, right) => left.words.start - right.words.start),
    leftovers: all('leftovers').sort((left, right) => left.start - right.start),
  };
}

/** The reading of a text that starts `by` characters into another. */
export function shiftedReading(reading: Reading, by: number): Reading {
  const moved = <T extends { source: TextSpan[] }>(entry: T): T => ({
    ...entry,
    source: entry.source.map((span) => shifted(span, by)),
  });
  return {
    items: reading.items.map(moved),
    maybes: reading.maybes.map(moved),
    changes: reading.changes.map(moved),
    remarks: reading.remarks.map(moved),
    questions: reading.questions.map(moved),
    times: reading.times.map((time) => ({ ...time, words: shifted(time.words, by) })),
    leftovers: reading.leftovers.map((span) => shifted(span, by)),
  };
}

/** Only what came from the wanted words. */
export function partOfReading(reading: Reading, isWanted: (source: TextSpan[]) => boolean): Reading {
  const hasWantedSource = ({ source }: { source: TextSpan[] }): boolean => isWanted(source);
  return {
    items: reading.items.filter(hasWantedSource),
    maybes: reading.maybes.filter(hasWantedSource),
    changes: reading.changes.filter(hasWantedSource),
    remarks: reading.remarks.filter(hasWantedSource),
    questions: reading.questions.filter(hasWantedSource),
    times: reading.times.filter(({ words }) => isWanted([words])),
    leftovers: reading.leftovers.filter((span) => isWanted([span])),
  };
}
