import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';

import { once as callOnce } from 'es-toolkit';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

import { loadDevConfig } from '../dev/databases.js';
import type { Config } from '../src/config.js';
import { startServer } from '../src/server.js';
import { database, logger, mediaDirectory, type TestClient } from './testServer.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const databaseUrl = database.$client.options.connectionString!;

export function waitUntil(isDone: () => unknown) {
  return vi.waitUntil(isDone, { timeout: 25_000, interval: 20 });
}

/** Starts a production server in this process, for the running test. */
export async function startInstance(overrides: Partial<Config> = {}) {
  const settings = { databaseUrl, mediaDirectory, listenAddress: LOOPBACK_ADDRESS, port: 0 };
  const server = await startServer({ ...loadDevConfig(), ...settings, ...overrides }, logger);
  const stop = callOnce(server.stop);
  onTestFinished(stop);
  return { url: `http://${LOOPBACK_ADDRESS}:${server.port}`, stop };
}

/** Starts the production entry in a child process, for the running test. */
export async function spawnInstance(url: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: join(import.meta.dirname, '..'),
    env: {
      ...process.env,
      DATABASE_URL: url,
      MEDIA_DIRECTORY: mediaDirectory,
      LISTEN_ADDRESS: LOOPBACK_ADDRESS,
      PORT: '0',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exit;
  };
  onTestFinished(kill);
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return { url: `http://${LOOPBACK_ADDRESS}:${JSON.parse(firstLogLine).port}`, kill };
}

/** Starts a TCP proxy to the test database, so that a test can interrupt it for its instances only. */
export async function startDatabaseProxy() {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect({ host, port, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => void server.close());

  return {
    buildUrl(applicationName: string) {
      const url = new URL(databaseUrl);
      url.host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
      url.searchParams.set('application_name', applicationName);
      return url.href;
    },
    interrupt() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    resume() {
      isAvailable = true;
    },
  };
}

export function postToInstance(client: TestClient, url: string, body: object) {
  const headers = { Authorization: `Bearer ${client.token}`, 'Content-Type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}
