import { METER_ENTRY_TYPES } from '@dpr/domain/wire/meter';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, moment } from './columns.js';
import { rides } from './rides.js';

export const meterEntryType = pgEnum('meter_entry_type', METER_ENTRY_TYPES);

/** The phone's log as it was sent. `at` is epoch milliseconds on the phone's clock. */
export const meterEntries = pgTable(
  'meter_entries',
  {
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    seq: integer().notNull(),
    at: bigint({ mode: 'number' }).notNull(),
    type: meterEntryType().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracy_m: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.ride_id, table.seq] })],
);

/** Derived from the log, on the server's clock. */
export const meterSegments = pgTable(
  'meter_segments',
  {
    id: id(),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    started_at: moment().notNull(),
    ended_at: moment(),
  },
  (table) => [
    index('meter_segments_of_ride').on(table.ride_id),
    check('meter_segments_run_forwards', sql`ended_at >= started_at`),
  ],
);
