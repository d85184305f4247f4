import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { AppText } from '../AppText';
import { ConnectionPill } from '../connection/ConnectionPill';
import { IconButton } from '../IconButton';
import { Mark } from '../Mark';
import { Column, Row } from './Flex';
import { PaneContext } from './paneContext';

export interface ScreenHeaderProps {
  title: string;
  /** Shows the Keyway mark before the title, unless the navigation rail shows it. */
  hasMark?: boolean;
  /** `IconButton`s of the `header` variant. */
  headerActions?: ReactNode;
  /** Continues the dark header below the title. Its text takes the `onHeader` colors. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  hasMark,
  headerActions,
  headerContent,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const hasRail = useBreakpoint() === 'expanded';
  const pane = useContext(PaneContext);
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );
  const goBack =
    pane.onBack ?? (isPushed && pane.kind !== 'detail' ? navigation.goBack : undefined);
  const hasLargeTitle = !goBack && !hasMark && pane.kind !== 'detail';

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Row gap="none" style={styles.titleRow}>
        {goBack && (
          <View style={styles.back}>
            <IconButton
              variant="header"
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={goBack}
            />
          </View>
        )}
        <Row isFlexible style={styles.title}>
          {hasMark && !hasRail && <Mark size={28} />}
          <AppText
            role="heading"
            variant={hasLargeTitle ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        </Row>
        {pane.kind !== 'list' && <ConnectionPill />}
        {headerActions && (
          <Row gap="none" style={styles.actions}>
            {headerActions}
          </Row>
        )}
      </Row>
      {headerContent && (
        <Column gap="sm" style={styles.content}>
          {headerContent}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  titleRow: { minHeight: sizes.touchTarget },
  back: { marginLeft: -spacing.md },
  title: { paddingRight: spacing.sm },
  actions: { marginRight: -spacing.md },
  content: { paddingBottom: spacing.sm },
});
