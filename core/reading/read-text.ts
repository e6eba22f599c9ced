// The reader's one entry.
import type { Page } from '../model/page';
import type { ReadingContext, ReadingResult } from '../model/reading';
import { modelOf, trainedWeights } from './learned/model';
import { runStages } from './stages';

export { contextAt, readDateWords } from './date-words';

export function readPage(page: Page, context: ReadingContext): ReadingResult {
  return runStages(page, context, modelOf(trainedWeights()));
}

export function readText(text: string, context: ReadingContext): ReadingResult {
  return readPage({ text, lines: [] }, context);
}
