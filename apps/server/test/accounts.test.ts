import { randomUUID } from 'node:crypto';
import type { Profile, Session } from '@dpr/domain/wire/account';
import type { HistoryPage } from '@dpr/domain/wire/ride';
import { describe, expect, test } from 'vitest';
import { ENGINES } from './support/engines.js';
import { current, ORIGIN, rideUntil } from './support/rides.js';
import { useWorld } from './support/world.js';

describe.each(ENGINES)('on %s', (engine) => {
  const world = useWorld(engine);

  const details = (changes = {}) => ({
    email: `${randomUUID()}@example.com`,
    password: 'long enough',
    name: 'Test Passenger',
    phone: '099123456',
    ...changes,
  });

  async function signIn(path: string, body: object) {
    const { token, profile } = await world.client().post<Session>(path, body);
    return { profile, user: await world.client(token, profile.id).connect() };
  }

  describe('accounts', () => {
    test('an e-mail address matches in any case, and a phone is taken as typed', async () => {
      const typed = details({ email: ' Test.Ñ@Example.COM ', phone: '+598 (99) 123-456' });
      const { profile } = await signIn('/auth/signup', { ...typed, role: 'driver' });
      expect(profile).toMatchObject({
        role: 'passenger',
        email: 'test.ñ@example.com',
        phone: '+59899123456',
      });
      const shouted = { ...typed, email: 'TEST.Ñ@EXAMPLE.COM' };
      expect((await signIn('/auth/login', shouted)).profile).toEqual(profile);
      expect(await world.client().outcome('POST', '/auth/signup', shouted)).toBe('409 email_taken');
    });

    test('an edit changes the name and the phone, and nothing else', async () => {
      const passenger = await world.passenger();
      const before = await passenger.get<Profile>('/me');
      await passenger.call('PATCH', '/me', { name: ' Renamed ', role: 'driver', rating_avg: 5 });
      await passenger.call('PATCH', '/me', { phone: '099 000 111' });
      await passenger.call('PATCH', '/me', {});
      expect(await passenger.get('/me')).toEqual({
        ...before,
        name: 'Renamed',
        phone: '099000111',
      });
    });

    test('signing out ends that session and its socket, and no other', async () => {
      const typed = details();
      const { user: phone } = await signIn('/auth/signup', typed);
      const { user: laptop } = await signIn('/auth/login', typed);
      await phone.post('/auth/logout');
      await expect.poll(() => phone.socket!.connected).toBe(false);
      expect(await phone.outcome('GET', '/me')).toBe('401 unauthorized');
      expect(await laptop.outcome('GET', '/me')).toBe('200');
      expect(laptop.socket!.connected).toBe(true);
    });

    test('deletion removes the person and their places, and keeps the amounts', async () => {
      const typed = details({ name: 'Leaving Passenger', phone: '099777888' });
      const { user: passenger } = await signIn('/auth/signup', typed);
      await passenger.call('PUT', '/me/push-token', { token: 'leaving-token' });
      const { driver, path } = await rideUntil(world, 'completed', { passenger });
      await passenger.post(`${path}/rating`, { stars: 1, reason: 'Leaving words' });
      await passenger.call('DELETE', '/me');

      await expect.poll(() => passenger.socket!.connected).toBe(false);
      expect(await passenger.outcome('GET', '/me')).toBe('401 unauthorized');
      expect(await world.client().outcome('POST', '/auth/login', typed)).toBe(
        '401 wrong_credentials',
      );
      const ride = await driver.get(path);
      expect(ride).toMatchObject({ final_fare: '120.00', payments: [{ amount: '120.00' }] });
      const people = await world.sql(
        'select * from profiles join ratings on from_id = profiles.id where from_id = $1',
        [passenger.id],
      );
      expect(people).toMatchObject([{ stars: 1, password_hash: null }]);
      const left = JSON.stringify([ride, people]);
      for (const trace of ['eaving', typed.email, typed.phone, 'Goes', ...Object.values(ORIGIN)]) {
        expect(left).not.toContain(String(trace));
      }
      expect((await signIn('/auth/signup', typed)).profile.id).not.toBe(passenger.id);
    });

    test('deletion waits for an unfinished ride, on either side', async () => {
      const { passenger, driver, path } = await rideUntil(world, 'awaiting_payment');
      for (const user of [passenger, driver]) {
        expect(await user.outcome('DELETE', '/me')).toBe('409 ride_unfinished');
      }
      await driver.post(`${path}/cash-confirm`);
      await driver.call('DELETE', '/me');
      expect((await passenger.get(path)).driver?.name).toBe('Former driver');
    });
  });

  describe('ratings', () => {
    test('each side rates once, and the average follows', async () => {
      const driver = await world.driver();
      for (const stars of [5, 4, 2]) {
        const { passenger, path, ride } = await rideUntil(world, 'completed', { driver });
        await passenger.post(`${path}/rating`, { stars, reason: 'A reason' });
        await passenger.post(`${path}/rating`, { stars, reason: 'A reason' });
        expect(await passenger.outcome('POST', `${path}/rating`, { stars: 1 })).toBe(
          '409 already_rated',
        );
        expect((await current(passenger)).ride).toBeNull();
        expect(await world.sql('select reason from ratings where ride_id = $1', [ride.id])).toEqual(
          [{ reason: stars < 3 ? 'A reason' : null }],
        );
        await driver.post(`${path}/rating`, { stars: 3 });
        expect(await passenger.get('/me')).toMatchObject({ rating_avg: 3, rating_count: 1 });
      }
      expect(await driver.get('/me')).toMatchObject({ rating_avg: 3.67, rating_count: 3 });
    });

    test('a rating needs a paid ride, 1 to 5 stars and at most 500 characters', async () => {
      const { passenger, driver, path } = await rideUntil(world, 'awaiting_payment');
      const rate = (rating: object) => passenger.outcome('POST', `${path}/rating`, rating);
      expect(await rate({ stars: 5 })).toBe('409 wrong_state');
      await driver.post(`${path}/cash-confirm`);
      for (const stars of [0, 6, 2.5, '5']) expect(await rate({ stars })).toBe('400 invalid_input');
      expect(await rate({ stars: 1, reason: 'x'.repeat(501) })).toBe('400 invalid_input');
      expect(await rate({ stars: 1, reason: 'x'.repeat(500) })).toBe('200');
    });
  });

  test('history pages through completed rides, newest first', async () => {
    const passenger = await world.passenger();
    const completed: string[] = [];
    while (completed.length < 22) {
      const { driver, ride } = await rideUntil(world, 'completed', { passenger });
      expect((await driver.get<HistoryPage>('/rides')).rides).toEqual([ride]);
      completed.unshift(ride.id);
    }
    await passenger.post(`${(await rideUntil(world, 'accepted', { passenger })).path}/cancel`);

    const first = await passenger.get<HistoryPage>('/rides');
    const second = await passenger.get<HistoryPage>(`/rides?cursor=${first.next_cursor}`);
    expect([...first.rides, ...second.rides].map(({ id }) => id)).toEqual(completed);
    expect(second.next_cursor).toBeNull();
  });
});
