import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { FieldError } from './FieldError';

/** An error that belongs to no single field, such as the server's refusal of a save. */
export function FormError({ message }: { message?: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.container}>
      <FieldError message={message} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.dangerTint,
  },
}));
