import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './layout/Flex';

interface DetailRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** One read-only field of a record. */
export function DetailRow({ label, value, color }: DetailRowProps): ReactElement {
  return (
    <Row accessible gap="lg" align="flex-start" style={styles.row}>
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" color={color} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
