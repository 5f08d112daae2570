import type { LatLng } from '@dpr/domain/geo';
import { MAX_STOPS } from '@dpr/domain/limits';
import { routeSchema, type Route } from '@dpr/domain/wire/area';
import { pointSchema } from '@dpr/domain/wire/common';
import { estimateSchema, type Estimate } from '@dpr/domain/wire/fare';
import { tripSchema, type Trip } from '@dpr/domain/wire/trip';
import { Body, Controller, Query } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint } from '../common/endpoint.js';
import { EstimatesService } from './estimates.service.js';
import { Routing } from './routing.js';

// The car, the origin and every stop.
const MAX_POINTS = MAX_STOPS + 2;
const POINT = /^\s*-?\d+(\.\d+)?(e-\d+)?\s*,\s*-?\d+(\.\d+)?(e-\d+)?\s*$/;
const FORM = `Give 2 to ${MAX_POINTS} points as lat,lng;lat,lng.`;

const pointsSchema = z
  .string(FORM)
  .transform((text) => text.split(';', MAX_POINTS + 1))
  .pipe(z.array(z.string().regex(POINT, FORM)).min(2, FORM).max(MAX_POINTS, FORM))
  .transform((pairs) =>
    pairs.map((pair) => ({ lat: Number(pair.split(',')[0]), lng: Number(pair.split(',')[1]) })),
  )
  .pipe(z.array(pointSchema));

@Controller()
export class PricingController {
  constructor(
    private readonly estimates: EstimatesService,
    private readonly routing: Routing,
  ) {}

  @Endpoint('GET', 'route', {
    for: 'user',
    summary: 'Distance and time through points',
    returns: routeSchema,
  })
  route(@Query('points', { schema: pointsSchema }) points: LatLng[]): Promise<Route> {
    return this.routing.route(points);
  }

  @Endpoint('POST', 'rides/estimate', {
    for: 'passenger',
    summary: 'Estimate a trip',
    returns: estimateSchema,
  })
  async estimate(@Body({ schema: tripSchema }) trip: Trip): Promise<Estimate> {
    return (await this.estimates.quote(trip)).estimate;
  }
}
