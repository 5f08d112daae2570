import { Module } from '@nestjs/common';
import { RidesModule } from '../rides/rides.module.js';
import { CardsService } from './cards.service.js';
import { CashService } from './cash.service.js';
import { PaymentsController } from './payments.controller.js';
import { PaymentsService } from './payments.service.js';
import { VouchersService } from './vouchers.service.js';

@Module({
  imports: [RidesModule],
  controllers: [PaymentsController],
  providers: [CardsService, CashService, PaymentsService, VouchersService],
  exports: [CardsService, CashService, VouchersService],
})
export class PaymentsModule {}
