// Importing this module gives the test file its own database and an app that uses it.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { pino } from 'pino';
import { afterAll, inject } from 'vitest';

import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../dev/databases.js';
import { createApp } from '../src/app.js';
import { openDatabase } from '../src/database/client.js';

export interface TestClient {
  token: string;
}

const templateUrl = inject('templateDatabaseUrl');
const templateName = getDatabaseName(templateUrl);
const databaseUrl = replaceDatabaseName(templateUrl, `${templateName}_${randomUUID().slice(0, 8)}`);
await createDatabase(databaseUrl, templateName);

export const logger = pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' });
export const database = openDatabase(databaseUrl, logger);
export const mediaDirectory = await mkdtemp(join(tmpdir(), 'keyway-media-'));
export const app = createApp({ database, logger, mediaDirectory });

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

async function sendRequest(client: TestClient | null, path: string, init: RequestInit) {
  const headers = new Headers(init.headers);
  if (client) headers.set('Authorization', `Bearer ${client.token}`);
  const response = await app.request(path, { ...init, headers });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text ? JSON.parse(text) : null,
  };
}

export function getJson(
  client: TestClient | null,
  path: string,
  headers: Record<string, string> = {},
) {
  return sendRequest(client, path, { headers });
}

export function postJson(client: TestClient | null, path: string, body?: unknown) {
  const headers = { 'Content-Type': 'application/json' };
  return sendRequest(client, path, { method: 'POST', headers, body: JSON.stringify(body) });
}

export function postForm(client: TestClient, path: string, fields: Record<string, string | File>) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  return sendRequest(client, path, { method: 'POST', body });
}
