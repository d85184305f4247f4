import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Column } from '../layout/Flex';

/** Holds the `SearchField` and `ChipRow` above a `PagedList`. */
export function ListToolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: spacing.lg, paddingBottom: spacing.xs },
});
