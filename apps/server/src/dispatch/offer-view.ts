import type { offers } from '@dpr/db';
import type { Offer } from '@dpr/domain/wire/driver';
import type { RideRecord } from '../rides/ride-record.js';

export type OfferRow = typeof offers.$inferSelect;

export const toOffer = (
  offer: Pick<OfferRow, 'id' | 'pickup_distance_m' | 'expires_at'>,
  ride: RideRecord,
  nowMs: number,
): Offer => ({
  id: offer.id,
  ride_id: ride.id,
  pickup_distance_m: offer.pickup_distance_m,
  origin: { lat: ride.origin_lat, lng: ride.origin_lng, label: ride.origin_label },
  stops: ride.stops,
  est_distance_m: ride.est_distance_m,
  est_duration_s: ride.est_duration_s,
  est_fare: ride.est_fare,
  currency: ride.tariff.currency,
  expires_in_ms: Math.max(0, offer.expires_at.getTime() - nowMs),
});
