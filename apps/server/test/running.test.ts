import { randomUUID } from 'node:crypto';
import { buildApiReference } from '@dpr/server/api-reference';
import type { Session } from '@dpr/domain/wire/account';
import { describe, expect, it } from 'vitest';
import { ENGINES, FASTEST_ENGINE } from './support/engines.js';
import { ORIGIN, requestRide, rideUntil } from './support/rides.js';
import { useServerProcess } from './support/server-process.js';
import { useWorld } from './support/world.js';

describe('the log', () => {
  const server = useServerProcess(FASTEST_ENGINE, { LOG_LEVEL: 'debug' });

  it('is JSON lines with no secret and nothing personal, even when a query fails', async () => {
    const signup = {
      email: 'private@example.com',
      password: 'a secret phrase',
      name: 'Private Person',
      phone: '099123456',
    };
    const { token } = await server.client().post<Session>('/auth/signup', signup);
    const passenger = await server.client(token).connect();
    await passenger.get('/places?q=hospital');
    const { reference } = await requestRide(passenger);
    await server.sql('alter table profiles add constraint closed check (false) not valid');
    const again = { ...signup, email: `second.${signup.email}` };
    expect(await passenger.outcome('POST', '/auth/signup', again)).toBe('500 internal');
    await server.kill('SIGTERM');

    expect(
      server.log
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toEqual(
      expect.arrayContaining(
        [
          { msg: 'Server started', url: server.url },
          { msg: 'Request answered', route: '/places', status: 200, address: '127.0.0.1' },
          { msg: 'Ride finished', reference, status: 'no_driver' },
          { msg: 'A request failed', error: expect.stringContaining('"closed"') },
          { msg: 'Server stopped' },
        ].map((line) => expect.objectContaining(line)),
      ),
    );
    for (const secret of [token, ...Object.values(signup), '$2b$', 'hospital', ORIGIN.label]) {
      expect(server.log).not.toContain(secret);
    }
  });
});

describe.each(ENGINES)('SIGTERM, on %s', (engine) => {
  const server = useServerProcess(engine, { LOG_LEVEL: 'warn' });

  it('stops the server quietly in mid-payment, and the next start finishes it', async () => {
    const { passenger, ride } = await rideUntil(server, 'awaiting_payment');
    const card = { id: randomUUID(), method: 'credit', test_card: 'slow' };
    await passenger.post(`/rides/${ride.id}/payments`, card);
    await expect.poll(() => server.sql('select test_card from local_checkouts')).toContain('slow');

    expect(await server.kill('SIGTERM')).toBe(0);
    await server.start();
    await expect
      .poll(async () => (await passenger.get(`/rides/${ride.id}`)).status)
      .toBe('completed');
    expect(server.log).toBe('');
  });
});

describe.each([
  { proxy: 'a trusted proxy', trustProxy: '127.0.0.1', other: 401 },
  { proxy: 'anyone else', trustProxy: undefined, other: 429 },
])('X-Forwarded-For from $proxy', ({ trustProxy, other }) => {
  const world = useWorld(FASTEST_ENGINE, { trustProxy });
  const guess = async (forwardedFor: string) => {
    const response = await fetch(`${world.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: 'guessed@example.com', password: 'wrong password' }),
    });
    return response.status;
  };

  it(`gives a second client ${other} once the first has used up its tries`, async () => {
    for (let tries = 0; tries < 10; tries++) await guess('192.0.2.1');
    // A proxy adds the address that it saw after whatever the client claimed.
    expect(await guess('198.51.100.7, 192.0.2.1')).toBe(429);
    expect(await guess('192.0.2.2')).toBe(other);
  });
});

it('the API reference describes each shared shape once, and every reference resolves', async () => {
  const { paths, components } = await buildApiReference();
  expect(paths['/rides/{id}/cash-confirm'].post).toMatchObject({
    requestBody: { content: { 'application/json': { schema: { properties: { amount: {} } } } } },
    responses: {
      200: { content: { 'application/json': { schema: { $ref: '#/components/schemas/Ride' } } } },
    },
  });
  const text = JSON.stringify({ paths, components });
  const named = new Set([...text.matchAll(/"\$ref":"(.+?)"/g)].map(([, ref]) => ref));
  const defined = Object.keys(components!.schemas!).map((name) => `#/components/schemas/${name}`);
  expect([...named].sort()).toEqual(defined.sort());
});
