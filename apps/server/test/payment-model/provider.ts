import {
  CheckoutService,
  type CardAttempt,
  type CheckoutListener,
  type CheckoutResult,
  type CheckoutStatus,
} from '@dpr/server/payments/checkout/checkout-service';
import { centsOf, money } from './seed.js';

export const VERDICTS = ['approved', 'declined', 'wrong amount', 'wrong currency'] as const;
export const MANNERS = ['obeys a cancel', 'ignores a cancel', 'call is lost'] as const;

export class Charge {
  /** Every result that it has had. Any of them may be sent as an event, at any time. */
  readonly history: CheckoutResult[] = [];
  reversed = false;
  /** Calls about it take effect, and their answers are lost. */
  unreachable = false;
  /** Approved after a refusal. Only an event can tell of that, so it is sent until it is taken. */
  eventOwed = false;
  arrived: boolean;
  answerCaller: ((result: CheckoutResult) => void) | undefined;
  cents = 0;
  requested = false;

  constructor(
    readonly id: string,
    readonly manner: (typeof MANNERS)[number],
  ) {
    this.arrived = manner !== 'call is lost';
  }

  get result() {
    return this.history.at(-1);
  }

  /** What the card's holder is out of pocket. */
  get held() {
    return this.result?.status === 'approved' && !this.reversed ? centsOf(this.result.amount) : 0;
  }

  decide(verdict: (typeof VERDICTS)[number]) {
    if (!this.requested || (this.result && this.result.status !== 'failed')) return;
    this.arrived = true;
    this.eventOwed = this.result !== undefined;
    this.history.push(
      verdict === 'declined'
        ? { status: 'failed' }
        : {
            status: 'approved',
            providerRef: `ref-${this.id}`,
            amount: money(this.cents + (verdict === 'wrong amount' ? 1 : 0)),
            currency: verdict === 'wrong currency' ? 'USD' : 'UYU',
          },
    );
  }
}

/** A card provider that does nothing until a step of the test makes it. */
export class ScriptedProvider extends CheckoutService {
  readonly charges = new Map<string, Charge>();
  readonly startedTwice: string[] = [];
  sendEvent!: CheckoutListener;

  override listen(listener: CheckoutListener) {
    this.sendEvent = listener;
    // A new server has started, and the calls of the old one went with it.
    for (const charge of this.charges.values()) charge.answerCaller = undefined;
  }

  async createCheckout(_rideId: string, amount: string, { id }: CardAttempt) {
    const charge = this.charges.get(id)!;
    if (charge.requested) this.startedTwice.push(id);
    charge.requested = true;
    charge.cents = centsOf(amount);
    if (!charge.arrived) throw new Error('The call was lost.');
    return new Promise<CheckoutResult>((resolve) => (charge.answerCaller = resolve));
  }

  status(id: string) {
    return this.call<CheckoutStatus>(
      id,
      (charge) => charge.result ?? { status: charge.arrived ? 'pending' : 'unknown' },
    );
  }

  cancel(id: string) {
    return this.call(id, (charge) => {
      if (charge.manner === 'obeys a cancel' && !charge.result)
        charge.history.push({ status: 'cancelled' });
    });
  }

  reverse(id: string) {
    return this.call(id, (charge) => void (charge.reversed = true));
  }

  private async call<Answer>(id: string, act: (charge: Charge) => Answer) {
    const charge = this.charges.get(id)!;
    const answer = act(charge);
    if (charge.unreachable) throw new Error('The answer was lost.');
    return answer;
  }
}
