import type { CloudReading, CloudSource, ParseFailure } from '@/core/cloud/parse';
import { MODEL_TEXT_CHARS, readWithModel } from '@/core/language-model/read-with-model';
import type { Page } from '@/core/model/page';
import type { ReadingContext } from '@/core/model/reading';
import { readPage } from '@/core/reading/read-text';
import { repairDates } from '../photo/ocr/repair';
import { Unreadable } from '../photo/unreadable';
import { Refusal } from '../shared/refusal';
import { operatorsModel } from './language-model';

function withReading(page: Page, context: ReadingContext): CloudReading {
  const result = readPage(page, context);
  if (!result.ok) throw new Refusal<ParseFailure>(result.limit === 'captureChars' ? 'text-too-long' : 'too-many-items');
  return { ...page, reading: result.reading };
}

function refuse(error: unknown): never {
  throw error instanceof Unreadable ? new Refusal<ParseFailure>(error.reason) : error;
}

async function readTypedText(typed: string, context: ReadingContext, signal: AbortSignal): Promise<CloudReading> {
  const byRules = withReading({ text: repairDates(typed), lines: [] }, context);
  const model = operatorsModel(signal);
  if (!model || byRules.text.length > MODEL_TEXT_CHARS) return byRules;
  const reading = await readWithModel(model, byRules.text, context);
  if (!reading) throw new Refusal('server-error');
  return { ...byRules, reading };
}

// Each file reader loads its native libraries on first use, so plain text never waits for them.

/** A PDF's own text, which is free to read. Null for a scan. */
export async function readTextLayer(
  base64: string,
  context: ReadingContext,
  signal: AbortSignal,
): Promise<CloudReading | null> {
  const { readPdfText } = await import('../pdf/read-pdf');
  const page = await readPdfText(Buffer.from(base64, 'base64'), signal).catch(refuse);
  return page && withReading(page, context);
}

/** The reading that uses a run. */
export async function readSource(
  source: CloudSource,
  context: ReadingContext,
  signal: AbortSignal,
): Promise<CloudReading> {
  if (source.kind === 'text') return readTypedText(source.text, context, signal);
  const readFile =
    source.kind === 'photo'
      ? (await import('../photo/read-photo')).readPhoto
      : (await import('../pdf/read-pdf')).readScannedPdf;
  return withReading(await readFile(Buffer.from(source.base64, 'base64'), signal).catch(refuse), context);
}
