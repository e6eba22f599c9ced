import { isZone, type Zone } from '../../../time/zone';
import { remembering } from '../../text/memo';
import { pattern, piece } from '../../text/patterns';
import { ZONE_NAMES } from '../../words/zones';
import { phraseParser } from '../phrase-parser';
import type { Mention, When } from '../when';

const UTC_OFFSET = piece`(?:utc|gmt) ?[+-]\d\d?(?::?\d\d)?`;

const NO_OFFSET_FOLLOWS = piece`(?! ?[+-]\d\d?(?::?\d\d)?(?![\d:]| ?[ap]m| gmt| utc))`;
/** "(US and Canada)", "- New York". */
const REGION = piece`(?: \((?:US (?:&|and) Canada|[a-z ]{4,20}, gmt[\d:+-]*)\)| - [a-z &]{4,14}(?=\)|$))`;
/** What follows the offset in "(UTC+01:00) Amsterdam, Berlin". */
const CITIES = piece`(?:\) [a-z, ]{4,60}(?=\.?$| \|))`;
const AREAS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific'];
const AREA_AND_CITY = piece`(?:${AREAS.join('|')})/[a-z_]+`;
const ZONE = piece`(?:(?:${UTC_OFFSET}\) )?${AREA_AND_CITY}|\+[01]\d[03]0|(?:${UTC_OFFSET}\) )?${ZONE_NAMES.piece}${NO_OFFSET_FOLLOWS}${REGION}?|${UTC_OFFSET}${CITIES}?)`;

const LEADING_ZONE = pattern`^,?(?:\s| \| )?\(?(${ZONE})(?!\w)\)?`;
const COULD_BE_A_ZONE =
  /^,?(?:\s| \| )?\(?(?:[a-z]{1,3}t\b(?<!\bat)|\+\d|[a-z]+\/|uk\b|aoe|anywhere|canberra|utc|msk|zulu|us[ /]|eastern|central|mountain|pacific|[a-z ]{2,30} time)/i;
const CITY = /^ ([A-Z][a-z]+(?: (?!Time)[A-Z][a-z]+)?)(?: [Tt]ime\b|(?:, [A-Z][A-Za-z ]+)*$|(?= \/))/;
const MAX_ZONE_CHARS = 90;

function zoneOf(text: string): When['zone'] {
  const [, sign, hours, minutes = 0] = /([+-])(\d\d?):?(\d\d)?/.exec(text) ?? [];
  const named = ZONE_NAMES.lookUp(text.replace(/^[^(]*\d\) | \([a-z].*| - .*/gi, ''));
  const [area] = /\b[A-Z][a-z]+\/\w+/.exec(text) ?? [];
  if (area) return isZone(area) ? [area] : undefined;
  // Outlook lists cities after the winter offset, whatever the season.
  const ofCity = text
    .split(/[),] /)
    .map((city) => ZONE_NAMES.lookUp(`${city} time`))
    .find(Boolean);
  return named ?? ofCity ?? (sign === '-' ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes));
}

export function zoneAtStartOf(text: string): { zone: When['zone']; length: number } | undefined {
  const [found, name] = (COULD_BE_A_ZONE.test(text) && LEADING_ZONE.exec(text)) || [];
  return found && name && !/^[CMP]t$/.test(name) ? { zone: zoneOf(name), length: found.length } : undefined;
}

/** The zone of a city that is listed, or that a zone is named after. */
const zoneOfCity = remembering((city): Zone[] | null => {
  const named = AREAS.map((area) => `${area}/${city.replace(' ', '_')}`);
  const zones = ZONE_NAMES.lookUp(`${city} time`) ?? named.filter(isZone);
  return zones.length > 0 ? zones : null;
});

/** A city is a zone in "4pm Helsinki time", in Zoom's "06:30 PM Vancouver", and in "10am Seattle / 6pm London". */
function cityAfter({ start, end }: Mention, sentence: string): ReturnType<typeof zoneAtStartOf> {
  const [found, city = ''] = CITY.exec(sentence.slice(end, end + MAX_ZONE_CHARS)) ?? [];
  const isStamp = /^\d\d:\d\d [AP]M$/.test(sentence.slice(start, end));
  const zone = found && (isStamp || /time$/i.test(found) || sentence.includes(' / ')) && zoneOfCity(city);
  return zone ? { zone, length: found.length } : undefined;
}

/** Adds to a clock time the zone that is named after it. */
export function withZone(mention: Mention, sentence: string): Mention {
  const { end, when } = mention;
  const named =
    when.start && (zoneAtStartOf(sentence.slice(end, end + MAX_ZONE_CHARS)) ?? cityAfter(mention, sentence));
  return named ? { ...mention, end: end + named.length, when: { ...when, zone: named.zone } } : mention;
}

/** "All times ET", "(Pacific Time - US & Canada)", and a zone on a line of its own. */
export const zoneNoteParser = phraseParser(
  piece`(?:(?:all )?tim(?:es|ings) (?:are |shown |listed |given )*(?:in )?|time ?zone: \(?|(?<=\()(?=[a-z &-]+\)|utc[+-]|gmt[+-])|^(?=[a-z ]+ time$))(?<zone>${ZONE})`,
  ({ groups: { zone = '' } }) => ({ zone: zoneOf(zone) }),
  /times |timings |zone:| time(?:$|\)| -)|\((?:[a-z]{1,3}t\)|utc|gmt|eastern|central|mountain|pacific)/i,
);
