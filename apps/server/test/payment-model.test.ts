import { rides } from '@dpr/db';
import type { Ride } from '@dpr/domain/wire/ride';
import { rideRecord } from '@dpr/server/rides/ride-record';
import { toRide } from '@dpr/server/rides/ride-view';
import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { checkAlways, checkAtRest } from './payment-model/invariants.js';
import { RideModel } from './payment-model/ride-model.js';
import { Rig } from './payment-model/rig.js';
import { newVoucher, seed } from './payment-model/seed.js';
import { anySequence, anyWeather } from './payment-model/steps.js';
import { createStorage, ENGINES } from './support/engines.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 50);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
/** Sequences are played side by side, so they share a voucher, the clock and the restarts. */
const SEQUENCES_PER_SEED = 50;

type Check = (model: RideModel, ride: Ride, messages: string[]) => void;

async function inspect(rig: Rig, models: RideModel[], check: Check) {
  await rig.finishBackgroundWork();
  const ids = models.map(({ trip }) => trip.id);
  const { records, messages } = await rig.server.database.use(async (db) => ({
    records: await db.select(rideRecord).from(rides).where(inArray(rides.id, ids)),
    messages: await db.$client.query(
      'select profile_id, type from messages where profile_id = any($1) and read_at is null',
      [models.map(({ trip }) => trip.passenger)],
    ),
  }));
  for (const model of models) {
    const record = records.find(({ ride }) => ride.id === model.trip.id)!.ride;
    const ride = toRide(record, new Date(rig.clock.now()));
    const own = messages.rows.filter(({ profile_id }) => profile_id === ride.passenger_id);
    try {
      check(
        model,
        ride,
        own.map(({ type }) => type),
      );
    } catch (cause) {
      throw new Error(JSON.stringify({ ...model.sequence, ride }), { cause });
    }
    model.lastSeen = ride;
  }
  expect(rig.unexpectedFailures).toEqual([]);
}

async function comeToRest(rig: Rig, models: RideModel[]) {
  for (const model of models) {
    for (const charge of model.charges) {
      charge.unreachable = false;
      // An attempt that is still open is approved, and nobody is told.
      if (charge.arrived && !charge.result) charge.decide('approved');
      if (charge.eventOwed) await model.sendEvent(charge, 0);
    }
  }
  for (let sweeps = 0; sweeps < 5; sweeps++) {
    rig.clock.advance(30 * 60_000);
    await rig.server.sweep();
  }
  await inspect(rig, models, (model, ride, messages) => {
    checkAlways(model, ride, messages);
    checkAtRest(model, ride, messages, rig.pushed);
  });
}

async function playSeed(rig: Rig, seedNumber: number, count: number) {
  const shared = newVoucher(20_000);
  const [weather] = fc.sample(fc.noBias(anyWeather), { seed: seedNumber, numRuns: 1 });
  const models = fc
    .sample(fc.noBias(anySequence), { seed: seedNumber, numRuns: count })
    .map((sequence) => new RideModel(rig, sequence, shared));
  await seed(
    rig.server.database,
    models.map(({ trip }) => trip),
    [shared, ...models.flatMap(({ vouchers }) => [vouchers.part, vouchers.whole])],
  );
  await Promise.all(models.map((model) => model.endTrip()));

  for (const [turn, { skipMs, sweep, restart }] of weather!.entries()) {
    rig.clock.advance(skipMs);
    rig.losesPushes = restart;
    await Promise.all([
      ...models.flatMap((model) => model.sequence.turns[turn]!.map((step) => model.play(step))),
      sweep && rig.server.sweep(),
    ]);
    await inspect(rig, models, checkAlways);
    if (restart) await rig.restart();
  }
  rig.losesPushes = false;
  await comeToRest(rig, models);

  const unpaid = models.filter(({ lastSeen }) => lastSeen!.status !== 'completed');
  await Promise.all(unpaid.map((model) => model.settleAtDesk()));
  await comeToRest(rig, models);
  for (const { lastSeen, cashWithDriver } of models) {
    expect(lastSeen!.status).toBe('completed');
    rig.count('sequences');
    if (cashWithDriver && lastSeen!.refund_due !== '0.00') rig.count('refund owed');
    for (const { status, method, failure_reason, reversed_at } of lastSeen!.payments) {
      rig.count(`${status}: ${failure_reason ?? method}`);
      if (reversed_at) rig.count('reversed');
    }
  }
  const spenders = models.filter(({ vouchersSpent }) => vouchersSpent.has(shared.code));
  expect(spenders.length).toBeLessThanOrEqual(1);
  expect(rig.provider.startedTwice).toEqual([]);
  rig.provider.charges.clear();
}

it.each(ENGINES)(
  `confirms a payment if and only if the fare is paid, over ${RUNS} random sequences (%s)`,
  { timeout: 300_000 + RUNS * 1000 },
  async (engine) => {
    const storage = await createStorage(engine);
    const rig = new Rig(storage);
    onTestFinished(async () => {
      await rig.server?.close();
      await storage.remove();
    });
    await rig.start();

    for (let done = 0; done < RUNS; done += SEQUENCES_PER_SEED) {
      const seedNumber = FIRST_SEED + done / SEQUENCES_PER_SEED;
      await playSeed(rig, seedNumber, Math.min(SEQUENCES_PER_SEED, RUNS - done)).catch((cause) => {
        throw new Error(`Failed with MODEL_SEED=${seedNumber}`, { cause });
      });
      if (done > 0 && done % 500 === 0) console.info(`${engine}: over ${done} sequences`);
    }

    // It rejects when the books do not add up or a reversal is owed.
    expect(await rig.server.operate('payments check', {})).not.toContain('unpaid');
    console.info(engine, rig.tally);
    for (const reached of ['reversed', 'refund owed', 'confirmed: credit', 'confirmed: voucher'])
      expect(rig.tally[reached], reached).toBeGreaterThan(0);
  },
);
