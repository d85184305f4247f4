import { existsSync } from 'node:fs';
import path from 'node:path';

import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const SERVER_DIRECTORY = path.dirname(import.meta.dirname);
const ENV_FILE = path.join(SERVER_DIRECTORY, '.env');

const originSchema = z
  .string()
  .refine(
    (text) => URL.parse(text)?.origin === text,
    'Expected an origin such as https://portal.example.com, without a path',
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected an address such as postgres://user:password@host:5432/database',
  }),
  LISTEN_ADDRESS: z
    .union([z.ipv4(), z.ipv6()], 'Expected an IP address such as 127.0.0.1 or 0.0.0.0')
    .default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MEDIA_DIRECTORY: z.string().default('media'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((text) => text.split(',').map((origin) => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
});

export interface Config {
  databaseUrl: string;
  listenAddress: string;
  port: number;
  logLevel: string;
  mediaDirectory: string;
  trustedProxyCount: number;
  corsOrigins: string[];
}

/** Reads each setting from the environment, then `server/.env`, then `defaults`. Empty is unset. */
export function loadConfig(defaults: Record<string, string> = {}): Config {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const variables = { ...defaults, ...pickBy(process.env, Boolean) };
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    throw new Error(
      `Invalid configuration in the environment or server/.env:\n${z.prettifyError(error)}`,
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    listenAddress: data.LISTEN_ADDRESS,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    mediaDirectory: path.resolve(SERVER_DIRECTORY, data.MEDIA_DIRECTORY),
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    corsOrigins: data.CORS_ORIGINS,
  };
}
