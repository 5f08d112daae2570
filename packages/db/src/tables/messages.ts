import { MESSAGE_TYPES } from '@dpr/domain/wire/message';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { profiles } from './accounts.js';
import { createdAt, id, moment } from './columns.js';
import { rides } from './rides.js';

export const messages = pgTable(
  'messages',
  {
    id: id(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    type: text({ enum: MESSAGE_TYPES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    created_at: createdAt(),
    /** Null until a server has pushed it, so a crash before the push is made good. */
    sent_at: moment(),
    read_at: moment(),
  },
  (table) => [
    index('messages_unread')
      .on(table.profile_id, table.created_at)
      .where(sql`read_at is null`),
    index('messages_unsent')
      .on(table.created_at)
      .where(sql`sent_at is null`),
    uniqueIndex('messages_one_confirmation_per_ride')
      .on(table.ride_id)
      .where(sql`type = 'payment.confirmed'`),
  ],
);
