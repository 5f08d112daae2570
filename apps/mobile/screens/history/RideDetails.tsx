import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { Receipt } from '@/components/payment/Receipt';
import { useHistory } from '@/lib/history';

interface RideDetailsProps {
  rideId: string;
  onBack: () => void;
}

export function RideDetails({ rideId, onBack }: RideDetailsProps): ReactElement {
  const { t } = useTranslation();
  const ride = useHistory().rides?.find(({ id }) => id === rideId);
  return (
    <Page
      title={t('history.details')}
      left={<IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
    >
      {ride && <Receipt ride={ride} />}
    </Page>
  );
}
