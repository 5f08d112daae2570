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

/** Sends events to sockets on this server, and on every other that shares its PostgreSQL. */
export class Events {
  readonly io = new Server<ClientEvents, ServerEvents, NoEvents, Caller>({ serveClient: false });
  private readonly listener: ListenerPool | undefined;
  private readonly peerWatch: NodeJS.Timeout | undefined;
  /** A lone server saves itself a NOTIFY for each event. Until it knows, it assumes company. */
  private peersKnown = false;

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
  }

  emit<Name extends keyof ServerEvents>(
    rooms: string | string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void {
    void this.io.sockets.adapter.serverCount().then((servers) => {
      const audience = this.peersKnown && servers === 1 ? this.io.local : this.io;
      audience.to(rooms).emit<keyof ServerEvents>(name, ...payload);
    });
  }

  disconnect(room: string): void {
    this.io.in(room).disconnectSockets(true);
  }

  async close(): Promise<void> {
    clearTimeout(this.peerWatch);
    // This query queues behind the events that are still to be published.
    await this.listener?.pool.query('select').catch(() => undefined);
    await this.io.sockets.adapter.close();
    await this.listener?.close();
  }
}
