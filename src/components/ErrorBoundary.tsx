import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './layout/Flex';
import { Mark } from './Mark';
import { StateView } from './StateView';

function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  useAnnouncement(t('common.crash.title'));
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <Row style={{ padding: spacing.lg, paddingTop, backgroundColor: colors.header }}>
        <Mark size={28} />
        <AppText variant="heading" color="onHeader" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </AppText>
      </Row>
      <StateView
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        advice={t('common.crash.advice')}
        action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: onRetry }}
      />
    </Column>
  );
}

/** After a rendering error, offers to mount `children` again. It touches no stored data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // After an error during startup, the splash screen would cover the recovery screen.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
