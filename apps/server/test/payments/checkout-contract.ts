import { randomUUID } from 'node:crypto';
import type { CardAttempt, CheckoutService } from '@dpr/server/payments/checkout/checkout-service';
import { describe, expect, it } from 'vitest';

/** A provider in its sandbox, and the two things that only the sandbox can do. */
export interface CheckoutSandbox {
  checkout: CheckoutService;
  currency: string;
  /** What the provider needs to be told up front about the card, if anything. */
  cardDetails?(card: Card): Partial<CardAttempt>;
  /** Plays the passenger, who finishes an open checkout with this card. */
  finish(attemptId: string, card: Card): Promise<void> | void;
  /** What the provider's own books hold for the attempt, net of reversals, as "182.50". */
  charged(attemptId: string): Promise<string>;
}

type Card = 'approved' | 'declined';

const AMOUNT = '182.50';
const PATIENCE = { timeout: 15_000 };

/** What the server relies on in any `CheckoutService`. */
export function checkoutContract(sandbox: () => CheckoutSandbox): void {
  const status = (id: string) => sandbox().checkout.status(id);

  async function open(card: Card, method: CardAttempt['method'] = 'credit') {
    const { checkout, currency, cardDetails } = sandbox();
    const rideId = randomUUID();
    const attempt = { id: randomUUID(), currency, method, ...cardDetails?.(card) };
    const create = () => checkout.createCheckout(rideId, AMOUNT, attempt);
    const result = create();
    await expect.poll(() => status(attempt.id), PATIENCE).toEqual({ status: 'pending' });
    const finish = async () => {
      await sandbox().finish(attempt.id, card);
      return result;
    };
    return { id: attempt.id, create, finish };
  }

  describe('the CheckoutService contract', () => {
    it.each(['credit', 'debit'] as const)('approves a %s card as asked', async (method) => {
      const { id, finish } = await open('approved', method);
      expect(await sandbox().charged(id)).toBe('0.00');
      const result = await finish();
      expect(result).toEqual({
        status: 'approved',
        providerRef: expect.stringMatching(/./),
        amount: AMOUNT,
        currency: sandbox().currency,
      });
      expect(await status(id)).toEqual(result);
      expect(await sandbox().charged(id)).toBe(AMOUNT);
    });

    it('answers a refusal with "failed", and charges nothing', async () => {
      const { id, finish } = await open('declined');
      expect((await finish()).status).toBe('failed');
      expect((await status(id)).status).toBe('failed');
      expect(await sandbox().charged(id)).toBe('0.00');
    });

    it('charges one attempt id once, during its checkout or after it', async () => {
      const { id, create, finish } = await open('approved');
      const during = create();
      const result = await finish();
      expect([await during, await create()]).toEqual([result, result]);
      expect(await sandbox().charged(id)).toBe(AMOUNT);
    });

    it('says "unknown" of an attempt that never reached it, also after a cancel', async () => {
      const id = randomUUID();
      expect(await status(id)).toEqual({ status: 'unknown' });
      await sandbox().checkout.cancel(id);
      expect(['unknown', 'cancelled']).toContain((await status(id)).status);
    });

    it('either honours a cancel or owns up to the charge', async () => {
      const { id, finish } = await open('approved');
      await sandbox().checkout.cancel(id);
      await sandbox().checkout.cancel(id);
      const result = await finish();
      expect(await status(id)).toEqual(result);
      expect([
        ['cancelled', '0.00'],
        ['approved', AMOUNT],
      ]).toContainEqual([result.status, await sandbox().charged(id)]);
    });

    it('does not hide an approval behind a cancel that came too late', async () => {
      const { id, finish } = await open('approved');
      const result = await finish();
      await sandbox().checkout.cancel(id);
      expect(await status(id)).toEqual(result);
      expect(await sandbox().charged(id)).toBe(AMOUNT);
    });

    it('gives one charge back once, however often it is asked', async () => {
      const other = await open('approved');
      await other.finish();
      const { id, finish } = await open('approved');
      await finish();
      await sandbox().checkout.reverse(id);
      await sandbox().checkout.reverse(id);
      expect(await sandbox().charged(id)).toBe('0.00');
      expect(await sandbox().charged(other.id)).toBe(AMOUNT);
    });
  });
}
