import { ratingSchema, type Rating } from '@dpr/domain/wire/trip';
import { Body, Controller } from '@nestjs/common';
import { Endpoint, IdParam, Who, type Caller, type Done } from '../common/endpoint.js';
import { RatingsService } from './ratings.service.js';

@Controller('rides/:id')
export class RatingsController {
  constructor(private readonly ratings: RatingsService) {}

  @Endpoint('POST', 'rating', { for: 'user', summary: 'Rate the other side, and dismiss the ride' })
  async rate(
    @Who() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: ratingSchema }) rating: Rating,
  ): Promise<Done> {
    await this.ratings.rate(caller, id, rating);
    return {};
  }
}
