import { formatMoney } from '@dpr/domain/money';
import { amountPaid } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock, formatTimestamp, formatDistance } from '@/lib/format';
import { Card, Divider } from '../Card';
import { StopList } from '../StopList';
import { Text } from '../Text';
import { FareLines } from './FareLines';
import { PaymentParts, Surplus } from './PaymentParts';
import { Row } from './Row';

/** The record of a paid ride, under "Payment confirmed" and in History. */
export function Receipt({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const paid = formatMoney(amountPaid(ride.payments), ride.currency);
  return (
    <View testID="receipt" className="gap-3">
      <Section title={t('payment.receipt.title')}>
        <View className="gap-2">
          <Row strong label={t('payment.receipt.paid')} value={paid} />
          <PaymentParts ride={ride} />
        </View>
        <Surplus ride={ride} />
        <Divider />
        <View className="gap-2">
          {ride.completed_at && (
            <Row label={t('payment.receipt.time')} value={formatTimestamp(ride.completed_at)} />
          )}
          <Row label={t('payment.receipt.reference')} value={ride.reference} />
        </View>
      </Section>
      <Section title={t('payment.receipt.trip')}>
        <StopList origin={ride.origin} stops={ride.stops} />
        <Divider />
        <View className="gap-2">
          {ride.driver && <Row label={t('payment.receipt.driver')} value={ride.driver.name} />}
          {ride.vehicle && <Row label={t('payment.receipt.plate')} value={ride.vehicle.plate} />}
          <Row label={t('payment.receipt.meteredTime')} value={formatClock(ride.metered_seconds)} />
          <Row
            label={t('payment.receipt.meteredDistance')}
            value={formatDistance(ride.metered_distance_m, 2)}
          />
        </View>
      </Section>
      {ride.fare && (
        <Section title={t('payment.receipt.fare')}>
          <FareLines fare={ride.fare} />
        </Section>
      )}
    </View>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="caps" tone="muted">
        {title}
      </Text>
      {children}
    </Card>
  );
}
