import { randomUUID } from 'node:crypto';
import type { Connection } from '@dpr/db';
import { canMove, isFinished, type RideStatus } from '@dpr/domain/ride-states';
import type { Role } from '@dpr/domain/wire/account';
import type { Message } from '@dpr/domain/wire/message';
import { Refusal } from '../common/refusal.js';
import type { PaymentRow, RideRecord } from './ride-record.js';
import type { PAYMENT_OUTCOME, RIDE_PROGRESS } from './ride-writes.js';

type RidePatch = Partial<Pick<RideRecord, (typeof RIDE_PROGRESS)[number] | 'driver' | 'vehicle'>>;
type PaymentPatch = Partial<Pick<PaymentRow, (typeof PAYMENT_OUTCOME)[number]>>;
type NewPayment = Pick<PaymentRow, 'method' | 'amount'> &
  Partial<Pick<PaymentRow, 'id' | 'voucher_id' | 'at_desk' | 'follow_up_at'>>;

export type MessageText = Pick<Message, 'type' | 'title' | 'body'>;
export interface AddressedMessage extends Message {
  profile_id: string;
}

const STATUS_TEXT: Record<RideStatus, string> = {
  searching: 'is still looking for a driver',
  accepted: 'has not reached its pickup yet',
  driver_arrived: 'has not started yet',
  in_progress: 'is under way',
  awaiting_payment: 'has ended and awaits payment',
  completed: 'is already completed',
  cancelled: 'was cancelled',
  no_driver: 'found no driver',
};

/**
 * One locked ride inside a transaction. Edits gather here and are written together at the end,
 * and what they have to announce waits for the commit.
 */
export class RideChange {
  changed = false;
  isNews = false;
  hasFinishedRide = false;
  readonly addedPayments = new Set<PaymentRow>();
  readonly editedPayments = new Set<PaymentRow>();
  readonly messages: AddressedMessage[] = [];
  readonly effects: (() => void)[] = [];

  constructor(
    readonly db: Connection,
    readonly ride: Readonly<RideRecord>,
    readonly now: Date,
  ) {}

  update(patch: Omit<RidePatch, 'status' | 'version'>): void {
    Object.assign(this.ride, patch, { version: this.ride.version + (this.changed ? 0 : 1) });
    this.changed = true;
    this.announce();
  }

  /** Sends both sides the ride after the commit. */
  announce(): void {
    this.isNews = true;
  }

  moveTo(status: RideStatus, patch: Omit<RidePatch, 'status' | 'version'> = {}): void {
    if (!canMove(this.ride.status, status)) throw this.wrongState();
    this.update(Object.assign({ status }, patch));
    this.hasFinishedRide = isFinished(status);
  }

  require(status: RideStatus): void {
    if (this.ride.status !== status) throw this.wrongState();
  }

  wrongState(): Refusal {
    return new Refusal(
      'wrong_state',
      `That is not possible now: the ride ${STATUS_TEXT[this.ride.status]}.`,
    );
  }

  addPayment(details: NewPayment): PaymentRow {
    const payment: PaymentRow = {
      id: randomUUID(),
      ride_id: this.ride.id,
      seq: this.ride.payments.length + 1,
      status: 'pending',
      provider_ref: null,
      voucher_id: null,
      at_desk: false,
      failure_reason: null,
      checking: false,
      reversal_owed: false,
      follow_up_at: null,
      created_at: this.now,
      confirmed_at: null,
      reversed_at: null,
      ...details,
    };
    this.ride.payments.push(payment);
    this.addedPayments.add(payment);
    this.update({});
    return payment;
  }

  editPayment(payment: PaymentRow, patch: PaymentPatch): void {
    Object.assign(payment, patch);
    if (!this.addedPayments.has(payment)) this.editedPayments.add(payment);
    this.update({});
  }

  /** Stores a message with this change. It is sent after the commit. */
  tell(role: Role, text: MessageText): void {
    const profile_id = this.ride[`${role}_id`];
    if (profile_id === null) return;
    const created_at = this.now.toISOString();
    this.messages.push({
      id: randomUUID(),
      profile_id,
      ride_id: this.ride.id,
      created_at,
      ...text,
    });
  }

  afterCommit(effect: () => void): void {
    this.effects.push(effect);
  }
}
