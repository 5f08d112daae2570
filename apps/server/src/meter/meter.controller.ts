import { meterBatchSchema, type MeterBatch } from '@dpr/domain/wire/meter';
import { meterReceiptSchema, type MeterReceipt } from '@dpr/domain/wire/ride';
import { Body, Controller } from '@nestjs/common';
import { Endpoint, IdParam, Who, type Caller } from '../common/endpoint.js';
import { MeterService } from './meter.service.js';

@Controller('rides/:id')
export class MeterController {
  constructor(private readonly meter: MeterService) {}

  @Endpoint('POST', 'meter', {
    for: 'driver',
    summary: "Add entries to the meter's log",
    returns: meterReceiptSchema,
  })
  record(
    @Who() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: meterBatchSchema }) batch: MeterBatch,
  ): Promise<MeterReceipt> {
    return this.meter.record(caller, id, batch);
  }
}
