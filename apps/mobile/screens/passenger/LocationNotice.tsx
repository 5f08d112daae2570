import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useLocation } from '@/stores/location';

export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useLocation((location) => location.status);
  if (status !== 'denied' && status !== 'unavailable') return null;
  return (
    <Notice
      icon="navigate-circle"
      message={t(status === 'denied' ? 'builder.locationDenied' : 'builder.locationUnavailable')}
    />
  );
}
