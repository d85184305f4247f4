import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickerProps } from '../../../components/assets/pickerProps';
import { RecordPicker } from '../../../components/lists/RecordPicker';
import type { Classification } from '../../../domain/assets/types';
import { createClassificationListSource } from '../../../services/assets/sources';

export function ClassificationPicker(props: PickerProps<Classification>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordPicker
      {...props}
      title={t('assets.picker.classification')}
      searchLabel={t('assets.picker.searchClassifications')}
      createSource={createClassificationListSource}
      describeRow={({ description, attributes }) => ({
        icon: Shapes,
        title: description,
        subtitle: attributes.map(({ name }) => name).join(', '),
      })}
      emptyState={{
        icon: Shapes,
        title: t('assets.picker.noClassifications'),
        advice: t('assets.picker.noClassificationsAdvice'),
      }}
    />
  );
}
