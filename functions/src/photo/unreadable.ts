import type { SourceFailure } from '@/core/cloud/parse';

/** The file itself can't be read, so another try can't help. */
export class Unreadable extends Error {
  constructor(
    readonly reason: SourceFailure,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}
