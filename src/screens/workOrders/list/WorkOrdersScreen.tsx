import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSiteDate } from '../../../hooks/useSiteDate';
import { FilterChips } from './FilterChips';
import { buildListFilter, countExtraFilters, NO_EXTRA_FILTERS } from './listSettings';
import { useListSettings } from './useListSettings';
import { WorkOrderBrowser } from './WorkOrderBrowser';

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const getSiteDate = useSiteDate();
  const today = getSiteDate();
  const [settings, changeSettings] = useListSettings();
  const filter = useMemo(() => buildListFilter(settings, today), [settings, today]);
  const isFiltered =
    settings.isMine || settings.status !== 'any' || countExtraFilters(settings) > 0;
  const clearFilter = (): void =>
    changeSettings({ isMine: false, status: 'any', ...NO_EXTRA_FILTERS });

  return (
    <WorkOrderBrowser
      title={t('workOrders.title')}
      filter={filter}
      filterChips={<FilterChips settings={settings} onChange={changeSettings} />}
      onClearFilter={isFiltered ? clearFilter : undefined}
    />
  );
}
