import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { Asset, Classification } from '../../../domain/assets/types';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import {
  buildAssetFormValues,
  createAssetSchema,
  parseAssetFormValues,
  type AssetFormValues,
} from './assetForm';
import { ClassificationFields } from './ClassificationFields';
import { IdentityFields } from './IdentityFields';
import { PositionFields } from './PositionFields';
import { getChangedFields, MAX_CODE_LENGTH } from './sharedForm';

const NAMEPLATE_FIELDS = ['manufacturer', 'model', 'serialNumber'] as const;

interface AssetFormProps {
  asset: Asset;
  classification: Classification | null;
  localId: string | undefined;
}

function AssetForm({ asset, classification, localId }: AssetFormProps): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const editedPayload = useQueuedTransaction('asset.update', localId)?.payload;
  const defaultValues = buildAssetFormValues(asset, classification);
  const form = useForm({ defaultValues, resolver: zodResolver(createAssetSchema(t)) });

  async function saveAsset(values: AssetFormValues): Promise<boolean> {
    const edits = getChangedFields(
      parseAssetFormValues(defaultValues),
      parseAssetFormValues(values),
    );
    if (Object.keys(edits).length === 0) return true;
    const { assetnum, rowstamp } = editedPayload ?? asset;
    const payload = {
      assetnum,
      rowstamp,
      changedFields: { ...editedPayload?.changedFields, ...edits },
    };
    return saveChanges([{ kind: 'asset.update', payload }], {
      successMessage: t('assets.form.saved'),
      editedLocalId: localId,
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('assets.form.editAsset')}
        form={form}
        submitLabel={t('assets.form.save')}
        onSubmit={saveAsset}
        errorMessage={errorMessage}
      >
        <IdentityFields code={asset.assetnum} />
        <ClassificationFields />
        <Card title={t('assets.detail.nameplate')} gap="lg">
          {NAMEPLATE_FIELDS.map((field) => (
            <FormTextField
              key={field}
              control={form.control}
              name={field}
              label={t(`assets.fields.${field}`)}
              maxLength={MAX_CODE_LENGTH}
              autoCorrect={false}
            />
          ))}
        </Card>
        <PositionFields />
      </FormScreen>
    </FormProvider>
  );
}

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>): ReactElement {
  const { t } = useTranslation();
  const { assetnum, localId } = route.params;
  const assetRead = useRecord('asset', assetnum);
  const asset = assetRead.data;
  const classificationRead = useRecord('classification', asset?.classification ?? null);
  const classification = asset?.classification ? classificationRead.data : null;
  const data = asset && classification !== undefined ? { asset, classification } : undefined;
  return (
    <FormLoader
      title={t('assets.form.editAsset')}
      read={{ ...(asset ? classificationRead : assetRead), data }}
      renderForm={(loaded) => <AssetForm {...loaded} localId={localId} />}
    />
  );
}
