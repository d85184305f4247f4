import { existsSync } from 'node:fs';

import { z } from 'zod';

const ENV_FILE = new URL('../.env', import.meta.url);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected an address such as postgres://user:password@host:5432/database',
  }),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  databaseUrl: string;
  port: number;
  logLevel: string;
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
  return { databaseUrl: data.DATABASE_URL, port: data.PORT, logLevel: data.LOG_LEVEL };
}
