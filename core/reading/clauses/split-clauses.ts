import { isIdle } from './intent';
import { type JointKind, JOINTS } from './joints';
import { isNarrative } from './narrative';
import { joined, type Side, sideOf } from './side';
import { cutAt, type Stretch } from './stretch';

type Test = (left: Side, right: Side, joint: JointKind) => boolean;

const plansNothing = ({ intent }: Side): boolean => isIdle(intent) || intent === 'cancellation' || intent === 'refusal';
const saysSomething = ({ named, dated }: Side): boolean => named || dated;
const startsAfresh = (side: Side): boolean => side.statement || side.surelyCommand || side.proposes || side.changes;
const clash = (left: Side, right: Side): boolean => (left.day && right.day) || (left.clock && right.clock);
const isBareName = ({ intent, dated, event }: Side): boolean => intent === 'label' && !dated && !event;
const always: Test = () => true;
const never: Test = () => false;

/** The first case that `applies` to a joint says whether its two sides stand `apart`. */
const CASES: { applies: Test; apart: Test }[] = [
  {
    // "Great game, training Thursday at 6"
    applies: plansNothing,
    apart: (left, right, joint) =>
      left.intent === 'boilerplate'
        ? startsAfresh(right) && right.dated
        : (startsAfresh(right) && !right.dependent) ||
          (right.named &&
            !right.dependent &&
            (joint === 'and' ? clash(left, right) || right.clock : right.dated || right.fullCommand)),
  },
  {
    // "Match on Saturday, hope you can come"
    applies: (_, right) => plansNothing(right),
    apart: (left, right, joint) =>
      saysSomething(left) &&
      (joint !== 'and' || left.dated) &&
      !(right.intent === 'past' && (!right.named || right.dependent)),
  },
  // "Boots and water bottles please"
  {
    applies: (left, right, joint) =>
      joint === 'and' && right.intent === 'prep' && isBareName(left) && !startsAfresh(right) && !right.fullCommand,
    apart: never,
  },
  {
    // "Swim at 4, bring goggles"
    applies: (_, right) => right.intent === 'prep' && !right.bareVerb,
    apart: (left, right) => saysSomething(left) && (left.intent !== 'prep' || clash(left, right)),
  },
  // "Thursday at two, no wait, Friday"
  { applies: (left, right) => right.changes && left.dated && right.dated && !right.dependent, apart: always },
  // "Alfie is ill could we do Friday"
  {
    applies: (left, right) => right.proposes && left.statement && !left.event && !right.dependent,
    apart: (left, right) => !left.dated || clash(left, right),
  },
  // "No dramas, let's say 3"
  {
    applies: (left, right) =>
      (right.suggests || (right.proposes && !right.day && !right.named)) &&
      !left.dated &&
      !left.event &&
      !left.fullCommand,
    apart: always,
  },
  // "Could we do 1.30, swimming runs over"
  { applies: (left, right) => left.suggests && left.dated && !left.named && right.statement, apart: always },
  // "Stand-up at 9, lunch and learn at 12"
  { applies: (left, right, joint) => joint === 'and' && right.bareVerb && !left.endsWithTime, apart: never },
  {
    // "On Friday, dentist at 3"
    applies: (left) => !left.named,
    apart: (left, right) => clash(left, right) && right.named && !right.startsWithTime && !right.dependent,
  },
  // "Party on Saturday, 2pm at the hall"
  {
    applies: (_, right) => !right.named || right.dependent,
    apart: (left, right, joint) =>
      right.named &&
      (joint === 'semicolon' ||
        (left.clock && right.clock && (joint === 'then' || (right.event && left.day && right.day)))),
  },
  { applies: (_, __, joint) => joint === 'semicolon', apart: always },
  // "Sign and return the form"
  { applies: (left, _, joint) => left.bareVerb && (joint === 'runOn' || !left.dated), apart: never },
  // "Hmm right Tuesday I've got the vet at four"
  {
    applies: (left, right, joint) =>
      joint === 'leadIn' &&
      left.endsWithTime &&
      !left.clock &&
      !left.event &&
      !left.fullCommand &&
      right.clock &&
      !right.day,
    apart: never,
  },
  // "Mondays at 4, from 8 to 29 November"
  {
    applies: (left, right) =>
      left.repeats && right.startsWithTime && !right.clock && !right.event && !right.fullCommand,
    apart: never,
  },
  // "Game at 10, arrive early"
  { applies: (left, right, joint) => right.intent === 'instruction' && left.dated && joint !== 'runOn', apart: always },
  {
    // "Practice Tue and Thu at 5:30 Field 3", but "Mon dentist 3pm, Tue gym"
    applies: (left, right) => left.dated && right.dated && left.endsWithTime && right.startsWithTime,
    apart: (left, right, joint) =>
      (clash(left, right) || right.fullCommand || right.statement) &&
      (left.clock || joint !== 'and' || right.fullCommand || right.statement),
  },
  {
    // "Dentist Tuesday, gym at 6"
    applies: (left, right) => left.dated && right.dated,
    apart: (left, right, joint) =>
      clash(left, right) ||
      right.event ||
      right.fullCommand ||
      right.statement ||
      (left.clock && left.endsWithTime && joint === 'comma') ||
      joint === 'then' ||
      (joint === 'and' && !left.statement),
  },
  {
    // "Ring the council and post the parcel", but "bring a hat and water bottle"
    applies: (_, right) => right.fullCommand,
    apart: (left, right, joint) =>
      right.surelyCommand ||
      (right.dated && (right.lowerCase || !left.statement || joint !== 'and')) ||
      (left.intent !== 'prep' && !(left.statement && joint === 'and')),
  },
  {
    applies: (left) => left.intent === 'prep',
    apart: (_, right) => right.statement || (right.clock && (right.event || right.day)),
  },
  {
    // "The fair is on Friday and we need helpers"
    applies: (_, right) => right.statement,
    apart: (left, _, joint) => left.dated || left.fullCommand || (left.statement && joint !== 'leadIn'),
  },
  { applies: (_, __, joint) => joint === 'then', apart: (left) => !left.statement || left.dated },
  {
    applies: (left) => left.statement,
    apart: (left, right, joint) => joint === 'comma' && right.event && right.clock && !left.event,
  },
  {
    // "Dentist at 3 and groceries", but "lunch with Sam and Priya"
    applies: (_, __, joint) => joint === 'and',
    apart: (left, right) =>
      (left.endsWithTime && (left.clock || right.event)) || (left.fullCommand && right.event && right.clock),
  },
  {
    // "Groceries, laundry, gym", but "milk, eggs, bread"
    applies: (_, __, joint) => joint === 'comma',
    apart: (left, right) =>
      (left.inDayList && right.lowerCase && !left.fullCommand && !left.clock) ||
      (right.event &&
        !(left.clock && right.venue) &&
        (left.dated
          ? left.startsWithTime || (left.endsWithTime && right.lowerCase)
          : left.event || (left.fullCommand && right.dated))),
  },
];

function splitAt(stretch: Stretch, [joint, findGaps]: (typeof JOINTS)[number]): Stretch[] {
  const gaps = findGaps(stretch);
  if (gaps.length === 0) return [stretch];
  const sides = cutAt(stretch, gaps).map(sideOf);
  const cuts = gaps.filter((_, index) => {
    const [left, right] = [sides[index], sides[index + 1]];
    if (!left || !right) return false;
    const isCut = CASES.find(({ applies }) => applies(left, right, joint))?.apart(left, right, joint);
    sides[index + 1] = { ...(isCut ? right : joined(left, right)), inDayList: left.inDayList };
    return isCut;
  });
  return cuts.length === 0 ? [stretch] : cutAt(stretch, cuts);
}

/** Cuts a sentence wherever both sides are things of their own. */
export function splitClauses(sentence: Stretch): Stretch[] {
  if (sentence.mentions.length === 0 && isNarrative(sentence.text)) return [sentence];
  const clauses: Stretch[] = [];
  const splitFrom = (rank: number, stretch: Stretch): void => {
    const joint = JOINTS[rank];
    if (joint) for (const part of splitAt(stretch, joint)) splitFrom(rank + 1, part);
    else clauses.push(stretch);
  };
  splitFrom(0, sentence);
  return clauses;
}
