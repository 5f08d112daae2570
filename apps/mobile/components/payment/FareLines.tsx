import { formatMoney } from '@dpr/domain/money';
import type { Fare, FareLine } from '@dpr/domain/wire/fare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock, formatDistance } from '@/lib/format';
import { Divider } from '../Card';
import { Row } from './Row';

interface FareLinesProps {
  fare: Fare;
  /** What the meter read, shown beside the lines that charge for it. */
  reading?: { seconds: number; distance_m: number };
}

export function FareLines({ fare, reading }: FareLinesProps): ReactElement {
  const { t } = useTranslation();
  const details: Partial<Record<FareLine['kind'], string>> | undefined = reading && {
    distance: formatDistance(reading.distance_m, 2),
    time: formatClock(reading.seconds),
  };
  return (
    <>
      <View className="gap-2">
        {fare.lines.map(({ kind, amount }, index) => (
          <Row
            key={index}
            label={t(`payment.line.${kind}`)}
            detail={details?.[kind]}
            value={formatMoney(amount, fare.currency)}
          />
        ))}
      </View>
      <Divider />
      <Row strong label={t('payment.total')} value={formatMoney(fare.total, fare.currency)} />
    </>
  );
}
