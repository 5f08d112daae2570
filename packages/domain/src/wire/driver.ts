import { z } from 'zod';
import { idSchema, latSchema, lngSchema, moneySchema, placeSchema, pointSchema } from './common.js';
import { stopSchema } from './trip.js';

export const vehicleSchema = z.object({
  unit_number: z.string().nullable(),
  make: z.string(),
  model: z.string(),
  plate: z.string(),
});

// Phones report an unknown heading as -1.
export const positionSchema = pointSchema.extend({
  heading: z.number().min(-1).max(360).nullish(),
});

export const statusChangeSchema = z
  .object({ online: z.boolean(), lat: latSchema.optional(), lng: lngSchema.optional() })
  .refine(
    ({ online, lat, lng }) => !online || (lat !== undefined && lng !== undefined),
    'Going online needs lat and lng.',
  );

export const driverStatusSchema = z.object({
  online: z.boolean(),
  vehicle: vehicleSchema.nullable(),
});

export const offerSchema = z.object({
  id: idSchema,
  ride_id: idSchema,
  pickup_distance_m: z.int(),
  origin: placeSchema,
  stops: z.array(stopSchema),
  est_distance_m: z.int(),
  est_duration_s: z.int(),
  est_fare: moneySchema,
  currency: z.string(),
  expires_in_ms: z.int(),
});

export const offerReferenceSchema = z.object({ offer_id: idSchema });
export const positionReplySchema = z.object({ offer: offerSchema.nullable() });

export type Vehicle = z.infer<typeof vehicleSchema>;
export type Position = z.infer<typeof positionSchema>;
export type StatusChange = z.infer<typeof statusChangeSchema>;
export type DriverStatus = z.infer<typeof driverStatusSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type OfferReference = z.infer<typeof offerReferenceSchema>;
export type PositionReply = z.infer<typeof positionReplySchema>;
