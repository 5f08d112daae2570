import { MAX_REASON_LENGTH, REASON_BELOW_STARS } from '@dpr/domain/limits';
import type { Ride } from '@dpr/domain/wire/ride';
import { ratingSchema } from '@dpr/domain/wire/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { onKeys } from '@/components/on-keys';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { finishRide } from '@/lib/queue/sender';
import { useSession } from '@/stores/session';

/** Either role rates the other. The rating is queued, so it needs no signal. */
export function Rate({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const isDriver = useSession(({ profile }) => profile?.role === 'driver');
  const name = (isDriver ? ride.passenger : ride.driver)?.name ?? '';
  const vehicle = isDriver ? null : ride.vehicle;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: 0, reason: '' },
  });
  const { field: stars } = useController({ control, name: 'stars' });
  const reason = useWatch({ control, name: 'reason' }) ?? '';

  return (
    <Page
      right={
        <Button
          variant="plain"
          className="-mr-4"
          label={t('rating.skip')}
          onPress={() => finishRide(ride, null)}
        />
      }
      footer={
        <Button
          label={t('rating.submit')}
          disabled={stars.value === 0}
          onPress={handleSubmit((rating) => finishRide(ride, rating))}
        />
      }
    >
      <Text role="heading" variant="title" className="text-center">
        {t(isDriver ? 'rating.passengerTitle' : 'rating.driverTitle')}
      </Text>
      <View className="items-center gap-1 py-2 short:py-0">
        <View className="short:hidden">
          <Avatar name={name} size={80} />
        </View>
        <Text variant="action" className="mt-2 max-w-full text-center">
          {name}
        </Text>
        {vehicle && (
          <Text variant="small" tone="muted" className="text-center">
            {`${vehicle.make} ${vehicle.model} · ${vehicle.plate}`}
          </Text>
        )}
      </View>
      <Stars value={stars.value} onChange={stars.onChange} />
      {stars.value > 0 && stars.value < REASON_BELOW_STARS && (
        <FormField
          multiline
          control={control}
          name="reason"
          label={t('rating.reason')}
          placeholder={t('rating.reasonPlaceholder')}
          maxLength={MAX_REASON_LENGTH}
          hint={t('rating.reasonLength', { length: reason.length, limit: MAX_REASON_LENGTH })}
        />
      )}
    </Page>
  );
}

function Stars({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2">
      <View role="radiogroup" aria-label={t('rating.group')} className="flex-row">
        {[1, 2, 3, 4, 5].map((count) => (
          <Pressable
            key={count}
            role="radio"
            aria-label={t('rating.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            className="p-1.5 active:opacity-60"
            {...onKeys({ ' ': () => onChange(count) })}
          >
            <Icon
              name={count <= value ? 'star' : 'star-outline'}
              size={40}
              color={count <= value ? 'star' : 'idle'}
            />
          </Pressable>
        ))}
      </View>
      <Text variant="action" tone={value > 0 ? 'primary' : 'muted'}>
        {t('rating.words', { returnObjects: true })[value]}
      </Text>
    </View>
  );
}
