import { Database, driverStatus, vehicles } from '@dpr/db';
import type { DriverStatus, Position, PositionReply, StatusChange } from '@dpr/domain/wire/driver';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { OffersService } from '../dispatch/offers.service.js';
import { PositionsService } from './positions.service.js';

@Injectable()
export class DriversService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly offers: OffersService,
    private readonly positions: PositionsService,
  ) {}

  status(id: string): Promise<DriverStatus> {
    return this.database.use(async (db) => {
      const [status] = await db
        .select({ online: driverStatus.online })
        .from(driverStatus)
        .where(eq(driverStatus.driver_id, id));
      const { unit_number, make, model, plate } = vehicles;
      const [vehicle] = await db
        .select({ unit_number, make, model, plate })
        .from(vehicles)
        .where(and(eq(vehicles.driver_id, id), vehicles.active));
      return { online: status?.online ?? false, vehicle: vehicle ?? null };
    });
  }

  async setStatus(id: string, { online, lat, lng }: StatusChange): Promise<DriverStatus> {
    const { vehicle } = await this.status(id);
    if (!online || lat === undefined || lng === undefined) {
      await this.goOffline(id);
      return { online: false, vehicle };
    }
    if (!vehicle)
      throw new Refusal('no_vehicle', 'You have no active vehicle. Ask the operator to add one.');
    const status = { online, lat, lng, updated_at: new Date(this.clock.now()) };
    await this.database.use((db) =>
      db
        .insert(driverStatus)
        .values({ driver_id: id, ...status })
        .onConflictDoUpdate({ target: driverStatus.driver_id, set: status }),
    );
    return { online, vehicle };
  }

  async goOffline(id: string): Promise<void> {
    await this.database.use((db) =>
      db.update(driverStatus).set({ online: false }).where(eq(driverStatus.driver_id, id)),
    );
    await this.offers.rejectPending(id);
  }

  /** A minimised app's socket sleeps, so the reply carries any offer that is waiting. */
  async reportInBackground(id: string, position: Position): Promise<PositionReply> {
    await this.positions.report(id, position);
    return { offer: await this.database.use((db) => this.offers.pending(db, id)) };
  }
}
