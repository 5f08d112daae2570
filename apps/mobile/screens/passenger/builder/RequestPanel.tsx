import { formatMoney } from '@dpr/domain/money';
import type { Channel, Trip } from '@dpr/domain/wire/trip';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryError } from '@/components/QueryError';
import { Text } from '@/components/Text';
import { errorMessage } from '@/lib/errors';
import { useEstimate, useServiceArea } from '@/lib/queries';
import { requestRide } from '@/lib/rides';
import { useIsOnline } from '@/stores/connection';
import { useDraft } from '@/stores/draft';
import { EstimateFigures } from '../EstimateFigures';

interface RequestPanelProps {
  trip: Trip | null;
  channel: Channel;
  note?: ReactNode;
}

export function RequestPanel({ trip, channel, note }: RequestPanelProps): ReactElement {
  const { t } = useTranslation();
  const online = useIsOnline();
  const hasOrigin = useDraft(({ origin }) => origin.place !== null);
  // Without the geozone, a stop's charge is not known yet.
  const area = useServiceArea();
  const estimate = useEstimate(area.data ? trip : null);
  const request = useMutation({ mutationFn: (asked: Trip) => requestRide(asked, channel) });

  const { data } = estimate;
  const failed = !data && [estimate, area].find((query) => query.isError && !query.data);
  const zoneFee = data?.fare.lines.find(({ kind }) => kind === 'out_of_zone');
  const waiting = trip
    ? 'builder.estimating'
    : hasOrigin
      ? 'builder.needsStops'
      : 'builder.needsOrigin';

  return (
    <>
      <View aria-live="polite" className="min-h-14 justify-center gap-1 border-t border-line pt-3">
        {data ? (
          <EstimateFigures
            distance={data.distance_m}
            duration={data.duration_s}
            fare={data.fare.total}
            currency={data.fare.currency}
          />
        ) : failed ? (
          <QueryError query={failed} />
        ) : (
          <Text variant="small" tone="muted" className="text-center">
            {t(waiting)}
          </Text>
        )}
        {data && zoneFee && (
          <Text variant="small" tone="muted">
            {t('builder.zoneFee', { fee: formatMoney(zoneFee.amount, data.fare.currency) })}
          </Text>
        )}
      </View>
      {request.isError && <Notice tone="danger" message={errorMessage(request.error)} />}
      {note}
      <Button
        className="mt-1"
        label={t('builder.request')}
        disabled={!data || !online}
        busy={request.isPending}
        onPress={() => trip && request.mutate(trip)}
      />
    </>
  );
}
