import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { adjustFare, calculateFare } from '../src/fare.js';
import type { Fare } from '../src/wire/fare.js';
import { amounts, cents } from './cents.js';
import { SEEDED } from './drives.js';

const TARIFF = {
  currency: 'UYU',
  base_fare: '60.00',
  per_km: '35.00',
  per_minute: '6.00',
  out_of_zone_fee: '50.00',
  minimum_fare: '120.00',
};
const INSIDE = [{ outside_zone: false }];

const tariffs = fc.record({
  currency: fc.constant('UYU'),
  base_fare: amounts(50_000),
  per_km: amounts(20_000),
  per_minute: amounts(5000),
  out_of_zone_fee: amounts(20_000),
  minimum_fare: amounts(500_000),
});
const usages = fc.record({
  distance_m: fc.nat(100_000),
  seconds: fc.nat(10_000),
  stops: fc.array(fc.record({ outside_zone: fc.boolean() }), { minLength: 1, maxLength: 10 }),
});

const centsInLines = (fare: Fare) =>
  fare.lines.reduce((total, line) => total + cents(line.amount), 0n);

describe('calculateFare', () => {
  it('equals the formula, rounded once and half up', () => {
    fc.assert(
      fc.property(tariffs, usages, (tariff, usage) => {
        const outside = BigInt(usage.stops.filter((stop) => stop.outside_zone).length);
        // In 3000ths of a cent, which both metres and seconds divide into exactly.
        const exact =
          3000n * (cents(tariff.base_fare) + cents(tariff.out_of_zone_fee) * outside) +
          3n * cents(tariff.per_km) * BigInt(usage.distance_m) +
          50n * cents(tariff.per_minute) * BigInt(usage.seconds);
        const rounded = (exact + 1500n) / 3000n;
        const minimum = cents(tariff.minimum_fare);
        expect(cents(calculateFare(tariff, usage).total)).toBe(
          rounded > minimum ? rounded : minimum,
        );
      }),
      { ...SEEDED, numRuns: 2000 },
    );
  });

  it('has lines that add up to the total and are never negative', () => {
    fc.assert(
      fc.property(tariffs, usages, (tariff, usage) => {
        const fare = calculateFare(tariff, usage);
        expect(centsInLines(fare)).toBe(cents(fare.total));
        for (const line of fare.lines) expect(line.amount).toMatch(/^\d+\.\d\d$/);
      }),
      SEEDED,
    );
  });

  it('rounds two half cents to one cent, not two', () => {
    const tariff = { ...TARIFF, per_km: '5.00', per_minute: '0.30', minimum_fare: '0.00' };
    expect(calculateFare(tariff, { distance_m: 1, seconds: 1, stops: INSIDE }).total).toBe('60.01');
  });

  it('charges whole metres and seconds', () => {
    const usage = { distance_m: 2999.5, seconds: 600.4, stops: INSIDE };
    expect(calculateFare(TARIFF, usage).total).toBe('225.00');
  });

  it('shows the out-of-zone fee and the top-up only where they apply', () => {
    const lines = (distance_m: number, outside_zone: boolean) =>
      calculateFare(TARIFF, { distance_m, seconds: 0, stops: [{ outside_zone }] }).lines.slice(3);
    expect(lines(3000, false)).toEqual([]);
    expect(lines(3000, true)).toEqual([{ kind: 'out_of_zone', amount: '50.00' }]);
    expect(lines(1000, false)).toEqual([{ kind: 'minimum', amount: '25.00' }]);
  });
});

describe('adjustFare', () => {
  it('reaches the new total with lines that still add up', () => {
    fc.assert(
      fc.property(tariffs, usages, amounts(1_000_000), (tariff, usage, total) => {
        const fare = adjustFare(calculateFare(tariff, usage), total);
        expect(fare.total).toBe(total);
        expect(centsInLines(fare)).toBe(cents(total));
      }),
      SEEDED,
    );
  });

  it('adds no line when the total stays', () => {
    const fare = calculateFare(TARIFF, { distance_m: 3000, seconds: 600, stops: INSIDE });
    expect(adjustFare(fare, '225.00')).toEqual(fare);
  });
});
