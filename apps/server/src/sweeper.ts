import { Injectable } from '@nestjs/common';
import { Background } from './common/background.js';
import { DispatchService } from './dispatch/dispatch.service.js';
import { MessagesService } from './messages/messages.service.js';
import { CardsService } from './payments/cards.service.js';
import { RideQueries } from './rides/ride-queries.js';
import { RideStore } from './rides/ride-store.js';

/** Acts on the deadlines that are stored in rows, whichever server stored them. */
@Injectable()
export class Sweeper {
  private timer: NodeJS.Timeout | undefined;
  private sweeping = false;

  constructor(
    private readonly background: Background,
    private readonly dispatch: DispatchService,
    private readonly cards: CardsService,
    private readonly messages: MessagesService,
    private readonly rides: RideQueries,
    private readonly store: RideStore,
  ) {}

  start(everyMs: number): void {
    this.timer = setInterval(() => {
      if (this.sweeping) return;
      this.sweeping = true;
      this.background.run('sweep', () => this.sweep().finally(() => (this.sweeping = false)));
    }, everyMs);
  }

  async sweep(): Promise<void> {
    await this.dispatch.resumeStalled();
    await this.cards.followUpDue();
    await this.messages.recordSent();
    for (const message of await this.messages.abandoned()) {
      const ride = await this.rides.find('server', message.ride_id);
      this.store.announce(ride);
      this.messages.deliver(message, ride);
    }
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.background.finish();
    await this.background.attempt('note the messages sent', () => this.messages.recordSent());
  }
}
