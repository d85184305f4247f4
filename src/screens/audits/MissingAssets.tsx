import Cog from 'lucide-react-native/icons/cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_APPEARANCES } from '../../components/assets/OutcomeBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import type { AssetSummary } from '../../domain/assets/types';

const MAX_LISTED_MISSING_COUNT = 8;

interface MissingAssetsProps {
  /** The `assetnum` of each asset that finishing the audit marks as missing. */
  missing: string[];
  assets: AssetSummary[];
}

export function MissingAssets({ missing, assets }: MissingAssetsProps): ReactElement {
  const { t } = useTranslation();
  if (missing.length === 0)
    return <NoticeCard {...OUTCOME_APPEARANCES.found} title={t('audits.finish.complete')} />;

  const unlistedCount = missing.length - MAX_LISTED_MISSING_COUNT;
  return (
    <>
      <NoticeCard
        {...OUTCOME_APPEARANCES.missing}
        title={t('audits.finish.missingTitle', { count: missing.length })}
        message={t('audits.finish.missingMessage')}
      />
      <ListCard>
        {missing.slice(0, MAX_LISTED_MISSING_COUNT).map((assetnum) => (
          <ListRow
            key={assetnum}
            icon={Cog}
            title={assets.find(({ id }) => id === assetnum)?.description ?? assetnum}
            subtitle={assetnum}
          />
        ))}
        {unlistedCount > 0 && <ListRow title={t('audits.finish.more', { count: unlistedCount })} />}
      </ListCard>
    </>
  );
}
