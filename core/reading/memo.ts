/** Remembers what was worked out for each sentence for as long as it stays in the text: two readings' worth at most. */
export class Memo<Value> {
  private known = new Map<string, Value>();
  private locale = '';

  /** Returns `compute`, made to reuse the results of the last reading. */
  startReading(locale: string, compute: (sentence: string) => Value): (sentence: string) => Value {
    const previous = locale === this.locale ? this.known : undefined;
    const current = new Map<string, Value>();
    this.known = current;
    this.locale = locale;
    return (sentence) => {
      const value = current.get(sentence) ?? previous?.get(sentence) ?? compute(sentence);
      current.set(sentence, value);
      return value;
    };
  }
}

/** A costly value that is made when it is first asked for. */
export function lazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

const MAX_REMEMBERED = 2000;

/** A pure function of a short text, made to keep its recent results. */
export function remembering<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      known.set(text, (value = compute(text)));
    }
    return value;
  };
}
