// A ticket or confirmation spreads one thing over several dates. Here the first takes in the others.
import { clockToMinutes } from '../../time/clock';
import { daysBetween } from '../../time/day';
import { stated } from '../dates/phrases';
import { hasClock, hasDay, type When } from '../dates/when';
import { openingTokens } from '../page/outline';
import { pattern } from '../text/patterns';
import { type Anchor, isBooked, restate, type Survey, takeIn, textOf } from './anchors';

const NOT_A_TIMETABLE = pattern`\b(?:(?:call|service|reservation|customer) (?:cent(?:er|re)|care)|office|refund|daily)\b|%`;
export const FLYING = 'flights?|fly|flying|air(?:lines?|ways|port|bus)?|boeing';
const TRAVEL = pattern`\b(?:${FLYING}|trains?|rail\w*|coach(?! [a-z]{3,}\b(?<!station))|\w*bus|ferry|sailing|journey|\w*ship|vessel|boarding point|origin)\b`;
const TICKET = pattern`\b(?:depart\w*|dep|outbound|outward|passengers?|seats?|itinerary|boarding|booking|confirmation|e?-?tickets?|locator|reservation)\b`;
const OUTING = pattern`\b(?:parents?|pupils|students|doors open|venue|agenda|table for|rental|car hire|fixtures|practice|season)\b`;
const NAMES_TWO_AIRPORTS = /\b[A-Z]{3}\b.{0,20}(?: to |-|>).{0,24}\b[A-Z]{3}\b/;
const ARRIVING = pattern`\b(?:check[ -]?in|arriv(?:es?|al|ing)|arr)\b`;
const LEAVING = pattern`\b(?:check[ -]?out|depart\w*|dep|leav\w+)\b`;
const HANDOVER = pattern`^(?:\w+ )?(?:(pick[ -]?up|collect\w*)|drop[ -]?off|return)\b`;
const NOT_A_STOP = pattern`\b(?:check[ -]?in|boarding(?: time)?:?$|boards|clos\w+|opens?|bag|booked|issued|sent|hours|by|before|(?<!\t)until|was|cancel\w*|valid\w*|travel time|duration|printed|purchase\w*|issue|request|reporting|available)`;
const MAX_STAY_DAYS = 60;
const MAX_DATES_APART = 3;
const MAX_CHANGE_MIN = 240;
const MAX_BOOKING_DATES = 60;

/** The words that say what a date is: those before it, or the short line above. */
function captionOf({ sentence, at, datesBefore }: Anchor, { blocks, dates }: Survey): string {
  const previous = dates[datesBefore - 1];
  const own = textOf(sentence, {
    from: Math.max(at - 6, previous?.sentence === sentence ? previous.at + 1 : 0),
    to: at,
  });
  const above = blocks[sentence.block.index - 1];
  return /[a-z]{3}/.test(own) ||
    (above?.shape !== 'name' && above?.shape !== 'label') ||
    openingTokens(above).length > 4
    ? own
    : `${above.sentences[0]?.wording.text} ${own}`.trim();
}

function joinStays(survey: Survey): void {
  const [arriving, leaving] = [ARRIVING, LEAVING].map((words) =>
    survey.dates.filter((date) => words.test(captionOf(date, survey))),
  ) as [Anchor[], Anchor[]];
  for (const first of arriving) {
    // "Arriving" ends a journey, but begins a stay.
    const { day, lastDay, ...rest } = first.when;
    if (!day && lastDay && !leaving.some(({ index }) => index < first.index))
      restate(first, [{ ...rest, day: lastDay }]);
    const last = leaving.find(({ when, index }) => index > first.index && when.day);
    if (
      !last ||
      first.role ||
      !first.when.day ||
      first.when.lastDay ||
      last.datesBefore - first.datesBefore > MAX_DATES_APART
    )
      continue;
    const nights = daysBetween(first.own.date, last.own.date);
    const endsAJourney =
      leaving.some(({ index, when }) => index < first.index && hasClock(when)) &&
      !/check/i.test(captionOf(last, survey));
    if (nights < 1 || nights > MAX_STAY_DAYS || endsAJourney) continue;
    const clockOf = (day: Anchor, alike: Anchor[]): Anchor | undefined =>
      [
        day,
        ...survey.dates
          .slice(day.datesBefore + 1, day.datesBefore + 2)
          .filter(({ sentence }) => sentence.index <= day.sentence.index + 1 && sentence.block.shape !== 'field'),
        ...alike,
      ].find((date) => hasClock(date.when) && (date === day || !hasDay(date.when)));
    const [arrival, departure] = [clockOf(first, arriving), clockOf(last, leaving)];
    const when = stated({
      day: first.when.day,
      lastDay: last.when.day,
      start: arrival?.when.start,
      end: departure?.when.end ?? departure?.when.start,
      unbroken: true,
      allDay: true,
    });
    const again = survey.dates.filter(({ own }) => own.date === first.own.date && own.span?.lastDay === last.own.date);
    takeIn(first, [...new Set([last, ...again, arrival ?? last, departure ?? last])], [when], 'stay');
  }
}

function joinLegs(survey: Survey): void {
  const stops = survey.dates
    .filter(
      (date) =>
        !date.role &&
        hasClock(date.when) &&
        !date.phrase?.isFormer &&
        !date.when.repeat &&
        !NOT_A_TIMETABLE.test(date.sentence.wording.text) &&
        (date.sentence.block.shape !== 'prose' ||
          date.sentence.block.role === 'row' ||
          NAMES_TWO_AIRPORTS.test(date.sentence.wording.text)) &&
        !NOT_A_STOP.test(captionOf(date, survey)),
    )
    .filter(
      ({ own, when }) =>
        !hasDay(when) ||
        own.date > survey.read.day ||
        (own.date === survey.read.day && (own.start ?? '') > survey.read.clock),
    );
  const dayAbove = ({ datesBefore }: Anchor): Anchor | undefined =>
    survey.dates.slice(0, datesBefore + 1).findLast(({ when }) => hasDay(when));
  const legs: Anchor[][] = [];
  for (const stop of stops) {
    const [leg = [], caption] = [legs.at(-1), captionOf(stop, survey)];
    const last = leg.at(-1);
    const isUnderWay = leg.reduce((count, { when }) => count + (when.start && when.end ? 2 : 1), 0) % 2 === 1;
    const isNear = last && stop.sentence.index - last.sentence.index < 12;
    const wait = last
      ? clockToMinutes(stop.own.start ?? '') -
        clockToMinutes(last.own.start ?? '') -
        (last.when.end && last.when.start ? (last.own.durationMin ?? 0) : 0)
      : 0;
    const isNewDay = survey.dates
      .slice((last?.datesBefore ?? 0) + 1, stop.datesBefore + 1)
      .some(({ when, own }) => hasDay(when) && own.date !== dayAbove(last ?? stop)?.own.date);
    const isAnotherDay =
      last && hasDay(last.when) && hasDay(stop.when) && daysBetween(last.own.date, stop.own.date) > 2;
    const goesOn = isUnderWay
      ? !LEAVING.test(caption) || ARRIVING.test(caption)
      : wait > 0 && wait <= MAX_CHANGE_MIN && !isNewDay;
    if (isNear && goesOn && !isAnotherDay) leg.push(stop);
    else legs.push([stop]);
  }
  for (const leg of legs) {
    const [first, last] = [leg[0], leg.at(-1)];
    if (!first || !last || (first === last && !first.when.end && !LEAVING.test(captionOf(first, survey)))) continue;
    const end = first === last ? first.when.end : (last.when.end ?? last.when.start);
    takeIn(first, leg, [stated({ ...first.when, end, lastDay: undefined, unbroken: undefined })], 'journey');
  }
}

function markHandovers({ dates, blocks }: Survey): void {
  for (const date of dates.filter(({ when, sentence }) => when.day && sentence.block.shape !== 'prose')) {
    const { index } = date.sentence.block;
    const caption = blocks
      .slice(Math.max(0, index - 2), index + 1)
      .map(({ sentences }) => HANDOVER.exec(sentences[0]?.wording.text ?? ''))
      .findLast(Boolean);
    if (caption) date.role = caption[1] ? 'pick-up' : 'drop-off';
  }
}

export function joinBookings(survey: Survey): void {
  if (survey.dates.length > MAX_BOOKING_DATES || survey.genre === 'chat') return;
  const lines = survey.sentences.filter(({ block }) => block.shape !== 'prose').map(({ wording }) => wording.text);
  const text = survey.sentences.map(({ wording }) => wording.text).join('\n');
  if (survey.topic === 'hire') markHandovers(survey);
  if (survey.dates.some(isBooked)) return;
  if (LEAVING.test(text)) joinStays(survey);
  const isTicket =
    lines.length > 3 &&
    4 * lines.length > survey.sentences.length &&
    (TRAVEL.test(text) || /^dep.*\n(?:.*\n){0,3}arr/im.test(text)) &&
    TICKET.test(text) &&
    !OUTING.test(text);
  if (
    isTicket ||
    (/\bfl(?:ight|y)|\b(?:outbound|outward|trip)\b[^]{0,300}\([a-z]{3}\)/i.test(text) && NAMES_TWO_AIRPORTS.test(text))
  )
    joinLegs(survey);
}
