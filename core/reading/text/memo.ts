/** A costly value that is made when it is first asked for. */
export function lazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

/** A pure function, made to keep its recent results. */
export function remembering<Value, Key = string>(compute: (key: Key) => Value, capacity = 2000): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= capacity) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}

/** A function that works out each result once, for as long as it is itself kept. */
export function cached<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return remembering(compute, Infinity);
}
