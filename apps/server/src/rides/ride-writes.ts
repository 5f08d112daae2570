import { messages, parameter, parameters, payments, rides, unawaited } from '@dpr/db';
import { eq } from 'drizzle-orm';
import type { RideChange } from './ride-change.js';

/** The columns that change after a ride is requested. */
export const RIDE_PROGRESS = [
  'version',
  'status',
  'driver_id',
  'vehicle_id',
  'pickup_eta_s',
  'meter',
  'meter_seq',
  'meter_heard_at',
  'meter_sent_at',
  'metered_seconds',
  'metered_distance_m',
  'final_fare',
  'original_fare',
  'adjustment_reason',
  'cash_received',
  'refund_due',
  'refunded',
  'accepted_at',
  'arrived_at',
  'started_at',
  'ended_at',
  'completed_at',
  'unpaid_at',
  'cancelled_by',
  'cancel_reason',
] as const;

/** The columns that change after a payment is started. */
export const PAYMENT_OUTCOME = [
  'status',
  'provider_ref',
  'failure_reason',
  'checking',
  'reversal_owed',
  'follow_up_at',
  'confirmed_at',
  'reversed_at',
] as const;

const updateRide = unawaited((db) =>
  db
    .update(rides)
    .set(parameters(...RIDE_PROGRESS))
    .where(eq(rides.id, parameter('id'))),
);

const updatePayment = unawaited((db) =>
  db
    .update(payments)
    .set(parameters(...PAYMENT_OUTCOME))
    .where(eq(payments.id, parameter('id'))),
);

const insertPayment = unawaited((db) =>
  db
    .insert(payments)
    .values(
      parameters(
        'id',
        'ride_id',
        'seq',
        'method',
        'amount',
        'voucher_id',
        'at_desk',
        'created_at',
        ...PAYMENT_OUTCOME,
      ),
    ),
);

const insertMessage = unawaited((db) =>
  db
    .insert(messages)
    .values(parameters('id', 'profile_id', 'ride_id', 'type', 'title', 'body', 'created_at')),
);

export function writeChange(change: RideChange): void {
  const { db } = change;
  // Edits go first: the old pending payment must fail before a new one may be pending.
  for (const payment of change.editedPayments) updatePayment(db, payment);
  for (const payment of change.addedPayments) insertPayment(db, payment);
  if (change.changed) updateRide(db, change.ride);
  for (const message of change.messages) insertMessage(db, message);
}
