import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '../../../components/assets/LocationPicker';
import { Card } from '../../../components/Card';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { NoticeCard } from '../../../components/NoticeCard';
import { RecordTitle } from '../../../components/RecordTitle';
import { ScanField } from '../../../components/scan/ScanField';
import type { Asset } from '../../../domain/assets/types';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useUserServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/types';
import { readDescendants } from '../../../services/assets/readTrees';
import { describeMoveEffects } from '../describeMoveEffects';

function MoveAssetForm({ asset, localId }: { asset: Asset; localId?: string }): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const { saveChanges, errorMessage } = useSaveChanges();
  const picker = useDisclosure();
  const editedPayload = useQueuedTransaction('asset.move', localId)?.payload;
  const { assetnum, rowstamp } = editedPayload ?? asset;
  const { data: descendants = [] } = useRead({
    key: ['descendants', assetnum],
    readServer: () => readDescendants(services, assetnum, 'server'),
    readLocal: () => readDescendants(services, assetnum, 'local'),
  });
  const form = useForm({ defaultValues: { location: editedPayload?.location ?? '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'location',
    rules: {
      required: t('assets.move.required'),
      // While a queued move is edited, `asset` already shows its destination.
      validate: (location) =>
        Boolean(localId) || location !== asset.location || t('assets.move.sameLocation'),
    },
  });
  const destination = useRecord('location', field.value || null).data;
  const destinationName = destination?.description ?? field.value;
  const effects = describeMoveEffects(asset, descendants, t);

  function saveMove({ location }: { location: string }): Promise<boolean> {
    return saveChanges(
      [{ kind: 'asset.move', payload: { assetnum, rowstamp, location, descendants } }],
      {
        successMessage: t('assets.move.saved', { location: destinationName }),
        editedLocalId: localId,
      },
    );
  }

  return (
    <FormScreen
      title={t('assets.move.title')}
      form={form}
      submitLabel={t('assets.move.title')}
      onSubmit={saveMove}
      errorMessage={errorMessage}
    >
      <RecordTitle code={assetnum} description={asset.description} />
      {!localId && (
        <ListCard>
          <ListRow
            icon={MapPin}
            title={asset.locationDescription ?? t('assets.noLocation')}
            subtitle={t('assets.move.from')}
          />
        </ListCard>
      )}
      <Card gap="md">
        <SelectField
          label={t('assets.move.to')}
          icon={Search}
          placeholder={t('assets.picker.location')}
          valueText={destinationName || null}
          error={fieldState.error?.message}
          onPress={picker.open}
        />
        <ScanField
          label={t('assets.move.scan')}
          types={['location']}
          onMatch={({ id }) => void field.onChange(id)}
        />
      </Card>
      {effects.length > 0 && (
        <NoticeCard
          tone="info"
          icon={Info}
          title={t('assets.move.consequences')}
          message={effects.join(' ')}
        />
      )}
      <LocationPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id }) => field.onChange(id)}
      />
    </FormScreen>
  );
}

export function MoveAssetScreen({ route }: ScreenProps<'MoveAsset'>): ReactElement {
  const { t } = useTranslation();
  const { assetnum, localId } = route.params;
  return (
    <FormLoader
      title={t('assets.move.title')}
      read={useRecord('asset', assetnum)}
      renderForm={(asset) => <MoveAssetForm asset={asset} localId={localId} />}
    />
  );
}
