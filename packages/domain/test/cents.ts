import fc from 'fast-check';

// Whole cents in BigInt, so that the money rules are checked without big.js.
export const cents = (money: string) => BigInt(money.replace('.', ''));

export const amounts = (maxCents: number) =>
  fc.nat(maxCents).map((n) => `${Math.floor(n / 100)}.${String(n % 100).padStart(2, '0')}`);
