import { isZero, NO_MONEY, type Money } from '@dpr/domain/money';
import { amountDue, openMethods, pendingPayment } from '@dpr/domain/payment-rules';
import { isCard, type FailureReason, type PaymentMethod } from '@dpr/domain/wire/payment';
import { Refusal } from '../common/refusal.js';
import { confirmedText } from '../messages/texts.js';
import type { RideChange } from '../rides/ride-change.js';
import type { PaymentRow, RideRecord } from '../rides/ride-record.js';

export const dueOn = (ride: RideRecord): Money =>
  ride.final_fare === null ? NO_MONEY : amountDue(ride.final_fare, ride.payments);

/**
 * The one way a fare gets paid: by cash, card, voucher or at the desk. It confirms `payment`, and
 * when nothing is left due it completes the ride, which frees the driver, and stores the message.
 */
export function settle(change: RideChange, payment?: PaymentRow): void {
  const { ride, now } = change;
  if (payment) {
    change.editPayment(payment, {
      status: 'confirmed',
      confirmed_at: now,
      checking: false,
      follow_up_at: null,
    });
  }
  if (!isZero(dueOn(ride))) return;
  change.moveTo('completed', { completed_at: now });
  change.tell('passenger', confirmedText(ride, ride.final_fare ?? NO_MONEY));
}

/** A trip has just ended. A web ride has no payment screens, so it is a cash ride from here. */
export function openPayment(change: RideChange): void {
  const due = dueOn(change.ride);
  if (isZero(due)) settle(change);
  else if (change.ride.channel === 'web') change.addPayment({ method: 'cash', amount: due });
}

/** Makes room for another method. A card's provider may yet charge it, so that is followed up. */
export function failPending(change: RideChange, reason: FailureReason): void {
  const pending = pendingPayment(change.ride.payments);
  if (!pending) return;
  change.editPayment(pending, {
    status: 'failed',
    failure_reason: reason,
    checking: false,
    follow_up_at: isCard(pending.method) ? change.now : null,
  });
}

/** Refuses, with the reason, unless the passenger may start `method` now. */
export function requireOpen(change: RideChange, method: PaymentMethod): void {
  const { ride } = change;
  if (ride.status === 'completed') throw new Refusal('already_paid', 'This ride is already paid.');
  change.require('awaiting_payment');
  const open = openMethods(ride);
  if (open.includes(method)) return;
  if (open.length === 0) {
    throw new Refusal(
      'card_in_progress',
      'A card payment is in progress. Wait for it, or cancel it first.',
    );
  }
  if (method === 'voucher') {
    throw new Refusal(
      'voucher_already_applied',
      'This ride already has a voucher, and takes only one.',
    );
  }
  throw new Refusal(
    'method_unavailable',
    method === 'cash'
      ? "Your driver has left. Pay another way, or in cash at the operator's desk."
      : 'What the voucher did not cover is paid in cash.',
  );
}
