import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { RideMapProps } from './types';

interface Camera {
  /** Changes with the map's size. Null until the map can be moved. */
  size: string | null;
  show: () => void;
  hasInView: (point: NonNullable<RideMapProps['car']>) => Promise<boolean> | boolean;
}

/** Decides when either map frames its points. Call the result when the user moves the map. */
export function useFraming({ frame, frameKey, car }: RideMapProps, camera: Camera): () => void {
  const movedByUser = useRef(false);
  const show = useEffectEvent(() => {
    if (camera.size !== null && frame.length > 0 && !movedByUser.current) camera.show();
  });
  const keepCarInView = useEffectEvent(async () => {
    if (car && camera.size !== null && !(await camera.hasInView(car))) show();
  });

  useEffect(() => {
    movedByUser.current = false;
  }, [frameKey]);
  useEffect(() => show(), [frameKey, frame.length, camera.size]);
  useEffect(() => void keepCarInView(), [car?.lat, car?.lng]);

  return useCallback(() => {
    movedByUser.current = true;
  }, []);
}
