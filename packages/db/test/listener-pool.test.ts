import { openListenerPool } from '@dpr/db';
import { expect, test } from 'vitest';

const url = process.env.TEST_DATABASE_URL ?? '';

test.runIf(url)(
  'the listener pool closes while still connecting',
  { timeout: 60_000 },
  async () => {
    const { pool, close } = openListenerPool(url);
    await Promise.all([pool.connect(), close()]);
    expect(pool.totalCount).toBe(0);
  },
);

test.runIf(url)(
  'the listener pool closes with a listener lent out and a query in flight',
  { timeout: 60_000 },
  async () => {
    const { pool, close } = openListenerPool(url);
    await pool.connect();
    const acquired = new Promise((resolve) => pool.once('acquire', resolve));
    const inFlight = pool.query('select pg_sleep(5)').catch((error: Error) => error.message);
    await acquired;

    await close();
    expect(await inFlight).toBe('Connection terminated');
    expect(pool.totalCount).toBe(0);
  },
);
