import { pattern } from '../text/patterns';
import { CONJUNCTION, DETERMINER, NOUN_FOLLOWS } from '../words/grammar';
import { MOVED } from '../words/changes';
import { startsWithTaskVerb } from '../words/verbs';
import { isDated, type Mention } from './when';

const MAX_NAME_CHARS = 60;
const LOOK_AHEAD = 4;

const IS_SPELLED_OUT = pattern`^[a-z]+day$`;
const AFTER_DETERMINER = pattern`(?:^|\b${DETERMINER} )$`;
const AFTER_FIRST_WORD = pattern`^[\w-]+(?: up| off)? $`;
const STARTS_ANOTHER_THING = pattern`[,;:(\t/]|\b(?:${CONJUNCTION}|${MOVED}|to|for|until|from|starts?|starting|now)\b`;

/** Whether nothing stands before a weekday that it could be the day of. */
function opensAName(before: string): boolean {
  return AFTER_DETERMINER.test(before) || (AFTER_FIRST_WORD.test(before) && startsWithTaskVerb(before));
}

/** In "Sunday school picnic on Saturday" the weekday opens a name, and the name has a day of its own. */
function isPartOfAName({ start, end, when }: Mention, later: Mention[], sentence: string): boolean {
  if (when.day?.form !== 'weekday' || !IS_SPELLED_OUT.test(sentence.slice(start, end))) return false;
  const [ownDay, clock] = later.filter((mention) => isDated(mention.when) && !mention.inTitle);
  if (!ownDay?.when.day || ownDay.when.day.form === 'week' || ownDay.start - end > MAX_NAME_CHARS) return false;
  const name = sentence.slice(later[0]?.when.loose && later[0].start === end + 1 ? later[0].end : end, ownDay.start);
  // "Monday dentist Tuesday gym" is a list with the days in front.
  const timeEnd = (clock?.when.start ? clock : ownDay).end;
  const isList = NOUN_FOLLOWS.test(sentence.slice(timeEnd, timeEnd + MAX_NAME_CHARS));
  return (
    opensAName(sentence.slice(Math.max(0, start - MAX_NAME_CHARS), start)) &&
    NOUN_FOLLOWS.test(name) &&
    !startsWithTaskVerb(name) &&
    !STARTS_ANOTHER_THING.test(name) &&
    !isList
  );
}

/** Drops each weekday that is part of a name, with the "Night" of "Friday Night Lights". */
export function withoutDaysInNames(mentions: Mention[], sentence: string): Mention[] {
  let nameGoesOnAt = -1;
  return mentions.filter((mention, index) => {
    if (mention.start === nameGoesOnAt) return false;
    if (!isPartOfAName(mention, mentions.slice(index + 1, index + 1 + LOOK_AHEAD), sentence)) return true;
    nameGoesOnAt = mention.end + 1;
    return false;
  });
}
