import { ROLES } from '@dpr/domain/wire/account';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, id, moment } from './columns.js';

export const role = pgEnum('role', ROLES);

export const profiles = pgTable(
  'profiles',
  {
    id: id(),
    role: role().notNull(),
    email: text(),
    password_hash: text(),
    name: text().notNull(),
    phone: text().notNull(),
    rating_avg: numeric({ precision: 3, scale: 2, mode: 'number' }),
    rating_count: integer().notNull().default(0),
    push_token: text(),
    created_at: createdAt(),
    deleted_at: moment(),
  },
  (table) => [
    uniqueIndex('profiles_email').on(sql`lower(btrim(${table.email}))`),
    check(
      'profiles_can_sign_in',
      sql`deleted_at is not null or (email is not null and password_hash is not null)`,
    ),
    check('profiles_password_is_hashed', sql`password_hash like '$2_$%'`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    created_at: createdAt(),
  },
  (table) => [index('sessions_profile').on(table.profile_id)],
);
