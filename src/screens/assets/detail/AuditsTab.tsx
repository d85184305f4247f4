import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNestedSelection } from '../../../components/layout/useNestedSelection';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Location } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { PastAuditList } from '../../audits/PastAuditList';

export function AuditsTab({ location: { id: location } }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selection = useNestedSelection({
    openInTwoPanes: (initialSelectedId) =>
      navigation.push('PastAudits', { location, initialSelectedId }),
    openDetail: (auditId) => navigation.push('AuditSummary', { auditId }),
  });
  return (
    <>
      <ListToolbar>
        <SectionLabel title={t('audits.list.past')} />
      </ListToolbar>
      <PastAuditList location={location} {...selection} />
    </>
  );
}
