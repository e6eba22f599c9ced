import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { ReadingContext } from '../core/model/reading';
import { readPdfText, readScannedPdf } from '../functions/src/pdf/read-pdf';
import { readPhoto } from '../functions/src/photo/read-photo';
import type { ReadResult } from '../functions/src/photo/result';
import { answerCases } from './case-protocol';

const USAGE = `Prints the text that the server rebuilds from a photo or a PDF.

  npm run -s parse:photo -- letter.jpg
  npm run -s parse:photo -- letter.jpg | npm run -s parse    the items in it
  npm run -s parse:photo -- --jsonl                          answer one {id, file, now, tz, locale} case a line`;

async function read(path: string, context: ReadingContext): Promise<ReadResult<string>> {
  const bytes = await readFile(path);
  if (!/\.pdf$/i.test(path)) return readPhoto(bytes, context);
  const result = await readPdfText(bytes, context);
  return !result.ok && result.problem === 'scanned' ? readScannedPdf(bytes, context) : result;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { jsonl: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.jsonl) {
    return answerCases(async ({ file = '' }, context) => {
      const result = await read(file, context);
      return result.ok ? result.reading.items : [];
    });
  }

  const [path] = positionals;
  if (!path || values.help) return console.log(USAGE);
  const { timeZone, locale } = Intl.DateTimeFormat().resolvedOptions();
  const result = await read(path, { now: Date.now(), zone: timeZone, locale });
  if (!result.ok) throw new Error(`${path} was not read: ${result.problem}.`);
  console.log(result.text);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
