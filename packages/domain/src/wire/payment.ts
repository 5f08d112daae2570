import { z } from 'zod';
import { idSchema, moneySchema, timeSchema } from './common.js';

export const PAYMENT_METHODS = ['credit', 'debit', 'cash', 'voucher'] as const;
export const PAYMENT_STATUSES = ['pending', 'confirmed', 'failed'] as const;
export const TEST_CARDS = ['approved', 'declined', 'slow'] as const;
export const FAILURE_REASONS = [
  /** The provider refused the card. */
  'declined',
  /** The passenger closed the sheet or gave up. */
  'cancelled',
  /** The provider gave no answer in two minutes. */
  'timed_out',
  /** The provider approved another amount or currency. */
  'wrong_amount',
  /** Another method took its place. */
  'replaced',
  /** The driver reported "Left without paying". */
  'unpaid',
] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type TestCard = (typeof TEST_CARDS)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const isCard = (method: PaymentMethod): method is 'credit' | 'debit' =>
  method === 'credit' || method === 'debit';

export const paymentSchema = z.object({
  id: idSchema,
  ride_id: idSchema,
  method: z.enum(PAYMENT_METHODS),
  amount: moneySchema,
  status: z.enum(PAYMENT_STATUSES),
  provider_ref: z.string().nullable(),
  voucher_id: idSchema.nullable(),
  confirmed_at: timeSchema.nullable(),
  failure_reason: z.enum(FAILURE_REASONS).nullable(),
  checking: z.boolean().describe('A pending card whose answer is overdue: the server is asking.'),
  at_desk: z.boolean().describe('Cash that the operator took, not the driver.'),
  reversal_owed: z.boolean().describe('A failed card that was charged, and is being reversed.'),
  reversed_at: timeSchema.nullable(),
});

export const paymentChoiceSchema = z.object({
  id: idSchema,
  method: z.enum(['credit', 'debit', 'cash']),
  test_card: z.enum(TEST_CARDS).optional(),
});

export const voucherCodeSchema = z
  .string()
  .max(64, 'Use at most 64 characters.')
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  )
  .min(1, { error: 'Enter the voucher code.', abort: true })
  .regex(/^[A-Z0-9]+$/, 'A voucher code has only letters and digits.');

export const voucherUseSchema = z.object({ code: voucherCodeSchema });

export const cashConfirmationSchema = z.object({
  amount: z
    .string()
    .regex(/^\d{1,12}(\.\d{1,2})?$/, 'Write money as text, such as "182.50".')
    .optional(),
});

export type Payment = z.infer<typeof paymentSchema>;
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;
export type VoucherUse = z.infer<typeof voucherUseSchema>;
export type CashConfirmation = z.infer<typeof cashConfirmationSchema>;
