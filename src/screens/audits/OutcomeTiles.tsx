import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_APPEARANCES } from '../../components/assets/OutcomeBadge';
import { CountTile } from '../../components/CountTile';
import { Grid } from '../../components/layout/Grid';
import { AUDIT_OUTCOMES, type AuditOutcome } from '../../domain/audits/auditDraft';
import { useFormatter } from '../../hooks/useFormatter';

interface OutcomeTilesProps {
  getCount: (outcome: AuditOutcome) => number;
  selectedOutcome?: AuditOutcome | null;
  onSelect?: (outcome: AuditOutcome) => void;
}

export function OutcomeTiles({
  getCount,
  selectedOutcome,
  onSelect,
}: OutcomeTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Grid columnCount={AUDIT_OUTCOMES.length}>
      {AUDIT_OUTCOMES.map((outcome) => (
        <CountTile
          key={outcome}
          value={formatNumber(getCount(outcome))}
          label={t(`audits.outcome.${outcome}`)}
          color={getCount(outcome) > 0 ? OUTCOME_APPEARANCES[outcome].tone : 'muted'}
          isSelected={outcome === selectedOutcome}
          onPress={onSelect && (() => onSelect(outcome))}
        />
      ))}
    </Grid>
  );
}
