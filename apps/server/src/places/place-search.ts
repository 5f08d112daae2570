import type { LatLng } from '@dpr/domain/geo';
import type { Place } from '@dpr/domain/wire/common';
import { Injectable } from '@nestjs/common';
import { CityService } from './city.service.js';
import { placesAt } from './reverse.js';
import { suggestPlaces } from './search.js';

/** Turns words into places and points into words. Both answer best first. */
export abstract class PlaceSearch {
  abstract search(text: string): Promise<Place[]>;

  /** Never empty. */
  abstract reverse(point: LatLng): Promise<Place[]>;
}

@Injectable()
export class GazetteerSearch implements PlaceSearch {
  constructor(private readonly city: CityService) {}

  async search(text: string): Promise<Place[]> {
    return suggestPlaces((await this.city.current()).gazetteer, text);
  }

  async reverse(point: LatLng): Promise<Place[]> {
    return placesAt((await this.city.current()).gazetteer, point);
  }
}
