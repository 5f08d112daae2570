import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { baseMapSchema } from '@dpr/domain/wire/base-map';
import { Controller, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Endpoint, Who, type Caller } from '../common/endpoint.js';
import { RateLimit } from '../common/rate-limit.js';
import { CityService } from './city.service.js';

@Controller('map')
export class MapController {
  private readonly downloads = new RateLimit('map downloads', { count: 60, seconds: 60 });

  constructor(private readonly city: CityService) {}

  @Endpoint('GET', '', { for: 'user', summary: "The city's base map", returns: baseMapSchema })
  async download(
    @Who() caller: Caller,
    @Req() { headers }: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { baseMap, baseMapTag } = await this.city.current();
    const isHeld = headers['if-none-match']?.includes(baseMapTag);
    if (!isHeld) await this.downloads.take(caller.id);

    reply.headers({
      etag: baseMapTag,
      'cache-control': 'private, no-cache',
      vary: 'Accept-Encoding',
    });
    if (isHeld) return reply.code(304).send();
    reply.type('application/json');
    return headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(baseMap)
      : reply.send(await promisify(gunzip)(baseMap));
  }
}
