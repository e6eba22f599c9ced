import type { SheetPicture } from '@/core/cloud/parse';
import type { Page } from '@/core/model/page';
import type { PdfSheet } from '../pdf/survey';
import { Unreadable } from '../shared/unreadable';
import { Isolate, type Outcome } from './isolate';
import type { Jobs } from './worker';

const OCR_MEGABYTES = 800;
const PDF_MEGABYTES = 450;

/** An ordinary PDF takes under a second, and its pages still have to be read in the call's time. */
const PDF_MS = 6000;

/** Each PDF gets a new process, so nothing of one user's file is there when the next is opened. */
async function inPdfIsolate<Name extends keyof Jobs>(
  name: Name,
  input: Parameters<Jobs[Name]>,
  signal: AbortSignal,
): Promise<Outcome<Name>> {
  const isolate = new Isolate(PDF_MEGABYTES);
  const timer = setTimeout(() => isolate.stop(), PDF_MS);
  try {
    return await isolate.run(name, input, signal);
  } finally {
    clearTimeout(timer);
    isolate.stop();
  }
}

/** Reads files in bounded memory and time. A file that can't be read rejects as `Unreadable`. */
export class FileReader {
  /** Kept between calls, since it has the OCR's models loaded. */
  private idle: Promise<Isolate | undefined> | undefined;

  /** Loads the OCR ahead of a photo. */
  async warm(signal: AbortSignal): Promise<void> {
    const warming = this.take().then((isolate = new Isolate(OCR_MEGABYTES)) =>
      isolate.run('warm', [], signal).then(() => isolate),
    );
    this.keep(Promise.allSettled([warming]).then(([end]) => (end.status === 'fulfilled' ? end.value : undefined)));
    await warming;
  }

  /** What earlier files left in a used process must not count against this one, so it gets a second try in a new one. */
  async readPhoto(bytes: Uint8Array, signal: AbortSignal): Promise<Page> {
    const readIn = (isolate: Isolate): Promise<Page> =>
      isolate.run('readPhoto', [bytes], signal).finally(() => this.keep(Promise.resolve(isolate)));
    const used = await this.take();
    const page = used && (await readIn(used).catch(Unreadable.except('too-complex', undefined)));
    return page ?? readIn(new Isolate(OCR_MEGABYTES));
  }

  surveyPdf(bytes: Uint8Array, signal: AbortSignal): Promise<PdfSheet[]> {
    return inPdfIsolate('surveyPdf', [bytes], signal);
  }

  /** What the OCR finds on each of the sheets: null where nothing is legible. */
  async readScans(bytes: Uint8Array, sheets: number[], signal: AbortSignal): Promise<(Page | null)[]> {
    const pages = [];
    for (const { data } of await inPdfIsolate('drawPdf', [bytes, sheets, 'ocr'], signal)) {
      pages.push(await this.readPhoto(data, signal).catch(Unreadable.except('unreadable', null)));
    }
    return pages;
  }

  async drawSheets(bytes: Uint8Array, sheets: number[], signal: AbortSignal): Promise<SheetPicture[]> {
    const drawn = await inPdfIsolate('drawPdf', [bytes, sheets, 'view'], signal);
    return drawn.map(({ data, ...picture }) => ({ ...picture, base64: Buffer.from(data).toString('base64') }));
  }

  private async take(): Promise<Isolate | undefined> {
    const { idle } = this;
    this.idle = undefined;
    const isolate = await idle;
    return isolate?.isAlive ? isolate : undefined;
  }

  private keep(isolate: Promise<Isolate | undefined>): void {
    void this.idle?.then((spare) => spare?.stop());
    this.idle = isolate;
  }
}
