import { Module } from '@nestjs/common';
import { PricingModule } from '../pricing/pricing.module.js';
import { RidesModule } from '../rides/rides.module.js';
import { DispatchController } from './dispatch.controller.js';
import { DispatchService } from './dispatch.service.js';
import { OffersService } from './offers.service.js';
import { RequestsService } from './requests.service.js';

@Module({
  imports: [PricingModule, RidesModule],
  controllers: [DispatchController],
  providers: [DispatchService, OffersService, RequestsService],
  exports: [DispatchService, OffersService],
})
export class DispatchModule {}
