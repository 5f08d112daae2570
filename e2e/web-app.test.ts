import type { Place } from '@dpr/domain/wire/common';
import type { Message } from '@dpr/domain/wire/message';
import type { CurrentRide } from '@dpr/domain/wire/ride';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  button,
  choosePlace,
  field,
  goOnline,
  heading,
  marker,
  moveTo,
  openFromMenu,
  payCash,
  planTrip,
  rideUntil,
  sees,
  signIn,
  tap,
} from './support/steps';
import { APP_DIR, northOf, PICKUP, useWorld } from './support/world';

const world = useWorld();

async function scriptsOf(build: string) {
  const folder = path.join(APP_DIR, build);
  const names = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js'));
  const texts = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
  return texts.join('\n');
}

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${target}`);
}

test('the web build holds no driver, trip or payment code', async () => {
  const [web, phone] = await Promise.all([scriptsOf('web'), scriptsOf('demo/phone')]);
  const phoneOnly = [
    'offer.accept',
    'cash-confirm',
    '/me/status',
    '/voucher',
    '/payments',
    'Cash received',
    'Payment confirmed',
    'Running fare',
    'metered-time',
    'demoPhone',
  ];
  expect(phoneOnly.filter((text) => phone.includes(text))).toEqual(phoneOnly);
  expect(phoneOnly.filter((text) => web.includes(text))).toEqual([]);
});

test('the scripts of the first page come to at most 400 kB gzip', async () => {
  const html = await readFile(path.join(APP_DIR, 'web/index.html'), 'utf8');
  let bytes = 0;
  for (const [, source] of html.matchAll(/<script src="([^"]+)"/g)) {
    bytes += gzipSync(await readFile(path.join(APP_DIR, 'web', source))).length;
  }
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(400_000);
});

test('each step survives a reload, passes axe and asks nothing of another host', async () => {
  const driver = await world.driverPhone();
  await goOnline(driver);
  const account = await world.newPassenger();
  const web = await world.open('/', PICKUP);
  const hosts = new Set<string>();
  web.on('request', (request) => hosts.add(new URL(request.url()).host));
  web.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));

  async function check(step: Locator) {
    await step.waitFor();
    await web.reload();
    await step.waitFor();
    expect(await accessibilityFaults(web)).toEqual([]);
  }

  await check(heading(web, 'Sign in'));
  await signIn(web, account);
  await planTrip(web, ['sarandi 690', 'teatro solis']);
  await check(button(web, /^Destination: Teatro Sol/));
  await sees(web, 'Pay the driver in cash');

  // Holds the offer open, however long the checks take.
  await world.freezeClock(driver);
  await tap(web, 'Request');
  await check(heading(web, 'Finding your driver'));
  await tap(driver, 'Accept');
  await check(heading(web, /^Arriving in/));
  await tap(driver, "I've arrived");
  await check(heading(web, 'Your driver has arrived.'));
  expect([...hosts].filter(Boolean)).toEqual([new URL(world.server.url).host]);
});

test('a later visit starts from where the passenger is now, unless they typed the pickup', async () => {
  const web = await world.webApp();
  await button(web, /^Pickup: Plaza Independencia/).waitFor();
  const [stadium] = await world.api<Place[]>(web.account, 'GET', '/places?q=estadio centenario');
  await moveTo(web, stadium);
  await web.reload();
  await button(web, /^Pickup: Estadio Centenario/).waitFor();

  await tap(web, /^Pickup:/);
  await choosePlace(web, 'sarandi 690');
  await web.reload();
  expect(await button(web, /^Pickup:/).innerText()).toContain('Sarandí 690');
});

test('after a paid ride the web app can order again, and leaves the confirmation to the phone', async () => {
  const [web, driver] = await Promise.all([world.webApp(), world.driverPhone()]);
  await goOnline(driver);
  await rideUntil('ended', web, driver);
  await tap(driver, /^Cash received/);
  await button(web, 'Destination: Where to?').waitFor();

  const unread = await world.api<Message[]>(web.account, 'GET', '/me/messages');
  expect(unread.map(({ type }) => type)).toContain('payment.confirmed');
  const phone = await world.signedIn('/demo/phone/', web.account, PICKUP);
  await heading(phone, 'Payment confirmed').waitFor();

  await tap(driver, 'Continue');
  await tap(driver, 'Skip');
  await rideUntil('accepted', web, driver);
  await heading(web, /^Arriving in/).waitFor();
});

test('an unpaid fare is refused on the web with its amount', async () => {
  const [web, driver] = await Promise.all([world.webApp(), world.driverPhone()]);
  await goOnline(driver);
  await rideUntil('ended', web, driver);
  await tap(driver, 'Left without paying');
  await tap(driver, 'Report as unpaid');

  await planTrip(web);
  await tap(web, 'Request');
  const { ride } = await world.api<CurrentRide>(web.account, 'GET', '/rides/current');
  expect(await web.getByRole('main').getByRole('alert').innerText()).toContain(ride!.amount_due);
});

test('a ride is ordered by keyboard alone', async () => {
  const account = await world.newPassenger();
  const web = await world.open('/', PICKUP);
  const press = async (target: Locator, key = 'Enter') => {
    await tabTo(web, target);
    await web.keyboard.press(key);
  };
  const type = async (target: Locator, text: string) => {
    await tabTo(web, target);
    await web.keyboard.type(`${text}\n`);
  };

  await type(field(web, 'E-mail'), account.email);
  await type(web.getByLabel('Password', { exact: true }), account.password);
  await press(button(web, 'Destination: Where to?'));
  await type(field(web, 'Search for a place'), 'teatro solis');
  await press(button(web, 'Add stop'));
  await type(field(web, 'Search for a place'), 'estadio centenario');
  await press(button(web, /^Reorder Destination/), 'ArrowUp');
  await press(web.getByRole('switch', { name: 'Outside geozone: Destination' }), 'Space');
  await sees(web, 'Out-of-zone fee included');
  await press(button(web, 'Request'));

  await heading(web, 'No drivers available').waitFor();
  const { ride } = await world.api<CurrentRide>(account, 'GET', '/rides/current');
  expect(ride).toMatchObject({
    channel: 'web',
    stops: [
      { outside_zone: false },
      { label: expect.stringContaining('Solís'), outside_zone: true },
    ],
  });
});

test('a driver is told to use the phone app', async () => {
  const web = await world.signedIn('/', await world.newDriver(), null);
  await heading(web, 'Drivers use the phone app').waitFor();
  expect(await button(web, 'Request').count()).toBe(0);
});

test('markup in a label or a name stays text on every screen and on the map', async () => {
  const markup = '<img src=x onerror=alert(1)>';
  const [web, driver] = await Promise.all([
    world.webApp({ name: markup }),
    world.driverPhone({ name: markup }),
  ]);
  const phone = await world.signedIn('/demo/phone/', web.account, PICKUP);
  await goOnline(driver);
  async function check(...pages: Page[]) {
    for (const page of pages) {
      await sees(page, markup);
      expect(await page.locator('img[src=x]').count()).toBe(0);
    }
  }

  await world.api(web.account, 'POST', '/rides', {
    id: randomUUID(),
    channel: 'mobile',
    origin: { ...PICKUP, label: markup },
    stops: [{ ...northOf(PICKUP, 900), label: markup }],
  });
  await check(driver);
  await tap(driver, 'Accept');
  for (const page of [web, phone, driver]) await marker(page, `Pickup: ${markup}`).waitFor();
  await check(web, phone, driver);

  await tap(driver, "I've arrived");
  await tap(driver, 'Play');
  await marker(phone, `Destination: ${markup}`).waitFor();
  await check(phone);
  await tap(driver, 'End trip');
  await payCash(phone, driver);
  await check(phone);
  await tap(phone, 'Continue');
  await tap(phone, 'Skip');
  await openFromMenu(phone, 'History');
  await phone.getByTestId('past-ride').waitFor();
  await check(phone);
});
