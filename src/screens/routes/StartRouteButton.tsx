import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Flex';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { InspectionProgress } from './InspectionProgress';
import { useOpenInspections } from './useOpenInspections';

/** Starts an inspection of the route, or resumes the one that the user has not finished. */
export function StartRouteButton({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { createUuid } = useAdapters();
  const { saveChanges, isSaving } = useSaveChanges();
  const { data: openInspections, error } = useOpenInspections();
  const openInspection = isSaving
    ? undefined
    : openInspections?.find((inspection) => inspection.routeId === routeId);

  async function startOrResume(): Promise<void> {
    const inspectionId = openInspection?.id ?? createUuid();
    const change = { kind: 'inspection.start', payload: { inspectionId, routeId } } as const;
    if (openInspection || (await saveChanges([change], { isOneTapAction: true }))) {
      navigation.navigate('Inspection', { inspectionId });
    }
  }

  return (
    <Column gap="sm" isFlexible>
      {openInspection && <InspectionProgress inspection={openInspection} />}
      <Button
        icon={Play}
        label={t(openInspection ? 'routes.resume' : 'routes.start')}
        isLoading={!openInspections && !error}
        onPress={startOrResume}
      />
    </Column>
  );
}
