import Cog from 'lucide-react-native/icons/cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailLayout } from '../../components/layout/ListDetailLayout';
import type { ScreenProps } from '../../navigation/types';
import { AssetDetail } from '../assets/detail/AssetDetailScreen';
import { AuditSummary } from './AuditSummary';

export function AuditSummaryScreen({
  route,
  navigation,
}: ScreenProps<'AuditSummary'>): ReactElement {
  const { auditId, initialSelectedId } = route.params;
  const { t } = useTranslation();
  return (
    <ListDetailLayout
      initialSelectedId={initialSelectedId}
      renderList={(selection) => <AuditSummary auditId={auditId} {...selection} />}
      renderDetail={(assetnum) => <AssetDetail assetnum={assetnum} />}
      onNavigate={(assetnum) => navigation.push('AssetDetail', { assetnum })}
      emptyDetail={{
        icon: Cog,
        title: t('assets.picker.asset'),
        advice: t('audits.summary.selectAdvice'),
      }}
    />
  );
}
