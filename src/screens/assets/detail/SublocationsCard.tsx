import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNestedSelection } from '../../../components/layout/useNestedSelection';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Location } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePagedList } from '../../../hooks/usePagedList';
import { createLocationListSource } from '../../../services/assets/sources';
import { describeLocationContents } from '../list/describeLocationContents';
import { InlineRows } from '../list/InlineRows';

export function SublocationsCard({ location }: { location: Location }): ReactElement {
  const { id: parentLocation, description: title } = location;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = useMemo(() => ({ parentLocation }), [parentLocation]);
  const list = usePagedList(useMemo(() => createLocationListSource(filter), [filter]));
  const { onOpen } = useNestedSelection({
    openInTwoPanes: (initialSelectedId) =>
      navigation.push('FilteredLocations', { title, filter, initialSelectedId }),
    openDetail: (id) => navigation.push('LocationDetail', { location: id }),
  });
  return (
    <ListCard title={t('assets.detail.sublocations')}>
      <InlineRows
        list={list}
        renderRow={(child) => (
          <ListRow
            icon={MapPin}
            title={child.description}
            subtitle={describeLocationContents(child, t)}
            onPress={() => onOpen(child.id)}
          />
        )}
      />
    </ListCard>
  );
}
