import type { CloudReading, CloudSource, ParseFailure } from '@/core/cloud/parse';
import { MODEL_TEXT_CHARS, readWithModel } from '@/core/language-model/read-with-model';
import type { ReadingContext } from '@/core/model/reading';
import type { PdfProblem, PhotoProblem, ReadResult } from '../photo/result';
import { repairAndRead } from '../photo/repair-and-read';
import { Refusal } from '../shared/refusal';
import { operatorsModel } from './language-model';

type AnyResult = ReadResult<PhotoProblem | PdfProblem>;

const FAILURES: Record<Extract<AnyResult, { ok: false }>['problem'], ParseFailure> = {
  captureChars: 'text-too-long',
  captureItems: 'too-many-items',
  tooLarge: 'file-too-large',
  notImage: 'not-an-image',
  unreadable: 'unreadable',
  locked: 'pdf-locked',
  damaged: 'pdf-damaged',
  tooManyPages: 'pdf-too-long',
  tooManyScannedPages: 'scan-too-long',
};

function unwrap(result: AnyResult): CloudReading {
  if (!result.ok) throw new Refusal<ParseFailure>(FAILURES[result.problem]);
  return { text: result.text, reading: result.reading };
}

async function readTypedText(typed: string, context: ReadingContext, signal: AbortSignal): Promise<CloudReading> {
  const byRules = unwrap(repairAndRead(typed, context));
  const model = operatorsModel(signal);
  if (!model || byRules.text.length > MODEL_TEXT_CHARS) return byRules;
  const reading = await readWithModel(model, byRules.text, context);
  if (!reading) throw new Refusal('server-error');
  return { text: byRules.text, reading };
}

// Each file reader loads its native libraries on first use, so plain text never waits for them.

/** A PDF's own text, which is free to read. Null for a scan. */
export async function readTextLayer(
  base64: string,
  context: ReadingContext,
  signal: AbortSignal,
): Promise<CloudReading | null> {
  const { readPdfText } = await import('../pdf/read-pdf');
  const result = await readPdfText(Buffer.from(base64, 'base64'), context, signal);
  if (result.ok) return unwrap(result);
  return result.problem === 'scanned' ? null : unwrap({ ok: false, problem: result.problem });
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
  return unwrap(await readFile(Buffer.from(source.base64, 'base64'), context, signal));
}
