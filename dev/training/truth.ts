// Works out, from a case's labels, what the right choices would have been.
import type { ReadingContext, TextSpan } from '@/core/model/reading';
import { newReadItem } from '@/core/model/reading';
import { atOnce } from '@/core/model/steps';
import { type Anchor, couldBeAnItem, spanOfAnchor, spanOfRange, type Survey } from '@/core/reading/candidates/anchors';
import { giversOf, type Part, PARTS } from '@/core/reading/candidates/joins';
import { giverOf, type Timed } from '@/core/reading/choices/candidate';
import { settingFor, unjoined, withJoin } from '@/core/reading/choices/choose-joins';
import { hasClock, hasDay } from '@/core/reading/dates/when';
import { Clues } from '@/core/reading/learned/clues';
import { withTermEnds } from '@/core/reading/results/days';
import { timingOf } from '@/core/reading/slots/timing';
import { surveyPage } from '@/core/reading/stages';
import { overlaps } from '@/core/schedule/period';
import { daysBetween } from '@/core/time/day';
import { contextAt } from '../case-protocol';
import { listItems } from '../listed-items';
import type { Label, LabelledCase } from '../scoring/cases';
import { fold, hasKeys, sameStart } from '../scoring/match';

/** The labels of one item, span or series, and where the text states it. */
export interface Wanted {
  label: Label;
  /** Every label with its title. */
  kin: Label[];
  title?: TextSpan;
  day?: TextSpan;
  time?: TextSpan;
}

/** An anchor that can be made into a wanted item. */
export interface Match {
  wanted: Wanted;
  /** It is where the item is stated, and not a place where that is said again. */
  isMain: boolean;
  /** Before each join, with the givers that would be right. Null stands for nobody. */
  steps: { part: Part; before: Timed; right: (Anchor | null)[] }[];
  timed: Timed;
}

export interface Truth {
  of: LabelledCase;
  context: ReadingContext;
  survey: Survey;
  wanted: Wanted[];
  matches: Map<Anchor, Match>;
}

function locate(text: string, quote?: [string, number] | null): TextSpan | undefined {
  if (!quote) return undefined;
  let start = text.indexOf(quote[0]);
  for (let nth = 0; nth < quote[1] && start >= 0; nth++) start = text.indexOf(quote[0], start + 1);
  return start < 0 ? undefined : { start, end: start + quote[0].length };
}

function wantedIn({ items, text }: LabelledCase): Wanted[] {
  return items.map((label) => ({
    label,
    kin: items.filter(({ title }) => title === label.title),
    title: locate(text, label.quotes?.title),
    day: locate(text, label.quotes?.day),
    time: locate(text, label.quotes?.time),
  }));
}

/** The labels that a timing's days fall on, and how many of its days have none. */
export function coverage(timed: Timed, labels: Label[], context: ReadingContext): { covered: Label[]; extra: number } {
  const items = timed.whens.map((when) =>
    newReadItem({
      title: labels[0]?.title ?? '',
      source: [],
      ...timingOf(when, settingFor(timed, labels[0]?.title)),
    }),
  );
  const listed = listItems(items.flatMap(withTermEnds), context).filter(
    (got) => got.date >= timed.anchor.setting.read.day || labels.some(({ date }) => date === got.date),
  );
  return {
    covered: labels.filter((label) => listed.some((got) => sameStart(label, got))),
    extra: listed.filter((got) => !labels.some((label) => sameStart(label, got))).length,
  };
}

const UNWEIGHED = new Clues(new Int8Array(1));

function follow(anchor: Anchor, wanted: Wanted, { survey, context }: Truth): Omit<Match, 'isMain'> | undefined {
  const { label, kin } = wanted;
  const slotsOf = (timed: Timed): Timed['timing'][] =>
    timed.whens.map((when) => timingOf(when, settingFor(timed, label.title)));
  const isSpan = Boolean(label.allDay) && kin.length > 1;
  const merit: Record<Part, (timed: Timed) => number> = {
    day: (timed) =>
      Math.max(
        ...slotsOf(timed).map(({ date, start }) =>
          date === label.date
            ? 2
            : Number(Boolean(label.start) && !start && Math.abs(daysBetween(date, label.date)) === 1),
        ),
      ),
    time: (timed) => Number(isSpan ? !giverOf(timed, 'time') : slotsOf(timed).some((slot) => sameStart(label, slot))),
    end: (timed) => Number((slotsOf(timed)[0]?.durationMin ?? null) === (label.durationMin ?? null)),
    run(timed) {
      const { covered, extra } = coverage(timed, kin, context);
      return Math.max(0, covered.length - extra / (timed.timing.repeat ? 2 : 0.5));
    },
  };
  const steps: Match['steps'] = [];
  let timed = unjoined(anchor);
  for (const part of PARTS) {
    const before = timed;
    const tried = [null, ...giversOf(part, anchor, before.whens[0] ?? {}, survey).map(({ giver }) => giver)].map(
      (value) => {
        const after = withJoin(before, part, [{ value, clues: UNWEIGHED, chance: 1 }]);
        const breadth = part === 'day' && kin.length > 1 && merit.day(after) === 2 ? merit.run(after) / 1000 : 0;
        const isWider =
          part === 'day' &&
          kin.length === 1 &&
          value !== null &&
          (after.timing.repeat ?? after.timing.span ?? after.whens[1]);
        return { value, after, merit: merit[part](after) * (isWider ? 0.9 : 1) + breadth };
      },
    );
    const best = Math.max(...tried.map((one) => one.merit));
    if (best === 0 && part === 'day') return undefined;
    const right =
      best === 0
        ? []
        : tried[0]?.merit === best && part !== 'day'
          ? tried.slice(0, 1)
          : tried.filter((one) => one.merit === best);
    if (right.length > 0 && tried.length > 1) steps.push({ part, before, right: right.map(({ value }) => value) });
    const quote = part === 'day' ? wanted.day : wanted.time;
    timed =
      (right.find(({ value }) => value && quote && overlaps(quote, spanOfAnchor(value))) ?? right[0])?.after ?? before;
  }
  const isOnItsDay = slotsOf(timed).some(
    (slot) => slot.date === label.date && (!slot.start || isSpan || slot.start === label.start),
  );
  return isOnItsDay ? { wanted, steps, timed } : undefined;
}

/** 3 or more where the label points at this anchor, 1 or 2 where it may say the item again, and 0 where it cannot. */
function affinity(anchor: Anchor, wanted: Wanted, { wanted: all, survey }: Truth): number {
  const { label, title, day, time } = wanted;
  const { sentence, when, phrase } = anchor;
  const [own, clause] = [spanOfAnchor(anchor), spanOfRange(sentence, anchor.clause)];
  const clauseText = sentence.wording.text.slice(
    sentence.tokens[anchor.clause.from]?.start,
    sentence.tokens[anchor.clause.to - 1]?.end,
  );
  const isNamedHere = title
    ? clause.start <= title.start + 1 && title.start < clause.end
    : hasKeys(clauseText, label.keys[0]?.replace(/ [^|]*/g, '') ?? '');
  if (!phrase) {
    if (!isNamedHere) return 0;
    const quote = day ?? time;
    if (!quote) return label.quotes || !label.start ? 3 : 2;
    const isShared = all.some((other) => other.label.title !== label.title && other.day?.start === quote.start);
    const isHeaded =
      anchor.dayHeading &&
      overlaps(quote, spanOfAnchor(anchor.dayHeading)) &&
      (isShared || sentence.block.role !== 'text');
    return (isHeaded && !time) || (isShared && (!time || overlaps(time, sentence.block.span))) ? 3 : 0;
  }
  if (time && overlaps(own, time)) return 4 + Number(isNamedHere) + Number(hasDay(when));
  if (day && overlaps(own, day)) {
    const sharers = all.filter(
      (other) =>
        other.day?.start === day.start && (other.label.title !== label.title || other.label.start !== label.start),
    );
    const headsAList =
      survey.blocks[sentence.block.index + 1]?.parent === sentence.block &&
      title &&
      title.start > own.end &&
      !overlaps(title, sentence.block.span);
    return isNamedHere ? 5 : sharers.length > 0 || headsAList ? 0 : 4;
  }
  if (!label.quotes) return isNamedHere ? 4 : 2;
  const isSameMoment = hasClock(when) && anchor.own.start === label.start;
  const isOnlyOne = all.every((other) => other.label.date !== label.date || other.label.title === label.title);
  if (hasKeys(fold(clauseText), label.keys)) return 2;
  return isOnlyOne && (hasDay(when) ? anchor.own.date === label.date && label.date > survey.read.day : isSameMoment)
    ? 1
    : 0;
}

export function truthOf(of: LabelledCase): Truth {
  const context = contextAt(of.now, of.tz, of.locale);
  const survey = atOnce(surveyPage({ text: of.text, lines: [] }, context));
  const truth: Truth = { of, context, survey, wanted: wantedIn(of), matches: new Map() };
  for (const anchor of survey.anchors.filter(couldBeAnItem)) {
    const isFixed = anchor.when.day?.form === 'date' && anchor.whens.length === 1;
    const ranked = truth.wanted
      .filter(({ label, kin }) =>
        isFixed ? Math.abs(daysBetween(label.date, anchor.own.date)) <= 1 : kin.indexOf(label) < 8,
      )
      .map((wanted) => ({ wanted, level: affinity(anchor, wanted, truth) }))
      .sort((left, right) => right.level - left.level);
    for (const { wanted, level } of ranked) {
      const match = level > 0 && follow(anchor, wanted, truth);
      if (!match) continue;
      truth.matches.set(anchor, { ...match, isMain: level >= 3 });
      break;
    }
  }
  // Labels with no quotes are taken to point at their last date.
  const matches = [...truth.matches.values()];
  for (const match of matches.reverse()) {
    const rivals = matches.filter(({ wanted }) => wanted === match.wanted);
    if (!match.wanted.label.quotes && !rivals.some(({ isMain }) => isMain)) match.isMain = true;
  }
  return truth;
}
