import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import type { Route } from '@dpr/domain/wire/area';
import { Injectable } from '@nestjs/common';
import { TariffsService, type TariffRow } from './tariffs.service.js';

export abstract class Routing {
  /** A caller that has just read the tariff passes it on, which saves reading it again. */
  abstract route(points: readonly LatLng[], tariff?: TariffRow): Promise<Route>;
}

/** Straight legs, lengthened by the operator's road factor and timed at the operator's speed. */
@Injectable()
export class StraightLineRouting implements Routing {
  constructor(private readonly tariffs: TariffsService) {}

  async route(points: readonly LatLng[], tariff?: TariffRow): Promise<Route> {
    const { road_factor, speed_kmh } = tariff ?? (await this.tariffs.current());
    const route: Route = { distance_m: 0, duration_s: 0, legs: [] };
    let from: LatLng | undefined;
    let metres = 0;
    for (const { lat, lng } of points) {
      const to = { lat, lng };
      if (from) {
        metres += distanceBetween(from, to) * road_factor;
        // Rounding the running total keeps the legs adding up to it.
        const distance_m = Math.round(metres) - route.distance_m;
        const duration_s = Math.round((metres * 3.6) / speed_kmh) - route.duration_s;
        route.legs.push({ from, to, distance_m, duration_s });
        route.distance_m += distance_m;
        route.duration_s += duration_s;
      }
      from = to;
    }
    return route;
  }
}
