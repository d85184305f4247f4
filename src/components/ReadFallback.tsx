import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOpenSyncTab } from '../hooks/useAppNavigation';
import { useOfflineReadiness } from '../hooks/useConnectionStatus';
import type { ReadResult } from '../hooks/useRead';
import { getErrorCategory, type ErrorCategory } from '../services/errors';
import { useHiddenBanner } from './connection/ConnectionBanner';
import { LayerIdContext } from './overlays/ModalPortal';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

const ERROR_APPEARANCES: Record<ErrorCategory, { icon: LucideIcon; tone: Tone }> = {
  unreachable: { icon: ServerOff, tone: 'warning' },
  notDownloaded: { icon: CloudDownload, tone: 'info' },
  sessionExpired: { icon: LockKeyhole, tone: 'warning' },
  notPermitted: { icon: ShieldX, tone: 'warning' },
  notFound: { icon: FileQuestionMark, tone: 'info' },
  unexpected: { icon: TriangleAlert, tone: 'danger' },
};

interface ReadFallbackProps {
  read: Pick<ReadResult<unknown>, 'error' | 'refresh'>;
}

function ReadErrorState({ read }: ReadFallbackProps): ReactElement {
  const { t } = useTranslation();
  const openSyncTab = useOpenSyncTab();
  const isInModal = useContext(LayerIdContext) !== null;
  const category = getErrorCategory(read.error);
  const isNotPrepared = useOfflineReadiness() !== 'ready' && category === 'unreachable';
  const title = isNotPrepared
    ? t('connection.unreachableNotPrepared')
    : t(`common.readError.${category}.title`);
  useHiddenBanner(isNotPrepared);
  useAnnouncement(title);

  function getAction(): ComponentProps<typeof StateView>['action'] {
    if (category === 'unreachable' || category === 'unexpected') {
      return { label: t('common.tryAgain'), icon: RotateCw, onPress: read.refresh };
    }
    // A sheet would stay open above Sync Center.
    if (category !== 'notDownloaded' || isInModal) return undefined;
    return {
      variant: 'outline',
      label: t('offlineData.open'),
      onPress: () => openSyncTab('offlineData'),
    };
  }

  return (
    <StateView
      {...ERROR_APPEARANCES[category]}
      title={title}
      advice={t(`common.readError.${category}.advice`)}
      action={getAction()}
    />
  );
}

/** What to render while `read` has no data: a skeleton, or the state that explains its error. */
export function ReadFallback({ read }: ReadFallbackProps): ReactElement {
  return read.error ? <ReadErrorState read={read} /> : <Skeleton />;
}
