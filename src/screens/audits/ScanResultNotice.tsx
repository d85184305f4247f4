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

const APPEARANCES = {
  found: OUTCOME_APPEARANCES.found,
  moved: OUTCOME_APPEARANCES.moved,
  repeated: { tone: 'neutral', icon: CheckCheck },
  notMoved: { tone: 'neutral', icon: Undo2 },
  locationTag: { tone: 'neutral', icon: MapPin },
  unknown: { tone: 'warning', icon: Tag },
  failed: { tone: 'danger', icon: TriangleAlert },
} as const;

export interface ScanResult {
  type: keyof typeof APPEARANCES;
  /** The asset's name, or the scanned code. */
  subject: string;
}

export function describeScanResult({ type, subject }: ScanResult, t: TFunction): string {
  return `${t(`audits.scan.${type}`)}: ${subject}`;
}

export function ScanResultNotice({ type, subject }: ScanResult): ReactElement {
  const { t } = useTranslation();
  const title = t(`audits.scan.${type}`);
  useAnnouncement(describeScanResult({ type, subject }, t));
  return <NoticeCard {...APPEARANCES[type]} title={title} message={subject} />;
}
