import type { Ride } from '@dpr/domain/wire/ride';
import { expect, it } from 'vitest';
import { acceptOffer, goOnline, requestRide, rideUntil, sendMeter } from '../../support/rides.js';
import { answerCard, fareDue, MINUTE, type Setting } from '../fares.js';
import { approval } from '../scripted-checkout.js';

export function cashRules(setting: Setting) {
  const { world, provider } = setting;

  it('rule 9: cash waits for the driver, and until then the method can change', async () => {
    const fare = await fareDue(world);
    await fare.choose('cash');
    expect(await fare.attempts()).toEqual(['cash 120.00 pending']);
    expect(await fare.passenger.outcome('POST', `${fare.path}/cash-confirm`, {})).toMatch(/^403/);
    await answerCard(setting, await fare.choose('debit'), approval());
    expect(await fare.attempts()).toEqual([
      'cash 120.00 failed replaced',
      'debit 120.00 confirmed',
    ]);
  });

  it('rule 10: a tap sent late counts after the meter log, and only once', async () => {
    const { driver, ride, path } = await rideUntil(world, 'in_progress');
    const tap = () => driver.outcome('POST', `${path}/cash-confirm`, { amount: '120.00' });
    const endedAt = world.clock.now() + 10 * MINUTE;
    await world.skip(25 * MINUTE);
    expect(await tap()).toBe('409 wrong_state');

    await sendMeter(driver, ride.id, world.clock.now(), [{ seq: 2, type: 'end', at: endedAt }]);
    expect(await Promise.all([tap(), tap(), tap()])).toEqual(['200', '200', '200']);
    expect(await driver.get(path)).toMatchObject({
      status: 'completed',
      cash_received: '120.00',
      refund_due: '0.00',
      payments: [{ method: 'cash', amount: '120.00', status: 'confirmed' }],
    });
  });

  it('rule 11: cash cancels a pending card, and only too little is refused', async () => {
    const fare = await fareDue(world);
    const card = await fare.choose('credit');
    await expect(fare.takeCash('119.99')).rejects.toThrow('amount_too_low');
    expect(await fare.attempts()).toEqual(['credit 120.00 pending']);
    await fare.takeCash();
    await world.server.sweep();
    expect(await fare.attempts()).toEqual([
      'credit 120.00 failed replaced',
      'cash 120.00 confirmed',
    ]);
    expect(provider.cancelled).toContain(card);
  });

  it('rule 11: cash after a card is owed back, to both sides, until handed back', async () => {
    const fare = await fareDue(world);
    const owed = () =>
      Promise.all([fare.passenger, fare.driver].map((side) => side.get<Ride[]>('/me/refunds')));
    await answerCard(setting, await fare.choose('credit'), approval());
    const ride = await fare.takeCash();
    expect(ride.refund_due).toBe('120.00');
    expect(await owed()).toEqual([[ride], [ride]]);
    expect(await fare.messages('payment.refund_due')).toHaveLength(1);

    await fare.driver.post(`${fare.path}/refunded`);
    expect(await fare.takeCash()).toMatchObject({ refund_due: '0.00', refunded: '120.00' });
    expect(await owed()).toEqual([[], []]);
  });

  it('rule 11: the operator can hand back what a voucher had already covered', async () => {
    const fare = await fareDue(world);
    await fare.redeem('50');
    expect(await fare.takeCash()).toMatchObject({ status: 'completed', refund_due: '50.00' });
    await fare.operate('payments refund');
    expect(await fare.read()).toMatchObject({ refund_due: '0.00', refunded: '50.00' });
  });

  it('rule 12: a web ride is a cash ride from the moment it ends', async () => {
    const driver = await world.driver();
    await goOnline(driver);
    const { id } = await requestRide(await world.passenger(), { channel: 'web' });
    await acceptOffer(driver);
    await driver.post(`/rides/${id}/arrived`);
    const at = world.clock.now();
    const { ride } = await sendMeter(driver, id, at, [
      { seq: 1, type: 'play', at },
      { seq: 2, type: 'end', at },
    ]);
    expect(ride.payments).toMatchObject([{ method: 'cash', status: 'pending', amount: '100.00' }]);
  });

  it('rule 12: the driver can take cash when no method was chosen', async () => {
    const fare = await fareDue(world);
    expect(await fare.attempts()).toEqual([]);
    await fare.driver.post(`${fare.path}/cash-confirm`);
    expect(await fare.attempts()).toEqual(['cash 120.00 confirmed']);
  });
}
