import type { Meter } from '@dpr/domain/meter';
import { RIDE_STATUSES } from '@dpr/domain/ride-states';
import type { Tariff } from '@dpr/domain/wire/fare';
import { CHANNELS } from '@dpr/domain/wire/trip';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles, role } from './accounts.js';
import { createdAt, id, moment, money } from './columns.js';
import { vehicles } from './fleet.js';

export const rideStatus = pgEnum('ride_status', RIDE_STATUSES);
export const channel = pgEnum('channel', CHANNELS);
export const offerStatus = pgEnum('offer_status', ['pending', 'accepted', 'rejected', 'expired']);

export const rides = pgTable(
  'rides',
  {
    id: id(),
    /** Orders rides, and makes the reference on the receipt. */
    number: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    version: integer().notNull().default(1),
    status: rideStatus().notNull(),
    channel: channel().notNull(),
    passenger_id: uuid()
      .notNull()
      .references(() => profiles.id),
    driver_id: uuid().references(() => profiles.id),
    vehicle_id: uuid().references(() => vehicles.id),
    origin_lat: doublePrecision().notNull(),
    origin_lng: doublePrecision().notNull(),
    origin_label: text().notNull(),
    /** The tariff as it stood at the request. */
    tariff: jsonb().$type<Tariff>().notNull(),
    est_distance_m: integer().notNull(),
    est_duration_s: integer().notNull(),
    est_fare: money().notNull(),
    pickup_eta_s: integer(),
    /** The log folded so far, so that a batch costs the same however long the trip is. */
    meter: jsonb().$type<Meter>(),
    meter_seq: integer().notNull().default(0),
    meter_heard_at: moment(),
    /** The phone's clock at `meter_heard_at`. */
    meter_sent_at: bigint({ mode: 'number' }),
    metered_seconds: integer().notNull().default(0),
    metered_distance_m: integer().notNull().default(0),
    final_fare: money(),
    /** Set when the operator lowered the fare. */
    original_fare: money(),
    adjustment_reason: text(),
    cash_received: money(),
    refund_due: money().notNull().default('0.00'),
    refunded: money().notNull().default('0.00'),
    requested_at: createdAt(),
    accepted_at: moment(),
    arrived_at: moment(),
    started_at: moment(),
    ended_at: moment(),
    completed_at: moment(),
    unpaid_at: moment(),
    cancelled_by: role(),
    cancel_reason: text(),
    passenger_dismissed: boolean().notNull().default(false),
    driver_dismissed: boolean().notNull().default(false),
  },
  (table) => [
    index('rides_of_passenger').on(table.passenger_id, table.number),
    index('rides_of_driver')
      .on(table.driver_id, table.number)
      .where(sql`driver_id is not null`),
    index('rides_searching')
      .on(table.number)
      .where(sql`status = 'searching'`),
    index('rides_owing_refund')
      .on(table.number)
      .where(sql`refund_due > 0`),
    uniqueIndex('rides_one_unfinished_per_passenger')
      .on(table.passenger_id)
      .where(sql`status not in ('completed', 'cancelled', 'no_driver')`),
    uniqueIndex('rides_one_active_per_driver')
      .on(table.driver_id)
      .where(
        sql`status in ('accepted', 'driver_arrived', 'in_progress', 'awaiting_payment') and unpaid_at is null`,
      ),
    check(
      'rides_accepted_has_driver',
      sql`status in ('searching', 'cancelled', 'no_driver') or (driver_id is not null and vehicle_id is not null)`,
    ),
    check(
      'rides_ended_has_fare',
      sql`(status in ('awaiting_payment', 'completed')) = (final_fare is not null)`,
    ),
    check('rides_money_not_negative', sql`least(final_fare, refund_due, refunded) >= 0`),
  ],
);

export const stops = pgTable(
  'stops',
  {
    id: id(),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    seq: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    label: text().notNull(),
    outside_zone: boolean().notNull().default(false),
  },
  (table) => [
    unique('stops_in_order').on(table.ride_id, table.seq),
    check('stops_from_1_to_10', sql`seq between 1 and 10`),
  ],
);

export const offers = pgTable(
  'offers',
  {
    id: id(),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    driver_id: uuid()
      .notNull()
      .references(() => profiles.id),
    status: offerStatus().notNull().default('pending'),
    pickup_distance_m: integer().notNull(),
    sent_at: createdAt(),
    expires_at: moment().notNull(),
  },
  (table) => [
    unique('offers_once_per_ride_and_driver').on(table.ride_id, table.driver_id),
    uniqueIndex('offers_one_pending_per_driver')
      .on(table.driver_id)
      .where(sql`status = 'pending'`),
    uniqueIndex('offers_one_live_per_ride')
      .on(table.ride_id)
      .where(sql`status in ('pending', 'accepted')`),
  ],
);

export const ratings = pgTable(
  'ratings',
  {
    id: id(),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    from_id: uuid()
      .notNull()
      .references(() => profiles.id),
    to_id: uuid()
      .notNull()
      .references(() => profiles.id),
    stars: integer().notNull(),
    reason: text(),
    created_at: createdAt(),
  },
  (table) => [
    unique('ratings_one_per_direction').on(table.from_id, table.ride_id),
    index('ratings_received').on(table.to_id, table.stars),
    check('ratings_stars_from_1_to_5', sql`stars between 1 and 5`),
    check('ratings_reason_is_short', sql`char_length(reason) <= 500`),
  ],
);
