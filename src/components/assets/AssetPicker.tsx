import Cog from 'lucide-react-native/icons/cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetSummary } from '../../domain/assets/types';
import { joinDetails } from '../../i18n/createFormatter';
import { createAssetListSource } from '../../services/assets/sources';
import type { ListSource } from '../../services/records/sourceTypes';
import { RecordPicker } from '../lists/RecordPicker';
import { SELECTABLE_STATUSES, type PickerProps } from './pickerProps';

/** With only the work orders downloaded, it offers the assets of those work orders. */
function createSource(search: string): ListSource<AssetSummary> {
  return {
    ...createAssetListSource({ status: SELECTABLE_STATUSES, search }),
    datasets: ['assets', 'workorders'],
  };
}

export function AssetPicker(props: PickerProps<AssetSummary>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordPicker
      {...props}
      title={t('assets.picker.asset')}
      searchLabel={t('assets.list.searchAssets')}
      scanType="asset"
      createSource={createSource}
      describeRow={({ assetnum, description, locationDescription }) => ({
        icon: Cog,
        title: description,
        subtitle: joinDetails(assetnum, locationDescription),
      })}
      emptyState={{
        icon: Cog,
        title: t('assets.list.noAssets.all.title'),
        advice: t('assets.list.noAssets.all.advice'),
      }}
    />
  );
}
