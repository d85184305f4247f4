import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useOverlays';
import { useProfile } from '../../../hooks/useProfile';
import { useUserServices } from '../../../hooks/useServices';

const LOG_FILE = { path: 'exports/keyway-sync-log.txt', mimeType: 'text/plain' };

/** Returns a function that shares the whole log as a text file: oldest entry first, in UTC. */
export function useShareLog(): () => Promise<void> {
  const { t } = useTranslation();
  const { log, adapters, serverUrl } = useUserServices();
  const { username } = useProfile().user;
  const showToast = useToast();

  return async () => {
    const heading = t('sync.log.fileHeading', {
      appVersion: adapters.appVersion,
      username,
      serverUrl,
    });
    const lines = log.store
      .getState()
      .entries.map(({ at, level, message }) => `${at}\t${t(`sync.log.level.${level}`)}\t${message}`)
      .reverse();
    try {
      await adapters.files.writeFile(LOG_FILE.path, [heading, ...lines, ''].join('\n'));
      await adapters.sharing.shareFile(LOG_FILE);
    } catch {
      showToast({ tone: 'warning', message: t('sync.log.shareFailed') });
    }
  };
}
