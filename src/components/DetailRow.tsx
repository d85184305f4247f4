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

/** One read-only field of a record. A value that does not fit beside its label goes below it. */
export function DetailRow({ label, value, color }: DetailRowProps): ReactElement {
  return (
    <Row accessible gap="lg" justify="space-between" canWrap style={styles.row}>
      <AppText color="muted">{label}</AppText>
      <AppText variant="label" color={color}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
