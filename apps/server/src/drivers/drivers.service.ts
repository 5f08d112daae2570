import { Database, driverStatus, parameter, profiles, statement, vehicles } from '@dpr/db';
import type { DriverStatus, Position, PositionReply, StatusChange } from '@dpr/domain/wire/driver';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { OffersService } from '../dispatch/offers.service.js';
import { PositionsService } from './positions.service.js';

// Drizzle takes a null in a joined object's first column for no row, so `unit_number` goes last.
const selectStatus = statement((db) => {
  const { unit_number, make, model, plate } = vehicles;
  return db
    .select({ online: driverStatus.online, vehicle: { make, model, plate, unit_number } })
    .from(profiles)
    .leftJoin(driverStatus, eq(driverStatus.driver_id, profiles.id))
    .leftJoin(vehicles, and(eq(vehicles.driver_id, profiles.id), vehicles.active))
    .where(eq(profiles.id, parameter('id')));
});

@Injectable()
export class DriversService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly offers: OffersService,
    private readonly positions: PositionsService,
  ) {}

  async status(id: string): Promise<DriverStatus> {
    const [row] = await this.database.use((db) => selectStatus(db, { id }));
    return { online: row?.online ?? false, vehicle: row?.vehicle ?? null };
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
    return { offer: await this.offers.pending(id) };
  }
}
