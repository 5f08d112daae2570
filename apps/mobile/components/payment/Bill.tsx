import { formatMoney, isZero } from '@dpr/domain/money';
import { amountPaid } from '@dpr/domain/payment-rules';
import type { Fare } from '@dpr/domain/wire/fare';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Text } from '../Text';
import { FareLines } from './FareLines';
import { PaymentParts } from './PaymentParts';
import { Row } from './Row';

interface BillProps {
  ride: Ride;
  fare: Fare;
  reading: { seconds: number; distance_m: number };
}

/** The fare, what has been paid of it and what is left. Passenger and driver see the same card. */
export function Bill({ ride, fare, reading }: BillProps): ReactElement {
  const { t } = useTranslation();
  const due = ride.amount_due;
  const partPaid = due !== null && !isZero(due) && !isZero(amountPaid(ride.payments));
  return (
    <Card testID="bill">
      <Text variant="caps" tone="muted" selectable>
        {t('payment.reference', { reference: ride.reference })}
      </Text>
      <FareLines fare={fare} reading={reading} />
      <PaymentParts ride={ride} />
      {partPaid && (
        <Row strong label={t('payment.leftToPay')} value={formatMoney(due, ride.currency)} />
      )}
    </Card>
  );
}
