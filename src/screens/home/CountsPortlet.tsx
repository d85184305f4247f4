import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { CountTile } from '../../components/CountTile';
import { Grid } from '../../components/layout/Grid';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenListLink } from './useOpenListLink';

export function CountsPortlet({ portlet }: { portlet: Schemas['CountsPortlet'] }): ReactElement {
  const { formatNumber } = useFormatter();
  const openListLink = useOpenListLink();
  const { counts } = portlet.payload;
  return (
    <Grid columnCount={counts.length % 3 === 0 ? 3 : 2}>
      {counts.map(({ label, count, tone, link }) => (
        <CountTile
          key={label}
          label={label}
          value={formatNumber(count)}
          color={count === 0 || tone === 'neutral' ? 'text' : tone}
          onPress={() => openListLink(link, label)}
        />
      ))}
    </Grid>
  );
}
