import * as Location from 'expo-location';
import type { GpsFix } from './gps-fix';
import { toFix } from './gps-fix';

/** Asks for location if need be. Null when it is refused; rejects when no position comes. */
export async function currentFix(): Promise<GpsFix | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  return toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
}
