import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently, { type Command, type ConcurrentlyCommandInput } from 'concurrently';
import { invariant } from 'es-toolkit';
import getPort from 'get-port';

import accounts from '../server/dev/accounts.json';
import { waitForServer } from './waitForServer';

// Expo then needs no internet access, opens no window, and writes no second tsconfig.json.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

const runningCommands: Command[] = [];
let hasExited = false;

/** Starts `command` with prefixed output. When any command exits, the others are stopped. */
function startCommand(command: ConcurrentlyCommandInput): void {
  const { commands, result } = concurrently([command], { prefixColors: 'dim' });
  runningCommands.push(...commands);
  void result
    .catch(() => (process.exitCode = 1))
    .finally(() => {
      hasExited = true;
      runningCommands.forEach((runningCommand) => runningCommand.kill());
    });
}

/** Requests the bundle once, so that the printed address opens without a long blank page. */
async function waitForPreviewBundle(previewUrl: string): Promise<boolean> {
  if (!(await waitForServer(previewUrl, () => hasExited))) return false;
  console.log('Building the browser preview. The first build takes about a minute.');
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  invariant(bundlePath, `The page at ${previewUrl} has no script element`);
  return waitForServer(`${previewUrl}${bundlePath}`, () => hasExited);
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

function printSummary(serverPort: number, metroPort: number, previewPort: number): void {
  const lanAddress = getLanAddress();
  const logins = accounts.map(
    ({ role, username, password }) => `    ${role.padEnd(21)}${username.padEnd(14)}${password}`,
  );
  console.log(`
  Keyway is running. Ctrl+C stops it.

  Browser preview        http://localhost:${previewPort}
  Server address         http://localhost:${serverPort}

  On a phone with the development build, on the same network:
    Metro                http://${lanAddress}:${metroPort}
    Server address       http://${lanAddress}:${serverPort}

  Test logins (role, username, password):
${logins.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error("The server's packages are missing. Run `npm ci --prefix server`, then retry.");
    process.exit(1);
  }

  const serverPort = await getPort({ port: Number(process.env.PORT ?? 4000) });
  const serverUrl = `http://localhost:${serverPort}`;
  // The server starts alone, so that a database error is the only message on the screen.
  startCommand({
    name: 'server',
    command: 'npm run --silent dev --prefix server',
    env: { PORT: serverPort },
  });
  if (!(await waitForServer(`${serverUrl}/health`, () => hasExited))) return;

  const metroPort = await getPort({ port: 8081 });
  const previewPort = await getPort({ port: 8082 });
  startCommand({
    name: 'metro',
    command: `expo start --dev-client --port ${metroPort}`,
    env: EXPO_ENVIRONMENT,
  });
  startCommand({
    name: 'preview',
    command: `expo start dev/preview --web --port ${previewPort}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
  if (await waitForPreviewBundle(`http://localhost:${previewPort}`)) {
    printSummary(serverPort, metroPort, previewPort);
  }
}

void startDevelopment();
