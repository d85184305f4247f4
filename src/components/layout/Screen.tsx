import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { ConnectionBanner, HideBannerContext } from '../connection/ConnectionBanner';
import { useToastOffset } from '../overlays/useToastOffset';
import { ActionBar } from './ActionBar';
import { PaneContext } from './paneContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** In a lower window, such as a phone held sideways, `headerContent` scrolls with the content. */
const MIN_FULL_HEADER_WINDOW_HEIGHT = 480;

interface ScreenProps extends ScreenHeaderProps {
  /**
   * `column` scrolls a padded column of at most `sizes.formMaxWidth`, and `wide` lifts that limit.
   * `fill` leaves scrolling and padding to the content, such as a list or a map.
   */
  layout?: 'column' | 'wide' | 'fill';
  /** `TopTabs`, which stay under the header. */
  tabs?: ReactNode;
  /** A row of buttons. Give the primary one `isFlexible`. */
  actionBar?: ReactNode;
  /** Adds pull to refresh to a scrolling layout. */
  onRefresh?: () => unknown;
  /** A change of this value, such as another tab or step, remounts the content at its top. */
  contentKey?: string;
  children: ReactNode;
}

export function Screen({
  layout = 'column',
  tabs,
  actionBar,
  onRefresh,
  contentKey,
  headerContent,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const [isBannerHidden, setIsBannerHidden] = useState(false);
  const pane = useContext(PaneContext);
  const { height } = useWindowDimensions();
  const isHeaderContentFixed = layout === 'fill' || height >= MIN_FULL_HEADER_WINDOW_HEIGHT;
  const content = <HideBannerContext value={setIsBannerHidden}>{children}</HideBannerContext>;
  useToastOffset(actionBar ? actionBarHeight : 0);

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} headerContent={isHeaderContentFixed && headerContent} />
      {!isBannerHidden && pane.kind !== 'list' && <ConnectionBanner />}
      {tabs}
      <View key={contentKey} style={styles.body}>
        {layout === 'fill' ? (
          content
        ) : (
          <KeyboardAwareScrollView
            // The extra space keeps the error under the focused field visible.
            bottomOffset={actionBarHeight + sizes.control}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              layout === 'column' && styles.column,
              { paddingBottom: actionBar ? spacing.lg : insets.bottom + sizes.touchTarget },
            ]}
          >
            {!isHeaderContentFixed && headerContent && (
              <View style={styles.headerCard}>{headerContent}</View>
            )}
            {content}
          </KeyboardAwareScrollView>
        )}
      </View>
      {actionBar && <ActionBar onHeightChange={setActionBarHeight}>{actionBar}</ActionBar>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  body: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  headerCard: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.header,
  },
  column: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
}));
