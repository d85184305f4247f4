import { text } from 'node:stream/consumers';

import promptPassword from '@inquirer/password';

import { loadConfig } from '../config.js';
import { InputError } from '../modules/administration/errors.js';
import { runCli } from './runCli.js';

/** A password is never an argument, which shell history and the process list would show. */
async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await promptPassword({ message: 'Password:', mask: true });
  if (password !== (await promptPassword({ message: 'Repeat the password:', mask: true }))) {
    throw new InputError('The passwords differ. Nothing was changed.');
  }
  return password;
}

process.exitCode = await runCli(process.argv.slice(2), {
  loadConfig,
  // npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  printOutput: console.log,
  printError: console.error,
  readPassword,
});
