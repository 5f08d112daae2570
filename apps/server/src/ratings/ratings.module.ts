import { Module } from '@nestjs/common';
import { RidesModule } from '../rides/rides.module.js';
import { RatingsController } from './ratings.controller.js';
import { RatingsService } from './ratings.service.js';

@Module({ imports: [RidesModule], controllers: [RatingsController], providers: [RatingsService] })
export class RatingsModule {}
