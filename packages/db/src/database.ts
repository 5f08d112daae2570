import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { databaseErrorOf, UnreachableError } from './errors.js';
import { transact } from './transaction.js';

export type Connection = NodePgDatabase & { $client: pg.PoolClient };

export interface Engine {
  pool: pg.Pool;
  /** The embedded engine's files as a gzipped tar. Call it while holding the one connection. */
  dump?: () => Promise<Blob>;
  close(): Promise<void>;
}

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/**
 * Either engine, behind the same driver. The embedded one has a single connection, so work
 * that holds a connection must pass it on, and never ask for another.
 */
export class Database {
  private readonly connections = new WeakMap<pg.PoolClient, Connection>();

  constructor(readonly engine: Engine) {}

  /** Lends a connection on which each statement commits by itself. */
  async use<Result>(work: (connection: Connection) => PromiseLike<Result>): Promise<Result> {
    const client = await this.engine.pool.connect().catch((error: unknown) => {
      throw new UnreachableError(error);
    });
    let lost: Error | undefined;
    const noteLoss = (error: Error): void => void (lost = error);
    client.on('error', noteLoss);
    try {
      return await work(this.connectionOf(client));
    } catch (error) {
      const cause = databaseErrorOf(error);
      if (cause?.severity === 'FATAL') lost = cause;
      throw lost ? new UnreachableError(lost) : error;
    } finally {
      client.off('error', noteLoss);
      client.release(lost);
    }
  }

  /** Lends a connection to SQL that may leave it in any state, and then starts it afresh. */
  useOnce<Result>(work: (connection: Connection) => PromiseLike<Result>): Promise<Result> {
    return this.use(async (connection) => {
      const client = connection.$client;
      try {
        return await work(connection);
      } finally {
        // The embedded engine's one session outlives its connections.
        for (const reset of ['rollback', 'discard all', 'set search_path = public']) {
          await client.query(reset);
        }
        await client.end();
      }
    });
  }

  /** `work` runs again after a deadlock, so it must change nothing outside the database. */
  async transaction<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.use((connection) => transact(connection.$client, () => work(connection)));
      } catch (error) {
        if (databaseErrorOf(error)?.code !== DEADLOCK || attempt === DEADLOCK_TRIES) throw error;
      }
    }
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  private connectionOf(client: pg.PoolClient): Connection {
    let connection = this.connections.get(client);
    if (!connection) this.connections.set(client, (connection = drizzle(client)));
    return connection;
  }
}
