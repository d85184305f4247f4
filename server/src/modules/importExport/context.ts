import type { Database } from '../../database/client.js';
import { InputError } from '../administration/errors.js';
import { getSite, type Site } from '../administration/sites.js';
import type { ImportReport } from './ImportReport.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface ImportOptions {
  path: string;
  site?: string;
  sheet?: string;
  /** `field=column` */
  map?: string[];
  /** `field=value` */
  default?: string[];
  /** `field:cell=value` */
  translate?: string[];
  /** Column headers. */
  ignore?: string[];
  dateOrder?: DateOrder;
  decimal?: DecimalSeparator;
  dryRun?: boolean;
}

export interface SiteContext {
  database: Database;
  /** Throws if the command named no site. Types that all sites share never call it. */
  getSite: () => Site;
}

export interface ImportContext extends SiteContext {
  options: ImportOptions;
  report: ImportReport;
  reportProgress: (savedCount: number, totalCount: number) => void;
}

export async function createSiteContext(database: Database, siteId?: string): Promise<SiteContext> {
  const site = siteId === undefined ? undefined : await getSite(database, siteId);
  return {
    database,
    getSite() {
      if (!site) throw new InputError('These records belong to a site. Add --site <siteId>.');
      return site;
    },
  };
}
