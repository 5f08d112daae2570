import 'reflect-metadata';
import { openDatabase, type Database, type DatabaseLocation } from '@dpr/db';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { destination, pino } from 'pino';
import { AppModule } from './app.module.js';
import { systemClock, type Clock } from './common/clock.js';
import { Log } from './common/log.js';
import { createHttpAdapter } from './http.js';
import { prepareInstallation, type Mode } from './installation.js';
import type { CheckoutService } from './payments/checkout/checkout-service.js';
import { LocalCheckout } from './payments/checkout/local-checkout.js';
import { Events } from './realtime/events.js';
import { Sweeper } from './sweeper.js';

export interface ApplicationOptions extends Partial<DatabaseLocation> {
  /** Left out for an operator's command, which suits either kind of database. */
  mode?: Mode;
  clock?: Clock;
  checkout?: CheckoutService | 'local' | null;
  trustProxy?: string;
  logLevel?: string;
}

export interface Application {
  app: NestFastifyApplication;
  database: Database;
  close(): Promise<void>;
}

/** Every service, on an open database. Nothing listens yet. */
export async function createApplication(options: ApplicationOptions): Promise<Application> {
  const {
    mode,
    databaseUrl,
    dataDir = 'data/real',
    clock = systemClock,
    logLevel = 'info',
  } = options;
  const { checkout: chosen = mode === 'demo' ? 'local' : null } = options;
  const log = new Log(pino({ level: logLevel }, destination(2)));
  const database = await openDatabase({ databaseUrl, dataDir });
  try {
    await prepareInstallation(database, mode);
  } catch (error) {
    await database.close();
    throw error;
  }

  const events = new Events(databaseUrl, log);
  const checkout = chosen === 'local' ? new LocalCheckout(database, clock) : chosen;
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.with({ database, clock, log, events, checkout }, mode === 'demo'),
    createHttpAdapter(log, options.trustProxy),
    { logger: false, abortOnError: false, bodyParser: false },
  );
  const sweeper = app.get(Sweeper);
  return {
    app,
    database,
    close: async () => {
      await app.close();
      await sweeper.stop();
      await events.close();
      await database.close();
    },
  };
}
