import type { Geozone } from '@dpr/domain/wire/area';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  doublePrecision,
  jsonb,
  pgTable,
  serial,
  text,
} from 'drizzle-orm/pg-core';
import { bytes, createdAt, money } from './columns.js';

/** One row, written when the database is first opened. */
export const installation = pgTable(
  'installation',
  {
    id: boolean().primaryKey().default(true),
    /** Fixed by the first server to run, so that demo data and real data never mix. */
    mode: text({ enum: ['demo', 'serve'] }),
  },
  () => [check('installation_one_row', sql`id`)],
);

/** The newest row applies. */
export const tariffs = pgTable(
  'tariffs',
  {
    id: serial().primaryKey(),
    currency: text().notNull(),
    base_fare: money().notNull(),
    per_km: money().notNull(),
    per_minute: money().notNull(),
    out_of_zone_fee: money().notNull(),
    minimum_fare: money().notNull(),
    road_factor: doublePrecision().notNull().default(1.3),
    speed_kmh: doublePrecision().notNull().default(25),
  },
  () => [
    check('tariffs_currency_is_three_capitals', sql`currency ~ '^[A-Z]{3}$'`),
    check(
      'tariffs_amounts_from_0_to_a_million',
      sql`least(base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare) >= 0
        and greatest(base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare) <= 1000000`,
    ),
    check('tariffs_road_factor_from_1_to_3', sql`road_factor between 1 and 3`),
    check('tariffs_speed_from_5_to_150', sql`speed_kmh between 5 and 150`),
  ],
);

/** The newest row applies. */
export const geozones = pgTable(
  'geozones',
  { id: serial().primaryKey(), polygon: jsonb().$type<Geozone>().notNull() },
  () => [
    check(
      'geozones_is_polygon_or_multipolygon',
      sql`coalesce(jsonb_typeof(case polygon->>'type'
        when 'Polygon' then polygon#>'{coordinates,0,3,1}'
        when 'MultiPolygon' then polygon#>'{coordinates,0,0,3,1}' end) = 'number', false)`,
    ),
  ],
);

/** The newest row applies. With none, the bundled city does. */
export const cities = pgTable('cities', {
  id: serial().primaryKey(),
  center_lat: doublePrecision().notNull(),
  center_lng: doublePrecision().notNull(),
  gazetteer: bytes().notNull(),
  base_map: bytes().notNull(),
  imported_at: createdAt(),
});

/** Socket.IO's Postgres adapter passes large events between servers through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  created_at: createdAt(),
  payload: bytes(),
});
