import type { Zone } from '../../time/zone';
import { glossary } from '../text/patterns';

const spelledOut = (region: string): string => `${region}( standard| daylight| summer)? time`;
const american = (region: string): string =>
  `(us[ /])?${region}(?! (?!on|and|to|for|with|tom|tod)[a-z]), ${spelledOut(region)}`;

/** The zones that a name can mean. The first is taken, unless the reader is in one of the others. */
export const ZONE_NAMES = glossary<Zone[]>({
  'utc, gmt, zulu, greenwich mean time': ['UTC'],
  [`e[sd]?t, ${american('eastern')}, (new york|nyc?|east coast|toronto|boston) time`]: ['America/New_York'],
  [`c[sd]?t, ${american('central')}, (chicago|houston|texas) time`]: ['America/Chicago', 'Asia/Shanghai'],
  [`m[sd]?t, ${american('mountain')}, (denver|edmonton) time`]: ['America/Denver', 'America/Phoenix'],
  [`p[sd]?t, ${american('pacific')}, (la|sf|los angeles|san francisco|vancouver|california|seattle|west coast) time`]: [
    'America/Los_Angeles',
  ],
  'arizona time': ['America/Phoenix'],
  [`ak[sd]t, ${spelledOut('alaska')}`]: ['America/Anchorage'],
  [`hst, ${spelledOut('hawaii')}`]: ['Pacific/Honolulu'],
  [`a[sd]t, ${spelledOut('atlantic')}`]: ['America/Halifax', 'Asia/Riyadh'],
  'brt, (sao paulo|brazil) time': ['America/Sao_Paulo'],
  [`bst, uk, ${spelledOut('(uk|united kingdom|london|british)')}`]: ['Europe/London'],
  '(irish|dublin) time': ['Europe/Dublin'],
  [`ces?t, ${spelledOut('(central european?|paris|berlin|amsterdam|madrid|german|stockholm|oslo|copenhagen|rome|vienna|prague|zurich|brussels|warsaw)')}`]:
    ['Europe/Paris'],
  [`ees?t, ${spelledOut('eastern european')}`]: ['Europe/Athens'],
  [spelledOut('(west(ern)? europe(an)?|lisbon)')]: ['Europe/Lisbon'],
  'aoe, anywhere on earth': ['Etc/GMT+12'],
  'msk, moscow time': ['Europe/Moscow'],
  wat: ['Africa/Lagos'],
  'east africa time, nairobi time': ['Africa/Nairobi'],
  'pht, manila time': ['Asia/Manila'],
  sast: ['Africa/Johannesburg'],
  'gst, (dubai|uae) time': ['Asia/Dubai'],
  pkt: ['Asia/Karachi'],
  [`ist, ${spelledOut('(indian?|mumbai|delhi)')}`]: ['Asia/Kolkata', 'Europe/Dublin', 'Asia/Jerusalem'],
  [`sgt, ${spelledOut('singapore')}`]: ['Asia/Singapore'],
  [`hkt, ${spelledOut('(hong kong|china|beijing)')}`]: ['Asia/Hong_Kong'],
  [`jst, ${spelledOut('(japan|tokyo)')}`]: ['Asia/Tokyo'],
  kst: ['Asia/Seoul'],
  [`awst, ${spelledOut('(perth|australian western)')}`]: ['Australia/Perth'],
  'ac[sd]t, adelaide time': ['Australia/Adelaide', 'Australia/Darwin'],
  'aes?t': ['Australia/Sydney', 'Australia/Brisbane'],
  'brisbane time': ['Australia/Brisbane'],
  [`aedt, canberra.\\smelbourne.\\ssydney, ${spelledOut('(sydney|melbourne|australian eastern|eastern australia)')}`]: [
    'Australia/Sydney',
  ],
  [`nz[sd]?t, ${spelledOut('(nz|new zealand|auckland)')}`]: ['Pacific/Auckland'],
});
