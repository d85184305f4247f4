import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  OPERATING_STATUS_APPEARANCES,
  OPERATING_STATUSES,
} from '../../../components/assets/OperatingStatusBadge';
import { Chip, ChipRow } from '../../../components/Chip';
import { MenuChip } from '../../../components/MenuChip';
import type { SheetOption } from '../../../components/overlays/OptionSheet';
import { TopTabs } from '../../../components/TopTabs';
import type { AssetFilter } from '../../../domain/assets/listQuery';
import type { OperatingStatus } from '../../../domain/assets/types';
import { AssetBrowser, type BrowsedType } from './AssetBrowser';
import { AssetList } from './AssetList';
import { LocationList } from './LocationList';
import { LocationTree } from './LocationTree';

interface FilterChipsProps {
  filter: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const statusOptions: SheetOption<OperatingStatus | 'any'>[] = [
    { value: 'any', icon: Layers, label: t('assets.list.anyStatus') },
    ...OPERATING_STATUSES.map((value) => ({
      ...OPERATING_STATUS_APPEARANCES[value],
      value,
      label: t(`assets.status.${value}`),
    })),
  ];
  return (
    <ChipRow>
      <MenuChip<OperatingStatus | 'any'>
        title={t('assets.fields.status')}
        options={statusOptions}
        value={filter.status?.[0] ?? 'any'}
        isSelected={filter.status !== undefined}
        onChange={(status) =>
          onChange({ ...filter, status: status === 'any' ? undefined : [status] })
        }
      />
      <Chip
        label={t('audits.outcome.missing')}
        isSelected={filter.missing ?? false}
        onPress={() => onChange({ ...filter, missing: !filter.missing })}
      />
    </ChipRow>
  );
}

export function AssetsScreen(): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<BrowsedType>('asset');
  const [filter, setFilter] = useState<AssetFilter>({});
  const tabs = [
    { key: 'asset', label: t('assets.title') },
    { key: 'location', label: t('assets.locations') },
  ] as const;

  return (
    <AssetBrowser
      key={type}
      type={type}
      title={t('assets.title')}
      tabs={<TopTabs tabs={tabs} selectedKey={type} onSelect={setType} />}
      filterChips={type === 'asset' && <FilterChips filter={filter} onChange={setFilter} />}
      renderRows={(search, selection) => {
        if (type === 'asset') return <AssetList filter={filter} search={search} {...selection} />;
        return search ? (
          <LocationList search={search} {...selection} />
        ) : (
          <LocationTree {...selection} />
        );
      }}
    />
  );
}
