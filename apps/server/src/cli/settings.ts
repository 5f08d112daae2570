import { resolve } from 'node:path';
import { z } from 'zod';
import { validate } from '../common/validation.js';
import type { Mode } from '../installation.js';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://.')
    .optional(),
  CHECKOUT: z.literal('local').optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  checkout?: 'local';
  trustProxy?: string;
  logLevel: string;
}

export function readSettings(mode: Mode = 'serve'): Settings {
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const env = validate(environmentSchema, Object.fromEntries(given));
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR ?? (mode === 'demo' ? 'data/demo' : 'data/real')),
    databaseUrl: env.DATABASE_URL,
    checkout: env.CHECKOUT,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}
