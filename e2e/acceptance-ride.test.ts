import type { CurrentRide } from '@dpr/domain/wire/ride';
import { expect, test } from 'vitest';
import {
  banner,
  button,
  centreOf,
  field,
  goOnline,
  heading,
  marker,
  moveTo,
  openFromMenu,
  payCash,
  requestRide,
  rideUntil,
  sees,
  tap,
} from './support/steps';
import { northOf, PICKUP, useWorld, VEHICLE, type User } from './support/world';

const world = useWorld();

const current = (user: User) => world.api<CurrentRide>(user.account, 'GET', '/rides/current');

async function onlineDriver(metresAway = 500) {
  const driver = await world.driverPhone({ at: northOf(PICKUP, metresAway) });
  await goOnline(driver);
  return driver;
}

const bothPhones = () => Promise.all([world.passengerPhone(), onlineDriver()]);

test('Acceptance check 4: nearest dispatch', async () => {
  const far = await onlineDriver(3000);
  const [passenger, near] = await Promise.all([world.passengerPhone(), onlineDriver(1000)]);
  await requestRide(passenger);

  await button(near, 'Accept').waitFor();
  expect((await current(far)).offer).toBeNull();
  expect(await button(far, 'Accept').count()).toBe(0);
});

test('Acceptance check 5: reject and expiry', async () => {
  const [passenger, first, second] = await Promise.all([
    world.passengerPhone(),
    onlineDriver(1000),
    onlineDriver(3000),
  ]);
  await requestRide(passenger);
  await button(first, 'Reject').waitFor();

  // The server's clock stands still, so the second offer cannot be waiting on any deadline.
  await world.freezeClock();
  await tap(first, 'Reject');
  await button(second, 'Accept').waitFor();

  await world.skip(20_000);
  await heading(passenger, 'No drivers available').waitFor();
  await button(second, 'Accept').waitFor({ state: 'detached' });

  await tap(passenger, 'Retry');
  await button(first, 'Accept').waitFor();
  expect((await current(passenger)).ride?.status).toBe('searching');
});

test('Acceptance check 6: acceptance notification', async () => {
  const [passenger, driver] = await bothPhones();
  await rideUntil('accepted', passenger, driver);

  const text = await banner(passenger).innerText();
  const { est_fare } = (await current(passenger)).ride!;
  for (const fact of [...Object.values(VEHICLE), est_fare]) expect(text).toContain(fact);
  expect(text).toMatch(/\d k?m\b/);
  expect(text).toMatch(/\d min/);

  // The car starts north of the pickup. Only a marker that moves can end up to its south.
  const carIsSouth = async (page: User) =>
    (await centreOf(marker(page, 'Driver’s position'))).y >
    (await centreOf(marker(page, /^Pickup/))).y;
  for (const page of [passenger, driver]) await expect.poll(() => carIsSouth(page)).toBe(false);
  await moveTo(driver, northOf(PICKUP, -150));
  for (const page of [passenger, driver]) await expect.poll(() => carIsSouth(page)).toBe(true);
});

test('Acceptance check 7: arrival lock', async () => {
  const [passenger, driver] = await bothPhones();
  await rideUntil('arrived', passenger, driver);
  await banner(passenger)
    .filter({ hasText: /arrived/i })
    .getByRole('button')
    .click();

  await passenger.keyboard.press('Escape');
  await passenger.reload();
  await heading(passenger, 'Your driver has arrived.').waitFor();
  expect(await button(passenger, /^(?!Close$)/).allInnerTexts()).toEqual(['Cancel ride']);

  await tap(driver, 'Play');
  await sees(passenger, 'Running fare');
});

test('Acceptance check 8: courtesy pause', async () => {
  const [passenger, driver] = await bothPhones();
  await rideUntil('arrived', passenger, driver);
  await heading(passenger, 'Your driver has arrived.').waitFor();
  const advance = await world.freezeClock(passenger, driver);

  for (const [control, running, seconds] of [
    ['Play', true, 60],
    ['Pause', false, 30],
    ['Play', true, 60],
  ] as const) {
    await tap(driver, control);
    await sees(passenger, running ? 'In trip' : 'Meter paused');
    await advance(seconds * 1000);
  }

  await expect.poll(() => driver.getByTestId('meter-time').innerText()).toBe('2:00');
  await expect.poll(() => passenger.getByTestId('metered-time').innerText()).toBe('2:00');
  await tap(driver, 'End trip');
  await button(passenger, 'Cash').waitFor();
  expect((await current(passenger)).ride?.metered_seconds).toBe(120);
});

test('Acceptance check 9: cash confirmation', async () => {
  const [passenger, driver] = await bothPhones();
  await rideUntil('ended', passenger, driver);
  await payCash(passenger, driver);
  expect((await current(passenger)).ride?.status).toBe('completed');
});

test('Acceptance check 10: low-rating reason', async () => {
  const [passenger, driver] = await bothPhones();
  await rideUntil('ended', passenger, driver);
  await payCash(passenger, driver);

  for (const phone of [passenger, driver]) {
    await tap(phone, 'Continue');
    await phone.getByRole('radio', { name: '2 stars' }).click();
    await field(phone, 'Reason (optional)').pressSequentially('Late');
    await sees(phone, '4 of 500 characters');
    await phone.getByRole('radio', { name: '4 stars' }).click();
    expect(await field(phone, 'Reason (optional)').count()).toBe(0);
    await tap(phone, 'Submit');
  }
  await expect
    .poll(() => world.api(passenger.account, 'GET', '/me'))
    .toMatchObject({ rating_avg: 4 });
  await openFromMenu(driver, 'Profile');
  await sees(driver, '(1 rating)');
});

test('Acceptance check 11: web flow end', async () => {
  const [web, driver] = await Promise.all([world.webApp(), onlineDriver()]);
  await rideUntil('arrived', web, driver);
  await heading(web, 'Your driver has arrived.').waitFor();

  await tap(driver, 'Play');
  await button(web, 'Cancel ride').waitFor({ state: 'detached' });
  const duringTrip = await web.getByRole('main').innerText();
  await tap(driver, 'End trip');
  await sees(driver, 'Collect cash');
  await web.reload();
  await heading(web, 'Your driver has arrived.').waitFor();

  for (const text of [duringTrip, await web.getByRole('main').innerText()]) {
    expect(text).toContain('Your driver has arrived.');
    expect(text).not.toMatch(/fare|meter|pay/i);
  }
});

test('Acceptance check 12: history from empty', async () => {
  const [passenger, driver] = await bothPhones();
  await openFromMenu(passenger, 'History');
  await sees(passenger, 'No rides yet.');
  await openFromMenu(passenger, 'Home');

  await rideUntil('ended', passenger, driver, ['sarandi 690', 'teatro solis']);
  await payCash(passenger, driver);
  const { origin, stops, metered_seconds, final_fare } = (await current(passenger)).ride!;

  for (const [phone, other] of [
    [passenger, 'Test Driver'],
    [driver, 'Test Passenger'],
  ] as const) {
    await tap(phone, 'Continue');
    await tap(phone, 'Skip');
    await openFromMenu(phone, 'History');
    const row = await phone.getByTestId('past-ride').innerText();
    for (const fact of [origin.label, stops[1].label, other, `${metered_seconds} s`, final_fare]) {
      expect(row).toContain(fact);
    }
    await phone.getByTestId('past-ride').click();
    await sees(phone, stops[0].label);
  }
});
