import { calculateFare } from '@dpr/domain/fare';
import type { Estimate, Tariff } from '@dpr/domain/wire/fare';
import type { Trip } from '@dpr/domain/wire/trip';
import { Injectable } from '@nestjs/common';
import { Routing } from './routing.js';
import { TariffsService, toTariff } from './tariffs.service.js';

export interface Quote {
  estimate: Estimate;
  tariff: Tariff;
}

@Injectable()
export class EstimatesService {
  constructor(
    private readonly tariffs: TariffsService,
    private readonly routing: Routing,
  ) {}

  async quote({ origin, stops }: Trip): Promise<Quote> {
    const row = await this.tariffs.current();
    const { distance_m, duration_s } = await this.routing.route([origin, ...stops], row);
    const tariff = toTariff(row);
    const fare = calculateFare(tariff, { distance_m, seconds: duration_s, stops });
    return { estimate: { distance_m, duration_s, fare }, tariff };
  }
}
