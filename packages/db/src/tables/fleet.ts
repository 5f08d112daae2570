import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from './accounts.js';
import { createdAt, id } from './columns.js';

export const vehicles = pgTable(
  'vehicles',
  {
    id: id(),
    driver_id: uuid()
      .notNull()
      .references(() => profiles.id),
    unit_number: text(),
    make: text().notNull(),
    model: text().notNull(),
    plate: text().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('vehicles_one_active_per_driver')
      .on(table.driver_id)
      .where(sql`active`),
  ],
);

/** Strips of latitude about 550 m wide. */
export const BANDS_PER_DEGREE = 200;

export const driverStatus = pgTable(
  'driver_status',
  {
    driver_id: uuid()
      .primaryKey()
      .references(() => profiles.id),
    online: boolean().notNull().default(false),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    heading: doublePrecision(),
    updated_at: createdAt(),
    /** A trigger on `rides` keeps `busy` and `last_ride_id`. */
    busy: boolean().notNull().default(false),
    last_ride_id: uuid(),
    /** Indexed in place of `lat`: it seldom changes, so most position updates touch no index. */
    lat_band: integer().generatedAlwaysAs(sql.raw(`floor(lat * ${BANDS_PER_DEGREE})::integer`)),
  },
  (table) => [
    index('driver_status_band').on(table.lat_band),
    check('driver_status_on_earth', sql`lat between -90 and 90 and lng between -180 and 180`),
  ],
);
