import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import { useHasGrant, useProfile } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { InspectionResults } from './results/InspectionResults';
import { InspectionRunner } from './run/InspectionRunner';

interface InspectionDetailProps {
  inspectionId: string;
  /** Adds a Done button to the results. */
  onDone?: () => void;
}

export function InspectionDetail({ inspectionId, onDone }: InspectionDetailProps): ReactElement {
  const { t } = useTranslation();
  const { username } = useProfile().user;
  const inspectionRead = useRecord('inspection', inspectionId);
  const inspection = inspectionRead.data;
  const canContinue =
    useHasGrant('routes.perform') && inspection?.performedBy === username && !inspection.finishedAt;
  const routeRead = useRecord('route', canContinue ? inspection.routeId : null);

  if (inspection && !canContinue) {
    return (
      <InspectionResults
        inspection={inspection}
        onRefresh={inspectionRead.refresh}
        onDone={onDone}
      />
    );
  }
  if (inspection && routeRead.data) {
    return <InspectionRunner key={inspection.id} inspection={inspection} route={routeRead.data} />;
  }
  return (
    <Screen title={inspection?.routeDescription ?? t('routes.route')}>
      <ReadFallback read={inspection ? routeRead : inspectionRead} />
    </Screen>
  );
}

export function InspectionScreen({ route, navigation }: ScreenProps<'Inspection'>): ReactElement {
  return <InspectionDetail {...route.params} onDone={navigation.goBack} />;
}
