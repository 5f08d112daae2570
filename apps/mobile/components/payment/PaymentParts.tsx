import { formatMoney, isZero, type Money } from '@dpr/domain/money';
import { confirmedPayments } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reversals } from '@/lib/payment/state';
import { Row } from './Row';

/** Each method with its part of the fare, then all money taken beyond it and where that went. */
export function PaymentParts({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const parts: [label: string, amount: Money | null][] = [
    ...confirmedPayments(ride.payments).map(({ method, at_desk, amount }): [string, Money] => [
      t(`payment.method.${at_desk ? 'desk' : method}`),
      amount,
    ]),
    [t('payment.receipt.refundDue'), ride.refund_due],
    [t('payment.receipt.refunded'), ride.refunded],
    ...reversals(ride).map(({ reversed_at, amount }): [string, Money] => [
      t(reversed_at ? 'payment.receipt.reversed' : 'payment.receipt.reversing'),
      amount,
    ]),
  ];
  return (
    <>
      {parts.map(([label, amount], index) =>
        amount === null || isZero(amount) ? null : (
          <Row key={index} label={label} value={formatMoney(amount, ride.currency)} />
        ),
      )}
    </>
  );
}
