import type { Command } from 'commander';

import {
  addGrants,
  copyGroup,
  createGroup,
  deleteGroup,
  getGroup,
  listGroups,
  removeGrants,
  updateGroup,
  type GroupSettings,
} from '../modules/administration/groups.js';
import { GRANTS } from '../modules/auth/grants.js';
import { assertAnyOption, runInTransaction, runWithDatabase, type CliContext } from './context.js';
import { formatTable } from './formatTable.js';

const APPROVAL_LIMIT_OPTION = [
  '--approval-limit <amount>',
  'the largest total that members may approve, or "none" for no limit',
] as const;

function addGrantCommands(program: Command, groups: Command, context: CliContext): void {
  groups
    .command('grant <groupId> <grants...>')
    .description('add grants to a group')
    .action(async (groupId: string, grants: string[]) => {
      await runInTransaction(context, (database) => addGrants(database, groupId, grants));
      context.printOutput(`Granted ${grants.join(', ')} to ${groupId}.`);
    });

  groups
    .command('revoke <groupId> <grants...>')
    .description('remove grants from a group')
    .action(async (groupId: string, grants: string[]) => {
      await runInTransaction(context, (database) => removeGrants(database, groupId, grants));
      context.printOutput(`Revoked ${grants.join(', ')} from ${groupId}.`);
    });

  groups
    .command('grants <groupId>')
    .description('list the grants of a group')
    .action(async (groupId: string) => {
      const group = await runWithDatabase(context, (database) => getGroup(database, groupId));
      context.printOutput(group.grants.join('\n') || `Group ${groupId} has no grants.`);
    });

  program
    .command('grants')
    .description('list every grant, with the groups that have it')
    .action(async () => {
      const allGroups = await runWithDatabase(context, listGroups);
      const rows = GRANTS.map((grant) => [
        grant,
        allGroups.flatMap(({ groupId, grants }) => (grants.includes(grant) ? groupId : [])).join(),
      ]);
      context.printOutput(formatTable(['Grant', 'Groups'], rows));
    });
}

export function addGroupCommands(program: Command, context: CliContext): void {
  const groups = program
    .command('groups')
    .description('manage security groups, their grants and approval limits');

  groups
    .command('create <groupId>')
    .description('create a security group')
    .requiredOption('--name <name>', 'the name of the group')
    .option(...APPROVAL_LIMIT_OPTION)
    .option('--copy-from <groupId>', 'start with the grants and start center of this group')
    .action(async (groupId: string, options: GroupSettings & { copyFrom?: string }) => {
      await runInTransaction(context, async (database) => {
        await createGroup(database, groupId, options);
        if (options.copyFrom) await copyGroup(database, options.copyFrom, groupId);
      });
      context.printOutput(`Created group ${groupId.toLowerCase()}.`);
    });

  groups
    .command('update <groupId>')
    .description('change the name or approval limit of a group')
    .option('--name <name>', 'the name of the group')
    .option(...APPROVAL_LIMIT_OPTION)
    .hook('preAction', assertAnyOption)
    .action(async (groupId: string, options: Partial<GroupSettings>) => {
      await runInTransaction(context, (database) => updateGroup(database, groupId, options));
      context.printOutput(`Updated group ${groupId}.`);
    });

  groups
    .command('delete <groupId>')
    .description('delete a group that has no members')
    .action(async (groupId: string) => {
      await runInTransaction(context, (database) => deleteGroup(database, groupId));
      context.printOutput(`Deleted group ${groupId}.`);
    });

  groups
    .command('list')
    .description('list the security groups')
    .action(async () => {
      const rows = (await runWithDatabase(context, listGroups)).map((group) => [
        group.groupId,
        group.name,
        String(group.memberCount),
        String(group.grants.length),
        group.approvalLimit?.toFixed(2) ?? 'none',
      ]);
      context.printOutput(
        formatTable(['Group', 'Name', 'Members', 'Grants', 'Approval limit'], rows),
      );
    });

  addGrantCommands(program, groups, context);
}
