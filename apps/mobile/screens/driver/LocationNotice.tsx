import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useClock } from '@/lib/use-clock';
import { useDuty } from '@/stores/duty';

const GPS_SILENT_MS = 20_000;

interface LocationNoticeProps {
  /** Fixes should be coming. */
  tracking?: boolean;
  onRide?: boolean;
}

/** What keeps the app from following the car, and how to mend it. */
export function LocationNotice({
  onRide = false,
  tracking = onRide,
}: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { access, locateFailure, fixAt } = useDuty();
  const now = useClock();
  const [shownAt] = useState(now);
  // A browser has no settings screen to open.
  const settings = 'openSettings' in Linking && (
    <Button
      variant="plain"
      className="-my-2"
      label={t('driver.location.settings')}
      onPress={() => void Linking.openSettings()}
    />
  );

  if (locateFailure === 'denied') {
    return (
      <Notice
        tone="danger"
        title={t('driver.location.denied')}
        message={t(onRide ? 'driver.location.deniedOnRide' : 'driver.location.deniedMessage')}
      >
        {settings}
      </Notice>
    );
  }
  if (tracking ? now - Math.max(fixAt, shownAt) > GPS_SILENT_MS : locateFailure) {
    return (
      <Notice
        tone="warning"
        title={t('driver.location.noPosition')}
        message={t('driver.location.noPositionMessage')}
      />
    );
  }
  return tracking && access === 'while_open' ? (
    <Notice
      tone="warning"
      title={t('driver.location.whileOpen')}
      message={t('driver.location.whileOpenMessage')}
    >
      {settings}
    </Notice>
  ) : null;
}
