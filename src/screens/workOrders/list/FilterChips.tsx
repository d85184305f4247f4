import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { MenuChip } from '../../../components/MenuChip';
import type { SheetOption } from '../../../components/overlays/OptionSheet';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import type { WorkOrderSort } from '../../../domain/workOrders/listQuery';
import { ALL_STATUSES } from '../../../domain/workOrders/statusRules';
import { ExtraFilterChips, type FilterChipsProps } from './ExtraFilterChips';
import { countExtraFilters, NO_EXTRA_FILTERS, type ListSettings } from './listSettings';

export function FilterChips({ settings, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const extraFilterCount = countExtraFilters(settings);
  const statusOptions: SheetOption<ListSettings['status']>[] = [
    {
      value: 'open',
      icon: CircleDot,
      tone: 'accent',
      label: t('workOrders.list.openStatus'),
      description: t('workOrders.list.openStatusHint'),
    },
    { value: 'any', icon: Layers, label: t('workOrders.list.anyStatus') },
    ...ALL_STATUSES.map((status) => ({
      ...STATUS_APPEARANCES[status],
      value: status,
      label: t(`workOrderStatus.${status}`),
    })),
  ];
  const sortOptions: SheetOption<WorkOrderSort>[] = [
    { value: 'priority', icon: ChevronsUp, label: t('workOrders.list.sort.priority') },
    { value: 'due', icon: CalendarClock, label: t('workOrders.list.sort.due') },
    { value: 'newest', icon: Sparkles, label: t('workOrders.list.sort.newest') },
  ];

  return (
    <ChipRow>
      {extraFilterCount > 0 && (
        <Chip
          icon={X}
          label={t('workOrders.list.clearFilters', { count: extraFilterCount })}
          onPress={() => onChange(NO_EXTRA_FILTERS)}
        />
      )}
      <Chip
        label={t('workOrders.list.mine')}
        isSelected={settings.isMine}
        onPress={() => onChange({ isMine: !settings.isMine })}
      />
      <MenuChip
        title={t('workOrders.list.status')}
        options={statusOptions}
        value={settings.status}
        isSelected={settings.status !== 'open'}
        onChange={(status) => onChange({ status })}
      />
      <MenuChip
        title={t('workOrders.list.sortBy')}
        icon={ArrowDownUp}
        options={sortOptions}
        value={settings.sort}
        onChange={(sort) => onChange({ sort })}
      />
      <ExtraFilterChips settings={settings} onChange={onChange} />
    </ChipRow>
  );
}
