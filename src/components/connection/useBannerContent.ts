import type { LucideIcon } from 'lucide-react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ServerOff from 'lucide-react-native/icons/server-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Tone } from '../../constants/theme';
import { useOpenSyncTab } from '../../hooks/useAppNavigation';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useUserServices } from '../../hooks/useServices';
import { useSyncAction } from '../../hooks/useSyncAction';

interface BannerContent {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action: { label: string; onPress: () => void };
  /** Sync Center says the same in its own content. */
  isAboutQueue?: boolean;
}

/** The most urgent thing that the connection asks of the user, or `null`. */
export function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const { connection, sessionStore } = useUserServices();
  const status = useConnectionStatus();
  const isSignInPostponed = useStore(sessionStore, (state) => state.isSignInPostponed);
  const syncQueue = useSyncAction();
  const openSyncTab = useOpenSyncTab();
  const syncAction = { label: t('connection.sync'), onPress: () => void syncQueue() };

  if (status.sendingCount > 0) return null;
  if (!status.isReachable && status.mode === 'online') {
    const action = { label: t('connection.retry'), onPress: () => connection.probeNow() };
    return {
      tone: 'warning',
      icon: ServerOff,
      message: t('connection.unreachableNotPrepared'),
      action,
    };
  }
  if (status.isReachable && isSignInPostponed) {
    const action = {
      label: t('auth.signIn'),
      onPress: () => sessionStore.setState({ isSignInPostponed: false }),
    };
    return { tone: 'warning', icon: LockKeyhole, message: t('connection.sessionExpired'), action };
  }
  if (status.hasRejectedChange) {
    const action = { label: t('connection.review'), onPress: () => openSyncTab('waiting') };
    return {
      tone: 'danger',
      icon: TriangleAlert,
      message: t('connection.rejected'),
      action,
      isAboutQueue: true,
    };
  }
  if (status.isQueueNearLimit) {
    return {
      tone: 'warning',
      icon: TriangleAlert,
      message: t('connection.queueNearLimit'),
      action: syncAction,
      isAboutQueue: true,
    };
  }
  if (!status.isReachable || status.queuedCount === 0) return null;

  const waiting = t('connection.waitingCount', { count: status.queuedCount });
  const message = status.mode === 'offline' ? t('connection.reconnected', { waiting }) : waiting;
  return { tone: 'info', icon: Wifi, message, action: syncAction, isAboutQueue: true };
}
