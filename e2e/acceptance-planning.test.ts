import { distanceBetween } from '@dpr/domain/geo';
import type { Place } from '@dpr/domain/wire/common';
import type { CurrentRide } from '@dpr/domain/wire/ride';
import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  button,
  centreOf,
  choosePlace,
  heading,
  marker,
  planTrip,
  sees,
  signIn,
  tap,
} from './support/steps';
import { PICKUP, useWorld, type User } from './support/world';

const world = useWorld();

const estimate = async (page: Page) =>
  Number((await page.getByTestId('estimated-fare').innerText()).replace(/[^\d.]/g, ''));

const outsideZone = (page: Page) =>
  page.getByRole('switch', { name: 'Outside geozone: Destination' });

async function request(passenger: User) {
  await tap(passenger, 'Request');
  await heading(passenger, 'No drivers available').waitFor();
  return (await world.api<CurrentRide>(passenger.account, 'GET', '/rides/current')).ride!;
}

const addresses = (count: number) =>
  Array.from({ length: count }, (_, index) => `18 de julio ${1000 + index * 100}`);

test('Acceptance check 1: stop limit', async () => {
  const passenger = await world.passengerPhone();
  await planTrip(passenger, addresses(10));

  expect(await button(passenger, 'Add stop').isDisabled()).toBe(true);
  expect((await request(passenger)).stops).toHaveLength(10);
});

test('Acceptance check 2: out-of-zone charge', async () => {
  await world.server.operate('tariff set', { outOfZoneFee: '50' });
  const passenger = await world.passengerPhone();
  await planTrip(passenger, ['estadio centenario']);
  const inside = await estimate(passenger);

  await outsideZone(passenger).click();
  await sees(passenger, 'Out-of-zone fee included');
  expect(await estimate(passenger)).toBeCloseTo(inside + 50, 2);
});

test('Acceptance check 3: pin adjustment', async () => {
  const passenger = await world.passengerPhone();
  await planTrip(passenger, ['estadio centenario']);
  const [found] = await world.api<Place[]>(
    passenger.account,
    'GET',
    '/places?q=estadio centenario',
  );
  const before = await estimate(passenger);

  await tap(passenger, 'Adjust pin: Destination');
  const pin = marker(passenger, /^Destination/);
  await pin.hover();
  const { x, y } = await centreOf(pin);
  await passenger.mouse.down();
  // A pixel is 0.49 m at this zoom and latitude.
  await passenger.mouse.move(x + 61, y, { steps: 6 });
  await passenger.mouse.up();
  await tap(passenger, 'Done');

  expect(await estimate(passenger)).toBeGreaterThan(before);
  const [stop] = (await request(passenger)).stops;
  expect(Math.abs(distanceBetween(found, stop) - 30)).toBeLessThan(2);
  expect(stop.label).toBe(found.label);
});

test('the geozone suggests the toggle, and the user’s choice wins, also after a reload', async () => {
  const passenger = await world.passengerPhone();
  await planTrip(passenger, ['aeropuerto']);
  expect(await outsideZone(passenger).isChecked()).toBe(true);

  await outsideZone(passenger).click();
  await tap(passenger, 'Adjust pin: Destination');
  await passenger.getByRole('region', { name: 'Map' }).click({ position: { x: 100, y: 250 } });
  await tap(passenger, 'Done');
  await passenger.reload();

  expect(await outsideZone(passenger).isChecked()).toBe(false);
  expect((await request(passenger)).stops[0].outside_zone).toBe(false);
});

test('stops are reordered by dragging, and removed', async () => {
  const passenger = await world.passengerPhone();
  await planTrip(passenger, ['teatro solis', 'estadio centenario']);

  await button(passenger, /^Reorder Stop 1/).hover();
  const { x, y } = await centreOf(button(passenger, /^Reorder Stop 1/));
  await passenger.mouse.down();
  await passenger.mouse.move(x, y + 110, { steps: 20 });
  await passenger.mouse.up();
  await button(passenger, /^Destination: Teatro Sol/).waitFor();

  await tap(passenger, 'Remove Stop 1');
  const { stops } = await request(passenger);
  expect(stops.map(({ label }) => label)).toEqual([expect.stringContaining('Teatro Solís')]);
});

test('no estimate is shown, and Request is off, until it is for the trip on screen', async () => {
  const passenger = await world.passengerPhone();
  await planTrip(passenger, ['estadio centenario']);
  const before = await estimate(passenger);

  await tap(passenger, 'Add stop');
  await tap(passenger, 'Back');
  await sees(passenger, 'Set every stop to see the fare.');
  expect(await button(passenger, 'Request').isDisabled()).toBe(true);

  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await passenger.route('**/rides/estimate', (route) => held.then(() => route.continue()));
  await tap(passenger, 'Destination: Choose a place');
  await choosePlace(passenger, 'teatro solis');
  await sees(passenger, 'Working out the fare…');
  expect(await button(passenger, 'Request').isDisabled()).toBe(true);

  answer();
  expect(await estimate(passenger)).toBeGreaterThan(before);
});

test('a finger scrolls a long stop list, and drags a stop by its handle', async () => {
  const passenger = await world.open('/demo/phone/', PICKUP, { hasTouch: true, isMobile: true });
  await signIn(passenger, await world.newPassenger());
  await planTrip(passenger, ['teatro solis', ...addresses(4)]);
  await passenger.getByTestId('estimated-fare').waitFor();
  const touchscreen = await passenger.context().newCDPSession(passenger);
  async function swipe(from: Locator, distance: number) {
    const { x, y } = await centreOf(from);
    for (let step = 0; step <= 20; step++) {
      await touchscreen.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y: y + (distance * step) / 20 }],
      });
    }
    await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await swipe(button(passenger, /^Reorder Stop 1/), 110);
  const moved = button(passenger, /^Stop 2: Teatro Sol/);
  const before = await centreOf(moved);
  await swipe(moved, -150);
  await expect.poll(async () => (await centreOf(moved)).y).toBeLessThan(before.y - 100);
});
