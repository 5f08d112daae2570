import { adjustFare, calculateFare } from '@dpr/domain/fare';
import { amountDue } from '@dpr/domain/payment-rules';
import type { Payment } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { currentReading, phoneClock } from '../meter/meter-reading.js';
import { referenceOf, type PaymentRow, type RideRecord } from './ride-record.js';

const iso = (time: Date | null): string | null => time?.toISOString() ?? null;

/** The snapshot that both sides of a ride are shown. */
export function toRide(ride: RideRecord, now: Date): Ride {
  const reading = currentReading(ride, now);
  const meter = ride.status === 'in_progress' ? ride.meter : null;
  const ended = ride.final_fare !== null;
  const metered =
    meter || ended ? calculateFare(ride.tariff, { ...reading, stops: ride.stops }) : null;
  const hasCashAccount = ended || ride.cash_received !== null;
  return {
    id: ride.id,
    version: ride.version,
    reference: referenceOf(ride),
    status: ride.status,
    channel: ride.channel,
    passenger_id: ride.passenger_id,
    driver_id: ride.driver_id,
    vehicle_id: ride.vehicle_id,
    passenger: ride.passenger,
    driver: ride.driver,
    vehicle: ride.vehicle,
    origin: { lat: ride.origin_lat, lng: ride.origin_lng, label: ride.origin_label },
    stops: ride.stops,
    currency: ride.tariff.currency,
    tariff: ride.tariff,
    est_distance_m: ride.est_distance_m,
    est_duration_s: ride.est_duration_s,
    est_fare: ride.est_fare,
    pickup_eta_s: ride.pickup_eta_s,
    metered_seconds: reading.seconds,
    metered_distance_m: reading.distance_m,
    meter_seq: ride.meter_seq,
    meter_running: meter?.phase === 'running',
    meter,
    meter_clock: meter && (phoneClock(ride, now) ?? null),
    fare: metered && ride.final_fare !== null ? adjustFare(metered, ride.final_fare) : metered,
    final_fare: ride.final_fare,
    amount_due: ride.final_fare === null ? null : amountDue(ride.final_fare, ride.payments),
    cash_received: ride.cash_received,
    refund_due: hasCashAccount ? ride.refund_due : null,
    refunded: hasCashAccount ? ride.refunded : null,
    payments: ride.payments.map(toPayment),
    requested_at: ride.requested_at.toISOString(),
    accepted_at: iso(ride.accepted_at),
    arrived_at: iso(ride.arrived_at),
    started_at: iso(ride.started_at),
    ended_at: iso(ride.ended_at),
    completed_at: iso(ride.completed_at),
    unpaid_at: iso(ride.unpaid_at),
    cancelled_by: ride.cancelled_by,
    cancel_reason: ride.cancel_reason,
  };
}

const toPayment = (payment: PaymentRow): Payment => ({
  id: payment.id,
  ride_id: payment.ride_id,
  method: payment.method,
  amount: payment.amount,
  status: payment.status,
  provider_ref: payment.provider_ref,
  voucher_id: payment.voucher_id,
  confirmed_at: iso(payment.confirmed_at),
  failure_reason: payment.failure_reason,
  checking: payment.checking,
  at_desk: payment.at_desk,
  reversal_owed: payment.reversal_owed,
  reversed_at: iso(payment.reversed_at),
});
