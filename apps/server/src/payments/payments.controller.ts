import { toMoney } from '@dpr/domain/money';
import {
  cashConfirmationSchema,
  paymentChoiceSchema,
  voucherUseSchema,
  type CashConfirmation,
  type PaymentChoice,
  type VoucherUse,
} from '@dpr/domain/wire/payment';
import { rideSchema, type Ride } from '@dpr/domain/wire/ride';
import { Body, Controller } from '@nestjs/common';
import { Endpoint, IdParam, Who, type Caller } from '../common/endpoint.js';
import { CashService } from './cash.service.js';
import { PaymentsService } from './payments.service.js';
import { VouchersService } from './vouchers.service.js';

const byPassenger = { for: 'passenger', returns: rideSchema } as const;
const byDriver = { for: 'driver', returns: rideSchema } as const;

@Controller('rides/:id')
export class PaymentsController {
  constructor(
    private readonly payments: PaymentsService,
    private readonly cash: CashService,
    private readonly vouchers: VouchersService,
  ) {}

  @Endpoint('POST', 'payments', { ...byPassenger, summary: 'Choose cash or start a card payment' })
  choose(
    @Who() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: paymentChoiceSchema }) choice: PaymentChoice,
  ): Promise<Ride> {
    return this.payments.choose(caller, id, choice);
  }

  @Endpoint('POST', 'payments/:payment_id/cancel', {
    ...byPassenger,
    summary: 'Give up a pending payment',
  })
  cancel(
    @Who() caller: Caller,
    @IdParam() id: string,
    @IdParam('payment_id') paymentId: string,
  ): Promise<Ride> {
    return this.payments.cancel(caller, id, paymentId);
  }

  @Endpoint('POST', 'voucher', { ...byPassenger, summary: 'Pay with a voucher' })
  redeem(
    @Who() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: voucherUseSchema }) { code }: VoucherUse,
  ): Promise<Ride> {
    return this.vouchers.redeem(caller, id, code);
  }

  @Endpoint('POST', 'cash-confirm', { ...byDriver, summary: 'Cash received' })
  confirmCash(
    @Who() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: cashConfirmationSchema }) { amount }: CashConfirmation,
  ): Promise<Ride> {
    return this.cash.confirm(caller, id, amount === undefined ? undefined : toMoney(amount));
  }

  @Endpoint('POST', 'unpaid', { ...byDriver, summary: 'Left without paying' })
  reportUnpaid(@Who() caller: Caller, @IdParam() id: string): Promise<Ride> {
    return this.cash.reportUnpaid(caller, id);
  }

  @Endpoint('POST', 'refunded', { ...byDriver, summary: 'Excess cash handed back' })
  recordRefund(@Who() caller: Caller, @IdParam() id: string): Promise<Ride> {
    return this.cash.recordRefund(caller, id);
  }
}
