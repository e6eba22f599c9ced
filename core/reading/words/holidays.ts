import { glossary, pattern } from '../text/patterns';

export type HolidayDate =
  | { month: number; day: number }
  /** `nth` is -1 for the month's last such weekday. */
  | { month: number; weekday: number; nth: number; daysAfter?: number }
  | { daysAfterEaster: number };

/** `elsewhere` gives the date in countries that keep the day at another time. */
export type Holiday = HolidayDate & { elsewhere?: Record<string, HolidayDate> };

const MOTHERING_SUNDAY = { daysAfterEaster: -21 };
const SOUTHERN_FATHERS_DAY = { month: 9, weekday: 7, nth: 1 };
const THANKSGIVING = { month: 11, weekday: 4, nth: 4 };

/** Every holiday's name holds one of these. */
export const HOLIDAY_HINT = pattern`
  \sday\b|new year|valentine|shrove|pancake|mardi|ash wed|mothering|palm |maundy|good fri|easter\b|holy sat|pentecost|whit\b
  |fool|cinco|juneteenth|jayanti|hallowe|bonfire|fawkes|thanksg|black fri|cyber|(?:christ|x)mas|\bnye\b|hogmanay`;

export const HOLIDAYS = glossary<Holiday>({
  "new year'?s? day, new year'?s": { month: 1, day: 1 },
  "(mlk|martin luther king,?)( jr\\.?)?('s)? day, civil rights day": { month: 1, weekday: 1, nth: 3 },
  'australia day, republic day': { month: 1, day: 26 },
  'groundhogs? day': { month: 2, day: 2 },
  'waitangi day': { month: 2, day: 6 },
  "(st\\.? )?valentine'?s? day, valentine's": { month: 2, day: 14 },
  "president'?s?'? day": { month: 2, weekday: 1, nth: 3 },
  "(st\\.?|saint) (patrick|paddy)'?s day": { month: 3, day: 17 },
  'shrove tuesday, pancake (day|tuesday), mardi gras': { daysAfterEaster: -47 },
  'ash wednesday': { daysAfterEaster: -46 },
  'mothering sunday': MOTHERING_SUNDAY,
  'palm sunday': { daysAfterEaster: -7 },
  'maundy thursday': { daysAfterEaster: -3 },
  'good friday': { daysAfterEaster: -2 },
  '(easter|holy) saturday': { daysAfterEaster: -1 },
  'easter, easter (sun)?day': { daysAfterEaster: 0 },
  'easter mon(day)?': { daysAfterEaster: 1 },
  'ascension day': { daysAfterEaster: 39 },
  'pentecost, whit sunday': { daysAfterEaster: 49 },
  "april fool'?s'?( day)?": { month: 4, day: 1 },
  'earth day': { month: 4, day: 22 },
  'anzac day': { month: 4, day: 25 },
  'may day': { month: 5, day: 1 },
  'cinco de mayo': { month: 5, day: 5 },
  "mother'?s'? day": { month: 5, weekday: 7, nth: 2, elsewhere: { GB: MOTHERING_SUNDAY, IE: MOTHERING_SUNDAY } },
  'memorial day': { month: 5, weekday: 1, nth: -1 },
  "father'?s'? day": {
    month: 6,
    weekday: 7,
    nth: 3,
    elsewhere: { AU: SOUTHERN_FATHERS_DAY, NZ: SOUTHERN_FATHERS_DAY },
  },
  juneteenth: { month: 6, day: 19 },
  'canada day': { month: 7, day: 1 },
  'independence day': { month: 7, day: 4, elsewhere: { IN: { month: 8, day: 15 } } },
  'labou?r day': {
    month: 9,
    weekday: 1,
    nth: 1,
    elsewhere: { NZ: { month: 10, weekday: 1, nth: 4 }, IN: { month: 5, day: 1 } },
  },
  'gandhi jayanti': { month: 10, day: 2 },
  "columbus day, indigenous people'?s'? day": { month: 10, weekday: 1, nth: 2 },
  "hallowe'?en": { month: 10, day: 31 },
  'bonfire night, guy fawkes( night| day)?': { month: 11, day: 5 },
  "veteran'?s'? day, remembrance day": { month: 11, day: 11 },
  'thanksgiving( day)?': { ...THANKSGIVING, elsewhere: { CA: { month: 10, weekday: 1, nth: 2 } } },
  'black friday': { ...THANKSGIVING, daysAfter: 1 },
  'cyber monday': { ...THANKSGIVING, daysAfter: 4 },
  '(christmas|xmas) eve': { month: 12, day: 24 },
  'christmas, xmas, (christmas|xmas) day': { month: 12, day: 25 },
  "boxing day, st\\.? stephen'?s day": { month: 12, day: 26 },
  "new year'?s? eve, nye, hogmanay": { month: 12, day: 31 },
});
