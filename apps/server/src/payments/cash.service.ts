import {
  formatMoney,
  isLess,
  isZero,
  NO_MONEY,
  subtractMoney,
  sumMoney,
  type Money,
} from '@dpr/domain/money';
import { amountPaid, pendingPayment } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../common/endpoint.js';
import { Refusal } from '../common/refusal.js';
import { refundDueText } from '../messages/texts.js';
import type { RideChange } from '../rides/ride-change.js';
import { RideStore, type Actor } from '../rides/ride-store.js';
import { dueOn, failPending, settle } from './settlement.js';

export interface Adjustment {
  fare: Money;
  reason: string;
}

/** Cash in the driver's hand or at the operator's desk, and its absence. */
@Injectable()
export class CashService {
  constructor(private readonly store: RideStore) {}

  /** Cash in hand is a fact, so it is recorded even when the ride has moved on without it. */
  confirm(driver: Caller, rideId: string, stated: Money | undefined): Promise<Ride> {
    return this.store.change(rideId, driver, (change) => {
      const { ride } = change;
      if (ride.cash_received !== null) return;
      // A trip that was cancelled while its driver had no signal has an ended meter and no fare.
      if (ride.final_fare === null && ride.meter?.phase !== 'ended') throw change.wrongState();
      const due = dueOn(ride);
      const received = stated ?? due;
      if (isLess(received, due)) {
        throw new Refusal(
          'amount_too_low',
          `That is less than the ${formatMoney(due, ride.tariff.currency)} due.`,
        );
      }
      if (isZero(received)) return;

      change.update({ cash_received: received, refund_due: subtractMoney(received, due) });
      if (!isZero(due)) settleInCash(change, false);
      if (!isZero(ride.refund_due)) change.tell('passenger', refundDueText(ride));
    });
  }

  reportUnpaid(driver: Caller, rideId: string): Promise<Ride> {
    return this.store.change(rideId, driver, (change) => {
      const { ride, now } = change;
      // The passenger may have paid while this report waited for a signal.
      if (ride.unpaid_at || ride.status === 'completed') return;
      change.require('awaiting_payment');
      if (pendingPayment(ride.payments)?.method === 'cash') failPending(change, 'unpaid');
      change.update({ unpaid_at: now });
    });
  }

  recordRefund(actor: Actor, rideId: string): Promise<Ride> {
    return this.store.change(rideId, actor, (change) => {
      const { refund_due, refunded } = change.ride;
      if (!isZero(refund_due)) {
        change.update({ refund_due: NO_MONEY, refunded: sumMoney([refunded, refund_due]) });
      } else if (isZero(refunded)) {
        throw new Refusal('wrong_state', 'No cash is owed back on this ride.');
      }
    });
  }

  settleAtDesk(rideId: string, adjustment?: Adjustment): Promise<Ride> {
    return this.store.change(rideId, 'server', (change) => {
      const { ride } = change;
      if (ride.status === 'completed') {
        const settledHere =
          ride.original_fare !== null || ride.payments.some((payment) => payment.at_desk);
        if (settledHere && (!adjustment || adjustment.fare === ride.final_fare)) return;
        throw new Refusal('already_paid', 'This ride is already paid. Take no cash for it.');
      }
      change.require('awaiting_payment');
      if (adjustment) lowerFare(change, adjustment);
      settleInCash(change, true);
    });
  }
}

function settleInCash(change: RideChange, at_desk: boolean): void {
  const pending = pendingPayment(change.ride.payments);
  if (pending?.method === 'cash' && !at_desk) return settle(change, pending);
  failPending(change, 'replaced');
  const amount = dueOn(change.ride);
  settle(
    change,
    isZero(amount) ? undefined : change.addPayment({ method: 'cash', amount, at_desk }),
  );
}

function lowerFare(change: RideChange, { fare, reason }: Adjustment): void {
  const { final_fare, payments, tariff } = change.ride;
  const metered = final_fare ?? NO_MONEY;
  const paid = amountPaid(payments);
  if (isLess(metered, fare)) {
    throw new Refusal(
      'invalid_input',
      `A fare can only be lowered, and this one is ${formatMoney(metered, tariff.currency)}.`,
    );
  }
  if (isLess(fare, paid)) {
    throw new Refusal(
      'invalid_input',
      `A voucher has paid ${formatMoney(paid, tariff.currency)}. Use --fare ${paid} to waive the rest.`,
    );
  }
  change.update({ final_fare: fare, original_fare: metered, adjustment_reason: reason });
}
