export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]): number => sum(values) / Math.max(1, values.length);

export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0;
}

export const median = (values: number[]): number => quantile(values, 0.5);

/** The first of the things with the highest score. */
export function best<Thing>(things: Thing[], score: (thing: Thing) => number): Thing | undefined {
  const scores = things.map(score);
  return things[scores.indexOf(scores.reduce((a, b) => Math.max(a, b), -Infinity))];
}

/** The typical distance from each value to the next. */
export function usualStep(values: number[]): number {
  return median(values.slice(1).map((value, index) => value - (values[index] ?? value)));
}
