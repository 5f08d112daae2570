import { formatMoney } from '@dpr/domain/money';
import type { CurrentRide, Ride } from '@dpr/domain/wire/ride';
import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { goOnline, heading, rideUntil, tap } from './steps';
import type { useWorld } from './world';

type World = ReturnType<typeof useWorld>;

/** Two phones on a ride that has come as far as `until`. */
export async function twoPhones(world: World, until: 'in_trip' | 'ended' = 'ended') {
  const [passenger, driver] = await Promise.all([world.passengerPhone(), world.driverPhone()]);
  await goOnline(driver);
  await rideUntil(until, passenger, driver);
  const current = async () =>
    (await world.api<CurrentRide>(passenger.account, 'GET', '/rides/current')).ride!;
  const status = until === 'ended' ? 'awaiting_payment' : 'in_progress';
  await expect.poll(async () => (await current()).status).toBe(status);

  const { id, fare, reference } = await current();
  return {
    passenger,
    driver,
    reference,
    total: fare!.total,
    /** The total as the screens write it. */
    fare: formatMoney(fare!.total, fare!.currency),
    stored: () => world.api<Ride>(passenger.account, 'GET', `/rides/${id}`),
  };
}

export async function newVoucher(world: World, amount: string, expires = '2099-01-01') {
  const code = randomUUID().slice(0, 8).toUpperCase();
  await world.server.operate('voucher add', { code, amount, expires });
  return code;
}

export async function enterVoucher(passenger: Page, code: string) {
  await passenger.getByRole('textbox', { name: 'Voucher code' }).fill(code);
  await tap(passenger, 'Apply voucher');
}

export async function payByCard(
  passenger: Page,
  testCard: 'Approved' | 'Declined' | 'Slow',
  method = 'Credit card',
) {
  await tap(passenger, method);
  await passenger.getByRole('radio', { name: `${testCard} card` }).click();
  await tap(passenger, /^Pay /);
}

export const confirmation = (passenger: Page) => heading(passenger, 'Payment confirmed');

/** The large figure of the screen. */
export const amountOn = (page: Page) => page.getByTestId('amount').first().innerText();

/** The receipt as one line of text. */
export const receiptOn = async (page: Page) =>
  (await page.getByTestId('receipt').filter({ visible: true }).innerText()).replace(/\s+/g, ' ');

/** Every attempt on record, as "method status". */
export const attempts = ({ payments }: Ride) =>
  payments.map(({ method, status }) => `${method} ${status}`);
