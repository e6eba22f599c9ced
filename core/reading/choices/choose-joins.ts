import { clockToMinutes } from '../../time/clock';
import { daysBetween, weekdayOf } from '../../time/day';
import { type Anchor, shareAClause, type Survey, textOf } from '../candidates/anchors';
import { giversOf, joined, type Part } from '../candidates/joins';
import { hasClock, hasDay } from '../dates/when';
import { type Clues, type Option, rank, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { countIn, isTelling } from '../page/tokens';
import { predicateAt } from '../page/verbs';
import { lengthOf } from '../slots/clock';
import { timingOf } from '../slots/timing';
import { cached } from '../text/memo';
import { giverOf, type Timed } from './candidate';
import { joinEvidence } from './print-evidence';
import { addReplies } from './replies';
import { distance, nearness, neighbourClues, settingOf, sharedWords } from './surroundings';

const addTakersWords = neighbourClues('own');
const addGiversWords = neighbourClues('giver');

function addWhatLiesBetween(clues: Clues, taker: Anchor, giver: Anchor, { dates }: Survey): void {
  const isAfter = giver.index > taker.index;
  const [first, second] = isAfter ? [taker, giver] : [giver, taker];
  const near = shareAClause(taker, giver) ? 'clause' : nearness(taker.sentence, giver.sentence);
  clues.add('near', near, isAfter).add('near kinds', near, taker.kind, giver.kind);
  const [{ tokens, block }, far] = [taker.sentence, distance(taker.sentence, giver.sentence)];
  clues.add('distance', far, giver.kind).add('distance shapes', far, block.shape, giver.sentence.block.shape);
  const between = dates.slice(first.datesBefore + (first.phrase ? 1 : 0), second.datesBefore).slice(0, 30);
  const otherDays = between.filter(
    ({ when, own }) => hasDay(when) && own.date !== taker.own.date && own.date !== giver.own.date,
  );
  clues.add('days between', Math.min(otherDays.length, 2), isAfter);
  clues.add('times between', roughly(between.filter(({ when }) => hasClock(when)).length), isAfter);
  // The giver may have a day of its own closer by.
  const nearer = dates
    .slice(Math.max(0, giver.datesBefore - 3), giver.datesBefore + 4)
    .filter((date) => date !== giver && hasDay(date.when) && date.own.date !== taker.own.date)
    .filter(({ sentence }) => sentence.block.paragraph === giver.sentence.block.paragraph);
  const isInItsLine = nearer.some(({ sentence }) => sentence.block === giver.sentence.block);
  clues.add('has a nearer day', nearer.length > 0, isInItsLine, near);
  const { tense, subject } = predicateAt(giver.sentence.tokens, giver.clause, giver.at);
  if (near !== 'clause') clues.add('giver tense', tense, subject);
  if (taker.sentence !== giver.sentence) {
    clues.addLevel('shared words', sharedWords(giver.sentence.tokens, tokens), [1, 2, 3]);
    return;
  }
  for (let at = first.at + 1; at < Math.min(second.at, first.at + 12); at++)
    clues.add('between', tokens[at]?.form, isAfter);
}

/** Whether what the giver says suits what is known already. */
function addFit(clues: Clues, part: Part, timed: Timed, giver: Anchor, { dates }: Survey): void {
  const { anchor, timing, whens } = timed;
  const day = !hasDay(giver.when) ? 'none' : giver.own.date === timing.date ? 'same' : 'other';
  clues.add('day', day, giver.kind, anchor.kind).add('forms', anchor.when.day?.form, giver.when.day?.form, day);
  clues.add('has', Boolean(giver.when.start), Boolean(giver.when.end), Boolean(giver.when.lastDay));
  clues.add('is past', hasDay(giver.when) && giver.own.date < anchor.setting.read.day);
  const nearby = dates.slice(Math.max(0, giver.datesBefore - 12), giver.datesBefore + 13);
  const ofItsKind = nearby.filter(
    (other) => other !== giver && (part === 'time' || part === 'end' ? hasClock(other.when) : hasDay(other.when)),
  );
  const agrees = (other: Anchor): boolean =>
    part === 'time' || part === 'end' ? other.own.start === giver.own.start : other.own.date === giver.own.date;
  clues.add('said again', roughly(ofItsKind.filter(agrees).length), ofItsKind.every(agrees));

  const isSameWeekday = weekdayOf(giver.own.date) === weekdayOf(timing.date);
  if (part === 'day') {
    clues.add('is its heading', giver === anchor.dayHeading, anchor.sentence.block.role, anchor.kind);
    if (anchor.when.day?.weekday ?? anchor.when.repeat)
      clues.add('weekday', isSameWeekday, Boolean(giver.when.lastDay), anchor.kind);
  } else if (part === 'run') {
    clues.add('days', roughly(daysBetween(timing.date, giver.own.date)), anchor.kind, giver.kind);
    clues.add('weekday', isSameWeekday, anchor.kind, giver.kind);
  } else if (giver.own.start) {
    const [start, { sentence, at }] = [giver.own.start, giver];
    const next = ofItsKind.find((other) => other.index > giver.index && other.sentence.index - sentence.index < 4);
    const isEarliest = ofItsKind.every(({ own }) => (own.start ?? '') >= start);
    clues.add('written', giver.when.start?.exact, /[:.]\d/.test(textOf(sentence, { from: at, to: at + 1 })));
    clues.add('round', clockToMinutes(start) % 5 === 0).add('earliest', isEarliest);
    clues.add('goes on', (next?.own.start ?? '') > start && !next?.when.day, sentence.block.shape);
  }
  if (part !== 'end') return;
  const start = giverOf(timed, 'time') ?? anchor;
  const length = lengthOf(joined(part, whens, giver, anchor)[0] ?? {}) ?? 0;
  clues.addLevel('length', length, [0, 16, 31, 61, 121, 300, 540, 700], giver.kind === '<length>');
  clues.add('from the start', roughly(giver.datesBefore - start.datesBefore), nearness(start.sentence, giver.sentence));
  clues.add('both end', Boolean(start.when.end), Boolean(giver.when.end));
  clues.add('roles', start.role, giver.role, start.dayHeading === giver.dayHeading);
}

/** Nobody, and each date that could give the part. Empty where none could. */
export function joinOptions(part: Part, timed: Timed, survey: Survey, model: Model): Option<Anchor | null>[] {
  const {
    anchor,
    whens: [when = {}],
  } = timed;
  const givers = giversOf(part, anchor, when, survey);
  if (givers.length === 0) return [];
  const nobody = model.clues(part, settingOf(survey)).assume(joinEvidence(part, anchor, null, survey));
  nobody.add('nobody', anchor.kind, when.day?.form).add('nobody in', survey.genre, anchor.kind);
  nobody.add('nobody has', Boolean(when.end), Boolean(when.lastDay), Boolean(when.loose));
  addTakersWords(nobody, (part === 'end' && giverOf(timed, 'time')) || anchor);

  const options = givers.map(({ giver, nth }) => {
    const clues = model.clues(part, settingOf(survey)).assume(joinEvidence(part, anchor, giver, survey));
    const { sentence, clause } = giver;
    clues.add('nth', nth, anchor.kind).add('nth of', nth, Math.min(givers.length, 4));
    const names = countIn(sentence.tokens, clause.from, clause.to, isTelling);
    clues.add('giver names', roughly(names), sentence === anchor.sentence);
    addGiversWords(clues, giver);
    addReplies(clues, giver, survey);
    addWhatLiesBetween(clues, anchor, giver, survey);
    addFit(clues, part, timed, giver, survey);
    return { value: giver, clues };
  });
  return [{ value: null, clues: nobody }, ...options];
}

export function unjoined(anchor: Anchor): Timed {
  const { phrase, when, whens, own, setting } = anchor;
  return { anchor, joins: {}, whens, timing: phrase ? own : timingOf(when, setting) };
}

export function withJoin(timed: Timed, part: Part, ranked: Timed['joins'][Part] & object): Timed {
  const { anchor } = timed;
  const giver = ranked[0]?.value;
  const joins = { ...timed.joins, [part]: ranked };
  if (!giver) return { ...timed, joins };
  const whens = joined(part, timed.whens, giver, anchor);
  return { ...timed, joins, whens, timing: timingOf(whens[0] ?? {}, settingFor({ ...timed, joins })) };
}

/** Am or pm is settled by the words around the time, wherever that stands. */
export function settingFor({ anchor, joins }: Timed, moreWords = ''): Anchor['setting'] {
  const timed = joins.time?.[0]?.value?.setting;
  return { ...anchor.setting, words: `${anchor.setting.words} ${timed?.words ?? ''} ${moreWords}` };
}

const isAStart = ({ sentence, at, when }: Anchor): boolean =>
  !when.end && /\b(?:start|begin)s?\b/i.test(textOf(sentence, { from: Math.max(0, at - 3), to: at }));

function hasGone({ when: { day, repeat }, whens, own }: Anchor, { genre, read }: Survey): boolean {
  if (!day || repeat || whens.length > 1 || genre === 'typed') return false;
  return day.form === 'past' || daysBetween(own.span?.lastDay ?? own.date, read.day) > 1;
}

/** Returns a function that gives an anchor the parts that it lacks. `time` settles who gives that one. */
export function joiner(survey: Survey, model: Model): (anchor: Anchor, time?: Anchor) => Timed {
  function join(timed: Timed, part: Part, settled?: Anchor): Timed {
    const options = joinOptions(part, timed, survey, model);
    for (const { value, clues } of options) if (value) clues.lean(leanTo(value, part, timed));
    const ranked = rank(options).sort(
      (left, right) => Number(right.value === settled) - Number(left.value === settled),
    );
    return options.length > 0 ? withJoin(timed, part, ranked) : timed;
  }
  const withDay = cached((anchor: Anchor) => join(unjoined(anchor), 'day'));

  /** A list is on the day that introduces it, and a time goes only to the day that it would choose itself. */
  function leanTo(giver: Anchor, part: Part, { anchor, timing }: Timed): number {
    if (part === 'day') return Number(giver.sentence.block === anchor.sentence.block.parent);
    if (part === 'end' && giver.sentence === anchor.sentence && giver.sentence.block.role === 'row') return 1;
    if (part !== 'time') return part === 'end' && isAStart(giver) ? -2 : 0;
    if (hasDay(giver.when)) return giver.own.date === timing.date || giver.when.day?.form !== 'date' ? 0 : -1;
    const elsewhere = withDay(giver).joins.day?.filter(({ value }) => value && value.own.date !== timing.date) ?? [];
    return Math.log(1 - 0.97 * elsewhere.reduce((sum, { chance }) => sum + chance, 0));
  }

  return (anchor, time) =>
    hasGone(anchor, survey) ? unjoined(anchor) : join(join(join(withDay(anchor), 'time', time), 'end'), 'run');
}
