// What each ranker should have chosen in one case.
import type { TextSpan } from '@/core/model/reading';
import { type Anchor, couldBeAnItem, spanOfAnchor, textOf } from '@/core/reading/candidates/anchors';
import type { Part } from '@/core/reading/candidates/joins';
import { withAddress } from '@/core/reading/candidates/place-phrases';
import { prepListsIn } from '@/core/reading/candidates/prep-lists';
import { titleOf } from '@/core/reading/candidates/title-phrases';
import { isOver } from '@/core/reading/choices/assurances';
import type { Candidate, Judged, Phrase } from '@/core/reading/choices/candidate';
import { linkOptions, placeFinder, prepOptions, weighNature } from '@/core/reading/choices/choose-details';
import { joiner, joinOptions } from '@/core/reading/choices/choose-joins';
import { titleFinder } from '@/core/reading/choices/choose-title';
import { weighDated, weighUndated } from '@/core/reading/choices/weigh-alone';
import { weighMisplaced } from '@/core/reading/choices/weigh-misplaced';
import type { Option } from '@/core/reading/learned/clues';
import type { Model } from '@/core/reading/learned/model';
import { cached } from '@/core/reading/text/memo';
import { wordsOf } from '@/core/reading/text/patterns';
import { overlaps } from '@/core/schedule/period';
import type { Label } from '../scoring/cases';
import { hasKey, hasKeys, isMisplaced, isUsableTitle } from '../scoring/match';
import type { Example } from './recording';
import { coverage, type Match, type Truth } from './truth';

const RESTATED_WEIGHT = 0.4;
const OPTIONAL_WEIGHT = 0.3;

function choice<Thing>(options: Option<Thing>[], meritOf: (value: Thing) => number | boolean, weight = 1): Example[] {
  const merits = options.map(({ value }) => Number(meritOf(value)));
  return options.length > 1 && merits.some(Boolean)
    ? [{ options: options.map(({ clues }) => clues), merits, weight }]
    : [];
}

const weightOf = ({ isMain }: Match): number => (isMain ? 1 : RESTATED_WEIGHT);

export function joinExamples(part: Part, { matches, survey }: Truth, model: Model): Example[] {
  return [...matches.values()].flatMap((match) => {
    const step = match.steps.find((one) => one.part === part);
    return step
      ? choice(joinOptions(part, step.before, survey, model), (giver) => step.right.includes(giver), weightOf(match))
      : [];
  });
}

/** Any usable title is right, and more so the nearer its words are to the labelled one's. */
function titleMerit(label: Label, title: string): number {
  if (!isUsableTitle(label, title)) return 0;
  const words = wordsOf(title);
  const likeness = (other = ''): number => {
    const wanted = wordsOf(other.replace(/’/g, "'"));
    return (2 * words.filter((word) => wanted.includes(word)).length) / (words.length + wanted.length);
  };
  return 0.06 + Math.max(likeness(label.title), 0.9 * likeness(label.quotes?.title?.[0])) ** 3;
}

export function titleExamples({ matches, survey }: Truth, model: Model): Example[] {
  const titlesFor = titleFinder(survey, model);
  const wordsOfPhrase = cached((phrase: Phrase) => titleOf(phrase.sentence.wording, phrase));
  return [...matches.values()].flatMap((match) =>
    choice(
      titlesFor(match.timed, Infinity),
      (phrase) => titleMerit(match.wanted.label, wordsOfPhrase(phrase)),
      weightOf(match),
    ),
  );
}

/** A date that a label points at, but that no join makes right, teaches nothing. */
function isUnreachable(anchor: Anchor, { wanted, matches }: Truth): boolean {
  const touches = (span?: TextSpan): boolean => span !== undefined && overlaps(span, spanOfAnchor(anchor));
  const isFound = (label: Label): boolean =>
    [...matches.values()].some((match) => match.isMain && match.wanted.kin.includes(label));
  return wanted.some(
    ({ label, day, time, title }) =>
      (anchor.phrase ? touches(day) || touches(time) : !day && touches(title)) && !isFound(label),
  );
}

export function aloneExamples(ranker: 'dated' | 'undated', truth: Truth, model: Model, joining: Model): Example[] {
  const join = joiner(truth.survey, joining);
  const { survey, matches, context } = truth;
  const anchors = survey.anchors.filter(
    (anchor) => couldBeAnItem(anchor) && Boolean(anchor.phrase) === (ranker === 'dated'),
  );
  return anchors.flatMap((anchor) => {
    const match = matches.get(anchor);
    if (!match && isUnreachable(anchor, truth)) return [];
    const timed = anchor.phrase && join(anchor);
    if (timed && !match && survey.genre !== 'typed' && isOver(timed))
      return { options: [weighDated(timed, survey, model)], merits: [0], weight: 0.1 };
    const options = [timed ? weighDated(timed, survey, model) : weighUndated(anchor, survey, model)];
    if (!match) return { options, merits: [0] };
    const isRight = !timed || coverage(timed, match.wanted.kin, context).covered.length > 0;
    const { optional } = match.wanted.label;
    const merit = (match.isMain ? (isRight ? 1 : 0.8) : isRight ? 0.6 : 0.2) * (optional ? 0.7 : 1);
    return { options, merits: [merit], weight: weightOf(match) * (optional ? OPTIONAL_WEIGHT : 1) };
  });
}

function bestTitle({ titles: [best] }: Candidate): string {
  return best ? titleOf(best.value.sentence.wording, best.value) : '';
}

/** Each candidate is right if it gives a label that none kept before it gave. */
export function selectExamples(truth: Truth, judged: Judged[]): Example[] {
  const given = new Set<Label>();
  return judged.flatMap((one) => {
    const match = truth.matches.get(one.anchor);
    const title = bestTitle(one);
    const named = truth.of.items.filter((label) => hasKeys(title, label.keys));
    const covered =
      [named, match?.wanted.kin ?? []]
        .map((labels) => (labels.length > 0 ? coverage(one, labels, truth.context).covered : []))
        .find(({ length }) => length > 0) ?? [];
    const fresh = covered.filter((label) => !given.has(label));
    const labels = fresh.filter((label) => label.title === fresh[0]?.title);
    const isNearly = covered.length === 0 && match?.isMain && !given.has(match.wanted.label);
    if (one.isKept) for (const label of isNearly ? [match.wanted.label] : labels) given.add(label);
    if (labels[0]?.optional) return { options: [one.beside], merits: [0.6], weight: OPTIONAL_WEIGHT };
    return { options: [one.beside], merits: [labels[0] ? (named.includes(labels[0]) ? 1 : 0.8) : isNearly ? 0.5 : 0] };
  });
}

export function misplacedExamples({ of, survey, context }: Truth, judged: Judged[], model: Model): Example[] {
  return judged
    .filter(({ isKept }) => isKept)
    .map((one) => {
      const title = bestTitle(one);
      const named = of.items.filter((label) => hasKeys(title, label.keys));
      const isWrong =
        named.length > 0 ? coverage(one, named, context).extra > 0 : isMisplaced(of.items, { ...one.timing, title });
      return { options: [weighMisplaced(one, survey, model)], merits: [Number(isWrong)] };
    });
}

export type DetailRanker = 'task' | 'allDay' | 'place' | 'link' | 'prep';

export function detailExamples(
  ranker: DetailRanker,
  { matches, survey }: Truth,
  candidates: Candidate[],
  model: Model,
): Example[] {
  const byLabel = new Map<Label, Candidate>();
  for (const candidate of [...candidates].sort((left, right) => left.alone.score - right.alone.score)) {
    const match = matches.get(candidate.anchor);
    if (match?.isMain) byLabel.set(match.wanted.label, candidate);
  }
  const items = [...byLabel]
    .map(([label, candidate]) => ({ ...candidate, label }))
    .sort((left, right) => left.anchor.index - right.anchor.index);
  if (ranker === 'prep') {
    return prepListsIn(survey).flatMap((list) => {
      const owners = items.filter(({ label }) => label.prep?.some((key) => hasKey(list.tasks.join('\n'), key)));
      return choice(prepOptions(list, items, survey, model), (item) =>
        item ? owners.includes(item) : owners.length === 0,
      );
    });
  }
  const placesFor = placeFinder(survey, model);
  return items.flatMap(({ label, ...item }) => {
    if (ranker === 'task' || ranker === 'allDay') {
      const isAsked =
        ranker === 'task'
          ? typeof label.task === 'boolean'
          : !label.start && !item.timing.allDay && matches.get(item.anchor)?.wanted.kin.length === 1;
      return isAsked ? { options: [weighNature(ranker, item, model)], merits: [Number(label[ranker] ?? false)] } : [];
    }
    const keys = label[ranker];
    if (keys === undefined) return [];
    const wordsOfDetail = (phrase: Phrase): string =>
      textOf(phrase.sentence, ranker === 'place' ? withAddress(phrase.sentence.tokens, phrase) : phrase);
    const options = ranker === 'place' ? placesFor(item) : linkOptions(item, survey, model);
    return choice(options, (phrase) =>
      phrase && keys
        ? Number(hasKeys(wordsOfDetail(phrase), keys)) * (hasKeys(textOf(phrase.sentence, phrase), keys) ? 1 : 0.3)
        : !phrase && !keys,
    );
  });
}
