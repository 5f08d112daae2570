import { deepEqual, equal, ok } from 'node:assert/strict';
import { isCard } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import type { RideModel } from './ride-model.js';
import { centsOf, sum } from './seed.js';

const confirmedOf = (ride: Ride) => ride.payments.filter(({ status }) => status === 'confirmed');
const paidOn = (ride: Ride) => sum(confirmedOf(ride).map(({ amount }) => centsOf(amount)));
const copies = (messages: string[], type: string) => messages.filter((it) => it === type).length;

/** Holds after every turn. `messages` are the types of those stored for the passenger. */
export function checkAlways(model: RideModel, ride: Ride, messages: string[]) {
  const paid = paidOn(ride);
  const isPaid = paid === model.fare;
  equal(centsOf(ride.final_fare), model.fare, 'the fare is the metered or the lowered one');
  ok(paid <= model.fare, 'no more than the fare is confirmed');
  equal(ride.status, isPaid ? 'completed' : 'awaiting_payment', 'completed means fully paid');
  equal(copies(messages, 'payment.confirmed'), Number(isPaid), 'confirmed if and only if paid');
  const pending = ride.payments.filter(({ status }) => status === 'pending');
  ok(pending.length <= Number(!isPaid), 'one pending payment at most, and none once paid');
  ok(model.vouchersSpent.size <= 1, 'a ride takes one voucher');

  const byCard = confirmedOf(ride)
    .filter(({ method }) => isCard(method))
    .map((payment) => {
      const charge = model.charges.find(({ id }) => id === payment.id)!;
      ok(charge.result?.status === 'approved', 'a confirmed card was approved');
      equal(charge.result.currency, ride.currency, 'a confirmed card is in the right currency');
      return charge.held;
    });
  const owed = centsOf(ride.refund_due);
  equal(sum(byCard) + model.cashAndVouchers - owed, paid, 'what is confirmed was really taken');
  equal(copies(messages, 'payment.refund_due'), Number(owed + model.handedBack > 0), 'refund told');

  const reversed = ride.payments.filter(({ reversed_at }) => reversed_at);
  equal(copies(messages, 'payment.reversed'), reversed.length, 'each reversal is told once');
  for (const { id } of reversed)
    ok(model.charges.find((charge) => charge.id === id)?.reversed, 'a reversal shown was made');

  for (const [index, before] of model.lastSeen?.payments.entries() ?? []) {
    const after = ride.payments[index];
    equal(after?.id, before.id, 'every attempt stays on record');
    if (before.status === 'confirmed') deepEqual(after, before, 'confirmed is final');
    if (before.status === 'failed') equal(after.status, 'failed', 'failed never pays the fare');
  }
}

/** Holds once the provider can be reached again and the server has had time to ask it. */
export function checkAtRest(model: RideModel, ride: Ride, messages: string[], pushed: Set<string>) {
  const taken = sum(model.charges.map(({ held }) => held)) + model.cashAndVouchers;
  const kept = taken - centsOf(ride.refund_due);
  equal(kept, paidOn(ride), 'money taken beyond the fare is reversed, refunded or shown as owed');
  equal(kept === model.fare, ride.status === 'completed', 'the money kept is the fare');
  for (const { method, status, reversal_owed } of ride.payments)
    ok(!reversal_owed && !(isCard(method) && status === 'pending'), 'no card is left open');
  for (const type of ['payment.confirmed', 'payment.reversed', 'payment.refund_due'])
    equal(pushed.has(`${ride.passenger_id} ${type}`), messages.includes(type), `${type} is sent`);
}
