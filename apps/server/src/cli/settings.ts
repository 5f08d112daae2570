import { resolve } from 'node:path';
import { z } from 'zod';
import { validate } from '../common/validation.js';
import type { Mode } from '../installation.js';

const A_PORT = 'Give a port number, such as 3000.';
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const environmentSchema = z.object({
  PORT: z.coerce.number(A_PORT).int(A_PORT).min(0, A_PORT).max(65_535, A_PORT).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://.')
    .optional(),
  CHECKOUT: z.literal('local').optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
      "Give your proxies' addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8.",
    )
    .optional(),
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
