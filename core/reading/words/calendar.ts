import { anyOf, glossary } from '../text/patterns';

/** 1 for Monday to 7 for Sunday, with common short forms and slips of the thumb. */
export const WEEKDAYS = glossary({
  'monday, mon, mondy, munday, monady': 1,
  'tuesday, tues?, teusday, tusday, tuseday, tuesdy': 2,
  'wednesday, weds?, wensday, wendsday, wednsday, wedensday, wendesday, wedneday': 3,
  'thursday, thurs?, thu, thrus, thrusday, thurday, thusday, thursdy': 4,
  'friday, fri, firday, fridy, friady': 5,
  'saturday, sat, saterday, satuday, sturday, saturdy': 6,
  'sunday, sun, sundy': 7,
});

export const MONTHS = glossary({
  'january, jan, janurary, janaury': 1,
  'february, feb, febuary, feburary': 2,
  'march, mar': 3,
  'april, apr': 4,
  may: 5,
  'june, jun': 6,
  'july, jul': 7,
  'august, aug, agust': 8,
  'september, sept?, septmber': 9,
  'october, oct': 10,
  'november, nov': 11,
  'december, dec, decmber': 12,
});

export const WEEKDAY = WEEKDAYS.piece;
export const MONTH = MONTHS.piece;

export const TODAY = anyOf`today, 2day, tdy, todya`;
export const TONIGHT = anyOf`tonight, tonite, 2nite, 2night, tonght`;
export const TOMORROW = anyOf`
  tomm?orr?ow, tomm?arr?ow, tomm?orr?o, tomrr?ow, tmrw?, tmw, tmro, (?<!at )tomo, tomoz, tomm, 2morr?ow?, 2mrw, 2moz`;
export const NEXT = anyOf`next, nxt`;
export const WEEK = anyOf`week, wk`;

export type Unit = 'minute' | 'day' | 'month';

/** Each unit as a number of minutes, days or months. */
export const UNITS = glossary<[size: number, unit: Unit]>({
  'seconds?, secs?': [1 / 60, 'minute'],
  'minutes?, mins?, m': [1, 'minute'],
  'hours?, hrs?, h': [60, 'minute'],
  'days?, d': [1, 'day'],
  'weeks?, wks?, w': [7, 'day'],
  'fortnights?': [14, 'day'],
  'months?, mos?, mths?': [1, 'month'],
  'years?, yrs?': [12, 'month'],
});

export const ROUGHLY = anyOf`about, around, approx(imately|\.)?, roughly, abt, ard, like, say, maybe, exactly, circa`;
