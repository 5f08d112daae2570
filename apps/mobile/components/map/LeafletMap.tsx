import 'leaflet/dist/leaflet.css';
import './leaflet-theme.css';
import { latLngBounds, point } from 'leaflet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AttributionControl,
  MapContainer,
  Polyline,
  useMap,
  useMapEvents,
  ZoomControl,
} from 'react-leaflet';
import { colors } from '@/theme/colors';
import { BaseLayer } from './BaseLayer';
import { LeafletMarker } from './LeafletMarker';
import { CarMark, MARK_SIZE, PinMark, sizeOf } from './Marks';
import { framePadding, type RideMapProps } from './types';
import { useFraming } from './use-framing';

const ZOOM = { city: 10, street: 16, door: 18, closest: 19 };

export function LeafletMap(props: RideMapProps): ReactElement {
  const { frame, pins = [], route = [], car } = props;
  const { t } = useTranslation();
  return (
    <div role="region" aria-label={t('common.map')} className="ride-map">
      <MapContainer
        center={frame[0]}
        zoom={ZOOM.street}
        minZoom={ZOOM.city}
        maxZoom={ZOOM.closest}
        zoomControl={false}
        attributionControl={false}
        trackResize={false}
        style={{ height: '100%', background: colors.ground }}
      >
        <Camera {...props} />
        <AttributionControl position="bottomleft" prefix={false} />
        <ZoomControl position="topright" />
        <BaseLayer />
        {route.length > 1 && (
          <Polyline
            positions={[...route]}
            interactive={false}
            pathOptions={{ color: colors.accent, weight: 4 }}
          />
        )}
        {pins.map((pin) => (
          <LeafletMarker
            key={pin.id}
            point={pin.point}
            title={pin.title}
            size={sizeOf(pin)}
            onMove={pin.onMove}
          >
            <PinMark pin={pin} />
          </LeafletMarker>
        ))}
        {car && (
          <LeafletMarker point={car} title={t('common.car')} size={MARK_SIZE} zIndexOffset={1000}>
            <CarMark heading={car.heading} />
          </LeafletMarker>
        )}
      </MapContainer>
    </div>
  );
}

function Camera(props: RideMapProps): null {
  const { frame, close, onPress } = props;
  const map = useMap();
  const framing = useRef(false);
  const [size, setSize] = useState<string | null>(null);

  useEffect(() => {
    const observer = new ResizeObserver(() => {
      map.invalidateSize();
      const { x, y } = map.getSize();
      setSize(x > 0 && y > 0 ? `${x}x${y}` : null);
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  const onUserMove = useFraming(props, {
    size,
    show: () => {
      const { top, right, bottom, left } = framePadding(map.getSize().y);
      framing.current = true;
      map.fitBounds(latLngBounds([...frame]), {
        paddingTopLeft: point(left, top),
        paddingBottomRight: point(right, bottom),
        maxZoom: close ? ZOOM.door : ZOOM.street,
        animate: false,
      });
      framing.current = false;
    },
    hasInView: (car) => map.getBounds().pad(-0.12).contains(car),
  });

  useMapEvents({
    dragstart: onUserMove,
    zoomstart: () => framing.current || onUserMove(),
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
  });
  return null;
}
