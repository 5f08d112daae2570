import { Database } from '@dpr/db';
import { Global, Module, type DynamicModule } from '@nestjs/common';
import { CheckoutService } from '../payments/checkout/checkout-service.js';
import { Events } from '../realtime/events.js';
import { Background } from './background.js';
import { Clock } from './clock.js';
import { Log } from './log.js';

/** What the features need from outside. */
export interface Surroundings {
  database: Database;
  clock: Clock;
  log: Log;
  events: Events;
  /** Null when cards are not on offer. */
  checkout: CheckoutService | null;
}

@Global()
@Module({})
export class CommonModule {
  static with({ database, clock, log, events, checkout }: Surroundings): DynamicModule {
    const providers = [
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      { provide: Log, useValue: log },
      { provide: Events, useValue: events },
      { provide: CheckoutService, useValue: checkout },
      Background,
    ];
    return { module: CommonModule, providers, exports: providers };
  }
}
