import type { SheetPicture } from '@/core/cloud/parse';
import type { Page } from '@/core/model/page';
import type { PdfSheet } from '../pdf/survey';
import { Unreadable } from '../shared/unreadable';
import { Isolate, type Outcome } from './isolate';
import type { Jobs } from './worker';

/**
 * Reads files in bounded memory, with one isolate alive for a call. A file that can't be read rejects as
 * `Unreadable`.
 */
export class FileReader {
  /** Kept between calls, since it has the OCR's models loaded. */
  private idle: Promise<Isolate | undefined> | undefined;

  /** Loads the OCR ahead of a photo. */
  async warm(signal: AbortSignal): Promise<void> {
    const warming = this.take().then((isolate = new Isolate()) => isolate.run('warm', [], signal).then(() => isolate));
    this.keep(Promise.allSettled([warming]).then(([end]) => (end.status === 'fulfilled' ? end.value : undefined)));
    await warming;
  }

  /** What earlier files left in a used process must not count against this one, so it gets a second try in a new one. */
  async readPhoto(bytes: Uint8Array, signal: AbortSignal): Promise<Page> {
    const readIn = (isolate: Isolate): Promise<Page> =>
      isolate.run('readPhoto', [bytes], signal).finally(() => this.keep(Promise.resolve(isolate)));
    const used = await this.take();
    const page = used && (await readIn(used).catch(Unreadable.except('too-complex', undefined)));
    return page ?? readIn(new Isolate());
  }

  surveyPdf(bytes: Uint8Array, signal: AbortSignal): Promise<PdfSheet[]> {
    return this.inPdfIsolate('surveyPdf', [bytes], signal);
  }

  async drawScans(bytes: Uint8Array, sheets: number[], signal: AbortSignal): Promise<Uint8Array[]> {
    return (await this.inPdfIsolate('drawPdf', [bytes, sheets, 'ocr'], signal)).map(({ data }) => data);
  }

  async drawSheets(bytes: Uint8Array, sheets: number[], signal: AbortSignal): Promise<SheetPicture[]> {
    const drawn = await this.inPdfIsolate('drawPdf', [bytes, sheets, 'view'], signal);
    return drawn.map(({ data, ...picture }) => ({ ...picture, base64: Buffer.from(data).toString('base64') }));
  }

  /** Each PDF gets a new process, so nothing of one user's file is there when the next is opened. */
  private async inPdfIsolate<Name extends keyof Jobs>(
    name: Name,
    input: Parameters<Jobs[Name]>,
    signal: AbortSignal,
  ): Promise<Outcome<Name>> {
    (await this.take())?.stop();
    const isolate = new Isolate();
    return isolate.run(name, input, signal).finally(() => isolate.stop());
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
