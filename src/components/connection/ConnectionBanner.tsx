import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Touchable } from '../Touchable';
import { useBannerContent } from './useBannerContent';

export const HideBannerContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Hides the enclosing `Screen`'s banner, for content that already says the same. */
export function useHiddenBanner(isHidden: boolean): void {
  const setIsHidden = useContext(HideBannerContext);
  useLayoutEffect(() => {
    if (!isHidden) return;
    setIsHidden?.(true);
    return () => setIsHidden?.(false);
  }, [isHidden, setIsHidden]);
}

export function ConnectionBanner(): ReactElement | null {
  const { colors } = useTheme();
  const content = useBannerContent();
  useAnnouncement(useIsFocused() ? content?.message : null);
  if (!content) return null;

  const { tone, icon, message, action } = content;
  return (
    <Row style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={18} />
      <AppText variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      <Touchable onPress={action.onPress} style={styles.action}>
        <AppText variant="control" color={tone} style={styles.actionLabel}>
          {action.label}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  actionLabel: { fontFamily: fonts.semibold, textDecorationLine: 'underline' },
});
