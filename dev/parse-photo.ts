import { readFile } from 'node:fs/promises';
import type { ReadingContext } from '../core/model/reading';
import { readPdfText, readScannedPdf } from '../functions/src/pdf/read-pdf';
import { readPhoto } from '../functions/src/photo/read-photo';
import type { ReadResult } from '../functions/src/photo/result';
import { answerCases } from './case-protocol';

async function read(path: string, context: ReadingContext): Promise<ReadResult<string>> {
  const bytes = await readFile(path);
  if (!/\.pdf$/i.test(path)) return readPhoto(bytes, context);
  const result = await readPdfText(bytes, context);
  return !result.ok && result.problem === 'scanned' ? readScannedPdf(bytes, context) : result;
}

void answerCases(async ({ file = '' }, context) => {
  const result = await read(file, context);
  return result.ok ? result.reading.items : [];
});
