import type { Role } from '@dpr/domain/wire/account';
import { offerReferenceSchema, positionSchema } from '@dpr/domain/wire/driver';
import type { Ack, ClientEvents } from '@dpr/domain/wire/events';
import { meterBatchSchema } from '@dpr/domain/wire/meter';
import { rideReferenceSchema } from '@dpr/domain/wire/ride';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { z } from 'zod';
import { requireRole } from '../auth/auth.guard.js';
import { SessionsService } from '../auth/sessions.service.js';
import { toRefusal } from '../common/errors.js';
import { Log } from '../common/log.js';
import { RateLimit } from '../common/rate-limit.js';
import { Refusal } from '../common/refusal.js';
import { validate } from '../common/validation.js';
import { OffersService } from '../dispatch/offers.service.js';
import { PositionsService } from '../drivers/positions.service.js';
import { MeterService } from '../meter/meter.service.js';
import { RideQueries } from '../rides/ride-queries.js';
import { Events, rideRoom, sessionRoom, userRoom, type UserSocket } from './events.js';

type Handler = (socket: UserSocket, payload: unknown) => Promise<object | undefined>;

const meterEventSchema = meterBatchSchema.extend(rideReferenceSchema.shape);

function handler<Payload>(
  role: Role | 'user',
  schema: z.ZodType<Payload>,
  handle: (socket: UserSocket, payload: Payload) => Promise<object | undefined>,
): Handler {
  return (socket, payload) => {
    requireRole(socket.data, role);
    return handle(socket, validate(schema, payload));
  };
}

/**
 * The clients' socket events. They are bound straight to Socket.IO, because a Nest gateway
 * keeps an RxJS stream for each event of each socket, and a large fleet has many sockets.
 */
@Injectable()
export class Gateway implements OnModuleInit {
  private readonly limit = new RateLimit('socket events', { count: 100, seconds: 1 });
  private readonly handlers: ReadonlyMap<unknown, Handler>;

  constructor(
    private readonly events: Events,
    private readonly sessions: SessionsService,
    private readonly rides: RideQueries,
    private readonly positions: PositionsService,
    private readonly log: Log,
    offers: OffersService,
    meter: MeterService,
  ) {
    const recordMeter = handler('driver', meterEventSchema, ({ data }, batch) =>
      meter.record(data, batch.ride_id, batch),
    );
    const handlers: Record<keyof ClientEvents, Handler> = {
      'ride.subscribe': handler('user', rideReferenceSchema, (socket, { ride_id }) =>
        this.subscribe(socket, ride_id),
      ),
      'offer.accept': handler('driver', offerReferenceSchema, async ({ data }, { offer_id }) => ({
        ride: await offers.accept(data.id, offer_id),
      })),
      'offer.reject': handler('driver', offerReferenceSchema, ({ data }, { offer_id }) =>
        offers.reject(data.id, offer_id),
      ),
      'driver.location': handler('driver', positionSchema, ({ data }, position) =>
        positions.report(data.id, position),
      ),
      'meter.play': recordMeter,
      'meter.pause': recordMeter,
    };
    this.handlers = new Map(Object.entries(handlers));
  }

  onModuleInit(): void {
    this.events.io.use((socket, next) => {
      this.admit(socket).then(next, (error: unknown) => {
        const { code, message } = toRefusal(error, this.log);
        next(Object.assign(new Error(message), { data: { code, message } }));
      });
    });
    this.events.io.on('connection', (socket) => {
      void socket.join([userRoom(socket.data.id), sessionRoom(socket.data.session)]);
      socket.onAny((name: unknown, ...args: unknown[]) => void this.answer(socket, name, args));
      // The handshake's request would otherwise stay in memory as long as the socket.
      Object.assign(socket.conn, { request: null });
    });
  }

  private async admit(socket: UserSocket): Promise<undefined> {
    socket.data = await this.sessions.identify(socket.handshake.auth.token);
    await this.limit.take(socket.data.id);
  }

  private async answer(socket: UserSocket, name: unknown, args: unknown[]): Promise<void> {
    const ack = args.at(-1);
    let reply: Ack;
    try {
      await this.limit.take(socket.data.id);
      const handle = this.handlers.get(name);
      if (!handle) throw new Refusal('not_found', 'There is no such event.');
      reply = { ok: true, ...(await handle(socket, args[0])) };
    } catch (error) {
      const { code, message } = toRefusal(error, this.log);
      reply = { ok: false, code, message };
    }
    if (typeof ack === 'function') ack(reply);
  }

  private async subscribe(socket: UserSocket, rideId: string): Promise<object> {
    const ride = await this.rides.find(socket.data, rideId);
    await socket.join(rideRoom(rideId));
    const location = await this.positions.lastKnown(rideId);
    if (location) socket.emit('driver.location', location);
    return { ride };
  }
}
