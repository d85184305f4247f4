import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { FilterChips } from './FilterChips';
import {
  buildListFilter,
  countExtraFilters,
  NO_EXTRA_FILTERS,
  useListSettings,
} from './listSettings';
import { WorkOrderBrowser } from './WorkOrderBrowser';

const DATE_CHECK_INTERVAL_MS = 60_000;

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = formatDate(useCurrentTime(DATE_CHECK_INTERVAL_MS).toISOString(), 'yyyy-MM-dd');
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
