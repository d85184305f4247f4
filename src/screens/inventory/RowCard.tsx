import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

type RowCardProps = ComponentProps<typeof ListRow> & { isSelected?: boolean };

/** A `ListRow` as a card of its own, for a `PagedList`. */
export function RowCard({ isSelected, onPress, ...rowProps }: RowCardProps): ReactElement {
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
});
