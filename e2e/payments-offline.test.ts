import { formatMoney } from '@dpr/domain/money';
import { expect, test } from 'vitest';
import {
  amountOn,
  attempts,
  confirmation,
  payByCard,
  receiptOn,
  twoPhones,
} from './support/paying';
import {
  accessibilityFaults,
  banner,
  button,
  canTap,
  heading,
  sees,
  setSignal,
  tap,
} from './support/steps';
import { PICKUP, useWorld } from './support/world';

const world = useWorld();

test('a passenger who is offline at the confirmation is told on return, once', async () => {
  const { passenger, driver } = await twoPhones(world);
  await tap(passenger, 'Cash');
  await heading(passenger, 'Waiting for driver to confirm').waitFor();
  await canTap(passenger, 'Credit card');
  await setSignal(passenger, false);
  await sees(passenger, 'No connection');
  expect(await button(passenger, 'Credit card').isDisabled()).toBe(true);
  await tap(driver, /^Cash received/);
  await heading(driver, 'Paid in cash').waitFor();

  await passenger.reload();
  await sees(passenger, 'No connection');
  await heading(passenger, 'Waiting for driver to confirm').waitFor();

  await setSignal(passenger, true);
  await banner(passenger).filter({ hasText: 'Payment confirmed' }).waitFor();
  await confirmation(passenger).waitFor();
  expect(await banner(passenger).count()).toBe(1);
});

test('a passenger who reloads at the confirmation, or takes another phone, is told', async () => {
  const { passenger, driver, reference } = await twoPhones(world);
  await Promise.all([tap(driver, /^Cash received/), passenger.reload()]);
  await confirmation(passenger).waitFor();

  const otherPhone = await world.signedIn('/demo/phone/', passenger.account, PICKUP);
  await confirmation(otherPhone).waitFor();
  expect(await receiptOn(otherPhone)).toContain(reference);
});

test('a driver ends the trip and confirms cash with no signal', async () => {
  const { passenger, driver, stored } = await twoPhones(world, 'in_trip');
  await setSignal(driver, false);
  await tap(driver, 'End trip');
  await tap(driver, /^Cash received/);
  await heading(driver, 'Cash received, waiting to be sent').waitFor();
  const taken = await amountOn(driver);

  await driver.reload();
  await heading(driver, 'Cash received, waiting to be sent').waitFor();
  expect((await stored()).status).toBe('in_progress');
  expect(await confirmation(passenger).count()).toBe(0);

  await setSignal(driver, true);
  await confirmation(passenger).waitFor();
  await heading(driver, 'Paid in cash').waitFor();
  const ride = await stored();
  expect([await amountOn(passenger), formatMoney(ride.final_fare!, ride.currency)]).toEqual([
    taken,
    taken,
  ]);
  expect(attempts(ride)).toEqual(['cash confirmed']);
});

test('cash taken with no signal while the passenger pays by card is a refund owed', async () => {
  const { passenger, driver, fare, stored } = await twoPhones(world);
  await heading(driver, 'Passenger is choosing').waitFor();
  await setSignal(driver, false);
  await sees(driver, 'You cannot see payments made in the app');
  await tap(driver, /^Cash received/);
  await payByCard(passenger, 'Approved');
  await confirmation(passenger).waitFor();

  await setSignal(driver, true);
  await heading(driver, 'Hand back cash').waitFor();
  expect(await amountOn(driver)).toBe(fare);
  await expect.poll(() => receiptOn(passenger)).toContain(`Refund owed in cash ${fare}`);
  expect(await accessibilityFaults(passenger)).toEqual([]);
  expect(await accessibilityFaults(driver)).toEqual([]);

  await tap(driver, 'Handed back');
  await expect.poll(() => receiptOn(passenger)).toContain(`Cash handed back ${fare}`);
  expect((await stored()).refund_due).toBe('0.00');
});

test('a refund that arises after both have left the ride shows on both Homes', async () => {
  const { passenger, driver, fare, reference } = await twoPhones(world);
  await setSignal(driver, false);
  for (const name of [/^Cash received/, 'Continue', 'Skip']) await tap(driver, name);
  await sees(driver, `${fare} in cash`);
  await payByCard(passenger, 'Approved');
  for (const name of ['Continue', 'Skip']) await tap(passenger, name);

  await setSignal(driver, true);
  await sees(driver, `Hand back ${fare}`);
  await passenger.reload();
  const owed = passenger.getByText(`quote ride ${reference} at the operator’s desk`);
  await owed.waitFor();
  await button(passenger, /Where to\?$/).waitFor();

  await tap(driver, 'Handed back');
  await owed.waitFor({ state: 'detached' });
});
