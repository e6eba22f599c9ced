import { hasClock, hasDay } from '../mentions/when';
import { pattern, TIME_MARK, wordsOf } from '../patterns';
import { namesEvent } from '../words/events';
import { DETERMINER, PREPOSITION } from '../words/grammar';
import { changesPlan, type Intent, intentOf, isIdle } from './intent';
import { type JointKind, JOINTS } from './joints';
import { cutAt, headOf, type Stretch } from './stretch';
import { isNamed, wordingOf } from './wording';

/** What can be seen of one side of a joint. */
interface Side {
  intent: Intent;
  named: boolean;
  event: boolean;
  day: boolean;
  clock: boolean;
  startsWithTime: boolean;
  endsWithTime: boolean;
  /** It opens with a preposition or a label, so it adds to what went before. */
  dependent: boolean;
  /** A verb with an object of its own: "post the parcel", not "post it". */
  fullCommand: boolean;
  bareVerb: boolean;
  /** It has a lead-in or a determiner, so its first word is surely a verb. */
  surelyCommand: boolean;
  statement: boolean;
  changes: boolean;
  proposes: boolean;
}

const DEPENDENT = pattern`^[§\s]*(?:${PREPOSITION}\b(?<!\bre)|@|(?:which|who|where|or|if|as|including|followed)\b|(?:location|venue|where|room|ref|time|date):)`;
const LEANS_BACK = pattern`^\W*\w+ (?:it|them|him|her|one|back|there|up with|at|outside|by)\b(?! (?:a|the|some)\b)(?<!her(?= \w))|^\W*meet (?:at|in|outside|by)\b`;
const VERB_THEN_DETERMINER = pattern`^\w+ (?:\w+ )?${DETERMINER}\b`;

function sideOf(stretch: Stretch): Side {
  const { text, mentions } = headOf(stretch);
  const wording = wordingOf(text, mentions);
  const { whole, body, form, leads } = wording;
  const whens = mentions.map(({ when }) => when);
  const isAsked = leads.has('asking') || leads.has('resolving') || leads.has('noting');
  const bareVerb = form === 'command' && wordsOf(body).filter((word) => !/^(?:up|out|in|off)$/.test(word)).length === 1;
  return {
    intent: intentOf(wording, whens),
    named: isNamed(body),
    event: namesEvent(body),
    day: whens.some(hasDay),
    clock: whens.some(hasClock),
    startsWithTime: whole.startsWith(TIME_MARK),
    endsWithTime: whole.endsWith(TIME_MARK),
    dependent: DEPENDENT.test(body),
    fullCommand: form === 'command' && !bareVerb && (!LEANS_BACK.test(body) || leads.has('noting')),
    bareVerb,
    surelyCommand: isAsked || (form === 'command' && VERB_THEN_DETERMINER.test(body)),
    statement: form === 'statement',
    changes: changesPlan(wording),
    proposes: leads.has('proposing'),
  };
}

function joined(left: Side, right: Side): Side {
  return {
    ...(left.named || isIdle(left.intent) ? left : right),
    event: left.event || right.event,
    day: left.day || right.day,
    clock: left.clock || right.clock,
    startsWithTime: left.startsWithTime || (!left.named && right.startsWithTime),
    endsWithTime: right.endsWithTime,
    ...(left.bareVerb && right.named && { bareVerb: right.bareVerb, fullCommand: right.fullCommand }),
  };
}

const isDated = ({ day, clock }: Side): boolean => day || clock;
const plansNothing = ({ intent }: Side): boolean => isIdle(intent) || intent === 'cancellation' || intent === 'refusal';

/** Whether each side of a joint is a thing of its own. */
function standApart(left: Side, right: Side, joint: JointKind): boolean {
  const saysSomething = left.named || isDated(left);
  const clash = (left.day && right.day) || (left.clock && right.clock);
  const isNewStart = right.statement || right.surelyCommand || right.proposes || right.changes;

  if (plansNothing(left))
    return (
      isNewStart ||
      (right.named &&
        !right.dependent &&
        (joint === 'and' ? clash || right.clock : isDated(right) || right.fullCommand) &&
        left.intent !== 'boilerplate')
    );
  if (plansNothing(right))
    return saysSomething && !(right.intent === 'past' && !right.named) && (joint !== 'and' || isDated(left));
  if (right.intent === 'prep') return saysSomething && (left.intent !== 'prep' || clash);
  if (right.changes && isDated(left) && isDated(right)) return true;
  if (!left.named) return clash && right.named && !right.startsWithTime && !right.dependent;
  if (!right.named || (right.dependent && !right.statement)) return false;
  if (joint === 'semicolon') return true;
  if (left.bareVerb && (joint === 'runOn' || !isDated(left))) return false;
  if (right.intent === 'instruction' && isDated(left) && joint !== 'runOn') return true;

  if (isDated(left) && isDated(right)) {
    const insideOneTime = left.endsWithTime && right.startsWithTime;
    if (insideOneTime) return clash && (left.clock || joint !== 'and' || right.fullCommand || right.statement);
    return clash || right.event || right.fullCommand || joint === 'then' || (joint === 'and' && !left.statement);
  }
  if (right.fullCommand)
    return right.surelyCommand || isDated(right) || (left.intent !== 'prep' && !(left.statement && joint === 'and'));
  if (left.intent === 'prep') return isDated(right) && (right.statement || (right.event && right.clock));
  if (right.statement) return isDated(left) || (left.statement && joint !== 'leadIn') || left.fullCommand;
  if (joint === 'then') return !left.statement || isDated(left);
  if (left.statement) return joint === 'comma' && right.event && right.clock && !left.event;
  if (joint === 'and')
    return (left.endsWithTime && (left.clock || right.event)) || (left.fullCommand && right.event && right.clock);
  return (
    joint === 'comma' &&
    right.event &&
    (isDated(left) ? left.startsWithTime : left.event || (left.fullCommand && isDated(right)))
  );
}

/** Cuts a sentence wherever both sides are things of their own. */
export function splitClauses(sentence: Stretch): Stretch[] {
  return JOINTS.reduce(
    (stretches, [joint, findGaps]) =>
      stretches.flatMap((stretch) => {
        const gaps = findGaps(stretch);
        if (gaps.length === 0) return stretch;
        const sides = cutAt(stretch, gaps).map(sideOf);
        let left = sides[0];
        const cuts = gaps.filter((_, index) => {
          const right = sides[index + 1];
          if (!left || !right) return false;
          const isCut = standApart(left, right, joint);
          left = isCut ? right : joined(left, right);
          return isCut;
        });
        return cutAt(stretch, cuts);
      }),
    [sentence],
  );
}
