import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { MeterModule } from '../meter/meter.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PlacesModule } from '../places/places.module.js';
import { PricingModule } from '../pricing/pricing.module.js';
import { ServiceAreaModule } from '../service-area/service-area.module.js';
import { DeskService } from './desk.service.js';
import { OperatorService } from './operator.service.js';

@Module({
  imports: [
    AuthModule,
    MeterModule,
    PaymentsModule,
    PlacesModule,
    PricingModule,
    ServiceAreaModule,
  ],
  providers: [DeskService, OperatorService],
})
export class OperatorModule {}
