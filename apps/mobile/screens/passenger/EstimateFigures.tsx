import { formatMoney, type Money } from '@dpr/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/Figures';
import { formatDistance, formatEta } from '@/lib/format';

interface EstimateFiguresProps {
  distance: number;
  duration: number;
  fare: Money;
  currency: string;
}

export function EstimateFigures({
  distance,
  duration,
  fare,
  currency,
}: EstimateFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Figures
      items={[
        {
          label: t('ride.distance'),
          value: formatDistance(distance),
          testID: 'estimated-distance',
        },
        { label: t('ride.time'), value: formatEta(duration), testID: 'estimated-time' },
        {
          label: t('ride.estimatedFare'),
          value: formatMoney(fare, currency),
          testID: 'estimated-fare',
        },
      ]}
    />
  );
}
