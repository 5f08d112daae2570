import { subtractMoney, sumMoney, type Money } from './money.js';
import { isCard, PAYMENT_METHODS, type Payment, type PaymentMethod } from './wire/payment.js';

type Attempt = Pick<Payment, 'method' | 'status' | 'amount'>;

export const pendingPayment = <T extends Attempt>(payments: readonly T[]): T | undefined =>
  payments.find((payment) => payment.status === 'pending');

export const confirmedPayments = <T extends Attempt>(payments: readonly T[]): T[] =>
  payments.filter((payment) => payment.status === 'confirmed');

export const appliedVoucher = <T extends Attempt>(payments: readonly T[]): T | undefined =>
  confirmedPayments(payments).find((payment) => payment.method === 'voucher');

export const amountPaid = (payments: readonly Attempt[]): Money =>
  sumMoney(confirmedPayments(payments).map((payment) => payment.amount));

export const amountDue = (fare: Money, payments: readonly Attempt[]): Money =>
  subtractMoney(fare, amountPaid(payments));

/** The methods that the passenger may start now on a ride that awaits payment. */
export function openMethods(ride: {
  unpaid_at: unknown;
  payments: readonly Attempt[];
}): readonly PaymentMethod[] {
  const pending = pendingPayment(ride.payments);
  if (pending && isCard(pending.method)) return [];
  const hasVoucher = appliedVoucher(ride.payments) !== undefined;
  // The driver has gone, so nobody is there to take cash.
  if (ride.unpaid_at !== null) {
    return hasVoucher ? ['credit', 'debit'] : ['credit', 'debit', 'voucher'];
  }
  return hasVoucher ? ['cash'] : PAYMENT_METHODS;
}
