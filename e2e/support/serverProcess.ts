import { fork } from 'node:child_process';
import { once } from 'node:events';

import { getDatabaseUrl } from './databases';
import { getMediaDirectory, type DevServer } from './devServer';
import { SERVER_DIRECTORY } from './paths';

/** A process that runs one dev server at a time, so that a test does not wait for it to load. */
export interface ServerProcess {
  startServer(databaseName: string): Promise<DevServer>;
  disconnect(): void;
}

export async function forkServerProcess(): Promise<ServerProcess> {
  const child = fork('dev/testServerProcess.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    silent: true,
  });
  let output = '';
  child.stdout?.on('data', (chunk: Buffer) => (output += chunk));
  child.stderr?.on('data', (chunk: Buffer) => (output += chunk));
  const exitController = new AbortController();
  child.on('close', (exitCode) => {
    exitController.abort(new Error(`The server process exited with code ${exitCode}:\n${output}`));
  });
  const receiveMessage = (): Promise<unknown[]> =>
    once(child, 'message', { signal: exitController.signal });

  await receiveMessage();
  return {
    async startServer(databaseName) {
      output = '';
      child.send({
        databaseUrl: getDatabaseUrl(databaseName),
        mediaDirectory: getMediaDirectory(databaseName),
      });
      const [port] = await receiveMessage();
      return {
        url: `http://127.0.0.1:${port}`,
        processId: Number(child.pid),
        getOutput: () => output,
        async stop() {
          child.send('stop');
          await receiveMessage();
        },
      };
    },
    disconnect: () => child.disconnect(),
  };
}
