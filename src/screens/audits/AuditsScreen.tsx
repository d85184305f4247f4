import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopTabs } from '../../components/TopTabs';
import { useHasGrant } from '../../hooks/useProfile';
import { AuditLocationBrowser } from './AuditLocationBrowser';
import { PastAuditBrowser } from './PastAuditsScreen';

const TAB_KEYS = ['locations', 'past'] as const;

export function AuditsScreen(): ReactElement {
  const { t } = useTranslation();
  const canPerform = useHasGrant('audits.perform');
  const [selectedKey, setSelectedKey] = useState<(typeof TAB_KEYS)[number]>('locations');
  const title = t('audits.title');
  if (!canPerform) return <PastAuditBrowser title={title} />;

  const Browser = selectedKey === 'past' ? PastAuditBrowser : AuditLocationBrowser;
  const tabs = TAB_KEYS.map((key) => ({ key, label: t(`audits.list.${key}`) }));
  return (
    <Browser
      title={title}
      tabs={<TopTabs tabs={tabs} selectedKey={selectedKey} onSelect={setSelectedKey} />}
    />
  );
}
