import { formatMoney } from '@dpr/domain/money';
import {
  advanceClock,
  fire,
  goOnline,
  launch,
  moveTo,
  screen,
  see,
  signIn,
  tap,
  textOf,
  type,
  until,
  newWorldForEachTest,
  world,
} from './support/app';
import { device } from './support/device';
import { north, TOWN } from './support/people';

newWorldForEachTest();

test('a driver takes a ride from the offer to the rating', async () => {
  const { passenger } = world;
  await goOnline();
  const { id } = await passenger.request();

  await see('New ride');
  await see('Station');
  await tap('Accept');
  await see('Test Passenger');
  await tap("I've arrived");
  await until(async () => expect((await passenger.ride(id)).status).toBe('driver_arrived'));

  await moveTo(TOWN);
  await tap('Play');
  for (const metres of [45, 90, 135]) {
    advanceClock(1500);
    await moveTo(north(TOWN, metres));
  }
  await tap('Pause');
  await see('Meter paused');
  await moveTo(north(TOWN, 500));
  expect(textOf('meter-distance')).toBe('135 m');
  const shown = textOf('meter-fare');
  await tap('End trip');

  await see('Passenger is choosing');
  const ended = await passenger.pay(id, 'cash');
  expect(ended.metered_distance_m).toBe(135);
  expect(formatMoney(ended.final_fare!, ended.currency)).toBe(shown);
  await see('Collect cash');
  await tap(`Cash received · ${shown}`);
  await see('Paid in cash');
  await tap('Continue');
  await tap('4 stars', 'radio');
  await tap('Submit');

  await see('You are online');
  expect((await passenger.ride(id)).status).toBe('completed');
  await until(async () => expect((await passenger.http.get('/me')).data.rating_avg).toBe(4));
});

test('a passenger goes from "Where to?" to "Payment confirmed"', async () => {
  const { driver, passenger } = world;
  await driver.setOnline(true);
  launch();
  await signIn(passenger.login);

  await tap('Where to?');
  await type('Search for a place', 'teatro solis');
  fire((await see(/Teatro Solís/))[0]!, 'press');
  await tap('Request');
  await see('Finding your driver');

  const { id } = await driver.accept();
  await see(driver.plate);
  device.position = north(TOWN, 120);
  await driver.post('/me/location', device.position);
  await until(() =>
    expect(screen().getByLabelText('Driver’s position').props.coordinate).toEqual({
      latitude: device.position.lat,
      longitude: device.position.lng,
    }),
  );

  await driver.arrive(id);
  await see('Your driver has arrived.');
  await driver.play(id);
  await driver.end(id);
  await tap('Cash');
  await see('Waiting for driver to confirm');
  expect(screen().queryByText('Payment confirmed')).toBeNull();

  const paid = await driver.takeCash(id);
  await see(paid.reference);
  const amount = formatMoney(paid.final_fare, paid.currency);
  const { announceForAccessibility } = jest.requireActual('react-native').AccessibilityInfo;
  expect(announceForAccessibility.mock.calls).toEqual([
    [`Payment confirmed. ${amount} paid in full.`],
  ]);

  await tap('Continue');
  await tap('Skip');
  await see('Where to?');
  await until(async () => expect((await passenger.current()).ride).toBeNull());
});
