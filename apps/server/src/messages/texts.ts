import { formatMoney, type Money } from '@dpr/domain/money';
import type { Role } from '@dpr/domain/wire/account';
import type { MessageText } from '../rides/ride-change.js';
import { referenceOf, type RideRecord } from '../rides/ride-record.js';

// No text names a person or an address, so deleting an account leaves nothing behind here.

const money = (ride: RideRecord, amount: Money): string =>
  formatMoney(amount, ride.tariff.currency);

function describeVehicle({ vehicle }: RideRecord): string {
  if (!vehicle) return 'Your car';
  const unit = vehicle.unit_number ? `Vehicle ${vehicle.unit_number}, ` : '';
  return `${unit}${vehicle.make} ${vehicle.model}, plate ${vehicle.plate}`;
}

export function acceptedText(ride: RideRecord): MessageText {
  const minutes = (seconds: number | null): string =>
    `${Math.max(1, Math.round((seconds ?? 0) / 60))} min`;
  const trip = `${(ride.est_distance_m / 1000).toFixed(1)} km, ${minutes(ride.est_duration_s)}`;
  return {
    type: 'ride.accepted',
    title: 'Your driver is on the way',
    body: `${describeVehicle(ride)}. Arrives in ${minutes(ride.pickup_eta_s)}. Trip: ${trip}, about ${money(ride, ride.est_fare)}.`,
  };
}

export const arrivedText = (ride: RideRecord): MessageText => ({
  type: 'driver.arrived',
  title: 'Your driver has arrived',
  body: `${describeVehicle(ride)}, is waiting at the pickup.`,
});

export const cancelledText = (by: Role): MessageText => ({
  type: 'ride.cancelled',
  title: 'Ride cancelled',
  body:
    by === 'driver'
      ? 'Your driver cancelled the ride. You can request another.'
      : 'The passenger cancelled the ride. You are free for the next one.',
});

export const confirmedText = (ride: RideRecord, fare: Money): MessageText => ({
  type: 'payment.confirmed',
  title: 'Payment confirmed',
  body: `${money(ride, fare)} paid for ride ${referenceOf(ride)}. Thank you.`,
});

export const reversedText = (ride: RideRecord): MessageText => ({
  type: 'payment.reversed',
  title: 'Card charge reversed',
  body: `A card charge for ride ${referenceOf(ride)} could not be used for the fare, and has gone back to your card in full.`,
});

export const refundDueText = (ride: RideRecord): MessageText => ({
  type: 'payment.refund_due',
  title: 'You are owed a refund',
  body: `You paid ${money(ride, ride.refund_due)} too much in cash for ride ${referenceOf(ride)}. Ask your driver for it, or the operator's desk.`,
});
