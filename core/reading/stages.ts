import { LIMITS } from '../model/limits';
import type { Page } from '../model/page';
import type { Reading, ReadingContext, ReadingResult } from '../model/reading';
import type { Steps } from '../model/steps';
import type { Survey } from './candidates/anchors';
import { survey } from './candidates/survey';
import { withAssurances } from './choices/assurances';
import type { Judged } from './choices/candidate';
import { candidatesOf } from './choices/choose';
import { withDatesAssured } from './choices/date-assurances';
import { withPrintAssured } from './choices/print-assurances';
import { select } from './choices/select';
import { mentionFinder } from './dates/find-mentions';
import type { Model } from './learned/model';
import { layOut } from './page/lay-out';
import { changesOf } from './results/changes/changes';
import { remarksOf } from './results/changes/remarks';
import { itemsOf } from './results/items';
import { openQuestion } from './results/questions';
import { leftoversOf, timesOf } from './results/spans';

/** The stages before any choice is made. */
export function* surveyPage(page: Page, context: ReadingContext): Steps<Survey> {
  const layout = yield* layOut(page, mentionFinder(context.locale));
  yield;
  return survey(layout, context);
}

/** The stage after the items are chosen. */
function* writeReading(
  selected: Judged[],
  surveyed: Survey,
  page: Page,
  context: ReadingContext,
  model: Model,
): Steps<Reading> {
  const { question, offers = [] } = openQuestion(selected, surveyed) ?? {};
  const assured = withDatesAssured(withAssurances(selected, surveyed), surveyed);
  const judged = withPrintAssured(assured, surveyed).map((one) =>
    offers[0]?.sentence === one.anchor.sentence ? { ...one, isKept: false } : one,
  );
  const { items, maybes } = yield* itemsOf(judged, surveyed, page, context, model);
  const remarks = yield* remarksOf(surveyed);
  const changes = changesOf(remarks, items, page.text, surveyed.read.day);
  const questions = question ? [question] : [];
  const sources = [...items, ...changes, ...questions].flatMap(({ source }) => source);
  return {
    items,
    maybes,
    changes,
    remarks,
    questions,
    times: timesOf(surveyed, judged),
    leftovers: leftoversOf(surveyed, sources),
  };
}

/** Page, candidates, choices, reading. */
export function* runStages(page: Page, context: ReadingContext, model: Model): Steps<ReadingResult> {
  if (page.text.length > LIMITS.captureChars) return { ok: false, limit: 'captureChars' };
  const surveyed = yield* surveyPage(page, context);
  yield;
  const judged = select(yield* candidatesOf(surveyed, model), surveyed, model);
  yield;
  const fits = ({ length }: unknown[]): boolean => length <= LIMITS.captureItems;
  const reading =
    fits(judged.filter(({ isKept }) => isKept)) && (yield* writeReading(judged, surveyed, page, context, model));
  return reading && fits(reading.items) ? { ok: true, reading } : { ok: false, limit: 'captureItems' };
}
