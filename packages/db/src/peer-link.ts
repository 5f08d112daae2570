import type pg from 'pg';
import { gatherWrites, openPool } from './pools.js';

/** The two connections of Socket.IO's Postgres adapter: one listens, and one publishes. */
export class PeerLink {
  readonly publishing: pg.Pool;
  readonly listening: pg.Pool;
  closed = false;
  private readonly lent = new Set<pg.PoolClient>();
  private publisher: Promise<pg.PoolClient> | undefined;

  constructor(url: string) {
    this.publishing = this.poolOfOne(url);
    this.listening = this.poolOfOne(url);
  }

  /** In order, and pipelined: at one round trip for each event, a busy server would fall behind. */
  async query(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const client = await (this.publisher ??= this.openPublisher());
    gatherWrites(client);
    return client.query(text, values);
  }

  /** Waits for what has been published so far. */
  async flush(): Promise<void> {
    await this.query('select').catch(() => undefined);
  }

  /** The adapter calls `connect` to listen, and `query` for all else. */
  forAdapter(): pg.Pool {
    return {
      // An adapter closed before it was listening retries for good, which keeps the process alive.
      connect: () => (this.closed ? new Promise(() => undefined) : this.listening.connect()),
      query: (text: string, values?: unknown[]) => this.query(text, values),
    } as pg.Pool;
  }

  async close(): Promise<void> {
    this.closed = true;
    // Ending a pipelined connection politely would wait for its queries.
    const cut = (client: pg.PoolClient): void => void client.connection.stream.destroy();
    this.lent.forEach(cut);
    await Promise.all(
      [this.publishing, this.listening].map((pool) => pool.on('acquire', cut).end()),
    );
  }

  private poolOfOne(url: string): pg.Pool {
    return (
      openPool(url, 1)
        .on('acquire', (client) => this.lent.add(client))
        .on('release', (_error, client) => this.lent.delete(client))
        // The adapter never gives back a connection that PostgreSQL has dropped.
        .on('connect', (client) =>
          client.once('end', () => this.lent.has(client) && client.release(true)),
        )
    );
  }

  private async openPublisher(): Promise<pg.PoolClient> {
    const forget = (): void => void (this.publisher = undefined);
    const client = await this.publishing.connect().catch((error: unknown) => {
      forget();
      throw error;
    });
    return client.once('end', forget);
  }
}
