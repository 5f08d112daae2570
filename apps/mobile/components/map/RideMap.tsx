import type { LatLng } from '@dpr/domain/geo';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  type LatLng as Coordinate,
  type Region,
} from 'react-native-maps';
import { colors } from '@/theme/colors';
import { CarMark, PinMark } from './Marks';
import { framePadding, type RideMapProps } from './types';
import { useFraming } from './use-framing';

const CENTRED = { x: 0.5, y: 0.5 };
// Keeps the map's own logo and legal link above the sheet's rounded corners.
const UNDER_SHEET = { top: 0, right: 0, bottom: 28, left: 0 };

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: Coordinate): LatLng => ({
  lat: latitude,
  lng: longitude,
});

function regionAround(point: LatLng, close: boolean): Region {
  const span = close ? 0.002 : 0.01;
  return { ...toCoordinate(point), latitudeDelta: span, longitudeDelta: span };
}

export function RideMap(props: RideMapProps): ReactElement {
  const { frame, close = false, pins = [], route = [], car, onPress } = props;
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [first] = frame;

  const onUserMove = useFraming(props, {
    size: ready && height > 0 ? String(height) : null,
    show: () => {
      if (first && frame.length === 1) map.current?.animateToRegion(regionAround(first, close));
      else
        map.current?.fitToCoordinates(frame.map(toCoordinate), {
          edgePadding: framePadding(height),
        });
    },
    hasInView: async ({ lat, lng }) => {
      const view = await map.current?.getMapBoundaries().catch(() => undefined);
      if (!view) return true;
      const { southWest: low, northEast: high } = view;
      return (
        lat > low.latitude && lat < high.latitude && lng > low.longitude && lng < high.longitude
      );
    },
  });

  return (
    <MapView
      ref={map}
      accessibilityLabel={t('common.map')}
      style={StyleSheet.absoluteFill}
      initialRegion={first && regionAround(first, close)}
      mapPadding={UNDER_SHEET}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height)}
      onPanDrag={onUserMove}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
    >
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(toCoordinate)}
          strokeColor={colors.accent}
          strokeWidth={4}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.title}
          coordinate={toCoordinate(pin.point)}
          anchor={CENTRED}
          draggable={pin.onMove !== undefined}
          onDragEnd={({ nativeEvent }) => pin.onMove?.(toPoint(nativeEvent.coordinate))}
        >
          <PinMark pin={pin} />
        </Marker>
      ))}
      {car && (
        <Marker
          accessibilityLabel={t('common.car')}
          coordinate={toCoordinate(car)}
          anchor={CENTRED}
          zIndex={1}
        >
          <CarMark heading={car.heading} />
        </Marker>
      )}
    </MapView>
  );
}
