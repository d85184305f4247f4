import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { MenuChip } from '../../../components/MenuChip';
import type { DocumentFilter } from '../../../domain/purchasing/listQuery';
import type { DocumentStatus, DocumentType } from '../../../domain/purchasing/types';
import { DOCUMENT_ICONS } from '../documentIcons';
import { DOCUMENT_APPEARANCES } from '../DocumentStatusBadge';

const STATUSES: Record<DocumentType, DocumentStatus[]> = {
  requisition: ['draft', 'WAPPR', 'APPR', 'CAN'],
  purchaseOrder: ['WAPPR', 'APPR', 'CLOSE', 'CAN'],
};

interface DocumentFilterChipsProps {
  type: DocumentType;
  filter: DocumentFilter;
  onChange: (changes: DocumentFilter) => void;
}

export function DocumentFilterChips({
  type,
  filter,
  onChange,
}: DocumentFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const statusOptions = STATUSES[type].map((status) => ({
    ...DOCUMENT_APPEARANCES[status],
    value: status,
    label: t(
      status === 'CAN' ? 'purchasing.list.rejectedOrCancelled' : `purchasing.status.${status}`,
    ),
  }));

  return (
    <ChipRow>
      {type === 'requisition' && (
        <Chip
          label={t('purchasing.list.mine')}
          isSelected={filter.mine}
          onPress={() => onChange({ mine: !filter.mine })}
        />
      )}
      <MenuChip<DocumentStatus | null>
        title={t('purchasing.fields.status')}
        options={[
          { value: null, label: t('purchasing.list.anyStatus'), icon: DOCUMENT_ICONS[type] },
          ...statusOptions,
        ]}
        value={filter.status ?? null}
        isSelected={filter.status !== undefined}
        onChange={(status) => onChange({ status: status ?? undefined })}
      />
    </ChipRow>
  );
}
