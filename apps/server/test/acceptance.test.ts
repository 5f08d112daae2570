import { randomUUID } from 'node:crypto';
import type { Message } from '@dpr/domain/wire/message';
import type { MeterEntry } from '@dpr/domain/wire/meter';
import { describe, expect, test } from 'vitest';
import { VEHICLE } from './support/accounts.js';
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
import { useWorld } from './support/world.js';

describe.each(ENGINES)('acceptance checks on %s', (engine) => {
  const world = useWorld(engine);

  async function requestWithTwoDrivers() {
    const [passenger, far, near] = [
      await world.passenger(),
      await world.driver(),
      await world.driver(),
    ];
    await goOnline(far, north(3000));
    await goOnline(near, north(1000));
    return { passenger, near, far, ride: await requestRide(passenger) };
  }

  test('4. Nearest dispatch', async () => {
    const { near, far, ride } = await requestWithTwoDrivers();
    expect(await near.waitFor('offer.new')).toMatchObject({
      ride_id: ride.id,
      pickup_distance_m: 1000,
      est_fare: ride.est_fare,
      expires_in_ms: 20_000,
    });
    expect(await offerOf(far)).toBeNull();
    expect(far.received('offer.new')).toEqual([]);
  });

  test('5. Reject and expiry', async () => {
    const { passenger, near, far, ride } = await requestWithTwoDrivers();
    await near.emit('offer.reject', { offer_id: (await near.waitFor('offer.new')).id });
    // The clock stands still, so the second offer waited for no deadline.
    const second = await far.waitFor('offer.new');

    await world.skip(19_999);
    expect((await passenger.get(`/rides/${ride.id}`)).status).toBe('searching');
    await world.skip(1);
    expect(await far.waitFor('offer.expired')).toEqual({ offer_id: second.id });
    await passenger.waitFor('ride.status', ({ status }) => status === 'no_driver');
    expect(near.received('offer.new')).toHaveLength(1);
  });

  test('6. Acceptance notification', async () => {
    const { passenger, near, ride } = await requestWithTwoDrivers();
    const accepted = await acceptOffer(near);
    expect(accepted).toMatchObject({ status: 'accepted', vehicle: VEHICLE, pickup_eta_s: 187 });

    const push = await passenger.waitFor('message', ({ type }) => type === 'ride.accepted');
    for (const fact of [...Object.values(VEHICLE), ride.est_fare, '3.9 km', 'Arrives in 3 min']) {
      expect(push.body).toContain(fact);
    }

    for (const user of [passenger, near]) await user.emit('ride.subscribe', { ride_id: ride.id });
    for (const position of [north(800), north(600)]) {
      await near.emit('driver.location', position);
      for (const user of [passenger, near]) {
        await user.waitFor('driver.location', ({ lat }) => lat === position.lat);
      }
    }
  });

  test('7. Arrival lock', async () => {
    const { passenger, driver, ride, path } = await rideUntil(world, 'driver_arrived');
    const news = await passenger.waitFor('driver.arrived');
    expect(news.message.title).toBe('Your driver has arrived');

    const cash = { id: randomUUID(), method: 'cash' };
    expect(await passenger.outcome('POST', `${path}/dismiss`)).toBe('409 wrong_state');
    expect(await passenger.outcome('POST', `${path}/payments`, cash)).toBe('409 wrong_state');
    await world.skip(600_000);
    expect((await passenger.get(path)).status).toBe('driver_arrived');

    const at = world.clock.now();
    const entries = [{ seq: 1, type: 'play', at }];
    await driver.emit('meter.play', { ride_id: ride.id, sent_at: at, entries });
    await passenger.waitFor('ride.status', ({ status }) => status === 'in_progress');
  });

  test('8. Courtesy pause', async () => {
    const { passenger, driver, ride, path } = await rideUntil(world, 'in_progress');
    const pressAfter = async (ms: number, seq: number, type: MeterEntry['type']) => {
      world.clock.advance(ms);
      const at = world.clock.now();
      return (await sendMeter(driver, ride.id, at, [{ seq, type, at }])).ride;
    };
    await pressAfter(60_000, 2, 'pause');
    await pressAfter(30_000, 3, 'play');
    world.clock.advance(60_000);
    expect(await passenger.get(path)).toMatchObject({ metered_seconds: 120, meter_running: true });
    expect((await pressAfter(0, 4, 'end')).metered_seconds).toBe(120);

    const segments = await world.sql(
      'select extract(epoch from ended_at - started_at)::int as s from meter_segments where ride_id = $1',
      [ride.id],
    );
    expect(segments).toEqual([{ s: 60 }, { s: 60 }]);
  });

  test('9. Cash confirmation', async () => {
    const { passenger, driver, path } = await rideUntil(world, 'awaiting_payment');
    expect(
      await passenger.post(`${path}/payments`, { id: randomUUID(), method: 'cash' }),
    ).toMatchObject({ status: 'awaiting_payment', payments: [{ status: 'pending' }] });

    await driver.post(`${path}/cash-confirm`, { amount: '120.00' });
    const { ride, message } = await passenger.waitFor('payment.confirmed');
    expect(ride).toMatchObject({ status: 'completed', final_fare: '120.00', amount_due: '0.00' });
    expect(message.title).toBe('Payment confirmed');
    expect(await passenger.get<Message[]>('/me/messages')).toContainEqual(message);
  });
});
