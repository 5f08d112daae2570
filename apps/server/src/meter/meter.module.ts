import { Module } from '@nestjs/common';
import { RidesModule } from '../rides/rides.module.js';
import { MeterController } from './meter.controller.js';
import { MeterService } from './meter.service.js';

@Module({
  imports: [RidesModule],
  controllers: [MeterController],
  providers: [MeterService],
  exports: [MeterService],
})
export class MeterModule {}
