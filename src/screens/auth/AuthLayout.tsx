import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout/Flex';
import { Mark } from '../../components/Mark';
import { MARK } from '../../constants/mark';
import { radius, sizes, spacing } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { createStyles, useTheme } from '../../hooks/useTheme';

/** Keeps the next field and the button visible under the focused field. */
const KEYBOARD_OFFSET = 180;
/** At the default text size. */
const FULL_HERO_MIN_HEIGHT = 700;
const MARK_SIZE = 80;
const OUTLINE_SIZES = [150, 330, 510, 690];

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

function BrandHero(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const appName = (
    <AppText variant="figure" color="onHeader">
      {t('common.appName')}
    </AppText>
  );

  if (height / fontScale < FULL_HERO_MIN_HEIGHT) {
    return (
      <Row gap="md" justify="center">
        <Mark size={MARK_SIZE / 2} />
        {appName}
      </Row>
    );
  }
  return (
    <Column gap="xs" align="center">
      <View aria-hidden style={styles.mark}>
        {OUTLINE_SIZES.map((size, index) => (
          <Svg key={size} width={size} height={size} viewBox={MARK.viewBox} style={styles.outline}>
            <Path d={MARK.nutPath} fill={colors.headerControl} fillOpacity={0.5 / (index + 1)} />
          </Svg>
        ))}
        <Mark size={MARK_SIZE} />
      </View>
      {appName}
      <AppText color="onHeaderMuted" align="center">
        {t('auth.tagline')}
      </AppText>
    </Column>
  );
}

/** The frame of the screens that precede sign-in. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useBreakpoint() === 'compact';
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
    >
      <View style={[styles.hero, isCompact && styles.compactHero]}>
        <BrandHero />
      </View>
      <Column
        gap="lg"
        style={[
          styles.panel,
          isCompact ? { paddingBottom: insets.bottom + spacing.lg } : styles.card,
        ]}
      >
        <Column gap="xs">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="muted">{subtitle}</AppText>
        </Column>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  content: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  hero: { justifyContent: 'center', padding: spacing.xl, pointerEvents: 'none' },
  compactHero: { flexGrow: 1 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  outline: { position: 'absolute' },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  card: {
    width: sizes.dialogMaxWidth,
    alignSelf: 'center',
    marginBottom: spacing.xxl,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
  },
}));
