import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { hashFiles } from '../../scripts/hashFiles';
import { ROOT_DIRECTORY } from './paths';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const SOURCE_PATHS = [
  'src',
  'assets',
  'dev',
  'scripts',
  'package-lock.json',
  'babel.config.js',
].map((sourcePath) => path.join(ROOT_DIRECTORY, sourcePath));
const IGNORED_NAMES = ['__tests__', 'testing', 'fakeServer', '.expo', 'dist', 'generated'];

/** Exports the preview unless its sources are unchanged, and returns the output directory. */
export async function exportPreview(): Promise<string> {
  const stampPath = path.join(OUTPUT_DIRECTORY, `${hashFiles(SOURCE_PATHS, IGNORED_NAMES)}.stamp`);
  if (!existsSync(stampPath)) {
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--platform', 'web'],
      { cwd: PREVIEW_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' } },
    );
    writeFileSync(stampPath, '');
  }
  return OUTPUT_DIRECTORY;
}

export async function servePreview(directory: string): Promise<{ url: string; close(): void }> {
  // With `maxAge`, a restart of the app reuses the browser's compiled bundle.
  const server = createServer(sirv(directory, { maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
