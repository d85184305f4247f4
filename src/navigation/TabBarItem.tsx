import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { fonts, radius, spacing } from '../constants/theme';
import { useQueuedCount } from '../hooks/useConnectionStatus';
import { useHapticFeedback } from '../hooks/useHapticFeedback';
import { createStyles } from '../hooks/useTheme';
import { useUnsentUploadCount } from '../hooks/useUploads';
import type { Tab } from './useTabs';

const MAX_BADGE_COUNT = 99;
const ICON_SIZE = 24;
const RAISED_SIZE = 66;

interface TabBarItemProps {
  tab: Tab;
  isSelected: boolean;
  /** Draws the icon on a disc that rises above the bar. */
  isRaised?: boolean;
  onPress: () => void;
}

export function TabBarItem({ tab, isSelected, isRaised, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playFeedback = useHapticFeedback();
  const { name, label, icon } = tab;
  const unsentCount = useQueuedCount() + useUnsentUploadCount();
  const badgeCount = name === 'Sync' ? unsentCount : 0;
  const color = isSelected ? 'onHeaderAccent' : 'onHeaderMuted';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={
        badgeCount > 0 ? t('connection.waitingCount', { count: badgeCount }) : undefined
      }
      onPress={() => {
        playFeedback('selection');
        onPress();
      }}
      style={styles.button}
    >
      <View style={isRaised && styles.raised}>
        <Icon icon={icon} color={isRaised ? 'header' : color} size={isRaised ? 28 : ICON_SIZE} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <AppText
              variant="badge"
              color="header"
              align="center"
              allowFontScaling={false}
              style={styles.badge}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 60,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: 6,
  },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    marginTop: ICON_SIZE + spacing.xs - RAISED_SIZE,
    marginBottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: colors.header,
    backgroundColor: colors.onHeaderAccent,
  },
  badgeAnchor: { position: 'absolute', top: -6, left: 14, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    fontFamily: fonts.semibold,
    backgroundColor: colors.onHeaderWarning,
  },
}));
