import { expect, it } from 'vitest';
import { current, goOnline, offerOf, requestRide, rideUntil } from '../../support/rides.js';
import { answerCard, fareDue, MINUTE, type Setting } from '../fares.js';
import { approval } from '../scripted-checkout.js';

export function unpaidRules(setting: Setting) {
  const { world, provider } = setting;

  async function check(rideId: string) {
    const { passes, report } = await world.server.operate('payments check').then(
      (report) => ({ passes: true, report }),
      (error: Error) => ({ passes: false, report: error.message }),
    );
    const lines = report.split('\n').filter((line) => line.startsWith(rideId));
    return { passes, listed: lines.join('\n') };
  }
  const found = (passes: boolean, text: RegExp) => ({
    passes,
    listed: expect.stringMatching(text),
  });

  it('rule 21: the passenger is barred until they pay, and the driver works on', async () => {
    const fare = await fareDue(world);
    const { passenger, driver } = fare;
    await fare.choose('cash');
    expect(await fare.reportUnpaid()).toMatchObject({
      status: 'awaiting_payment',
      unpaid_at: expect.any(String),
      payments: [{ status: 'failed', failure_reason: 'unpaid' }],
    });
    for (const channel of ['mobile', 'web']) {
      await expect(requestRide(passenger, { channel })).rejects.toThrow(
        /ride_unfinished.*120.*desk/,
      );
    }
    expect(await fare.tryMethod('cash')).toBe('409 method_unavailable');

    const next = await rideUntil(world, 'accepted', { driver });
    await fare.redeem('20');
    await answerCard(setting, await fare.choose('credit'), approval('100.00'));
    expect(await fare.messages()).toHaveLength(1);
    expect((await current(driver)).ride).toEqual(next.ride);
    await goOnline(driver);
    expect((await requestRide(passenger)).id).not.toBe(fare.ride.id);
    expect(await offerOf(driver)).toBeNull();
  });

  it('rule 22: check lists an unpaid ride until the desk takes its cash', async () => {
    const fare = await fareDue(world);
    await fare.reportUnpaid();
    expect(await check(fare.ride.id)).toEqual(found(true, /unpaid.*120/));
    await fare.operate('payments settle');
    await fare.operate('payments settle');
    expect((await fare.read()).payments).toMatchObject([{ amount: '120.00', at_desk: true }]);
    expect(await check(fare.ride.id)).toEqual({ passes: true, listed: '' });
  });

  it('rule 22: check lists a meter once it has been silent for 30 minutes', async () => {
    const { ride } = await rideUntil(world, 'in_progress');
    await world.skip(30 * MINUTE - 1);
    expect((await check(ride.id)).listed).toBe('');
    await world.skip(1);
    expect(await check(ride.id)).toEqual(found(true, /silent/));
  });

  it('rule 22: check lists a refund, and fails on a reversal or on wrong books', async () => {
    const fare = await fareDue(world);
    const { id } = fare.ride;
    const card = await fare.choose('credit');
    await fare.takeCash('150.00');
    expect(await check(id)).toEqual(found(true, /refund owed.*30/));

    provider.unreachable.add(card);
    await answerCard(setting, card, approval());
    expect(await check(id)).toEqual(found(false, /reversal owed.*120/));
    provider.unreachable.delete(card);
    await world.skip(MINUTE);

    await world.sql('update rides set refund_due = 0 where id = $1', [id]);
    expect(await check(id)).toEqual(found(false, /books do not add up/));
    await world.sql('update rides set refunded = 30 where id = $1', [id]);
    expect(await check(id)).toEqual({ passes: true, listed: '' });
  });

  it.each([
    ['80.00', ['cash 80.00 confirmed']],
    ['0.00', []],
  ])('rule 22: the desk lowers a fare to %s, and keeps the original', async (lower, attempts) => {
    const fare = await fareDue(world);
    const settle = (args: object) => fare.operate('payments settle', args);
    await expect(settle({ fare: lower })).rejects.toThrow('go together');
    await expect(settle({ fare: '121', reason: 'Dispute' })).rejects.toThrow('only be lowered');
    await settle({ fare: lower, reason: 'Dispute' });
    expect(await fare.read()).toMatchObject({ status: 'completed', fare: { total: lower } });
    expect(await fare.attempts()).toEqual(attempts);
    expect(await fare.messages()).toHaveLength(1);
    expect(
      await world.sql('select original_fare, adjustment_reason from rides where id = $1', [
        fare.ride.id,
      ]),
    ).toEqual([{ original_fare: '120.00', adjustment_reason: 'Dispute' }]);
  });
}
