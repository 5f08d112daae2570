import { OFFER_LIFETIME_MS } from '@dpr/domain/limits';
import { formatMoney } from '@dpr/domain/money';
import type { Offer } from '@dpr/domain/wire/driver';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { GuardedButton } from '@/components/Button';
import { Figures } from '@/components/Figures';
import { MapScreen } from '@/components/MapScreen';
import { Notice } from '@/components/Notice';
import { Card } from '@/components/Card';
import { RideMap } from '@/components/map/RideMap';
import { tripPins } from '@/components/map/trip-pins';
import { StopList } from '@/components/StopList';
import { Text } from '@/components/Text';
import { rejectOffer } from '@/lib/driver/offers';
import { errorMessage } from '@/lib/errors';
import { formatDistance, formatEta } from '@/lib/format';
import { useClock } from '@/lib/use-clock';
import { useIsOnline } from '@/stores/connection';
import { useDuty } from '@/stores/duty';
import { closeOffer, useOffer } from '@/stores/offer';
import { colors } from '@/theme/colors';

/** Held above the sheet, because Home says why an Accept lost after the sheet has gone. */
export type Accepting = UseMutationResult<void, Error, Offer>;

interface OfferSheetProps {
  offer: Offer;
  accept: Accepting;
  /** The sheet is covering Collect, whose news must not be missed. */
  lastRidePaid: boolean;
}

const TICK_MS = 100;

export function OfferSheet({ offer, accept, lastRidePaid }: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useIsOnline();
  const car = useDuty((duty) => duty.fix);
  const title = t('driver.offer.title');
  const { reset } = accept;
  useEffect(() => {
    reset();
    Vibration.vibrate();
    AccessibilityInfo.announceForAccessibility(title);
  }, [reset, title]);

  const route = [offer.origin, ...offer.stops];
  return (
    <MapScreen
      left={null}
      map={
        <RideMap
          frame={car ? [car, ...route] : route}
          route={route}
          pins={tripPins(offer)}
          car={car}
        />
      }
      footer={
        <View className="flex-row gap-3">
          <GuardedButton
            variant="outline"
            className="flex-1"
            label={t('driver.offer.reject')}
            disabled={accept.isPending}
            onPress={() => rejectOffer(offer)}
          />
          <GuardedButton
            className="flex-[1.5]"
            label={t('driver.offer.accept')}
            disabled={!online}
            busy={accept.isPending}
            onPress={() => accept.mutate(offer)}
          />
        </View>
      }
    >
      {lastRidePaid && <Notice tone="success" message={t('driver.offer.lastPaid')} />}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="strong" tone="muted">
            {title}
          </Text>
          <Text variant="display" tone="primary" tabular>
            {formatMoney(offer.est_fare, offer.currency)}
          </Text>
        </View>
        <Countdown offerId={offer.id} />
      </View>
      {accept.isError && <Notice tone="danger" message={errorMessage(accept.error)} />}
      <Figures
        items={[
          { label: t('driver.offer.pickup'), value: formatDistance(offer.pickup_distance_m) },
          { label: t('driver.offer.trip'), value: formatDistance(offer.est_distance_m) },
          { label: t('driver.offer.time'), value: formatEta(offer.est_duration_s) },
        ]}
      />
      <Card>
        <StopList origin={offer.origin} stops={offer.stops} />
      </Card>
    </MapScreen>
  );
}

function Countdown({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation();
  const expiresAt = useOffer((held) => held.expiresAt);
  const left = Math.max(0, expiresAt - useClock(TICK_MS));
  useEffect(() => {
    if (left === 0) closeOffer(offerId);
  }, [left, offerId]);

  const seconds = Math.ceil(left / 1000);
  return (
    <View accessible role="timer" aria-label={t('driver.offer.secondsLeft', { seconds })}>
      <CircularProgress
        size={68}
        width={6}
        rotation={0}
        lineCap="round"
        fill={(left / OFFER_LIFETIME_MS) * 100}
        tintColor={seconds > 5 ? colors.accent : colors.danger}
        backgroundColor={colors.line}
      >
        {() => (
          <Text variant="heading" tabular allowFontScaling={false}>
            {seconds}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
