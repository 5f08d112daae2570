import { formatMoney } from '@dpr/domain/money';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { reversals } from '@/lib/payment/state';

export function ReversalNotices({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reversals(ride).map(({ id, amount, reversed_at }) => {
        const step = reversed_at ? 'done' : 'owed';
        return (
          <Notice
            key={id}
            icon="arrow-undo"
            title={t(`payment.reversal.${step}`)}
            message={t(`payment.reversal.${step}Message`, {
              amount: formatMoney(amount, ride.currency),
            })}
          />
        );
      })}
    </>
  );
}
