import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../common/endpoint.js';
import { arrivedText } from '../messages/texts.js';
import { dismiss } from './dismiss.js';
import { RideStore } from './ride-store.js';

@Injectable()
export class RidesService {
  constructor(private readonly store: RideStore) {}

  reportArrival(driver: Caller, id: string): Promise<Ride> {
    return this.store.change(id, driver, (change) => {
      if (change.ride.arrived_at && change.ride.status !== 'cancelled') return;
      change.moveTo('driver_arrived', { arrived_at: change.now });
      change.tell('passenger', arrivedText(change.ride));
    });
  }

  async dismiss(caller: Caller, id: string): Promise<void> {
    await this.store.change(id, caller, (change) => dismiss(change, caller.role));
  }
}
