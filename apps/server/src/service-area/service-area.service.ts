import { Database, geozones, statement } from '@dpr/db';
import type { Geozone, ServiceArea } from '@dpr/domain/wire/area';
import { isCard, PAYMENT_METHODS } from '@dpr/domain/wire/payment';
import { Inject, Injectable } from '@nestjs/common';
import { desc } from 'drizzle-orm';
import { CheckoutService } from '../payments/checkout/checkout-service.js';
import { CityService } from '../places/city.service.js';
import { TariffsService, toTariff } from '../pricing/tariffs.service.js';

const selectGeozone = statement((db) =>
  db.select().from(geozones).orderBy(desc(geozones.id)).limit(1),
);

@Injectable()
export class ServiceAreaService {
  constructor(
    private readonly database: Database,
    private readonly city: CityService,
    private readonly tariffs: TariffsService,
    @Inject(CheckoutService) private readonly checkout: CheckoutService | null,
  ) {}

  async describe(): Promise<ServiceArea> {
    const [zone] = await this.database.use(selectGeozone);
    return {
      center: await this.city.center(),
      geozone: zone?.polygon ?? null,
      tariff: toTariff(await this.tariffs.current()),
      payment_methods: PAYMENT_METHODS.filter((method) => this.checkout || !isCard(method)),
      test_cards: this.checkout?.offersTestCards ?? false,
    };
  }

  setGeozone(polygon: Geozone): Promise<void> {
    return this.database.transaction(async (db) => {
      await db.delete(geozones);
      await db.insert(geozones).values({ polygon });
    });
  }
}
