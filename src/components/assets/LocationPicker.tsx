import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationSummary } from '../../domain/assets/types';
import { joinDetails } from '../../i18n/createFormatter';
import { createLocationListSource } from '../../services/assets/sources';
import type { ListSource } from '../../services/records/sourceTypes';
import { RecordPicker } from '../lists/RecordPicker';
import { SELECTABLE_STATUSES, type PickerProps } from './pickerProps';

function createSource(search: string): ListSource<LocationSummary> {
  return createLocationListSource({ status: SELECTABLE_STATUSES, search });
}

export function LocationPicker(props: PickerProps<LocationSummary>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordPicker
      {...props}
      title={t('assets.picker.location')}
      searchLabel={t('assets.list.searchLocations')}
      scanType="location"
      createSource={createSource}
      describeRow={({ location, description, parentDescription }) => ({
        icon: MapPin,
        title: description,
        subtitle: joinDetails(location, parentDescription),
      })}
      emptyState={{
        icon: MapPin,
        title: t('assets.list.noLocations'),
        advice: t('assets.list.noLocationsAdvice'),
      }}
    />
  );
}
