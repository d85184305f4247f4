// Runs each argument as a CLI command, and prints the durations and outputs as JSON. One process
// runs them all, so that its start-up time does not hide how a command's time grows.
import { runCli } from '../src/cli/runCli.js';
import { loadConfig } from '../src/config.js';

const results = [];
for (const command of process.argv.slice(2)) {
  const outputs: string[] = [];
  const startTime = performance.now();
  const exitCode = await runCli(command.split(' '), {
    loadConfig,
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    printOutput: (text) => outputs.push(text),
    printError: console.error,
    readPassword: () => Promise.resolve(crypto.randomUUID()),
  });
  if (exitCode !== 0) throw new Error(`"${command}" exited with code ${exitCode}`);
  results.push({ command, durationMs: performance.now() - startTime, output: outputs.join('\n') });
}
console.log(JSON.stringify(results));
