import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AssetPicker } from '../../../components/assets/AssetPicker';
import { LocationPicker } from '../../../components/assets/LocationPicker';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/forms/SelectField';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import type { AssetSummary } from '../../../domain/assets/types';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useRecord } from '../../../hooks/useRecord';
import { ClearableField } from './ClearableField';
import type { WorkOrderForm } from './useWorkOrderForm';

interface AssetFieldsProps {
  form: WorkOrderForm;
  /** A new work order without a location takes that of its asset. */
  isNew?: boolean;
}

export function AssetFields({ form: { control }, isNew }: AssetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: assetField } = useController({ control, name: 'assetnum' });
  const { field: locationField } = useController({ control, name: 'location' });
  const asset = useRecord('asset', assetField.value).data;
  const inheritedLocation = isNew ? asset?.location : null;
  const location = useRecord('location', locationField.value ?? inheritedLocation ?? null).data;
  const assetPicker = useDisclosure();
  const locationPicker = useDisclosure();
  const assetLabel = t('workOrders.form.asset');
  const locationLabel = t('workOrders.form.location');

  const [assetMatch, setAssetMatch] = useState<{ id: string }>();
  const scannedAsset = useRecord('asset', assetMatch?.id ?? null).data;
  const lookup = useCodeLookup(['asset', 'location'], (match) =>
    match.type === 'asset' ? setAssetMatch(match) : locationField.onChange(match.id),
  );

  function selectAsset(selected: Pick<AssetSummary, 'assetnum' | 'location'>): void {
    assetField.onChange(selected.assetnum);
    locationField.onChange(selected.location ?? locationField.value);
  }

  const selectScannedAsset = useEffectEvent(() => {
    if (scannedAsset) selectAsset(scannedAsset);
  });
  useEffect(() => selectScannedAsset(), [assetMatch, scannedAsset?.id]);

  return (
    <Card gap="lg">
      <ClearableField label={assetLabel} field={assetField}>
        <SelectField
          label={assetLabel}
          icon={ScanBarcode}
          valueText={asset?.description ?? assetField.value}
          onPress={assetPicker.open}
        />
      </ClearableField>
      <ClearableField label={locationLabel} field={locationField}>
        <SelectField
          label={locationLabel}
          icon={ScanBarcode}
          valueText={location?.description ?? locationField.value}
          onPress={locationPicker.open}
        />
      </ClearableField>
      <AssetPicker isOpen={assetPicker.isOpen} onClose={assetPicker.close} onSelect={selectAsset} />
      <LocationPicker
        isOpen={locationPicker.isOpen}
        onClose={locationPicker.close}
        onSelect={(selected) => locationField.onChange(selected.location)}
      />
      <HardwareScanner onScan={lookup.handleCode} />
      {lookup.sheet}
    </Card>
  );
}
