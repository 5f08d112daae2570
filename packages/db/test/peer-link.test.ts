import { PeerLink } from '@dpr/db';
import { describe, expect, test } from 'vitest';

const url = process.env.TEST_DATABASE_URL ?? '';

describe.runIf(url)('the link between servers', { timeout: 60_000 }, () => {
  test('delivers a burst whole and in order', async () => {
    const link = new PeerLink(url);
    const listener = await link.forAdapter().connect();
    const heard: unknown[] = [];
    listener.on('notification', ({ payload }) => heard.push(payload));
    await listener.query('listen burst');

    const sent = Array.from({ length: 500 }, (_, index) => String(index));
    await Promise.all(sent.map((text) => link.query(`select pg_notify('burst', $1)`, [text])));
    await expect.poll(() => heard, { timeout: 20_000 }).toEqual(sent);
    await link.close();
  });

  test('publishes again after its connection is dropped', async () => {
    const link = new PeerLink(url);
    await expect(link.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
    await expect
      .poll(async () => (await link.query('select 1 as one')).rows, { timeout: 20_000 })
      .toEqual([{ one: 1 }]);
    await link.close();
  });

  test('closes while still connecting', async () => {
    const link = new PeerLink(url);
    await Promise.all([link.forAdapter().connect(), link.close()]);
    expect(link.listening.totalCount + link.publishing.totalCount).toBe(0);
  });

  test('closes with a listener lent out and a query in flight', async () => {
    const link = new PeerLink(url);
    await link.forAdapter().connect();
    const earlier = link.flush();
    const inFlight = link.query('select pg_sleep(30)').catch((error: Error) => error.message);
    await earlier;

    await link.close();
    expect(await inFlight).toContain('Connection terminated');
    expect(link.listening.totalCount + link.publishing.totalCount).toBe(0);
  });
});
