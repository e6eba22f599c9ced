import type { Reading, ReadingResult } from '@/core/model/reading';

type CaptureLimit = Extract<ReadingResult, { ok: false }>['limit'];

export type PhotoProblem = 'notImage' | 'tooLarge' | 'unreadable';

export type PdfProblem = 'locked' | 'damaged' | 'tooLarge' | 'tooManyPages' | 'tooManyScannedPages';

export interface Refusal<Problem> {
  ok: false;
  problem: Problem;
}

/** The reading's spans index `text`, and the core reader alone finds the same items in it. */
export type ReadResult<Problem = never> =
  { ok: true; text: string; reading: Reading } | Refusal<Problem | CaptureLimit>;
