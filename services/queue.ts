import type { Steps } from '@/core/model/steps';

/** About a frame. */
const SLICE_MS = 16;

const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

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
    if ((index + 1) % stepsBetweenPauses === 0) await pause();
  }
}

/** Lets keys and taps through between slices of some work. It rejects at the first pause after the work is unwanted. */
export async function inSlices<Result>(steps: Steps<Result>, isWanted = () => true): Promise<Result> {
  let sliceEnd = Date.now() + SLICE_MS;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (Date.now() < sliceEnd) continue;
    await pause();
    if (!isWanted()) throw new Error('The work was dropped.');
    sliceEnd = Date.now() + SLICE_MS;
  }
}
