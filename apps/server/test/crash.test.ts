import { describe, expect, test } from 'vitest';
import { ENGINES } from './support/engines.js';
import {
  acceptOffer,
  goOnline,
  north,
  offerOf,
  requestRide,
  rideUntil,
  sendMeter,
} from './support/rides.js';
import { useServerProcess } from './support/server-process.js';

describe.each(ENGINES)('a server killed with SIGKILL on %s', (engine) => {
  const server = useServerProcess(engine);

  test('loses no metered second of a trip', async () => {
    const { passenger, driver, ride, path } = await rideUntil(server, 'driver_arrived');
    // The log below is ten minutes long, and the server meters no more than has passed.
    await server.sql(`update rides set accepted_at = accepted_at - interval '1 hour'`);
    const start = Date.now() - 600_000;
    const entry = (seq: number, type: 'play' | 'pause' | 'end', seconds: number) => ({
      seq,
      type,
      at: start + seconds * 1000,
    });
    await sendMeter(driver, ride.id, Date.now(), [entry(1, 'play', 0), entry(2, 'pause', 200)]);
    await sendMeter(driver, ride.id, Date.now(), [entry(3, 'play', 260)]);

    await server.kill();
    await server.start();

    expect(await passenger.get(path)).toMatchObject({ meter_seq: 3, meter_running: true });
    const receipt = await sendMeter(driver, ride.id, Date.now(), [entry(4, 'end', 600)]);
    expect(receipt.ride).toMatchObject({ metered_seconds: 540, final_fare: '114.00' });
  });

  test('carries on with a search', async () => {
    const [passenger, silent, next] = await Promise.all([
      server.passenger(),
      server.driver(),
      server.driver(),
    ]);
    await goOnline(silent, north(100));
    await goOnline(next, north(200));
    const ride = await requestRide(passenger);
    expect((await offerOf(silent))?.ride_id).toBe(ride.id);

    await server.kill();
    // Stands for the 20 s that pass while the server is down, however long it takes to start.
    await server.sql(`with expired as (update offers set expires_at = sent_at)
      update driver_status set updated_at = now() + interval '1 hour'`);
    await server.start();

    await next.connect();
    await expect.poll(() => offerOf(next)).toMatchObject({ ride_id: ride.id });
    await acceptOffer(next);
    expect(await passenger.get(`/rides/${ride.id}`)).toMatchObject({
      status: 'accepted',
      driver_id: next.id,
    });
  });
});
