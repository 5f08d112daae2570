import { jsonRow, payments, profiles, rides, stops, vehicles } from '@dpr/db';
import type { Vehicle } from '@dpr/domain/wire/driver';
import type { Ride } from '@dpr/domain/wire/ride';
import type { Stop } from '@dpr/domain/wire/trip';
import { sql, type SQL } from 'drizzle-orm';

export type RideRow = typeof rides.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;

/** A ride with all that hangs from it, read in one statement and so from one moment. */
export interface RideRecord extends RideRow {
  passenger: Ride['passenger'];
  driver: Ride['driver'];
  vehicle: Vehicle | null;
  stops: Stop[];
  payments: PaymentRow[];
}

const rideRow = jsonRow(rides);
const paymentRow = jsonRow(payments);

const person = (column: 'passenger_id' | 'driver_id'): SQL => sql`(
  select json_build_object('name', name, 'rating_avg', rating_avg)
  from ${profiles} where id = rides.${sql.raw(column)})`;

/** Select this from `rides`. */
export const rideRecord = {
  ride: sql`(select row_to_json(ride) from (select ${rideRow.columns},
    ${person('passenger_id')} as passenger,
    ${person('driver_id')} as driver,
    (select json_build_object('unit_number', unit_number, 'make', make, 'model', model, 'plate', plate)
      from ${vehicles} where id = rides.vehicle_id) as vehicle,
    array(select json_build_object('lat', lat, 'lng', lng, 'label', label, 'outside_zone', outside_zone)
      from ${stops} where ride_id = rides.id order by seq) as stops,
    array(select attempt from (select ${paymentRow.columns} from ${payments} where ride_id = rides.id) attempt
      order by seq) as payments
  ) ride)`.mapWith((ride: RideRecord) => {
    ride.payments.forEach(paymentRow.revive);
    return rideRow.revive(ride);
  }),
};

export const referenceOf = (ride: Pick<RideRow, 'number'>): string => `R-${ride.number}`;
