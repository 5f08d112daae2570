import type { Message } from '@dpr/domain/wire/message';
import { Injectable } from '@nestjs/common';
import { Events, userRoom } from '../realtime/events.js';

export abstract class PushService {
  abstract send(userId: string, message: Message): Promise<void>;
}

/** Uses no vendor: the app turns the event into a banner or a local notification. */
@Injectable()
export class LocalPushService implements PushService {
  constructor(private readonly events: Events) {}

  async send(userId: string, message: Message): Promise<void> {
    this.events.emit(userRoom(userId), 'message', message);
  }
}
