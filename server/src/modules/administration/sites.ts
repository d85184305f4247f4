import { eq, sql } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../../database/client.js';
import { sites } from '../../database/schema/security.js';
import { InputError, parseInput } from './errors.js';
import { identifierSchema, nameSchema } from './schemas.js';

export type Site = typeof sites.$inferSelect;

/** Intl also accepts abbreviations, and takes "BST" for Bangladesh. */
function isIanaTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error === null && /\/|^UTC$/i.test(timeZone);
}

const settingsSchema = z.object({
  name: nameSchema,
  timeZone: z.string().refine(isIanaTimeZone, {
    error: ({ input }) => `"${String(input)}" is not an IANA time zone, such as America/Chicago.`,
  }),
  currency: z
    .string()
    .toUpperCase()
    .refine((currency) => Intl.supportedValuesOf('currency').includes(currency), {
      error: ({ input }) => `"${String(input)}" is not an ISO 4217 code, such as USD.`,
    }),
  allowsNegativeBalances: z.boolean().optional(),
});
export type SiteSettings = z.input<typeof settingsSchema>;

/**
 * Returns PostgreSQL's spelling of `timeZone`, which reports and KPIs pass to it. Intl's can be a
 * legacy name, such as Asia/Calcutta, that the database's system lacks.
 */
async function resolveTimeZone(database: Database, timeZone: string): Promise<string> {
  const {
    rows: [zone],
  } = await database.execute<{ name: string }>(
    sql`select name from pg_timezone_names where lower(name) = lower(${timeZone})`,
  );
  if (zone) return zone.name;
  throw new InputError(
    `PostgreSQL does not know the time zone "${timeZone}". Use its current IANA name.`,
  );
}

export function listSites(database: Database): Promise<Site[]> {
  return database.select().from(sites).orderBy(sites.siteId);
}

function findSite(allSites: Site[], siteId: string): Site | undefined {
  return allSites.find((site) => site.siteId.toLowerCase() === siteId.toLowerCase());
}

/** Returns the site whose ID is `siteId` in any letter case. */
export async function getSite(database: Database, siteId: string): Promise<Site> {
  const allSites = await listSites(database);
  const site = findSite(allSites, siteId);
  if (site) return site;
  const advice =
    allSites.length > 0
      ? `The sites are ${allSites.map((site) => site.siteId).join(', ')}.`
      : 'Create one with "sites create".';
  throw new InputError(`Unknown site "${siteId}". ${advice}`);
}

export async function createSite(
  database: Database,
  siteId: string,
  settings: SiteSettings,
): Promise<void> {
  const site = parseInput(settingsSchema.extend({ siteId: identifierSchema }), {
    ...settings,
    siteId,
  });
  if (findSite(await listSites(database), siteId)) {
    throw new InputError(`Site "${siteId}" already exists. Change it with "sites update".`);
  }
  const timeZone = await resolveTimeZone(database, site.timeZone);
  await database.insert(sites).values({ ...site, timeZone });
}

export async function updateSite(
  database: Database,
  siteId: string,
  settings: Partial<SiteSettings>,
): Promise<void> {
  const site = await getSite(database, siteId);
  const values = parseInput(settingsSchema.partial(), settings);
  const timeZone = values.timeZone && (await resolveTimeZone(database, values.timeZone));
  await database
    .update(sites)
    .set({ ...values, timeZone })
    .where(eq(sites.siteId, site.siteId));
}
