import * as z from 'zod/mini';
import { instantSchema, intOf } from '../model/fields';
import { DAY_MS } from '../time/clock';
import type { Instant } from '../time/zone';

export const QUOTA = { trialDays: 14, trialRuns: 20, monthlyRuns: 100 } as const;

const maybeInstant = z._default(z.nullable(instantSchema), null);
const runCount = z._default(intOf(0, 1_000_000), 0);

export const trialSchema = z.object({ trialStartedAt: maybeInstant, trialSuccessCount: runCount });

export const entitlementSchema = z.object({
  ...trialSchema.shape,
  plan: z._default(z.enum(['none', 'trial', 'monthly', 'yearly', 'expired']), 'none'),
  /** The start of the month that `periodUsed` counts. */
  periodStart: maybeInstant,
  periodUsed: runCount,
  /** Fixes the billing day, so a plan bought on the 31st returns to it after February. */
  subscribedAt: maybeInstant,
  /** When the plan lapses unless it is renewed; null for one that runs until it is ended. */
  paidUntil: maybeInstant,
});

export type Trial = z.infer<typeof trialSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type PaidPlan = 'monthly' | 'yearly';

/** What pays for the next run, and how much of it is left. */
export type Allowance =
  | { kind: 'trial'; runsLeft: number; daysLeft: number; started: boolean }
  /** Once a month's runs are used, what is left of a trial still serves. */
  | { kind: 'subscription'; runsLeft: number; plan: PaidPlan; resetsAt: Instant; isOnTrialRuns?: true }
  | { kind: 'ended'; runsLeft: 0; was: 'trial' | 'subscription' };

export const NO_ENTITLEMENT: Entitlement = entitlementSchema.parse({});

/** The same day and time some months on, or the last day of a shorter month. In UTC, so app and server agree. */
export function addBillingMonths(instant: Instant, months: number): Instant {
  const date = new Date(instant);
  const month = date.getUTCMonth() + months;
  const lastDay = new Date(Date.UTC(date.getUTCFullYear(), month + 1, 0)).getUTCDate();
  return date.setUTCMonth(month, Math.min(date.getUTCDate(), lastDay));
}

function billingMonth(anchor: Instant, now: Instant): { start: Instant; end: Instant } {
  const monthIndex = (date: Date): number => date.getUTCFullYear() * 12 + date.getUTCMonth();
  const calendarMonths = monthIndex(new Date(now)) - monthIndex(new Date(anchor));
  const months = Math.max(0, addBillingMonths(anchor, calendarMonths) > now ? calendarMonths - 1 : calendarMonths);
  return { start: addBillingMonths(anchor, months), end: addBillingMonths(anchor, months + 1) };
}

interface PaidMonth {
  plan: PaidPlan;
  anchor: Instant;
  start: Instant;
  end: Instant;
  used: number;
}

function paidMonth(entitlement: Entitlement, now: Instant): PaidMonth | null {
  const { plan, paidUntil, subscribedAt, periodStart, periodUsed } = entitlement;
  if ((plan !== 'monthly' && plan !== 'yearly') || now >= (paidUntil ?? Infinity)) return null;
  const anchor = subscribedAt ?? periodStart ?? now;
  const month = billingMonth(anchor, now);
  return { plan, anchor, ...month, used: (periodStart ?? anchor) < month.start ? 0 : periodUsed };
}

function isTrialAhead({ plan, trialStartedAt }: Entitlement): boolean {
  return trialStartedAt === null && (plan === 'none' || plan === 'trial');
}

function liveTrial(entitlement: Entitlement, now: Instant): Allowance | null {
  const startedAt = isTrialAhead(entitlement) ? now : entitlement.trialStartedAt;
  if (startedAt === null) return null;
  const runsLeft = QUOTA.trialRuns - entitlement.trialSuccessCount;
  const daysLeft = QUOTA.trialDays - Math.floor(Math.max(0, now - startedAt) / DAY_MS);
  if (runsLeft <= 0 || daysLeft <= 0) return null;
  return { kind: 'trial', runsLeft, daysLeft, started: entitlement.trialStartedAt !== null };
}

export function allowanceOf(entitlement: Entitlement, now: Instant): Allowance {
  const month = paidMonth(entitlement, now);
  const trial = liveTrial(entitlement, now);
  if (!month) {
    const everPaid = entitlement.plan !== 'none' && entitlement.plan !== 'trial';
    return trial ?? { kind: 'ended', runsLeft: 0, was: everPaid ? 'subscription' : 'trial' };
  }
  const runsLeft = Math.max(0, QUOTA.monthlyRuns - month.used);
  const subscription = { kind: 'subscription', runsLeft, plan: month.plan, resetsAt: month.end } as const;
  return runsLeft === 0 && trial ? { ...subscription, runsLeft: trial.runsLeft, isOnTrialRuns: true } : subscription;
}

/** Starts the trial at the first submission. One that the device has already begun carries on instead. */
export function startTrial(entitlement: Entitlement, onDevice: Trial, now: Instant): Entitlement {
  if (!isTrialAhead(entitlement)) return entitlement;
  return {
    ...entitlement,
    plan: 'trial',
    trialStartedAt: Math.min(onDevice.trialStartedAt ?? now, now),
    trialSuccessCount: Math.max(entitlement.trialSuccessCount, Math.min(onDevice.trialSuccessCount, QUOTA.trialRuns)),
  };
}

/** Counts one successful run. */
export function countRun(entitlement: Entitlement, now: Instant): Entitlement {
  const month = paidMonth(entitlement, now);
  return month && month.used < QUOTA.monthlyRuns
    ? { ...entitlement, subscribedAt: month.anchor, periodStart: month.start, periodUsed: month.used + 1 }
    : { ...entitlement, trialSuccessCount: entitlement.trialSuccessCount + 1 };
}

export function refundRun(entitlement: Entitlement, wasTrialRun: boolean): Entitlement {
  const counter = wasTrialRun ? 'trialSuccessCount' : 'periodUsed';
  return { ...entitlement, [counter]: Math.max(0, entitlement[counter] - 1) };
}

/** Adds a guest's own use of the trial to an account's. */
export function absorbTrial(account: Entitlement, guest: Trial): Entitlement {
  if (guest.trialStartedAt === null) return account;
  if (account.trialStartedAt === null) return startTrial(account, guest, guest.trialStartedAt);
  const together = account.trialSuccessCount + guest.trialSuccessCount;
  return { ...account, trialSuccessCount: Math.min(together, QUOTA.trialRuns) };
}

export const trialOnly = (trial: Trial): Entitlement => absorbTrial(NO_ENTITLEMENT, trial);

/** Starts, renews or changes a plan. A running one keeps its billing day and this month's count. */
export function withPlan(
  entitlement: Entitlement,
  plan: PaidPlan,
  paidUntil: Instant | null,
  now: Instant,
): Entitlement {
  const period = paidMonth(entitlement, now) ? {} : { subscribedAt: now, periodStart: now, periodUsed: 0 };
  return { ...entitlement, ...period, plan, paidUntil };
}

export function withPlanEnded(entitlement: Entitlement, now: Instant): Entitlement {
  return paidMonth(entitlement, now) ? { ...entitlement, plan: 'expired', paidUntil: now } : entitlement;
}
