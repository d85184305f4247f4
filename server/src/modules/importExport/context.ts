import { memoize } from 'es-toolkit';

import type { Database } from '../../database/client.js';
import { InputError } from '../administration/errors.js';
import { getSite, type Site } from '../administration/sites.js';
import type { ImportOptions } from './importOptions.js';
import type { ImportReport } from './ImportReport.js';
import { selectReferencedRecords, type RecordsByCode, type Reference } from './reference.js';

export interface SiteScope {
  database: Database;
  /** Throws if the command named no site. Types that all sites share never call it. */
  getSite: () => Site;
}

export interface SiteContext extends SiteScope {
  /** Queries once for each `reference`. */
  loadReferencedRecords: (reference: Reference) => Promise<RecordsByCode>;
}

export interface ImportContext extends SiteContext {
  options: ImportOptions;
  report: ImportReport;
  reportProgress: (processedCount: number, totalCount: number) => void;
}

export async function createSiteContext(database: Database, siteId?: string): Promise<SiteContext> {
  const site = siteId === undefined ? undefined : await getSite(database, siteId);
  const scope: SiteScope = {
    database,
    getSite() {
      if (!site) throw new InputError('These records belong to a site. Add --site <siteId>.');
      return site;
    },
  };
  return {
    ...scope,
    loadReferencedRecords: memoize((reference: Reference) =>
      selectReferencedRecords(scope, reference),
    ),
  };
}
