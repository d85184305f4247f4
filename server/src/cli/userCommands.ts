import type { Command } from 'commander';

import { generatePassword } from '../modules/administration/generatePassword.js';
import { getSite } from '../modules/administration/sites.js';
import {
  createUser,
  getUser,
  listUsers,
  setPassword,
  updateUser,
  type UserAccount,
  type UserSettings,
} from '../modules/administration/users.js';
import { assertAnyOption } from './assertAnyOption.js';
import { runInTransaction, runWithDatabase, type CliContext } from './context.js';
import { formatTable } from './formatTable.js';

interface UserOptions {
  site: string;
  name: string;
  groups: string[];
  craft?: string;
  temporary?: boolean;
  signIn: boolean;
}

function splitGroupIds(text: string, previousIds: string[] = []): string[] {
  return [...previousIds, ...(text.match(/[^\s,]+/g) ?? [])];
}

function describeState(user: UserAccount): string {
  if (user.isDisabled) return 'disabled';
  if (!user.hasPassword) return 'no password';
  return user.mustChangePassword ? 'must change password' : 'active';
}

function addCreateCommand(users: Command, context: CliContext): void {
  users
    .command('create <username>')
    .description('create a user, with a password from a prompt or standard input')
    .requiredOption('--site <siteId>', 'the site of the user')
    .requiredOption('--name <name>', 'the name that other users see')
    .requiredOption('--groups <groupIds>', 'security groups, separated by commas', splitGroupIds)
    .option('--craft <craft>', 'a trade, such as Electrician')
    .option('--temporary', 'make the user change the password at the first sign-in')
    .option('--no-sign-in', 'set no password: the user can only be assigned work')
    .action(async (username: string, options: UserOptions) => {
      const { site: siteId, name: displayName, temporary: mustChangePassword = false } = options;
      await runInTransaction(context, async (database) => {
        await createUser(database, { ...options, username, siteId, displayName });
        if (!options.signIn) return;
        const password = await context.readPassword();
        await setPassword(database, username, { password, mustChangePassword });
      });
      context.printOutput(`Created user ${username.toLowerCase()}.`);
    });
}

function addResetCommand(users: Command, context: CliContext): void {
  users
    .command('reset-password <username>')
    .description('set a temporary password, and sign the user out everywhere')
    .option('--generate', 'print a generated password instead of asking for one')
    .action(async (username: string, { generate }: { generate?: boolean }) => {
      await runWithDatabase(context, (database) => getUser(database, username));
      const password = generate ? generatePassword() : await context.readPassword();
      await runInTransaction(context, (database) =>
        setPassword(database, username, { password, mustChangePassword: true }),
      );
      context.printOutput(`Reset the password of ${username}, who must change it at sign-in.`);
      if (generate) context.printOutput(`Temporary password, shown only once: ${password}`);
    });
}

export function addUserCommands(program: Command, context: CliContext): void {
  const users = program.command('users').description('create, list, disable and reset users');
  const saveSettings = (username: string, settings: Partial<UserSettings>): Promise<void> =>
    runInTransaction(context, (database) => updateUser(database, username, settings));

  addCreateCommand(users, context);
  addResetCommand(users, context);

  users
    .command('update <username>')
    .description('change the given settings of a user')
    .option('--name <name>', 'the name that other users see')
    .option('--groups <groupIds>', "all of the user's groups, separated by commas", splitGroupIds)
    .option('--craft <craft>', 'a trade, or "" for none')
    .hook('preAction', assertAnyOption)
    .action(async (username: string, { name, groups, craft }: Partial<UserOptions>) => {
      await saveSettings(username, { displayName: name, groups, craft });
      context.printOutput(`Updated user ${username}.`);
    });

  users
    .command('disable <username>')
    .description('block sign-in, and sign the user out everywhere')
    .action(async (username: string) => {
      await saveSettings(username, { isDisabled: true });
      context.printOutput(`Disabled user ${username} and revoked their tokens.`);
    });

  users
    .command('enable <username>')
    .description('let a disabled user sign in again')
    .action(async (username: string) => {
      await saveSettings(username, { isDisabled: false });
      context.printOutput(`Enabled user ${username}.`);
    });

  users
    .command('list')
    .description('list the users')
    .option('--site <siteId>', 'only the users of this site')
    .action(async ({ site }: { site?: string }) => {
      const accounts = await runWithDatabase(context, async (database) =>
        listUsers(database, site && (await getSite(database, site)).siteId),
      );
      const rows = accounts.map((user) => [
        user.username,
        user.displayName,
        user.siteId,
        user.groups.join(','),
        user.craft ?? '',
        describeState(user),
      ]);
      context.printOutput(
        formatTable(['Username', 'Name', 'Site', 'Groups', 'Craft', 'State'], rows),
      );
    });
}
