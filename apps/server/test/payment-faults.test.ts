import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { openDatabase } from '@dpr/db';
import type { Message } from '@dpr/domain/wire/message';
import type { Ride } from '@dpr/domain/wire/ride';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import {
  centsOf,
  money,
  newTrip,
  newVoucher,
  seed,
  sum,
  wholeMeterLog,
} from './payment-model/seed.js';
import { createStorage, ENGINES } from './support/engines.js';
import { ServerProcess } from './support/server-process.js';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 3);
const FARE = 18_250;
const PART = 5000;

/** Each way of paying, with the confirmed payments and the refund that it must end on. */
const OUTCOMES = {
  cash: { paid: [['cash', FARE]], refund: 0 },
  card: { paid: [['credit', FARE]], refund: 0 },
  voucher: { paid: [['voucher', FARE]], refund: 0 },
  'part voucher': {
    paid: [
      ['voucher', PART],
      ['cash', FARE - PART],
    ],
    refund: 0,
  },
  'declined card': { paid: [['cash', FARE]], refund: 0 },
  'late approval': { paid: [['cash', FARE]], refund: 0 },
  'cash after a voucher': { paid: [['voucher', FARE]], refund: FARE },
  'unpaid, then a card': { paid: [['credit', FARE]], refund: 0 },
};
type Way = keyof typeof OUTCOMES;

const plan = (way: Way) => ({
  ...newTrip(FARE),
  way,
  voucher: newVoucher(way === 'part voucher' ? PART : FARE),
});
type Plan = ReturnType<typeof plan>;

/** Phones that send each command until it is acknowledged, and remember what they were told. */
class Phones extends EventEmitter {
  readonly acknowledged = new Map<Plan, Ride>();
  cutOff = 0;
  serverIsUp = false;

  constructor(private readonly server: ServerProcess) {
    super();
    this.setMaxListeners(0);
  }

  async call(token: string, path: string, body?: object) {
    const response = await fetch(this.server.url + path, {
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });
    const answer = await response.json();
    expect(response.status, `${path}: ${JSON.stringify(answer)}`).toBe(200);
    return answer;
  }

  async send(trip: Plan, role: 'passenger' | 'driver', route: string, body?: object) {
    for (;;) {
      if (!this.serverIsUp) await once(this, 'up');
      try {
        if (body) this.emit('command');
        const answer = await this.call(trip[role], `/rides/${trip.id}${route}`, body);
        const ride: Ride = answer.ride ?? answer;
        this.acknowledged.set(trip, ride);
        return ride;
      } catch (error) {
        // fetch reports a lost connection as a TypeError.
        if (!(error instanceof TypeError) || this.serverIsUp) throw error;
        if (body) this.cutOff++;
      }
    }
  }

  async pay(trip: Plan) {
    const { way } = trip;
    const choose = (method: string, test_card?: string) =>
      this.send(trip, 'passenger', '/payments', { id: randomUUID(), method, test_card });
    const takeCash = (cents: number) =>
      this.send(trip, 'driver', '/cash-confirm', { amount: money(cents) });
    const payByCard = async (testCard: string) => {
      let ride = await choose('credit', testCard);
      while (ride.payments.at(-1)!.status === 'pending') {
        await delay(200);
        ride = await this.send(trip, 'passenger', '');
        // The server died before the provider heard of this attempt, so the passenger gives it up.
        const { id, checking } = ride.payments.at(-1)!;
        if (checking) ride = await this.send(trip, 'passenger', `/payments/${id}/cancel`, {});
      }
      return ride;
    };

    await this.send(trip, 'driver', '/meter', wholeMeterLog(Date.now()));
    if (way === 'unpaid, then a card') await this.send(trip, 'driver', '/unpaid', {});
    if (way === 'card' || way === 'unpaid, then a card') {
      while ((await payByCard('approved')).status !== 'completed');
      return;
    }
    if (way.includes('voucher')) {
      await this.send(trip, 'passenger', '/voucher', { code: trip.voucher.code });
    } else if (way === 'declined card') await payByCard('declined');
    else await choose(way === 'cash' ? 'cash' : 'credit', 'slow');
    if (way !== 'voucher') await takeCash(way === 'part voucher' ? FARE - PART : FARE);
  }

  /** Runs before any retry, which could otherwise cover up a loss. */
  async expectNothingLost() {
    for (const [trip, told] of this.acknowledged) {
      const stored: Ride = await this.call(trip.passenger, `/rides/${trip.id}`);
      expect(stored.version).toBeGreaterThanOrEqual(told.version);
      expect(stored.payments.slice(0, told.payments.length)).toMatchObject(
        told.payments.map(({ id, amount, status }) =>
          status === 'pending' ? { id, amount } : { id, amount, status },
        ),
      );
      if (told.status === 'completed') expect(stored.status).toBe('completed');
    }
    this.acknowledged.clear();
  }

  async expectPaidOnceAndTold(trip: Plan) {
    const ride: Ride = await this.call(trip.passenger, `/rides/${trip.id}`);
    const messages: Message[] = await this.call(trip.passenger, '/me/messages');
    const count = (type: string) => messages.filter((message) => message.type === type).length;
    const paid = ride.payments
      .filter(({ status }) => status === 'confirmed')
      .map(({ method, amount }) => [method, centsOf(amount)] as const);
    // A slow card can win while its driver waits for the server. The cash is then owed back.
    const cardWon = trip.way === 'late approval' && paid[0]?.[0] === 'credit';

    expect({ way: trip.way, status: ride.status, paid, refund: centsOf(ride.refund_due) }).toEqual({
      way: trip.way,
      status: 'completed',
      ...(cardWon ? { paid: [['credit', FARE]], refund: FARE } : OUTCOMES[trip.way]),
    });
    expect(sum(paid.map(([, cents]) => cents))).toBe(centsOf(ride.final_fare));
    expect(count('payment.confirmed')).toBe(1);
    expect(count('payment.reversed')).toBe(ride.payments.filter((p) => p.reversed_at).length);
    if (centsOf(ride.refund_due) > 0)
      await this.call(trip.driver, `/rides/${trip.id}/refunded`, {});
  }
}

/** Charges that are neither a fare nor reversed, attempts still open, and messages never sent. */
const LOOSE_ENDS = `select 'loose ends: ' || (
  (select count(*) from local_checkouts left join payments on id = attempt_id
    where (test_card <> 'declined' and not cancelled and not reversed)
      is distinct from (status = 'confirmed') or reversed <> (reversed_at is not null))
  + (select count(*) from payments where status = 'pending' or reversal_owed)
  + (select count(*) from messages where sent_at is null)) as result`;

// Most kills land just after a command is sent. The rest land while cards are being decided.
const killMoment = fc.record({
  commands: fc.integer({ min: 1, max: 18 }),
  thenMs: fc.oneof({ arbitrary: fc.nat(20), weight: 2 }, { arbitrary: fc.nat(1500), weight: 1 }),
});

it.each(ENGINES)(
  `loses and doubles no payment through ${ROUNDS} kills of the server (%s)`,
  { timeout: 300_000 + ROUNDS * 30_000 },
  async (engine) => {
    const rounds = fc
      .sample(fc.noBias(killMoment), { seed: 1, numRuns: ROUNDS })
      .map((moment) => ({ ...moment, trips: (Object.keys(OUTCOMES) as Way[]).map(plan) }));
    const trips = rounds.flatMap((round) => round.trips);
    const server = new ServerProcess(engine);
    onTestFinished(() => server.close());
    server.storage = await createStorage(engine);
    const database = await openDatabase(server.storage.location);
    await seed(
      database,
      trips,
      trips.map(({ voucher }) => voucher),
    ).finally(() => database.close());

    const phones = new Phones(server);
    const paying: Promise<unknown>[] = [];
    const restart = async () => {
      await server.start();
      await phones.expectNothingLost();
      phones.serverIsUp = true;
      phones.emit('up');
    };
    for (const [index, round] of rounds.entries()) {
      await restart();
      let sent = 0;
      const due = new Promise<void>((resolve) =>
        phones.on('command', () => ++sent === round.commands && resolve()),
      );
      const payments = Promise.all(round.trips.map((trip) => phones.pay(trip)));
      paying.push(payments);
      await Promise.race([due, payments]);
      phones.removeAllListeners('command');
      await delay(round.thenMs);
      phones.serverIsUp = false;
      await server.kill();
      if (index % 10 === 9) console.info(`${engine}: ${index + 1} kills`);
    }
    await restart();
    await Promise.all(paying);

    await expect
      .poll(() => server.sql(LOOSE_ENDS), { timeout: 90_000, interval: 500 })
      .toMatch(/loose ends: 0\b/);
    for (const trip of trips) await phones.expectPaidOnceAndTold(trip);
    expect(await server.dpr('payments', 'check')).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('nothing is owed'),
    });
    console.info(`${engine}: ${trips.length} rides paid, ${phones.cutOff} commands cut off`);
  },
);
