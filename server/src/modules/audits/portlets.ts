import { assets, locations } from '../../database/schema/assets.js';
import { getSiteDate } from '../../siteDates.js';
import { buildAssetCondition } from '../assets/assetRecords.js';
import { buildLocationCondition } from '../assets/locationRecords.js';
import { assetQuerySchema, locationQuerySchema } from '../assets/schemas.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';
import type { ListLink, PortletCount } from '../portlets/schemas.js';

type LinkedCount = Promise<Pick<PortletCount, 'count' | 'link'>>;

async function countAssets(
  { database, user }: UserContext,
  filter: ListLink['filter'],
): LinkedCount {
  const condition = buildAssetCondition(user, assetQuerySchema.parse(filter));
  return { count: await database.$count(assets, condition), link: { list: 'assets', filter } };
}

async function countDueLocations({ database, user }: UserContext): LinkedCount {
  const filter = { hasAssets: 'true', auditDueBy: getSiteDate(user.site), sort: 'auditDue' };
  const condition = buildLocationCondition(user, locationQuerySchema.parse(filter));
  return {
    count: await database.$count(locations, condition),
    link: { list: 'locations', filter },
  };
}

async function computeAuditCounts(context: UserContext): Promise<PortletContent> {
  const dueLocations = await countDueLocations(context);
  const missingAssets = await countAssets(context, { missing: 'true' });
  const notReadyAssets = await countAssets(context, { status: 'NOT READY' });
  const counts: PortletCount[] = [
    { label: 'Audits due', tone: 'neutral', ...dueLocations },
    { label: 'Missing', tone: 'danger', ...missingAssets },
    { label: 'Not ready', tone: 'warning', ...notReadyAssets },
  ];
  return { type: 'counts', payload: { counts } };
}

export const auditCountsSource: PortletSource = {
  name: 'auditCounts',
  grant: 'audits.read',
  compute: computeAuditCounts,
};
