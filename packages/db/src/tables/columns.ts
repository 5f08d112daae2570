import { customType, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */
export const id = () => uuid().primaryKey().defaultRandom();
export const money = () => numeric({ precision: 14, scale: 2 });
export const moment = () => timestamp({ withTimezone: true });
export const createdAt = () => moment().notNull().defaultNow();
export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
