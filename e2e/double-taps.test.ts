import type { CurrentRide } from '@dpr/domain/wire/ride';
import { expect, test } from 'vitest';
import { twoPhones } from './support/paying';
import { button, canTap, goOnline, rideUntil, sees } from './support/steps';
import { useWorld, type User } from './support/world';

const world = useWorld();

async function driverAt(stage: Parameters<typeof rideUntil>[0]) {
  const [passenger, driver] = await Promise.all([world.passengerPhone(), world.driverPhone()]);
  await goOnline(driver);
  await rideUntil(stage, passenger, driver);
  return driver;
}

const rideOf = ({ account }: User) =>
  expect.poll(async () => (await world.api<CurrentRide>(account, 'GET', '/rides/current')).ride);

test('a double tap on Play or Pause presses it once', async () => {
  const driver = await driverAt('arrived');
  await button(driver, 'Play').dblclick();
  await rideOf(driver).toMatchObject({ status: 'in_progress', meter_running: true });

  await button(driver, 'Pause').dblclick();
  await button(driver, 'Play').waitFor();
  await rideOf(driver).toMatchObject({ status: 'in_progress', meter_running: false });
});

test('a double tap on the edge of Play, where End trip appears, does not end the trip', async () => {
  const driver = await driverAt('arrived');
  const { width, height } = (await button(driver, 'Play').boundingBox())!;
  await button(driver, 'Play').dblclick({ position: { x: width / 2, y: height - 2 } });
  await sees(driver, 'Meter running');
  await rideOf(driver).toMatchObject({ status: 'in_progress', meter_running: true });
});

test('a double tap on End trip neither takes the cash nor reports it unpaid', async () => {
  const driver = await driverAt('in_trip');
  await button(driver, 'End trip').dblclick({ position: { x: 100, y: 1 } });
  await canTap(driver, /^Cash received/);
  await rideOf(driver).toMatchObject({ status: 'awaiting_payment', unpaid_at: null });
});

test('a double tap on a card, where a small phone then shows Pay, charges nothing', async () => {
  const { passenger, stored } = await twoPhones(world);
  await passenger.setViewportSize({ width: 320, height: 568 });
  await button(passenger, 'Credit card').dblclick({ position: { x: 100, y: 50 } });
  await canTap(passenger, /^Pay /);
  expect((await stored()).payments).toEqual([]);
});
