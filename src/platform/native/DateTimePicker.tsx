import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { darkTheme, lightTheme, spacing, typography } from '../../constants/theme';
import type { DateTimePickerProps } from '../platformAdapters';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

/** Uses the imperative API, because the library's component resets the dialog on every render. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onChange, onClose } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange(_event, selectedValue) {
        onChange(selectedValue);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS reports every turn of a wheel and has no confirm button, so this adds one. */
function InlinePicker({ onChange, onClose, ...pickerProps }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <View style={styles.container}>
      <NativeDateTimePicker
        {...pickerProps}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      />
      <Pressable
        role="button"
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        onPress={() => {
          onChange(pickerProps.value);
          onClose();
        }}
      >
        <Text style={[typography.button, { color: colors.accent }]}>{t('device.confirmDate')}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  button: { alignSelf: 'flex-end', padding: spacing.lg },
  pressed: { opacity: 0.6 },
});
