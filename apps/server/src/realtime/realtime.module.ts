import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { DispatchModule } from '../dispatch/dispatch.module.js';
import { DriversModule } from '../drivers/drivers.module.js';
import { MeterModule } from '../meter/meter.module.js';
import { RidesModule } from '../rides/rides.module.js';
import { Gateway } from './gateway.js';

@Module({
  imports: [AuthModule, DispatchModule, DriversModule, MeterModule, RidesModule],
  providers: [Gateway],
})
export class RealtimeModule {}
