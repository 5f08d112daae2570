import { distanceBetween, type LatLng } from './geo.js';

export interface Fix extends LatLng {
  /** Milliseconds on a clock that never runs backwards. */
  at: number;
  accuracy_m: number | null;
}

/** Plain JSON of bounded size: it is stored with the ride and sent to the driver's phone. */
export interface Odometer {
  metres: number;
  last: Fix | null;
}

export const NEW_ODOMETER: Odometer = { metres: 0, last: null };

export function addFix(odometer: Odometer, fix: Fix): Odometer {
  const step = odometer.last ? distanceBetween(odometer.last, fix) : 0;
  return { metres: odometer.metres + step, last: fix };
}

/** Closes a stretch, so that nothing moved before the next fix counts. */
export const breakTrack = (odometer: Odometer): Odometer => ({ ...odometer, last: null });

export const metresTravelled = (odometer: Odometer): number => odometer.metres;
