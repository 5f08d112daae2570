import { expect, test } from 'vitest';
import { button, goOnline, heading, payCash, requestRide, sees, tap } from './support/steps';
import { useWorld } from './support/world';

const world = useWorld();

test('a whole ride on the demo page ends on "Payment confirmed"', async () => {
  const { passenger, driver } = await world.demoPage();
  await goOnline(driver);
  await requestRide(passenger);
  await heading(passenger, 'Finding your driver').waitFor();

  await tap(driver, 'Accept');
  await heading(passenger, /^Arriving in/).waitFor();
  await tap(driver, "I've arrived");
  await heading(passenger, 'Your driver has arrived.').waitFor();

  await tap(driver, 'Play');
  await sees(passenger, 'Running fare');
  await expect.poll(() => driver.getByTestId('meter-distance').innerText()).toMatch(/[1-9]/);
  await tap(driver, 'End trip');

  await sees(driver, 'Passenger is choosing');
  const [fare] = /[A-Z]{3} [\d,.]+/.exec(await button(driver, /^Cash received/).innerText())!;
  await payCash(passenger, driver);
  await sees(passenger, fare);

  for (const phone of [passenger, driver]) {
    await tap(phone, 'Continue');
    await phone.getByRole('radio', { name: '5 stars' }).click();
    await tap(phone, 'Submit');
  }
  await button(passenger, 'Where to?').waitFor();
  await sees(driver, 'You are online');
});
