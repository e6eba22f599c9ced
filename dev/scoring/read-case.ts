import { EMPTY_READING, type Reading } from '@/core/model/reading';
import { readText } from '@/core/reading/read-text';
import { contextAt } from '../case-protocol';
import { listReading } from '../listed-items';
import type { LabelledCase } from './cases';
import { judge, type Verdict } from './judge';

export function readCase({ text, now, tz, locale }: LabelledCase): Reading {
  const result = readText(text, contextAt(now, tz, locale));
  return result.ok ? result.reading : EMPTY_READING;
}

export function readAndJudge(labelled: LabelledCase): Verdict {
  return judge(labelled, listReading(readCase(labelled), contextAt(labelled.now, labelled.tz, labelled.locale)));
}
