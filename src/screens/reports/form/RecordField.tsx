import RouteIcon from 'lucide-react-native/icons/route';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetPicker } from '../../../components/assets/AssetPicker';
import { LocationPicker } from '../../../components/assets/LocationPicker';
import type { PickerProps } from '../../../components/assets/pickerProps';
import { SelectField } from '../../../components/forms/SelectField';
import { RecordPicker } from '../../../components/lists/RecordPicker';
import { WorkOrderPicker } from '../../../components/workOrders/WorkOrderPicker';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../i18n/createFormatter';
import { createRouteListSource } from '../../../services/routes/sources';
import { createWorkOrderListSource } from '../../../services/workOrders/sources';
import { ClearableField } from '../../workOrders/edit/ClearableField';
import type { ParameterFieldProps } from './formValues';

type AnyPickerProps = PickerProps<{ id: string; description: string; wonum?: string }>;

/** Lists every status, because most reports are on finished work. */
const createAnyStatusSource: typeof createWorkOrderListSource = ({ search }, username) =>
  createWorkOrderListSource({ search, sort: 'newest' }, username);

function AnyWorkOrderPicker(props: AnyPickerProps): ReactElement {
  return <WorkOrderPicker {...props} createListSource={createAnyStatusSource} />;
}

function RoutePicker(props: AnyPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordPicker
      {...props}
      title={t('routes.title')}
      searchLabel={t('routes.list.search')}
      createSource={createRouteListSource}
      describeRow={({ id, description }) => ({ icon: RouteIcon, title: description, subtitle: id })}
      emptyState={{
        icon: RouteIcon,
        title: t('routes.list.emptyTitle'),
        advice: t('routes.list.emptyAdvice'),
      }}
    />
  );
}

const PICKERS = {
  workOrder: AnyWorkOrderPicker,
  asset: AssetPicker,
  location: LocationPicker,
  route: RoutePicker,
};

interface RecordFieldProps extends ParameterFieldProps {
  recordType: keyof typeof PICKERS;
}

export function RecordField({
  recordType,
  parameter: { label, placeholder },
  selection,
  error,
  onChange,
}: RecordFieldProps): ReactElement {
  const picker = useDisclosure();
  const Picker: ComponentType<AnyPickerProps> = PICKERS[recordType];
  const record = selection?.record;
  return (
    <>
      <ClearableField label={label} field={{ value: selection?.value ?? null, onChange }}>
        <SelectField
          label={label}
          placeholder={placeholder}
          error={error}
          valueText={record && joinDetails(record.code, record.description)}
          onPress={picker.open}
        />
      </ClearableField>
      <Picker
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id, wonum, description }) =>
          onChange({ value: id, record: { code: wonum ?? id, description } })
        }
      />
    </>
  );
}
