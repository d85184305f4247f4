import { Option, type Command } from 'commander';

import {
  createSite,
  listSites,
  updateSite,
  type SiteSettings,
} from '../modules/administration/sites.js';
import { assertAnyOption } from './assertAnyOption.js';
import { runInTransaction, runWithDatabase, type CliContext } from './context.js';
import { formatTable } from './formatTable.js';

type SiteOptions = Omit<SiteSettings, 'allowsNegativeBalances'> & {
  negativeBalances?: 'allow' | 'refuse';
};

function addSettingOptions(command: Command, { isMandatory }: { isMandatory: boolean }): Command {
  const options = [
    new Option('--name <name>', 'the name that users see'),
    new Option('--time-zone <zone>', 'an IANA time zone, such as America/Chicago'),
    new Option('--currency <code>', 'an ISO 4217 code, such as USD'),
  ];
  for (const option of options) command.addOption(option.makeOptionMandatory(isMandatory));
  return command.addOption(
    new Option('--negative-balances <rule>', 'whether an issue may exceed the balance').choices([
      'allow',
      'refuse',
    ]),
  );
}

function getSettings({ negativeBalances, ...settings }: SiteOptions): SiteSettings {
  return { ...settings, allowsNegativeBalances: negativeBalances && negativeBalances === 'allow' };
}

export function addSiteCommands(program: Command, context: CliContext): void {
  const sites = program.command('sites').description('create, list and configure sites');

  addSettingOptions(sites.command('create <siteId>'), { isMandatory: true })
    .description('create a site')
    .action(async (siteId: string, options: SiteOptions) => {
      await runInTransaction(context, (database) =>
        createSite(database, siteId, getSettings(options)),
      );
      context.printOutput(`Created site ${siteId}.`);
    });

  addSettingOptions(sites.command('update <siteId>'), { isMandatory: false })
    .description('change the given settings of a site')
    .hook('preAction', assertAnyOption)
    .action(async (siteId: string, options: SiteOptions) => {
      await runInTransaction(context, (database) =>
        updateSite(database, siteId, getSettings(options)),
      );
      context.printOutput(`Updated site ${siteId}.`);
    });

  sites
    .command('list')
    .description('list the sites')
    .action(async () => {
      const rows = (await runWithDatabase(context, listSites)).map((site) => [
        site.siteId,
        site.name,
        site.timeZone,
        site.currency,
        site.allowsNegativeBalances ? 'allow' : 'refuse',
      ]);
      const header = ['Site', 'Name', 'Time zone', 'Currency', 'Negative balances'];
      context.printOutput(formatTable(header, rows));
    });
}
