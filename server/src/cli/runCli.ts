import { Command, CommanderError } from 'commander';

import { migrateDatabase } from '../database/migrate.js';
import { SERVER_VERSION } from '../version.js';
import { addAttachCommand } from './attachCommand.js';
import type { CliContext } from './context.js';
import { describeError } from './describeError.js';
import { addExportCommands } from './exportCommands.js';
import { addGroupCommands } from './groupCommands.js';
import { addImportCommand } from './importCommand.js';
import { addSiteCommands } from './siteCommands.js';
import { addTypeCommands } from './typeCommands.js';
import { addUserCommands } from './userCommands.js';

function createProgram(context: CliContext): Command {
  const program = new Command('keyway')
    .description('Administers the Keyway database at DATABASE_URL.')
    .version(SERVER_VERSION)
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.printOutput(text.trimEnd()),
      writeErr: (text) => context.printError(text.trimEnd()),
    });

  program
    .command('migrate')
    .description('create or upgrade the database schema')
    .action(async () => {
      await migrateDatabase(context.loadConfig().databaseUrl);
      context.printOutput('The database schema is up to date.');
    });
  addSiteCommands(program, context);
  addUserCommands(program, context);
  addGroupCommands(program, context);
  addImportCommand(program, context);
  addExportCommands(program, context);
  addTypeCommands(program, context);
  addAttachCommand(program, context);
  return program;
}

/** Runs the command in `commandArguments`, and returns the exit code. */
export async function runCli(commandArguments: string[], context: CliContext): Promise<number> {
  try {
    await createProgram(context).parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its message or the help.
    if (error instanceof CommanderError) return error.exitCode;
    context.printError(describeError(error));
    return 1;
  }
}
