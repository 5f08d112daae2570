import { z } from 'zod';
import { pointSchema } from './common.js';
import { tariffSchema } from './fare.js';
import { PAYMENT_METHODS } from './payment.js';

/** GeoJSON order: [lng, lat]. */
const lineSchema = z.array(z.array(z.number()));
const polygonSchema = z.array(lineSchema);

export const geozoneSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
]);

export const serviceAreaSchema = z.object({
  center: pointSchema,
  geozone: geozoneSchema.nullable(),
  tariff: tariffSchema,
  payment_methods: z.array(z.enum(PAYMENT_METHODS)),
  test_cards: z.boolean().describe('The checkout is the local one, which moves no money.'),
});

const legSchema = z.object({
  from: pointSchema,
  to: pointSchema,
  distance_m: z.int(),
  duration_s: z.int(),
});
export const routeSchema = z.object({
  distance_m: z.int(),
  duration_s: z.int(),
  legs: z.array(legSchema),
});

export type Geozone = z.infer<typeof geozoneSchema>;
export type ServiceArea = z.infer<typeof serviceAreaSchema>;
export type Route = z.infer<typeof routeSchema>;
