import { MAX_SEARCH_LENGTH } from '@dpr/domain/limits';
import type { Place } from '@dpr/domain/wire/common';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { BackButton } from '@/components/BackButton';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryError } from '@/components/QueryError';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { startFromHere } from '@/lib/draft-trip';
import { usePlaces } from '@/lib/queries';
import { choosePlace, edit, ORIGIN_KEY, stopEditing, type Waypoint } from '@/stores/draft';
import { LocationNotice } from '../LocationNotice';

const TYPING_PAUSE_MS = 200;

export function PlaceSearch({
  waypoint,
  name,
}: {
  waypoint: Waypoint;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [text] = useDebounce(typed, TYPING_PAUSE_MS);
  const places = usePlaces(text);
  const isOrigin = waypoint.key === ORIGIN_KEY;

  // Enter takes the best match for what was typed, so it waits for that search's answer.
  const best = submitted && text === typed ? places.data?.[0] : undefined;
  const takeBest = useEffectEvent(() => best && choosePlace(waypoint.key, best));
  useEffect(() => void takeBest(), [best]);

  return (
    <>
      <View className="gap-3 px-5 pb-2">
        <View className="flex-row items-center gap-3">
          <BackButton onBack={stopEditing} />
          <Text role="heading" variant="heading" className="flex-1">
            {name}
          </Text>
          {places.isFetching && <Spinner />}
        </View>
        <Field
          autoFocus
          icon="search"
          label={t('builder.searchLabel')}
          placeholder={t('builder.searchHint')}
          value={typed}
          maxLength={MAX_SEARCH_LENGTH}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          blurOnSubmit={false}
          onChangeText={(value) => {
            setTyped(value);
            setSubmitted(false);
          }}
          onSubmitEditing={() => setSubmitted(true)}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1 px-5 pb-4 pt-1"
      >
        {places.isError && <QueryError query={places} />}
        {places.data?.length === 0 && (
          <Notice message={t('builder.noPlaces', { text: text.trim() })} />
        )}
        {places.data?.map((place, index) => (
          <Suggestion key={index} place={place} onPress={() => choosePlace(waypoint.key, place)} />
        ))}
        {isOrigin && !typed && (
          <>
            <LocationNotice />
            <ListRow
              icon="locate"
              label={t('builder.useLocation')}
              onPress={async () => (await startFromHere()) && stopEditing()}
            />
          </>
        )}
        <ListRow
          icon="map-outline"
          label={t('builder.chooseOnMap')}
          onPress={() => edit(waypoint.key, 'pin')}
        />
      </ScrollView>
    </>
  );
}

function Suggestion({ place, onPress }: { place: Place; onPress: () => void }): ReactElement {
  const [name = '', ...address] = place.label.split(', ');
  return (
    <ListRow
      testID="suggestion"
      icon="location-outline"
      label={name}
      detail={address.join(', ')}
      onPress={onPress}
    />
  );
}
