import { baseMapSchema } from '@dpr/domain/wire/base-map';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';
import { request } from '@/lib/api';
import { CityTiles } from './base/city-tiles';
import { toScene } from './base/scene';

const FRESH_MS = 10 * 60_000;
/** It is by far the largest answer that the app waits for. */
const TIMEOUT_MS = 90_000;

/** The city under the pins. Until it arrives the map is plain ground, and works all the same. */
export function BaseLayer(): null {
  const map = useMap();
  const { data: scene } = useQuery({
    queryKey: ['base-map'],
    queryFn: async () =>
      toScene(await request(baseMapSchema, { url: '/map', timeout: TIMEOUT_MS })),
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
    structuralSharing: false,
  });

  useEffect(() => {
    if (!scene) return;
    const tiles = new CityTiles(scene).addTo(map);
    return () => void tiles.remove();
  }, [map, scene]);
  return null;
}
