import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../i18n/createFormatter';
import { useAdapters } from './useAdapters';
import { useProfile } from './useProfile';

/** Formats dates in the site's time zone, and numbers. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { timeZone } = useProfile().site;
  const { getCurrentTime } = useAdapters();
  return useMemo(
    () => createFormatter({ t, timeZone, getCurrentTime }),
    [t, timeZone, getCurrentTime],
  );
}
