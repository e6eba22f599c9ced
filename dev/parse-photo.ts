import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Page } from '../core/model/page';
import { readPage } from '../core/reading/read-text';
import { readPdfText, readScannedPdf } from '../functions/src/pdf/read-pdf';
import { readPhoto } from '../functions/src/photo/read-photo';
import { Unreadable } from '../functions/src/photo/unreadable';
import { answerCases } from './case-protocol';

const USAGE = `Prints the text that the server reads from a photo or a PDF.

  npm run -s parse:photo -- letter.jpg
  npm run -s parse:photo -- letter.jpg | npm run -s parse    the items in it
  npm run -s parse:photo -- --jsonl                          answer one {id, file, now, tz, locale} case a line`;

async function pageAt(path: string): Promise<Page> {
  const bytes = await readFile(path);
  return /\.pdf$/i.test(path) ? ((await readPdfText(bytes)) ?? readScannedPdf(bytes)) : readPhoto(bytes);
}

function blankIfUnreadable(error: unknown): Page {
  if (error instanceof Unreadable) return { text: '', lines: [] };
  throw error;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { jsonl: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.jsonl) {
    return answerCases(async ({ file = '' }, context) => {
      const result = readPage(await pageAt(file).catch(blankIfUnreadable), context);
      return result.ok ? result.reading.items : [];
    });
  }

  const [path] = positionals;
  if (!path || values.help) return console.log(USAGE);
  console.log((await pageAt(path)).text);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
