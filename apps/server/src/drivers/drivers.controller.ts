import {
  driverStatusSchema,
  positionReplySchema,
  positionSchema,
  statusChangeSchema,
  type DriverStatus,
  type Position,
  type PositionReply,
  type StatusChange,
} from '@dpr/domain/wire/driver';
import { Body, Controller } from '@nestjs/common';
import { Endpoint, Who, type Caller } from '../common/endpoint.js';
import { DriversService } from './drivers.service.js';

@Controller('me')
export class DriversController {
  constructor(private readonly drivers: DriversService) {}

  @Endpoint('GET', 'status', {
    for: 'driver',
    summary: 'Whether you are online, and your vehicle',
    returns: driverStatusSchema,
  })
  status(@Who() caller: Caller): Promise<DriverStatus> {
    return this.drivers.status(caller.id);
  }

  @Endpoint('PUT', 'status', {
    for: 'driver',
    summary: 'Go online or offline',
    returns: driverStatusSchema,
  })
  setStatus(
    @Who() caller: Caller,
    @Body({ schema: statusChangeSchema }) change: StatusChange,
  ): Promise<DriverStatus> {
    return this.drivers.setStatus(caller.id, change);
  }

  @Endpoint('POST', 'location', {
    for: 'driver',
    summary: 'Report a position from the background',
    returns: positionReplySchema,
  })
  report(
    @Who() caller: Caller,
    @Body({ schema: positionSchema }) position: Position,
  ): Promise<PositionReply> {
    return this.drivers.reportInBackground(caller.id, position);
  }
}
