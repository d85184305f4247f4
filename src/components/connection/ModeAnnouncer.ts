import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnection } from '../../hooks/useConnectionStatus';

/** Has the screen reader speak each change of mode once, however many headers are mounted. */
export function ModeAnnouncer(): null {
  const { t } = useTranslation();
  const { mode } = useConnection();
  useAnnouncement(t('connection.indicatorLabel', { mode: t(`connection.${mode}`) }));
  return null;
}
