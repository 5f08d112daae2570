import {
  FAILURE_REASONS,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  TEST_CARDS,
} from '@dpr/domain/wire/payment';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from './accounts.js';
import { createdAt, id, moment, money } from './columns.js';
import { rides } from './rides.js';

export const paymentMethod = pgEnum('payment_method', PAYMENT_METHODS);
export const paymentStatus = pgEnum('payment_status', PAYMENT_STATUSES);

export const vouchers = pgTable(
  'vouchers',
  {
    id: id(),
    code: text().notNull(),
    /** The code as it is matched, however the operator spaced it. */
    code_key: text().generatedAlwaysAs(sql`upper(translate(code, ' -', '') collate "C")`),
    amount: money().notNull(),
    used_by_ride: uuid().references(() => rides.id),
    expires_at: moment().notNull(),
  },
  (table) => [
    unique('vouchers_code').on(table.code_key),
    unique('vouchers_one_per_ride').on(table.used_by_ride),
    check('vouchers_code_is_letters_and_digits', sql`code ~ '^[A-Za-z0-9][A-Za-z0-9 -]{0,63}$'`),
    check('vouchers_amount_positive', sql`amount > 0 and amount <> 'NaN'`),
  ],
);

export const voucherRefusals = pgTable(
  'voucher_refusals',
  {
    id: id(),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    passenger_id: uuid()
      .notNull()
      .references(() => profiles.id),
    reason: text().notNull(),
    created_at: createdAt(),
  },
  (table) => [index('voucher_refusals_recent').on(table.passenger_id, table.created_at)],
);

export const payments = pgTable(
  'payments',
  {
    id: id(),
    ride_id: uuid()
      .notNull()
      .references(() => rides.id),
    /** 1 for the ride's first attempt. */
    seq: integer().notNull().default(1),
    method: paymentMethod().notNull(),
    amount: money().notNull(),
    status: paymentStatus().notNull(),
    provider_ref: text(),
    voucher_id: uuid().references(() => vouchers.id),
    at_desk: boolean().notNull().default(false),
    failure_reason: text({ enum: FAILURE_REASONS }),
    checking: boolean().notNull().default(false),
    reversal_owed: boolean().notNull().default(false),
    /** When to ask the card provider next. Null once nothing is left to learn or undo. */
    follow_up_at: moment(),
    created_at: createdAt(),
    confirmed_at: moment(),
    reversed_at: moment(),
  },
  (table) => [
    index('payments_of_ride').on(table.ride_id),
    index('payments_to_follow_up')
      .on(table.follow_up_at)
      .where(sql`follow_up_at is not null`),
    uniqueIndex('payments_one_pending_per_ride')
      .on(table.ride_id)
      .where(sql`status = 'pending'`),
    uniqueIndex('payments_one_use_per_voucher')
      .on(table.voucher_id)
      .where(sql`voucher_id is not null`),
    check('payments_amount_positive', sql`amount > 0`),
    check('payments_voucher_named', sql`(method = 'voucher') = (voucher_id is not null)`),
    check('payments_confirmed_has_time', sql`(status = 'confirmed') = (confirmed_at is not null)`),
    check('payments_failed_has_reason', sql`(status = 'failed') = (failure_reason is not null)`),
    check(
      'payments_only_failed_are_reversed',
      sql`status = 'failed' or (not reversal_owed and reversed_at is null)`,
    ),
  ],
);

/** The local checkout's own books, which stand for a provider's and outlive a restart as those do. */
export const localCheckouts = pgTable('local_checkouts', {
  attempt_id: uuid().primaryKey(),
  amount: money().notNull(),
  currency: text().notNull(),
  test_card: text({ enum: TEST_CARDS }).notNull(),
  decided_at: moment().notNull(),
  cancelled: boolean().notNull().default(false),
  reversed: boolean().notNull().default(false),
});
