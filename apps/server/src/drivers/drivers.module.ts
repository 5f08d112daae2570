import { Module } from '@nestjs/common';
import { DispatchModule } from '../dispatch/dispatch.module.js';
import { DriversController } from './drivers.controller.js';
import { DriversService } from './drivers.service.js';
import { PositionsService } from './positions.service.js';

@Module({
  imports: [DispatchModule],
  controllers: [DriversController],
  providers: [DriversService, PositionsService],
  exports: [DriversService, PositionsService],
})
export class DriversModule {}
