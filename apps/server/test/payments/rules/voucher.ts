import { expect, it } from 'vitest';
import { fareDue, issueVoucher, MINUTE, type Setting } from '../fares.js';

export function voucherRules({ world }: Setting) {
  it('rule 19: a code works as typed, and each refusal has its own words', async () => {
    const [first, second] = [await fareDue(world), await fareDue(world)];
    const code = await issueVoucher(world, '120');
    expect(await first.tryCode(` gi-Ft – ${code.slice(4).toLowerCase()} `)).toBe('200');

    const refusals = [];
    for (const wrong of ['NOSUCH', code, await issueVoucher(world, '120', 0)]) {
      refusals.push(
        await second.passenger.request('POST', `${second.path}/voucher`, { code: wrong }),
      );
    }
    expect(refusals.map(({ body }) => body)).toEqual([
      { code: 'voucher_unknown', message: expect.stringContaining('No voucher') },
      { code: 'voucher_used', message: expect.stringContaining('used') },
      { code: 'voucher_expired', message: expect.stringContaining('expired') },
    ]);
  });

  it('rule 19: ten wrong codes pause that passenger, and no other, for ten minutes', async () => {
    const [guesser, other] = [await fareDue(world), await fareDue(world)];
    const code = await issueVoucher(world, '120');
    const guesses = await Promise.all(Array.from({ length: 12 }, () => guesser.tryCode('NOSUCH')));
    expect(guesses.filter((outcome) => outcome === '409 voucher_unknown')).toHaveLength(10);
    expect((await other.redeem('120')).status).toBe('completed');
    await world.skip(10 * MINUTE - 1);
    expect(await guesser.tryCode(code)).toMatch(/^429/);
    await world.skip(1);
    expect(await guesser.tryCode(code)).toBe('200');
  });

  it('rule 20: of two rides racing for a code one gets it, up to its fare', async () => {
    const fares = [await fareDue(world), await fareDue(world)];
    const code = await issueVoucher(world, '500');
    const outcomes = await Promise.all(fares.map((fare) => fare.tryCode(code)));
    expect([...outcomes].sort()).toEqual(['200', '409 voucher_used']);
    const attempts = await Promise.all(fares.map((fare) => fare.attempts()));
    expect(attempts.flat()).toEqual(['voucher 120.00 confirmed']);
  });

  it('rule 20: a remainder is cash and nothing else, and the message waits for it', async () => {
    const fare = await fareDue(world);
    const code = await issueVoucher(world, '50,50');
    expect([await fare.tryCode(code), await fare.tryCode(code)]).toEqual(['200', '200']);
    expect(await fare.attempts()).toEqual(['voucher 50.50 confirmed', 'cash 69.50 pending']);
    const { payments } = await fare.driver.waitFor('ride.status', (r) => r.amount_due === '69.50');
    await expect(fare.redeem('100')).rejects.toThrow('voucher_already_applied');
    await expect(fare.giveUp(payments[1]!.id)).rejects.toThrow('method_unavailable');
    expect(await fare.tryMethod('credit')).toBe('409 method_unavailable');
    expect(await fare.messages()).toEqual([]);
    await fare.takeCash('69.50');
    expect(await fare.messages()).toHaveLength(1);
  });
}
