import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const SERVER_DIRECTORY = path.dirname(import.meta.dirname);
const ENV_FILE = path.join(SERVER_DIRECTORY, '.env');

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected an address such as postgres://user:password@host:5432/database',
  }),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MEDIA_DIRECTORY: z.string().min(1).default('media'),
});

export interface Config {
  databaseUrl: string;
  port: number;
  logLevel: string;
  mediaDirectory: string;
}

/** Reads each setting from the environment, then `server/.env`, then `defaults`. */
export function loadConfig(defaults: Record<string, string> = {}): Config {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const { data, error } = environmentSchema.safeParse({ ...defaults, ...process.env });
  if (error) {
    throw new Error(
      `Invalid configuration in the environment or server/.env:\n${z.prettifyError(error)}`,
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    mediaDirectory: path.resolve(SERVER_DIRECTORY, data.MEDIA_DIRECTORY),
  };
}
