import { z } from 'zod';
import type { Meter } from '../meter.js';
import { RIDE_STATUSES } from '../ride-states.js';
import { ROLES } from './account.js';
import { idSchema, moneySchema, placeSchema, timeSchema } from './common.js';
import { offerSchema, vehicleSchema } from './driver.js';
import { fareSchema, tariffSchema } from './fare.js';
import { paymentSchema } from './payment.js';
import { CHANNELS, stopSchema } from './trip.js';

const personSchema = z.object({ name: z.string(), rating_avg: z.number().nullable() });

// Only the meter's own code reads its state, so the wire leaves its fields open.
const meterStateSchema = z.looseObject({}) as z.ZodType as z.ZodType<Meter>;

export const rideSchema = z.object({
  id: idSchema,
  version: z.int().describe('Rises with every change. Ignore a snapshot with a lower one.'),
  reference: z.string().describe('Short enough to read out over the phone.'),
  status: z.enum(RIDE_STATUSES),
  channel: z.enum(CHANNELS),
  passenger_id: idSchema,
  driver_id: idSchema.nullable(),
  vehicle_id: idSchema.nullable(),
  passenger: personSchema,
  driver: personSchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  origin: placeSchema,
  stops: z.array(stopSchema),
  currency: z.string(),
  tariff: tariffSchema,
  est_distance_m: z.int(),
  est_duration_s: z.int(),
  est_fare: moneySchema,
  pickup_eta_s: z.int().nullable(),
  metered_seconds: z.int().describe('An open segment is counted up to the moment of sending.'),
  metered_distance_m: z.int(),
  meter_seq: z.int(),
  meter_running: z.boolean(),
  meter: meterStateSchema
    .nullable()
    .describe('During the trip: the log folded up to meter_seq, for a phone to carry on from.'),
  meter_clock: z
    .number()
    .nullable()
    .describe('During the trip: what the clock that stamps the log reads now, in epoch ms.'),
  fare: fareSchema.nullable(),
  final_fare: moneySchema.nullable(),
  amount_due: moneySchema.nullable(),
  cash_received: moneySchema.nullable().describe('What the driver confirmed taking.'),
  refund_due: moneySchema.nullable().describe('Cash to hand back. "0.00" once the trip has ended.'),
  refunded: moneySchema.nullable().describe('Cash that was handed back.'),
  payments: z.array(paymentSchema).describe('Every attempt, oldest first.'),
  requested_at: timeSchema,
  accepted_at: timeSchema.nullable(),
  arrived_at: timeSchema.nullable(),
  started_at: timeSchema.nullable(),
  ended_at: timeSchema.nullable(),
  completed_at: timeSchema.nullable(),
  unpaid_at: timeSchema.nullable(),
  cancelled_by: z.enum(ROLES).nullable(),
  cancel_reason: z.string().nullable(),
});

export const currentRideSchema = z.object({
  ride: rideSchema.nullable(),
  offer: offerSchema.nullable(),
});
export const historyPageSchema = z.object({
  rides: z.array(rideSchema),
  next_cursor: z.string().nullable(),
});
export const meterReceiptSchema = z.object({ acked_seq: z.int(), ride: rideSchema });
export const rideReferenceSchema = z.object({ ride_id: idSchema });

export type Ride = z.infer<typeof rideSchema>;
export type CurrentRide = z.infer<typeof currentRideSchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type MeterReceipt = z.infer<typeof meterReceiptSchema>;
export type RideReference = z.infer<typeof rideReferenceSchema>;
