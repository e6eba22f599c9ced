import { clockToMinutes } from '../../time/clock';
import { daysBetween, weekdayOf } from '../../time/day';
import { type Anchor, shareAClause, type Survey, textOf } from '../candidates/anchors';
import { giversOf, joined, type Part, PARTS } from '../candidates/joins';
import { hasClock, hasDay } from '../dates/when';
import { type Clues, type Option, rank, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { openingTokens, recordRelation } from '../page/outline';
import { countIn, isEvent, isTelling } from '../page/tokens';
import { predicateAt } from '../page/verbs';
import { lengthOf } from '../slots/clock';
import { timingOf } from '../slots/timing';
import { giverOf, type Timed } from './candidate';
import { joinEvidence } from './print-evidence';
import { addReplies } from './replies';
import { addWords, distance, nearness, neighbourClues, settingOf, sharedWords } from './surroundings';

const addTakersWords = neighbourClues('own');
const addGiversWords = neighbourClues('giver');

function addWhatLiesBetween(clues: Clues, taker: Anchor, giver: Anchor, { dates }: Survey): void {
  const isAfter = giver.index > taker.index;
  const [first, second] = isAfter ? [taker, giver] : [giver, taker];
  const near = shareAClause(taker, giver) ? 'clause' : nearness(taker.sentence, giver.sentence);
  clues.add('near', near, isAfter).add('near kinds', near, taker.kind, giver.kind);
  clues.add('near shapes', near, taker.sentence.block.shape, giver.sentence.block.shape);
  clues.add('distance', distance(taker.sentence, giver.sentence), giver.kind);
  clues.add(
    'distance shapes',
    distance(taker.sentence, giver.sentence),
    taker.sentence.block.shape,
    giver.sentence.block.shape,
  );
  const between = dates.slice(first.datesBefore + (first.phrase ? 1 : 0), second.datesBefore).slice(0, 30);
  const otherDays = between.filter(
    ({ when, own }) => hasDay(when) && own.date !== taker.own.date && own.date !== giver.own.date,
  );
  clues.add('days between', Math.min(otherDays.length, 2), isAfter);
  clues.add('times between', roughly(between.filter(({ when }) => hasClock(when)).length), isAfter);
  const { tokens, block } = taker.sentence;
  const { index, diary, shape } = giver.sentence.block;
  if (block.diary && index !== block.index) {
    const fromList = index < block.diary.first ? index - block.diary.first : Math.max(0, index - block.diary.last);
    clues
      .add('from the list', roughly(fromList), giver.kind)
      .add('by the list', Math.sign(fromList), shape, giver.kind);
  }
  if (diary && index !== block.index) clues.add('in a list', giver.kind, taker.kind);
  if (block.record) clues.add('record', recordRelation(block, giver.sentence.block), block.shape === 'field', isAfter);
  // The giver may have a day of its own closer by.
  const nearer = dates
    .slice(Math.max(0, giver.datesBefore - 3), giver.datesBefore + 4)
    .filter(
      (date) =>
        date !== taker &&
        date !== giver &&
        hasDay(date.when) &&
        date.own.date !== taker.own.date &&
        date.sentence.block.paragraph === giver.sentence.block.paragraph,
    );
  clues.add(
    'has a nearer day',
    nearer.length > 0,
    nearer.some(({ sentence }) => sentence === giver.sentence),
    near,
  );
  clues.add('same heading', block.heading === giver.sentence.block.heading, shape === 'prose', block.shape === 'prose');
  const { tense, subject, verb } = predicateAt(giver.sentence.tokens, giver.clause, giver.at);
  if (near !== 'clause')
    clues
      .add('giver tense', tense, subject)
      .add('giver verb', verb)
      .add('giver opens', giver.sentence.tokens[0]?.word.id);
  if (taker.sentence !== giver.sentence) {
    clues.addLevel('shared words', sharedWords(giver.sentence.tokens, tokens), [1, 2, 3]);
    return;
  }
  clues.add('tokens between', roughly(second.at - first.at), isAfter);
  clues.add('gap', tokens[first.at + 1]?.form, tokens[second.at - 1]?.form, isAfter);
  for (let at = first.at + 1; at < Math.min(second.at, first.at + 12); at++)
    clues.add('between', tokens[at]?.form, isAfter);
}

/** Whether what the giver says suits what is known already. */
function addFit(clues: Clues, part: Part, timed: Timed, giver: Anchor, { dates }: Survey): void {
  const { anchor, timing, whens } = timed;
  const day = !hasDay(giver.when) ? 'none' : giver.own.date === timing.date ? 'same' : 'other';
  clues.add('day', day, giver.kind, anchor.kind).add('forms', anchor.when.day?.form, giver.when.day?.form, day);
  clues.add('gave the day', giver === giverOf(timed, 'day'), anchor.kind);
  clues.add('has', Boolean(giver.when.start), Boolean(giver.when.end), Boolean(giver.when.lastDay));
  clues.add('is past', hasDay(giver.when) && giver.own.date < anchor.setting.read.day);
  const nearby = dates.slice(Math.max(0, giver.datesBefore - 12), giver.datesBefore + 13);
  const ofItsKind = nearby.filter(
    (other) => other !== giver && (part === 'time' || part === 'end' ? hasClock(other.when) : hasDay(other.when)),
  );
  const agrees = (other: Anchor): boolean =>
    part === 'time' || part === 'end' ? other.own.start === giver.own.start : other.own.date === giver.own.date;
  clues.add('said again', roughly(ofItsKind.filter(agrees).length), ofItsKind.every(agrees));
  clues.add('others later', roughly(ofItsKind.filter((other) => other.index > giver.index && !agrees(other)).length));

  if (part === 'day') {
    clues.add('is its heading', giver === anchor.dayHeading, anchor.sentence.block.role, anchor.kind);
    if (anchor.when.day?.weekday ?? anchor.when.repeat)
      clues.add(
        'weekday',
        weekdayOf(giver.own.date) === weekdayOf(timing.date),
        Boolean(giver.when.lastDay),
        anchor.kind,
      );
  } else if (part === 'run') {
    clues.add('days', roughly(daysBetween(timing.date, giver.own.date)), anchor.kind, giver.kind);
    clues.add('weekday', weekdayOf(giver.own.date) === weekdayOf(timing.date), anchor.kind, giver.kind);
  } else if (giver.own.start) {
    const minutes = clockToMinutes(giver.own.start);
    const next = ofItsKind.find((other) => other.index > giver.index);
    const goesOn =
      next?.own.start &&
      next.own.start > giver.own.start &&
      next.sentence.index - giver.sentence.index < 4 &&
      !hasDay(next.when);
    clues
      .add(
        'written',
        giver.when.start?.exact,
        /[:.]\d/.test(textOf(giver.sentence, { from: giver.at, to: giver.at + 1 })),
      )
      .add('round', minutes % 5 === 0)
      .add('goes on', Boolean(goesOn), giver.sentence.block.shape);
    clues.add(
      'earliest',
      ofItsKind.every(({ own }) => (own.start ?? '') >= (giver.own.start ?? '')),
    );
    clues.add(
      'latest',
      ofItsKind.every(({ own }) => (own.start ?? '') <= (giver.own.start ?? '')),
    );
    clues.add('zones', whens[0]?.zone !== undefined, giver.when.zone !== undefined);
  }
  if (part === 'end') {
    const length = lengthOf(joined(part, whens, giver, anchor)[0] ?? {}) ?? 0;
    clues.addLevel('length', length, [16, 31, 61, 121, 300, 540, 700], giver.kind === '<length>');
    const start = giverOf(timed, 'time') ?? anchor;
    if (giver.kind === '<length>')
      clues.add(
        'a length',
        giver.sentence.block.shape === 'prose',
        giver.sentence === start.sentence,
        giver.sentence.tokens.slice(giver.at + 1, giver.at + 4).some(isEvent),
      );
    clues.add(
      'from the start',
      roughly(giver.datesBefore - start.datesBefore),
      nearness(start.sentence, giver.sentence),
    );
    clues.add(
      'like the start',
      start.sentence.block.shape,
      giver.sentence.block.shape,
      Boolean(start.when.end) === Boolean(giver.when.end),
    );
    clues
      .add('both end', Boolean(start.when.end), Boolean(giver.when.end))
      .add('roles', start.role, giver.role, start.dayHeading === giver.dayHeading);
  }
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
  nobody
    .add('nobody has', Boolean(when.end), Boolean(when.lastDay), Boolean(when.loose))
    .add('nobody, day given', Boolean(giverOf(timed, 'day')), anchor.kind);
  addTakersWords(nobody, (part === 'end' && giverOf(timed, 'time')) || anchor);

  const options = givers.map(({ giver, nth }) => {
    const clues = model.clues(part, settingOf(survey)).assume(joinEvidence(part, anchor, giver, survey));
    const { sentence, clause } = giver;
    clues.add('nth', nth, anchor.kind).add('nth of', nth, Math.min(givers.length, 4));
    clues.add(
      'words before',
      anchor.sentence.tokens[anchor.at - 1]?.form,
      sentence.tokens[giver.at - 1]?.form,
      sentence === anchor.sentence,
    );
    clues.add(
      'giver names',
      roughly(countIn(sentence.tokens, clause.from, clause.to, isTelling)),
      sentence === anchor.sentence,
    );
    addGiversWords(clues, giver);
    if (sentence.block.shape === 'date')
      addWords(clues, 'above giver', openingTokens(survey.blocks[sentence.block.index - 1]), 0, 3);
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
export function settingFor(
  { anchor, joins, half }: Pick<Timed, 'anchor' | 'joins' | 'half'>,
  moreWords = '',
): Anchor['setting'] {
  const timed = joins.time?.[0]?.value?.setting;
  return { ...anchor.setting, half, words: `${anchor.setting.words} ${timed?.words ?? ''} ${moreWords}` };
}

/** `time` settles who gives that part. */
export function chooseJoins(anchor: Anchor, survey: Survey, model: Model, time?: Anchor): Timed {
  const hasGone =
    anchor.when.day &&
    !anchor.when.repeat &&
    (anchor.when.day.form === 'past' || daysBetween(anchor.own.span?.lastDay ?? anchor.own.date, survey.read.day) > 1);
  if (hasGone && anchor.whens.length === 1 && survey.genre !== 'typed') return unjoined(anchor);
  return PARTS.reduce((timed, part) => {
    const options = joinOptions(part, timed, survey, model);
    const ranked = rank(options);
    if (part === 'time' && time)
      ranked.sort((left, right) => Number(right.value === time) - Number(left.value === time));
    return options.length > 0 ? withJoin(timed, part, ranked) : timed;
  }, unjoined(anchor));
}
