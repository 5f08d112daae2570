import type { ServiceArea } from '@dpr/domain/wire/area';
import { PAYMENT_METHODS } from '@dpr/domain/wire/payment';
import { CheckoutService } from '@dpr/server/payments/checkout/checkout-service';
import { LocalCheckout } from '@dpr/server/payments/checkout/local-checkout';
import { describe, expect, it, vi } from 'vitest';
import { ENGINES } from '../support/engines.js';
import { useWorld, type World } from '../support/world.js';
import { checkoutContract } from './checkout-contract.js';
import { fareDue } from './fares.js';

const SLOWEST_CARD_MS = 4000;

const methodsOf = async (world: World) =>
  (await (await world.passenger()).get<ServiceArea>('/service-area')).payment_methods;

describe.each(ENGINES)('the local checkout on %s', (engine) => {
  describe('in the demo', () => {
    const world = useWorld(engine, { mode: 'demo', checkout: undefined });

    /** The local checkout times its answer from the moment that it has the attempt. */
    const reached = (id: string) =>
      expect
        .poll(() => world.sql('select from local_checkouts where attempt_id = $1', [id]))
        .toHaveLength(1);

    checkoutContract(() => ({
      checkout: new LocalCheckout(world.server.database, world.clock),
      currency: 'UYU',
      cardDetails: (testCard) => ({ testCard }),
      finish: () => world.clock.advance(SLOWEST_CARD_MS),
      charged: async (id) => {
        const [books] = await world.sql<{ held: string }>(
          `select coalesce(sum(amount), 0.00) as held from local_checkouts
          where attempt_id = $1 and decided_at <= $2
            and test_card <> 'declined' and not cancelled and not reversed`,
          [id, new Date(world.clock.now())],
        );
        return books!.held;
      },
    }));

    it('rule 18: it is on, and the test card decides', async () => {
      expect(await methodsOf(world)).toEqual(PAYMENT_METHODS);
      const fare = await fareDue(world);
      const create = vi.spyOn(world.server.app.get(CheckoutService), 'createCheckout');
      for (const test_card of ['declined', 'slow', 'approved']) {
        const id = await fare.choose('credit', { test_card });
        await reached(id);
        if (test_card === 'slow') await fare.giveUp(id);
        await world.server.sweep();
        await world.skip(SLOWEST_CARD_MS);
      }
      await Promise.all(create.mock.results.map(({ value }) => value));
      await fare.passenger.waitFor('payment.confirmed');
      expect(await fare.attempts()).toEqual([
        'credit 120.00 failed declined',
        'credit 120.00 failed cancelled',
        'credit 120.00 confirmed',
      ]);
      expect(await fare.messages('payment.reversed')).toHaveLength(1);
    });
  });

  describe('in real use', () => {
    const world = useWorld(engine, { mode: 'serve', checkout: undefined });

    it('rule 18: it is off unless asked for, so no test card pays a fare', async () => {
      expect(await methodsOf(world)).toEqual(['cash', 'voucher']);
      const fare = await fareDue(world);
      await fare.choose('cash');
      expect(await fare.tryMethod('credit')).toBe('409 method_unavailable');
      expect(await fare.tryMethod('debit')).toBe('409 method_unavailable');
      expect(await fare.attempts()).toEqual(['cash 120.00 pending']);
    });
  });
});
