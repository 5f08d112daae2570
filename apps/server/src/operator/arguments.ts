import { toMoney } from '@dpr/domain/money';
import { contactSchema, emailSchema } from '@dpr/domain/wire/account';
import { lineOfText, reasonSchema } from '@dpr/domain/wire/common';
import { voucherCodeSchema } from '@dpr/domain/wire/payment';
import { z } from 'zod';

const typed = z.coerce.string().trim();
const required = (max: number): z.ZodString => lineOfText(max).min(1, 'Must not be empty.');

// "1,500" could be one and a half or fifteen hundred, so three decimals are refused.
const money = typed
  .regex(
    /^\d{1,9}([.,]\d{1,2})?$/,
    'Write an amount as 50, 50.5 or 50,50, with no thousands separator.',
  )
  .transform((amount) => toMoney(amount.replace(',', '.')));

const decimal = (min: number, max: number): z.ZodType<number> =>
  typed.transform((text) => Number(text.replace(',', '.'))).pipe(z.number().min(min).max(max));

/** A bare date lasts to the end of that day, in the machine's time zone. */
const expiry = typed
  .transform((text) => text.toUpperCase().replace(' ', 'T'))
  .transform((text) => (text.includes('T') ? text : `${text}T23:59:59.999`))
  .transform((text) => text.replace(/(T\d\d:\d\d)(?!:)/, '$1:00'))
  .pipe(
    z.iso.datetime({
      local: true,
      offset: true,
      error: 'Write a date as 2030-12-31, or a time as 2030-12-31T18:00.',
    }),
  )
  .transform((text) => new Date(text));

export const driverArguments = contactSchema.extend({
  email: emailSchema,
  make: required(50),
  model: required(50),
  plate: required(20),
  unit: lineOfText(20).optional(),
});

export const tariffArguments = z
  .object({
    currency: typed.toUpperCase().regex(/^[A-Z]{3}$/, 'Use an ISO code, such as UYU.'),
    baseFare: money,
    perKm: money,
    perMinute: money,
    outOfZoneFee: money,
    minimumFare: money,
    roadFactor: decimal(1, 3),
    speedKmh: decimal(5, 150),
  })
  .partial();

export const voucherArguments = z.object({
  code: voucherCodeSchema,
  amount: money.refine((amount) => Number(amount) > 0, 'Must be more than zero.'),
  expires: expiry,
});

export const rideArguments = z.object({
  ride: typed
    .toLowerCase()
    .regex(
      /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|r-?\d{1,15})$/,
      "Give the ride's full id, or its reference, such as R-1001.",
    ),
});

export const settleArguments = rideArguments
  .extend({ fare: money.optional(), reason: reasonSchema.optional() })
  .refine(
    ({ fare, reason }) => (fare === undefined) === !reason,
    '--fare and --reason go together.',
  );

export const emailArguments = z.object({ email: emailSchema });
export const sqlArguments = z.object({ statement: z.string().trim().min(1) });
export const fileArguments = z.object({ file: z.string().min(1) });
