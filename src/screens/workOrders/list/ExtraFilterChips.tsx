import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuChip } from '../../../components/MenuChip';
import { describePriority } from '../../../components/workOrders/describePriority';
import { PRIORITIES, WORK_TYPES } from '../../../domain/workOrders/fieldValues';
import { DUE_RANGES, type ListSettings } from './listSettings';

export interface FilterChipsProps {
  settings: ListSettings;
  onChange: (changes: Partial<ListSettings>) => void;
}

export function ExtraFilterChips({ settings, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MenuChip
        title={t('workOrders.main.due')}
        options={[
          { value: null, label: t('workOrders.list.anyDueDate') },
          ...DUE_RANGES.map((value) => ({ value, label: t(`workOrders.list.due.${value}`) })),
        ]}
        value={settings.dueRange}
        isSelected={settings.dueRange !== null}
        onChange={(dueRange) => onChange({ dueRange })}
      />
      <MenuChip
        title={t('workOrders.form.priority')}
        options={[
          { value: null, icon: Layers, label: t('workOrders.list.anyPriority') },
          ...PRIORITIES.map((value) => ({ value, ...describePriority(value, t) })),
        ]}
        value={settings.priority}
        isSelected={settings.priority !== null}
        onChange={(priority) => onChange({ priority })}
      />
      <MenuChip
        title={t('workOrders.main.workType')}
        options={[
          { value: null, label: t('workOrders.list.anyWorkType') },
          ...WORK_TYPES.map((value) => ({ value, label: t(`workOrders.workType.${value}`) })),
        ]}
        value={settings.workType}
        isSelected={settings.workType !== null}
        onChange={(workType) => onChange({ workType })}
      />
    </>
  );
}
