// A ticket or confirmation spreads one thing over several dates. Here the first takes in the others.
import { clockToMinutes } from '../../time/clock';
import { type Day, daysBetween } from '../../time/day';
import { stated } from '../dates/phrases';
import { hasClock, hasDay } from '../dates/when';
import { openingText, openingTokens } from '../page/outline';
import { casedPattern, pattern, piece } from '../text/patterns';
import { type Anchor, isBooked, restate, type Survey, takeIn, textOf } from './anchors';

const NOT_A_TIMETABLE = pattern`\b(?:(?:call|service|reservation|customer) (?:cent(?:er|re)|care)|office|refund|daily)\b|%|^\d+\.\d\d(?: - \d+\.\d\d)?$`;
export const FLYING = 'flights?|fly|flying|air(?:lines?|ways|port|bus)?|boeing';
const TRAVEL = pattern`\b(?:${FLYING}|trains?|rail\w*|coach(?! [a-z]{3,}\b(?<!station))|\w*bus|ferry|sailing|journey|\w*ship|vessel|boarding point|origin)\b`;
const TICKET = pattern`\b(?:depart\w*|dep|outbound|outward|passengers?|seats?|itinerary|boarding|booking|confirmation|e?-?tickets?|locator|reservation)\b`;
const OUTING = pattern`\b(?:parents?|pupils|students|doors open|venue|agenda|table for|rental|car hire|fixtures|practice|season)\b`;
const TELLS_OF_A_FLIGHT = /\bfl(?:ight|y)|\b(?:outbound|outward|trip)\b[^]{0,300}\([a-z]{3}\)/i;
const NAMES_TWO_AIRPORTS = /\b[A-Z]{3}\b.{0,20}(?: to |-|>).{0,24}\b[A-Z]{3}\b/;
const AIRPORT = piece`(?:[A-Z][a-zA-Z ]{2,24}\()?[A-Z]{3}\b\)?`;
/** "UA 512 SFO-ORD". Most sets of three capitals are airports, CEO and PDF too, so it must also depart. */
const NUMBERED_ROUTE = casedPattern`\b[A-Z]{2} ?\d{2,4}\W{1,3}${AIRPORT}(?: to | *(?:-|-?>) *)${AIRPORT}[^]{0,60}\b[Dd]ep(?:arts?|arting|arture)?\b`;
const ARRIVING = pattern`\b(?:check[ -]?in|arriv(?:es?|al|ing)|arr)\b`;
const LEAVING = pattern`\b(?:check[ -]?out|depart\w*|dep|leav\w+)\b`;
const HANDOVER = pattern`^(?:\w+ )?(?:(pick[ -]?up|collect\w*)|drop[ -]?off|return)\b`;
const NOT_A_STOP = pattern`\b(?:check[ -]?in|boarding(?: time)?:?$|boards|clos\w+|opens?|bag|booked|issued|sent|hours|by|before|(?<!\t)until|was|cancel\w*|valid\w*|travel time|duration|printed|purchase\w*|issue|request|reporting|available)`;
const MAX_STAY_DAYS = 60;
const MAX_DATES_APART = 3;
const MAX_SENTENCES_APART = 18;
const MAX_CHANGE_MIN = 240;
const MAX_BOOKING_DATES = 60;

/** The words that say what a date is: those before it, a check-in below it, or the short line above. */
function captionOf({ sentence, at, datesBefore }: Anchor, { blocks, dates }: Survey): string {
  const previous = dates[datesBefore - 1];
  const from = Math.max(at - 6, previous?.sentence === sentence ? previous.at + 1 : 0);
  const own = textOf(sentence, { from, to: at });
  const [above, below] = [blocks[sentence.block.index - 1], openingText(blocks[sentence.block.index + 1])];
  if (/[a-z]{3}/.test(own)) return own;
  const isCaption = (above?.shape === 'name' || above?.shape === 'label') && openingTokens(above).length <= 4;
  return isCaption
    ? `${openingText(above)} ${own}`.trim()
    : (/^check[ -]?(?:in|out)\b(?= [a-z ]+\d)/i.exec(below)?.[0] ?? own);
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
    if (!last || first.role || !first.when.day || first.when.lastDay) continue;
    const nights = daysBetween(first.own.date, last.own.date);
    const endsAJourney =
      leaving.some(({ index, when }) => index < first.index && hasClock(when)) &&
      !/check/i.test(captionOf(last, survey));
    if (nights < 1 || nights > MAX_STAY_DAYS || endsAJourney || last.datesBefore - first.datesBefore > MAX_DATES_APART)
      continue;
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
    takeIn(first, [...new Set([last, arrival ?? last, departure ?? last])], [when], 'stay');
  }
  const nights = survey.dates.find(
    ({ own, sentence }) => own.span && sentence.block.shape !== 'prose' && !sentence.block.diary,
  );
  if (nights && arriving.length > 0 && survey.topic === 'lodging' && !survey.dates.some(isBooked)) nights.role = 'stay';
}

function isStop(date: Anchor, survey: Survey): boolean {
  const { role, when, own, phrase, sentence } = date;
  const { block, wording } = sentence;
  if (role || !hasClock(when) || phrase?.isFormer || when.repeat || NOT_A_TIMETABLE.test(wording.text)) return false;
  const isSetOut = block.shape !== 'prose' || block.role === 'row' || NAMES_TWO_AIRPORTS.test(wording.text);
  const isAhead = !hasDay(when) || `${own.date} ${own.start}` > `${survey.read.day} ${survey.read.clock}`;
  return isSetOut && isAhead && !NOT_A_STOP.test(captionOf(date, survey));
}

function joinLegs(survey: Survey): void {
  const all = survey.dates.filter((date) => isStop(date, survey));
  // A boarding pass may give no time but that of boarding.
  const boarding =
    all.length === 0 && survey.dates.find((date) => date.when.start && /\bboard/i.test(captionOf(date, survey)));
  if (boarding) takeIn(boarding, [], boarding.whens, 'journey');
  // One sentence may give the day after both times.
  const [departure, firstDay] = [all[0], survey.dates.find(({ when }) => when.day)];
  if (
    departure &&
    firstDay?.sentence === departure.sentence &&
    firstDay.index > departure.index &&
    all.includes(firstDay)
  )
    restate(departure, [{ ...departure.when, day: firstDay.when.day }]);
  const dayOf = ({ datesBefore }: Anchor): Day =>
    survey.dates.slice(0, datesBefore + 1).findLast(({ when }) => hasDay(when))?.own.date ?? survey.read.day;
  // A headline may give the departure once more.
  const isEcho = (stop: Anchor, next?: Anchor): boolean =>
    next?.own.start === stop.own.start && dayOf(next) === dayOf(stop);
  const legs: Anchor[][] = [];
  for (const stop of all.filter((one, index) => !isEcho(one, all[index + 1]))) {
    const [leg = [], caption] = [legs.at(-1), captionOf(stop, survey)];
    const last = leg.at(-1) ?? stop;
    const isUnderWay = leg.filter(({ when }) => !when.start || !when.end).length % 2 === 1;
    const [arrives = 0, leaves = 0] = [last, stop].map(({ own }) => clockToMinutes(own.start ?? ''));
    const [wait, days] = [leaves - arrives - (last.own.durationMin ?? 0), daysBetween(dayOf(last), dayOf(stop))];
    const goesOn = isUnderWay
      ? days >= 0 && days <= 2 && (!LEAVING.test(caption) || ARRIVING.test(caption))
      : days === 0 && wait > 0 && wait <= MAX_CHANGE_MIN;
    if (goesOn && stop.sentence.index - last.sentence.index < MAX_SENTENCES_APART) leg.push(stop);
    else legs.push([stop]);
  }
  for (const [first, ...later] of legs) {
    const end = later.at(-1)?.when.end ?? later.at(-1)?.when.start ?? first?.when.end;
    if (first && (end ?? LEAVING.test(captionOf(first, survey))))
      takeIn(first, later, [stated({ ...first.when, end, lastDay: undefined, unbroken: undefined })], 'journey');
  }
}

function markHandovers({ dates, blocks }: Survey): void {
  for (const date of dates.filter(({ when, sentence }) => when.day && sentence.block.shape !== 'prose')) {
    const { index } = date.sentence.block;
    const caption = blocks
      .slice(Math.max(0, index - 2), index + 1)
      .map((block) => HANDOVER.exec(openingText(block)))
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
    lines.some((line) => TICKET.test(line)) &&
    !OUTING.test(text);
  if (isTicket || NUMBERED_ROUTE.test(text) || (TELLS_OF_A_FLIGHT.test(text) && NAMES_TWO_AIRPORTS.test(text)))
    joinLegs(survey);
}
