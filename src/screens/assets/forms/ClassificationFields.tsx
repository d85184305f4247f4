import type { ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SIGNED_NUMBER_KEYBOARD } from '../../../components/forms/keyboardTypes';
import { PickerField } from '../../../components/forms/PickerField';
import { SelectField } from '../../../components/forms/SelectField';
import type { Classification } from '../../../domain/assets/types';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { buildAttributeTexts, parseAttributes, type AssetFormValues } from './assetForm';
import { ClassificationPicker } from './ClassificationPicker';
import { MAX_TEXT_LENGTH } from './sharedForm';

interface AttributeFieldProps {
  definition: Schemas['AttributeDefinition'];
  index: number;
}

function AttributeField({ definition, index }: AttributeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AssetFormValues>();
  const { name: label, type, unit, domainValues } = definition;
  const name = `attributeTexts.${index}` as const;

  if (type !== 'list') {
    const keyboardType = type === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default';
    return (
      <FormTextField
        control={control}
        name={name}
        label={label}
        unit={unit}
        keyboardType={keyboardType}
        maxLength={MAX_TEXT_LENGTH}
      />
    );
  }
  const options = ['', ...domainValues].map((value) => ({
    value,
    label: value || t('assets.notSet'),
  }));
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <PickerField
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          error={error?.message}
        />
      )}
    />
  );
}

export function ClassificationFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<AssetFormValues>();
  const classification = useWatch({ control, name: 'classification' });
  const picker = useDisclosure();

  /** An attribute that both classifications have keeps its value. */
  function changeClassification(selected: Classification | null): void {
    const attributeTexts = buildAttributeTexts(selected, parseAttributes(getValues()));
    setValue('attributeTexts', attributeTexts, { shouldDirty: true });
    setValue('classification', selected, { shouldDirty: true });
    clearErrors('attributeTexts');
  }

  return (
    <Card gap="lg">
      <SelectField
        label={t('assets.fields.classification')}
        valueText={classification?.description}
        placeholder={t('assets.detail.unclassified')}
        onPress={picker.open}
      />
      {classification?.attributes.map((definition, index) => (
        <AttributeField
          key={`${classification.id}/${definition.name}`}
          definition={definition}
          index={index}
        />
      ))}
      {classification && (
        <Button
          variant="text"
          label={t('assets.form.removeClassification')}
          onPress={() => changeClassification(null)}
        />
      )}
      <ClassificationPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={changeClassification}
      />
    </Card>
  );
}
