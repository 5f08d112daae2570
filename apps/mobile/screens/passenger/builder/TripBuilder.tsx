import type { LatLng } from '@dpr/domain/geo';
import type { Channel } from '@dpr/domain/wire/trip';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RideMap } from '@/components/map/RideMap';
import { originPin, stopPin } from '@/components/map/trip-pins';
import type { Pin } from '@/components/map/types';
import { MapScreen } from '@/components/MapScreen';
import { stopName } from '@/components/StopList';
import { movePin, startFromHere, tripOf } from '@/lib/draft-trip';
import { useServiceArea } from '@/lib/queries';
import { findWaypoint, ORIGIN_KEY, stopEditing, useDraft, type Draft } from '@/stores/draft';
import { BackButton } from '@/components/BackButton';
import { PinPanel } from './PinPanel';
import { PlaceSearch } from './PlaceSearch';
import { RequestPanel } from './RequestPanel';
import { WaypointList } from './WaypointList';

interface TripBuilderProps {
  channel: Channel;
  /** Shown beside Request. */
  note?: ReactNode;
  /** Absent where there is no Home to go back to. */
  onClose?: () => void;
}

/** One map under three sheets: the whole trip, the search for one place, and that place's pin. */
export function TripBuilder({ channel, note, onClose }: TripBuilderProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
  const area = useServiceArea();
  const zone = area.data?.geozone ?? null;

  const needsOrigin = draft.origin.place === null;
  useEffect(() => {
    if (needsOrigin) void startFromHere();
  }, [needsOrigin]);

  const pins = pinsOf(draft);
  const points = pins.map(({ point }) => point);
  const centre = area.data ? [area.data.center] : [];
  const edited = draft.editing && findWaypoint(draft, draft.editing.key);
  const name =
    !edited || edited.key === ORIGIN_KEY
      ? t('common.origin')
      : stopName(draft.stops.indexOf(edited), draft.stops.length);

  if (edited && draft.editing?.by === 'pin') {
    const start = edited.place ?? draft.origin.place;
    return (
      <MapScreen
        left={<BackButton key="pin" variant="floating" onBack={stopEditing} />}
        map={
          <RideMap
            frame={start ? [start] : centre}
            frameKey={edited.key}
            close={edited.place !== null}
            pins={pins.map((pin) => (pin.id === edited.key ? pin : { ...pin, onMove: undefined }))}
            onPress={(point) => movePin(edited.key, point)}
          />
        }
      >
        <PinPanel waypoint={edited} name={name} />
      </MapScreen>
    );
  }

  const map = (
    <RideMap
      frame={points.length > 0 ? points : centre}
      frameKey={`${edited?.key}:${points.length}`}
      pins={pins}
      route={points}
    />
  );
  if (edited) {
    return (
      <MapScreen left={null} map={map} sheet="full" scroll={false}>
        <PlaceSearch key={edited.key} waypoint={edited} name={name} />
      </MapScreen>
    );
  }
  return (
    <MapScreen
      left={onClose ? <BackButton variant="floating" onBack={onClose} /> : null}
      map={map}
      sheet="tall"
      scroll={false}
      footer={<RequestPanel trip={tripOf(draft, zone)} channel={channel} note={note} />}
    >
      <WaypointList zone={zone} />
    </MapScreen>
  );
}

function pinsOf({ origin, stops }: Draft): Pin[] {
  return [origin, ...stops].flatMap(({ key, place }, index) => {
    if (!place) return [];
    const pin = index === 0 ? originPin(place) : stopPin(place, index - 1, stops.length);
    return [{ ...pin, id: key, onMove: (point: LatLng) => movePin(key, point) }];
  });
}
