import { toMoney } from '@dpr/domain/money';
import type { RideChange } from '../rides/ride-change.js';
import type { PaymentRow } from '../rides/ride-record.js';
import type { CheckoutResult } from './checkout/checkout-service.js';
import { failPending, settle } from './settlement.js';

/** A pending card shows as "being checked" once its answer is this late. */
const OVERDUE_MS = 8000;
const GIVE_UP_MS = 2 * 60_000;

/** Takes in what the provider says of an attempt, however often and in whatever order it says it. */
export function applyResult(change: RideChange, payment: PaymentRow, result: CheckoutResult): void {
  if (payment.status === 'confirmed' || payment.reversal_owed || payment.reversed_at) return;
  const provider_ref = result.providerRef ?? payment.provider_ref;

  if (result.status !== 'approved') {
    if (payment.status === 'pending')
      failPending(change, result.status === 'failed' ? 'declined' : 'cancelled');
    if (payment.follow_up_at) change.editPayment(payment, { provider_ref, follow_up_at: null });
    return;
  }

  change.editPayment(payment, { provider_ref });
  if (payment.status === 'pending') {
    const asAsked =
      toMoney(result.amount) === payment.amount && result.currency === change.ride.tariff.currency;
    if (asAsked) return settle(change, payment);
    failPending(change, 'wrong_amount');
  }
  // This charge never completes the ride, since cash may already have changed hands.
  change.editPayment(payment, { reversal_owed: true, follow_up_at: change.now });
}

/** No answer means unknown, not failed, until the attempt is too old to wait for. */
export function applySilence(change: RideChange, payment: PaymentRow, callFailed: boolean): void {
  if (payment.status !== 'pending') return;
  const age = change.now.getTime() - payment.created_at.getTime();
  if (age >= GIVE_UP_MS) failPending(change, 'timed_out');
  else if (!payment.checking && (callFailed || age >= OVERDUE_MS))
    change.editPayment(payment, { checking: true });
}
