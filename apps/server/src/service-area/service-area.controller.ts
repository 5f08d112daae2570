import { serviceAreaSchema, type ServiceArea } from '@dpr/domain/wire/area';
import { Controller } from '@nestjs/common';
import { Endpoint } from '../common/endpoint.js';
import { ServiceAreaService } from './service-area.service.js';

@Controller()
export class ServiceAreaController {
  constructor(private readonly area: ServiceAreaService) {}

  @Endpoint('GET', 'service-area', {
    for: 'user',
    summary: 'Centre, geozone, tariff and payment methods',
    returns: serviceAreaSchema,
  })
  describe(): Promise<ServiceArea> {
    return this.area.describe();
  }
}
