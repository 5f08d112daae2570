import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.js';
import { PricingModule } from '../pricing/pricing.module.js';
import { ServiceAreaController } from './service-area.controller.js';
import { ServiceAreaService } from './service-area.service.js';

@Module({
  imports: [PlacesModule, PricingModule],
  controllers: [ServiceAreaController],
  providers: [ServiceAreaService],
  exports: [ServiceAreaService],
})
export class ServiceAreaModule {}
