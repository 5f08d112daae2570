import type { LatLng } from '@dpr/domain/geo';
import { MAX_SEARCH_LENGTH } from '@dpr/domain/limits';
import { latSchema, lngSchema, placeSchema, type Place } from '@dpr/domain/wire/common';
import { Controller, Query } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint, Who, type Caller } from '../common/endpoint.js';
import { RateLimit } from '../common/rate-limit.js';
import { PlaceSearch } from './place-search.js';

const searchSchema = z.object({
  q: z
    .string('Give the text to search for, once.')
    .max(MAX_SEARCH_LENGTH, `Use at most ${MAX_SEARCH_LENGTH} characters.`),
});

const IN_DEGREES = 'Give a number of degrees, such as -34.9058.';
const degreesSchema = z
  .string(IN_DEGREES)
  .trim()
  .min(1, IN_DEGREES)
  .pipe(z.coerce.number(IN_DEGREES));
const reverseSchema = z.object({
  lat: degreesSchema.pipe(latSchema),
  lng: degreesSchema.pipe(lngSchema),
});

const returns = z.array(placeSchema);

@Controller('places')
export class PlacesController {
  private readonly searches = new RateLimit('searches', { count: 75, seconds: 1 });

  constructor(private readonly places: PlaceSearch) {}

  @Endpoint('GET', '', { for: 'user', summary: 'Find a place, street, address or corner', returns })
  async search(
    @Who() caller: Caller,
    @Query({ schema: searchSchema }) { q }: z.infer<typeof searchSchema>,
  ): Promise<Place[]> {
    await this.searches.take(caller.id);
    return this.places.search(q);
  }

  @Endpoint('GET', 'reverse', { for: 'user', summary: 'Name what lies at a point', returns })
  async reverse(
    @Who() caller: Caller,
    @Query({ schema: reverseSchema }) point: LatLng,
  ): Promise<Place[]> {
    await this.searches.take(caller.id);
    return this.places.reverse(point);
  }
}
