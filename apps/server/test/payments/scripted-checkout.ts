import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  CheckoutService,
  type CardAttempt,
  type CheckoutListener,
  type CheckoutResult,
  type CheckoutStatus,
} from '@dpr/server/payments/checkout/checkout-service';

export const approval = (amount = '120.00', currency = 'UYU'): CheckoutResult => ({
  status: 'approved',
  providerRef: 'charge-1',
  amount,
  currency,
});

/** A provider that says only what a test tells it to, and notes what it is asked. */
export class ScriptedCheckout extends CheckoutService {
  /** What `status` answers. An attempt that is not here is pending. */
  readonly known = new Map<string, CheckoutStatus>();
  /** Every call about these attempts fails. */
  readonly unreachable = new Set<string>();
  readonly cancelled: string[] = [];
  readonly reversed: string[] = [];
  /** Stands for the provider's webhook. */
  report!: CheckoutListener;
  private readonly open = new Map<string, (result: CheckoutResult) => void>();

  async createCheckout(_rideId: string, _amount: string, { id }: CardAttempt) {
    this.reach(id);
    return new Promise<CheckoutResult>((resolve) => this.open.set(id, resolve));
  }

  async status(id: string): Promise<CheckoutStatus> {
    this.reach(id);
    return this.known.get(id) ?? { status: 'pending' };
  }

  async cancel(id: string) {
    this.reach(id);
    this.cancelled.push(id);
  }

  async reverse(id: string) {
    this.reach(id);
    this.reversed.push(id);
  }

  override listen(listener: CheckoutListener) {
    this.report = listener;
  }

  /** Ends the open `createCheckout` call, and lets the server hear of it. */
  async answer(id: string, result: CheckoutResult) {
    this.known.set(id, result);
    this.open.get(id)!(result);
    await nextTurn();
  }

  private reach(id: string) {
    if (this.unreachable.has(id)) throw new Error('The provider is unreachable.');
  }
}
