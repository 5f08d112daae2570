import { Module } from '@nestjs/common';
import { CityService } from './city.service.js';
import { MapController } from './map.controller.js';
import { GazetteerSearch, PlaceSearch } from './place-search.js';
import { PlacesController } from './places.controller.js';

@Module({
  controllers: [PlacesController, MapController],
  providers: [CityService, { provide: PlaceSearch, useClass: GazetteerSearch }],
  exports: [CityService],
})
export class PlacesModule {}
