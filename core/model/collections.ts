/** Hermes has no `Map.groupBy`. */
export function groupBy<T, K>(values: Iterable<T>, keyOf: (value: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function chunksOf<T>(values: readonly T[], size: number): T[][] {
  const length = Math.ceil(values.length / size);
  return Array.from({ length }, (_, chunk) => values.slice(chunk * size, (chunk + 1) * size));
}

export function take<T>(values: Iterable<T>, count: number): T[] {
  const taken: T[] = [];
  for (const value of values) if (taken.push(value) >= count) break;
  return taken;
}

/** Two ascending sequences as one, with each value once. It reads no further into either than it must. */
export function* mergeSorted(left: Iterable<string>, right: Iterable<string>): Iterable<string> {
  const others = right[Symbol.iterator]();
  let other = others.next();
  for (const value of left) {
    for (; !other.done && other.value <= value; other = others.next()) if (other.value < value) yield other.value;
    yield value;
  }
  for (; !other.done; other = others.next()) yield other.value;
}

export function memoise<K, V>(workOut: (key: K) => V): (key: K) => V {
  const known = new Map<K, V>();
  return (key) => {
    if (!known.has(key)) known.set(key, workOut(key));
    return known.get(key) as V;
  };
}

/** Of those with one key, the first. */
export function uniqueBy<T>(values: Iterable<T>, keyOf: (value: T) => unknown): T[] {
  return [...groupBy(values, keyOf).values()].flatMap((group) => group.slice(0, 1));
}
