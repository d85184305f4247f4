import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Badge } from '../Badge';

export const OUTCOME_APPEARANCES = {
  found: { tone: 'success', icon: Check },
  moved: { tone: 'info', icon: ArrowDownToLine },
  missing: { tone: 'danger', icon: SearchX },
} as const;

export function OutcomeBadge({ outcome }: { outcome: Schemas['AuditOutcome'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...OUTCOME_APPEARANCES[outcome]} label={t(`audits.outcome.${outcome}`)} />;
}
