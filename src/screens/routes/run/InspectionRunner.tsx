import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import { getStopDefinition } from '../../../domain/routes/progress';
import type { Inspection, Route } from '../../../domain/routes/types';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useMeters } from '../../../hooks/useMeters';
import { StopForm, type StopFormProps } from './StopForm';
import { StopOverview } from './StopOverview';
import { StopScanner } from './StopScanner';
import { StopSegments } from './StopSegments';
import { useInspectionRun } from './useInspectionRun';

type StopProps = Omit<StopFormProps, 'meters'>;

function AssetStop({ assetnum, ...props }: StopProps & { assetnum: string }): ReactElement {
  const read = useMeters(assetnum);
  const { meterNames } = props.definition;
  const meters = read.data?.filter(({ meterName }) => meterNames?.includes(meterName) ?? true);
  if (meters) return <StopForm {...props} meters={meters} />;
  return (
    <Screen {...props.header}>
      <ReadFallback read={read} />
    </Screen>
  );
}

function Stop(props: StopProps): ReactElement {
  const { assetnum } = props.definition;
  return assetnum ? (
    <AssetStop {...props} assetnum={assetnum} />
  ) : (
    <StopForm {...props} meters={[]} />
  );
}

interface InspectionRunnerProps {
  inspection: Inspection;
  route: Route;
}

/** Shows one stop of the user's unfinished inspection at a time, or the list of all of them. */
export function InspectionRunner({ inspection, route }: InspectionRunnerProps): ReactElement {
  const { t } = useTranslation();
  const run = useInspectionRun(inspection);
  const scanner = useDisclosure();
  const stop = inspection.stops.find(({ seq }) => seq === run.draft.seq);
  const header = {
    title: inspection.routeDescription,
    headerContent: <StopSegments inspection={inspection} currentSeq={run.draft.seq} />,
    headerActions: (
      <IconButton
        variant="header"
        icon={ScanBarcode}
        label={t('routes.stop.scan')}
        onPress={scanner.open}
      />
    ),
  };

  return (
    <>
      {stop ? (
        <Stop
          key={stop.seq}
          header={header}
          run={run}
          stop={stop}
          definition={getStopDefinition(route, stop)}
        />
      ) : (
        <StopOverview header={header} run={run} />
      )}
      <StopScanner
        stops={inspection.stops.map((other) => getStopDefinition(route, other))}
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        onSelect={run.openStop}
      />
    </>
  );
}
