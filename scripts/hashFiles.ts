import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

function listFiles(entryPath: string, ignoredNames: string[]): string[] {
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath)
    .filter((name) => !ignoredNames.includes(name))
    .flatMap((name) => listFiles(path.join(entryPath, name), ignoredNames));
}

/** Hashes the names and contents of the files in `paths`, skipping entries in `ignoredNames`. */
export function hashFiles(paths: string[], ignoredNames: string[] = []): string {
  const hash = createHash('sha256');
  for (const filePath of paths.flatMap((entryPath) => listFiles(entryPath, ignoredNames)).sort()) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}
