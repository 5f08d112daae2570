import { payments, profiles, rides, stops, vehicles } from '@dpr/db';
import type { Vehicle } from '@dpr/domain/wire/driver';
import type { Ride } from '@dpr/domain/wire/ride';
import type { Stop } from '@dpr/domain/wire/trip';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';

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

const person = <Person>(column: 'passenger_id' | 'driver_id'): SQL<Person> => sql`(
  select json_build_object('name', name, 'rating_avg', rating_avg)
  from ${profiles} where id = rides.${sql.raw(column)})`;

export const stopsOfRide = sql<Stop[]>`(
  select coalesce(json_agg(json_build_object(
    'lat', lat, 'lng', lng, 'label', label, 'outside_zone', outside_zone) order by seq), '[]')
  from ${stops} where ride_id = rides.id)`;

const PAYMENT_TIMES = ['follow_up_at', 'created_at', 'confirmed_at', 'reversed_at'] as const;

function decodePayments(rows: (PaymentRow & { amount_text: string })[] | null): PaymentRow[] {
  return (rows ?? []).map(({ amount_text, ...payment }) => {
    for (const time of PAYMENT_TIMES) {
      const value = payment[time];
      if (value) payment[time] = new Date(value);
    }
    return { ...payment, amount: amount_text };
  });
}

export const rideRecordFields = {
  ...getTableColumns(rides),
  passenger: person<Ride['passenger']>('passenger_id'),
  driver: person<Ride['driver']>('driver_id'),
  vehicle: sql<Vehicle | null>`(
    select json_build_object('unit_number', unit_number, 'make', make, 'model', model, 'plate', plate)
    from ${vehicles} where id = rides.vehicle_id)`,
  stops: stopsOfRide,
  // JSON would make the amount a float, so it travels as text.
  payments: sql`(
    select coalesce(json_agg(attempt order by seq), '[]')
    from (select *, amount::text as amount_text from ${payments} where ride_id = rides.id) attempt
  )`.mapWith(decodePayments),
};

export const referenceOf = (ride: Pick<RideRow, 'number'>): string => `R-${ride.number}`;
