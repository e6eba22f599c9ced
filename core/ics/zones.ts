import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { memoise } from '../model/collections';
import { daysOfRule } from '../series/rule-days';
import { clockToMinutes, DAY_MS, MINUTE_MS } from '../time/clock';
import { type Day, mondayOf, shiftDay } from '../time/day';
import { isZone, type Zone, zoneOffset } from '../time/zone';
import { type Component, propertiesOf, textIn } from './components';
import { momentOf } from './moments';
import { type RuleReader, rulesIn } from './rules';

const WEEKS_COMPARED = 53;

const WINDOWS_ZONES = new Map<string, Zone>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

/** The zone that a name alone gives: its own, Windows', or one behind a vendor's path, as in /mozilla.org/…/Europe/Rome. */
export function zoneNamed(name: string): Zone | undefined {
  if (/^(Etc\/)?(UTC|Z)$/i.test(name)) return 'UTC';
  const path = name.split('/');
  const tails = path.length > 1 ? [3, 2].map((count) => path.slice(-count).join('/').replaceAll(' ', '_')) : [];
  const windows = WINDOWS_ZONES.get((path.at(-1) ?? '').replace(/ \d$/, '').toLowerCase());
  return [...tails, windows].find((zone) => zone && isZone(zone));
}

function offsetMs(offset: string): number {
  return (offset.startsWith('-') ? -1 : 1) * clockToMinutes(offset.slice(1)) * MINUTE_MS;
}

/** The days from a year before `from` to a year after on which an offset takes over, and all that it lists. */
function onsetsOf(observance: Component, from: Day, rules: RuleReader): Day[] {
  const listed = ['dtstart', 'rdate']
    .flatMap((name) => propertiesOf(observance, name))
    .flatMap(({ values }) => values.flatMap((value) => momentOf(value, 'UTC') ?? []));
  const [start, [fileRule]] = [listed[0], rulesIn(observance)];
  const repeat = start && fileRule && rules.read(fileRule, { ...start, clock: null }, 'UTC');
  const repeated = repeat && daysOfRule(repeat.rule, repeat.first).between(shiftDay(from, -380), shiftDay(from, 380));
  return [...listed.map(({ day }) => day), ...(repeated ?? [])];
}

/** A series needs a zone that the phone knows, so a file's own definition is matched to one that keeps the same time. */
function zoneLike(definition: Component, today: Day, likeliest: Zone, rules: RuleReader): Zone | undefined {
  const changes = definition.children
    .flatMap((observance) => {
      const offset = offsetMs(textIn(observance, 'tzoffsetto'));
      return onsetsOf(observance, today, rules).map((day) => ({ day, offset }));
    })
    .sort((left, right) => Date.parse(left.day) - Date.parse(right.day));
  // No country changes its clocks on a Wednesday.
  const samples = Array.from({ length: WEEKS_COMPARED }, (_, week) => {
    const day = shiftDay(mondayOf(today), 7 * week + 2);
    const change = changes.findLast((other) => other.day <= day) ?? changes[0];
    return { noon: Date.parse(day) + DAY_MS / 2, offset: change?.offset };
  });
  return [likeliest, ...WINDOWS_ZONES.values()].find(
    (zone) => isZone(zone) && samples.every(({ noon, offset }) => zoneOffset(noon, zone) === offset),
  );
}

/** Gives the zone that a TZID stands for in a calendar, where that can be told. */
export function zoneFinder(
  calendar: Component,
  today: Day,
  readersZone: Zone,
  rules: RuleReader,
): (tzid: string) => Zone | undefined {
  const definitions = new Map(
    calendar.children.filter(({ name }) => name === 'vtimezone').map((zone) => [textIn(zone, 'tzid'), zone]),
  );
  return memoise((tzid) => {
    const definition = definitions.get(tzid.replace(/\\(?=[,;])/g, ''));
    const named = zoneNamed(tzid) ?? (definition && zoneNamed(textIn(definition, 'x-lic-location')));
    // Last, because "EST" or "GMT" is often the file's name for a zone that has summer time too.
    const abbreviated = /^[A-Z][\w+-]*$/.test(tzid) && isZone(tzid) ? tzid : undefined;
    return named ?? (definition && zoneLike(definition, today, readersZone, rules)) ?? abbreviated;
  });
}
