import pg from 'pg';
import type { Engine } from './database.js';

const CONNECT_TIMEOUT_MS = 10_000;

function openPool(url: string, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    connectionString: url,
    // An open connection keeps its prepared statements.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // A server that hangs in mid-transaction must not hold a ride's lock for good.
    idle_in_transaction_session_timeout: 30_000,
  });
  // The pool drops a broken connection, and the next caller reports what is wrong.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function openPostgres(url: string): Engine {
  const pool = openPool(url, { max: 10, pipeline: true });
  return { pool, close: () => pool.end() };
}

export type ListenerPool = Pick<Engine, 'pool' | 'close'>;

/**
 * Two connections for Socket.IO's adapter: one listens, and one publishes, which keeps events in
 * order. The adapter never gives back a listener that PostgreSQL has dropped, so that is done here.
 */
export function openListenerPool(url: string): ListenerPool {
  const pool = openPool(url, { max: 2 });
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => lent.has(client) && client.release(true)),
  );
  return {
    pool,
    close: async () => {
      const ended = pool.end();
      // Ended, not released: a query in flight releases its own client, and twice would throw.
      for (const client of lent) void client.end();
      pool.on('acquire', (stillConnecting) => void stillConnecting.end());
      // An adapter closed before it was listening retries for good, which keeps the process alive.
      pool.connect = () => new Promise<never>(() => undefined);
      await ended;
    },
  };
}
