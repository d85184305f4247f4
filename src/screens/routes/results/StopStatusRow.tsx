import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { countProblems } from '../../../domain/routes/progress';
import type { InspectionStop } from '../../../domain/routes/types';
import { joinDetails } from '../../../i18n/createFormatter';
import { StopNumber } from '../StopNumber';

interface StopStatusRowProps {
  stop: InspectionStop;
  stopNumber: number;
  /** Ends the subtitle. */
  detail?: string;
  onPress?: () => void;
}

function StatusTile({ stop, stopNumber }: StopStatusRowProps): ReactElement {
  if (stop.status === 'pending') return <StopNumber stopNumber={stopNumber} />;
  if (stop.status === 'skipped') return <IconTile icon={SkipForward} tone="warning" />;
  if (countProblems([stop]) > 0) return <IconTile icon={TriangleAlert} tone="danger" />;
  return <IconTile icon={Check} tone="success" />;
}

export function StopStatusRow({
  stop,
  stopNumber,
  detail,
  onPress,
}: StopStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const count = countProblems([stop]);
  const status =
    count > 0 ? t('routes.problemCount', { count }) : t(`routes.stopStatus.${stop.status}`);
  return (
    <ListRow
      leading={<StatusTile stop={stop} stopNumber={stopNumber} />}
      title={stop.description}
      subtitle={joinDetails(stop.assetnum, status, stop.skipReason, detail)}
      onPress={onPress}
    />
  );
}
