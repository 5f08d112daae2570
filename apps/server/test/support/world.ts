import { startServer, type RunningServer, type ServerOptions } from '@dpr/server/server';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { ManualClock } from './clock.js';
import { createStorage, type EngineName, type Storage } from './engines.js';
import { People } from './people.js';

/** A real server in this process, on a database of its own, with a clock that the test moves. */
export class World extends People {
  readonly clock = new ManualClock();
  server!: RunningServer;
  storage!: Storage;

  constructor(
    readonly engine: EngineName,
    private readonly options: Partial<ServerOptions> = {},
  ) {
    super();
  }

  async start() {
    this.storage ??= await createStorage(this.engine);
    this.server = await startServer({
      mode: 'serve',
      port: 0,
      clock: this.clock,
      checkout: 'local',
      logLevel: 'error',
      sweepEveryMs: null,
      ...this.storage.location,
      ...this.options,
    });
    this.url = this.server.url;
    return this;
  }

  /** Clients keep working over REST, and must `connect` again for events. */
  async restart() {
    await this.server.close();
    await this.start();
  }

  async close() {
    this.disconnectAll();
    await this.server?.close();
    await this.storage?.remove();
  }

  async sql<Row = Record<string, unknown>>(statement: string, values: unknown[] = []) {
    const { rows } = await this.server.database.use((db) => db.$client.query(statement, values));
    return rows as Row[];
  }

  /** Moves the clock, and acts on the deadlines that fall due. */
  async skip(ms: number) {
    this.clock.advance(ms);
    await this.server.sweep();
  }

  /** Leaves no driver or search behind to meet the next test's. */
  async clearStreets() {
    this.disconnectAll();
    await this.sql('update driver_status set online = false where online');
    await this.sql(`update offers set status = 'expired' where status = 'pending'`);
    await this.sql(`update rides set status = 'no_driver' where status = 'searching'`);
  }
}

/** One world for the enclosing `describe`. Each test makes its own users. */
export function useWorld(engine: EngineName, options: Partial<ServerOptions> = {}) {
  const world = new World(engine, options);
  beforeAll(async () => void (await world.start()));
  afterEach(() => world.clearStreets());
  afterAll(() => world.close());
  return world;
}
