import { getSiteDate } from '../../siteDates.js';
import type { UserContext } from '../auth/sessionUser.js';
import { computeCounts } from '../portlets/counts.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';

function computeAuditCounts(context: UserContext): Promise<PortletContent> {
  const today = getSiteDate(context.user.site);
  const dueLocations = { hasAssets: 'true', auditDueBy: today, sort: 'auditDue' };
  return computeCounts(context, [
    { label: 'Audits due', tone: 'neutral', list: 'locations', filter: dueLocations },
    { label: 'Missing', tone: 'danger', list: 'assets', filter: { missing: 'true' } },
    { label: 'Not ready', tone: 'warning', list: 'assets', filter: { status: 'NOT READY' } },
  ]);
}

export const auditCountsSource: PortletSource = {
  name: 'auditCounts',
  grant: 'audits.read',
  compute: computeAuditCounts,
};
