import { setTimeout as delay } from 'node:timers/promises';
import { PeerLink } from '@dpr/db';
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
  private readonly link: PeerLink | undefined;
  private readonly peerWatch: NodeJS.Timeout | undefined;
  /** A lone server saves itself a NOTIFY for each event. Until it knows, it assumes company. */
  private peersKnown = false;
  /** Pending while the other servers may be deaf, as they are just after PostgreSQL restarts. */
  private peersListening: Promise<unknown> = Promise.resolve();

  constructor(databaseUrl: string | undefined, log: Log) {
    if (!databaseUrl) return;
    const link = (this.link = new PeerLink(databaseUrl));
    this.io.adapter(
      createAdapter(link.forAdapter(), {
        heartbeatInterval: HEARTBEAT_MS,
        heartbeatTimeout: 30 * HEARTBEAT_MS,
        errorHandler: (error) => {
          if (!link.closed) log.failure('Could not reach the other servers', error);
        },
      }),
    );
    this.peerWatch = setTimeout(() => (this.peersKnown = true), 2 * HEARTBEAT_MS);
    link.publishing.on('remove', () => void this.waitForPeers(link));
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
    await this.link?.flush();
    await this.io.sockets.adapter.close();
    // The adapter's goodbye, without which the others go on publishing to this server.
    await this.link?.flush();
    await this.link?.close();
  }

  private async waitForPeers({ closed, publishing }: PeerLink): Promise<void> {
    if (closed || (await this.io.sockets.adapter.serverCount()) === 1) return;
    this.peersListening = new Promise((resolve) => publishing.once('connect', resolve)).then(
      async () => {
        await delay(RELISTEN_MS, undefined, { ref: false });
        // A long outage makes the adapter forget its peers.
        this.peersKnown = false;
        this.peerWatch?.refresh();
      },
    );
  }
}
