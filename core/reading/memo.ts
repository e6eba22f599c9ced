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
