import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { fonts } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Field, type FieldProps } from './Field';
import { SelectField } from './SelectField';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker, for a short fixed list such as status or priority. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const wheelSheet = useDisclosure();
  // iOS draws the picker as a tall wheel, so it opens in a sheet there.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={!isWheel && [fieldStyles.input, styles.dropdown]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}>
          {picker}
        </View>
      </Field>
    );
  }
  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={wheelSheet.open}
      />
      <Sheet
        title={fieldProps.label}
        isOpen={wheelSheet.isOpen}
        onClose={wheelSheet.close}
        footer={<Button label={t('common.done')} onPress={wheelSheet.close} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dropdown: { borderWidth: 0, backgroundColor: colors.surface },
  wheelItem: { fontFamily: fonts.medium, color: colors.text },
}));
