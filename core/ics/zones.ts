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

/** Each system has its own idea of these: "BST" is London on iOS, and Dhaka on Android and the web. */
const ABBREVIATIONS = Object.entries({
  'America/New_York': 'EST EDT',
  'America/Chicago': 'CST CDT',
  'America/Denver': 'MST MDT',
  'America/Los_Angeles': 'PST PDT',
  'Asia/Tokyo': 'JST',
  'Europe/London': 'BST',
  'Europe/Paris': 'CET CEST',
  'Europe/Athens': 'EET EEST',
  UTC: 'GMT',
});

/** For a name that the file doesn't define: "EST", "(UTC-05:00) Eastern Time", "Amsterdam, Berlin, Rome", "GMT+2". */
function zoneSuggestedBy(name: string): Zone | undefined {
  if (/^[A-Z]{2,3}T$/.test(name)) return ABBREVIATIONS.find(([, names]) => names.split(' ').includes(name))?.[0];
  const region = /(\w+) Time \(US/.exec(name)?.[1]?.toLowerCase();
  const cities = name.split(/[,)] /).map((city) => `/${city.replaceAll(' ', '_')}`);
  const [, sign, hours] = /^\(?(?:GMT|UTC) ?([+-])(\d\d?)(?::?00)?\)?$/.exec(name) ?? [];
  return [
    /^[A-Z]\w*$/.test(name) ? name : undefined,
    WINDOWS_ZONES.get(`${region} standard time`),
    [...WINDOWS_ZONES.values()].find((zone) => cities.some((city) => zone.endsWith(city))),
    // These zones' signs are the other way round.
    hours && `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`,
  ].find((zone) => zone && isZone(zone));
}

function offsetMs(offset: string): number {
  return (offset.startsWith('-') ? -1 : 1) * clockToMinutes(offset.slice(1)) * MINUTE_MS;
}

function daysListed(observance: Component, name: string): Day[] {
  // Exchange may begin in the year 1.
  const values = propertiesOf(observance, name).flatMap(({ values }) => values);
  return values.flatMap((value) => momentOf(String(value).replace(/^0/, '1'), 'UTC')?.day ?? []);
}

/** The days on which an offset takes over: those that it lists, and those of its rule within a year of today. */
function onsetsOf(observance: Component, all: Component[], today: Day, rules: RuleReader): Day[] {
  const [[day], [fileRule]] = [daysListed(observance, 'dtstart'), rulesIn(observance)];
  if (!day) return [];
  const repeat = fileRule && rules.read(fileRule, { day, clock: null, zone: 'UTC' }, 'UTC');
  const near = repeat ? daysOfRule(repeat.rule, repeat.first).between(shiftDay(today, -380), shiftDay(today, 380)) : [];
  // Outlook gives no end to a rule that a later one replaced.
  const alike = near.length > 0 ? all.filter(({ name }) => name === observance.name) : [];
  rules.spend(alike.length * near.length);
  const successors = alike.flatMap((other) => daysListed(other, 'dtstart')).filter((start) => start > day);
  return [
    day,
    ...daysListed(observance, 'rdate'),
    ...near.filter((onset) => successors.every((start) => onset < start)),
  ];
}

/** A series needs a zone that the phone knows, so a file's own definition is matched to one that keeps the same time. */
function zoneLike({ children }: Component, today: Day, likeliest: Zone, rules: RuleReader): Zone | undefined {
  const changes = children
    .flatMap((observance) => {
      const offset = offsetMs(textIn(observance, 'tzoffsetto'));
      return onsetsOf(observance, children, today, rules).map((day) => ({ day, offset }));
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
    const definition = definitions.get(tzid.replace(/\\(?=[,;])/g, '').trim());
    const named = zoneNamed(tzid) ?? (definition && zoneNamed(textIn(definition, 'x-lic-location')));
    // A guess comes last, because "EST" or "GMT" is often the file's name for a zone that has summer time too.
    return named ?? (definition && zoneLike(definition, today, readersZone, rules)) ?? zoneSuggestedBy(tzid);
  });
}
