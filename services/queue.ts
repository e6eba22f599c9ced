export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A failure rejects only its own task. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
