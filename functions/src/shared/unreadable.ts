import type { SourceFailure } from '@/core/cloud/parse';

/** What was sent can't be read, so another try can't help. */
export class Unreadable extends Error {
  constructor(
    readonly reason: SourceFailure,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }

  /** For `.catch`: gives `fallback` in place of this one refusal. */
  static except<Value>(reason: SourceFailure, fallback: Value): (error: unknown) => Value {
    return (error) => {
      if (error instanceof Unreadable && error.reason === reason) return fallback;
      throw error;
    };
  }
}
