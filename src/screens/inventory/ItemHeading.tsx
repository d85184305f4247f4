import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Flex';
import { SectionLabel } from '../../components/SectionLabel';
import type { Item } from '../../domain/inventory/types';
import { joinDetails } from '../../i18n/createFormatter';

export function ItemHeading({ item, wonum }: { item: Item; wonum?: string | null }): ReactElement {
  return (
    <Column gap="xs">
      <SectionLabel title={joinDetails(item.itemnum, wonum)} />
      <AppText variant="heading" numberOfLines={2}>
        {item.description}
      </AppText>
    </Column>
  );
}
