import type { ReactElement } from 'react';

import { SelectField } from '../../../components/forms/SelectField';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ParameterFieldProps } from './formValues';
import { PeriodField } from './PeriodField';
import { RecordField } from './RecordField';

const MAX_CODE_LENGTH = 100;

function ChoiceField({ parameter, selection, onChange }: ParameterFieldProps): ReactElement {
  const { label, placeholder, options = [] } = parameter;
  const sheet = useDisclosure();
  return (
    <>
      <SelectField
        label={label}
        placeholder={placeholder}
        valueText={options.find(({ value }) => value === selection?.value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={placeholder ? [{ value: '', label: placeholder }, ...options] : options}
        selectedValue={selection?.value ?? ''}
        onSelect={(value) => onChange({ value })}
      />
    </>
  );
}

export function ParameterField(props: ParameterFieldProps): ReactElement {
  const { parameter, selection, onChange } = props;
  switch (parameter.type) {
    case 'workOrder':
    case 'asset':
    case 'location':
    case 'route':
      return <RecordField {...props} recordType={parameter.type} />;
    case 'period':
      return <PeriodField {...props} />;
    case 'choice':
      return <ChoiceField {...props} />;
    case 'flag':
      return (
        <SwitchRow
          title={parameter.label}
          value={selection !== null}
          onChange={(isChecked) => onChange(isChecked ? { value: 'true' } : null)}
        />
      );
    case 'text':
      return (
        <TextField
          label={parameter.label}
          placeholder={parameter.placeholder}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_CODE_LENGTH}
          value={selection?.value ?? ''}
          onChangeText={(value) => onChange({ value })}
        />
      );
  }
}
