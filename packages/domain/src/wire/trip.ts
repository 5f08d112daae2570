import { z } from 'zod';
import { MAX_STOPS, REASON_BELOW_STARS } from '../limits.js';
import { idSchema, placeSchema, reasonSchema } from './common.js';

export const CHANNELS = ['mobile', 'web'] as const;

export const stopSchema = placeSchema.extend({ outside_zone: z.boolean().default(false) });

export const tripSchema = z.object({
  origin: placeSchema,
  stops: z
    .array(stopSchema)
    .min(1, 'Add at least one stop.')
    .max(MAX_STOPS, `A ride has at most ${MAX_STOPS} stops.`),
});

export const newRideSchema = tripSchema.extend({ id: idSchema, channel: z.enum(CHANNELS) });

export const cancellationSchema = z.object({ reason: reasonSchema.nullish() });

const STARS = 'Choose 1 to 5 stars.';
export const ratingSchema = z
  .object({ stars: z.int(STARS).min(1, STARS).max(5, STARS), reason: reasonSchema.nullish() })
  .overwrite(({ stars, reason }) => ({
    stars,
    reason: stars < REASON_BELOW_STARS && reason ? reason : null,
  }));

export type Channel = (typeof CHANNELS)[number];
export type Stop = z.infer<typeof stopSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type NewRide = z.infer<typeof newRideSchema>;
export type Cancellation = z.infer<typeof cancellationSchema>;
export type Rating = z.infer<typeof ratingSchema>;
