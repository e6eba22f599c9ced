/** Long work that yields wherever it can be paused, since a phone has one thread for it and for the user's keys. */
export type Steps<Result> = Generator<void, Result, void>;

export function atOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function* flatMapInSteps<From, To>(
  values: readonly From[],
  each: (value: From, index: number) => To | To[],
): Steps<To[]> {
  const results: (To | To[])[] = [];
  for (const value of values) {
    results.push(each(value, results.length));
    yield;
  }
  return results.flat() as To[];
}
