import { createHash, randomUUID } from 'node:crypto';
import type { Database } from '@dpr/db';

/** The tests count in cents, so that they share no arithmetic with the server. */
export const money = (cents: number) => (cents / 100).toFixed(2);
export const centsOf = (amount: string | null) => Math.round(Number(amount) * 100);
export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export interface Trip {
  id: string;
  /** Each person's id is also their token. */
  passenger: string;
  driver: string;
  fare: number;
  channel: 'mobile' | 'web';
}

export const newTrip = (fare: number, channel: Trip['channel'] = 'mobile'): Trip => ({
  id: randomUUID(),
  passenger: randomUUID(),
  driver: randomUUID(),
  fare,
  channel,
});

export const newVoucher = (cents: number) => ({
  code: randomUUID().replaceAll('-', '').toUpperCase(),
  cents,
});

export const wholeMeterLog = (now: number) => ({
  sent_at: now,
  entries: [
    { seq: 1, at: now - 1000, type: 'play' as const },
    { seq: 2, at: now, type: 'end' as const },
  ],
});

const hash = (token: string) => createHash('sha256').update(token).digest('hex');

/** Stores trips whose drivers are at the pickup. Each has a flat tariff, which fixes its fare. */
export async function seed(
  database: Database,
  trips: Trip[],
  vouchers: ReturnType<typeof newVoucher>[],
) {
  const people = trips.flatMap((trip) =>
    (['passenger', 'driver'] as const).map((role) => ({
      id: trip[role],
      role,
      token_hash: hash(trip[role]),
    })),
  );
  await database.use((db) =>
    db.$client.query(
      `with person as (
        select * from json_to_recordset($1) as person (id uuid, role role, token_hash text)
      ), trip as (
        select * from json_to_recordset($2)
          as trip (id uuid, passenger uuid, driver uuid, fare numeric, channel channel)
      ), new_profiles as (
        insert into profiles (id, role, email, password_hash, name, phone)
        select id, role, id || '@example.com', '$2b$none', 'Test ' || role, '+59899000000' from person
      ), new_sessions as (
        insert into sessions (token_hash, profile_id) select token_hash, id from person
      ), new_vehicles as (
        insert into vehicles (id, driver_id, make, model, plate)
        select driver, driver, 'Toyota', 'Prius', 'STX 0001' from trip
      ), new_stops as (
        insert into stops (ride_id, seq, lat, lng, label) select id, 1, -34.9, -56.1, 'Stop' from trip
      ), new_vouchers as (
        insert into vouchers (code, amount, expires_at)
        select code, cents / 100, '2200-01-01'
        from json_to_recordset($3) as voucher (code text, cents numeric)
      )
      insert into rides (id, status, channel, passenger_id, driver_id, vehicle_id, origin_lat,
        origin_lng, origin_label, est_distance_m, est_duration_s, est_fare, accepted_at, arrived_at, tariff)
      select id, 'driver_arrived', channel, passenger, driver, driver, -34.9, -56.2, 'Origin', 0, 0,
        fare / 100, now(), now(),
        jsonb_build_object('currency', 'UYU', 'base_fare', round(fare / 100, 2)::text, 'per_km', '0.00',
          'per_minute', '0.00', 'out_of_zone_fee', '0.00', 'minimum_fare', '0.00')
      from trip`,
      [people, trips, vouchers].map((rows) => JSON.stringify(rows)),
    ),
  );
}
