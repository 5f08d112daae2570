import { expect, test } from 'vitest';
import {
  button,
  canTap,
  choosePlace,
  goOnline,
  heading,
  marker,
  planTrip,
  requestRide,
  rideUntil,
  sees,
  setSignal,
  signIn,
  tap,
} from './support/steps';
import { PICKUP, useWorld } from './support/world';

const world = useWorld();

async function bothPhones() {
  const [passenger, driver] = await Promise.all([world.passengerPhone(), world.driverPhone()]);
  await goOnline(driver);
  return { passenger, driver };
}

test('with location denied, a passenger gets the default city and types the origin', async () => {
  const passenger = await world.passengerPhone({ at: null });
  await sees(passenger, 'Location is off');
  await sees(passenger, 'OpenStreetMap');
  await planTrip(passenger);
  await sees(passenger, 'Set the pickup to see the fare.');
  expect(await button(passenger, 'Request').isDisabled()).toBe(true);

  await tap(passenger, /^Pickup:/);
  await choosePlace(passenger, '18 de julio 1234');
  await tap(passenger, 'Request');
  await heading(passenger, 'No drivers available').waitFor();

  await tap(passenger, 'Change trip');
  await button(passenger, /^Pickup: .*1234/).waitFor();
});

test('with location denied, a driver cannot go online', async () => {
  const driver = await world.driverPhone({ at: null });
  await driver.getByRole('switch', { name: 'Online' }).click();
  await sees(driver, 'You cannot go online without it.');
  expect(await world.api(driver.account, 'GET', '/me/status')).toMatchObject({ online: false });
});

test('a driver whose status did not load is not told that they are offline', async () => {
  const driver = await world.open('/demo/phone/', PICKUP);
  const account = await world.newDriver();
  await world.api(account, 'PUT', '/me/status', { online: true, ...PICKUP });
  await driver.route('**/me/status', (route) => route.abort());
  await signIn(driver, account);
  await sees(driver, 'The server did not answer.');
  expect(await driver.getByText(/offline/i).count()).toBe(0);

  await driver.unrouteAll();
  await tap(driver, 'Retry');
  await sees(driver, 'You are online');
});

test('with no connection, Request and Accept are off until it is back', async () => {
  const { passenger, driver } = await bothPhones();
  await planTrip(passenger);
  await passenger.getByTestId('estimated-fare').waitFor();
  // Holds the offer open, however long reconnecting takes.
  await world.freezeClock(driver);

  for (const [phone, name] of [
    [passenger, 'Request'],
    [driver, 'Accept'],
  ] as const) {
    await canTap(phone, name);
    await setSignal(phone, false);
    await sees(phone, 'No connection');
    expect(await button(phone, name).isDisabled()).toBe(true);
    await setSignal(phone, true);
    await tap(phone, name);
  }
  await heading(passenger, /^Arriving in/).waitFor();
});

test('a silent driver shows as "Last seen" until the next position', async () => {
  const { passenger, driver } = await bothPhones();
  await rideUntil('accepted', passenger, driver);
  await marker(passenger, 'Driver’s position').waitFor();
  await setSignal(driver, false);
  await sees(driver, 'No connection');

  const advance = await world.freezeClock(passenger);
  await advance(31_000);
  expect(await passenger.getByText('Last seen').innerText()).toMatch(/^Last seen \d\ds ago$/);
  await setSignal(driver, true);
  await passenger.getByText('Last seen').waitFor({ state: 'detached' });
});

test('news that the socket never delivers is fetched once the ride has been quiet', async () => {
  const { passenger, driver } = await bothPhones();
  await rideUntil('accepted', passenger, driver);
  await passenger.routeWebSocket(/socket\.io/, (phone) =>
    // A Socket.IO packet that starts with 42 is an event.
    phone.connectToServer().onMessage((packet) => /^42/.test(`${packet}`) || phone.send(packet)),
  );
  await passenger.clock.install();
  await passenger.reload({ waitUntil: 'networkidle' });
  await heading(passenger, /^Arriving in/).waitFor();

  await Promise.all([driver.waitForResponse('**/arrived'), tap(driver, "I've arrived")]);
  await passenger.clock.fastForward(10_000);
  await expect.poll(() => heading(passenger, 'Your driver has arrived.').count()).toBe(1);
});

test('either side cancels after a confirming tap, and the other is told', async () => {
  const { passenger, driver } = await bothPhones();
  await rideUntil('accepted', passenger, driver);
  await heading(passenger, /^Arriving in/).waitFor();
  await tap(passenger, 'Cancel ride');
  await tap(passenger, 'Yes, cancel');
  await heading(driver, 'Ride cancelled').waitFor();
  await tap(driver, 'Continue');

  await requestRide(passenger);
  await tap(driver, 'Accept');
  await tap(driver, 'Cancel ride');
  await tap(driver, 'Yes, cancel');
  await sees(passenger, 'Your driver cancelled this ride.');
  expect(await button(passenger, 'Request again').isEnabled()).toBe(true);
});
