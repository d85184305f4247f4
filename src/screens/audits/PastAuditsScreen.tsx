import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/forms/SearchField';
import { ListDetailLayout } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { useNestedSelection } from '../../components/layout/useNestedSelection';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootParamList, ScreenProps } from '../../navigation/types';
import { AuditSummary } from './AuditSummary';
import { PastAuditList } from './PastAuditList';

interface PastAuditBrowserProps extends Partial<RootParamList['PastAudits']> {
  title: string;
  tabs?: ReactNode;
}

function SummaryPane({ auditId }: { auditId: string }): ReactElement {
  const navigation = useAppNavigation();
  const selection = useNestedSelection({
    openInTwoPanes: (initialSelectedId) =>
      navigation.push('AuditSummary', { auditId, initialSelectedId }),
    openDetail: (assetnum) => navigation.push('AssetDetail', { assetnum }),
  });
  return <AuditSummary auditId={auditId} {...selection} />;
}

/** Finished audits, beside the summary of the open one on a wide window. */
export function PastAuditBrowser({
  title,
  tabs,
  location,
  initialSelectedId,
}: PastAuditBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  return (
    <ListDetailLayout
      initialSelectedId={initialSelectedId}
      renderList={(selection) => (
        <Screen title={title} tabs={tabs} layout="fill">
          <ListToolbar>
            <SearchField placeholder={t('audits.list.searchAudits')} onSearch={setSearch} />
          </ListToolbar>
          <PastAuditList location={location} search={search} {...selection} />
        </Screen>
      )}
      renderDetail={(auditId) => <SummaryPane auditId={auditId} />}
      onNavigate={(auditId) => navigation.push('AuditSummary', { auditId })}
      emptyDetail={{
        icon: ScanSearch,
        title: t('audits.list.selectAudit'),
        advice: t('audits.list.selectAuditAdvice'),
      }}
    />
  );
}

export function PastAuditsScreen({ route }: ScreenProps<'PastAudits'>): ReactElement {
  const { t } = useTranslation();
  return <PastAuditBrowser title={t('audits.list.past')} {...route.params} />;
}
