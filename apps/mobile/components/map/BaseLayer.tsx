import { baseMapSchema } from '@dpr/domain/wire/base-map';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMap } from 'react-leaflet';
import { request } from '@/lib/api';
import { CityTiles } from './base/city-tiles';
import { sceneOf } from './base/scene';

const FRESH_MS = 10 * 60_000;
const RETRY_MS = 10_000;
/** It is by far the largest answer that the app waits for. */
const TIMEOUT_MS = 90_000;

/** The city under the pins. Until it arrives the map is plain ground, and works all the same. */
export function BaseLayer(): ReactElement | null {
  const { t } = useTranslation();
  const map = useMap();
  const { data: baseMap, isError } = useQuery({
    queryKey: ['base-map'],
    queryFn: () => request(baseMapSchema, { url: '/map', timeout: TIMEOUT_MS }),
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
    refetchInterval: ({ state }) => state.data === undefined && RETRY_MS,
  });

  // A refetch that brings the same map keeps its identity, so nothing is drawn again.
  useEffect(() => {
    if (!baseMap) return;
    const tiles = new CityTiles(sceneOf(baseMap)).addTo(map);
    return () => void tiles.remove();
  }, [map, baseMap]);
  if (baseMap) return null;
  return (
    <div className="leaflet-bottom leaflet-left">
      <div className="leaflet-control leaflet-control-attribution">
        {t(isError ? 'common.mapFailed' : 'common.mapLoading')}
      </div>
    </div>
  );
}
