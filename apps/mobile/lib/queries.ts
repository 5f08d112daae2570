import type { LatLng } from '@dpr/domain/geo';
import { serviceAreaSchema, type ServiceArea } from '@dpr/domain/wire/area';
import { placeSchema, type Place } from '@dpr/domain/wire/common';
import { estimateSchema, type Estimate } from '@dpr/domain/wire/fare';
import type { Trip } from '@dpr/domain/wire/trip';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { get, post, request } from './api';

const placesSchema = z.array(placeSchema);

export const useServiceArea = (): UseQueryResult<ServiceArea> =>
  useQuery({
    queryKey: ['service-area'],
    queryFn: () => get('/service-area', serviceAreaSchema),
    staleTime: 30_000,
  });

/** Idle while `text` is blank. */
export function usePlaces(text: string): UseQueryResult<Place[]> {
  const q = text.trim();
  return useQuery({
    queryKey: ['places', q],
    queryFn: q
      ? ({ signal }) => request(placesSchema, { url: '/places', params: { q }, signal })
      : skipToken,
    staleTime: 60_000,
  });
}

/** Best first. Empty far from any known place. */
export const placesNear = ({ lat, lng }: LatLng): Promise<Place[]> =>
  get('/places/reverse', placesSchema, { lat, lng });

/** Keyed by the trip, so the data is never that of an earlier one. Idle while `trip` is null. */
export const useEstimate = (trip: Trip | null): UseQueryResult<Estimate> =>
  useQuery({
    queryKey: ['estimate', trip],
    queryFn: trip ? () => post('/rides/estimate', estimateSchema, trip) : skipToken,
    gcTime: 0,
  });
