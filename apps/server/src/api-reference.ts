import 'reflect-metadata';
import { profileSchema } from '@dpr/domain/wire/account';
import { offerSchema } from '@dpr/domain/wire/driver';
import { ERROR_STATUS } from '@dpr/domain/wire/errors';
import { fareSchema } from '@dpr/domain/wire/fare';
import { messageSchema } from '@dpr/domain/wire/message';
import { paymentSchema } from '@dpr/domain/wire/payment';
import { rideSchema } from '@dpr/domain/wire/ride';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, getSchemaPath, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from './app.module.js';
import type { Surroundings } from './common/common.module.js';

/** Shapes that many routes share, described once under these names. */
const NAMED = {
  Fare: fareSchema,
  Message: messageSchema,
  Offer: offerSchema,
  Payment: paymentSchema,
  Profile: profileSchema,
  Ride: rideSchema,
};

/** The OpenAPI document, from the routes and their schemas. */
export async function buildApiReference(): Promise<OpenAPIObject> {
  for (const [id, schema] of Object.entries(NAMED)) z.globalRegistry.add(schema, { id });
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
  const document = SwaggerModule.createDocument(
    app,
    new DocumentBuilder()
      .setTitle('Driver Passenger Ride')
      .addBearerAuth()
      .addGlobalResponse({
        status: 'default',
        description: 'A refusal. Its message is fit to show to a user.',
        schema: { $ref: getSchemaPath('Refusal') },
      })
      .build(),
  );
  const code = { type: 'string', enum: Object.keys(ERROR_STATUS) };
  const Refusal = {
    type: 'object',
    required: ['code', 'message'],
    properties: { code, message: { type: 'string' } },
  };
  const { components } = document;
  return {
    ...document,
    components: { ...components, schemas: { ...components?.schemas, Refusal } },
  };
}
