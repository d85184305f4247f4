import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { waitForServer } from '../../dev/waitForServer';
import { copyDatabase, dropDatabase, getDatabaseUrl } from './databases';
import { SERVER_DIRECTORY } from './paths';

export interface DevServer {
  url: string;
  processId: number;
  /** Returns what the server has written to stdout and stderr. */
  getOutput(): string;
  stop(): Promise<void>;
}

export function getMediaDirectory(databaseName: string): string {
  return path.join(tmpdir(), `${databaseName}_media`);
}

/** Copies the database and media files of `templateName`, and returns the copy's name. */
export async function copyServerData(templateName: string): Promise<string> {
  const databaseName = await copyDatabase(templateName);
  await cp(getMediaDirectory(templateName), getMediaDirectory(databaseName), { recursive: true });
  return databaseName;
}

export async function deleteServerData(databaseName: string): Promise<void> {
  await rm(getMediaDirectory(databaseName), { recursive: true, force: true });
  await dropDatabase(databaseName);
}

/** Starts the dev server on a free port. It creates and seeds `databaseName` if that is missing. */
export function startDevServer(databaseName: string): Promise<DevServer> {
  return startServer(['--import', 'tsx', 'dev/main.ts'], databaseName);
}

/** Runs Node with `nodeArguments` in the server's directory. */
export async function startServer(
  nodeArguments: string[],
  databaseName: string,
): Promise<DevServer> {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  await mkdir(getMediaDirectory(databaseName), { recursive: true });

  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: getMediaDirectory(databaseName),
    },
  });
  let output = '';
  child.stdout.on('data', (chunk: Buffer) => (output += chunk));
  child.stderr.on('data', (chunk: Buffer) => (output += chunk));
  let hasExited = false;
  const exit = once(child, 'close').then(() => (hasExited = true));

  if (!(await waitForServer(`${url}/health`, () => hasExited))) {
    throw new Error(
      `node ${nodeArguments.join(' ')} exited with code ${child.exitCode}:\n${output}`,
    );
  }
  return {
    url,
    processId: Number(child.pid),
    getOutput: () => output,
    async stop() {
      // A graceful shutdown would wait for the requests that a fault left unanswered.
      child.kill('SIGKILL');
      await exit;
    },
  };
}
