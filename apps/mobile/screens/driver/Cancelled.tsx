import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { RefundNotice } from '@/components/payment/RefundNotices';
import { EmptyState } from '@/components/States';
import { finishRide } from '@/lib/queue/sender';
import type { RideProps } from '../passenger/RideParts';
import { QueueNotices } from './QueueNotices';

export function Cancelled({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const why = ride.cancelled_by === 'passenger' ? 'byPassenger' : 'message';
  return (
    <Page footer={<Button label={t('payment.continue')} onPress={() => finishRide(ride, null)} />}>
      <EmptyState
        icon="close-circle"
        tone="danger"
        title={t('driver.cancelled.title')}
        message={t(`driver.cancelled.${why}`, { name: ride.passenger.name })}
      />
      <RefundNotice ride={ride} />
      <QueueNotices />
    </Page>
  );
}
