import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { MenuChip } from '../../../components/MenuChip';
import type { SheetOption } from '../../../components/overlays/OptionSheet';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import type { WorkOrderSort } from '../../../domain/workOrders/listQuery';
import { ALL_STATUSES } from '../../../domain/workOrders/statusRules';
import type { ListSettings } from './listSettings';

interface FilterChipsProps {
  settings: ListSettings;
  onChange: (changes: Partial<ListSettings>) => void;
}

export function FilterChips({ settings, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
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
    </ChipRow>
  );
}
