import type { TFunction } from 'i18next';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_APPEARANCES } from '../../components/assets/OutcomeBadge';
import { NoticeCard } from '../../components/NoticeCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails } from '../../i18n/createFormatter';

const APPEARANCES = {
  found: OUTCOME_APPEARANCES.found,
  moved: OUTCOME_APPEARANCES.moved,
  repeated: { tone: 'neutral', icon: CheckCheck },
  notMoved: { tone: 'neutral', icon: Undo2 },
  sameLocation: { tone: 'neutral', icon: MapPin },
  otherLocation: { tone: 'info', icon: MapPin },
  elsewhere: { tone: 'warning', icon: MapPin },
  unknown: { tone: 'warning', icon: Tag },
  failed: { tone: 'danger', icon: TriangleAlert },
} as const;

export interface ScanResult {
  type: keyof typeof APPEARANCES;
  /** The ID of the scanned asset or location, or else the scanned text. */
  code: string;
  description?: string;
}

export function describeScanResult({ type, code, description }: ScanResult, t: TFunction): string {
  return `${t(`audits.scan.${type}`)}: ${joinDetails(code, description)}`;
}

interface ScanResultNoticeProps {
  result: ScanResult;
  onPress?: () => void;
}

export function ScanResultNotice({ result, onPress }: ScanResultNoticeProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(describeScanResult(result, t));
  return (
    <NoticeCard
      {...APPEARANCES[result.type]}
      title={t(`audits.scan.${result.type}`)}
      message={joinDetails(result.code, result.description)}
      onPress={onPress}
    />
  );
}
