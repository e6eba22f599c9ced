// Two threads that each read whole lines are half as fast again as two that share each line.
import { once } from 'node:events';
import { parentPort, type Worker } from 'node:worker_threads';
import { loadRecogniser, type Models, type Recognise } from './models';
import { type PageViews, type ReadLine, readLine } from './read-line';
import type { Strip } from './strip';

export type Ocr = Models & { helper: Worker };

interface Work {
  views: PageViews;
  strips: Strip[];
  /** How many strips the two threads have taken between them. */
  taken: Int32Array;
}

async function readShare(recognise: Recognise, { views, strips, taken }: Work): Promise<ReadLine[]> {
  const lines: ReadLine[] = [];
  for (let strip; (strip = strips[Atomics.add(taken, 0, 1)]);) lines.push(...(await readLine(recognise, views, strip)));
  return lines;
}

export async function readLines({ recognise, helper }: Ocr, views: PageViews, strips: Strip[]): Promise<ReadLine[]> {
  const work: Work = { views, strips, taken: new Int32Array(new SharedArrayBuffer(4)) };
  helper.postMessage(work);
  const [mine, [theirs]] = await Promise.all([readShare(recognise, work), once(helper, 'message')]);
  return [...mine, ...(theirs as ReadLine[])].sort((a, b) => a.y - b.y || a.x - b.x);
}

/** The helper thread's life. Its first message says that it is ready. */
export async function helpToRead(): Promise<void> {
  if (!parentPort) return;
  const recognise = await loadRecogniser();
  parentPort.postMessage('ready');
  parentPort.on('message', async (work: Work) => {
    parentPort?.postMessage(await readShare(recognise, work));
    setImmediate(() => globalThis.gc?.());
  });
}
