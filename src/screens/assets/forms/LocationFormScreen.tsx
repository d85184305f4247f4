import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '../../../components/assets/LocationPicker';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import type { Location } from '../../../domain/assets/types';
import type { PayloadOf } from '../../../domain/transactions/types';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useUserServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/types';
import { readLocationPath } from '../../../services/assets/readTrees';
import { readInCurrentMode } from '../../../services/records/readInCurrentMode';
import { IdentityFields } from './IdentityFields';
import { PositionFields } from './PositionFields';
import {
  buildSharedValues,
  createSharedSchema,
  getChangedFields,
  parseSharedValues,
  type SharedFormValues,
} from './sharedForm';

interface LocationFormValues extends SharedFormValues {
  parent: { id: string; description: string | null } | null;
}

function parseValues(values: LocationFormValues): PayloadOf<'location.update'>['changedFields'] {
  return { ...parseSharedValues(values), parentLocation: values.parent?.id ?? null };
}

function ParentField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<LocationFormValues, 'parent'>({ name: 'parent' });
  const picker = useDisclosure();
  return (
    <Card>
      <SelectField
        label={t('assets.fields.parentLocation')}
        valueText={field.value?.description}
        placeholder={t('assets.form.topLevel')}
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      {field.value && (
        <Button
          variant="text"
          label={t('assets.form.moveToTopLevel')}
          onPress={() => field.onChange(null)}
        />
      )}
      <LocationPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={({ id, description }) => field.onChange({ id, description })}
      />
    </Card>
  );
}

function LocationForm({ record, localId }: { record: Location; localId?: string }): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const { saveChanges, errorMessage } = useSaveChanges();
  const editedPayload = useQueuedTransaction('location.update', localId)?.payload;
  const { location, rowstamp } = editedPayload ?? record;
  const defaultValues: LocationFormValues = {
    ...buildSharedValues(record),
    parent: record.parentLocation
      ? { id: record.parentLocation, description: record.parentDescription }
      : null,
  };
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createSharedSchema<LocationFormValues>(t)),
  });

  /** If the tree cannot be read, only the server checks. */
  function isOwnDescendant(parentLocation: string): Promise<boolean> {
    return readInCurrentMode(services, (origin) =>
      readLocationPath(services, parentLocation, origin),
    ).then(
      (path) => path.has(location),
      () => false,
    );
  }

  async function saveLocation(values: LocationFormValues): Promise<boolean> {
    const edits = getChangedFields(parseValues(defaultValues), parseValues(values));
    if (Object.keys(edits).length === 0) return true;
    if (edits.parentLocation && (await isOwnDescendant(edits.parentLocation))) {
      form.setError('parent', { message: t('assets.form.parentInvalid') });
      return false;
    }
    const payload = {
      location,
      rowstamp,
      changedFields: { ...editedPayload?.changedFields, ...edits },
    };
    return saveChanges([{ kind: 'location.update', payload }], {
      successMessage: t('assets.form.saved'),
      editedLocalId: localId,
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('assets.form.editLocation')}
        form={form}
        submitLabel={t('assets.form.save')}
        onSubmit={saveLocation}
        errorMessage={errorMessage}
      >
        <IdentityFields code={location} />
        <ParentField />
        <PositionFields />
      </FormScreen>
    </FormProvider>
  );
}

export function LocationFormScreen({ route }: ScreenProps<'LocationForm'>): ReactElement {
  const { t } = useTranslation();
  const { location, localId } = route.params;
  return (
    <FormLoader
      title={t('assets.form.editLocation')}
      read={useRecord('location', location)}
      renderForm={(record) => <LocationForm record={record} localId={localId} />}
    />
  );
}
