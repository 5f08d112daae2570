import { randomUUID } from 'node:crypto';
import type { Ride } from '@dpr/domain/wire/ride';
import { Refusal } from '@dpr/server/common/refusal';
import { MeterService } from '@dpr/server/meter/meter.service';
import { CashService } from '@dpr/server/payments/cash.service';
import { PaymentsService } from '@dpr/server/payments/payments.service';
import { VouchersService } from '@dpr/server/payments/vouchers.service';
import { Charge } from './provider.js';
import type { Rig } from './rig.js';
import { centsOf, money, newTrip, newVoucher, sum, wholeMeterLog } from './seed.js';
import type { Sequence, Step } from './steps.js';

const fromEnd = <Item>(items: Item[], back: number) => items.at(-1 - (back % (items.length || 1)));

/** Plays one ride's steps, and keeps its own account of the money that really changed hands. */
export class RideModel {
  readonly trip;
  readonly vouchers;
  readonly charges: Charge[] = [];
  readonly vouchersSpent = new Map<string, number>();
  fare: number;
  cashWithDriver = 0;
  cashAtDesk = 0;
  handedBack = 0;
  /** The snapshot from the end of the last turn. */
  lastSeen: Ride | undefined;
  private cashTapped: number | undefined;
  private readonly commands: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly rig: Rig,
    readonly sequence: Sequence,
    shared: ReturnType<typeof newVoucher>,
  ) {
    this.fare = sequence.fare;
    this.trip = newTrip(sequence.fare, sequence.channel);
    const part = newVoucher(Math.ceil(this.fare / 3) || 1);
    this.vouchers = { part, whole: newVoucher(this.fare + 100), shared, unknown: newVoucher(1) };
  }

  /** All but cards, which the provider accounts for. */
  get cashAndVouchers() {
    const vouchers = sum([...this.vouchersSpent.values()]);
    return this.cashWithDriver + this.cashAtDesk + vouchers - this.handedBack;
  }

  async endTrip() {
    const log = wholeMeterLog(this.rig.clock.now());
    await this.send(() => this.rig.get(MeterService).record(this.as('driver'), this.trip.id, log));
  }

  async play(step: Step): Promise<unknown> {
    const { rig, trip } = this;
    const charge = 'back' in step ? fromEnd(this.charges, step.back) : undefined;
    switch (step.do) {
      case 'choose cash':
        return this.choose(randomUUID(), 'cash');
      case 'choose card': {
        const attempt = new Charge(randomUUID(), step.manner);
        rig.provider.charges.set(attempt.id, attempt);
        return this.choose(attempt.id, step.method);
      }
      case 'cancel': {
        const id = fromEnd(this.lastSeen?.payments ?? [], step.back)?.id;
        if (!id) return;
        return this.send(() => rig.get(PaymentsService).cancel(this.as('passenger'), trip.id, id));
      }
      case 'voucher': {
        const { code, cents } = this.vouchers[step.which];
        return this.send(async () => {
          await rig.get(VouchersService).redeem(this.as('passenger'), trip.id, code);
          this.vouchersSpent.set(code, Math.min(cents, trip.fare));
        });
      }
      case 'confirm cash':
        return this.confirmCash(step.amount);
      case 'report unpaid':
        return this.send(() => rig.get(CashService).reportUnpaid(this.as('driver'), trip.id));
      case 'hand back':
        return this.send(async () => {
          const ride = await rig.get(CashService).recordRefund(this.as('driver'), trip.id);
          this.handedBack = centsOf(ride.refunded);
        });
      case 'settle at desk':
        return this.settleAtDesk(step.percent);
      case 'retry':
        return fromEnd(this.commands, step.back)?.();
      case 'provider decides':
        charge?.decide(step.verdict);
        if (step.tells === 'caller') return this.answerCaller(charge);
        return step.tells === 'by event' && this.sendEvent(charge, 0);
      case 'provider answers':
        return this.answerCaller(charge);
      case 'provider event':
        return this.sendEvent(charge, step.stale);
      case 'provider outage':
        if (charge) charge.unreachable = !charge.unreachable;
    }
  }

  async sendEvent(charge: Charge | undefined, stale: number) {
    const result = charge && fromEnd(charge.history, stale);
    if (!result) return;
    if (result === charge.result) charge.eventOwed = false;
    await this.rig.provider.sendEvent(charge.id, result);
  }

  settleAtDesk(percent?: number) {
    const fare = percent === undefined ? undefined : Math.floor((this.trip.fare * percent) / 100);
    const adjustment = fare === undefined ? undefined : { fare: money(fare), reason: 'A dispute' };
    return this.send(async () => {
      const ride = await this.rig.get(CashService).settleAtDesk(this.trip.id, adjustment);
      this.fare = fare ?? this.fare;
      this.cashAtDesk = centsOf(ride.payments.find(({ at_desk }) => at_desk)?.amount ?? null);
    });
  }

  private answerCaller(charge: Charge | undefined) {
    if (charge?.result) charge.answerCaller?.(charge.result);
  }

  private choose(id: string, method: 'cash' | 'credit' | 'debit') {
    return this.send(async () => {
      await this.rig
        .get(PaymentsService)
        .choose(this.as('passenger'), this.trip.id, { id, method });
      const charge = this.rig.provider.charges.get(id);
      if (charge && !this.charges.includes(charge)) this.charges.push(charge);
    });
  }

  /** A phone stores one "Cash received" for a ride, so every later tap names the same amount. */
  private confirmCash(amount: 'fare' | 'as last seen' | 'a cent') {
    const lastDue = centsOf(this.lastSeen?.amount_due ?? null);
    const cents = (this.cashTapped ??= {
      fare: this.trip.fare,
      'as last seen': lastDue,
      'a cent': 1,
    }[amount]);
    return this.send(async () => {
      await this.rig.get(CashService).confirm(this.as('driver'), this.trip.id, money(cents));
      this.cashWithDriver = cents;
    });
  }

  /** A refusal is a fair answer, and must move no money. Any other error fails the test. */
  private send(command: () => Promise<unknown>) {
    const attempt = () =>
      command().catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        this.rig.count(`refused: ${error.code}`);
      });
    this.commands.push(attempt);
    return attempt();
  }

  private as(role: 'passenger' | 'driver') {
    return { id: this.trip[role], role, session: '' };
  }
}
