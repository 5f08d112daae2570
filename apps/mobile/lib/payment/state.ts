import { appliedVoucher, pendingPayment } from '@dpr/domain/payment-rules';
import { isCard, type FailureReason, type Payment } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';

export type PaymentState = 'choosing' | 'cash' | 'remainder' | 'card' | 'checking' | 'unpaid';

export type CardFailure = Exclude<FailureReason, 'replaced' | 'unpaid'>;

export function pendingCard(ride: Ride): Payment | undefined {
  const pending = pendingPayment(ride.payments);
  return pending && isCard(pending.method) ? pending : undefined;
}

/** Where the money stands on a ride that awaits payment. */
export function paymentState(ride: Ride): PaymentState {
  const card = pendingCard(ride);
  if (card) return card.checking ? 'checking' : 'card';
  if (ride.unpaid_at !== null) return 'unpaid';
  if (appliedVoucher(ride.payments)) return 'remainder';
  return pendingPayment(ride.payments) ? 'cash' : 'choosing';
}

/** Why the newest attempt failed, if it was a card. Once it was charged, its reversal says more. */
export function cardFailure(ride: Ride): CardFailure | null {
  const last = ride.payments.at(-1);
  if (!last || !isCard(last.method)) return null;
  const reason = last.failure_reason;
  if (reason === 'replaced' || reason === 'unpaid') return null;
  return wasCharged(last) && reason !== 'wrong_amount' ? null : reason;
}

const wasCharged = (payment: Payment): boolean =>
  payment.reversal_owed || payment.reversed_at !== null;

/** Cards that were charged without paying the fare. */
export const reversals = (ride: Ride): Payment[] => ride.payments.filter(wasCharged);
