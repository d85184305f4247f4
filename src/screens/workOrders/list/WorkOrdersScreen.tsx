import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from './FilterChips';
import { buildListFilter, useListSettings } from './listSettings';
import { WorkOrderBrowser } from './WorkOrderBrowser';

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [settings, changeSettings] = useListSettings();
  const filter = useMemo(() => buildListFilter(settings), [settings]);
  const isFiltered = settings.isMine || settings.status !== 'any';
  return (
    <WorkOrderBrowser
      title={t('workOrders.title')}
      filter={filter}
      filterChips={<FilterChips settings={settings} onChange={changeSettings} />}
      onClearFilter={
        isFiltered ? () => changeSettings({ isMine: false, status: 'any' }) : undefined
      }
    />
  );
}
