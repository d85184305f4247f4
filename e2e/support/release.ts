import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { pick } from 'es-toolkit';

import { waitForServer } from '../../dev/waitForServer';
import type { DevServer } from './devServer';
import { SERVER_DIRECTORY } from './paths';

const runProgram = promisify(execFile);

/** Without the developer's settings, so that a release reads only its own `.env`. */
const RELEASE_ENVIRONMENT = pick(process.env, ['PATH', 'NODE_ENV']);

/** Builds the server into a new directory without its dev packages, and returns that directory. */
export async function buildRelease(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'keyway-release-'));
  await runProgram('npm', ['run', 'build', '--', '--outDir', path.join(directory, 'dist')], {
    cwd: SERVER_DIRECTORY,
  });
  for (const name of ['package.json', 'drizzle']) {
    await cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }

  const packageJson = await readFile(path.join(directory, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(packageJson) as { dependencies: object };
  for (const name of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
  return directory;
}

/** Runs a shell `script` in which `keyway` is the release's CLI, and returns its output. */
export async function runReleaseScript(
  directory: string,
  script: string,
  input: string,
): Promise<string> {
  const definition = 'keyway() { node dist/cli/main.js "$@"; }';
  const result = runProgram('sh', ['-ec', `${definition}\n${script}`], {
    cwd: directory,
    env: RELEASE_ENVIRONMENT,
  });
  result.child.stdin?.end(input);
  return (await result).stdout;
}

/** Starts the release, whose `.env` must make it listen at `url`. It must stop cleanly on SIGTERM. */
export async function startRelease(directory: string, url: string): Promise<DevServer> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: directory,
    env: RELEASE_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const outputChunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  const exit = once(child, 'close');
  if (!(await waitForServer(`${url}/health`, () => child.exitCode !== null))) {
    throw new Error(`The release exited with code ${child.exitCode}`);
  }
  return {
    url,
    processId: Number(child.pid),
    getOutput: () => Buffer.concat(outputChunks).toString(),
    async stop() {
      child.kill('SIGTERM');
      await exit;
      if (child.exitCode !== 0) throw new Error(`SIGTERM gave exit code ${child.exitCode}`);
    },
  };
}
