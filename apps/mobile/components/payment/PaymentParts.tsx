import { formatMoney, isZero, type Money } from '@dpr/domain/money';
import { confirmedPayments } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reversals } from '@/lib/payment/state';
import { Divider } from '../Card';
import { Row } from './Row';

/** Each method with its part of the fare. */
export function PaymentParts({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {confirmedPayments(ride.payments).map(({ id, method, at_desk, amount }) => (
        <Row
          key={id}
          label={t(`payment.paidBy.${at_desk ? 'desk' : method}`)}
          value={formatMoney(amount, ride.currency)}
        />
      ))}
    </>
  );
}

/** All money taken beyond the fare, and where it went. Draws nothing when there was none. */
export function Surplus({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const sums = [
    { label: t('payment.receipt.refundDue'), amount: ride.refund_due },
    { label: t('payment.receipt.refunded'), amount: ride.refunded },
    ...reversals(ride).map(({ reversed_at, amount }) => ({
      label: t(reversed_at ? 'payment.reversal.done' : 'payment.reversal.owed'),
      amount,
    })),
  ].filter(
    (sum): sum is typeof sum & { amount: Money } => sum.amount !== null && !isZero(sum.amount),
  );
  if (sums.length === 0) return null;
  return (
    <>
      <Divider />
      <View className="gap-2">
        {sums.map(({ label, amount }, index) => (
          <Row key={index} label={label} value={formatMoney(amount, ride.currency)} />
        ))}
      </View>
    </>
  );
}
