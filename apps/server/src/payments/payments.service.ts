import { violates } from '@dpr/db';
import { appliedVoucher, pendingPayment } from '@dpr/domain/payment-rules';
import type { PaymentChoice } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../common/endpoint.js';
import { Refusal } from '../common/refusal.js';
import { RideStore } from '../rides/ride-store.js';
import { CardsService } from './cards.service.js';
import { dueOn, failPending, requireOpen } from './settlement.js';

/** Far more than a person tries, and it keeps a ride's snapshot small. */
const MAX_PAYMENTS_PER_RIDE = 100;

/** The passenger's choice of method. */
@Injectable()
export class PaymentsService {
  constructor(
    private readonly store: RideStore,
    private readonly cards: CardsService,
  ) {}

  async choose(
    passenger: Caller,
    rideId: string,
    { id, method, test_card }: PaymentChoice,
  ): Promise<Ride> {
    try {
      return await this.store.change(rideId, passenger, (change) => {
        const { ride } = change;
        if (ride.payments.some((payment) => payment.id === id)) return;
        requireOpen(change, method);
        if (method === 'cash' && pendingPayment(ride.payments)) return;
        if (ride.payments.length >= MAX_PAYMENTS_PER_RIDE) {
          throw new Refusal(
            'method_unavailable',
            "Too many tries. Pay your driver in cash, or at the operator's desk.",
          );
        }
        failPending(change, 'replaced');
        if (method === 'cash') change.addPayment({ id, method, amount: dueOn(ride) });
        else this.cards.start(change, { id, method, testCard: test_card });
      });
    } catch (error) {
      if (!violates(error, 'payments_pkey')) throw error;
      throw new Refusal('id_taken', 'That id belongs to another payment. Make a new one.');
    }
  }

  /** An attempt that has already ended stays as it is, and the answer shows how it ended. */
  cancel(passenger: Caller, rideId: string, paymentId: string): Promise<Ride> {
    return this.store.change(rideId, passenger, (change) => {
      const { payments } = change.ride;
      const payment = payments.find(({ id }) => id === paymentId);
      if (!payment) throw new Refusal('not_found', 'There is no such payment.');
      if (payment.status !== 'pending') return;
      if (payment.method === 'cash' && appliedVoucher(payments)) {
        throw new Refusal('method_unavailable', 'What the voucher did not cover is paid in cash.');
      }
      failPending(change, 'cancelled');
      if (payment.method !== 'cash') change.afterCommit(() => this.cards.followUpSoon());
    });
  }
}
