import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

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
