import type { ReactElement } from 'react';

import type { Portlet } from '../../api/types';
import { Column } from '../../components/layout/Flex';
import { SectionLabel } from '../../components/SectionLabel';
import { CountsPortlet } from './CountsPortlet';
import { DistributionPortlet } from './DistributionPortlet';
import { KpiPortlet } from './KpiPortlet';
import { ResultSetPortlet } from './ResultSetPortlet';

interface PortletViewProps {
  portlet: Portlet;
  /** The tiles directly under the greeting go without their title. */
  isFirst?: boolean;
}

export function PortletView({ portlet, isFirst }: PortletViewProps): ReactElement {
  if (portlet.type === 'kpi') return <KpiPortlet portlet={portlet} />;
  if (portlet.type === 'resultset') return <ResultSetPortlet portlet={portlet} />;
  if (portlet.payload.isDistribution) return <DistributionPortlet portlet={portlet} />;
  return (
    <Column>
      {!isFirst && <SectionLabel title={portlet.title} />}
      <CountsPortlet portlet={portlet} />
    </Column>
  );
}
