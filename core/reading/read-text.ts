// The reader's one entry.
import type { Page } from '../model/page';
import type { ReadingContext, ReadingResult } from '../model/reading';
import { atOnce, type Steps } from '../model/steps';
import { modelOf, trainedWeights } from './learned/model';
import { runStages } from './stages';

export { contextAt, readDateWords } from './date-words';

export function readInSteps(page: Page, context: ReadingContext): Steps<ReadingResult> {
  return runStages(page, context, modelOf(trainedWeights()));
}

export function readPage(page: Page, context: ReadingContext): ReadingResult {
  return atOnce(readInSteps(page, context));
}

export function readText(text: string, context: ReadingContext): ReadingResult {
  return readPage({ text, lines: [] }, context);
}
