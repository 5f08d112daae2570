import Big from 'big.js';
import { isZero, subtractMoney, sumMoney, toMoney, type Money } from './money.js';
import type { Fare, FareLine, Tariff } from './wire/fare.js';

export interface Usage {
  distance_m: number;
  seconds: number;
  stops: readonly { outside_zone: boolean }[];
}

/** The fare of an estimate and of a metered trip alike. Its lines add up to its total. */
export function calculateFare(tariff: Tariff, usage: Usage): Fare {
  const distance = new Big(tariff.per_km).times(Math.round(usage.distance_m)).div(1000);
  const time = new Big(tariff.per_minute).times(Math.round(usage.seconds)).div(60);
  const stopsOutside = usage.stops.filter((stop) => stop.outside_zone).length;

  const lines: FareLine[] = [
    { kind: 'base', amount: toMoney(tariff.base_fare) },
    { kind: 'distance', amount: toMoney(distance) },
    // The total is rounded once, so this line absorbs the odd cent.
    { kind: 'time', amount: subtractMoney(toMoney(distance.plus(time)), toMoney(distance)) },
  ];
  const outOfZone = toMoney(new Big(tariff.out_of_zone_fee).times(stopsOutside));
  if (!isZero(outOfZone)) lines.push({ kind: 'out_of_zone', amount: outOfZone });

  const shortfall = new Big(tariff.minimum_fare).minus(totalOf(lines));
  if (shortfall.gt(0)) lines.push({ kind: 'minimum', amount: toMoney(shortfall) });

  return { currency: tariff.currency, total: totalOf(lines), lines };
}

/** The same fare with one more line that brings it to the total the operator set. */
export function adjustFare(fare: Fare, total: Money): Fare {
  const amount = subtractMoney(total, fare.total);
  if (isZero(amount)) return fare;
  return { ...fare, total, lines: [...fare.lines, { kind: 'adjustment', amount }] };
}

const totalOf = (lines: FareLine[]): Money => sumMoney(lines.map((line) => line.amount));
