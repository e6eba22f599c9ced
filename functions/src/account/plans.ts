import * as z from 'zod/mini';
import { allowanceOf, type Entitlement, type PaidPlan, withPlan, withPlanEnded } from '@/core/cloud/quota';
import { emailSchema } from '@/core/cloud/sign-in';
import { daySchema } from '@/core/model/fields';
import { countOf } from '@/core/model/text';
import { DAY_MS } from '@/core/time/clock';
import type { Instant } from '@/core/time/zone';
import { digest, emailIndex } from '../shared/documents';
import { updateEntitlement } from '../shared/entitlements';

const USAGE = `Usage: npm run plan -- ADDRESS monthly|yearly [LAST-DAY]
       npm run plan -- ADDRESS end
LAST-DAY is YYYY-MM-DD, in UTC. Without it the plan runs until it is ended.`;

const argumentsSchema = z.union([
  z.tuple([emailSchema, z.enum(['monthly', 'yearly', 'end'])]),
  z.tuple([emailSchema, z.enum(['monthly', 'yearly']), daySchema]),
]);

/** Starts, renews or changes a plan. No deployed function calls it. */
export function setPlan(uid: string, plan: PaidPlan, paidUntil: Instant | null): Promise<Entitlement> {
  return updateEntitlement(uid, (entitlement) => withPlan(entitlement, plan, paidUntil, Date.now()));
}

export function endPlan(uid: string): Promise<Entitlement> {
  return updateEntitlement(uid, (entitlement) => withPlanEnded(entitlement, Date.now()));
}

/** Resolves to a line that says what the account now has. */
export async function runPlanCommand(args: readonly string[]): Promise<string> {
  const parsed = argumentsSchema.safeParse(args);
  if (!parsed.success) throw new Error(USAGE);
  const [email, plan, lastDay] = parsed.data;
  const paidUntil = lastDay === undefined ? null : Date.parse(lastDay) + DAY_MS;
  if (paidUntil !== null && paidUntil <= Date.now())
    throw new Error(`${lastDay} has passed. To end a plan, use "end".`);
  const uid: string | undefined = (await emailIndex.doc(digest(email)).get()).get('uid');
  if (!uid) throw new Error(`${email} has no account. They must sign in once first.`);

  const entitlement = await (plan === 'end' ? endPlan(uid) : setPlan(uid, plan, paidUntil));
  const held = plan === 'end' ? 'no plan' : `the ${plan} plan until ${lastDay ?? 'it is ended'}`;
  return `${email} has ${held}, and ${countOf(allowanceOf(entitlement, Date.now()).runsLeft, 'run')} left.`;
}
