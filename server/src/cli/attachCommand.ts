import { resolve } from 'node:path';

import { Argument, type Command } from 'commander';

import { OWNERS } from '../modules/attachments/owners.js';
import type { OwnerType } from '../modules/attachments/schemas.js';
import { attachDocument } from '../modules/importExport/attachDocument.js';
import { runWithDatabase, type CliContext } from './context.js';

export function addAttachCommand(program: Command, context: CliContext): void {
  program
    .command('attach')
    .description('link a document, such as a manual or a drawing, to a record')
    .addArgument(new Argument('<recordType>', 'the kind of record').choices(Object.keys(OWNERS)))
    .argument('<code>', 'its wonum, assetnum or location')
    .argument('<file>', 'the document, which is copied to MEDIA_DIRECTORY')
    .requiredOption('--site <siteId>', 'the site of the record')
    .action(
      async (ownerType: OwnerType, ownerCode: string, file: string, { site }: { site: string }) => {
        const link = { site, ownerType, ownerCode, path: resolve(context.workingDirectory, file) };
        const isAttached = await runWithDatabase(context, (database) =>
          attachDocument(database, context.loadConfig().mediaDirectory, link),
        );
        context.printOutput(
          isAttached ? `Attached ${file} to ${ownerCode}.` : `${ownerCode} already has this file.`,
        );
      },
    );
}
