import type { Money } from '@dpr/domain/money';
import type { TestCard } from '@dpr/domain/wire/payment';

export interface CardAttempt {
  /** The payment's id, and the idempotency key: one id is charged at most once. */
  id: string;
  currency: string;
  method: 'credit' | 'debit';
  /** Only the local checkout reads this. */
  testCard?: TestCard | undefined;
}

export type CheckoutResult =
  | { status: 'approved'; providerRef: string; amount: Money; currency: string }
  | { status: 'failed' | 'cancelled'; providerRef?: string };

/** `unknown`: the provider has never heard of the attempt. */
export type CheckoutStatus = CheckoutResult | { status: 'pending' | 'unknown' };

export const isResult = (answer: CheckoutStatus): answer is CheckoutResult =>
  answer.status !== 'pending' && answer.status !== 'unknown';

export type CheckoutListener = (attemptId: string, result: CheckoutResult) => Promise<void>;

/** A card provider. Any call may reject, which means "no answer" and never "declined". */
export abstract class CheckoutService {
  /** True for a checkout that moves no money, so that the app says so. */
  readonly offersTestCards: boolean = false;

  abstract createCheckout(
    rideId: string,
    amount: Money,
    attempt: CardAttempt,
  ): Promise<CheckoutResult>;

  abstract status(attemptId: string): Promise<CheckoutStatus>;

  /** Asks the provider to stop. The attempt may be approved all the same. */
  abstract cancel(attemptId: string): Promise<void>;

  /** Gives an approved charge back. Repeating it gives nothing more. */
  abstract reverse(attemptId: string): Promise<void>;

  /** For a provider that also reports by webhook. Events may come twice, late or out of order. */
  listen?(listener: CheckoutListener): void;
}
