import { randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import type { ParseFailure, ParseRequest } from '@/core/cloud/parse';
import {
  absorbTrial,
  allowanceOf,
  countRun,
  type Entitlement,
  entitlementSchema,
  refundRun,
  startTrial,
  type Trial,
} from '@/core/cloud/quota';
import { DAY_MS, MINUTE_MS } from '@/core/time/clock';
import type { Caller } from '../shared/caller';
import { digest, entitlementDoc } from '../shared/documents';
import { db } from '../shared/firebase';
import { Refusal } from '../shared/refusal';

/** Longer than any run, so only a crashed one's hold lapses. */
const HOLD_MS = 30_000;
const CANCELLED_MS = 5 * MINUTE_MS;
/** A device that lost a reply may stay out of reach for days. */
const FREE_RETRY_MS = 30 * DAY_MS;
/** Only the app can say that a reply never reached it, so it is believed a few times a month. */
const REFUNDS = { max: 5, withinMs: 30 * DAY_MS };

const listOf = <T extends z.ZodMiniType>(entry: T): z.ZodMiniDefault<z.ZodMiniArray<T>> =>
  z._default(z.array(entry), () => []);

/** The entitlement, and the server's notes on recent runs beside it, so one transaction covers both. */
const ledgerSchema = z.object({
  ...entitlementSchema.shape,
  /** A guest goes on with the trial that their device began, which may have been an account's. */
  isCarried: z._default(z.boolean(), false),
  carriedRuns: z._default(z.number(), 0),
  holds: listOf(z.object({ id: z.string(), attemptId: z.string(), receipt: z.string(), until: z.number() })),
  counted: listOf(
    z.object({ attemptId: z.string(), receipt: z.string(), wasTrialRun: z.boolean(), until: z.number() }),
  ),
  refunds: listOf(z.object({ until: z.number() })),
  cancelled: listOf(z.object({ attemptId: z.string(), until: z.number() })),
});

type Ledger = z.infer<typeof ledgerSchema>;
type Hold = Ledger['holds'][number];

interface Step {
  ledger?: Ledger;
  refusal?: ParseFailure;
}

function withoutLapsedNotes(ledger: Ledger, now: number): Ledger {
  const live = <T extends { until: number }>(notes: T[]): T[] => notes.filter(({ until }) => until > now);
  const { holds, counted, refunds, cancelled } = ledger;
  return { ...ledger, holds: live(holds), counted: live(counted), refunds: live(refunds), cancelled: live(cancelled) };
}

/** Runs one step in a transaction. A refusal is thrown only after the step's changes are saved. */
async function amend(uid: string, step: (ledger: Ledger, now: number) => Step): Promise<Entitlement> {
  const { ledger, refusal } = await db.runTransaction(async (transaction) => {
    const stored = ledgerSchema.parse((await transaction.get(entitlementDoc(uid))).data() ?? {});
    const now = Date.now();
    const outcome = step(withoutLapsedNotes(stored, now), now);
    if (outcome.ledger) transaction.set(entitlementDoc(uid), outcome.ledger, { merge: true });
    return { ledger: stored, ...outcome };
  });
  if (refusal) throw new Refusal<ParseFailure>(refusal);
  return entitlementSchema.parse(ledger);
}

const isCounted = (ledger: Ledger, receipt: string): boolean => ledger.counted.some((run) => run.receipt === receipt);

function refusalOf(ledger: Ledger, hold: Hold, now: number): ParseFailure | undefined {
  if (ledger.cancelled.some(({ attemptId }) => attemptId === hold.attemptId)) return 'cancelled';
  if (isCounted(ledger, hold.receipt)) return undefined;
  const { runsLeft } = allowanceOf(ledger, now);
  if (runsLeft === 0) return 'quota-spent';
  const unpaid = [...ledger.holds, hold].map(({ receipt }) => receipt).filter((receipt) => !isCounted(ledger, receipt));
  return new Set(unpaid).size > runsLeft ? 'runs-in-use' : undefined;
}

/** Null where the hold is gone: it was cancelled, or its owner was deleted and nothing may be written back. */
function withoutHold(ledger: Ledger, id: string): Ledger | null {
  const holds = ledger.holds.filter((hold) => hold.id !== id);
  return holds.length < ledger.holds.length ? { ...ledger, holds } : null;
}

/** Holds a run, does the work, and counts the run only if the work succeeds. So parallel calls can't overspend. */
export async function spendRun<T>(
  { uid, kind }: Caller,
  { requestId, attemptId, source, deviceTrial }: ParseRequest,
  work: () => Promise<T>,
): Promise<T & { entitlement: Entitlement }> {
  const id = randomUUID();
  // The request id is random and never stored, so a receipt says nothing of the content.
  const receipt = digest(requestId, source.kind === 'text' ? source.text : source.base64);

  await amend(uid, (stored, now) => {
    const started = startTrial(stored, kind === 'guest' ? deviceTrial : stored, now);
    const carriedRuns = stored.carriedRuns + started.trialSuccessCount - stored.trialSuccessCount;
    const isCarried = started === stored ? stored.isCarried : started.trialStartedAt !== now;
    const ledger = { ...stored, ...started, carriedRuns, isCarried };
    const hold = { id, attemptId, receipt, until: now + HOLD_MS };
    const refusal = refusalOf(ledger, hold, now);
    if (refusal) return started === stored ? { refusal } : { ledger, refusal };
    return { ledger: { ...ledger, holds: [...ledger.holds, hold] } };
  });

  const result = await work().catch(async (error: unknown) => {
    await amend(uid, (stored) => {
      const ledger = withoutHold(stored, id);
      return ledger ? { ledger } : {};
    });
    throw error;
  });

  const entitlement = await amend(uid, (stored, now) => {
    const ledger = withoutHold(stored, id);
    if (!ledger) return { refusal: 'cancelled' };
    if (isCounted(ledger, receipt)) {
      // The retry takes the run over, so giving up on the first try no longer refunds it.
      const counted = ledger.counted.map((run) => (run.receipt === receipt ? { ...run, attemptId } : run));
      return { ledger: { ...ledger, counted } };
    }
    const spent = countRun(ledger, now);
    const wasTrialRun = spent.trialSuccessCount > ledger.trialSuccessCount;
    const counted = [...ledger.counted, { attemptId, receipt, wasTrialRun, until: now + FREE_RETRY_MS }];
    return { ledger: { ...ledger, ...spent, counted } };
  });
  return { ...result, entitlement };
}

function withRefund(ledger: Ledger, attemptId: string, now: number): Ledger {
  const run = ledger.counted.find((counted) => counted.attemptId === attemptId);
  if (!run || ledger.refunds.length >= REFUNDS.max) return ledger;
  return {
    ...ledger,
    ...refundRun(ledger, run.wasTrialRun),
    counted: ledger.counted.filter((other) => other !== run),
    refunds: [...ledger.refunds, { until: now + REFUNDS.withinMs }],
  };
}

/**
 * Makes an attempt count for nothing, whether it is on its way, under way or just finished.
 * Resolves to whether it still counts, which it does once the month's refunds are used.
 */
export async function cancelAttempt(uid: string, attemptId: string): Promise<boolean> {
  let stillCounts = false;
  await amend(uid, (ledger, now) => {
    const refunded = withRefund(ledger, attemptId, now);
    stillCounts = refunded.counted.some((run) => run.attemptId === attemptId);
    const holds = ledger.holds.filter((hold) => hold.attemptId !== attemptId);
    return {
      ledger: { ...refunded, holds, cancelled: [...ledger.cancelled, { attemptId, until: now + CANCELLED_MS }] },
    };
  });
  return stillCounts;
}

/** So that one account's use never passes to another by way of a guest. */
function ownUseOf(guest: Ledger): Trial {
  if (!guest.isCarried && guest.carriedRuns === 0) return guest;
  const trialSuccessCount = guest.trialSuccessCount - guest.carriedRuns;
  return { trialStartedAt: trialSuccessCount > 0 ? Date.now() : null, trialSuccessCount };
}

export function moveTrial(guestUid: string, accountUid: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [guestDoc, accountDoc] = await transaction.getAll(entitlementDoc(guestUid), entitlementDoc(accountUid));
    if (!guestDoc?.exists) return;
    const guest = ledgerSchema.parse(guestDoc.data());
    const account = entitlementSchema.parse(accountDoc?.data() ?? {});
    transaction.set(entitlementDoc(accountUid), absorbTrial(account, ownUseOf(guest)), { merge: true });
    transaction.delete(guestDoc.ref);
  });
}
