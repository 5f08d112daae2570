import { formatMoney } from '@dpr/domain/money';
import {
  advanceClock,
  deliver,
  driveToPickup,
  kill,
  launch,
  moveTo,
  screen,
  see,
  signIn,
  tap,
  textOf,
  until,
  newWorldForEachTest,
  world,
} from './support/app';
import { device, reading, replaceDevice } from './support/device';
import { north, TOWN } from './support/people';

newWorldForEachTest();

const HOUR_MS = 3_600_000;

const storedCommands = () => [...device.disk.keys()].filter((key) => key.includes('queue.'));

async function startMeter() {
  await tap("I've arrived");
  await moveTo(TOWN);
  await tap('Play');
  await see('Meter running');
}

async function restart() {
  await kill();
  launch();
}

test('a trip with no signal survives a killed app, at the fare that the phone showed', async () => {
  const id = await driveToPickup();
  world.network.cut();
  await see('No connection');
  await startMeter();
  advanceClock(2000);
  await moveTo(north(TOWN, 60));

  await restart();
  await see('Meter running');
  advanceClock(2000);
  await moveTo(north(TOWN, 120));
  await tap('End trip');
  await tap(/^Cash received/);
  await see('Cash received, waiting to be sent');
  const shown = textOf('amount');

  await restart();
  await see('Cash received, waiting to be sent');
  expect((await world.passenger.ride(id)).status).toBe('accepted');

  world.network.restore();
  await see('Paid in cash');
  const ride = await world.passenger.ride(id);
  expect(ride).toMatchObject({ status: 'completed', metered_distance_m: 120, refund_due: '0.00' });
  expect(formatMoney(ride.final_fare!, ride.currency)).toBe(shown);
  await until(() => expect(storedCommands()).toEqual([]));
});

test('cash whose answer was lost is sent again, and counted once', async () => {
  const id = await driveToPickup();
  await startMeter();
  await tap('End trip');
  await see('Passenger is choosing');
  world.network.cutAfter('/cash-confirm');
  await tap(/^Cash received/);
  await see('No connection');

  await restart();
  world.network.restore();
  await see('Paid in cash');
  await until(() => expect(storedCommands()).toEqual([]));
  const ride = await world.passenger.ride(id);
  expect(ride.payments.map(({ status }) => status)).toEqual(['confirmed']);
  expect(ride.refund_due).toBe('0.00');
});

test('a refused command is set aside and shown, and the queue goes on', async () => {
  const id = await driveToPickup();
  world.network.cut();
  await startMeter();
  await tap('End trip');
  await tap(/^Cash received/);
  await see('Cash received, waiting to be sent');
  const cash = textOf('amount');
  await world.passenger.post(`/rides/${id}/cancel`);

  world.network.restore();
  await see(`Hand back ${cash}`);
  await restart();
  await see('Not accepted: your arrival');
  await tap('OK');
  await tap('Handed back');
  await until(async () => expect((await world.passenger.ride(id)).refund_due).toBe('0.00'));
  await until(() => expect(storedCommands()).toEqual([]));
});

test('a 401 signs the driver out, and their queue waits for them alone', async () => {
  const id = await driveToPickup();
  world.network.cut();
  await tap("I've arrived");
  await see('Play');
  const token = device.keychain.get('session-token')!.value;
  const revoke = { headers: { Authorization: `Bearer ${token}` } };
  await world.driver.http.create(revoke).post('/auth/logout', {});

  world.network.restore();
  await see(/You were signed out/);
  expect(device.keychain.size).toBe(0);
  await signIn(world.passenger.login);
  await see(world.driver.plate);
  expect(storedCommands()).toHaveLength(1);

  await jest.requireActual('@/lib/account').signOut();
  await signIn(world.driver.login);
  await until(async () => expect((await world.passenger.ride(id)).status).toBe('driver_arrived'));
});

test('a replacement phone with a wrong clock carries the meter on', async () => {
  const id = await driveToPickup();
  await startMeter();
  advanceClock(2000);
  await moveTo(north(TOWN, 60));
  await tap('Pause');
  await tap('Play');
  await until(() => expect(storedCommands()).toEqual([]));

  await kill();
  replaceDevice();
  advanceClock(5 * HOUR_MS);
  launch();
  await signIn(world.driver.login);
  await see('Meter running');
  expect(textOf('meter-time')).toMatch(/^\d:\d\d$/);
  await until(() => expect(device.backgroundUpdates).not.toBeNull());
  advanceClock(2000);
  await moveTo(north(TOWN, 120));
  await tap('End trip');

  await see('Passenger is choosing');
  expect((await world.passenger.ride(id)).metered_distance_m).toBe(120);
});

test('fixes are placed by their age within a delivery, whatever clock stamped them', async () => {
  await driveToPickup();
  await startMeter();
  advanceClock(4000);
  const gpsNow = Date.now() - 7 * HOUR_MS;
  await deliver(
    reading(north(TOWN, -900), gpsNow - 600_000),
    reading(north(TOWN, 60), gpsNow - 2000),
    reading(north(TOWN, 120), gpsNow),
  );
  await until(() => expect(textOf('meter-distance')).toBe('120 m'));
  expect(textOf('meter-time')).toMatch(/^\d:\d\d$/);
});

test('a command that the phone cannot store is shown, and still sent', async () => {
  const id = await driveToPickup();
  world.network.cut();
  device.diskFull = true;
  await tap("I've arrived");
  await see('This phone could not save your last steps');

  world.network.restore();
  await until(async () => expect((await world.passenger.ride(id)).status).toBe('driver_arrived'));
  await until(() => expect(screen().queryByText(/could not save/)).toBeNull());
});
