import type { LatLng } from '@dpr/domain/geo';

export interface Pin {
  id: string;
  kind: 'position' | 'origin' | 'stop';
  point: LatLng;
  /** Its accessible name. */
  title: string;
  /** Drawn inside a stop's pin. */
  number?: number;
  /** Rings spread from it while a driver is being found. */
  pulsing?: boolean;
  /** Makes it draggable. */
  onMove?: (point: LatLng) => void;
}

export interface Car extends LatLng {
  heading?: number | null;
}

export interface RideMapProps {
  /** The points to bring into view. One point is shown at street level. */
  frame: readonly LatLng[];
  /**
   * The view is framed again when this changes, when the map is resized, and when the car drives
   * out of it. Once the user has moved the map, only a change of this key takes it back.
   */
  frameKey?: string | number;
  /** Frames a single point closely enough to tell one door from the next. */
  close?: boolean;
  pins?: readonly Pin[];
  route?: readonly LatLng[];
  car?: Car | null;
  onPress?: (point: LatLng) => void;
}

/** Room for the floating controls above, and for the sheet's rounded corners below. */
export function framePadding(
  mapHeight: number,
): Record<'top' | 'right' | 'bottom' | 'left', number> {
  const squeeze = Math.min(1, mapHeight / 300);
  return { top: Math.round(104 * squeeze), right: 44, bottom: Math.round(72 * squeeze), left: 44 };
}
