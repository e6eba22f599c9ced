// A store that takes no money, for dev/local-billing.ts. It plays the part of a real store's server-to-server notice.
import type { RequestListener } from 'node:http';
import { createRequire } from 'node:module';
import { addBillingMonths, allowanceOf, entitlementSchema, type PaidPlan } from '@/core/cloud/quota';
import type { BillingStatus } from '@/services/billing';
import { BILLING_PORT } from '../local-billing-port';
import { serveOnLoopback, type SideServer } from '../local-cloud/side-server';

const PRICES = { monthly: '£2.99', yearly: '£24.99' };
const MONTHS = { monthly: 1, yearly: 12 };

/** What the store has sold, by uid. */
const receipts = new Map<string, { plan: PaidPlan; paidUntil: number }>();

// Loaded at first use, when firebase-admin's settings point at the emulators.
const load = createRequire(__filename);
const plans = (): typeof import('@/functions/src/account/plans') => load('../../functions/src/account/plans');
const documents = (): typeof import('@/functions/src/shared/documents') => load('../../functions/src/shared/documents');

async function planOf(uid: string): Promise<PaidPlan | null> {
  const stored = await documents().entitlementDoc(uid).get();
  const allowance = allowanceOf(entitlementSchema.parse(stored.data() ?? {}), Date.now());
  return allowance.kind === 'subscription' ? allowance.plan : null;
}

async function act(uid: string, action: string): Promise<void> {
  if (action === 'cancel') {
    receipts.delete(uid);
    await plans().endPlan(uid);
  } else if (action === 'monthly' || action === 'yearly') {
    receipts.set(uid, { plan: action, paidUntil: addBillingMonths(Date.now(), MONTHS[action]) });
  }
  const receipt = receipts.get(uid);
  if (receipt) await plans().setPlan(uid, receipt.plan, receipt.paidUntil);
}

function managePage(plan: PaidPlan | null): string {
  const cancel = `<p>You have the ${plan} plan.<form method="post" action="cancel"><button>End subscription</button></form>`;
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>Local store</title>
<h1>Local store</h1>${plan ? cancel : '<p>You have no subscription.'}`;
}

/** GET /UID/status and POST /UID/{monthly,yearly,restore} answer the app. /UID/manage is a page for people. */
const answer: RequestListener = async ({ method, url = '', headers }, response) => {
  const [, uid = '', action = ''] = url.split('/');
  response.setHeader('Access-Control-Allow-Origin', '*');
  try {
    if (method === 'POST') await act(uid, action);
    const plan = await planOf(uid);
    const status: BillingStatus = { plan, prices: PRICES, manageUrl: `http://${headers.host}/${uid}/manage` };
    const isPage = action === 'manage' || action === 'cancel';
    response.writeHead(200, { 'Content-Type': isPage ? 'text/html' : 'application/json' });
    response.end(isPage ? managePage(plan) : JSON.stringify(status));
  } catch (error) {
    response.writeHead(400, { 'Content-Type': 'text/plain' }).end((error as Error).message);
  }
};

export default { start: () => serveOnLoopback(BILLING_PORT, answer) } satisfies SideServer;
