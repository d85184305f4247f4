import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { Card } from './Card';

interface ListCardProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`s, `DetailRow`s or `SwitchRow`s, with a divider between its children. */
export function ListCard({ title, children }: ListCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card title={title} gap="none" style={[styles.card, !title && styles.untitled]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xs },
  untitled: { paddingTop: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
