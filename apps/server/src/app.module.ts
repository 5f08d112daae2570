import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { AuthModule } from './auth/auth.module.js';
import { CommonModule, type Surroundings } from './common/common.module.js';
import { RefusalFilter } from './common/errors.js';
import { ValidationPipe } from './common/validation.js';
import { DemoModule } from './demo/demo.module.js';
import { DispatchModule } from './dispatch/dispatch.module.js';
import { HealthController } from './health.controller.js';
import { MessagesModule } from './messages/messages.module.js';
import { OperatorModule } from './operator/operator.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { RatingsModule } from './ratings/ratings.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { RidesModule } from './rides/rides.module.js';
import { ServiceAreaModule } from './service-area/service-area.module.js';
import { Sweeper } from './sweeper.js';

@Module({
  imports: [
    AuthModule,
    DispatchModule,
    MessagesModule,
    OperatorModule,
    PaymentsModule,
    RatingsModule,
    RealtimeModule,
    RidesModule,
    ServiceAreaModule,
  ],
  controllers: [HealthController],
  providers: [
    Sweeper,
    { provide: APP_FILTER, useClass: RefusalFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
  ],
})
export class AppModule {
  static with(surroundings: Surroundings, demo: boolean): DynamicModule {
    return {
      module: AppModule,
      imports: [CommonModule.with(surroundings), ...(demo ? [DemoModule] : [])],
    };
  }
}
