import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '@/components/BackButton';
import { Page } from '@/components/Page';
import { Receipt } from '@/components/payment/Receipt';
import { useHistory } from '@/lib/history';

interface RideDetailsProps {
  rideId: string;
  onBack: () => void;
}

export function RideDetails({ rideId, onBack }: RideDetailsProps): ReactElement {
  const { t } = useTranslation();
  // The drawer keeps this screen mounted, and Back must not stay bound to it.
  const focused = useIsFocused();
  const ride = useHistory().rides?.find(({ id }) => id === rideId);
  return (
    <Page title={t('history.details')} left={focused && <BackButton onBack={onBack} />}>
      {ride && <Receipt ride={ride} />}
    </Page>
  );
}
