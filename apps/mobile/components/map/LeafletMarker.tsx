import type { LatLng } from '@dpr/domain/geo';
import { divIcon, type Marker as LeafletMarkerInstance } from 'leaflet';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

interface LeafletMarkerProps {
  point: LatLng;
  title: string;
  size: number;
  className?: string;
  zIndexOffset?: number;
  onMove?: (point: LatLng) => void;
  children: ReactNode;
}

/** React draws into the marker's element, so no label ever passes through Leaflet's HTML. */
export function LeafletMarker({
  point: { lat, lng },
  title,
  size,
  className = '',
  zIndexOffset = 0,
  onMove,
  children,
}: LeafletMarkerProps): ReactElement {
  const marker = useRef<LeafletMarkerInstance>(null);
  const [element] = useState(() => document.createElement('div'));
  const icon = useMemo(
    () => divIcon({ html: element, className, iconSize: [size, size] }),
    [element, className, size],
  );
  // A new object on each render would pull the pin back in mid-drag.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const draggable = onMove !== undefined;

  return (
    <>
      <Marker
        ref={marker}
        position={position}
        icon={icon}
        keyboard={false}
        draggable={draggable}
        zIndexOffset={draggable ? 2000 : zIndexOffset}
        eventHandlers={{
          dragend: () => {
            const dropped = marker.current?.getLatLng().wrap();
            if (dropped) onMove?.({ lat: dropped.lat, lng: dropped.lng });
          },
        }}
      />
      {createPortal(
        <div role="img" aria-label={title} title={title}>
          {children}
        </div>,
        element,
      )}
    </>
  );
}
