import Big from 'big.js';

/** A decimal string with two places, such as "182.50". */
export type Money = string;

export const NO_MONEY: Money = '0.00';

export const toMoney = (value: Big.BigSource): Money => new Big(value).toFixed(2, Big.roundHalfUp);

export const sumMoney = (amounts: Money[]): Money =>
  toMoney(amounts.reduce((total, amount) => total.plus(amount), new Big(0)));

export const subtractMoney = (from: Money, amount: Money): Money =>
  toMoney(new Big(from).minus(amount));

export const isLess = (amount: Money, than: Money): boolean => new Big(amount).lt(than);

export const isZero = (amount: Money): boolean => new Big(amount).eq(0);

export const lesserOf = (a: Money, b: Money): Money => (isLess(a, b) ? a : b);

/** "UYU 1,182.50". The code is spelled out because "$" is a dozen currencies. */
export const formatMoney = (amount: Money, currency: string): string =>
  `${currency} ${amount.replace(/\B(?=(\d{3})+\.)/g, ',')}`;
