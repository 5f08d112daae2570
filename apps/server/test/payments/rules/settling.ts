import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { goOnline, offerOf, requestRide } from '../../support/rides.js';
import { answerCard, fareDue, type Fare, type Setting } from '../fares.js';
import { approval } from '../scripted-checkout.js';

export function settlingRules(setting: Setting) {
  const { world, provider } = setting;
  const ways: Record<string, (fare: Fare) => Promise<unknown>> = {
    cash: (fare) => fare.takeCash(),
    card: async (fare) => answerCard(setting, await fare.choose('credit'), approval()),
    voucher: (fare) => fare.redeem('120'),
    'the desk': (fare) => fare.operate('payments settle'),
  };

  it.each(Object.keys(ways))('rule 1: %s completes, frees the driver and tells', async (way) => {
    const fare = await fareDue(world);
    await ways[way]!(fare);
    expect(await fare.read()).toMatchObject({
      status: 'completed',
      amount_due: '0.00',
      payments: [{ status: 'confirmed', amount: '120.00' }],
    });
    expect(await fare.messages()).toHaveLength(1);
    await goOnline(fare.driver);
    const next = await requestRide(fare.passenger);
    expect((await offerOf(fare.driver))?.ride_id).toBe(next.id);
  });

  it('rule 1: nothing is settled when the message cannot be stored', async () => {
    const fare = await fareDue(world);
    const before = await fare.read();
    await world.sql(
      `alter table messages add constraint no_room check (ride_id <> '${fare.ride.id}') not valid`,
    );
    await expect(fare.takeCash()).rejects.toThrow();
    await world.sql('alter table messages drop constraint no_room');
    expect(await fare.read()).toEqual(before);
    expect((await fare.takeCash()).status).toBe('completed');
  });

  it('rule 2: the database itself refuses books that cannot be right', async () => {
    const [paid, open] = [await fareDue(world), await fareDue(world)];
    const voucherId = (await paid.redeem('120')).payments[0]!.voucher_id;
    await open.choose('cash');
    const refusalOf = (statement: string) =>
      world.sql(statement).catch((error) => error.constraint);
    const insert = (rideId: string, values: string) =>
      refusalOf(`insert into payments (ride_id, seq, amount, method, status, confirmed_at, voucher_id)
        values ('${rideId}', 9, 5, ${values})`);

    expect(await insert(open.ride.id, `'credit', 'pending', null, null`)).toBe(
      'payments_one_pending_per_ride',
    );
    expect(await insert(open.ride.id, `'voucher', 'confirmed', now(), '${voucherId}'`)).toBe(
      'payments_one_use_per_voucher',
    );
    expect(await insert(paid.ride.id, `'cash', 'confirmed', now(), null`)).toBe(
      'rides_completed_are_paid',
    );
    expect(
      await refusalOf(
        `update rides set status = 'completed', completed_at = now() where id = '${open.ride.id}'`,
      ),
    ).toBe('rides_completed_are_paid');
  });

  it('rule 3: no later event, retry or statement changes a confirmed payment', async () => {
    const fare = await fareDue(world);
    const id = await fare.choose('debit');
    await answerCard(setting, id, approval());
    const paid = await fare.read();

    await provider.report(id, { status: 'failed' });
    await provider.report(id, approval('999.00'));
    await fare.choose('debit', { id });
    await fare.giveUp(id);
    await fare.reportUnpaid();
    expect(await fare.tryMethod('cash')).toBe('409 already_paid');
    await expect(fare.operate('payments settle')).rejects.toThrow('already paid');
    for (const edit of ['update payments set amount = 1', 'delete from payments']) {
      await expect(world.sql(`${edit} where id = $1`, [id])).rejects.toThrow('is final');
    }
    expect(await fare.read()).toEqual(paid);
    expect(await fare.messages()).toHaveLength(1);
  });

  it('rule 4: the amount comes from the ride, and every attempt stays on record', async () => {
    const fare = await fareDue(world);
    await answerCard(setting, await fare.choose('credit'), { status: 'failed' });
    await fare.giveUp(await fare.choose('debit'));
    const choice = { id: randomUUID(), method: 'cash', amount: '1.00' };
    await fare.passenger.post(`${fare.path}/payments`, choice);
    await fare.takeCash();
    expect(await fare.attempts()).toEqual([
      'credit 120.00 failed declined',
      'debit 120.00 failed cancelled',
      'cash 120.00 confirmed',
    ]);
  });
}
