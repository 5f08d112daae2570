import pg from 'pg';
import type { Engine } from './database.js';

const CONNECT_TIMEOUT_MS = 10_000;

export function openPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    // An open connection keeps its prepared statements.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    // A server that hangs in mid-transaction must not hold a ride's lock for good.
    idle_in_transaction_session_timeout: 30_000,
  });
  // The pool drops a broken connection, and the next caller reports what is wrong.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function openPostgres(url: string): Engine {
  const pool = openPool(url, 10);
  return { pool, close: () => pool.end() };
}

/** Whatever the client is given to send in this tick leaves in one packet. */
export function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}
