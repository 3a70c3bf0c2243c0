import { existsSync } from 'node:fs';
import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const originSchema = z
  .string()
  .regex(/^https?:\/\/[^/:*]+(:(\d+|\*))?$/, 'Expected an origin such as https://example.com');

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT_REQUEST_COUNT: positiveIntegerSchema.default(60),
  RATE_LIMIT_WINDOW_SECONDS: positiveIntegerSchema.max(86_400).default(900),
  ACCOUNT_QUOTA_BYTES: positiveIntegerSchema.default(5 * 1024 ** 3),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Returns the process environment, completed from `.env` if that file exists. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Validates the configuration variables. An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
