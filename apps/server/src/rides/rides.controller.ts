import { historyPageSchema, rideSchema, type HistoryPage, type Ride } from '@dpr/domain/wire/ride';
import { Controller, Query } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint, IdParam, Who, type Caller, type Done } from '../common/endpoint.js';
import { RideQueries } from './ride-queries.js';
import { RidesService } from './rides.service.js';

const cursorSchema = z
  .string()
  .regex(/^\d{0,15}$/, 'Use the next_cursor of the page before.')
  .optional();

@Controller()
export class RidesController {
  constructor(
    private readonly rides: RidesService,
    private readonly queries: RideQueries,
  ) {}

  @Endpoint('GET', 'rides', {
    for: 'user',
    summary: 'Completed rides, newest first',
    returns: historyPageSchema,
  })
  history(
    @Who() caller: Caller,
    @Query('cursor', { schema: cursorSchema }) cursor?: string,
  ): Promise<HistoryPage> {
    return this.queries.history(caller, cursor);
  }

  @Endpoint('GET', 'rides/:id', { for: 'user', summary: 'One of your rides', returns: rideSchema })
  find(@Who() caller: Caller, @IdParam() id: string): Promise<Ride> {
    return this.queries.find(caller, id);
  }

  @Endpoint('GET', 'me/refunds', {
    for: 'user',
    summary: 'Your rides with cash still to hand back',
    returns: z.array(rideSchema),
  })
  refunds(@Who() caller: Caller): Promise<Ride[]> {
    return this.queries.refunds(caller);
  }

  @Endpoint('POST', 'rides/:id/arrived', {
    for: 'driver',
    summary: 'Report arrival at the pickup',
    returns: rideSchema,
  })
  reportArrival(@Who() caller: Caller, @IdParam() id: string): Promise<Ride> {
    return this.rides.reportArrival(caller, id);
  }

  @Endpoint('POST', 'rides/:id/dismiss', {
    for: 'user',
    summary: 'You have seen how the ride ended',
  })
  async dismiss(@Who() caller: Caller, @IdParam() id: string): Promise<Done> {
    await this.rides.dismiss(caller, id);
    return {};
  }
}
