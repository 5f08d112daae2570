import { formatMoney, subtractMoney } from '@dpr/domain/money';
import { expect, test } from 'vitest';
import {
  amountOn,
  attempts,
  confirmation,
  enterVoucher,
  newVoucher,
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
  openFromMenu,
  payCash,
  rideUntil,
  sees,
  tap,
} from './support/steps';
import { useWorld, VEHICLE } from './support/world';

const world = useWorld();

test('cash: confirmed only by the driver, with one banner and a receipt that stays', async () => {
  const { passenger, driver, fare, reference, stored } = await twoPhones(world);
  await heading(driver, 'Passenger is choosing').waitFor();
  await sees(passenger, 'Base fare');
  expect(await accessibilityFaults(passenger)).toEqual([]);

  await tap(passenger, 'Cash');
  await heading(passenger, 'Waiting for driver to confirm').waitFor();
  await heading(driver, 'Collect cash').waitFor();
  expect([await amountOn(passenger), await amountOn(driver)]).toEqual([fare, fare]);
  await canTap(passenger, 'Credit card');
  expect(await confirmation(passenger).count()).toBe(0);
  expect(await accessibilityFaults(passenger)).toEqual([]);
  expect(await accessibilityFaults(driver)).toEqual([]);

  await button(driver, `Cash received · ${fare}`).dblclick();
  const paidBanner = banner(passenger).filter({ hasText: 'Payment confirmed' });
  await paidBanner.first().waitFor();
  await passenger
    .getByRole('alert')
    .filter({ has: confirmation(passenger) })
    .waitFor();
  await heading(driver, 'Paid in cash').waitFor();
  await sees(driver, reference);
  expect(await paidBanner.count()).toBe(1);
  expect(attempts(await stored())).toEqual(['cash confirmed']);

  const receipt = await receiptOn(passenger);
  const { origin, stops } = await stored();
  const facts = [
    `Total paid ${fare}`,
    `Paid in cash ${fare}`,
    reference,
    origin.label,
    stops[0]!.label,
    'Test Driver',
    VEHICLE.plate,
    'Paid on',
    'Metered time',
    'Metered distance',
    'Base fare',
  ];
  for (const fact of facts) expect(receipt).toContain(fact);
  expect(await accessibilityFaults(passenger)).toEqual([]);

  await paidBanner.waitFor({ state: 'detached' });
  await expect.poll(() => world.api(passenger.account, 'GET', '/me/messages')).toEqual([]);
  await passenger.reload();
  await tap(passenger, 'Continue');
  expect(await banner(passenger).count()).toBe(0);
  await tap(passenger, 'Skip');

  await openFromMenu(passenger, 'History');
  await passenger.getByText(fare).filter({ visible: true }).click();
  expect(await receiptOn(passenger)).toBe(receipt);
});

test('an approved card: the driver is told to take no cash, also after a restart', async () => {
  const { passenger, driver, fare } = await twoPhones(world);
  await tap(passenger, 'Debit card');
  await sees(passenger, 'No money moves.');
  await expect.poll(() => accessibilityFaults(passenger)).toEqual([]);
  await tap(passenger, `Pay ${fare}`);

  await confirmation(passenger).waitFor();
  expect(await receiptOn(passenger)).toContain(`Paid by debit card ${fare}`);
  await heading(driver, 'Paid by debit card').waitFor();
  await driver.reload();
  await sees(driver, 'Take no cash.');
  expect(await button(driver, /^Cash received/).count()).toBe(0);
});

test('a declined card, then cash', async () => {
  const { passenger, driver, stored } = await twoPhones(world);
  await payByCard(passenger, 'Declined');
  await heading(passenger, 'Card declined').waitFor();
  await sees(passenger, 'nothing was charged');
  for (const method of ['Credit card', 'Debit card', 'Cash', 'Voucher']) {
    expect(await button(passenger, method).isEnabled()).toBe(true);
  }
  expect(await accessibilityFaults(passenger)).toEqual([]);

  await payCash(passenger, driver);
  expect(attempts(await stored())).toEqual(['credit failed', 'cash confirmed']);
});

test('a full voucher, typed loosely, after codes that are unknown and expired', async () => {
  const { passenger, driver, fare } = await twoPhones(world);
  const code = await newVoucher(world, '5000');
  await tap(passenger, 'Voucher');
  await sees(passenger, 'any value above that is lost');

  const error = passenger.getByRole('dialog').getByRole('alert');
  await enterVoucher(passenger, 'NOSUCHCODE');
  expect(await error.innerText()).not.toMatch(/expired/i);
  await enterVoucher(passenger, await newVoucher(world, '5000', '2020-01-01'));
  await error.filter({ hasText: /expired/i }).waitFor();
  await expect.poll(() => accessibilityFaults(passenger)).toEqual([]);

  await enterVoucher(passenger, ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());
  await confirmation(passenger).waitFor();
  expect(await receiptOn(passenger)).toContain(`Paid by voucher ${fare}`);
  await heading(driver, 'Paid by voucher').waitFor();
});

test('a part voucher: the rest is cash, and the confirmation waits for it', async () => {
  const { passenger, driver, total } = await twoPhones(world);
  const rest = formatMoney(subtractMoney(total, '20.00'), 'UYU');
  await tap(passenger, 'Voucher');
  await enterVoucher(passenger, await newVoucher(world, '20'));

  await sees(passenger, 'Your voucher covered UYU 20.00');
  await heading(driver, 'Collect cash').waitFor();
  expect([await amountOn(passenger), await amountOn(driver)]).toEqual([rest, rest]);
  expect(await button(passenger, /card$|^Voucher$/).count()).toBe(0);
  expect(await confirmation(passenger).count()).toBe(0);

  await tap(driver, `Cash received · ${rest}`);
  await confirmation(passenger).waitFor();
  expect(await receiptOn(passenger)).toContain(`Paid by voucher UYU 20.00 Paid in cash ${rest}`);
  // "Paid in cash" over the whole fare would overstate what the driver holds.
  await heading(driver, 'Paid').waitFor();
});

test('a late approval of a cancelled card is reversed, and never confirms the ride', async () => {
  const { passenger, driver, fare, stored } = await twoPhones(world);
  await tap(passenger, 'Credit card');
  await passenger.getByRole('radio', { name: 'Slow card' }).click();
  await canTap(passenger, /^Pay /);
  // Both taps at once, so that the sheet closes first however slow the machine is.
  await passenger.getByRole('dialog').evaluate((sheet) => {
    sheet.querySelector<HTMLElement>('[aria-label^="Pay "]')!.click();
    setTimeout(() => sheet.querySelector<HTMLElement>('[aria-label="Close"]')!.click());
  });

  await banner(passenger)
    .filter({ hasText: /reversed/i })
    .waitFor();
  await sees(passenger, 'The charge has gone back to your card.');
  expect(await confirmation(passenger).count()).toBe(0);
  expect((await stored()).status).toBe('awaiting_payment');

  await payCash(passenger, driver);
  expect(await receiptOn(passenger)).toContain(`Card charge reversed ${fare}`);
});

test('a passenger who leaves without paying pays later, while the driver is on a new ride', async () => {
  const { passenger, driver, fare, reference } = await twoPhones(world);
  await tap(driver, 'Left without paying');
  await tap(driver, 'Report as unpaid');
  await heading(driver, 'Reported as unpaid').waitFor();
  await tap(driver, 'Continue');
  await tap(driver, 'Skip');
  await rideUntil('accepted', await world.passengerPhone({ name: 'Next Passenger' }), driver);

  await heading(passenger, 'This ride is unpaid').waitFor();
  await sees(passenger, `Quote ride ${reference}`);
  expect(await amountOn(passenger)).toBe(fare);
  expect(await button(passenger, /^Cash$|Where to/).count()).toBe(0);
  expect(await accessibilityFaults(passenger)).toEqual([]);

  await payByCard(passenger, 'Approved');
  await confirmation(passenger).waitFor();
  await tap(driver, "I've arrived");
  await sees(driver, 'Next Passenger knows that you are here.');
});
