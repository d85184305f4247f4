import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailLayout, type ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { SectionLabel } from '../../../components/SectionLabel';
import { usePagedList } from '../../../hooks/usePagedList';
import type { ScreenProps } from '../../../navigation/types';
import { createInspectionListSource } from '../../../services/routes/sources';
import { InspectionDetail } from '../InspectionScreen';
import { InspectionCard } from './InspectionCard';

/** The inspections of one route, beside the open one on a wide window. */
export function PastResultsScreen({ route, navigation }: ScreenProps<'PastResults'>): ReactElement {
  const { routeId, routeDescription } = route.params;
  const { t } = useTranslation();
  const list = usePagedList(useMemo(() => createInspectionListSource({ routeId }), [routeId]));
  const title = t('routes.results.title');

  function renderList({ selectedId, onOpen }: ListSelection): ReactElement {
    return (
      <Screen title={title} layout="fill">
        <ListToolbar>
          <SectionLabel title={routeDescription} />
        </ListToolbar>
        <PagedList
          accessibilityLabel={title}
          list={list}
          renderRow={(inspection) => (
            <InspectionCard
              inspection={inspection}
              isSelected={inspection.id === selectedId}
              onPress={() => onOpen(inspection.id)}
            />
          )}
          emptyState={{
            icon: ClipboardList,
            title: t('routes.results.emptyTitle'),
            advice: t('routes.results.emptyAdvice'),
          }}
        />
      </Screen>
    );
  }

  return (
    <ListDetailLayout
      renderList={renderList}
      renderDetail={(inspectionId) => <InspectionDetail inspectionId={inspectionId} />}
      onNavigate={(inspectionId) => navigation.navigate('Inspection', { inspectionId })}
      emptyDetail={{
        icon: ClipboardList,
        title: t('routes.results.selectTitle'),
        advice: t('routes.results.selectAdvice'),
      }}
    />
  );
}
