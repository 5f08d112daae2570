import type { LatLng } from '@dpr/domain/geo';

export interface GpsFix extends LatLng {
  heading: number | null;
  accuracy_m: number | null;
  /** The receiver's own stamp, which need not agree with the phone's clock. */
  timestamp: number;
}

/** What expo-location and a browser both deliver. */
interface Reading {
  coords: { latitude: number; longitude: number; heading: number | null; accuracy: number | null };
  timestamp: number;
}

/** Receivers report what they do not know as -1 or NaN. */
const known = (value: number | null): number | null =>
  value !== null && value >= 0 ? value : null;

export const toFix = ({ coords, timestamp }: Reading): GpsFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  heading: known(coords.heading),
  accuracy_m: known(coords.accuracy),
  timestamp,
});
