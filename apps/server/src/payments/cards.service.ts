import { Database, parameter, payments, statement } from '@dpr/db';
import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { Background } from '../common/background.js';
import { Clock } from '../common/clock.js';
import { Log } from '../common/log.js';
import { Refusal } from '../common/refusal.js';
import { reversedText } from '../messages/texts.js';
import type { RideChange } from '../rides/ride-change.js';
import type { PaymentRow } from '../rides/ride-record.js';
import { RideStore } from '../rides/ride-store.js';
import { applyResult, applySilence } from './card-outcome.js';
import {
  CheckoutService,
  isResult,
  type CardAttempt,
  type CheckoutResult,
  type CheckoutStatus,
} from './checkout/checkout-service.js';
import { dueOn } from './settlement.js';

type AttemptKey = Pick<PaymentRow, 'id' | 'ride_id'>;

const FIRST_FOLLOW_UP_MS = 2000;
const PROVIDER_TIMEOUT_MS = 10_000;
/** A call that was lost on its way to the provider will not arrive later than this. */
const LOST_CALL_MS = 60 * 60_000;

// Claiming moves the time on, so two servers do not chase one attempt, and a crash only delays it.
const claimDue = statement((db) => {
  const now = sql`${parameter('now')}::timestamptz`;
  const backOff = sql`least(interval '5 minutes', greatest(interval '2 seconds', (${now} - created_at) / 20))`;
  return db
    .update(payments)
    .set({ follow_up_at: sql`${now} + ${backOff}` })
    .where(
      sql`id = any(array(select id from ${payments} where follow_up_at <= ${now} limit 100 for update skip locked))`,
    )
    .returning();
});

/** Talks to the card provider, always outside a transaction, until every attempt is accounted for. */
@Injectable()
export class CardsService implements OnModuleInit, OnModuleDestroy {
  private stopped = false;
  private readonly beingFollowed = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly store: RideStore,
    private readonly background: Background,
    @Inject(CheckoutService) private readonly checkout: CheckoutService | null,
  ) {}

  onModuleInit(): void {
    this.checkout?.listen?.((attemptId, result) => this.receive(attemptId, result));
  }

  onModuleDestroy(): void {
    this.stopped = true;
  }

  /** The attempt is committed before the provider hears of it, so no charge is ever untraced. */
  start(change: RideChange, details: Omit<CardAttempt, 'currency'>): void {
    const { checkout } = this;
    if (!checkout)
      throw new Refusal(
        'method_unavailable',
        'Card payments are not available. Choose another method.',
      );
    const { ride, now } = change;
    const payment = change.addPayment({
      id: details.id,
      method: details.method,
      amount: dueOn(ride),
      follow_up_at: new Date(now.getTime() + FIRST_FOLLOW_UP_MS),
    });
    const attempt = { ...details, currency: ride.tariff.currency };
    // Shutdown does not wait for a passenger to finish a checkout: the follow-up learns its result.
    change.afterCommit(() => {
      void this.ask(
        payment,
        () => checkout.createCheckout(ride.id, payment.amount, attempt),
        Infinity,
      ).then((result) => {
        if (!this.stopped)
          this.background.run('record a card result', () => this.record(payment, result));
      });
    });
  }

  followUpSoon(): void {
    this.background.run('follow up card payments', () => this.followUpDue());
  }

  /** Starts a follow-up for each attempt that is due one. A slow provider holds up nothing else. */
  async followUpDue(): Promise<void> {
    for (const payment of await this.database.use((db) =>
      claimDue(db, { now: new Date(this.clock.now()) }),
    )) {
      if (this.beingFollowed.has(payment.id)) continue;
      this.beingFollowed.add(payment.id);
      this.background.run('follow up a card payment', () =>
        this.followUp(payment).finally(() => this.beingFollowed.delete(payment.id)),
      );
    }
  }

  private async followUp(payment: PaymentRow): Promise<void> {
    const { checkout } = this;
    if (!checkout) return this.record(payment, undefined);
    if (payment.reversal_owed) return this.reverse(checkout, payment);
    if (payment.status === 'failed') await this.ask(payment, () => checkout.cancel(payment.id));
    await this.record(payment, await this.ask(payment, () => checkout.status(payment.id)));
  }

  private async reverse(checkout: CheckoutService, attempt: AttemptKey): Promise<void> {
    await pTimeout(checkout.reverse(attempt.id), { milliseconds: PROVIDER_TIMEOUT_MS });
    await this.changeAttempt(attempt, (change, payment) => {
      if (!payment.reversal_owed) return;
      change.editPayment(payment, {
        reversal_owed: false,
        reversed_at: change.now,
        follow_up_at: null,
      });
      change.tell('passenger', reversedText(change.ride));
    });
  }

  private async receive(attemptId: string, result: CheckoutResult): Promise<void> {
    const [payment] = await this.database.use((db) =>
      db.select().from(payments).where(eq(payments.id, attemptId)),
    );
    if (!payment) throw new Refusal('not_found', 'There is no such payment.');
    await this.record(payment, result);
  }

  /** `answer` is undefined when the call failed. */
  private record(attempt: AttemptKey, answer: CheckoutStatus | undefined): Promise<void> {
    return this.changeAttempt(attempt, (change, payment) => {
      if (answer && isResult(answer)) return applyResult(change, payment, answer);
      applySilence(change, payment, answer?.status !== 'pending');
      const neverArrived =
        answer?.status === 'unknown' &&
        change.now.getTime() - payment.created_at.getTime() > LOST_CALL_MS;
      if (neverArrived) applyResult(change, payment, { status: 'cancelled' });
    });
  }

  private async changeAttempt(
    { id, ride_id }: AttemptKey,
    apply: (change: RideChange, payment: PaymentRow) => void,
  ): Promise<void> {
    await this.store.change(ride_id, 'server', (change) => {
      const payment = change.ride.payments.find((candidate) => candidate.id === id);
      if (payment) apply(change, payment);
    });
  }

  private async ask<Answer>(
    { id }: AttemptKey,
    call: () => Promise<Answer>,
    milliseconds = PROVIDER_TIMEOUT_MS,
  ): Promise<Answer | undefined> {
    try {
      return await pTimeout(call(), { milliseconds });
    } catch (error) {
      if (!this.stopped)
        this.log.failure('The card provider gave no answer', error, { payment_id: id });
      return undefined;
    }
  }
}
