import { daysBetween } from '../../time/day';
import { countedFrom } from '../dates/day-rules';
import { completedBy, merged, stated } from '../dates/phrases';
import { hasClock, hasDay, type When } from '../dates/when';
import { type Block, isListed } from '../page/outline';
import type { Anchor, Survey } from './anchors';

/** The parts that an item may take from a date elsewhere: its day, its start, its end, and how it runs on over days. */
export const PARTS = ['day', 'time', 'end', 'run'] as const;
export type Part = (typeof PARTS)[number];

interface Join {
  lacks(when: When): boolean;
  gives(giver: Anchor, when: When, taker: Anchor): boolean;
  take(when: When, given: When): When;
}

const MAX_SPAN_DAYS = 370;
const DATES_SEARCHED = 30;
const GIVERS_EACH_WAY = 6;

const isIncomplete = ({ day }: When): boolean => day?.form === 'weekday' || day?.form === 'dayOfMonth';

const isBounded = (when: When): boolean => Boolean(when.lastDay ?? when.dayCount ?? when.occurrences);

/** Two entries of one list, or two rows, are about different things. */
const areSiblings = (left: Block, right: Block): boolean =>
  left !== right && left.role === right.role && left.parent === right.parent && (isListed(left) || left.role === 'row');

function isAnotherEntry({ sentence: { block } }: Anchor, { sentence: { block: own } }: Anchor): boolean {
  if (block.listing && block.listing === own.listing)
    return block.record !== own.record && (block.shape !== 'prose' || block === block.record);
  return block !== own && block.shape !== 'field' && Boolean(block.diary) && block.diary === own.diary;
}

const JOINS: Record<Part, Join> = {
  day: {
    lacks: (when) => isIncomplete(when) || (!when.day && (!when.lastDay || Boolean(when.repeat))),
    gives: ({ when: given, sentence }, when, taker) =>
      !taker.phrase && areSiblings(sentence.block, taker.sentence.block) && sentence.block.shape !== 'date'
        ? false
        : isIncomplete(when)
          ? given.day?.form === 'date' || given.day?.form === (when.day?.form === 'weekday' ? 'week' : 'month')
          : when.repeat
            ? Boolean(given.day)
            : hasDay(given) && given.day?.form !== 'month',
    take(when, { day, lastDay, repeat, dayCount, occurrences, loose }) {
      if (!when.day || !day)
        return merged({ ...when, inheritsDay: true }, stated({ day, lastDay, repeat, dayCount, occurrences, loose }));
      const completed = completedBy(when.day, day);
      return { ...when, day: completed === when.day ? countedFrom(day, when.day) : completed };
    },
  },
  time: {
    lacks: (when) => !hasClock(when) && !when.allDay,
    gives: ({ when, sentence: { block } }, _, taker) =>
      hasClock(when) &&
      !(hasDay(when) && areSiblings(block, taker.sentence.block)) &&
      (!block.diary || block.diary !== taker.sentence.block.diary || block === taker.sentence.block),
    take: (when, { start, end, zone, lengthMin, loose, minutesFromNow, alternative }) =>
      merged(
        stated({
          start,
          end,
          zone,
          lengthMin,
          minutesFromNow,
          alternative: alternative?.start && { start: alternative.start },
        }),
        merged(when, stated({ loose })),
      ),
  },
  end: {
    lacks: (when) => Boolean(when.start ?? when.minutesFromNow) && !when.lengthMin,
    gives: (giver, when, taker) =>
      hasClock(giver.when)
        ? giver.when.start !== when.start && giver.sentence.index >= taker.sentence.index
        : Boolean(giver.when.lengthMin),
    take: (when, { start, end = start, lengthMin }) => stated({ ...when, end, lengthMin }),
  },
  run: {
    lacks: (when) => hasDay(when) && !(when.repeat && isBounded(when)),
    gives({ when: given, own, index }, when, taker) {
      if (given.repeat) return !when.repeat || given.repeat.interval > 1;
      if (isBounded(when)) return false;
      if (given.dayCount ?? given.occurrences) return true;
      if (given.lastDay && when.repeat) return true;
      return (
        index > taker.index &&
        hasDay(given) &&
        own.date > taker.own.date &&
        daysBetween(taker.own.date, own.date) < MAX_SPAN_DAYS
      );
    },
    take(when, { day, lastDay, dayCount, occurrences, repeat, start, end = start }) {
      if (repeat ?? dayCount ?? occurrences) return merged(when, stated({ repeat, lastDay, dayCount, occurrences }));
      return when.repeat
        ? { ...when, lastDay: lastDay ?? day }
        : stated({ ...when, lastDay: lastDay ?? day, end, unbroken: true, allDay: true });
    },
  },
};

/** The dates that could give an anchor a part that it lacks, the nearest of each side first. */
export function giversOf(part: Part, anchor: Anchor, when: When, { dates }: Survey): { giver: Anchor; nth: number }[] {
  const { lacks, gives } = JOINS[part];
  const isATerm =
    part === 'time' &&
    anchor.own.span &&
    /\b(?:term|semester)\b/i.test(anchor.setting.words) &&
    anchor.sentence.block.listing;
  if (!lacks(when) || anchor.role === 'stay' || isATerm) return [];
  const isWithinProgramme = part === 'end' && anchor.role === 'middle time';
  const givers: { giver: Anchor; nth: number }[] = [];
  for (const step of [-1, 1]) {
    const first = step < 0 ? anchor.datesBefore - 1 : anchor.datesBefore + (anchor.phrase ? 1 : 0);
    const most = part === 'run' || (part === 'day' && step > 0) ? 3 : GIVERS_EACH_WAY;
    for (let passed = 0, nth = 0; passed < DATES_SEARCHED; passed++) {
      const giver = dates[first + step * passed];
      if (!giver || (isWithinProgramme && giver.sentence.block !== anchor.sentence.block)) break;
      // A programme ends at its last time, however many come between.
      const isInReach = nth < most || (part === 'end' && giver.role === 'last time');
      if (
        isInReach &&
        giver.role !== 'taken in' &&
        giver.role !== 'left out' &&
        (part === 'day' || !isAnotherEntry(giver, anchor)) &&
        gives(giver, when, anchor)
      )
        givers.push({ giver, nth: step * ++nth });
    }
  }
  const heading = part === 'day' && anchor.dayHeading;
  if (heading && gives(heading, when, anchor) && !givers.some(({ giver }) => giver === heading))
    givers.push({ giver: heading, nth: -GIVERS_EACH_WAY });
  return givers;
}

/** A giver's day is counted from when its own message was written. */
function asGiven(given: When, giver: Anchor, taker: Anchor): When {
  const { day } = given;
  const written = giver.setting.written.day;
  return day && written !== taker.setting.written.day
    ? { ...given, day: { ...day, on: () => day.on(written), doubt: () => day.doubt?.(written) } }
    : given;
}

export function joined(part: Part, whens: When[], giver: Anchor, taker: Anchor): When[] {
  const differ = (left: When, right: When): boolean =>
    part === 'day' ? left.day !== right.day : left.start !== right.start;
  const isList = (part === 'day' || part === 'time') && whens.length === 1 && !(part === 'day' && taker.when.day);
  const givens = giver.whens.filter((given, index) => index === 0 || (isList && differ(given, giver.when)));
  return whens.flatMap((when) => givens.map((given) => JOINS[part].take(when, asGiven(given, giver, taker))));
}
