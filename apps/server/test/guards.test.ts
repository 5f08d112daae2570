import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { FASTEST_ENGINE } from './support/engines.js';
import { north, ORIGIN, requestRide, TRIP } from './support/rides.js';
import { useWorld } from './support/world.js';

const world = useWorld(FASTEST_ENGINE);

describe('input', () => {
  const withOrigin = (changes: object) => ({ origin: { ...ORIGIN, ...changes } });

  test.each([
    ['no stops', { stops: [] }, 'at least one stop'],
    ['11 stops', { stops: Array(11).fill(ORIGIN) }, 'at most 10'],
    ['a latitude of 91', withOrigin({ lat: 91 }), 'latitude'],
    ['a longitude of -181', withOrigin({ lng: -181 }), 'longitude'],
    ['a latitude as text', withOrigin({ lat: '1' }), 'lat'],
    ['a label of 301 characters', withOrigin({ label: 'x'.repeat(301) }), '300'],
    ['a NUL in a label', withOrigin({ label: 'a\0b' }), 'control'],
    ['half a surrogate pair in a label', withOrigin({ label: 'a\ud83d' }), 'control'],
    ['an id that is no UUID', { id: '7' }, 'UUID'],
  ])('a ride with %s is refused with the cause', async (_name, changes, cause) => {
    const passenger = await world.passenger();
    const ride = { id: randomUUID(), channel: 'web', ...TRIP, ...changes };
    expect(await passenger.request('POST', '/rides', ride)).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', message: expect.stringContaining(cause) },
    });
  });

  test('labels come back as they were typed, on all ten stops', async () => {
    const label = `<img src=x onerror=alert(1)> O'Higgins \\ "Peñarol" 🚕`;
    const stops = Array.from({ length: 10 }, (_, index) => ({ ...north(index * 100), label }));
    const ride = await requestRide(await world.passenger(), { ...withOrigin({ label }), stops });
    expect(ride).toMatchObject({ origin: { label }, stops });
  });

  test.each([
    '/rides/7',
    '/rides/%E0%A4%A',
    '/rides?cursor=abc',
    '/rides?cursor=99999999999999999999999',
    '/route?points=1,2',
    '/route?points=91,0;0,0',
    '/route?points=a,b;c,d',
    '/places/reverse?lat=&lng=',
    `/places?q=${'x'.repeat(201)}`,
  ])('GET %s is refused', async (path) => {
    expect(await (await world.passenger()).outcome('GET', path)).toBe('400 invalid_input');
  });

  test.each([
    ['{"email":', 400, 'invalid_input'],
    ['null', 400, 'invalid_input'],
    [JSON.stringify({ email: 'x'.repeat(70_000) }), 413, 'too_large'],
  ])('malformed or oversized body %# is refused', async (body, status, code) => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`${world.url}/auth/login`, { method: 'POST', headers, body });
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  });

  test('a bad socket event is refused, and the socket lives on', async () => {
    const driver = await world.driver();
    for (const payload of [null, 'text', [], { lat: 91, lng: 0 }]) {
      expect(await driver.emit('driver.location', payload)).toMatchObject({
        code: 'invalid_input',
      });
    }
    expect(await driver.socket!.emitWithAck('constructor')).toMatchObject({ code: 'not_found' });
    expect(await driver.emit('driver.location', north(0))).toEqual({ ok: true });
  });
});

describe('rates', () => {
  afterEach(() => void vi.useRealTimers());

  /** Calls in one instant, however slow the machine is, and counts each outcome. */
  async function burst(times: number, call: (index: number) => Promise<string>) {
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    const outcomes = await Promise.all(Array.from({ length: times }, (_, index) => call(index)));
    vi.useRealTimers();
    const counts: Record<string, number> = {};
    for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
  }

  test.each([
    ['requests', '/me', 150],
    ['searches', '/places?q=sol', 75],
  ])('%s are limited for each user', async (_name, path, limit) => {
    const [eager, other] = [await world.passenger(), await world.passenger()];
    expect(await burst(limit + 5, () => eager.outcome('GET', path))).toEqual({
      200: limit,
      '429 rate_limited': 5,
    });
    expect(await other.outcome('GET', path)).toBe('200');
  });

  test('socket events are limited', async () => {
    const passenger = await world.passenger();
    const counts = await burst(250, async () => {
      const reply = await passenger.emit('ride.subscribe', { ride_id: randomUUID() });
      return reply.ok ? 'ok' : reply.code;
    });
    expect(counts.not_found).toBeGreaterThanOrEqual(50);
    expect(counts.rate_limited).toBeGreaterThanOrEqual(50);
  });

  test('failed sign-ins are limited for one account, and say when to try again', async () => {
    const guess = { email: 'guessed@example.com', password: 'wrong password' };
    const visitor = world.client();
    expect(await burst(12, () => visitor.outcome('POST', '/auth/login', guess))).toEqual({
      '401 wrong_credentials': 10,
      '429 rate_limited': 2,
    });
    const { headers, body } = await visitor.request('POST', '/auth/login', guess);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect(body.message).toContain('Try again in');
    const other = { ...guess, email: 'other@example.com' };
    expect(await visitor.outcome('POST', '/auth/login', other)).toBe('401 wrong_credentials');
  });

  test('sign-ups from one address are limited, with room for a crowd', async () => {
    const details = { password: 'long enough', name: 'Test Passenger', phone: '099123456' };
    const signUp = (index: number) =>
      world.client().outcome('POST', '/auth/signup', { ...details, email: `${index}@example.com` });
    expect(await burst(122, signUp)).toEqual({ 200: 120, '429 rate_limited': 2 });
  });
});
