import { TZDate } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Flex';
import { useLastSyncAt } from '../../hooks/useConnectionStatus';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/createFormatter';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const { user, site } = useProfile();
  const lastSyncAt = useLastSyncAt();
  const { formatTimeAgo } = useFormatter();
  const siteTime = new TZDate(useCurrentTime(millisecondsInMinute), site.timeZone);
  const [firstName = user.displayName] = user.displayName.split(' ');

  return (
    <Column gap="xs">
      <AppText
        role="heading"
        variant="title"
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {t(`home.greeting.${getDayPeriod(siteTime.getHours())}`, { name: firstName })}
      </AppText>
      <AppText variant="caption" color="onHeaderMuted">
        {joinDetails(
          site.name,
          lastSyncAt && t('home.synced', { timeAgo: formatTimeAgo(lastSyncAt) }),
        )}
      </AppText>
    </Column>
  );
}
