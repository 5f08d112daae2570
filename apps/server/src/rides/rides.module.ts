import { Module } from '@nestjs/common';
import { MessagesModule } from '../messages/messages.module.js';
import { RideQueries } from './ride-queries.js';
import { RideStore } from './ride-store.js';
import { RidesController } from './rides.controller.js';
import { RidesService } from './rides.service.js';

@Module({
  imports: [MessagesModule],
  controllers: [RidesController],
  providers: [RideQueries, RideStore, RidesService],
  exports: [RideQueries, RideStore],
})
export class RidesModule {}
