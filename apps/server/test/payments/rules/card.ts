import { randomUUID } from 'node:crypto';
import { openMethods } from '@dpr/domain/payment-rules';
import { PAYMENT_METHODS } from '@dpr/domain/wire/payment';
import { expect, it, vi } from 'vitest';
import { answerCard, fareDue, issueVoucher, MINUTE, type Setting } from '../fares.js';
import { approval } from '../scripted-checkout.js';

export function cardRules(setting: Setting) {
  const { world, provider } = setting;
  const reversalsOf = (id: string) => provider.reversed.filter((other) => other === id).length;

  it('rule 13: the attempt is stored first, and its id reaches the provider once', async () => {
    const fare = await fareDue(world);
    const id = randomUUID();
    let storedAtCall;
    const create = vi.spyOn(provider, 'createCheckout').mockImplementation(async () => {
      storedAtCall = world.sql('select status from payments where id = $1', [id]);
      await storedAtCall;
      return approval();
    });
    await Promise.all([fare.choose('debit', { id }), fare.choose('debit', { id })]);
    expect(await storedAtCall).toEqual([{ status: 'pending' }]);
    await fare.passenger.waitFor('payment.confirmed');
    expect(create.mock.calls).toEqual([
      [fare.ride.id, '120.00', { id, method: 'debit', currency: 'UYU' }],
    ]);
  });

  it.each([
    ['119.99', 'UYU'],
    ['120.01', 'UYU'],
    ['120.00', 'USD'],
  ])('rule 14: an approval of %s %s pays nothing, and is reversed', async (amount, currency) => {
    const fare = await fareDue(world);
    const id = await fare.choose('credit');
    await answerCard(setting, id, approval(amount, currency));
    expect(await fare.attempts()).toEqual(['credit 120.00 failed wrong_amount']);
    expect(await fare.messages()).toEqual([]);
    expect(reversalsOf(id)).toBe(1);
  });

  it('rule 14: events that come twice or out of order confirm once', async () => {
    const fare = await fareDue(world);
    const id = await fare.choose('credit');
    await Promise.all([provider.report(id, approval()), provider.report(id, approval())]);
    await answerCard(setting, id, { status: 'cancelled' });
    expect(await fare.attempts()).toEqual(['credit 120.00 confirmed']);
    expect(await fare.messages()).toHaveLength(1);
    expect(reversalsOf(id)).toBe(0);
  });

  it('rule 15: a refusal or a closed sheet says why, and opens every method', async () => {
    const fare = await fareDue(world);
    await answerCard(setting, await fare.choose('credit'), { status: 'failed' });
    expect(openMethods(await fare.read())).toEqual(PAYMENT_METHODS);
    const closed = await fare.choose('debit');
    await fare.giveUp(closed);
    await world.server.sweep();
    expect(provider.cancelled).toContain(closed);
    await fare.choose('cash');
    expect(await fare.attempts()).toEqual([
      'credit 120.00 failed declined',
      'debit 120.00 failed cancelled',
      'cash 120.00 pending',
    ]);
  });

  it('rule 16: no answer is unknown, and the server asks on, across a restart', async () => {
    const fare = await fareDue(world);
    const id = randomUUID();
    provider.unreachable.add(id);
    await fare.choose('credit', { id });
    await world.skip(10_000);
    expect((await fare.read()).payments).toMatchObject([{ status: 'pending', checking: true }]);
    expect(await fare.tryMethod('cash')).toBe('409 card_in_progress');
    expect(await fare.tryMethod('debit')).toBe('409 card_in_progress');
    expect(await fare.tryCode(await issueVoucher(world, '50'))).toBe('409 card_in_progress');

    await world.restart();
    provider.unreachable.delete(id);
    provider.known.set(id, approval());
    await world.skip(10_000);
    expect(await fare.attempts()).toEqual(['credit 120.00 confirmed']);
    expect(await fare.messages()).toHaveLength(1);
  });

  it('rule 16: after 2 minutes the attempt is cancelled, and other methods open', async () => {
    const fare = await fareDue(world);
    const id = await fare.choose('credit');
    await world.skip(2 * MINUTE - 10_000);
    expect((await fare.read()).payments).toMatchObject([{ status: 'pending', checking: true }]);
    await world.skip(10_000);
    expect(await fare.attempts()).toEqual(['credit 120.00 failed timed_out']);
    expect(await fare.tryMethod('cash')).toBe('200');
    await world.server.sweep();
    expect(provider.cancelled).toContain(id);
  });

  it('rule 17: a late approval is reversed once, told, and completes nothing', async () => {
    const fare = await fareDue(world);
    const id = await fare.choose('credit');
    await fare.giveUp(id);
    await world.server.sweep();
    provider.unreachable.add(id);
    await answerCard(setting, id, approval());
    expect((await fare.read()).payments).toMatchObject([{ reversal_owed: true }]);
    expect(await fare.messages('payment.reversed')).toEqual([]);

    provider.unreachable.delete(id);
    await world.skip(MINUTE);
    await provider.report(id, approval());
    await world.skip(10 * MINUTE);
    expect(reversalsOf(id)).toBe(1);
    expect(await fare.read()).toMatchObject({
      status: 'awaiting_payment',
      payments: [{ status: 'failed', reversal_owed: false, reversed_at: expect.any(String) }],
    });
    expect(await fare.messages('payment.reversed')).toHaveLength(1);
    expect(await fare.messages()).toEqual([]);
  });
}
