import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatMoney,
  isLess,
  isZero,
  lesserOf,
  subtractMoney,
  sumMoney,
  toMoney,
} from '../src/money.js';
import { amounts, cents } from './cents.js';
import { SEEDED } from './drives.js';

it.each([
  ['50', '50.00'],
  ['1.005', '1.01'],
  ['1.0049', '1.00'],
  ['2.675', '2.68'],
])('rounds %s to %s', (value, money) => {
  expect(toMoney(value)).toBe(money);
});

it('adds, subtracts and compares to the cent', () => {
  fc.assert(
    fc.property(amounts(2_000_000_000), amounts(2_000_000_000), (a, b) => {
      expect(cents(sumMoney([a, b]))).toBe(cents(a) + cents(b));
      expect(cents(subtractMoney(a, b))).toBe(cents(a) - cents(b));
      expect(isLess(a, b)).toBe(cents(a) < cents(b));
      expect(lesserOf(a, b)).toBe(cents(a) < cents(b) ? a : b);
    }),
    SEEDED,
  );
});

it('writes nothing as 0.00, with no sign', () => {
  expect(sumMoney([])).toBe('0.00');
  expect(subtractMoney('7.10', '7.10')).toBe('0.00');
  expect([isZero('0.00'), isZero('0.01')]).toEqual([true, false]);
});

it.each([
  ['182.50', 'UYU 182.50'],
  ['1234567.00', 'UYU 1,234,567.00'],
  ['-100.00', 'UYU -100.00'],
])('shows %s as %s', (amount, text) => {
  expect(formatMoney(amount, 'UYU')).toBe(text);
});
