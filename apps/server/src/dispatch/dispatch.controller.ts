import { currentRideSchema, rideSchema, type CurrentRide, type Ride } from '@dpr/domain/wire/ride';
import {
  cancellationSchema,
  newRideSchema,
  type Cancellation,
  type NewRide,
} from '@dpr/domain/wire/trip';
import { Body, Controller } from '@nestjs/common';
import { Endpoint, IdParam, Who, type Caller } from '../common/endpoint.js';
import { RequestsService } from './requests.service.js';

@Controller('rides')
export class DispatchController {
  constructor(private readonly requests: RequestsService) {}

  @Endpoint('POST', '', {
    for: 'passenger',
    summary: 'Request a ride; the same id gives the same ride',
    returns: rideSchema,
  })
  request(@Who() caller: Caller, @Body({ schema: newRideSchema }) request: NewRide): Promise<Ride> {
    return this.requests.request(caller, request);
  }

  @Endpoint('GET', 'current', {
    for: 'user',
    summary: 'The ride and the offer to show now',
    returns: currentRideSchema,
  })
  current(@Who() caller: Caller): Promise<CurrentRide> {
    return this.requests.current(caller);
  }

  @Endpoint('POST', ':id/cancel', {
    for: 'user',
    summary: 'Cancel before the first Play',
    returns: rideSchema,
  })
  cancel(
    @Who() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: cancellationSchema }) { reason }: Cancellation,
  ): Promise<Ride> {
    return this.requests.cancel(caller, id, reason || null);
  }
}
