import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ENGINES } from './support/engines.js';
import { acceptOffer, goOnline, north, requestRide, sendMeter } from './support/rides.js';
import { ServerProcess } from './support/server-process.js';

describe.runIf(ENGINES.includes('postgres'))('two servers on one PostgreSQL', () => {
  const [first, second] = [new ServerProcess('postgres'), new ServerProcess('postgres')];
  beforeAll(async () => {
    await first.start();
    second.storage = { ...first.storage, remove: async () => undefined };
    await second.start();
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });

  it('completes a ride once, though one dies in mid-search and one in mid-payment', async () => {
    const passenger = await first.passenger();
    const driver = await second.driver();
    await goOnline(driver);
    const { id } = await requestRide(passenger);
    await driver.waitFor('offer.new');

    await first.kill();
    await acceptOffer(driver);
    await first.start();
    await passenger.connect();
    await driver.post(`/rides/${id}/arrived`);
    const at = Date.now();
    await sendMeter(driver, id, at, [
      { seq: 1, type: 'play', at },
      { seq: 2, type: 'end', at },
    ]);

    await passenger.post(`/rides/${id}/payments`, {
      id: randomUUID(),
      method: 'credit',
      test_card: 'slow',
    });
    await expect.poll(() => second.sql('select test_card from local_checkouts')).toContain('slow');
    await first.kill();
    const paid = await driver.waitFor('ride.status', (ride) => ride.status === 'completed');

    expect(paid.payments.map(({ status }) => status)).toEqual(['confirmed']);
    const unread = await second.client(passenger.token).get<{ type: string }[]>('/me/messages');
    expect(unread.filter(({ type }) => type === 'payment.confirmed')).toHaveLength(1);
    expect((await second.dpr('payments', 'check')).code).toBe(0);
    await first.start();
  });

  it('recovers when PostgreSQL drops every connection, and loses no event meanwhile', async () => {
    const passenger = await first.passenger();
    const driver = await second.driver();
    await goOnline(driver, north(1));
    const { id } = await requestRide(passenger);
    await acceptOffer(driver);
    await passenger.emit('ride.subscribe', { ride_id: id });
    await passenger.waitFor('ride.status', ({ status }) => status === 'accepted');

    await first.dpr(
      'sql',
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );

    await expect.poll(() => driver.outcome('POST', `/rides/${id}/arrived`)).toBe('200');
    await passenger.waitFor('driver.arrived');
    const moved = north(50);
    await expect
      .poll(async () => {
        await driver.emit('driver.location', moved);
        return passenger.received('driver.location').at(-1)?.lat;
      })
      .toBeCloseTo(moved.lat, 8);
    await expect.poll(() => passenger.outcome('POST', `/rides/${id}/cancel`)).toBe('200');
    expect((await driver.get(`/rides/${id}`)).status).toBe('cancelled');
  });
});
