export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A failure rejects only its own task. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}

/** Lets taps and drawing through during a long job. */
export async function forEachWithPauses<T>(
  values: readonly T[],
  step: (value: T) => unknown,
  stepsBetweenPauses = 16,
): Promise<void> {
  for (const [index, value] of values.entries()) {
    await step(value);
    if ((index + 1) % stepsBetweenPauses === 0) await new Promise((resume) => setTimeout(resume, 0));
  }
}
