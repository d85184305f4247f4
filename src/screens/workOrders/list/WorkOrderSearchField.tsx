import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSearchField } from '../../../components/scan/ScanSearchField';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import { OPEN_STATUSES } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface WorkOrderSearchFieldProps {
  totalCount: number | null | undefined;
  onSearch: (text: string) => void;
  onOpen: (woId: string) => void;
}

/** A scanned work order opens. A scanned asset or location lists its open work. */
export function WorkOrderSearchField({
  totalCount,
  onSearch,
  onOpen,
}: WorkOrderSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lookup = useCodeLookup(['workOrder', 'asset', 'location'], (match) => {
    const { type, id, code, description } = match;
    if (type === 'workOrder') return onOpen(id);
    const ownerFilter = type === 'asset' ? { assetnum: code } : { location: code };
    navigation.push('FilteredWorkOrders', {
      title: description,
      filter: { ...ownerFilter, status: OPEN_STATUSES },
    });
  });
  const label = t('workOrders.list.search');

  return (
    <>
      <ScanSearchField
        accessibilityLabel={label}
        placeholder={totalCount ? t('workOrders.list.searchCount', { count: totalCount }) : label}
        scanHint={t('workOrders.list.scanHint')}
        onSearch={onSearch}
        onScan={lookup.handleCode}
      />
      {lookup.sheet}
    </>
  );
}
