import { Module } from '@nestjs/common';
import { MessagesController } from './messages.controller.js';
import { MessagesService } from './messages.service.js';
import { LocalPushService, PushService } from './push.service.js';

@Module({
  controllers: [MessagesController],
  providers: [MessagesService, { provide: PushService, useClass: LocalPushService }],
  exports: [MessagesService],
})
export class MessagesModule {}
