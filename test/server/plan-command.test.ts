import { spawnSync } from 'node:child_process';
import { allowanceOf } from '@/core/cloud/quota';
import { runPlanCommand } from '@/functions/src/account/plans';
import { entitlementOf, newAddress, setEntitlement, trialWith } from '../support/cloud';
import { signIn } from './support/in-process';

test('an operator sets, changes and ends a plan, and a change grants no new runs', async () => {
  const { uid, email } = await signIn();
  await setEntitlement(uid, trialWith(20));
  const command = spawnSync('npm', ['run', '-s', 'plan', '--', email.toUpperCase(), 'monthly'], { encoding: 'utf8' });
  expect(command).toMatchObject({
    status: 0,
    stdout: `${email} has the monthly plan until it is ended, and 100 runs left.\n`,
  });

  await setEntitlement(uid, { periodUsed: 40 });
  expect(await runPlanCommand([email, 'yearly', '2999-03-31'])).toContain('yearly plan until 2999-03-31, and 60 runs');
  const entitlement = await entitlementOf(uid);
  expect(allowanceOf(entitlement, Date.parse('2999-03-31T23:59Z')).kind).toBe('subscription');
  expect(allowanceOf(entitlement, Date.parse('2999-04-01T00:00Z')).kind).toBe('ended');

  expect(await runPlanCommand([email, 'end'])).toBe(`${email} has no plan, and 0 runs left.`);
  expect(await entitlementOf(uid)).toMatchObject({ plan: 'expired' });
});

test('a mistaken command says why and changes nothing', async () => {
  const { uid, email } = await signIn();
  for (const rest of [[], ['weekly'], ['monthly', '2999-02-30'], ['end', '2999-01-01']]) {
    await expect(runPlanCommand([email, ...rest])).rejects.toThrow('Usage:');
  }
  await expect(runPlanCommand([email, 'monthly', '2001-01-01'])).rejects.toThrow('has passed');
  await expect(runPlanCommand([newAddress(), 'monthly'])).rejects.toThrow('has no account');
  expect(await entitlementOf(uid)).toBeUndefined();
});
