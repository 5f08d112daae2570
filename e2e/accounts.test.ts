import { expect, test } from 'vitest';
import {
  button,
  field,
  goOnline,
  heading,
  openFromMenu,
  payCash,
  rideUntil,
  sees,
  setSignal,
  signIn,
  tap,
} from './support/steps';
import { PICKUP, useWorld } from './support/world';

const world = useWorld();

test('a passenger signs up, edits the profile and deletes the account', async () => {
  const taken = await world.newPassenger();
  const phone = await world.open('/demo/phone/', PICKUP);
  await tap(phone, 'Sign up');
  await tap(phone, 'Sign up');
  await sees(phone, 'Enter your name.');

  await field(phone, 'Name').fill('New Passenger');
  await field(phone, 'Phone').fill('(099) 123-456');
  await field(phone, 'E-mail').fill(taken.email.toUpperCase());
  await phone.getByLabel('Password', { exact: true }).fill('a long password');
  await tap(phone, 'Sign up');
  await expect.poll(() => field(phone, 'E-mail').getAttribute('aria-invalid')).toBe('true');
  await field(phone, 'E-mail').fill(' New@Example.com ');
  await tap(phone, 'Sign up');

  await openFromMenu(phone, 'Profile');
  await field(phone, 'Name').fill('Renamed Passenger');
  await tap(phone, 'Save changes');
  await sees(phone, 'Your changes are saved.');
  const logIn = () =>
    world.api(null, 'POST', '/auth/login', {
      email: 'new@example.com',
      password: 'a long password',
    });
  expect(await logIn()).toMatchObject({
    profile: { name: 'Renamed Passenger', phone: '099123456' },
  });

  await tap(phone, 'Delete account');
  await tap(phone, 'Delete for good');
  await heading(phone, 'Sign in').waitFor();
  await expect(logIn()).rejects.toThrow('wrong_credentials');
});

test('a wrong password is explained, and what was typed stays', async () => {
  const { email } = await world.newPassenger();
  const phone = await world.open('/demo/phone/', PICKUP);
  await field(phone, 'E-mail').fill(email);
  await phone.getByLabel('Password', { exact: true }).fill('not the password');
  await tap(phone, 'Sign in');
  expect(await phone.getByRole('alert').innerText()).toMatch(/password/i);
  expect(await field(phone, 'E-mail').inputValue()).toBe(email);
});

test('a 401 returns to Sign in, and a network error does not', async () => {
  const phone = await world.passengerPhone();
  await setSignal(phone, false);
  await phone.reload();
  await sees(phone, 'No connection');
  expect(await button(phone, 'Where to?').isVisible()).toBe(true);

  await world.server.operate('password reset', { email: phone.account.email });
  await setSignal(phone, true);
  await sees(phone, 'You were signed out.');
});

test('history shows its last load offline, and never to another account', async () => {
  const [phone, driver] = await Promise.all([world.passengerPhone(), world.driverPhone()]);
  await goOnline(driver);
  await rideUntil('ended', phone, driver);
  await payCash(phone, driver);
  await tap(phone, 'Continue');
  await tap(phone, 'Skip');
  await openFromMenu(phone, 'History');
  const row = await phone.getByTestId('past-ride').innerText();

  await setSignal(phone, false);
  await phone.reload();
  await openFromMenu(phone, 'History');
  await sees(phone, 'as it last loaded');
  expect(await phone.getByTestId('past-ride').innerText()).toBe(row);

  await openFromMenu(phone, 'Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await setSignal(phone, true);
  await signIn(phone, await world.newPassenger());
  await setSignal(phone, false);
  await openFromMenu(phone, 'History');
  await heading(phone, 'This did not load').waitFor();
  expect(await phone.getByTestId('past-ride').count()).toBe(0);
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('Teatro');
});
