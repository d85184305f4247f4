import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing, type ColorName } from '../../constants/theme';
import { useConnectionStatus, type ConnectionStatus } from '../../hooks/useConnectionStatus';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ConnectionSheet } from './ConnectionSheet';

function getModeIcon({ mode, isReachable, sendingCount }: ConnectionStatus): {
  icon: LucideIcon;
  color: ColorName;
} {
  if (sendingCount > 0) return { icon: RefreshCw, color: 'onHeaderAccent' };
  if (mode === 'offline') return { icon: CloudOff, color: 'header' };
  return isReachable
    ? { icon: CloudCheck, color: 'onHeaderSuccess' }
    : { icon: CloudAlert, color: 'onHeaderWarning' };
}

/** The pill in every header. It opens the connection's details. */
export function ConnectionPill(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useConnectionStatus();
  const sheet = useDisclosure();
  const isSyncing = status.sendingCount > 0;
  const isOffline = status.mode === 'offline' && !isSyncing;
  const label = isSyncing
    ? t('connection.syncing', { count: status.sendingCount })
    : t(`connection.${status.mode}`);

  return (
    <>
      <Touchable
        aria-label={t('connection.indicatorLabel', { mode: label })}
        onPress={sheet.open}
        style={styles.target}
      >
        <View style={[styles.pill, isOffline && styles.offline]}>
          <Icon {...getModeIcon(status)} size={16} />
          <AppText
            variant="captionStrong"
            color={isOffline ? 'header' : 'onHeader'}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </View>
      </Touchable>
      {sheet.isOpen && <ConnectionSheet title={label} status={status} onClose={sheet.close} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  offline: { backgroundColor: colors.onHeaderWarning },
}));
