import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Column } from './layout/Flex';
import { Grid } from './layout/Grid';

const CARD_COUNT = 4;
const LINE_SIZES = [
  { width: '28%', height: 12 },
  { width: '78%', height: 18 },
  { width: '55%', height: 12 },
  { width: '32%', height: 22 },
] as const;

/** The loading state of a list or a detail screen: cards that fade toward the bottom. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {range(CARD_COUNT).map((cardIndex) => (
        <Card key={cardIndex} gap="md" style={{ opacity: 1 - cardIndex / (CARD_COUNT + 1) }}>
          {LINE_SIZES.map((size) => (
            <View key={size.width} style={[styles.line, size]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

/** Holds the place of a row of `CountTile`s, so that what follows does not move when they load. */
export function CountTilesSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Grid columnCount={3}>
      {range(3).map((tileIndex) => (
        <Card key={tileIndex}>
          <View style={[styles.line, { width: '40%', height: 24 }]} />
          <View style={[styles.line, { width: '90%', height: 12 }]} />
        </Card>
      ))}
    </Grid>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { borderRadius: radius.pill, backgroundColor: colors.neutralTint },
}));
