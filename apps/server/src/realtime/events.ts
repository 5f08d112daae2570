import { setTimeout as delay } from 'node:timers/promises';
import { openListenerPool, type ListenerPool } from '@dpr/db';
import type { ClientEvents, ServerEvents } from '@dpr/domain/wire/events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import type { Caller } from '../common/endpoint.js';
import type { Log } from '../common/log.js';

type NoEvents = Record<string, never>;
export type UserSocket = Socket<ClientEvents, ServerEvents, NoEvents, Caller>;

export const userRoom = (id: string): string => `user:${id}`;
export const rideRoom = (id: string): string => `ride:${id}`;
export const sessionRoom = (hash: string): string => `session:${hash}`;

const HEARTBEAT_MS = 2000;
/** The adapter tries to listen again within 3 s of losing its connection, or of its last try. */
const RELISTEN_MS = 3500;

/** Sends events to sockets on this server, and on every other that shares its PostgreSQL. */
export class Events {
  readonly io = new Server<ClientEvents, ServerEvents, NoEvents, Caller>({ serveClient: false });
  private readonly listener: ListenerPool | undefined;
  private readonly peerWatch: NodeJS.Timeout | undefined;
  /** A lone server saves itself a NOTIFY for each event. Until it knows, it assumes company. */
  private peersKnown = false;
  /** Pending while the other servers may be deaf, as they are just after PostgreSQL restarts. */
  private peersListening: Promise<unknown> = Promise.resolve();

  constructor(databaseUrl: string | undefined, log: Log) {
    if (!databaseUrl) return;
    this.listener = openListenerPool(databaseUrl);
    this.io.adapter(
      createAdapter(this.listener.pool, {
        heartbeatInterval: HEARTBEAT_MS,
        heartbeatTimeout: 30 * HEARTBEAT_MS,
        errorHandler: (error) => {
          if (!this.listener?.pool.ending) log.failure('Could not reach the other servers', error);
        },
      }),
    );
    this.peerWatch = setTimeout(() => (this.peersKnown = true), 2 * HEARTBEAT_MS);
    const { pool } = this.listener;
    pool.on('remove', () => void this.waitForPeers(pool));
  }

  emit<Name extends keyof ServerEvents>(
    rooms: string | string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void {
    void this.peersListening.then(async () => {
      const servers = await this.io.sockets.adapter.serverCount();
      const audience = this.peersKnown && servers === 1 ? this.io.local : this.io;
      audience.to(rooms).emit<keyof ServerEvents>(name, ...payload);
    });
  }

  disconnect(room: string): void {
    this.io.local.in(room).disconnectSockets(true);
    void this.peersListening.then(() => this.io.in(room).disconnectSockets(true));
  }

  async close(): Promise<void> {
    clearTimeout(this.peerWatch);
    // This query queues behind the events that are still to be published.
    await this.listener?.pool.query('select').catch(() => undefined);
    await this.io.sockets.adapter.close();
    await this.listener?.close();
  }

  private async waitForPeers(pool: ListenerPool['pool']): Promise<void> {
    if (pool.ending || (await this.io.sockets.adapter.serverCount()) === 1) return;
    this.peersListening = new Promise((resolve) => pool.once('connect', resolve)).then(async () => {
      await delay(RELISTEN_MS, undefined, { ref: false });
      // A long outage makes the adapter forget its peers.
      this.peersKnown = false;
      this.peerWatch?.refresh();
    });
  }
}
