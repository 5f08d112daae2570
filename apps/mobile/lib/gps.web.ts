import type * as Phone from './gps';
import { toFix } from './gps-fix';

const PATIENCE_MS = 15_000;

export const currentFix: typeof Phone.currentFix = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
      { enableHighAccuracy: true, maximumAge: 0, timeout: PATIENCE_MS },
    ),
  );
