import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { DriversModule } from '../drivers/drivers.module.js';
import { RidesModule } from '../rides/rides.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { DeletionService } from './deletion.service.js';
import { ProfileController } from './profile.controller.js';
import { ProfilesService } from './profiles.service.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [DriversModule, RidesModule],
  controllers: [AuthController, ProfileController],
  providers: [
    AuthService,
    DeletionService,
    ProfilesService,
    SessionsService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [AuthService, ProfilesService, SessionsService],
})
export class AuthModule {}
