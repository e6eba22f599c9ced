import { EMPTY_READING } from '@/core/model/reading';
import { readText } from '@/core/reading/read-text';
import { contextAt } from '../case-protocol';
import { listReading } from '../listed-items';
import type { LabelledCase } from './cases';
import { judge, type Verdict } from './judge';

export function readAndJudge(labelled: LabelledCase): Verdict {
  const context = contextAt(labelled.now, labelled.tz, labelled.locale);
  const result = readText(labelled.text, context);
  return judge(labelled, listReading(result.ok ? result.reading : EMPTY_READING, context));
}
