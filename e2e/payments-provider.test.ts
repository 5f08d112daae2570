import { expect, test } from 'vitest';
import { approval, ScriptedCheckout } from '../apps/server/test/payments/scripted-checkout';
import { attempts, confirmation, twoPhones } from './support/paying';
import { accessibilityFaults, button, heading, payCash, sees, tap } from './support/steps';
import { useWorld } from './support/world';

const provider = new ScriptedCheckout();
const world = useWorld(provider);

async function cardInProgress() {
  const phones = await twoPhones(world);
  await tap(phones.passenger, 'Credit card');
  await tap(phones.passenger, /^Pay /);
  await heading(phones.driver, 'Card payment in progress').waitFor();
  return { ...phones, attempt: (await phones.stored()).payments[0].id };
}

test('a silent bank: the payment is being checked, until its answer confirms it', async () => {
  const { passenger, total, attempt } = await cardInProgress();
  await world.skip(10_000);
  await sees(passenger, 'Checking your payment');
  expect(await button(passenger, 'Cash').count()).toBe(0);
  expect(await confirmation(passenger).count()).toBe(0);
  expect(await accessibilityFaults(passenger)).toEqual([]);

  await provider.answer(attempt, approval(total));
  await confirmation(passenger).waitFor();
});

test('after two minutes of silence the attempt is cancelled, and cash opens', async () => {
  const { passenger, driver, stored } = await cardInProgress();
  await world.skip(121_000);
  await heading(passenger, 'The bank did not answer').waitFor();
  await payCash(passenger, driver);
  expect(attempts(await stored())).toEqual(['credit failed', 'cash confirmed']);
});

test('an approval for another amount confirms nothing, and is reversed', async () => {
  const { passenger, attempt } = await cardInProgress();
  await provider.answer(attempt, approval('1.00'));
  await heading(passenger, 'Card payment not accepted').waitFor();
  await sees(passenger, 'Card charge reversed');
  expect(provider.reversed).toContain(attempt);
  expect(await confirmation(passenger).count()).toBe(0);
});
