import { Module } from '@nestjs/common';
import { EstimatesService } from './estimates.service.js';
import { PricingController } from './pricing.controller.js';
import { Routing, StraightLineRouting } from './routing.js';
import { TariffsService } from './tariffs.service.js';

@Module({
  controllers: [PricingController],
  providers: [
    EstimatesService,
    TariffsService,
    { provide: Routing, useClass: StraightLineRouting },
  ],
  exports: [EstimatesService, Routing, TariffsService],
})
export class PricingModule {}
