import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';

/** Gives a virtualized list the width and padding of a `Screen` with the `column` layout. */
export const listStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.touchTarget },
  emptyContent: { flexGrow: 1, padding: spacing.lg },
});
