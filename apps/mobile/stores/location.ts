import type { LatLng } from '@dpr/domain/geo';
import { create } from 'zustand';
import { currentFix } from '@/lib/gps';

interface LocationState {
  status: 'idle' | 'locating' | 'found' | 'denied' | 'unavailable';
  /** The last position found, kept while the next is sought. */
  point: LatLng | null;
}

/** Where the passenger is. */
export const useLocation = create<LocationState>(() => ({ status: 'idle', point: null }));

/** Never rejects: `status` says why there is no point. */
export async function locate(): Promise<LatLng | null> {
  useLocation.setState({ status: 'locating' });
  try {
    const fix = await currentFix();
    const point = fix && { lat: fix.lat, lng: fix.lng };
    useLocation.setState({ status: point ? 'found' : 'denied', point });
    return point;
  } catch {
    useLocation.setState({ status: 'unavailable' });
    return null;
  }
}
