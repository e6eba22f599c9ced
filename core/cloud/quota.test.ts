import fc from 'fast-check';
import { DAY_MS } from '../time/clock';
import { describeAllowance } from './describe-allowance';
import {
  absorbTrial,
  addBillingMonths,
  allowanceOf,
  countRun,
  NO_ENTITLEMENT,
  startTrial,
  withPlan,
  withPlanEnded,
} from './quota';

const at = (time) => Date.parse(`${time}Z`);
const START = at('2027-01-31T09:00');
const trial = (used, trialStartedAt = START) => ({
  ...NO_ENTITLEMENT,
  plan: 'trial',
  trialStartedAt,
  trialSuccessCount: used,
});
const subscribed = (periodUsed, paidUntil = null) => ({
  ...withPlan(trial(20), 'yearly', paidUntil, START),
  periodUsed,
});

test.each([
  [NO_ENTITLEMENT, START, 'Free trial: 20 runs over 14 days'],
  [trial(1), START - 30_000, 'Free trial: 19 runs and 14 days left'],
  [trial(19), START + 14 * DAY_MS - 1, 'Free trial: 1 run and 1 day left'],
  [trial(0), START + 14 * DAY_MS, 'Your free trial has ended'],
  [trial(20), START, 'Your free trial has ended'],
  [{ ...subscribed(100), trialSuccessCount: 8 }, START, 'This month’s 100 are used · 12 spare runs left'],
  [subscribed(100), at('2027-02-28T08:59'), '0 of 100 runs left this month'],
  [subscribed(100), at('2027-02-28T09:00'), '100 of 100 runs left this month'],
  [subscribed(3, START + DAY_MS), START + DAY_MS, 'Your subscription has ended'],
  [withPlanEnded(withPlan(NO_ENTITLEMENT, 'monthly', null, START), START), START, 'Your subscription has ended'],
])('allowance %#', (entitlement, now, words) => {
  expect(describeAllowance(allowanceOf(entitlement, now))).toBe(words);
});

test('a billing day of the 31st comes back after February', () => {
  const inMarch = at('2027-03-05T00:00');
  expect(allowanceOf(countRun(subscribed(100), inMarch), inMarch)).toMatchObject({
    runsLeft: 99,
    resetsAt: at('2027-03-31T09:00'),
  });
  expect(addBillingMonths(at('2028-02-29T09:00'), 12)).toBe(at('2029-02-28T09:00'));
});

test("renewing or changing a plan keeps the month's count, and returning after a lapse starts anew", () => {
  const running = subscribed(60, START + 10 * DAY_MS);
  const runsAfterBuying = (now) => allowanceOf(withPlan(running, 'monthly', null, now), now).runsLeft;
  expect([runsAfterBuying(START + 9 * DAY_MS), runsAfterBuying(START + 11 * DAY_MS)]).toEqual([40, 100]);
});

test("a guest's runs are added to an account's trial, which keeps its own start and plan", () => {
  expect(absorbTrial(trial(5), trial(4, START + DAY_MS))).toEqual(trial(9));
  expect(absorbTrial(NO_ENTITLEMENT, trial(4))).toEqual(trial(4));
  expect(absorbTrial(subscribed(7), trial(4))).toEqual(subscribed(7));
});

test('however runs are spread, a trial gives at most 20 and a billing month exactly what was asked, up to 100', () => {
  const bursts = fc.array(fc.record({ hoursLater: fc.nat(24 * 20), tries: fc.nat(70) }), { maxLength: 12 });
  fc.assert(
    fc.property(fc.nat(365), bursts, (startDay, spread) => {
      const start = START + startDay * DAY_MS;
      let [now, free, freeRuns, paid] = [start, NO_ENTITLEMENT, 0, withPlan(NO_ENTITLEMENT, 'monthly', null, start)];
      const months = Array.from({ length: 10 }, (_, nth) => ({
        end: addBillingMonths(start, nth + 1),
        asked: 0,
        given: 0,
      }));
      for (const { hoursLater, tries } of spread) {
        now += (hoursLater * DAY_MS) / 24;
        const month = months.find(({ end }) => now < end);
        month.asked += tries;
        for (let tried = 0; tried < tries; tried += 1) {
          free = startTrial(free, NO_ENTITLEMENT, now);
          if (allowanceOf(free, now).runsLeft > 0) [free, freeRuns] = [countRun(free, now), freeRuns + 1];
          if (allowanceOf(paid, now).runsLeft > 0) [paid, month.given] = [countRun(paid, now), month.given + 1];
        }
      }
      expect(freeRuns).toBeLessThanOrEqual(20);
      expect(months.map(({ given }) => given)).toEqual(months.map(({ asked }) => Math.min(asked, 100)));
    }),
    { seed: 4, numRuns: 60 },
  );
});
