import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Grid } from '../../components/layout/Grid';
import { useColumnCount } from '../../components/layout/paneContext';
import { StateView } from '../../components/StateView';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useModules, useOpenModule } from '../useModules';

/** The narrowest window, at the default text size, where four labels fit side by side. */
const FOUR_COLUMN_MIN_WIDTH = 375;

export function ModuleMenu(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { modules } = useModules();
  const openModule = useOpenModule();
  const scaledWidth = width / useColumnCount() / fontScale;

  if (modules.length === 0) {
    return (
      <StateView
        icon={ShieldX}
        title={t('home.noModules.title')}
        advice={t('home.noModules.advice')}
      />
    );
  }
  return (
    <Card accessibilityLabel={t('home.modules')} style={styles.card}>
      <Grid columnCount={scaledWidth >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3} gap="none">
        {modules.map((appModule) => (
          <Touchable
            key={appModule.route}
            onPress={() => openModule(appModule)}
            style={styles.item}
          >
            <IconTile icon={appModule.icon} tone="accent" />
            <AppText variant="badge" align="center" maxFontSizeMultiplier={1.3}>
              {t(appModule.labelKey)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: 2 },
  item: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
