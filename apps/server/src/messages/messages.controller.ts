import { messageSchema, type Message } from '@dpr/domain/wire/message';
import { Controller } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint, IdParam, Who, type Caller, type Done } from '../common/endpoint.js';
import { MessagesService } from './messages.service.js';

@Controller('me/messages')
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Endpoint('GET', '', {
    for: 'user',
    summary: 'Your unread messages',
    returns: z.array(messageSchema),
  })
  unread(@Who() caller: Caller): Promise<Message[]> {
    return this.messages.unread(caller.id);
  }

  @Endpoint('POST', ':id/read', { for: 'user', summary: 'Mark a message as read' })
  async markRead(@Who() caller: Caller, @IdParam() id: string): Promise<Done> {
    await this.messages.markRead(caller.id, id);
    return {};
  }
}
