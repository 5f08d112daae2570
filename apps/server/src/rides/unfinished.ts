import { formatMoney } from '@dpr/domain/money';
import type { Role } from '@dpr/domain/wire/account';
import type { Ride } from '@dpr/domain/wire/ride';
import { Refusal } from '../common/refusal.js';

/** Why `ride` stands in the way of `wish`, and what to do about it. */
export function unfinishedRefusal(ride: Ride, role: Role, wish: string): Refusal {
  if (role === 'driver' || ride.amount_due === null) {
    return new Refusal(
      'ride_unfinished',
      `You have a ride under way. Finish it before you ${wish}.`,
    );
  }
  const where = ride.unpaid_at
    ? "in the phone app or at the operator's desk"
    : 'to your driver or in the phone app';
  const due = formatMoney(ride.amount_due, ride.currency);
  return new Refusal(
    'ride_unfinished',
    `You owe ${due} for ride ${ride.reference}. Pay it ${where} before you ${wish}.`,
  );
}
