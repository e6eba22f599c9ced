import fc from 'fast-check';
import { SEEDED } from '@/test/support/arbitraries';
import { crowdedDays } from '@/test/support/crowded-days';
import { diaryWith } from '@/test/support/diary';
import { anItem, aRecord, NOW, TODAY, ZONE } from '@/test/support/records';
import { fitOf } from '../schedule/fit';
import { mondayOf } from '../time/day';
import { dayOf, toInstant, toWallTime } from '../time/zone';
import { readPlanForm } from './plan-form';
import { planWeekOf } from './plan-week';
import { suggestSessions } from './suggest';

const running = aRecord({ name: 'Running', sessionsPerWeek: 3, minutesPerSession: 30 });
const aRun = (when, fields) => anItem('Running', when, { planId: running.id, durationMin: 30, ...fields });

function suggested({ items = [], sessions = [], now = NOW, weeklyPlan = running }) {
  const diary = diaryWith(items);
  const week = planWeekOf({ ...diary, sessionsInWeekOf: () => sessions }, weeklyPlan, dayOf(now, ZONE), ZONE);
  return suggestSessions(diary, week, now).map(({ start }) => {
    const { day, clock } = toWallTime(start, ZONE);
    return `${day.slice(8)} ${clock}`;
  });
}

describe('suggested sessions', () => {
  test('leave a day between them when the week allows', () => {
    expect(suggested({ now: toInstant('2027-01-04', '08:00', ZONE) })).toEqual(['05 18:00', '07 18:00', '09 18:00']);
  });

  test('are only those still to place, on days without one, at the usual time', () => {
    const sessions = [aRecord({ planId: running.id, date: TODAY })];
    expect(suggested({ sessions, items: [aRun('2027-01-08 07:30')] })).toEqual(['10 07:30']);
  });

  test('make up for a planned session whose day has passed', () => {
    expect(suggested({ items: [aRun('2027-01-05 08:00')] })).toEqual(['07 18:00', '09 08:00', '10 08:00']);
  });

  test('keep clear of other proposals, and spread over a last day', () => {
    const items = [anItem('Spanish', '2027-01-10 17:30', { status: 'proposal' })];
    const now = toInstant('2027-01-10', '06:00', ZONE);
    expect(suggested({ items, now })).toEqual(['10 08:30', '10 13:00', '10 18:30']);
  });

  test('always fit, lie in the rest of this week, and never overlap', () => {
    fc.assert(
      fc.property(crowdedDays, fc.nat(14), fc.integer({ min: 5, max: 480 }), (place, unplaced, minutesPerSession) => {
        const week = { weeklyPlan: { ...running, minutesPerSession }, sessions: [], items: [], unplaced };
        const slots = suggestSessions(place.diary, week, place.now);
        expect(slots.length).toBeLessThanOrEqual(unplaced);
        slots.forEach((slot, index) => {
          const session = anItem('Running', place.day, { start: slot.start, durationMin: minutesPerSession });
          expect(fitOf(place.diary, session, place.now).kind).toBe('fits');
          expect(slot.start).toBeGreaterThanOrEqual(slots[index - 1]?.end ?? place.now);
          expect(mondayOf(dayOf(slot.start, place.zone))).toBe(mondayOf(place.day));
        });
      }),
      SEEDED,
    );
  });
});

describe('a plan’s form', () => {
  const form = { name: '  Evening   run ', sessionsPerWeek: '14', minutesPerSession: ' 5 ' };

  test('tidies what was typed', () => {
    expect(readPlanForm(form)).toEqual({
      fields: { name: 'Evening run', sessionsPerWeek: 14, minutesPerSession: 5 },
      errors: {},
    });
  });

  test.each([
    ['name', ' '],
    ['name', 'x'.repeat(61)],
    ['sessionsPerWeek', '0'],
    ['sessionsPerWeek', '15'],
    ['sessionsPerWeek', '2.5'],
    ['minutesPerSession', ''],
    ['minutesPerSession', '481'],
    ['minutesPerSession', 'an hour'],
  ])('refuses a %s of "%s"', (field, text) => {
    expect(Object.keys(readPlanForm({ ...form, [field]: text }).errors)).toEqual([field]);
  });
});
