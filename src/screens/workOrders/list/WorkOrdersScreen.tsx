import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSiteDate } from '../../../hooks/useSiteDate';
import { FilterChips } from './FilterChips';
import {
  buildListFilter,
  countExtraFilters,
  NO_EXTRA_FILTERS,
  type ListSettings,
} from './listSettings';
import { useListSettings } from './useListSettings';
import { WorkOrderBrowser } from './WorkOrderBrowser';

const NO_FILTERS = { isMine: false, status: 'any', ...NO_EXTRA_FILTERS } as const;

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const getSiteDate = useSiteDate();
  const today = getSiteDate();
  const [storedSettings, storeSettings] = useListSettings();
  // Widening an empty list lasts until the search is cleared, and leaves the user's usual filters.
  const [temporarySettings, setTemporarySettings] = useState<ListSettings | null>(null);
  const settings = temporarySettings ?? storedSettings;
  const filter = useMemo(() => buildListFilter(settings, today), [settings, today]);
  const isFiltered =
    settings.isMine || settings.status !== 'any' || countExtraFilters(settings) > 0;

  function changeTemporarySettings(changes: Partial<ListSettings>): void {
    setTemporarySettings({ ...settings, ...changes });
  }

  return (
    <WorkOrderBrowser
      title={t('workOrders.title')}
      filter={filter}
      filterChips={
        <FilterChips
          settings={settings}
          onChange={temporarySettings ? changeTemporarySettings : storeSettings}
        />
      }
      onClearFilter={isFiltered ? () => changeTemporarySettings(NO_FILTERS) : undefined}
      onClearSearch={() => setTemporarySettings(null)}
    />
  );
}
