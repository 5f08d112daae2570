import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { AppModule } from './app.module.js';
import type { Surroundings } from './common/common.module.js';

/** The OpenAPI document, from the routes and their schemas. */
export async function buildApiReference(): Promise<OpenAPIObject> {
  // Preview mode builds no service, so none of its surroundings is needed.
  const app = await NestFactory.create(
    AppModule.with({} as Surroundings, false),
    new FastifyAdapter(),
    {
      preview: true,
      logger: false,
      abortOnError: false,
    },
  );
  return SwaggerModule.createDocument(
    app,
    new DocumentBuilder().setTitle('Driver Passenger Ride').addBearerAuth().build(),
  );
}
