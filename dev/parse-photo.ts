import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { Unreadable } from '@/functions/src/shared/unreadable';
import { EMPTY_READING } from '../core/model/reading';
import { answerCases } from './case-protocol';
import { localFileReader } from './read-file';

const USAGE = `Prints the text that the server reads from a photo or a PDF.

  npm run -s parse:photo -- letter.jpg
  npm run -s parse:photo -- letter.jpg | npm run -s parse    the items in it
  npm run -s parse:photo -- --jsonl                          answer one {id, file, now, tz, locale} case a line`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { jsonl: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  const read = localFileReader();
  if (values.jsonl) {
    return answerCases(async ({ file = '' }, context) => {
      try {
        return (await read(await readFile(file), context)).reading;
      } catch (error) {
        if (error instanceof Unreadable) return EMPTY_READING;
        throw error;
      }
    });
  }

  const [path] = positionals;
  if (!path || values.help) return console.log(USAGE);
  const { timeZone, locale } = Intl.DateTimeFormat().resolvedOptions();
  const { text, unread } = await read(await readFile(path), { now: Date.now(), zone: timeZone, locale });
  console.log(text);
  for (const { sheet, why } of unread) console.error(`Page ${sheet + 1} is a picture: ${why}.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
