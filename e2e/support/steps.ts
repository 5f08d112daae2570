import type { LatLng } from '@dpr/domain/geo';
import type { Login } from '@dpr/domain/wire/account';
import axe from 'axe-core';
import type { FrameLocator, Locator, Page } from 'playwright-core';

// What a user does, through the screens. A screen is a whole page or a phone on the demo page.

export type Screen = Page | FrameLocator;
type Name = string | RegExp;

export const button = (screen: Screen, name: Name) =>
  screen.getByRole('button', { name, exact: true });

export const heading = (screen: Screen, name: Name) =>
  screen.getByRole('heading', { name, exact: true });

export const field = (screen: Screen, name: Name) =>
  screen.getByRole('textbox', { name, exact: true });

export const tap = (screen: Screen, name: Name) => button(screen, name).click();

export const canTap = (screen: Screen, name: Name) => button(screen, name).click({ trial: true });

export const sees = (screen: Screen, text: Name) =>
  screen.getByText(text).filter({ visible: true }).first().waitFor();

export const banner = (screen: Screen) => screen.getByTestId('banner');

export const marker = (screen: Screen, name: Name) =>
  screen.getByRole('region', { name: 'Map' }).getByRole('img', { name });

export async function centreOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function signIn(screen: Screen, { email, password }: Login) {
  await field(screen, 'E-mail').fill(email);
  await screen.getByLabel('Password', { exact: true }).fill(password);
  await tap(screen, 'Sign in');
  await heading(screen, 'Sign in').waitFor({ state: 'detached' });
}

export async function openFromMenu(screen: Screen, name: string) {
  // A banner lies over the menu button.
  for (const close of (await banner(screen).getByRole('button').all()).reverse()) {
    await close.click({ timeout: 2000 }).catch(() => undefined);
  }
  await tap(screen, 'Open menu');
  await screen.getByRole('navigation').getByRole('button', { name }).click();
}

export async function goOnline(driver: Screen) {
  await driver.getByRole('switch', { name: 'Online' }).click();
  await sees(driver, 'You are online');
}

export const moveTo = (page: Page, { lat, lng }: LatLng) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

/** Cuts or restores a preview phone's network. */
export const setSignal = (page: Page, on: boolean) => page.evaluate(`demoPhone.setSignal(${on})`);

export async function choosePlace(passenger: Screen, text: string) {
  await field(passenger, 'Search for a place').fill(text);
  await passenger.getByTestId('suggestion').first().click();
}

/** From the phone's Home, or the web app's first page, to a trip with these stops. */
export async function planTrip(passenger: Screen, [first, ...others]: string[] = ['teatro solis']) {
  await tap(passenger, /Where to\?$/);
  await choosePlace(passenger, first);
  for (const text of others) {
    await tap(passenger, 'Add stop');
    await choosePlace(passenger, text);
  }
}

export async function requestRide(passenger: Screen, stops?: string[]) {
  await planTrip(passenger, stops);
  await tap(passenger, 'Request');
}

const DRIVER_TAPS = {
  accepted: 'Accept',
  arrived: "I've arrived",
  in_trip: 'Play',
  ended: 'End trip',
};

/** Requests a ride, which an online driver takes as far as `until`. */
export async function rideUntil(
  until: keyof typeof DRIVER_TAPS,
  passenger: Screen,
  driver: Screen,
  stops?: string[],
) {
  await requestRide(passenger, stops);
  for (const [stage, name] of Object.entries(DRIVER_TAPS)) {
    await tap(driver, name);
    if (stage === until) return;
  }
}

export async function payCash(passenger: Screen, driver: Screen) {
  await tap(passenger, 'Cash');
  await sees(passenger, 'Waiting for driver to confirm');
  await tap(driver, /^Cash received/);
  await heading(passenger, 'Payment confirmed').waitFor();
}

/** The faults that axe calls serious or critical. */
export async function accessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
