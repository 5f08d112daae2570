import {
  advanceClock,
  awaitDriver,
  driveToPickup,
  endTrip,
  fire,
  goOnline,
  kill,
  launch,
  loadApp,
  moveTo,
  screen,
  see,
  setAppState,
  signIn,
  tap,
  textOf,
  until,
  newWorldForEachTest,
  world,
} from './support/app';
import { device } from './support/device';
import { north, TOWN } from './support/people';

newWorldForEachTest();

const notified = () => [...device.notifications.values()].map(({ title }) => title);
const isOnline = async () => (await world.driver.http.get('/me/status')).data.online;

test('the token is in the keychain alone, and no signal signs nobody out', async () => {
  launch();
  await signIn(world.passenger.login);
  await see('Where to?');
  const { value, options } = device.keychain.get('session-token')!;
  expect(options).toEqual({ keychainAccessible: 'after-first-unlock' });
  expect([...device.disk.values()].join()).not.toContain(value);

  await kill();
  world.network.cut();
  launch();
  await see('No connection');
  await see('Where to?');
});

test('the map shows a passenger where they are, or the city when location is denied', async () => {
  launch();
  await signIn(world.passenger.login);
  const marker = await screen().findByLabelText('Your position');
  expect(marker.props.coordinate).toEqual({ latitude: TOWN.lat, longitude: TOWN.lng });

  await kill();
  device.permissions.foreground = 'denied';
  launch();
  await see(/type your pickup address/);
  const { center } = (await world.passenger.http.get('/service-area')).data;
  await until(() =>
    expect(screen().getByLabelText('Map').props.initialRegion.latitude).toBe(center.lat),
  );
});

test('a driver cannot go online without location', async () => {
  device.permissions.foreground = 'denied';
  launch();
  await signIn(world.driver.login);
  await see('Location is off for this app');
  await tap('Online', 'switch');
  await screen().findByRole('switch', { checked: false, disabled: false });
  expect(await isOnline()).toBe(false);

  device.permissions.foreground = 'granted';
  await tap('Online', 'switch');
  await see('You are online');
  expect(screen().queryByText('Location is off for this app')).toBeNull();
});

test('without background location the driver is warned, until they allow it', async () => {
  device.permissions.background = 'denied';
  await goOnline();
  await see('Keep the app open');
  expect([device.watchers.size, device.backgroundUpdates]).toEqual([1, null]);

  setAppState('background');
  device.permissions.background = 'granted';
  setAppState('active');
  await until(() => expect(screen().queryByText('Keep the app open')).toBeNull());
  expect(device.watchers.size).toBe(0);
  expect(device.backgroundUpdates).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'You are online' },
  });

  await tap('Online', 'switch');
  await until(() => expect(device.backgroundUpdates).toBeNull());
  expect(await isOnline()).toBe(false);
});

test('the background task alone, with no socket, raises an offer and later a cancellation', async () => {
  await goOnline();
  await kill();
  setAppState('background');
  loadApp();
  const { id } = await world.passenger.request();
  await moveTo(TOWN);
  await new Promise((resolve) => setTimeout(resolve));
  expect(notified()).toEqual(['New ride']);

  await world.driver.accept();
  setAppState('active');
  launch();
  await see("I've arrived");
  await kill();
  setAppState('background');
  loadApp();
  await world.passenger.post(`/rides/${id}/cancel`);
  await moveTo(TOWN);
  await new Promise((resolve) => setTimeout(resolve));
  expect(notified().at(-1)).toMatch(/cancelled/i);
});

test('the background task alone keeps the meter counting', async () => {
  const id = await driveToPickup();
  await tap("I've arrived");
  await moveTo(TOWN);
  await tap('Play');
  await until(async () => expect((await world.passenger.ride(id)).status).toBe('in_progress'));

  await kill();
  setAppState('background');
  loadApp();
  advanceClock(3000);
  await moveTo(north(TOWN, 90));
  expect((await world.passenger.ride(id)).metered_distance_m).toBe(90);

  setAppState('active');
  launch();
  await until(() => expect(textOf('meter-distance')).toBe('90 m'));
});

test.each(['granted', 'denied'] as const)(
  'with notifications %s, a minimised passenger gets one banner on return',
  async (permission) => {
    device.permissions.notifications = permission;
    const id = await awaitDriver();
    await endTrip(id);
    await see('Your fare');

    setAppState('background');
    const { reference } = await world.driver.takeCash(id);
    await see(reference);
    await until(() =>
      expect(notified()).toEqual(permission === 'granted' ? ['Payment confirmed'] : []),
    );
    expect(screen().queryAllByTestId('banner')).toHaveLength(0);

    setAppState('active');
    expect(await screen().findAllByTestId('banner')).toHaveLength(1);
    await tap('Close');
    await until(async () =>
      expect((await world.passenger.http.get('/me/messages')).data).toEqual([]),
    );
    expect(notified()).toEqual([]);
  },
);

test('a card whose answer was lost is found again, and charged once', async () => {
  const id = await awaitDriver();
  await endTrip(id);
  await see('Your fare');
  for (const close of screen().queryAllByLabelText('Close')) fire(close, 'press');
  await tap('Credit card');
  await see('Test checkout');
  world.network.cutAfter('/payments');
  await tap(/^Pay /);
  await see('We could not reach the server');
  expect(screen().queryByText('Payment confirmed')).toBeNull();

  await tap(/^Pay /);
  await tap('Close');
  await see('Your card may have been charged');
  expect(screen().queryByText(/still pay the driver in cash/)).toBeNull();

  world.network.restore();
  await see('Payment confirmed');
  expect((await world.passenger.ride(id)).payments).toHaveLength(1);
});
