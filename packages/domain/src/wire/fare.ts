import { z } from 'zod';
import { moneySchema } from './common.js';

export const tariffSchema = z.object({
  currency: z.string(),
  base_fare: moneySchema,
  per_km: moneySchema,
  per_minute: moneySchema,
  out_of_zone_fee: moneySchema,
  minimum_fare: moneySchema,
});

const fareLineSchema = z.object({
  kind: z.enum(['base', 'distance', 'time', 'out_of_zone', 'minimum', 'adjustment']),
  amount: moneySchema,
});

export const fareSchema = z.object({
  currency: z.string(),
  total: moneySchema,
  lines: z.array(fareLineSchema),
});

export const estimateSchema = z.object({
  distance_m: z.int(),
  duration_s: z.int(),
  fare: fareSchema,
});

export type Tariff = z.infer<typeof tariffSchema>;
export type FareLine = z.infer<typeof fareLineSchema>;
export type Fare = z.infer<typeof fareSchema>;
export type Estimate = z.infer<typeof estimateSchema>;
